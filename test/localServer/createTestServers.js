import { randomBytes } from 'node:crypto';

import { createLocalServerServices } from '../../src/services/localServer/createLocalServerServices';
import { addCleanup } from '../cleanup';
import { createNodeSockets } from './createLocalServerTestAdapters';

function createEventSource() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value) => Promise.all([...listeners].map((listener) => listener(value))),
  };
}

/** Creates the two servers without the rest of the app, with controls for what surrounds them. */
export function createTestServers({ sockets = createNodeSockets() } = {}) {
  const appState = createEventSource();
  const networkEvents = createEventSource();
  const crypto = { getRandomBytes: randomBytes };
  let isWifi = true;
  let nowMs = 0;

  const servers = createLocalServerServices({
    sockets,
    appState,
    crypto,
    clock: { now: () => nowMs },
    network: {
      subscribe: networkEvents.subscribe,
      getState: async () => ({ isWifi }),
      getIpAddress: async () => '127.0.0.1',
    },
  });
  addCleanup(() => Promise.all([servers.localServer.stop(), servers.loopbackServer.stop()]));

  return {
    ...servers,
    crypto,
    enterForeground: () => appState.emit(true),
    setWifi(value) {
      isWifi = value;
      return networkEvents.emit({ isWifi });
    },
    advanceClock(durationMs) {
      nowMs += durationMs;
    },
    /** Mounts `routes` on the Wi-Fi server, and resolves to the mount with the server's address. */
    async mountRoutes(routes) {
      return { ...(await servers.localServer.mount(routes)), ...servers.localServer.store.getState() };
    },
  };
}
