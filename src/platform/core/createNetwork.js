import {
  addNetworkStateListener,
  getIpAddressAsync,
  getNetworkStateAsync,
  NetworkStateType,
} from 'expo-network';

const NO_ADDRESS = '0.0.0.0';

/** iOS reports `isInternetReachable` as equal to `isConnected`. Ethernet, on a docked tablet, counts as Wi-Fi. */
function toNetworkState({ type, isConnected = false, isInternetReachable = false }) {
  return {
    isConnected,
    isInternetReachable,
    isWifi: type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET,
  };
}

/** @returns {import('../../services/adapters').Network} */
export function createNetwork() {
  return {
    getState: async () => toNetworkState(await getNetworkStateAsync()),

    subscribe(listener) {
      const subscription = addNetworkStateListener((state) => listener(toNetworkState(state)));
      return () => subscription.remove();
    },

    async getIpAddress() {
      const address = await getIpAddressAsync();
      return address === NO_ADDRESS ? null : address;
    },
  };
}
