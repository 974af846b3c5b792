import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { addMovie } from '../../../test/search/searchFixtures';

function renderRoute(name, params) {
  return renderApp({
    route: { name, params },
    async prepare(services) {
      const { titleId } = await addMovie(services, 'Salt Road', { rating: 8.2 });
      await services.viewing.setListed([titleId], 'watchlist', true);
    },
  });
}

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const listCollectionIds = async ({ collections }) =>
  (await collections.listCollections()).map(({ id }) => id);

it('asks for a name before it saves', async () => {
  await renderRoute('EditCollection');

  await press('Save');

  expect(await screen.findByText('Give the collection a name.')).toBeOnTheScreen();
});

it('shows the new name after an edit', async () => {
  await renderRoute('Collection', { collectionId: 'top-rated' });
  await press('Collection options');
  await press('Edit collection');

  fireEvent.changeText(await screen.findByLabelText('Collection name'), 'The best');
  await press('Save');

  expect(await screen.findByRole('heading', { name: 'The best' })).toBeOnTheScreen();
});

it('keeps the draft when the save fails', async () => {
  const { services } = await renderRoute('EditCollection');
  jest.spyOn(services.collections, 'createCollection').mockRejectedValue(new Error('disk full'));
  fireEvent.changeText(await screen.findByLabelText('Collection name'), 'Sunday');

  await press('Save');

  expect(await screen.findByText('Couldn’t save the collection. Try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Collection name')).toHaveDisplayValue('Sunday');
});

it('deletes a collection after a confirmation', async () => {
  const { services } = await renderRoute('Collection', { collectionId: 'top-rated' });
  await press('Collection options');
  await press('Delete collection');

  await press('Delete');

  await screen.findByText('Collection deleted');
  expect(await listCollectionIds(services)).not.toContain('top-rated');
});

it('moves a collection down', async () => {
  const { services } = await renderRoute('Collections');
  await press('Reorder');

  await press('Move Top rated down');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Move Unseen movies up' })).toBeDisabled());
  expect((await listCollectionIds(services))[1]).toBe('top-rated');
});

it('lists a title on the Watchlist screen', async () => {
  await renderRoute('Watchlist');

  expect(await screen.findByRole('button', { name: /^Salt Road/ })).toBeOnTheScreen();
});

it('says how to fill an empty Liked screen', async () => {
  await renderRoute('Liked');

  expect(await screen.findByText('Tap Like on a movie or series to keep it here.')).toBeOnTheScreen();
});
