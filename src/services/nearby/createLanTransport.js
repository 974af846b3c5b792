import { AppError } from '../../domain/AppError';
import { SSDP_REPLY_WINDOW_SEC } from '../../domain/nearby/dlna/ssdp';
import { deviceIdSchema } from '../../domain/nearby/peerMessages';
import { assertLocalNetworkAccess } from './assertLocalNetworkAccess';
import { connectBrowserTarget } from './browser/connectBrowserTarget';
import { connectDlnaTarget } from './dlna/connectDlnaTarget';
import { createDlnaDiscovery } from './dlna/createDlnaDiscovery';
import { connectPeerTarget } from './peer/connectPeerTarget';
import { createPeerDiscovery } from './peer/createPeerDiscovery';
import { createPeerLibrary } from './peer/createPeerLibrary';

const FIRST_SEARCH_DURATION_MS = (SSDP_REPLY_WINDOW_SEC + 1) * 1000;

function describeRenderer({ id, name }) {
  return {
    id,
    name,
    protocol: 'dlna',
    formFactor: 'tv',
    roles: ['castTarget'],
    needsPairing: false,
    videoCount: null,
  };
}

/**
 * The local network: DLNA renderers, browsers on the receiver page, and other devices with Kinora.
 *
 * @returns {import('./NearbyTransport').NearbyTransport}
 */
export function createLanTransport(dependencies) {
  const { browserReceivers } = dependencies;
  const dlnaDiscovery = createDlnaDiscovery(dependencies);
  const peerDiscovery = createPeerDiscovery(dependencies);

  async function startDiscovery(onDevices) {
    await assertLocalNetworkAccess(dependencies);
    const devicesByProtocol = { dlna: [], browser: [], kinora: [] };

    function setDevices(protocol, devices) {
      devicesByProtocol[protocol] = devices;
      onDevices(Object.values(devicesByProtocol).flat());
    }

    setDevices('browser', browserReceivers.store.getState().devices);
    const stopFunctions = [
      peerDiscovery.startSearch((devices) => setDevices('kinora', devices)),
      browserReceivers.store.subscribe(({ devices }) => setDevices('browser', devices)),
    ];
    const stop = () => stopFunctions.forEach((stopSearch) => stopSearch());
    try {
      stopFunctions.push(
        await dlnaDiscovery.startSearch((renderers) => setDevices('dlna', renderers.map(describeRenderer))),
      );
    } catch (error) {
      stop();
      throw error;
    }

    const settled = new Promise((resolve) => {
      const timer = setTimeout(resolve, FIRST_SEARCH_DURATION_MS);
      stopFunctions.push(() => clearTimeout(timer));
    });
    return { settled, stop };
  }

  async function connectTarget(deviceId) {
    const renderer = dlnaDiscovery.getRenderer(deviceId);
    if (renderer) return connectDlnaTarget({ ...dependencies, renderer });
    const receiver = browserReceivers.getReceiver(deviceId);
    if (receiver) return connectBrowserTarget({ ...dependencies, receiver });
    if (deviceIdSchema.safeParse(deviceId).success) return connectPeerTarget({ ...dependencies, deviceId });
    throw new AppError('unreachable', `No such device: deviceId=${deviceId}`);
  }

  return {
    startDiscovery,
    connectTarget,
    getSharedLibrary: (deviceId) => createPeerLibrary({ ...dependencies, deviceId }),
  };
}
