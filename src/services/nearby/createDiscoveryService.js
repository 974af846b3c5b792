import { createStore } from 'zustand/vanilla';

import { AppError } from '../../domain/AppError';

/**
 * Lists nearby devices from all transports. It searches only while a screen watches the list.
 * `store.status` is `idle`, `searching`, `ready`, or `unavailable` with the reason in `store.errorCode`.
 */
export function createDiscoveryService({ transports, connectivity, appState }) {
  const store = createStore(() => ({ status: 'idle', errorCode: null, devices: [] }));
  /** Outlives a search, so that a cast can go on to the next episode while no screen watches. */
  const knownDevicesById = new Map();
  let watcherCount = 0;
  let unsubscribeFunctions = [];
  let search = null;

  function stopSearch() {
    search?.discoveries.forEach((discovery) => discovery.stop());
    search = null;
  }

  async function startTransport(ownSearch, transport) {
    const discovery = await transport.startDiscovery((devices) => {
      if (search !== ownSearch) return;
      devices.forEach((device) => knownDevicesById.set(device.id, { device, transport }));
      ownSearch.devicesByTransport.set(transport, devices);
      store.setState({ devices: [...ownSearch.devicesByTransport.values()].flat() });
    });
    if (search === ownSearch) ownSearch.discoveries.push(discovery);
    else discovery.stop();
    await discovery.settled;
  }

  /** Starts a new search. Never rejects: the result is in `store.status`. */
  async function restartSearch() {
    stopSearch();
    if (watcherCount === 0) return;
    if (!connectivity.store.getState().isWifi) {
      store.setState({ status: 'unavailable', errorCode: 'wifiOff', devices: [] });
      return;
    }
    const ownSearch = { discoveries: [], devicesByTransport: new Map() };
    search = ownSearch;
    store.setState({ status: 'searching', errorCode: null, devices: [] });
    try {
      await Promise.all(transports.map((transport) => startTransport(ownSearch, transport)));
      if (search === ownSearch) store.setState({ status: 'ready' });
    } catch (error) {
      if (search !== ownSearch) return;
      stopSearch();
      store.setState({ status: 'unavailable', errorCode: error.code ?? null, devices: [] });
    }
  }

  function startWatching() {
    unsubscribeFunctions = [
      connectivity.store.subscribe(({ isWifi }, previous) => isWifi !== previous.isWifi && restartSearch()),
      // The permission can change in the system's settings, and iOS closes a suspended app's sockets.
      appState.subscribe((isForeground) => (isForeground ? restartSearch() : stopSearch())),
    ];
    restartSearch();
  }

  function stop() {
    watcherCount = 0;
    unsubscribeFunctions.splice(0).forEach((unsubscribe) => unsubscribe());
    stopSearch();
    store.setState({ status: 'idle', devices: [] });
  }

  function getKnownDevice(deviceId) {
    const knownDevice = knownDevicesById.get(deviceId);
    if (!knownDevice) throw new AppError('unreachable', `Device was not discovered: deviceId=${deviceId}`);
    return knownDevice;
  }

  return {
    store,
    restartSearch,
    stop,
    getDevice: (deviceId) => getKnownDevice(deviceId).device,
    connectTarget: (deviceId) => getKnownDevice(deviceId).transport.connectTarget(deviceId),
    getSharedLibrary: (deviceId) => getKnownDevice(deviceId).transport.getSharedLibrary(deviceId),

    /** Keeps the search running until the returned function is called. */
    watchDevices() {
      watcherCount += 1;
      if (watcherCount === 1) startWatching();
      return () => {
        watcherCount -= 1;
        if (watcherCount <= 0) stop();
      };
    },
  };
}
