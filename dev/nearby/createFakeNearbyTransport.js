import { AppError } from '../../src/domain/AppError';
import { PROTOCOL_CAPABILITIES } from '../../src/domain/nearby/castCapabilities';
import { createFakeCastTarget } from './createFakeCastTarget';
import { createFakeSharedLibrary } from './createFakeSharedLibrary';

const CONTAINERS_BY_PROTOCOL = {
  dlna: ['mp4', 'm4v', 'mov', 'mkv'],
  browser: ['mp4', 'm4v', 'mov', 'webm'],
  kinora: null,
};

/**
 * A TV, a computer, and a tablet that shares the sample catalog's `records`.
 *
 * @returns {import('../../src/services/nearby/NearbyTransport').NearbyTransport & {
 *   setDenied: (isDenied: boolean) => void, setDropped: (isDropped: boolean) => void }}
 */
export function createFakeNearbyTransport({ clock, records, getSampleUrl }) {
  const listeners = new Set();
  let isDenied = false;
  let isDropped = false;

  function assertReachable() {
    if (isDropped) throw new AppError('unreachable', 'The fake connection is dropped');
  }

  const library = createFakeSharedLibrary({ records, getSampleUrl, assertReachable });
  const defaults = { roles: ['castTarget'], needsPairing: false, videoCount: null };
  const devices = [
    { ...defaults, id: 'fake-tv', name: 'Living room TV', protocol: 'dlna', formFactor: 'tv' },
    { ...defaults, id: 'fake-computer', name: 'Studio laptop', protocol: 'browser', formFactor: 'computer' },
    {
      ...defaults,
      id: 'fake-tablet',
      name: 'Noor’s tablet',
      protocol: 'kinora',
      formFactor: 'tablet',
      roles: ['castTarget', 'sharedLibrary'],
      videoCount: library.videoCount,
    },
  ];
  const reportDevices = (listener) => listener(isDropped ? [] : devices);

  return {
    async startDiscovery(onDevices) {
      if (isDenied) throw new AppError('localNetworkDenied', 'The fake permission is denied');
      listeners.add(onDevices);
      reportDevices(onDevices);
      return { settled: Promise.resolve(), stop: () => listeners.delete(onDevices) };
    },

    async connectTarget(deviceId) {
      assertReachable();
      const device = devices.find(({ id }) => id === deviceId);
      if (!device) throw new AppError('unreachable', `No such device: deviceId=${deviceId}`);
      const capabilities = {
        ...PROTOCOL_CAPABILITIES[device.protocol],
        containers: CONTAINERS_BY_PROTOCOL[device.protocol],
      };
      return createFakeCastTarget({ capabilities, clock, assertReachable });
    },

    getSharedLibrary: () => library,

    setDenied(nextIsDenied) {
      isDenied = nextIsDenied;
    },

    /** Every device disappears, and every request fails. */
    setDropped(nextIsDropped) {
      isDropped = nextIsDropped;
      listeners.forEach(reportDevices);
    },
  };
}
