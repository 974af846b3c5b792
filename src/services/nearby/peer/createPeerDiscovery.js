import { peerIdentitySchema } from '../../../domain/nearby/peerMessages';

const REFRESH_INTERVAL_MS = 5000;

/** Finds other devices that run Kinora by mDNS, and asks the paired ones what they offer. */
export function createPeerDiscovery({ mdns, pairedDevices, peerClient }) {
  function createDevice({ id, name, formFactor }, fields) {
    return {
      id,
      name,
      formFactor,
      protocol: 'kinora',
      roles: [],
      needsPairing: false,
      videoCount: null,
      ...fields,
    };
  }

  /** Resolves to null for a service that is this device, is malformed or does not answer. */
  async function describeService({ host, port, txt }) {
    const identity = peerIdentitySchema.safeParse(txt).data;
    if (!identity || identity.id === pairedDevices.getOwnIdentity().id) return null;
    // Anyone can announce any name, so a paired device keeps the name that it paired with.
    const pairedDevice = pairedDevices.store.getState().devices.find(({ id }) => id === identity.id);
    if (!pairedDevice) return createDevice(identity, { needsPairing: true });

    peerClient.setAddress(identity.id, { host, port });
    try {
      const { acceptsCasts, videoCount } = await peerClient.callMethod(identity.id, 'getInfo');
      const roles = [acceptsCasts && 'castTarget', videoCount !== null && 'sharedLibrary'].filter(Boolean);
      return createDevice(pairedDevice, { roles, videoCount });
    } catch (error) {
      return error.code === 'notPaired' ? createDevice(pairedDevice, { needsPairing: true }) : null;
    }
  }

  /** Searches until the returned function is called. `onDevices` gets the whole list. */
  function startSearch(onDevices) {
    let services = [];
    let lastStartedRun = 0;
    let lastReportedRun = 0;

    async function refreshDevices() {
      lastStartedRun += 1;
      const run = lastStartedRun;
      const devices = (await Promise.all(services.map(describeService))).filter(Boolean);
      if (run < lastReportedRun) return;
      lastReportedRun = run;
      onDevices([...new Map(devices.map((device) => [device.id, device])).values()]);
    }

    const stopBrowsing = mdns.browse((nextServices) => {
      services = nextServices;
      refreshDevices();
    });
    const unsubscribe = pairedDevices.store.subscribe(refreshDevices);
    const timer = setInterval(refreshDevices, REFRESH_INTERVAL_MS);

    return () => {
      lastReportedRun = Infinity;
      clearInterval(timer);
      unsubscribe();
      stopBrowsing();
    };
  }

  return { startSearch };
}
