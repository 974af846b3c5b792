import { OFFLINE, ONLINE } from '../../../test/adapters/createCoreTestAdapters';
import { createImageBytes, createTestSource, getOnlyTitle } from '../../../test/scan/createTestSource';
import {
  createMovieNfo,
  listArtworkNames,
  listPosterLabels,
  scanFiles,
} from '../../../test/scan/localMetadataHelpers';
import { AppError } from '../../domain/AppError';

describe('changed sidecars', () => {
  const FILES = { 'a.mp4': null, 'a.nfo': createMovieNfo('Old'), 'a.jpg': createImageBytes('old') };

  it('replace the details and the stored poster', async () => {
    const { services, scan, writeFiles } = await scanFiles(FILES);
    writeFiles({ 'a.nfo': createMovieNfo('Newer'), 'a.jpg': createImageBytes('newer') });
    await scan();
    expect((await getOnlyTitle(services)).overview).toBe('Newer');
    expect(await listPosterLabels(services)).toEqual(['newer']);
    expect(await listArtworkNames(services)).toHaveLength(1);
  });

  it('leave the parsed name and no artwork when they are deleted', async () => {
    const { services, scan, removePath } = await scanFiles(FILES);
    ['a.nfo', 'a.jpg'].forEach(removePath);
    await scan();
    expect(await getOnlyTitle(services)).toMatchObject({ name: 'a', overview: null, posterUri: null });
    expect(await listArtworkNames(services)).toEqual([]);
  });

  it('do not override the name that the viewer typed', async () => {
    const { services, scan, writeFiles } = await scanFiles(FILES);
    await services.fixMatch.editDetails(
      { titleId: (await getOnlyTitle(services)).id },
      { kind: 'movie', name: 'Mine', year: 1999 },
    );
    writeFiles({ 'a.nfo': createMovieNfo('Newer') });
    await scan();
    expect(await getOnlyTitle(services)).toMatchObject({ name: 'Mine', year: 1999 });
  });
});

describe('failures', () => {
  it('reports each unusable sidecar and takes the next one', async () => {
    const { services, report } = await scanFiles({
      'A/a.mp4': null,
      'A/a.nfo': '<movie><title>Cut off',
      'A/a-poster.jpg': '<html>',
      'A/folder.jpg': createImageBytes('folder'),
      'A/movie.nfo': new Uint8Array(2 * 1024 * 1024 + 1),
    });
    expect(report.skipped).toEqual([
      { path: 'A/a-poster.jpg', reason: 'damagedImage' },
      { path: 'A/a.nfo', reason: 'invalidNfo' },
      { path: 'A/movie.nfo', reason: 'fileTooLarge' },
    ]);
    expect(await listPosterLabels(services)).toEqual(['folder']);
  });

  it('keeps a lookup queued while offline and finishes it afterwards', async () => {
    const { services, sourceId } = await createTestSource(
      { 'a.mp4': null, 'a.jpg': createImageBytes('late') },
      { source: { category: 'server' } },
    );
    await services.scanner.scanSource(sourceId);
    services.adapters.network.setState(OFFLINE);
    await services.metadata.processLookups();
    expect(await listPosterLabels(services)).toEqual([null]);
    services.adapters.network.setState(ONLINE);
    await services.metadata.processLookups();
    expect(await listPosterLabels(services)).toEqual(['late']);
  });

  it('asks a server that has gone away only for the 3 lookups in flight', async () => {
    const files = Object.fromEntries(
      [...'abcdefghij'].flatMap((name) => [
        [`${name}.mp4`, null],
        [`${name}.nfo`, createMovieNfo('')],
      ]),
    );
    const { services, sourceId, hooks, readPaths } = await createTestSource(files, {
      source: { category: 'server' },
    });
    await services.scanner.scanSource(sourceId);
    readPaths.length = 0;
    hooks.beforeRead = hooks.beforeList = () =>
      Promise.reject(new AppError('unreachable', 'Simulated timeout'));
    await services.metadata.processLookups();
    expect(readPaths).toHaveLength(3);
  });

  it('shows stored artwork after the source has gone', async () => {
    const { services, scan, removePath } = await scanFiles({
      'A/a.mp4': null,
      'A/poster.jpg': createImageBytes('kept'),
    });
    removePath('A');
    await scan();
    expect(await listPosterLabels(services)).toEqual(['kept']);
  });
});

describe('a movie that left its source', () => {
  async function removeScannedMovie({ downloadPath }) {
    const { services, sourceId, removePath } = await scanFiles({
      'A/a.mp4': null,
      'A/poster.jpg': createImageBytes('kept'),
    });
    await services.catalog.updateFile((await getOnlyTitle(services)).resume.fileId, { downloadPath });
    removePath('A');
    await services.scanner.confirmEmptyRoot(sourceId);
    await services.metadata.processLookups();
    return services;
  }

  it('keeps its poster if it was downloaded', async () => {
    expect(await listPosterLabels(await removeScannedMovie({ downloadPath: 'downloads/a.mp4' }))).toEqual([
      'kept',
    ]);
  });

  it('otherwise leaves no artwork behind', async () => {
    expect(await listArtworkNames(await removeScannedMovie({ downloadPath: null }))).toEqual([]);
  });
});
