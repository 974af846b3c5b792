import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { AppError } from '../../domain/AppError';
import { MAX_CONNECTION_COUNT } from './limits';
import { serveConnection } from './serveConnection';

const CLOSED_STATE = { origin: null, host: null, port: null, errorCode: null };
/** The native modules release a port asynchronously, so binding it again can fail at first. */
const REBIND_DELAY_MS = 200;

/**
 * Owns a listening socket and its connections.
 * @param {object} options
 * @param {import('./types').SocketAdapter} options.sockets
 * @param {number} options.preferredPort
 * @param {() => Promise<string | null>} options.resolveHost The address to bind, or null without Wi-Fi.
 * @param {(request: import('./types').HttpRequest, origin: string) => Promise<object>} options.handleRequest
 */
export function createListener({ sockets, preferredPort, resolveHost, handleRequest }) {
  const store = createStore(() => CLOSED_STATE);
  const enqueue = pLimit(1);
  const connections = new Set();
  let serverSocket = null;
  let lastPort = preferredPort;

  function acceptConnection(connection) {
    if (connections.size >= MAX_CONNECTION_COUNT) {
      connection.close();
      return;
    }
    connections.add(connection);
    serveConnection(connection, (request) => handleRequest(request, store.getState().origin)).then(() =>
      connections.delete(connection),
    );
  }

  function closeServerSocket() {
    serverSocket?.close();
    serverSocket = null;
  }

  function closeAll(errorCode) {
    connections.forEach((connection) => connection.close());
    closeServerSocket();
    store.setState({ ...CLOSED_STATE, errorCode });
  }

  async function listenOnFreePort(host) {
    const listen = (port) =>
      sockets.listen({ host, port, onConnection: acceptConnection, onError: () => closeAll('listenFailed') });
    const waitForRelease = () => new Promise((resolve) => setTimeout(resolve, REBIND_DELAY_MS));
    return listen(lastPort)
      .catch(() => waitForRelease().then(() => listen(lastPort)))
      .catch(() => listen(0));
  }

  async function bindSocket(shouldRebind) {
    const host = await resolveHost();
    if (!host) throw new AppError('wifiOff', 'The device has no Wi-Fi address');
    if (serverSocket && host === store.getState().host && !shouldRebind) return;
    closeServerSocket();
    serverSocket = await listenOnFreePort(host);
    lastPort = serverSocket.port;
    store.setState({ origin: `http://${host}:${lastPort}`, host, port: lastPort, errorCode: null });
  }

  return {
    store,

    /** Listens on the current address. `shouldRebind` replaces a socket that may have been reclaimed. */
    open: ({ shouldRebind = false } = {}) =>
      enqueue(async () => {
        try {
          await bindSocket(shouldRebind);
        } catch (error) {
          const code = error.code === 'wifiOff' ? 'wifiOff' : 'listenFailed';
          closeAll(code);
          throw new AppError(code, `Cannot listen: cause=${error.message}`, { cause: error });
        }
      }),

    close: () => enqueue(() => closeAll(null)),
  };
}
