import { connectWebDav } from '../sources/connectWebDav';
import { startApache, startRclone } from '../sources/startThirdPartyServers';

const NAMES = ['100% & more?.mkv', '50%20off.mkv', 'A [x]+b.mkv', 'No #1; (2).mkv', 'Été 雨.mkv'];
const files = Object.fromEntries(NAMES.map((name) => [`Movies #1/${name}`, '0123456789']));

describe.each([
  ['rclone', startRclone],
  ['Apache with Basic', (options) => startApache({ ...options, authType: 'Basic' })],
  ['Apache with Digest', (options) => startApache({ ...options, authType: 'Digest' })],
])('%s', (_, startServer) => {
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

  it('reports a wrong password', async () => {
    const result = connectWebDav({ ...(await startServer()), password: 'wrong' });

    await expect(result).rejects.toMatchObject({ code: 'authExpired' });
  });
});

it('refuses a self-signed certificate', async () => {
  const result = connectWebDav(await startRclone({ usesTls: true }));

  await expect(result).rejects.toMatchObject({ details: { reason: 'untrustedCertificate' } });
});
