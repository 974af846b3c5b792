import { once } from 'node:events';
import net from 'node:net';

import { addCleanup } from '../cleanup';

/** Opens a TCP connection to a test server on loopback, for requests that `fetch` refuses to send. */
export async function connectRawClient(port) {
  const socket = net.connect({ host: '127.0.0.1', port });
  addCleanup(() => socket.destroy());
  let text = '';
  socket.on('error', () => {});
  socket.on('data', (bytes) => {
    text += bytes.toString('latin1');
  });
  const closePromise = new Promise((resolve) => socket.on('close', () => resolve(text)));
  await once(socket, 'connect');

  return {
    socket,
    /** Resolves to everything received, once it matches `pattern`. */
    async readUntil(pattern) {
      while (!pattern.test(text)) await once(socket, 'data');
      return text;
    },
    /** Resolves to everything received, once the connection has closed. */
    readUntilClose: () => closePromise,
  };
}

/** Returns a request head with a valid Host, unless `headers` replaces it. */
export function formatRequestHead(port, requestLine, headers) {
  const lines = Object.entries({ Host: `127.0.0.1:${port}`, ...headers }).map((pair) => pair.join(': '));
  return [`${requestLine} HTTP/1.1`, ...lines, '', ''].join('\r\n');
}

/** Sends `bytes` on a new connection, and resolves to the status code of the response. */
export async function requestRawStatus(port, bytes) {
  const client = await connectRawClient(port);
  client.socket.write(bytes);
  const text = await client.readUntil(/\r\n\r\n/);
  client.socket.destroy();
  return Number(text.split(' ')[1]);
}
