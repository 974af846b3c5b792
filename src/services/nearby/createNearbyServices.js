import { createBrowserReceivers } from './browser/createBrowserReceivers';
import { connectLockScreen, requiresAwakeScreen } from './casting/connectLockScreen';
import { createCastingService } from './casting/createCastingService';
import { createHandOff } from './casting/createHandOff';
import { createCastMediaLoader } from './createCastMediaLoader';
import { createDiscoveryService } from './createDiscoveryService';
import { createLanTransport } from './createLanTransport';
import { createSharedPlayback } from './createSharedPlayback';
import { POSTER_CACHE_DIRECTORY } from './peer/createPeerLibrary';
import { createPeerServices } from './peer/createPeerServices';
import { keepHostAvailable } from './peer/keepHostAvailable';

/** Discovery, casting, hand-off, pairing and shared libraries. See docs/nearby.md. */
export function createNearbyServices(context) {
  const { appState, fileSystem, lockScreenControls, extraNearbyTransports, AirPlayPicker } = context;
  const loadCastMedia = createCastMediaLoader(context);
  const peerServices = createPeerServices({ ...context, loadCastMedia });
  const { pairedDevices, pairing, castReceiver, peerHost, streamingWakeLock } = peerServices;
  const browserReceivers = createBrowserReceivers(context);

  const lanTransport = createLanTransport({ ...context, ...peerServices, browserReceivers });
  const discovery = createDiscoveryService({
    ...context,
    transports: [lanTransport, ...extraNearbyTransports],
  });
  const casting = createCastingService({ ...context, discovery, loadCastMedia });
  const handOff = createHandOff({ ...context, casting });
  let stopFunctions = [];

  const nearby = {
    ...discovery,
    AirPlayPicker,
    requiresAwakeScreen: (cast) => requiresAwakeScreen(cast, lockScreenControls),

    async start() {
      stopFunctions = [
        connectLockScreen({ ...context, casting }),
        keepHostAvailable({ ...context, pairedDevices, peerHost }),
        handOff.watchLocalPlayback(),
        pairedDevices.store.subscribe(
          ({ isSharingLibrary }) => isSharingLibrary || streamingWakeLock.release(),
        ),
        appState.subscribe((isForeground) =>
          isForeground ? casting.refreshStatus() : casting.saveProgress(),
        ),
      ];
      await fileSystem.remove(POSTER_CACHE_DIRECTORY);
    },

    async stop() {
      discovery.stop();
      await Promise.all(stopFunctions.splice(0).map((stop) => stop()));
      await pairing.closeInvitation();
      await browserReceivers.disable();
      streamingWakeLock.stop();
    },
  };

  const sharedPlayback = createSharedPlayback({ ...context, discovery });
  return {
    nearby,
    lanTransport,
    casting,
    handOff,
    sharedPlayback,
    browserReceivers,
    pairedDevices,
    pairing,
    castReceiver,
  };
}
