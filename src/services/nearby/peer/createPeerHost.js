import pLimit from 'p-limit';

/**
 * Serves the peer routes and announces them by mDNS, for as long as something holds a lease.
 *
 * @param {{ getRoutes: () => import('../../localServer/types').Route[] }} dependencies
 */
export function createPeerHost({ localServer, mdns, pairedDevices, getRoutes }) {
  const enqueue = pLimit(1);
  /** Separate, because publishing can wait on the system's permission prompt. */
  const enqueuePublication = pLimit(1);
  const leases = new Set();
  let mount = null;
  let publication = null;
  let unsubscribe = null;

  async function updatePublication() {
    const { port } = localServer.store.getState();
    // Both calls fail without the local network permission, which the hub explains.
    await publication?.unpublish().catch(() => {});
    publication = null;
    if (!mount || port === null) return;
    const txt = pairedDevices.getOwnIdentity();
    publication = await mdns.publish({ name: `Kinora-${txt.id.slice(0, 8)}`, port, txt }).catch(() => null);
  }

  async function startServing() {
    mount = await localServer.mount(getRoutes());
    enqueuePublication(updatePublication);
    // The server rebinds after a Wi-Fi change and after a suspension, and both can end the announcement.
    unsubscribe = localServer.store.subscribe(() => enqueuePublication(updatePublication));
  }

  async function stopServing() {
    unsubscribe();
    await mount.unmount();
    mount = null;
    enqueuePublication(updatePublication);
  }

  function releaseLease(lease) {
    return enqueue(async () => {
      if (leases.delete(lease) && leases.size === 0) await stopServing();
    });
  }

  return {
    /**
     * @returns {Promise<{ release: () => Promise<void> }>}
     * @throws {AppError} `wifiOff` or `listenFailed`
     */
    acquireLease: () =>
      enqueue(async () => {
        if (leases.size === 0) await startServing();
        const lease = { release: () => releaseLease(lease) };
        leases.add(lease);
        return lease;
      }),
  };
}
