import { randomUUID } from 'node:crypto';
import { createFakeMetadataProvider } from '../../dev/metadata/createFakeMetadataProvider';
import { createEmail, failWithoutReply, signIn } from '../backend/devices';
import {
  createEmptyDevice,
  createPair,
  createSignedInDevice,
  FILE_ID,
  getMovie,
  getStartSec,
  listPushes,
  runBackendForTests,
  setWatchlisted,
  syncInOrder,
  watchEarlier,
  watchTo,
} from '../backend/syncDevices';
import { restartServices } from '../createTestServices';
import { addVideo } from '../factories/library';

const HOUR_MS = 60 * 60 * 1000;

runBackendForTests();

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
    const deviceB = await createEmptyDevice();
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
