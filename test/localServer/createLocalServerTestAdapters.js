import net from 'node:net';

import { createSocketAdapter } from '../../src/platform/localServer/createSocketAdapter';

/** Returns a `node:net` socket adapter that takes a free port and binds nothing but loopback. */
export function createNodeSockets() {
  const sockets = createSocketAdapter(net, 0);
  return {
    ...sockets,
    async listen(options) {
      if (options.host !== '127.0.0.1') throw new Error(`Only loopback may be bound: host=${options.host}`);
      return sockets.listen(options);
    },
  };
}

/** Creates Node versions of the local server's adapters. */
export function createLocalServerTestAdapters() {
  let status = 'granted';
  return {
    sockets: createNodeSockets(),
    localNetworkPermission: {
      check: async () => status,
      setStatus(nextStatus) {
        status = nextStatus;
      },
    },
  };
}
