import Zeroconf from 'react-native-zeroconf';

/** @returns {import('../../services/localServer/types').LocalNetworkPermission} */
export function createLocalNetworkPermission() {
  return {
    async check() {
      const zeroconf = new Zeroconf();
      try {
        return await zeroconf.checkLocalNetworkAccess();
      } finally {
        zeroconf.removeDeviceListeners();
      }
    },
  };
}
