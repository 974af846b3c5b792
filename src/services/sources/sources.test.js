import { OFFLINE } from '../../../test/adapters/createCoreTestAdapters';
import { createTestServices } from '../../../test/createTestServices';
import { setTier } from '../../../test/factories/account';
import { importVideo } from '../../../test/factories/library';
import {
  addWebDavSource,
  createDeviceWithServer,
  createVideoFiles,
  findTitleDetail,
  getMovieAvailability,
  getSourceSummary,
} from '../../../test/sources/addWebDavSource';
import { createNodeWebDavProvider } from '../../../test/sources/connectWebDav';
import { addCloudSource, createTestCloud } from '../../../test/sources/createTestCloud';
import { startWebDavServer } from '../../../test/sources/startWebDavServer';

const MOVIE = 'Movies/Low Tide (2021).mp4';

async function createDeviceWithCloud() {
  const cloud = createTestCloud(createVideoFiles([MOVIE]));
  return { services: await createTestServices({ sourceProviders: [cloud] }), cloud };
}

async function dumpDatabase({ database }) {
  const tables = await database.all("SELECT name FROM sqlite_master WHERE type = 'table'");
  return JSON.stringify(await Promise.all(tables.map(({ name }) => database.all(`SELECT * FROM "${name}"`))));
}

describe('adding a source', () => {
  it('scans only the chosen directory', async () => {
    const services = await createTestServices();
    const server = await startWebDavServer({
      files: createVideoFiles([MOVIE, 'Other/Salt Road (2011).mp4']),
    });

    await addWebDavSource(services, server, 'Movies');

    expect(await getMovieAvailability(services)).toEqual({ 'Low Tide': 'available' });
  });

  it('offers directories, then videos, in natural order and without system entries', async () => {
    const services = await createTestServices();
    const files = {
      'a.mkv': '',
      'a.txt': '',
      'Season 10/b.mkv': '',
      'Season 2/b.mkv': '',
      '@eaDir/c.mkv': '',
    };
    await services.sources.authorizeDraft('webdav', await startWebDavServer({ files }));

    const entries = await services.sources.listDraftDirectory('');

    expect(entries.map(({ name }) => name)).toEqual(['Season 2', 'Season 10', 'a.mkv']);
  });

  it('keeps the password in the secure store and out of the database', async () => {
    const services = await createTestServices();
    const { address } = await startWebDavServer({ password: 'hunter2' });

    const sourceId = await addWebDavSource(services, { address: address.replace('//', '//ana:hunter2@') });

    expect(await dumpDatabase(services)).not.toContain('hunter2');
    expect(await services.adapters.secureStore.getItem(`source.${sourceId}`)).toContain('hunter2');
  });

  it('stores nothing when consent is denied', async () => {
    const { services, cloud } = await createDeviceWithCloud();
    cloud.isConsentGiven = false;

    expect(await services.sources.authorizeDraft('cloudA')).toBe(false);
    expect(await services.sources.listSummaries()).toEqual([]);
  });

  it('refuses the same directory twice', async () => {
    const { services, server } = await createDeviceWithServer([MOVIE]);
    await setTier(services, 'pro');

    await expect(addWebDavSource(services, server)).rejects.toMatchObject({ code: 'duplicateSource' });
  });
});

describe('an outage', () => {
  const paths = Array.from({ length: 40 }, (_, index) => `Movies/Film ${index} (2001).mp4`);

  it.each([
    [
      'the listing times out',
      (server) => (server.interceptRequest = (_, response) => response.writeHead(504).end()),
    ],
    ['the root is empty', (server) => server.files.clear()],
  ])('leaves 40 indexed files in the library, as unavailable, when %s', async (_, breakServer) => {
    const { services, server, sourceId } = await createDeviceWithServer(paths);
    breakServer(server);

    await services.scanner.scanSource(sourceId);

    expect(Object.values(await getMovieAvailability(services))).toEqual(Array(40).fill('needsConnection'));
  });
});

describe('scanning a server', () => {
  it('makes only listing requests when nothing changed', async () => {
    const { services, server, sourceId } = await createDeviceWithServer([MOVIE]);
    server.requests.length = 0;

    await services.scanner.scanSource(sourceId);

    expect(server.requests.map(({ method }) => method)).toEqual(['PROPFIND', 'PROPFIND']);
  });

  it('stops probing a large file at the byte limit when the server ignores Range', async () => {
    const files = { ...createVideoFiles([MOVIE]), 'Large (2020).mp4': Buffer.alloc(9 * 1024 * 1024) };

    const { services, sourceId } = await createDeviceWithServer(files, { ignoresRange: true });

    expect(await getSourceSummary(services, sourceId)).toMatchObject({
      fileCount: 1,
      report: { skipped: [{ path: 'Large (2020).mp4', reason: 'rangeUnsupported' }] },
    });
  });
});

describe('reconnecting', () => {
  it('keeps the library and progress after a cloud sign-in expired', async () => {
    const { services, cloud } = await createDeviceWithCloud();
    const sourceId = await addCloudSource(services);
    const { id, resume } = await findTitleDetail(services, 'Low Tide');
    await services.viewing.setFilesSeen([resume.fileId], true);
    cloud.revokeTokens();
    await services.scanner.scanSource(sourceId);
    expect((await getSourceSummary(services, sourceId)).needsReconnect).toBe(true);

    await services.sources.reconnectSource(sourceId);
    await services.scanner.scanSource(sourceId);

    expect(await findTitleDetail(services, 'Low Tide')).toMatchObject({
      id,
      watchState: 'seen',
      availability: 'available',
    });
  });

  it('follows a server to a new address with the stored password, and reads no file again', async () => {
    const { services, sourceId } = await createDeviceWithServer([MOVIE]);
    const newServer = await startWebDavServer({ files: createVideoFiles([MOVIE]) });

    await services.sources.reconnectSource(sourceId, {
      address: newServer.address,
      username: 'ana',
      password: '',
    });
    await services.scanner.scanSource(sourceId);

    expect(await getSourceSummary(services, sourceId)).toMatchObject({
      config: { url: newServer.address },
      status: 'ok',
      fileCount: 1,
    });
    expect(newServer.requests.filter(({ method }) => method === 'GET')).toEqual([]);
  });

  it('keeps the stored password when the new one is rejected', async () => {
    const { services, server, sourceId } = await createDeviceWithServer([MOVIE]);

    const result = services.sources.reconnectSource(sourceId, { ...server, password: 'wrong' });

    await expect(result).rejects.toMatchObject({ code: 'authExpired' });
    expect((await services.scanner.scanSource(sourceId)).outcome).toBe('completed');
  });

  it('asks for a directory when the root is not at the new address', async () => {
    const services = await createTestServices();
    const sourceId = await addWebDavSource(
      services,
      await startWebDavServer({ files: createVideoFiles([MOVIE]) }),
      'Movies',
    );
    const newServer = await startWebDavServer({ files: createVideoFiles(['Films/Low Tide (2021).mp4']) });

    expect(await services.sources.reconnectSource(sourceId, newServer)).toBe('needsDirectory');
  });
});

describe('offline', () => {
  it('keeps a home server available on Wi-Fi without internet', async () => {
    const cloud = createTestCloud(createVideoFiles(['Salt Road (2011).mp4']));
    const services = await createTestServices({ sourceProviders: [cloud, createNodeWebDavProvider()] });
    await addCloudSource(services);
    await addWebDavSource(services, await startWebDavServer({ files: createVideoFiles([MOVIE]) }));

    services.adapters.network.setState({ isInternetReachable: false });

    expect(await getMovieAvailability(services)).toEqual({
      'Low Tide': 'available',
      'Salt Road': 'needsConnection',
    });
  });

  it('leaves only local files available in airplane mode', async () => {
    const { services } = await createDeviceWithServer([MOVIE]);
    await importVideo(services, 'Northbound (2016).mp4');

    services.adapters.network.setState(OFFLINE);

    expect(await getMovieAvailability(services)).toEqual({
      'Low Tide': 'needsConnection',
      Northbound: 'available',
    });
  });
});

describe('deleting', () => {
  it('removes the titles and the credentials of a removed source', async () => {
    const { services, sourceId } = await createDeviceWithServer([MOVIE]);

    await services.sources.removeSource(sourceId);

    expect(await getMovieAvailability(services)).toEqual({});
    expect(await services.adapters.secureStore.getItem(`source.${sourceId}`)).toBeNull();
  });

  it('brings a deleted title back only when the viewer restores it', async () => {
    const { services, sourceId } = await createDeviceWithServer([MOVIE]);
    await services.library.deleteTitles([(await findTitleDetail(services, 'Low Tide')).id]);
    await services.scanner.scanSource(sourceId);
    expect(await getSourceSummary(services, sourceId)).toMatchObject({ fileCount: 0, excludedCount: 1 });

    await services.sources.restoreDeletedItems(sourceId);
    await services.scanner.scanSource(sourceId);

    expect(await getSourceSummary(services, sourceId)).toMatchObject({ fileCount: 1, excludedCount: 0 });
  });

  it('never sends the server a method that writes', async () => {
    const { services, server, sourceId } = await createDeviceWithServer([MOVIE]);
    const { id, resume } = await findTitleDetail(services, 'Low Tide');

    await services.downloads.queueFiles([resume.fileId]);
    await services.downloads.processQueue();
    await services.library.deleteTitles([id]);
    await services.sources.removeSource(sourceId);

    expect(new Set(server.requests.map(({ method }) => method))).toEqual(new Set(['PROPFIND', 'GET']));
  });
});

describe('backup', () => {
  it('exports no credentials', async () => {
    const { services, server, sourceId } = await createDeviceWithServer([MOVIE]);

    expect(await services.sources.exportSources()).toEqual([
      {
        id: sourceId,
        type: 'webdav',
        label: '127.0.0.1',
        config: { url: server.address },
        rootDirectory: '',
        exclusions: [],
      },
    ]);
  });

  it('restores a source once, as needing a reconnect', async () => {
    const backups = await (await createDeviceWithServer([MOVIE])).services.sources.exportSources();
    const services = await createTestServices();

    await services.sources.importSources(backups);
    await services.sources.importSources(backups);

    expect(await services.sources.listSummaries()).toMatchObject([{ needsReconnect: true }]);
  });
});
