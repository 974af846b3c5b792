import { addCleanup } from '../cleanup';

/**
 * @typedef {object} TransportFixture
 * @property {import('../../src/services/nearby/NearbyTransport').NearbyTransport} transport
 * @property {import('../../src/services/nearby/NearbyTransport').CastMedia} media A 100-minute MP4.
 * @property {() => unknown} denyPermission
 * @property {() => unknown} dropConnections
 *
 * The network holds a DLNA TV, a browser, and a Kinora device that shares "Low Tide" and "Salt Road".
 */

const PROTOCOLS = ['dlna', 'browser', 'kinora'];

function discoverDevice(transport, predicate) {
  return new Promise((resolve, reject) => {
    const onDevices = (devices) => devices.some(predicate) && resolve(devices.find(predicate));
    transport.startDiscovery(onDevices).then((discovery) => addCleanup(discovery.stop), reject);
  });
}

async function pollStatusUntil(target, predicate) {
  for (;;) {
    const status = await target.getStatus();
    if (predicate(status)) return status;
    await new Promise((resolve) => setTimeout(resolve, 5));
  }
}

/**
 * Declares the tests that every `NearbyTransport` passes.
 *
 * @param {string} name
 * @param {(protocol: string) => Promise<TransportFixture>} createFixture Needs to hold only the device of `protocol`.
 */
export function describeNearbyTransport(name, createFixture) {
  describe(`NearbyTransport: ${name}`, () => {
    it('rejects discovery when the permission is denied', async () => {
      const { transport, denyPermission } = await createFixture('dlna');
      denyPermission();
      await expect(transport.startDiscovery(() => {})).rejects.toMatchObject({ code: 'localNetworkDenied' });
    });

    it('rejects a connection to an unknown device', async () => {
      const { transport } = await createFixture('dlna');
      await expect(transport.connectTarget('unknown')).rejects.toMatchObject({ code: 'unreachable' });
    });

    describe.each(PROTOCOLS)('a %s target', (protocol) => {
      async function startPlayback() {
        const fixture = await createFixture(protocol);
        const isTarget = (device) => device.protocol === protocol && device.roles.includes('castTarget');
        const target = await fixture.transport.connectTarget(
          (await discoverDevice(fixture.transport, isTarget)).id,
        );
        addCleanup(target.release);
        await target.load(fixture.media, { startSec: 720, speed: 1 });
        return {
          ...fixture,
          target,
          status: await pollStatusUntil(target, ({ state }) => state === 'playing'),
        };
      }

      async function readStatusAfter(...commands) {
        const { target } = await startPlayback();
        for (const command of commands) await target.sendCommand(command);
        return target.getStatus();
      }

      it('plays from startSec', async () => {
        expect((await startPlayback()).status).toMatchObject({ positionSec: 720, durationSec: 6000 });
      });

      it('pauses and seeks', async () => {
        expect(await readStatusAfter({ type: 'pause' }, { type: 'seek', positionSec: 90 })).toMatchObject({
          state: 'paused',
          positionSec: 90,
        });
      });

      it('resumes', async () => {
        expect((await readStatusAfter({ type: 'pause' }, { type: 'play' })).state).toBe('playing');
      });

      it('sets the volume', async () => {
        expect((await readStatusAfter({ type: 'setVolume', volume: 0.25 })).volume).toBe(0.25);
      });

      it('stops', async () => {
        expect((await readStatusAfter({ type: 'stop' })).state).toBe('stopped');
      });

      it(protocol === 'dlna' ? 'declares that it has no speed' : 'sets the speed', async () => {
        const { target } = await startPlayback();
        if (target.capabilities.canSetSpeed) await target.sendCommand({ type: 'setSpeed', speed: 1.5 });
        expect((await target.getStatus()).speed).toBe(protocol === 'dlna' ? 1 : 1.5);
      });

      it('rejects with unreachable after its connection drops', async () => {
        const { target, dropConnections } = await startPlayback();
        await dropConnections();
        await expect(target.getStatus()).rejects.toMatchObject({ code: 'unreachable' });
      });
    });

    describe('a shared library', () => {
      async function openLibrary() {
        const fixture = await createFixture('kinora');
        const device = await discoverDevice(fixture.transport, ({ roles }) =>
          roles.includes('sharedLibrary'),
        );
        const library = fixture.transport.getSharedLibrary(device.id);
        const listTitles = async (text) => (await library.listTitles({ text, offset: 0 })).titles;
        return { ...fixture, device, library, listTitles };
      }

      it('is discovered with its size', async () => {
        expect((await openLibrary()).device.videoCount).toBe(2);
      });

      it('lists its titles', async () => {
        const { listTitles } = await openLibrary();
        expect((await listTitles('')).map((title) => title.name).sort()).toEqual(['Low Tide', 'Salt Road']);
      });

      it('searches', async () => {
        const { listTitles } = await openLibrary();
        expect((await listTitles('salt')).map((title) => title.name)).toEqual(['Salt Road']);
      });

      it('opens a stream of a title’s video', async () => {
        const { library, listTitles } = await openLibrary();
        const [{ fileId }] = (await library.getTitle((await listTitles('low'))[0].id)).videos;
        expect(await library.openStream(fileId)).toMatchObject({
          fileId,
          name: 'Low Tide',
          container: 'mp4',
          uri: expect.stringMatching(/^http:/),
        });
      });

      it('rejects an unknown title with notFound', async () => {
        await expect((await openLibrary()).library.getTitle('unknown')).rejects.toMatchObject({
          code: 'notFound',
        });
      });

      it('rejects with unreachable after its connection drops', async () => {
        const { listTitles, dropConnections } = await openLibrary();
        await dropConnections();
        await expect(listTitles('')).rejects.toMatchObject({ code: 'unreachable' });
      });
    });
  });
}
