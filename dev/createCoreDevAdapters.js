import { AppError } from '../src/domain/AppError';
import { createFakeMetadataProvider } from './metadata/createFakeMetadataProvider';
import { getSampleUrl } from './sample/getSampleUrl';

const OFFLINE_STATE = { isConnected: false, isWifi: false, isInternetReachable: false };

function createSwitchedNetwork(network, controls) {
  const listeners = new Set();

  function applySwitches(state) {
    if (controls.isOn('offline')) return OFFLINE_STATE;
    return controls.isOn('wifiOff') ? { ...state, isWifi: false } : state;
  }

  const getState = async () => applySwitches(await network.getState());

  async function notifyListeners() {
    const state = await getState();
    for (const listener of listeners) listener(state);
  }

  controls.addSwitch({ id: 'offline', label: 'Airplane mode', onChange: notifyListeners });
  controls.addSwitch({ id: 'wifiOff', label: 'Wi-Fi off', onChange: notifyListeners });
  return {
    getState,
    getIpAddress: async () => ((await getState()).isWifi ? network.getIpAddress() : null),
    subscribe(listener) {
      listeners.add(listener);
      const unsubscribe = network.subscribe((state) => listener(applySwitches(state)));
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
  };
}

function createSwitchedFilePicker(filePicker, controls) {
  controls.addSwitch({ id: 'pickerDenied', label: 'Files and Photos denied' });
  const guardPicker = (pick) => async () => {
    if (controls.isOn('pickerDenied'))
      throw new AppError('permissionDenied', 'Picker refused: pickerDenied=true');
    return pick();
  };
  return Object.fromEntries(Object.entries(filePicker).map(([name, pick]) => [name, guardPicker(pick)]));
}

function addTierActions(controls) {
  const actions = [
    { id: 'setFreeTier', label: 'Switch to Free', tier: 'free' },
    { id: 'setProTier', label: 'Switch to Pro', tier: 'pro' },
  ];
  for (const { id, label, tier } of actions) {
    const entitlement = { tier, expiresAt: null, familyShared: false, trialUsed: false };
    controls.addAction({ id, label, run: (services) => services.entitlement.accept(entitlement) });
  }
}

/** Adds the fake MetadataProvider, and failure switches to the network, the pickers and the disk. */
export function createCoreDevAdapters({ adapters, controls }) {
  const { fileSystem } = adapters;
  const network = createSwitchedNetwork(adapters.network, controls);
  controls.addSwitch({ id: 'metadataUnreachable', label: 'Metadata unreachable' });
  controls.addSwitch({ id: 'diskFull', label: 'Storage full' });
  addTierActions(controls);
  return {
    network,
    filePicker: createSwitchedFilePicker(adapters.filePicker, controls),
    fileSystem: {
      ...fileSystem,
      getFreeBytes: async () => (controls.isOn('diskFull') ? 0 : fileSystem.getFreeBytes()),
    },
    metadataProvider: createFakeMetadataProvider({
      getArtworkUrl: (name) => getSampleUrl(`artwork/${name}`),
      isUnreachable: () => controls.isOn('metadataUnreachable') || controls.isOn('offline'),
    }),
  };
}
