import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { OFFLINE } from '../../../test/adapters/createCoreTestAdapters';
import { createTestServices } from '../../../test/createTestServices';
import { setTier } from '../../../test/factories/account';
import { importVideo } from '../../../test/factories/library';
import { renderApp } from '../../../test/renderApp';
import { createVideoFiles } from '../../../test/sources/addWebDavSource';
import { addCloudSource, createTestCloud } from '../../../test/sources/createTestCloud';
import { AppError } from '../../domain/AppError';

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

async function createDeviceWithCloud() {
  const clouds = [
    createTestCloud({ ...createVideoFiles(['Movies/Low Tide (2021).mp4']), 'Broken.mkv': Uint8Array.of(1) }),
    createTestCloud(createVideoFiles(['Salt Road (2011).mp4']), { type: 'cloudB', displayName: 'Cirrobox' }),
  ];
  const services = await createTestServices({ sourceProviders: clouds });
  return { services, cloud: clouds[0], sourceId: await addCloudSource(services) };
}

it('acceptance check 6: Free source limit', async () => {
  const { services } = await createDeviceWithCloud();
  const { getCurrentRoute } = await renderApp({ services, route: { name: 'Sources' } });

  await pressButton('Add source');
  await pressButton(/^Cirrobox/);

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { feature: 'sources' } }),
  );
});

it('acceptance check 11: Offline', async () => {
  const { services } = await createDeviceWithCloud();
  const { fileId } = await importVideo(services, 'Northbound (2016).mp4');
  services.adapters.network.setState(OFFLINE);

  const { navigate } = await renderApp({ services });
  expect(await screen.findByRole('button', { name: /^Low Tide.*Needs connection/ })).toBeOnTheScreen();
  await navigate('Player', { fileId });

  await waitFor(() => expect(services.playback.store.getState().isPlaying).toBe(true));
});

it('keeps the active source that the viewer picks after a trial', async () => {
  const { services } = await createDeviceWithCloud();
  await setTier(services, 'trial');
  await addCloudSource(services, 'cloudB');
  await setTier(services, 'free');
  await renderApp({ services, route: { name: 'Sources' } });

  await pressButton('Choose');
  fireEvent.press(await screen.findByRole('radio', { name: /^Cirrobox/ }));

  expect(await screen.findByRole('button', { name: /^Nimbo Drive, Paused/ })).toBeOnTheScreen();
});

it('removes the videos of an empty root only after the viewer confirms', async () => {
  const { services, cloud, sourceId } = await createDeviceWithCloud();
  cloud.listDirectory = async () => ({ entries: [], nextCursor: null });
  await services.scanner.scanSource(sourceId);
  await renderApp({ services, route: { name: 'Sources' } });
  expect(await screen.findByText('Kinora kept its 1 video.')).toBeOnTheScreen();

  await pressButton('Review');
  await pressButton('Remove from library');

  expect(await screen.findByRole('button', { name: /^Nimbo Drive, 0 videos/ })).toBeOnTheScreen();
});

it('lists a skipped file under its reason', async () => {
  const { services, sourceId } = await createDeviceWithCloud();
  await renderApp({ services, route: { name: 'SourceDetail', params: { sourceId } } });

  await pressButton(/^Skipped files/);

  expect(await screen.findByText('Broken.mkv')).toBeOnTheScreen();
});

it('removes a source after a confirmation', async () => {
  const { services } = await createDeviceWithCloud();
  await renderApp({ services, route: { name: 'Sources' } });

  for (const name of [/^Nimbo Drive/, 'Remove source', 'Remove']) await pressButton(name);

  expect(await screen.findByRole('button', { name: 'Connect storage' })).toBeOnTheScreen();
});

describe('the server form', () => {
  const typeText = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

  async function renderForm(authorizeSource) {
    const provider = {
      ...createTestCloud(createVideoFiles(['Low Tide (2021).mp4'])),
      type: 'webdav',
      category: 'server',
      authorizeSource,
    };
    const app = await renderApp({
      adapters: { sourceProviders: [provider] },
      route: { name: 'ServerForm', params: { type: 'webdav' } },
    });
    await typeText('Address', 'nas.local');
    return app;
  }

  const acceptLogin = async ({ address, username, password }) => ({
    label: 'NAS',
    config: { url: address },
    credentials: { username, password },
  });

  it('explains an untrusted certificate and keeps what was typed', async () => {
    await renderForm(() =>
      Promise.reject(new AppError('unreachable', 'Untrusted', { reason: 'untrustedCertificate' })),
    );

    await pressButton('Connect');

    expect(await screen.findByText(/doesn’t trust the server’s certificate/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Address')).toHaveDisplayValue('nas.local');
  });

  it('asks before typed text is lost', async () => {
    await renderForm(acceptLogin);

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('leads through the directory picker to the scanned source', async () => {
    await renderForm(acceptLogin);

    await pressButton('Connect');
    await screen.findByText('Low Tide (2021).mp4');
    await pressButton('Use all folders');

    expect(await screen.findByRole('button', { name: /^NAS, 1 video/ })).toBeOnTheScreen();
  });

  it('saves a new address and leaves without a question', async () => {
    const { services, navigate, getCurrentRoute } = await renderForm(acceptLogin);
    await pressButton('Connect');
    await screen.findByText('Low Tide (2021).mp4');
    await pressButton('Use all folders');
    await screen.findByRole('button', { name: /^NAS, 1 video/ });
    const [{ id: sourceId }] = await act(() => services.sources.listSummaries());
    await navigate('SourceDetail', { sourceId });

    await pressButton(/^Address and sign-in/);
    await typeText('Address', 'attic.local');
    await pressButton('Connect');

    expect(await screen.findByText('attic.local')).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('SourceDetail');
  });
});
