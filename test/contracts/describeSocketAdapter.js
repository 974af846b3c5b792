import { randomBytes } from 'node:crypto';
import { once } from 'node:events';

import fc from 'fast-check';

import { createMemoryReader } from '../../src/services/localServer/writeResponse';
import { createTestServers } from '../localServer/createTestServers';
import { connectRawClient, formatRequestHead, requestRawStatus } from '../localServer/rawClient';

const MIB = 1024 * 1024;

const pingRoute = { method: 'GET', path: '/ping', handle: () => ({ body: 'pong' }) };
const echoRoute = {
  method: 'POST',
  path: '/echo',
  handle: async (request) => ({ body: await request.readBytes(8 * MIB) }),
};

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => Object.assign(deferred, { resolve }));
  return deferred;
}

/** The HTTP behaviour that must hold on every socket adapter. */
export function describeSocketAdapter(name, createSockets) {
  const startServer = (routes) => createTestServers({ sockets: createSockets() }).mountRoutes(routes);

  describe(`HTTP on ${name}`, () => {
    it('passes a 5 MiB body through in both directions', async () => {
      const { origin } = await startServer([echoRoute]);
      const body = randomBytes(5 * MIB);
      const response = await fetch(`${origin}/echo`, { method: 'POST', body });
      expect(body.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
    });

    it('answers pipelined requests in order on one connection', async () => {
      const { port } = await startServer([echoRoute, pingRoute]);
      const client = await connectRawClient(port);
      const echoHead = formatRequestHead(port, 'POST /echo', { 'Content-Length': 5 });
      client.socket.write(`${echoHead}first${formatRequestHead(port, 'GET /ping', { Connection: 'close' })}`);
      expect(await client.readUntilClose()).toMatch(/\r\n\r\nfirstHTTP\/1\.1 200 OK\r\n[^]*\r\n\r\npong$/);
    });

    it('reads a head whose empty line arrives in two parts', async () => {
      const { port } = await startServer([pingRoute]);
      const client = await connectRawClient(port);
      const head = formatRequestHead(port, 'GET /ping');
      client.socket.write(head + head.slice(0, -1));
      await client.readUntil(/pong$/);
      client.socket.write('\n');
      expect(await client.readUntil(/pong[^]+pong$/)).not.toContain('HTTP/1.1 4');
    });

    it('keeps the connection usable after a route ignores the body', async () => {
      const { port } = await startServer([pingRoute]);
      const client = await connectRawClient(port);
      client.socket.write(formatRequestHead(port, 'POST /missing', { 'Content-Length': 3 * MIB }));
      client.socket.write(Buffer.alloc(3 * MIB));
      client.socket.write(formatRequestHead(port, 'GET /ping'));
      expect(await client.readUntil(/pong$/)).toMatch(/^HTTP\/1\.1 404/);
    });

    it('pauses the socket while a route is not reading, and loses no byte', async () => {
      const sockets = createSockets();
      const pause = createDeferred();
      const observePause = (connection) => ({
        ...connection,
        pause: () => pause.resolve(connection.pause()),
      });
      const listen = (options) =>
        sockets.listen({
          ...options,
          onConnection: (connection) => options.onConnection(observePause(connection)),
        });
      const slowRoute = {
        ...echoRoute,
        handle: (request) => pause.promise.then(() => echoRoute.handle(request)),
      };
      const { origin } = await createTestServers({ sockets: { ...sockets, listen } }).mountRoutes([
        slowRoute,
      ]);
      const body = randomBytes(3 * MIB);
      const response = await fetch(`${origin}/echo`, { method: 'POST', body });
      expect(body.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
    });

    it('stops reading and closes the reader when the client leaves during a response', async () => {
      const close = createDeferred();
      let readByteCount = 0;
      const body = {
        sizeBytes: 1024 * MIB,
        async readBytes(offset, length) {
          readByteCount += length;
          return new Uint8Array(length);
        },
        close: close.resolve,
      };
      const { port } = await startServer([{ ...pingRoute, handle: () => ({ body }) }]);
      const { socket } = await connectRawClient(port);
      socket.write(formatRequestHead(port, 'GET /ping'));
      await once(socket, 'data');
      socket.destroy();
      await close.promise;
      expect(readByteCount).toBeLessThan(64 * MIB);
    });

    it('aborts the signal of a long poll when the client leaves', async () => {
      const arrival = createDeferred();
      const { port } = await startServer([
        { ...pingRoute, handle: (request) => new Promise(() => arrival.resolve(request)) },
      ]);
      const { socket } = await connectRawClient(port);
      socket.write(formatRequestHead(port, 'GET /ping'));
      const { signal } = await arrival.promise;
      socket.destroy();
      await once(signal, 'abort');
      expect(signal.aborted).toBe(true);
    });

    it('answers HEAD with the length and no body', async () => {
      const handle = () => ({ body: createMemoryReader(new Uint8Array(700)) });
      const { port } = await startServer([{ ...pingRoute, handle }]);
      const client = await connectRawClient(port);
      client.socket.write(formatRequestHead(port, 'HEAD /ping', { Connection: 'close' }));
      expect(await client.readUntilClose()).toMatch(/Content-Length: 700\r\nConnection: close\r\n\r\n$/);
    });

    it('takes another port when the preferred one is in use', async () => {
      const { port } = await startServer([pingRoute]);
      const second = createTestServers({ sockets: { ...createSockets(), preferredPort: port } });
      const { origin } = await second.mountRoutes([{ ...pingRoute, handle: () => ({ body: 'second' }) }]);
      expect(await (await fetch(`${origin}/ping`)).text()).toBe('second');
    });

    it('closes every mutated request, logs no error, and keeps serving', async () => {
      const { port } = await startServer([echoRoute, pingRoute]);
      const logError = jest.spyOn(console, 'error');
      const validRequest = `${formatRequestHead(port, 'POST /echo?a=%20', { 'Content-Length': 4 })}body`;
      const insertion = fc.oneof(
        fc.constantFrom('\r\n', '\n', '\r', ':', ' ', '%', '\0', '-1', '9'.repeat(30), 'x'.repeat(9000)),
        fc.constantFrom('Transfer-Encoding: chunked\r\n', 'Content-Length: 7\r\n', '__proto__: x\r\n'),
        fc.uint8Array().map((bytes) => Buffer.from(bytes).toString('latin1')),
      );
      const mutation = fc.record({ index: fc.nat(validRequest.length), deleteCount: fc.nat(8), insertion });
      const applyMutation = (text, { index, deleteCount, insertion: inserted }) =>
        text.slice(0, index) + inserted + text.slice(index + deleteCount);

      await fc.assert(
        fc.asyncProperty(fc.array(mutation, { minLength: 1, maxLength: 4 }), async (mutations) => {
          const client = await connectRawClient(port);
          client.socket.end(mutations.reduce(applyMutation, validRequest), 'latin1');
          expect(await client.readUntilClose()).toMatch(/^($|HTTP\/1\.1 [24]\d\d )/);
        }),
        { seed: 8, numRuns: 300 },
      );
      expect(logError).not.toHaveBeenCalled();
      expect(await requestRawStatus(port, formatRequestHead(port, 'GET /ping'))).toBe(200);
    });
  });
}
