import catalog from '../sample/catalog.json';
import { getSampleUrl } from '../sample/getSampleUrl';
import { createFakeNearbyTransport } from './createFakeNearbyTransport';
import { webCryptoAesGcm } from './webCryptoAesGcm';

/** A browser has no multicast and no lock screen, and reaches no other device. */
const BROWSER_ADAPTERS = {
  describeThisDevice: () => ({ name: 'Preview phone', formFactor: 'phone' }),
  lanFetch: () => Promise.reject(new Error('The browser preview has no local network')),
  aesGcm: webCryptoAesGcm,
  mdns: { browse: () => () => {}, publish: async () => ({ unpublish: async () => {} }) },
  udp: { openSocket: async () => ({ send: async () => {}, close() {} }) },
  lockScreenControls: {
    keepsAppRunning: false,
    show: async () => {},
    hide: async () => {},
    subscribe: () => () => {},
  },
  AirPlayPicker: null,
};

/** Adds the fake TV, computer and tablet to whatever the real network holds. */
export function createNearbyDevAdapters({ adapters, controls, isBrowser }) {
  const transport = createFakeNearbyTransport({ clock: adapters.clock, records: catalog, getSampleUrl });
  controls.addSwitch({
    id: 'nearbyDropped',
    label: 'Nearby devices disappear',
    onChange: transport.setDropped,
  });
  controls.addSwitch({
    id: 'nearbyDenied',
    label: 'Nearby permission denied',
    onChange: transport.setDenied,
  });
  transport.setDropped(controls.isOn('nearbyDropped'));
  transport.setDenied(controls.isOn('nearbyDenied'));
  return { ...(isBrowser && BROWSER_ADAPTERS), extraNearbyTransports: [transport] };
}
