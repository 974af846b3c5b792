import { randomBytes } from 'node:crypto';

import { createTestServices } from '../createTestServices';
import { describeSourceProvider } from '../contracts/describeSourceProvider';
import { createVideoBytes } from '../factories/library';
import { addWebDavSource, findTitleDetail } from '../sources/addWebDavSource';
import { connectWebDav } from '../sources/connectWebDav';
import { startApache, startRclone } from '../sources/startThirdPartyServers';

const NAMES = ['100% & more?.mkv', '50%20off.mkv', 'A [x]+b.mkv', 'No #1; (2).mkv', 'Été 雨.mkv'];
const files = Object.fromEntries(NAMES.map((name) => [`Movies #1/${name}`, '0123456789']));

describe.each([
  ['rclone', startRclone],
  ['Apache with Basic', (options) => startApache({ ...options, authType: 'Basic' })],
  ['Apache with Digest', (options) => startApache({ ...options, authType: 'Digest' })],
])('%s', (name, startServer) => {
  describeSourceProvider(name, async (contractFiles) =>
    connectWebDav(await startServer({ files: contractFiles })),
  );

  it('lists names with reserved and non-Latin characters', async () => {
    const { provider, connection } = await connectWebDav(await startServer({ files }));

    const { entries } = await provider.listDirectory(connection, 'Movies #1');

    expect(entries.map(({ name }) => name).sort()).toEqual(NAMES);
  });

  it('streams each name from an offset', async () => {
    const { provider, connection } = await connectWebDav(await startServer({ files }));

    const texts = await Promise.all(
      Object.keys(files).map(async (path) => {
        const { url, headers } = await provider.getStreamUrl(connection, path);
        return (await fetch(url, { headers: { ...headers, Range: 'bytes=7-' } })).text();
      }),
    );

    expect(texts).toEqual(['789', '789', '789', '789', '789']);
  });

  it('connects to an address without scheme or trailing slash', async () => {
    const server = await startServer();

    const { connection } = await connectWebDav({ ...server, address: server.address.slice(7, -1) });

    expect(connection.config.url).toBe(server.address);
  });

  it('scans a video and downloads it in two ranges', async () => {
    const content = Buffer.concat([createVideoBytes(), randomBytes(33 * 1024 * 1024)]);
    const services = await createTestServices();
    await addWebDavSource(services, await startServer({ files: { 'Low Tide (2021).mp4': content } }));
    const { fileId } = (await findTitleDetail(services, 'Low Tide')).resume;
    const writeFile = jest.spyOn(services.adapters.fileSystem, 'writeFile');

    services.downloads.start();
    await services.downloads.queueFiles([fileId]);
    await services.downloads.processQueue();

    const { downloadPath } = await services.library.getFileInfo(fileId);
    expect(content.equals(await services.adapters.fileSystem.readFile(downloadPath))).toBe(true);
    expect(writeFile.mock.calls.map(([, bytes]) => bytes.length)).toEqual([
      32 * 1024 * 1024,
      content.length - 32 * 1024 * 1024,
    ]);
  });

  it('reports a wrong password', async () => {
    const result = connectWebDav({ ...(await startServer()), password: 'wrong' });

    await expect(result).rejects.toMatchObject({ code: 'authExpired' });
  });
});

it('refuses a self-signed certificate', async () => {
  const result = connectWebDav(await startRclone({ usesTls: true }));

  await expect(result).rejects.toMatchObject({ details: { reason: 'untrustedCertificate' } });
});
