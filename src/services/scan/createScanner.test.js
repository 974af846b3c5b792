import { readdirSync } from 'node:fs';
import { createVideoBytes } from '../../../test/factories/library';
import { createTestSource, getOnlyTitle, listTitleNames } from '../../../test/scan/createTestSource';
import { deleteExclusions } from '../database/repositories/exclusionRepository';
import { findSource, updateSource } from '../database/repositories/sourceRepository';

const createMovies = (count) =>
  Object.fromEntries(Array.from({ length: count }, (_, index) => [`Movie ${index} (2020).mp4`, null]));

describe('a first scan', () => {
  it('adds the movies and episodes of all directories', async () => {
    const { services, scan } = await createTestSource({
      'Movies/Low Tide (2021).mp4': null,
      'TV/Ash/Season 1/Ash S01E01.mp4': null,
      'TV/Ash/Season 1/Ash S01E02.mp4': null,
      'notes.txt': 'text',
    });
    expect(await scan()).toMatchObject({ outcome: 'completed', fileCount: 3, addedCount: 3, skipped: [] });
    expect(await listTitleNames(services)).toEqual(['Low Tide']);
    expect(await getOnlyTitle(services, 'series')).toMatchObject({ name: 'Ash', episodeCount: 2 });
  });

  it('plays a video in place, with no copy', async () => {
    const { services, scan, directory } = await createTestSource({ 'Low Tide (2021).mp4': null });
    await scan();
    const { resume } = await getOnlyTitle(services);
    expect(decodeURI((await services.mediaAccess.resolveStream(resume.fileId)).uri)).toBe(
      `file://${directory}/Low Tide (2021).mp4`,
    );
    expect(readdirSync(services.adapters.rootDirectory)).toEqual(['database']);
  });

  it('records the status and time of the scan on the source', async () => {
    const { services, sourceId, scan } = await createTestSource(createMovies(1), {
      adapters: { clock: { now: () => 77 } },
    });
    await scan();
    expect(await findSource(services.database, sourceId)).toMatchObject({ status: 'ok', lastScanAt: 77 });
  });

  it('stays below the root directory of the source', async () => {
    const files = { 'Mine/Low Tide (2021).mp4': null, 'Theirs/Salt Road (2019).mp4': null };
    const { services, scan } = await createTestSource(files, { source: { rootDirectory: 'Mine' } });
    await scan();
    expect(await listTitleNames(services)).toEqual(['Low Tide']);
  });

  it('follows the pages of a listing', async () => {
    const { services, scan } = await createTestSource(createMovies(3));
    const provider = services.sourceAccess.getProvider('deviceDirectory');
    const { listDirectory } = provider;
    provider.listDirectory = async (connection, path, { cursor }) => {
      const { entries } = await listDirectory(connection, path);
      const index = Number(cursor);
      return { entries: [entries[index]], nextCursor: index + 1 < entries.length ? String(index + 1) : null };
    };
    expect((await scan()).addedCount).toBe(3);
  });

  it('adds a transport stream without probing it', async () => {
    const { services, scan } = await createTestSource({ 'Low Tide (2021).ts': 'G packet' });
    await scan();
    expect((await getOnlyTitle(services)).files).toMatchObject([{ container: 'ts', durationSec: null }]);
  });

  it('names each skipped file and the reason', async () => {
    const { scan } = await createTestSource({
      'a empty.mp4': '',
      'b page.mkv': '<html>Not found</html>',
      'c partial.mp4': createVideoBytes().subarray(0, 2000),
      'd disc.iso': 'image',
      'e Low Tide-sample.mp4': null,
    });
    expect((await scan()).skipped).toEqual([
      { path: 'a empty.mp4', reason: 'damagedMedia' },
      { path: 'b page.mkv', reason: 'unsupportedContainer' },
      { path: 'c partial.mp4', reason: 'damagedMedia' },
      { path: 'd disc.iso', reason: 'unsupportedType' },
      { path: 'e Low Tide-sample.mp4', reason: 'sample' },
    ]);
  });

  it('descends 32 directories and reports the 33rd', async () => {
    const deepestPath = 'd/'.repeat(32);
    const { scan } = await createTestSource({
      [`${deepestPath}In (2020).mp4`]: null,
      [`${deepestPath}x/Out (2020).mp4`]: null,
    });
    expect(await scan()).toMatchObject({
      addedCount: 1,
      skipped: [{ path: `${deepestPath}x`, reason: 'tooDeep' }],
    });
  });

  it('reads at most 8 files at once', async () => {
    const { scan, hooks } = await createTestSource(createMovies(30));
    let activeCount = 0;
    let maxActiveCount = 0;
    let releaseReads;
    const readsReleased = new Promise((resolve) => (releaseReads = resolve));
    hooks.beforeRead = async () => {
      maxActiveCount = Math.max(maxActiveCount, ++activeCount);
      if (activeCount === 8) setImmediate(releaseReads);
      await readsReleased;
      activeCount -= 1;
    };
    await scan();
    expect(maxActiveCount).toBe(8);
  });

  it('publishes progress and new titles before it ends', async () => {
    const { services, sourceId, scan } = await createTestSource(createMovies(60));
    const states = [];
    services.scanner.store.subscribe(({ progressBySourceId }) => states.push(progressBySourceId[sourceId]));
    await scan();
    expect(states.some((state) => state?.newTitleIds.length > 0 && state.doneFileCount < 60)).toBe(true);
    expect(states.slice(-2)).toMatchObject([
      { foundFileCount: 60, doneFileCount: 60, isListing: false },
      undefined,
    ]);
  });

  it('joins a scan that is running', async () => {
    const { services, sourceId, listedPaths } = await createTestSource(createMovies(1));
    await Promise.all([services.scanner.scanSource(sourceId), services.scanner.scanSource(sourceId)]);
    expect(listedPaths).toEqual(['']);
  });

  it('refuses a paused source', async () => {
    const { scan } = await createTestSource(createMovies(1), { source: { isPaused: true } });
    await expect(scan()).rejects.toMatchObject({ code: 'sourcePaused' });
  });
});

describe('a rescan', () => {
  it('reads no bytes of unchanged files, damaged or not', async () => {
    const { scan, readPaths } = await createTestSource({
      ...createMovies(2),
      'Movie 0 (2020).nfo': '<movie></movie>',
      'bad.mp4': 'not a video file',
    });
    await scan();
    readPaths.length = 0;
    expect(await scan()).toMatchObject({ addedCount: 0, skipped: [{ path: 'bad.mp4' }] });
    expect(readPaths).toEqual([]);
  });

  it('adds a file once its copy has finished', async () => {
    const bytes = createVideoBytes();
    const { scan, writeFiles } = await createTestSource({ 'Low Tide (2021).mp4': bytes.subarray(0, 2000) });
    await scan();
    writeFiles({ 'Low Tide (2021).mp4': bytes });
    expect(await scan()).toMatchObject({ addedCount: 1, skipped: [] });
  });

  it('removes a deleted file and the files of a deleted directory', async () => {
    const { services, scan, removePath } = await createTestSource({
      ...createMovies(2),
      'Old/Deep/Salt Road (2019).mp4': null,
    });
    await scan();
    removePath('Movie 1 (2020).mp4');
    removePath('Old');
    expect((await scan()).removedCount).toBe(2);
    expect(await listTitleNames(services)).toEqual(['Movie 0']);
  });

  it('removes what lies outside a changed root directory', async () => {
    const { services, sourceId, scan } = await createTestSource({
      'A/Low Tide (2021).mp4': null,
      'B/Salt Road (2019).mp4': null,
    });
    await scan();
    await updateSource(services.database, sourceId, { rootDirectory: 'B' });
    await scan();
    expect(await listTitleNames(services)).toEqual(['Salt Road']);
  });

  it('picks up a new subtitle and drops a deleted one', async () => {
    const { services, scan, writeFiles, removePath } = await createTestSource({
      'Low Tide.mp4': null,
      'Subs/Low Tide.en.srt': '1',
    });
    await scan();
    writeFiles({ 'Low Tide.fr.srt': '1' });
    removePath('Subs');
    await scan();
    const { resume } = await getOnlyTitle(services);
    expect(await services.mediaAccess.listSubtitleFiles(resume.fileId)).toMatchObject([
      { name: 'Low Tide.fr.srt' },
    ]);
  });
});

describe('an item that the viewer deleted', () => {
  async function deleteScannedMovie() {
    const source = await createTestSource({ 'Low Tide (2021).mp4': null });
    await source.scan();
    await source.services.library.deleteTitles([(await getOnlyTitle(source.services)).id]);
    return source;
  }

  it('stays in the source and out of the library', async () => {
    const { scan } = await deleteScannedMovie();
    expect(await scan()).toMatchObject({
      addedCount: 0,
      skipped: [{ path: 'Low Tide (2021).mp4', reason: 'excluded' }],
    });
  });

  it('stays out after a rename', async () => {
    const { scan, movePath } = await deleteScannedMovie();
    movePath('Low Tide (2021).mp4', 'Renamed.mp4');
    expect(await scan()).toMatchObject({
      addedCount: 0,
      skipped: [{ path: 'Renamed.mp4', reason: 'excluded' }],
    });
  });

  it('returns once exclusions are cleared', async () => {
    const { services, sourceId, scan } = await deleteScannedMovie();
    await scan();
    await deleteExclusions(services.database, sourceId);
    expect(await scan()).toMatchObject({ addedCount: 1, skipped: [] });
  });
});
