import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

/** `store` holds the current `NetworkState`. */
export function createConnectivity({ network, changes }) {
  const store = createStore(() => ({ isConnected: true, isWifi: false, isInternetReachable: true }));
  let unsubscribe = null;

  function setNetworkState(networkState) {
    if (shallow(networkState, store.getState())) return;
    store.setState(networkState, true);
    // What can be played depends on the network.
    changes.emit('library');
  }

  return {
    store,

    async load() {
      unsubscribe ??= network.subscribe(setNetworkState);
      setNetworkState(await network.getState());
    },

    stop() {
      unsubscribe?.();
      unsubscribe = null;
    },
  };
}
