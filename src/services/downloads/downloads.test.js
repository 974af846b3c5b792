import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { OFFLINE } from '../../../test/adapters/createCoreTestAdapters';
import { createImageBytes } from '../../../test/scan/createTestSource';
import { createVideoFiles, getMovieAvailability } from '../../../test/sources/addWebDavSource';
import {
  createDevice,
  downloadFile,
  getDownload,
  holdNextTransfer,
  isTransfer,
  MOVIE,
  readCopy,
} from '../../../test/sources/downloads';

const SUBTITLE = 'Low Tide (2021)/Low Tide (2021).en.srt';
const CELLULAR = { isWifi: false };

describe('a finished download', () => {
  it.each(['basic', 'digest'])('is an exact copy from a server with %s', async (scheme) => {
    const { services, server, fileId } = await createDevice([MOVIE], { scheme });

    await downloadFile(services, fileId);

    expect(await readCopy(services, fileId)).toEqual(server.files.get(MOVIE));
  });

  it('plays offline', async () => {
    const { services, fileId } = await createDevice();
    await downloadFile(services, fileId);

    services.adapters.network.setState(OFFLINE);

    expect(await services.mediaAccess.resolveStream(fileId)).toMatchObject({ isRemote: false });
    expect(await getMovieAvailability(services)).toEqual({ 'Low Tide': 'available' });
  });

  it('has the poster that the scan stored on the device', async () => {
    const poster = createImageBytes('poster');
    const { services, fileId } = await createDevice({
      ...createVideoFiles([MOVIE]),
      'Low Tide (2021)/poster.jpg': poster,
    });
    await services.metadata.processLookups();

    await downloadFile(services, fileId);

    expect(existsSync(fileURLToPath((await getDownload(services)).posterUri))).toBe(true);
  });

  it('stays, with its subtitles, when its source is removed', async () => {
    const { services, fileId, sourceId } = await createDevice({
      ...createVideoFiles([MOVIE]),
      [SUBTITLE]: 'cues',
    });
    await downloadFile(services, fileId);

    await services.sources.removeSource(sourceId);
    await services.downloads.processQueue();

    const [subtitle] = await services.mediaAccess.listSubtitleFiles(fileId);
    expect(Buffer.from(await services.mediaAccess.readSidecar(subtitle)).toString()).toBe('cues');
    expect(await getMovieAvailability(services)).toEqual({ 'Low Tide': 'available' });
  });

  it.each([
    ['it is removed', ({ services, fileId }) => services.downloads.removeDownloads([fileId])],
    ['its title is deleted', ({ services, titleId }) => services.library.deleteTitles([titleId])],
  ])('leaves no file behind when %s', async (_, removeCopy) => {
    const device = await createDevice({ ...createVideoFiles([MOVIE]), [SUBTITLE]: 'cues' });
    await downloadFile(device.services, device.fileId);

    await removeCopy(device);
    await device.services.downloads.processQueue();

    expect(await device.services.adapters.fileSystem.listNames('downloads')).toEqual([]);
  });
});

describe('verification', () => {
  it.each([
    ['another size', (bytes) => bytes.subarray(0, -1)],
    ['the same size and other content', (bytes) => Buffer.concat([bytes.subarray(0, -1), Buffer.from('!')])],
  ])('fails a file that now has %s', async (_, changeBytes) => {
    const { services, server, fileId } = await createDevice();
    server.files.set(MOVIE, changeBytes(server.files.get(MOVIE)));

    await downloadFile(services, fileId);

    expect(await getDownload(services)).toMatchObject({
      state: 'failed',
      errorCode: 'fileChanged',
      storedBytes: 0,
    });
    expect((await services.library.getFileInfo(fileId)).downloadPath).toBeNull();
  });
});

describe('the queue', () => {
  it('waits for Wi-Fi by default', async () => {
    const { services, fileId } = await createDevice();
    services.adapters.network.setState(CELLULAR);

    await downloadFile(services, fileId);

    expect(await getDownload(services)).toMatchObject({ state: 'queued', waitReason: 'needsWifi' });
  });

  it('uses mobile data when the viewer allows it', async () => {
    const { services, fileId } = await createDevice();
    services.adapters.network.setState(CELLULAR);
    await services.settings.update({ downloadOnWifiOnly: false });

    await downloadFile(services, fileId);

    expect((await getDownload(services)).state).toBe('done');
  });

  it('stops a running transfer when Wi-Fi is lost', async () => {
    const { services, server, fileId } = await createDevice();
    const transfer = holdNextTransfer(server);
    await services.downloads.queueFiles([fileId]);
    await transfer;

    services.adapters.network.setState(CELLULAR);
    await services.downloads.processQueue();

    expect(await getDownload(services)).toMatchObject({ state: 'queued', waitReason: 'needsWifi' });
  });

  it('pauses a running transfer until it is resumed', async () => {
    const { services, server, fileId } = await createDevice();
    const transfer = holdNextTransfer(server);
    await services.downloads.queueFiles([fileId]);
    await transfer;

    await services.downloads.pauseDownloads([fileId]);
    await services.downloads.processQueue();
    expect((await getDownload(services)).state).toBe('paused');

    await services.downloads.resumeDownloads([fileId]);
    await services.downloads.processQueue();
    expect((await getDownload(services)).state).toBe('done');
  });

  it('refuses at once what does not fit', async () => {
    const { services, fileId } = await createDevice();
    services.adapters.fileSystem.getFreeBytes = async () => 100;

    await expect(services.downloads.queueFiles([fileId])).rejects.toMatchObject({
      code: 'insufficientSpace',
    });
    expect(await services.downloads.listDownloads()).toEqual([]);
  });

  it('retries a lost connection at the next refresh', async () => {
    const { services, server, fileId } = await createDevice();
    server.interceptRequest = (request) => isTransfer(request) && request.socket.destroy();
    await downloadFile(services, fileId);
    expect(await getDownload(services)).toMatchObject({ state: 'failed', errorCode: 'unreachable' });

    server.interceptRequest = null;
    await services.downloads.refreshQueue();

    expect((await getDownload(services)).state).toBe('done');
  });

  it('waits for a reconnect when the password has changed', async () => {
    const { services, server, fileId } = await createDevice();
    server.password = 'changed';

    await downloadFile(services, fileId);

    expect(await getDownload(services)).toMatchObject({ state: 'queued', waitReason: 'needsReconnect' });
  });
});

describe('the notification', () => {
  it('is off by default', async () => {
    const { services, fileId } = await createDevice();

    await downloadFile(services, fileId);

    expect(services.adapters.notifications.shown).toEqual([]);
  });

  it('names the finished title', async () => {
    const { services, fileId } = await createDevice();
    await services.downloads.setNotificationsEnabled(true);

    await downloadFile(services, fileId);

    expect(services.adapters.notifications.shown).toEqual([
      { title: 'Download finished', body: 'Low Tide is ready to watch offline.' },
    ]);
  });

  it('stays off when the permission is refused', async () => {
    const { services } = await createDevice();
    services.adapters.notifications.isGranted = false;

    await expect(services.downloads.setNotificationsEnabled(true)).rejects.toMatchObject({
      code: 'permissionDenied',
    });
    expect(services.settings.store.getState().notifyOnDownload).toBe(false);
  });
});
