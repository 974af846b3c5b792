import { randomUUID } from 'node:crypto';
import { createFakeMetadataProvider } from '../../dev/metadata/createFakeMetadataProvider';
import { createDevice, createEmail, failWithoutReply, signIn } from '../backend/devices';
import { startBackend } from '../backend/startBackend';
import { restartServices } from '../createTestServices';
import { addVideo } from '../factories/library';

const HOUR_MS = 60 * 60 * 1000;
const FILE_ID = randomUUID();
const MOVIE_PATH = 'Low Tide (2021).mkv';

let backend;
beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.stop());

async function createDeviceWithMovie(overrides) {
  const device = await createDevice(backend.url, overrides);
  await addVideo(device, MOVIE_PATH, { fileId: FILE_ID });
  return device;
}

async function createSignedInDevice(email = createEmail(), options = {}) {
  const device = await createDeviceWithMovie(options.adapters);
  await signIn(device, email, options);
  return device;
}

async function createPair(optionsOfA = {}) {
  const email = createEmail();
  return [
    await createSignedInDevice(email, { deviceName: 'iPad', ...optionsOfA }),
    await createSignedInDevice(email),
  ];
}

async function syncInOrder(...devices) {
  for (const device of devices) await device.sync.syncNow();
}

const getMovie = async (device) => (await device.library.listTitles({ kind: 'movie' }))[0];
const getStartSec = async (device) => (await device.library.getPlayable(FILE_ID)).startSec;
const watchTo = (device, positionSec) =>
  device.viewing.saveProgress({ fileId: FILE_ID, positionSec, durationSec: 6000 });
const setWatchlisted = async (device, isListed) =>
  device.viewing.setListed([(await getMovie(device)).id], 'watchlist', isListed);
const listPushes = (device) =>
  device.adapters.apiTransport.requests.filter(({ method, url }) => method === 'PUT' && url === '/sync');

/** Saves as if it had happened `ageMs` ago, which separates two saves by more than any error in the clock offset. */
async function watchEarlier(device, positionSec, ageMs = 60_000) {
  device.clock.advance(-ageMs);
  await watchTo(device, positionSec);
  device.clock.advance(ageMs);
}

describe('progress', () => {
  it('resumes on one device where the other paused', async () => {
    const [deviceA, deviceB] = await createPair();
    await watchTo(deviceA, 300);
    await syncInOrder(deviceA, deviceB);
    expect(await getStartSec(deviceB)).toBe(300);
  });

  it('names the device that the progress came from', async () => {
    const [deviceA, deviceB] = await createPair();
    await watchTo(deviceA, 300);
    await syncInOrder(deviceA, deviceB);
    expect((await getMovie(deviceB)).resume).toMatchObject({ isFromOtherDevice: true, deviceName: 'iPad' });
  });

  it('keeps 1,500 s on both when A pauses at 300 s, B reaches 1,500 s and A then closes', async () => {
    const [deviceA, deviceB] = await createPair();
    await watchEarlier(deviceA, 300);
    await watchTo(deviceB, 1500);
    await watchTo(deviceA, 300);
    await syncInOrder(deviceB, deviceA, deviceB);
    expect([await getStartSec(deviceA), await getStartSec(deviceB)]).toEqual([1500, 1500]);
  });

  describe.each([
    ['a day fast', 24 * HOUR_MS],
    ['an hour slow', -HOUR_MS],
  ])("when A's clock is %s", (_, skewMs) => {
    it('lets later viewing on B win', async () => {
      const [deviceA, deviceB] = await createPair();
      deviceA.clock.advance(skewMs);
      await watchEarlier(deviceA, 300);
      await watchTo(deviceB, 1500);
      await syncInOrder(deviceB, deviceA, deviceB);
      expect([await getStartSec(deviceA), await getStartSec(deviceB)]).toEqual([1500, 1500]);
    });

    it('lets later viewing on A win', async () => {
      const [deviceA, deviceB] = await createPair();
      deviceA.clock.advance(skewMs);
      await watchEarlier(deviceB, 1500);
      await watchTo(deviceA, 300);
      await syncInOrder(deviceB, deviceA, deviceB);
      expect([await getStartSec(deviceA), await getStartSec(deviceB)]).toEqual([300, 300]);
    });
  });

  it("keeps B's position when A repeats a push whose reply was lost", async () => {
    const [deviceA, deviceB] = await createPair();
    await watchEarlier(deviceA, 300);
    deviceA.adapters.apiTransport.intercept = ({ method }, send) =>
      method === 'PUT' ? send().then(failWithoutReply) : send();
    await deviceA.sync.syncNow();
    deviceA.adapters.apiTransport.intercept = null;
    await watchTo(deviceB, 1500);
    await syncInOrder(deviceB, deviceA, deviceB);
    expect([await getStartSec(deviceA), await getStartSec(deviceB)]).toEqual([1500, 1500]);
  });

  it('keeps the state of a file that the device lacks for when it arrives', async () => {
    const email = createEmail();
    const deviceA = await createSignedInDevice(email);
    const deviceB = await createDevice(backend.url);
    await signIn(deviceB, email);
    await watchTo(deviceA, 300);
    await syncInOrder(deviceA, deviceB);
    await addVideo(deviceB, 'renamed.mkv', { fileId: FILE_ID });
    expect(await getStartSec(deviceB)).toBe(300);
  });

  it('keeps a title out of Continue Watching when its change is converted to server time', async () => {
    const device = await createSignedInDevice();
    device.clock.advance(-HOUR_MS);
    await watchTo(device, 300);
    await device.viewing.dismissFromContinueWatching((await getMovie(device)).id);
    await device.sync.syncNow();
    expect((await getMovie(device)).isInContinueWatching).toBe(false);
  });
});

describe('lists', () => {
  it("puts a title that only A has matched on B's watchlist", async () => {
    const [deviceA, deviceB] = await createPair({
      adapters: { metadataProvider: createFakeMetadataProvider() },
    });
    await deviceA.metadata.processLookups();
    await setWatchlisted(deviceA, true);
    await syncInOrder(deviceA, deviceB);
    expect([await getMovie(deviceA), await getMovie(deviceB)]).toMatchObject([
      { matchState: 'matched' },
      { matchState: 'parsed', isInWatchlist: true },
    ]);
  });

  async function createPairAfterRemoval() {
    const [deviceA, deviceB] = await createPair();
    await setWatchlisted(deviceA, true);
    await syncInOrder(deviceA, deviceB);
    await setWatchlisted(deviceA, false);
    await syncInOrder(deviceA, deviceB, deviceA);
    return [deviceA, deviceB];
  }

  it('keeps an item removed when a device that was offline reconnects', async () => {
    const devices = await createPairAfterRemoval();
    expect(await Promise.all(devices.map(getMovie))).toMatchObject([
      { isInWatchlist: false },
      { isInWatchlist: false },
    ]);
  });

  it('adds a removed item again', async () => {
    const [deviceA, deviceB] = await createPairAfterRemoval();
    await setWatchlisted(deviceB, true);
    await syncInOrder(deviceB, deviceA);
    expect((await getMovie(deviceA)).isInWatchlist).toBe(true);
  });
});

describe('the outbox', () => {
  it('sends a change that was made before a restart', async () => {
    const [deviceA, deviceB] = await createPair();
    await watchTo(deviceA, 300);
    await syncInOrder(await restartServices(deviceA), deviceB);
    expect(await getStartSec(deviceB)).toBe(300);
  });

  it('keeps changes while the server is unreachable', async () => {
    const device = await createSignedInDevice();
    device.adapters.apiTransport.intercept = failWithoutReply;
    await watchTo(device, 300);
    await device.sync.syncNow();
    expect(device.sync.store.getState()).toMatchObject({ status: 'waiting', pendingCount: 1 });
  });

  it('sends 501 changes in batches of at most 500', async () => {
    const device = await createSignedInDevice();
    for (let index = 0; index < 501; index += 1) {
      await device.viewing.saveProgress({ fileId: randomUUID(), positionSec: 60, durationSec: 600 });
    }
    await device.sync.syncNow();
    expect(listPushes(device).map(({ body }) => body.playbackStates.length)).toEqual([500, 1]);
  });

  it('sends the rest of a batch in which the server rejects one change', async () => {
    const [deviceA, deviceB] = await createPair();
    await deviceA.viewing.saveProgress({ fileId: 'not-a-uuid', positionSec: 60, durationSec: 600 });
    await watchTo(deviceA, 300);
    await syncInOrder(deviceA, deviceB);
    expect([await getStartSec(deviceB), deviceA.sync.store.getState().pendingCount]).toEqual([300, 0]);
  });

  it('restamps a change that the server finds to be in the future', async () => {
    const [deviceA, deviceB] = await createPair();
    const transport = deviceA.adapters.apiTransport;
    transport.intercept = ({ method, body }, send) => {
      if (method !== 'PUT') return send();
      transport.intercept = null;
      return send({ playbackStates: [{ ...body.playbackStates[0], updatedAt: '2999-01-01T00:00:00.000Z' }] });
    };
    await watchTo(deviceA, 300);
    await syncInOrder(deviceA, deviceB);
    expect(await getStartSec(deviceB)).toBe(300);
  });
});

describe('accounts', () => {
  it('adopts what was watched signed out', async () => {
    const email = createEmail();
    const deviceA = await createDeviceWithMovie();
    await watchTo(deviceA, 300);
    await signIn(deviceA, email);
    const deviceB = await createSignedInDevice(email);
    await syncInOrder(deviceA, deviceB);
    expect(await getStartSec(deviceB)).toBe(300);
  });

  async function switchAccountWithUnsentChanges(firstEmail) {
    const device = await createSignedInDevice(firstEmail);
    await watchTo(device, 300);
    await setWatchlisted(device, true);
    await device.session.endSession();
    await signIn(device, createEmail());
    await device.sync.syncNow();
    return device;
  }

  it('sends nothing of the first account to the second', async () => {
    expect(listPushes(await switchAccountWithUnsentChanges(createEmail()))).toEqual([]);
  });

  it('does not tell the second account that the first has seen a movie', async () => {
    const device = await createSignedInDevice();
    await watchTo(device, 6000);
    await signIn(device, createEmail());
    await watchTo(device, 60);
    await device.sync.syncNow();
    expect(listPushes(device)).toMatchObject([
      { body: { playbackStates: [{ positionSec: 60, seen: false }] } },
    ]);
  });

  it('sends the unsent changes when their account signs in again', async () => {
    const email = createEmail();
    const deviceA = await switchAccountWithUnsentChanges(email);
    await signIn(deviceA, email);
    const deviceB = await createSignedInDevice(email);
    await syncInOrder(deviceA, deviceB);
    expect(await getStartSec(deviceB)).toBe(300);
  });

  it('signs out and keeps the library when the session was revoked', async () => {
    const [deviceA, deviceB] = await createPair();
    await watchTo(deviceA, 300);
    await deviceB.session.send({ method: 'DELETE', url: `/devices/${await deviceA.session.getDeviceId()}` });
    await deviceA.sync.syncNow();
    expect([deviceA.session.store.getState(), await getStartSec(deviceA)]).toEqual([
      { account: null, wasRevoked: true },
      300,
    ]);
  });

  it('signs out when the database was restored without the token', async () => {
    const device = await createSignedInDevice();
    await device.adapters.secureStore.removeItem('sessionToken');
    expect((await restartServices(device)).session.store.getState().account).toBeNull();
  });
});

describe('tiers', () => {
  it('sends only the watchlist on the free tier', async () => {
    const device = await createSignedInDevice(createEmail(), { tier: 'free' });
    await watchTo(device, 300);
    await setWatchlisted(device, true);
    await device.sync.syncNow();
    expect(listPushes(device)).toMatchObject([
      { body: { playbackStates: [], listEntries: [{ list: 'watchlist' }] } },
    ]);
  });

  it('sends what was held back after an upgrade', async () => {
    const email = createEmail();
    const deviceA = await createSignedInDevice(email, { tier: 'free' });
    await watchTo(deviceA, 300);
    await deviceA.sync.syncNow();
    await deviceA.session.send({ method: 'PUT', url: '/entitlement', data: { tier: 'trial' } });
    const deviceB = await createSignedInDevice(email, { tier: 'trial' });
    await syncInOrder(deviceA, deviceB);
    expect(await getStartSec(deviceB)).toBe(300);
  });

  it('tells a device that it is paused after the tier lapsed', async () => {
    const email = createEmail();
    const devices = [await createSignedInDevice(email), await createSignedInDevice(email)];
    await devices[0].api.send({ method: 'POST', url: '/dev/expire-entitlement', data: { email } });
    await syncInOrder(...devices);
    expect(devices.map(({ sync }) => sync.store.getState().status).sort()).toEqual(['idle', 'paused']);
  });
});

describe('privacy', () => {
  async function useEveryTrigger(device) {
    device.start();
    await watchTo(device, 300);
    await setWatchlisted(device, true);
    device.appState.setForeground(true);
    await device.sync.pullBeforePlayback();
    await device.entitlement.refresh();
    await device.sync.syncNow();
  }

  it('makes no request while signed out', async () => {
    const device = await createDeviceWithMovie();
    await useEveryTrigger(device);
    expect(device.adapters.apiTransport.requests).toEqual([]);
  });

  it('asks only for the entitlement while sync is off', async () => {
    const device = await createSignedInDevice();
    await device.settings.update({ syncEnabled: false });
    const { requests } = device.adapters.apiTransport;
    requests.length = 0;
    await useEveryTrigger(device);
    expect(new Set(requests.map(({ method, url }) => `${method} ${url}`))).toEqual(
      new Set(['GET /entitlement']),
    );
  });

  it('sends no name of a file or title', async () => {
    const device = await createSignedInDevice();
    await useEveryTrigger(device);
    expect([listPushes(device).length > 0, /tide/i.test(JSON.stringify(listPushes(device)))]).toEqual([
      true,
      false,
    ]);
  });
});
