import { randomBytes } from 'node:crypto';

import { restartServices } from '../../../test/createTestServices';
import { createVideoBytes } from '../../../test/factories/library';
import {
  createDevice,
  getDownload,
  holdNextTransfer,
  isTransfer,
  MOVIE,
  readCopy,
} from '../../../test/sources/downloads';

const MIB = 1024 * 1024;

describe('a download of more than 32 MiB', () => {
  const content = Buffer.concat([createVideoBytes(), randomBytes(33 * MIB)]);

  async function interruptDownload() {
    const { services, server, fileId, sourceId } = await createDevice({ [MOVIE]: content });
    services.downloads.start();
    const secondSegment = holdNextTransfer(server, ({ headers }) =>
      headers.range?.startsWith(`bytes=${32 * MIB}-`),
    );
    await services.downloads.queueFiles([fileId]);
    await secondSegment;
    const relaunchedServices = await restartServices(services);
    server.requests.length = 0;
    return { services: relaunchedServices, server, fileId, sourceId };
  }

  function changeMiddleByte(server) {
    server.files.get(MOVIE)[16 * MIB] ^= 1;
    server.modifiedAt += 60_000;
  }

  it('becomes one request when iOS is about to suspend the app', async () => {
    const { services, server, fileId } = await createDevice({ [MOVIE]: content });
    services.downloads.start();
    const firstSegment = holdNextTransfer(server);
    await services.downloads.queueFiles([fileId]);
    await firstSegment;
    server.requests.length = 0;

    services.adapters.appState.setForeground(false);
    await services.downloads.processQueue();

    expect(server.requests.filter(isTransfer).map(({ headers }) => headers.range)).toEqual([undefined]);
    expect((await getDownload(services)).state).toBe('done');
  });

  it('continues from its offset after a relaunch, with If-Range', async () => {
    const { services, server, fileId } = await interruptDownload();

    await services.downloads.processQueue();

    expect(server.requests.filter(isTransfer)).toMatchObject([
      {
        headers: {
          range: `bytes=${32 * MIB}-${content.length - 1}`,
          'if-range': 'Mon, 01 Jan 2024 00:00:00 GMT',
        },
      },
    ]);
    expect((await readCopy(services, fileId)).equals(content)).toBe(true);
  });

  it('takes the whole new file when the original changed before the relaunch', async () => {
    const { services, server, fileId } = await interruptDownload();
    changeMiddleByte(server);

    await services.downloads.processQueue();

    expect((await readCopy(services, fileId)).equals(server.files.get(MOVIE))).toBe(true);
  });

  it('starts over when a scan saw the original change', async () => {
    const { services, server, fileId, sourceId } = await interruptDownload();
    changeMiddleByte(server);
    await services.scanner.scanSource(sourceId);

    await services.downloads.processQueue();

    expect((await readCopy(services, fileId)).equals(server.files.get(MOVIE))).toBe(true);
  });
});
