import { act, screen } from '@testing-library/react-native';

import { addVideo } from '../../test/factories/library';
import { renderApp } from '../../test/renderApp';
import { press } from '../../test/screenActions';

/** Opens the Detail of a 100-minute movie above the Library. */
async function renderDetailAboveLibrary() {
  let video;
  const app = await renderApp({
    prepare: async (services) => (video = await addVideo(services, 'Low Tide (2021).mp4')),
  });
  await press('About Low Tide');
  await screen.findByRole('button', { name: 'Fix match' });
  return { ...app, ...video };
}

async function saveHalfProgress({ services, fileId }) {
  await act(() => services.viewing.saveProgress({ fileId, positionSec: 3000, durationSec: 6000 }));
  await screen.findByRole('button', { name: 'Resume, 50 min left' });
}

it('does not refetch the Library while Detail covers it', async () => {
  const app = await renderDetailAboveLibrary();
  const getHome = jest.spyOn(app.services.library, 'getHome');
  await saveHalfProgress(app);
  expect(getHome).not.toHaveBeenCalled();
});

it('shows a change in the Library on return', async () => {
  await saveHalfProgress(await renderDetailAboveLibrary());
  await press('Back');
  expect(await screen.findByRole('button', { name: 'Resume, 50 min left' })).toBeOnTheScreen();
});

it('keeps the mini player on a pushed screen', async () => {
  const { navigate, titleId } = await renderDetailAboveLibrary();
  await press(/^Play/);
  await press('Mini player');
  await navigate('Detail', { titleId });
  expect(await screen.findByRole('button', { name: 'Fix match' })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Close player' })).toBeOnTheScreen();
});
