import { z } from 'zod';

import { createTestServers } from '../../../test/localServer/createTestServers';
import { connectRawClient, formatRequestHead, requestRawStatus } from '../../../test/localServer/rawClient';
import { MAX_CONNECTION_COUNT } from './limits';

const pingRoute = { method: 'GET', path: '/ping', handle: () => ({ body: 'pong' }) };
const startServer = (routes = [pingRoute]) => createTestServers().mountRoutes(routes);
const requestPing = (port, headers) => requestRawStatus(port, formatRequestHead(port, 'GET /ping', headers));

describe('lifecycle', () => {
  it('stops listening when the last mount is removed', async () => {
    const { port, unmount } = await startServer();
    await unmount();
    await expect(connectRawClient(port)).rejects.toMatchObject({ code: 'ECONNREFUSED' });
  });

  it("removes one feature's routes and keeps serving the other's", async () => {
    const servers = createTestServers();
    const { origin, port } = await servers.mountRoutes([pingRoute]);
    const other = await servers.mountRoutes([{ ...pingRoute, path: '/other' }]);
    await other.unmount();
    expect([await requestPing(port), (await fetch(`${origin}/other`)).status]).toEqual([200, 404]);
  });

  it('refuses to mount without Wi-Fi', async () => {
    const servers = createTestServers();
    await servers.setWifi(false);
    await expect(servers.mountRoutes([pingRoute])).rejects.toMatchObject({ code: 'wifiOff' });
  });

  it('reports wifiOff when Wi-Fi is lost', async () => {
    const servers = createTestServers();
    await servers.mountRoutes([pingRoute]);
    await servers.setWifi(false);
    expect(servers.localServer.store.getState()).toMatchObject({ origin: null, errorCode: 'wifiOff' });
  });

  it('listens on the same port when Wi-Fi returns', async () => {
    const servers = createTestServers();
    const { port } = await servers.mountRoutes([pingRoute]);
    await servers.setWifi(false);
    await servers.setWifi(true);
    expect(await requestPing(port)).toBe(200);
  });

  it('keeps open connections when the app returns to the foreground', async () => {
    const servers = createTestServers();
    const { port } = await servers.mountRoutes([pingRoute]);
    const client = await connectRawClient(port);
    await requestPing(port);
    await servers.enterForeground();
    client.socket.write(formatRequestHead(port, 'GET /ping'));
    expect(await client.readUntil(/pong$/)).toMatch(/^HTTP\/1\.1 200/);
  });
});

describe('routing', () => {
  it('decodes path parameters and the query', async () => {
    const handle = ({ params, query }) => ({ json: { params, query } });
    const { origin } = await startServer([{ method: 'GET', path: '/items/:itemId', handle }]);
    const response = await fetch(`${origin}/items/%E9%9B%A8?text=a%26b`);
    expect(await response.json()).toEqual({ params: { itemId: '雨' }, query: { text: 'a&b' } });
  });

  it.each(['{', '{"count":"many"}'])('answers 400 to the JSON body %s', async (body) => {
    const handle = async (request) => ({ json: await request.readJson(z.object({ count: z.number() })) });
    const { origin } = await startServer([{ method: 'POST', path: '/items', handle }]);
    expect((await fetch(`${origin}/items`, { method: 'POST', body })).status).toBe(400);
  });

  it("answers 500 without a route's error message", async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const { origin } = await startServer([
      { ...pingRoute, handle: () => Promise.reject(new Error('secret')) },
    ]);
    const response = await fetch(`${origin}/ping`);
    logError.mockRestore();
    expect([response.status, await response.json()]).toEqual([
      500,
      { code: 'internalError', message: 'The request failed' },
    ]);
  });

  it('sends nothing for a header value with a line break', async () => {
    const { port } = await startServer([
      { ...pingRoute, handle: () => ({ headers: { Title: 'a\r\nEvil: 1' } }) },
    ]);
    const client = await connectRawClient(port);
    client.socket.write(formatRequestHead(port, 'GET /ping'));
    expect(await client.readUntilClose()).toBe('');
  });
});

describe('limits', () => {
  it.each([
    [403, 'another Host', { Host: 'rebound.example' }],
    [403, 'another Origin', { Origin: 'http://other.example' }],
    [431, 'a head above 8 KiB', { Cookie: 'x'.repeat(8192) }],
    [413, 'a body above 8 MiB', { 'Content-Length': 8 * 1024 * 1024 + 1 }],
    [411, 'a chunked body', { 'Transfer-Encoding': 'chunked' }],
    [400, 'a folded header', { Cookie: 'a\r\n b' }],
    [400, 'a negative Content-Length', { 'Content-Length': -1 }],
  ])('answers %i to %s', async (expectedStatus, _, headers) => {
    const { port } = await startServer();
    expect(await requestPing(port, headers)).toBe(expectedStatus);
  });

  it('closes a connection past the limit at once', async () => {
    const { port } = await startServer();
    for (let index = 0; index < MAX_CONNECTION_COUNT; index++) await connectRawClient(port);
    const client = await connectRawClient(port);
    expect(await client.readUntilClose()).toBe('');
  });
});

describe('timeouts', () => {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
  afterEach(() => jest.useRealTimers());

  it.each([
    ['head', () => 'GET /pi'],
    ['body', (port) => `${formatRequestHead(port, 'POST /missing', { 'Content-Length': 9 })}part`],
  ])('closes a connection whose %s stalls for 30 s', async (_, formatPartialRequest) => {
    const { port } = await startServer();
    const client = await connectRawClient(port);
    client.socket.write(formatPartialRequest(port));
    while (!client.socket.destroyed) {
      await new Promise(setImmediate);
      jest.advanceTimersByTime(1000);
    }
    expect(await client.readUntilClose()).not.toContain('pong');
  });
});
