import { act, screen, waitFor } from '@testing-library/react-native';

import { addVideo, createPickedFile } from '../../test/factories/library';
import { renderApp } from '../../test/renderApp';
import { press } from '../../test/screenActions';

const sendLink = (services, url) => act(async () => services.adapters.incomingLinks.send(url));

it('opens the link that launched the app', async () => {
  await renderApp({
    async prepare(services) {
      const { titleId } = await addVideo(services, 'Low Tide (2021).mkv');
      services.adapters.incomingLinks.send(`kinora://title?id=${titleId}`);
    },
  });
  expect(await screen.findByRole('button', { name: /^File info/ })).toBeOnTheScreen();
});

it('holds a link until onboarding is finished', async () => {
  const { services, getCurrentRoute } = await renderApp({ hasOnboarded: false });
  await sendLink(services, 'kinora://watchlist');
  expect(getCurrentRoute().name).toBe('Onboarding');
  await press('Skip');
  await waitFor(() => expect(getCurrentRoute().name).toBe('Watchlist'));
});

it('opens Wi-Fi upload without starting the server', async () => {
  const { services } = await renderApp();
  await sendLink(services, 'kinora://upload');
  expect(await screen.findByRole('button', { name: /^Start/ })).toBeOnTheScreen();
});

it('offers a search for the title of a stale link', async () => {
  const { services } = await renderApp();
  await sendLink(services, 'kinora://play?id=deleted&name=Low%20Tide');
  await press('Search for it');
  expect(await screen.findByDisplayValue('Low Tide')).toBeOnTheScreen();
});

it('imports shared files, and then releases them', async () => {
  const { services } = await renderApp();
  const files = [createPickedFile('Low Tide (2021).mp4'), createPickedFile('Salt Road (2020).mp4')];
  const titleCountAtRelease = await act(
    () =>
      new Promise((resolve) => {
        const release = () => resolve(services.library.countTitles({ kind: 'movie' }));
        services.adapters.incomingFiles.send({ files, release });
      }),
  );
  expect(titleCountAtRelease).toBe(2);
});
