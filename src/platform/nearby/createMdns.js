import Zeroconf from 'react-native-zeroconf';

/** Must be listed in `NSBonjourServices` as `_kinora._tcp`. */
const SERVICE_TYPE = { type: 'kinora', protocol: 'tcp' };

/** A service is listed as soon as it is found, and has addresses only once it is resolved. */
function listResolvedServices(zeroconf) {
  return Object.values(zeroconf.getServices())
    .filter((service) => service.ipv4?.length > 0)
    .map((service) => ({ host: service.ipv4[0], port: service.port, txt: service.txt ?? {} }));
}

/** @returns {import('../../services/nearby/nearbyAdapters').Mdns} */
export function createMdns() {
  let publisher = null;

  return {
    browse(onServices) {
      const browser = new Zeroconf();
      browser.on('update', () => onServices(listResolvedServices(browser)));
      browser.scan(SERVICE_TYPE);
      return () => {
        browser.stop();
        browser.removeDeviceListeners();
      };
    },

    async publish({ name, port, txt }) {
      publisher ??= new Zeroconf();
      // The system renames a service whose name is taken.
      const service = await publisher.publishService({ ...SERVICE_TYPE, name, port, txt });
      return { unpublish: () => publisher.unpublishService(service.name) };
    },
  };
}
