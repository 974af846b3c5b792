import sharedFiles from '../../../web/generated/shared.json';
import { createHttpServer } from './createHttpServer';
import { createPageRoutes } from './createPageRoutes';

const LOOPBACK_HOST = '127.0.0.1';
/** What expo-network reports when the device has no address. */
const UNSPECIFIED_HOST = '0.0.0.0';

/** Creates the server on the Wi-Fi address and the one on loopback. */
export function createLocalServerServices({ sockets, network, appState, clock, crypto }) {
  const adapters = { sockets, network, appState, clock, crypto };

  // Binding the Wi-Fi address alone keeps the server off the cellular and VPN interfaces.
  async function resolveWifiHost() {
    const { isWifi } = await network.getState();
    const host = isWifi ? await network.getIpAddress() : null;
    return host === UNSPECIFIED_HOST ? null : host;
  }

  const localServer = createHttpServer({
    ...adapters,
    preferredPort: sockets.preferredPort,
    resolveHost: resolveWifiHost,
    baseRoutes: createPageRoutes({ assetPath: '/shared', files: sharedFiles }),
  });
  const loopbackServer = createHttpServer({
    ...adapters,
    preferredPort: 0,
    resolveHost: async () => LOOPBACK_HOST,
  });
  return { localServer, loopbackServer };
}
