import { createSingleFlight } from '../../backgroundTasks';

/**
 * Keeps the peer routes served while a paired device may use them, and not otherwise.
 *
 * @returns {() => Promise<void>} Stops it.
 */
export function keepHostAvailable({ peerHost, pairedDevices, connectivity }) {
  let lease = null;
  let isStopped = false;

  const update = createSingleFlight(async () => {
    const { devices, isSharingLibrary, acceptsCasts } = pairedDevices.store.getState();
    const isNeeded = !isStopped && (isSharingLibrary || (acceptsCasts && devices.length > 0));
    // Without Wi-Fi this fails, and the next network change tries again.
    if (isNeeded && !lease) lease = await peerHost.acquireLease().catch(() => null);
    if (!isNeeded && lease) lease = await lease.release().then(() => null);
  });
  const unsubscribeFunctions = [pairedDevices.store.subscribe(update), connectivity.store.subscribe(update)];
  update();

  return function stop() {
    isStopped = true;
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    return update();
  };
}
