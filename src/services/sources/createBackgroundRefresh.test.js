import { createTestAdapters } from '../../../test/createTestServices';
import { addCleanup } from '../../../test/cleanup';
import { createVideoBytes } from '../../../test/factories/library';
import { createDeviceWithServer, getMovieAvailability } from '../../../test/sources/addWebDavSource';
import { createServices } from '../createServices';
import { createBackgroundRefresh } from './createBackgroundRefresh';

function createRecordingRefresh(overrides = {}) {
  const calls = [];
  const record = (name) => overrides[name] ?? (async () => void calls.push(name));
  const { runRefresh } = createBackgroundRefresh({
    sync: { syncNow: record('sync') },
    scanner: { scanAllSources: record('scans') },
    metadata: { processLookups: record('lookups') },
    downloads: { refreshQueue: record('downloads') },
  });
  return { calls, runRefresh };
}

describe('the background task', () => {
  it('opens the library and finds new videos when the system starts the app without its UI', async () => {
    const device = await createDeviceWithServer(['Low Tide (2021).mp4']);
    await device.services.stop();
    device.server.files.set('Salt Road (2011).mp4', Buffer.from(createVideoBytes()));
    const adapters = createTestAdapters(device.services.adapters);
    const services = createServices(adapters);
    addCleanup(services.stop);

    services.backgroundRefresh.defineTask(services.openLibrary);
    await adapters.backgroundScheduler.runTask(new AbortController().signal);

    expect(await getMovieAvailability(services)).toEqual({
      'Low Tide': 'available',
      'Salt Road': 'available',
    });
  });

  it('does not repeat a rejected password', async () => {
    const { services, server, sourceId } = await createDeviceWithServer(['Low Tide (2021).mp4']);
    server.password = 'changed';
    await services.scanner.scanSource(sourceId);
    server.requests.length = 0;

    await services.backgroundRefresh.runRefresh(new AbortController().signal);

    expect(server.requests).toEqual([]);
  });

  it('runs the other steps when one fails', async () => {
    const { calls, runRefresh } = createRecordingRefresh({
      scans: () => Promise.reject(new Error('Disk is full')),
    });

    await expect(runRefresh(new AbortController().signal)).rejects.toThrow('Disk is full');

    expect(calls).toEqual(['sync', 'lookups', 'downloads']);
  });

  it('ends when its time is up, even while a step still runs', async () => {
    const controller = new AbortController();
    const { calls, runRefresh } = createRecordingRefresh({
      scans: () => new Promise(() => controller.abort()),
    });

    await runRefresh(controller.signal);

    expect(calls).toEqual(['sync']);
  });
});
