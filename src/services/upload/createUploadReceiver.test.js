import { randomBytes } from 'node:crypto';
import { readdirSync, truncateSync } from 'node:fs';
import { join } from 'node:path';

import { restartServices } from '../../../test/createTestServices';
import { createVideoBytes } from '../../../test/factories/library';
import { startUploadServer, waitForUpload } from '../../../test/upload/startUploadServer';
import { RESERVED_BYTES } from '../storage/freeSpace';

const MIB = 1024 ** 2;
const GIB = 1024 ** 3;
const GB = 1e9;
const DAY_MS = 24 * 60 * 60 * 1000;

const listPartialNames = (services) => services.adapters.fileSystem.listNames('partial/uploads');

function setFreeBytes(services, freeBytes) {
  services.adapters.fileSystem.getFreeBytes = async () => freeBytes + RESERVED_BYTES;
}

async function expectStoredBytes(services, expectedBytes) {
  const { match } = await waitForUpload(services, ({ status }) => status === 'added');
  const reader = await services.mediaAccess.openReader(match.fileId);
  const storedBytes = await reader.readBytes(0, reader.sizeBytes);
  await reader.close();
  expect(expectedBytes.equals(storedBytes)).toBe(true);
}

/** Offers a 5 MiB file and writes 2 MiB of one chunk, leaving the request open. */
async function startStalledUpload() {
  const server = await startUploadServer();
  const bytes = randomBytes(5 * MIB);
  const { upload } = await server.client.offerFile({ path: 'Low Tide.ts', sizeBytes: bytes.length });
  const { request, response } = server.client.openRequest('PATCH', `/files/${upload.id}?offset=0`, 4 * MIB);
  response.catch(() => {});
  request.write(bytes.subarray(0, 2 * MIB));
  while ((await server.client.sendRequest('GET', '/status')).uploads[0].receivedBytes < 1.75 * MIB);
  return { ...server, bytes, uploadId: upload.id, request };
}

describe('an interrupted upload', () => {
  it('makes no library item', async () => {
    const { services, request } = await startStalledUpload();
    request.destroy();
    await waitForUpload(services, ({ status }) => status === 'paused');
    expect(await services.library.listTitles({ kind: 'movie' })).toEqual([]);
  });

  it('continues from its offset after the connection drops', async () => {
    const { services, client, bytes, request } = await startStalledUpload();
    request.destroy();
    const { upload } = await client.offerFile({ path: 'Low Tide.ts', sizeBytes: bytes.length });
    expect(upload.receivedBytes).toBeGreaterThanOrEqual(1.75 * MIB);
    await client.sendChunk(upload.id, upload.receivedBytes, bytes.subarray(upload.receivedBytes));
    await expectStoredBytes(services, bytes);
  });

  it('continues after the phone is locked and unlocked, while the old request still hangs', async () => {
    const { services, client, bytes, uploadId } = await startStalledUpload();
    services.adapters.appState.setForeground(false);
    services.adapters.appState.setForeground(true);
    await (await services.localServer.mount([])).unmount();
    const { status, upload } = await client.sendChunk(uploadId, 0, bytes.subarray(0, 4 * MIB));
    expect(status).toBe(409);
    await client.sendChunk(uploadId, upload.receivedBytes, bytes.subarray(upload.receivedBytes));
    await expectStoredBytes(services, bytes);
  });

  it('continues after a relaunch', async () => {
    const { services: firstServices, bytes } = await startStalledUpload();
    const { services, client } = await startUploadServer(await restartServices(firstServices));
    const [{ id, receivedBytes }] = (await client.sendRequest('GET', '/status')).uploads;
    await client.sendChunk(id, receivedBytes, bytes.subarray(receivedBytes));
    await expectStoredBytes(services, bytes);
  });

  it('starts again for a file that was changed', async () => {
    const { client, bytes } = await startStalledUpload();
    const { upload } = await client.offerFile({
      path: 'Low Tide.ts',
      sizeBytes: bytes.length,
      modifiedAt: 1,
    });
    expect(upload.receivedBytes).toBe(0);
  });

  it('continues at an offset above 4 GiB', async () => {
    const { services, client } = await startUploadServer();
    const offer = { path: 'Low Tide.ts', sizeBytes: 4 * GIB + 4 };
    setFreeBytes(services, 5 * GIB);
    const { upload } = await client.offerFile(offer);
    await client.sendChunk(upload.id, 0, 'head');
    truncateSync(join(services.adapters.rootDirectory, 'partial/uploads', `${upload.id}.part`), 4 * GIB);
    await client.offerFile(offer);
    await client.sendChunk(upload.id, 4 * GIB, 'tail');
    const { match } = await waitForUpload(services, ({ status }) => status === 'added');
    expect((await services.library.getFileInfo(match.fileId)).sizeBytes).toBe(4294967300);
  });

  it.each([
    [DAY_MS / 2, 2],
    [DAY_MS, 0],
  ])('after %i ms leaves %i files at the next launch', async (elapsedMs, expectedCount) => {
    const { services: firstServices } = await startStalledUpload();
    const services = await restartServices(firstServices);
    services.clock.advance(elapsedMs);
    await services.wifiUpload.start();
    expect(await listPartialNames(services)).toHaveLength(expectedCount);
  });
});

describe('cancelling on the phone', () => {
  it('removes the partial file', async () => {
    const { services, uploadId } = await startStalledUpload();
    await services.wifiUpload.cancelUpload(uploadId);
    expect(await listPartialNames(services)).toEqual([]);
  });

  it("refuses the browser's next chunk", async () => {
    const { services, client, uploadId } = await startStalledUpload();
    await services.wifiUpload.cancelUpload(uploadId);
    expect(await client.sendChunk(uploadId, 0, 'more')).toMatchObject({
      status: 409,
      upload: { status: 'cancelled' },
    });
  });
});

describe('free space', () => {
  it('answers 507 to 2 GB with 1 GB free, and writes nothing', async () => {
    const { services, client } = await startUploadServer();
    setFreeBytes(services, GB);
    const reply = await client.offerFile({ path: 'a.mkv', sizeBytes: 2 * GB });
    expect(reply).toMatchObject({ status: 507, requiredBytes: 2 * GB, freeBytes: GB });
    expect(await listPartialNames(services)).toEqual([]);
  });

  it('answers 507 to one of two uploads that fit singly but not together', async () => {
    const { services, client } = await startUploadServer();
    setFreeBytes(services, GB);
    const replies = await Promise.all(
      ['a.mkv', 'b.mkv'].map((path) => client.offerFile({ path, sizeBytes: 0.6 * GB })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 507]);
  });

  it('frees the space of a cancelled upload', async () => {
    const { services, client } = await startUploadServer();
    setFreeBytes(services, GB);
    const { upload } = await client.offerFile({ path: 'a.mkv', sizeBytes: 0.6 * GB });
    await client.sendRequest('DELETE', `/files/${upload.id}`);
    expect((await client.offerFile({ path: 'b.mkv', sizeBytes: 0.6 * GB })).status).toBe(201);
  });

  it('answers 507 when the disk fills during an upload', async () => {
    const { services, client } = await startUploadServer();
    const { upload } = await client.offerFile({ path: 'a.mkv', sizeBytes: 100 });
    setFreeBytes(services, 0);
    const append = () => Promise.reject(new Error('ENOSPC'));
    services.adapters.fileSystem.openAppender = async () => ({ append, close: async () => {} });
    expect((await client.sendChunk(upload.id, 0, 'bytes')).status).toBe(507);
  });
});

describe('bad input', () => {
  it.each([
    [415, 'unsupportedType', { path: 'notes.txt', sizeBytes: 1 }],
    [400, 'emptyFile', { path: 'a.mkv', sizeBytes: 0 }],
    [413, 'fileTooLarge', { path: 'a.nfo', sizeBytes: 2 * MIB + 1 }],
    [400, 'invalidBody', { path: 'a.mkv', sizeBytes: -1 }],
  ])('answers %i %s to the offer %j', async (status, code, offer) => {
    const { client } = await startUploadServer();
    expect(await client.offerFile(offer)).toMatchObject({ status, code });
  });

  it('refuses a chunk that ends after the file', async () => {
    const { client } = await startUploadServer();
    const { upload } = await client.offerFile({ path: 'a.mkv', sizeBytes: 4 });
    expect(await client.sendChunk(upload.id, 0, '12345')).toMatchObject({
      status: 400,
      code: 'chunkTooLong',
    });
  });

  it('answers 404 to an upload id that is a path', async () => {
    const { client } = await startUploadServer();
    expect((await client.sendChunk('..%2Fmedia%2Fx', 0, 'bytes')).status).toBe(404);
  });

  it('stores ../../x.mp4 in the media directory, as x.mp4', async () => {
    const { services, uploadFile } = await startUploadServer();
    const { rootDirectory } = services.adapters;
    const { match, path } = await uploadFile('../../x.mp4', createVideoBytes());
    const videoPaths = readdirSync(rootDirectory, { recursive: true }).filter((name) =>
      name.endsWith('.mp4'),
    );
    expect([path, videoPaths]).toEqual(['x.mp4', [`media/${match.fileId}.mp4`]]);
  });
});
