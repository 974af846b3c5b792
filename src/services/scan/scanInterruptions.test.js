import { createTemporaryDirectory } from '../../../test/createTemporaryDirectory';
import { createTestServices, restartServices } from '../../../test/createTestServices';
import { createNodeDeviceDirectories } from '../../../test/scan/createScanTestAdapters';
import { createTestSource, listTitleNames, writeFiles } from '../../../test/scan/createTestSource';
import { AppError } from '../../domain/AppError';
import { findSource, listSources, updateSource } from '../database/repositories/sourceRepository';

const SERVER = { source: { category: 'server' } };

const createMovies = (count) =>
  Object.fromEntries(Array.from({ length: count }, (_, index) => [`Movies/Movie ${index} (2020).mp4`, null]));

function failWith(code, isAffected = () => true) {
  return (path) => {
    if (isAffected(path)) throw new AppError(code, `Simulated failure: path=${path}`, { reason: 'timeout' });
  };
}

async function createScannedSource(files) {
  const source = await createTestSource(files, SERVER);
  await source.scan();
  return source;
}

async function listAvailabilities(services) {
  return (await services.library.listTitles({ kind: 'movie', limit: 100 })).map(
    ({ availability }) => availability,
  );
}

describe('an outage', () => {
  it('keeps all 40 files, as unavailable, when the listing times out', async () => {
    const { services, scan, hooks } = await createScannedSource(createMovies(40));
    hooks.beforeList = failWith('unreachable');
    expect(await scan()).toMatchObject({
      outcome: 'failed',
      errorCode: 'unreachable',
      errorReason: 'timeout',
    });
    expect(await listAvailabilities(services)).toEqual(Array(40).fill('needsConnection'));
  });

  it('keeps all 40 files, as unavailable, when only empty directories are listed', async () => {
    const files = createMovies(40);
    const { services, scan, removePath } = await createScannedSource(files);
    Object.keys(files).forEach(removePath);
    expect(await scan()).toMatchObject({ outcome: 'emptyRoot', removedCount: 0 });
    expect(await listAvailabilities(services)).toEqual(Array(40).fill('needsConnection'));
  });

  it('removes the files of an empty root once the viewer confirms', async () => {
    const { services, sourceId, scan, removePath } = await createScannedSource(createMovies(2));
    removePath('Movies');
    await scan();
    expect(await services.scanner.confirmEmptyRoot(sourceId)).toMatchObject({
      outcome: 'completed',
      removedCount: 2,
    });
  });

  it('removes nothing when it begins in the middle of a scan', async () => {
    const {
      services,
      scan,
      hooks,
      removePath,
      writeFiles: addFiles,
    } = await createScannedSource(createMovies(2));
    removePath('Movies/Movie 0 (2020).mp4');
    addFiles({ 'Movies/New (2021).mp4': null });
    hooks.beforeRead = (path) => {
      hooks.beforeList = failWith('unreachable');
      hooks.beforeList(path);
    };
    expect((await scan()).outcome).toBe('failed');
    expect(await listTitleNames(services)).toEqual(['Movie 0', 'Movie 1']);
  });

  it('ends with the next successful scan', async () => {
    const { services, scan, hooks } = await createScannedSource(createMovies(1));
    hooks.beforeList = failWith('unreachable');
    await scan();
    hooks.beforeList = null;
    await scan();
    expect(await listAvailabilities(services)).toEqual(['available']);
  });

  it('marks the source when its authorization has expired', async () => {
    const { services, sourceId, scan, hooks } = await createTestSource(createMovies(1), SERVER);
    hooks.beforeRead = failWith('authExpired');
    await scan();
    expect((await findSource(services.database, sourceId)).status).toBe('authExpired');
  });
});

describe('a failure of one entry', () => {
  it.each([
    ['permissionDenied', 'permissionDenied'],
    ['unreachable', 'unreadable'],
  ])('keeps everything below a directory that fails with %s', async (code, reason) => {
    const { services, scan, hooks } = await createScannedSource({
      'A/B/Low Tide (2021).mp4': null,
      'Salt Road (2019).mp4': null,
    });
    hooks.beforeList = failWith(code, (path) => path === 'A');
    expect(await scan()).toMatchObject({ outcome: 'completed', skipped: [{ path: 'A', reason }] });
    expect(await listTitleNames(services)).toEqual(['Low Tide', 'Salt Road']);
  });

  it('skips an unreadable file and tries it again in the next scan', async () => {
    const { scan, hooks } = await createTestSource(createMovies(2), SERVER);
    hooks.beforeRead = failWith('unreachable', (path) => path.includes('Movie 0'));
    expect(await scan()).toMatchObject({ addedCount: 1, skipped: [{ reason: 'unreadable' }] });
    hooks.beforeRead = null;
    expect(await scan()).toMatchObject({ addedCount: 1, skipped: [] });
  });
});

describe('stopping', () => {
  it('continues a cancelled scan without reading a finished file again', async () => {
    const { services, sourceId, scan, hooks, readPaths } = await createTestSource(createMovies(30), SERVER);
    hooks.beforeRead = () => void (readPaths.length === 10 && services.scanner.cancelScan(sourceId));
    expect((await scan()).outcome).toBe('cancelled');
    expect(readPaths.length).toBeLessThan(30);
    expect((await scan()).outcome).toBe('completed');
    expect(readPaths).toHaveLength(30);
    expect(await listTitleNames(services)).toHaveLength(30);
  });

  it('resumes at launch a scan whose background time ran out', async () => {
    const { services, sourceId, hooks } = await createTestSource(createMovies(20), SERVER);
    const controller = new AbortController();
    hooks.beforeRead = () => controller.abort();
    await services.scanner.scanAllSources({ signal: controller.signal });
    expect((await services.scanner.getReport(sourceId)).outcome).toBe('interrupted');

    const restarted = await restartServices(services);
    restarted.automaticScans.start();
    await restarted.automaticScans.runDueScans();
    expect(await listTitleNames(restarted)).toHaveLength(20);
  });

  it('resumes at launch a scan whose process was killed', async () => {
    const { services, sourceId } = await createTestSource(createMovies(1), SERVER);
    await updateSource(services.database, sourceId, { status: 'scanning' });
    services.automaticScans.start();
    await services.automaticScans.runDueScans();
    expect(await listTitleNames(services)).toEqual(['Movie 0']);
  });

  it('rejects and stays resumable when the library cannot be written', async () => {
    const { services, sourceId, scan } = await createTestSource(createMovies(1), SERVER);
    jest.spyOn(services.catalog, 'addFiles').mockRejectedValue(new Error('database or disk is full'));
    await expect(scan()).rejects.toThrow('disk is full');
    expect((await services.scanner.getReport(sourceId)).outcome).toBe('interrupted');
  });
});

describe('automatic scans', () => {
  it.each([
    { ageHours: 5, isWifi: true, listingCount: 0 },
    { ageHours: 6, isWifi: false, listingCount: 0 },
    { ageHours: 6, isWifi: true, listingCount: 1 },
  ])(
    'of a server make $listingCount listings after $ageHours hours with isWifi=$isWifi',
    async ({ ageHours, isWifi, listingCount }) => {
      const { services, listedPaths } = await createScannedSource({ 'Low Tide.mp4': null });
      listedPaths.length = 0;
      services.adapters.clock.advance(ageHours * 3_600_000);
      services.adapters.network.setState({ isWifi });
      services.automaticScans.start();
      await services.automaticScans.runDueScans();
      expect(listedPaths).toHaveLength(listingCount);
    },
  );

  it('repeat for a picked directory after 15 minutes', async () => {
    const { services, scan, listedPaths } = await createTestSource({ 'Low Tide.mp4': null });
    await scan();
    services.automaticScans.start();
    await services.automaticScans.runDueScans();
    expect(listedPaths).toHaveLength(1);
    services.adapters.clock.advance(15 * 60_000);
    await services.automaticScans.runDueScans();
    expect(listedPaths).toHaveLength(2);
  });

  it('add the directory in Files once, and find what was put in it on return to the app', async () => {
    const sharedDirectory = createTemporaryDirectory();
    const services = await createTestServices({
      deviceDirectories: createNodeDeviceDirectories({ sharedDirectory }),
    });
    services.automaticScans.start();
    await services.automaticScans.runDueScans();

    writeFiles(sharedDirectory, { 'Low Tide (2021).mp4': null });
    const libraryChange = new Promise((resolve) =>
      services.changes.subscribe((topic) => topic === 'lookups' && resolve()),
    );
    services.adapters.appState.setForeground(true);
    await libraryChange;
    expect(await listTitleNames(services)).toEqual(['Low Tide']);
    expect(await listSources(services.database)).toMatchObject([
      { label: 'Kinora folder in Files', category: 'device' },
    ]);
  });
});
