import { connectWebDav, createNodeWebDavProvider } from '../../../../test/sources/connectWebDav';
import { startHttpServer, startWebDavServer } from '../../../../test/sources/startWebDavServer';

const MIB = 1024 * 1024;
const files = { 'a.mkv': '0123456789' };

async function readText({ provider, connection }, path, offset, length) {
  return Buffer.from(await provider.readBytes(connection, path, offset, length)).toString();
}

function redirectGetRequests(server, path, location) {
  server.interceptRequest = (request, response) =>
    request.url === path && response.writeHead(302, { Location: location }).end();
}

describe('addresses', () => {
  it.each([
    ['spaces around it', (address) => `  ${address} `],
    ['no scheme', (address) => address.replace('http://', '')],
    ['no trailing slash', (address) => address.slice(0, -1)],
  ])('connects when the address has %s', async (_, typeAddress) => {
    const server = await startWebDavServer();

    const { connection } = await connectWebDav({ ...server, address: typeAddress(server.address) });

    expect(connection.config).toEqual({ url: server.address });
  });

  it('reports an address that serves no WebDAV', async () => {
    const address = await startHttpServer((_, response) => response.end('<html></html>'));

    await expect(connectWebDav({ address })).rejects.toMatchObject({ details: { reason: 'notWebDav' } });
  });

  it.each([
    'The certificate for this server is invalid. You might be connecting to a server that is pretending',
    'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
  ])('reports an untrusted certificate and does not fall back to HTTP: %s', async (message) => {
    const fetch = jest.fn().mockRejectedValue(new Error(`fetch failed: ${message}`));

    const result = createNodeWebDavProvider({ fetch }).authorizeSource({ address: 'nas.local' });

    await expect(result).rejects.toMatchObject({ details: { reason: 'untrustedCertificate' } });
    expect(fetch.mock.calls.map(([url]) => url)).toEqual(['https://nas.local/']);
  });
});

describe.each(['basic', 'digest'])('a server that demands %s on every request', (scheme) => {
  it('lists and seeks', async () => {
    const client = await connectWebDav(await startWebDavServer({ files, scheme, password: 'pä:ß 雨' }));

    const { entries } = await client.provider.listDirectory(client.connection, '');

    expect(entries).toEqual([
      { name: 'a.mkv', isDirectory: false, sizeBytes: 10, modifiedAt: 1704067200000 },
    ]);
    expect(await readText(client, 'a.mkv', 6, 3)).toBe('678');
  });

  it('gives a stream that a player can seek in', async () => {
    const { provider, connection } = await connectWebDav(await startWebDavServer({ files, scheme }));

    const stream = await provider.getStreamUrl(connection, 'a.mkv');
    const response = await fetch(stream.url, { headers: { ...stream.headers, Range: 'bytes=8-' } });

    expect(await response.text()).toBe('89');
    expect(stream.requiresDigest).toBe(scheme === 'digest');
  });

  it('sends a wrong password once and reports authExpired', async () => {
    const server = await startWebDavServer({ scheme });

    const result = connectWebDav({ ...server, password: 'wrong' });

    await expect(result).rejects.toMatchObject({ code: 'authExpired' });
    expect(server.requests.filter(({ headers }) => headers.authorization)).toHaveLength(1);
  });

  it('needs one request per read after signing in', async () => {
    const server = await startWebDavServer({ files, scheme });
    const client = await connectWebDav(server);
    server.requests.length = 0;

    await readText(client, 'a.mkv', 0, 1);

    expect(server.requests).toHaveLength(1);
  });
});

it('answers a new Digest challenge when the nonce has expired', async () => {
  const server = await startWebDavServer({ files, scheme: 'digest' });
  const client = await connectWebDav(server);

  server.nonce = 'second';

  expect(await readText(client, 'a.mkv', 0, 2)).toBe('01');
});

it.each(['A [x]+b.mkv', 'No #1.mkv', '100% & more?.mkv', '50%20off.mkv', 'Été 雨.mkv'])(
  'lists and streams %j',
  async (name) => {
    const server = await startWebDavServer({ files: { [`v #1/${name}`]: 'video' } });
    const { provider, connection } = await connectWebDav(server);

    const { entries } = await provider.listDirectory(connection, 'v #1');
    const { url, headers } = await provider.getStreamUrl(connection, `v #1/${entries[0].name}`);

    expect(entries[0].name).toBe(name);
    expect(await (await fetch(url, { headers })).text()).toBe('video');
  },
);

describe('redirects', () => {
  it('keeps Range and drops Authorization for another origin', async () => {
    const storage = await startWebDavServer({ files, scheme: 'none' });
    const server = await startWebDavServer();
    redirectGetRequests(server, '/dav/a.mkv', `${storage.address}a.mkv`);

    const text = await readText(await connectWebDav(server), 'a.mkv', 2, 3);

    expect(text).toBe('234');
    expect(storage.requests[0].headers.range).toBe('bytes=2-4');
    expect(storage.requests[0].headers.authorization).toBeUndefined();
  });

  it('hands the player no credentials for another origin', async () => {
    const storage = await startWebDavServer({ files, scheme: 'none' });
    const server = await startWebDavServer();
    redirectGetRequests(server, '/dav/a.mkv', `${storage.address}a.mkv`);
    const { provider, connection } = await connectWebDav(server);

    const stream = await provider.getStreamUrl(connection, 'a.mkv');

    expect(stream).toEqual({
      url: `${storage.address}a.mkv`,
      headers: {},
      credentials: null,
      requiresDigest: false,
    });
  });

  it('does not answer a challenge from another origin', async () => {
    const storage = await startWebDavServer({ files });
    const server = await startWebDavServer();
    redirectGetRequests(server, '/dav/a.mkv', `${storage.address}a.mkv`);

    const result = readText(await connectWebDav(server), 'a.mkv', 0, 1);

    await expect(result).rejects.toMatchObject({ code: 'unreachable' });
    expect(storage.requests.map(({ headers }) => headers.authorization)).toEqual([undefined]);
  });

  it('computes a new Digest answer on the same origin', async () => {
    const server = await startWebDavServer({ files, scheme: 'digest' });
    redirectGetRequests(server, '/dav/old.mkv', '/dav/a.mkv');

    expect(await readText(await connectWebDav(server), 'old.mkv', 0, 2)).toBe('01');
  });

  it('stops a redirect loop', async () => {
    const server = await startWebDavServer();
    redirectGetRequests(server, '/dav/a.mkv', '/dav/a.mkv');

    const result = readText(await connectWebDav(server), 'a.mkv', 0, 1);

    await expect(result).rejects.toMatchObject({ code: 'unreachable' });
  });
});

describe('a server that ignores Range', () => {
  it('still returns the requested bytes', async () => {
    const content = Buffer.concat([Buffer.alloc(MIB), Buffer.from('middle'), Buffer.alloc(MIB)]);
    const server = await startWebDavServer({ files: { 'a.mkv': content }, ignoresRange: true });

    expect(await readText(await connectWebDav(server), 'a.mkv', MIB, 6)).toBe('middle');
  });

  it('is disconnected once the requested bytes have arrived', async () => {
    const server = await startWebDavServer();
    const client = await connectWebDav(server);
    const disconnection = new Promise((resolve) => {
      server.interceptRequest = (_, response) => {
        response.on('close', () => resolve('closed')).write('an endless body');
        return true;
      };
    });

    expect(await readText(client, 'a.mkv', 3, 7)).toBe('endless');
    expect(await disconnection).toBe('closed');
  });

  it('is refused an offset past the 8 MiB limit', async () => {
    const server = await startWebDavServer({ files, ignoresRange: true });

    const result = readText(await connectWebDav(server), 'a.mkv', 8 * MIB + 1, 10);

    await expect(result).rejects.toMatchObject({ code: 'rangeUnsupported' });
  });
});

describe('failures', () => {
  it.each([
    [403, 'permissionDenied'],
    [404, 'notFound'],
    [503, 'unreachable'],
  ])('reports status %i as %s', async (status, code) => {
    const server = await startWebDavServer();
    const { provider, connection } = await connectWebDav(server);
    server.interceptRequest = (_, response) => response.writeHead(status).end();

    await expect(provider.listDirectory(connection, '')).rejects.toMatchObject({ code });
  });

  it('reports a timeout after 20 s without a response', async () => {
    jest.useFakeTimers();
    const fetch = (_, { signal }) => new Promise((__, reject) => signal.addEventListener('abort', reject));
    const connection = { config: { url: 'https://nas.local/' }, credentials: null };

    const result = createNodeWebDavProvider({ fetch }).listDirectory(connection, '');
    jest.advanceTimersByTime(20_000);
    jest.useRealTimers();

    await expect(result).rejects.toMatchObject({ code: 'unreachable', details: { reason: 'timeout' } });
  });
});
