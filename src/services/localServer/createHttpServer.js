import { createListener } from './createListener';
import { createMediaRoute } from './createMediaRoute';
import { createToken } from './createToken';
import { routeRequest } from './routeRequest';

const DEFAULT_MEDIA_TTL_MS = 12 * 60 * 60 * 1000;

/**
 * An HTTP server that features mount routes on. It listens only while at least one is mounted.
 * @param {object} options
 * @param {import('./types').SocketAdapter} options.sockets
 * @param {number} options.preferredPort
 * @param {() => Promise<string | null>} options.resolveHost
 * @param {import('./types').Route[]} [options.baseRoutes] Served beside whatever is mounted.
 */
export function createHttpServer({
  sockets,
  preferredPort,
  resolveHost,
  baseRoutes = [],
  appState,
  network,
  clock,
  crypto,
}) {
  const mounts = new Set();
  const expiryTimers = new Set();
  let unsubscribers = [];

  const listener = createListener({
    sockets,
    preferredPort,
    resolveHost,
    handleRequest: (request, origin) =>
      routeRequest(request, {
        origin,
        routes: [...mounts].flatMap(({ routes }) => routes).concat(baseRoutes),
      }),
  });

  /** A failure is reported through `store.errorCode`, and the next event tries again. */
  const reopenListener = (options) => listener.open(options).catch(() => {});

  function subscribeToSystemEvents() {
    unsubscribers = [
      // iOS reclaims the listening socket of a suspended app without an error event.
      appState.subscribe((isForeground) => isForeground && reopenListener({ shouldRebind: true })),
      network.subscribe(() => reopenListener()),
    ];
  }

  async function closeIfUnused() {
    if (mounts.size > 0) return;
    unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe());
    await listener.close();
  }

  /**
   * Serves `routes` until `unmount()`. Rejects with AppError `wifiOff` or `listenFailed`.
   * @param {import('./types').Route[]} routes
   */
  async function mount(routes) {
    const entry = { routes };
    const unmount = async () => {
      if (mounts.delete(entry)) await closeIfUnused();
    };
    if (mounts.size === 0) subscribeToSystemEvents();
    mounts.add(entry);
    try {
      await listener.open();
    } catch (error) {
      await unmount();
      throw error;
    }
    return { unmount };
  }

  /**
   * Serves one file at an unguessable URL, with HEAD and Range, until `revoke()` or its expiry.
   * @param {import('./createMediaRoute').SharedMedia} media
   * @returns {Promise<{ url: string, path: string, revoke: () => Promise<void> }>}
   */
  async function shareMedia({ ttlMs = DEFAULT_MEDIA_TTL_MS, ...media }) {
    // Timers stop while the app is suspended, so each request also checks the clock.
    let expiresAt = clock.now() + ttlMs;
    const route = createMediaRoute(media, {
      token: createToken(crypto),
      isValid: () => clock.now() < expiresAt,
    });
    const { unmount } = await mount([route]);
    const timer = setTimeout(revoke, ttlMs);
    expiryTimers.add(timer);

    function revoke() {
      expiresAt = -Infinity;
      clearTimeout(timer);
      expiryTimers.delete(timer);
      return unmount();
    }

    return { url: `${listener.store.getState().origin}${route.path}`, path: route.path, revoke };
  }

  async function stop() {
    expiryTimers.forEach((timer) => clearTimeout(timer));
    expiryTimers.clear();
    mounts.clear();
    await closeIfUnused();
  }

  return { store: listener.store, mount, shareMedia, stop };
}
