import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setTier } from '../../../test/factories/account';
import { renderApp } from '../../../test/renderApp';
import { addMovie } from '../../../test/search/searchFixtures';

function renderSearch({ params, tier = 'free' } = {}) {
  return renderApp({
    route: { name: 'Search', params },
    async prepare(services) {
      await setTier(services, tier);
      await addMovie(services, 'Salt Road', {
        genres: ['Drama'],
        rating: 7.8,
        castMembers: [{ name: 'Ada Pell' }],
      });
      await addMovie(
        services,
        'Deep Field',
        { genres: ['Sci-Fi'], rating: 0.2 },
        { hdrTransfer: 'smpte2084' },
      );
    },
  });
}

const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));
const typeQuery = async (query) =>
  fireEvent.changeText(await screen.findByLabelText('Search your library'), query);

it('says which actor made a title match', async () => {
  await renderSearch();

  await typeQuery('pell');

  expect(await screen.findByRole('button', { name: /^Salt Road.*With Ada Pell/ })).toBeOnTheScreen();
});

it('offers a submitted query as a recent search', async () => {
  await renderSearch();
  await typeQuery('salt');

  fireEvent(screen.getByLabelText('Search your library'), 'submitEditing');
  await press('button', 'Clear text');

  expect(await screen.findByRole('button', { name: 'salt' })).toBeOnTheScreen();
});

it('searches for a person again after the chip was removed', async () => {
  const { navigate } = await renderSearch({ params: { person: 'Ada Pell' } });
  await press('button', 'Remove Ada Pell');

  await navigate('Search', { person: 'Ada Pell' });

  expect(await screen.findByText('1 result')).toBeOnTheScreen();
});

it('names the filter to drop when nothing matches', async () => {
  await renderSearch({ params: { query: 'salt', genre: 'Sci-Fi' } });

  await press('button', 'Remove “Sci-Fi” · 1 result');

  expect(await screen.findByText('1 result')).toBeOnTheScreen();
});

it('updates the count when a screen reader raises the rating', async () => {
  await renderSearch();
  await press('button', 'Filters');
  await screen.findByRole('button', { name: 'Show 2 results' });

  fireEvent(screen.getByRole('adjustable', { name: 'Lowest rating' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(await screen.findByRole('button', { name: 'Show 1 result' })).toBeOnTheScreen();
});

it('leads from a locked group to the paywall', async () => {
  const { getCurrentRoute } = await renderSearch();
  await press('button', 'Filters');

  await press('button', /^Picture and sound, needs Pro/);

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { feature: 'filters' } }),
  );
});

it('drops a paid filter when the trial ends', async () => {
  const { services } = await renderSearch({ tier: 'trial' });
  await press('button', 'Filters');
  await press('button', /^Picture and sound/);
  await press('checkbox', 'HDR');
  await screen.findByRole('button', { name: 'Show 1 result' });

  await act(() => setTier(services, 'free'));

  expect(await screen.findByRole('button', { name: 'Show 2 results' })).toBeOnTheScreen();
});

it('offers a retry when the search fails', async () => {
  const { services } = await renderSearch();
  jest.spyOn(services.search, 'searchTitles').mockRejectedValueOnce(new Error('disk I/O error'));
  await typeQuery('salt');

  await press('button', 'Try again');

  expect(await screen.findByText('1 result')).toBeOnTheScreen();
});
