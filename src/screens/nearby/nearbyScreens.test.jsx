import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { OFFLINE } from '../../../test/adapters/createCoreTestAdapters';
import { addVideo } from '../../../test/factories/library';
import { createFakeTransport } from '../../../test/nearby/createFakeTransport';
import { createMemoryLockScreenControls } from '../../../test/nearby/createNearbyTestAdapters';
import { renderApp } from '../../../test/renderApp';

const PAIRING_PARAMETERS = {
  v: '1',
  host: '127.0.0.1',
  port: '8080',
  name: 'Noor’s tablet',
  secret: 'ab'.repeat(32),
};

const queryButton = (name) => screen.queryByRole('button', { name });
const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

async function renderHub({ media, adapters, prepare } = {}) {
  const transport = createFakeTransport();
  const app = await renderApp({
    adapters: { extraNearbyTransports: [transport], ...adapters },
    async prepare(services) {
      await addVideo(services, 'Deep Field (2024).mp4', media);
      prepare?.({ services, transport });
    },
    route: { name: 'Nearby' },
  });
  return { ...app, transport };
}

async function castTo(deviceName, options) {
  const app = await renderHub(options);
  await pressButton(`Cast to ${deviceName}`);
  await pressButton('Deep Field, 2024');
  return app;
}

async function renderRemote(deviceName, options) {
  const app = await castTo(deviceName, options);
  await screen.findByRole('button', { name: 'Volume up' });
  return app;
}

describe('the hub', () => {
  it('asks for Wi-Fi when it is off', async () => {
    await renderHub({ prepare: ({ services }) => services.adapters.network.setState(OFFLINE) });
    expect(await screen.findByText('Connect to Wi-Fi')).toBeOnTheScreen();
  });

  it('opens the system settings when the permission is denied', async () => {
    const { services } = await renderHub({ prepare: ({ transport }) => transport.setDenied(true) });
    await pressButton('Open Settings');
    expect(services.adapters.systemSettings.openCount).toBe(1);
  });

  it('names the container that a target cannot play', async () => {
    await castTo('Studio laptop', { media: { container: 'mkv' } });
    expect(await screen.findByText(/^Studio laptop can’t play MKV files/)).toBeOnTheScreen();
  });
});

describe('the remote', () => {
  it('shows no speed and no tracks for a TV', async () => {
    await renderRemote('Living room TV');
    expect([queryButton(/^Speed/), queryButton(/Audio|Subtitles/)]).toEqual([null, null]);
  });

  it('sets the speed of a target that has one', async () => {
    await renderRemote('Studio laptop');
    await pressButton('Speed 1×');
    fireEvent.press(await screen.findByRole('radio', { name: '1.5×' }));
    expect(await screen.findByText('Speed 1.5×')).toBeOnTheScreen();
  });

  it.each([
    ['says why the screen stays on where a locked app is suspended', false, 1],
    ['says nothing of the screen where a locked app keeps serving', true, 0],
  ])('%s', async (_description, keepsAppRunning, expectedCount) => {
    await renderRemote('Living room TV', {
      adapters: { lockScreenControls: createMemoryLockScreenControls({ keepsAppRunning }) },
    });
    expect(screen.queryAllByText(/the screen stays on/)).toHaveLength(expectedCount);
  });

  it('offers "Play here" when the target disappears', async () => {
    const { services, transport, getCurrentRoute } = await renderRemote('Living room TV');
    await act(async () => {
      transport.setDropped(true);
      for (let pollCount = 0; pollCount < 3; pollCount += 1) await services.casting.refreshStatus();
    });
    expect(screen.getByText('Lost connection to Living room TV')).toBeOnTheScreen();
    await pressButton('Play here');
    await waitFor(() => expect(getCurrentRoute().name).toBe('Player'));
  });

  it('closes when casting stops', async () => {
    const { getCurrentRoute } = await renderRemote('Living room TV');
    await pressButton('Stop casting');
    await waitFor(() => expect(getCurrentRoute().name).toBe('Nearby'));
  });
});

describe('a pairing link', () => {
  async function renderPair() {
    const lanFetch = jest.fn(async () => ({ status: 401, arrayBuffer: async () => new ArrayBuffer(0) }));
    await renderApp({ adapters: { lanFetch }, route: { name: 'Pair', params: PAIRING_PARAMETERS } });
    await screen.findByText('Pair with Noor’s tablet?');
    return lanFetch;
  }

  it('sends nothing before a tap', async () => {
    expect(await renderPair()).not.toHaveBeenCalled();
  });

  it('says when its code was already used', async () => {
    await renderPair();
    await pressButton('Pair');
    expect(await screen.findByText(/This code was used or has expired/)).toBeOnTheScreen();
  });
});
