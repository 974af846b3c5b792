// Import this first: it installs the native modules that jest-expo lacks, beneath the libraries' own JavaScript.
import { NativeModules } from 'react-native';

import { ExpoSQLite, resetSqlite } from './sqliteSimulator';

/** What the phone holds. A test reads and sets it; it is reset before each test. */
export const phone = {};

function resetPhone() {
  resetSqlite();
  Object.assign(phone, {
    hasActivity: true,
    keychain: new Map(),
    openPicker: jest.fn(async () => ({ canceled: true, assets: null })),
    networkState: { type: 'WIFI', isConnected: true, isInternetReachable: true },
    ipAddress: '192.168.1.20',
  });
}

// jest-expo prefers the library's own mock to an installed module, and that mock returns nothing.
jest.mock('expo-crypto/build/ExpoCrypto', () => {
  const { createHash, getRandomValues, randomUUID } = require('node:crypto');
  const digest = (algorithm, output, data) => output.set(createHash(algorithm).update(data).digest());
  return { digest, getRandomValues, randomUUID };
});

// jest-expo installs the module by which libraries detect Expo Go.
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));

// expo-media-control logs at import.
jest.spyOn(console, 'log').mockImplementation(() => {});

resetPhone();
beforeEach(resetPhone);

const resolveWith = (value) => async () => value;
const createEmitterModule = () => ({ addListener() {}, removeListeners() {} });

const ExpoSecureStore = {
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getValueWithKeyAsync: async (key) => phone.keychain.get(key)?.value ?? null,
  setValueWithKeyAsync: async (value, key, options) => void phone.keychain.set(key, { value, ...options }),
  deleteValueWithKeyAsync: async (key) => void phone.keychain.delete(key),
};

const ExpoVideo = {
  VideoPlayer: class {},
  VideoThumbnail: class {},
  isPictureInPictureSupported() {
    if (!phone.hasActivity) throw new Error('The current activity is no longer available');
    return true;
  },
};

Object.assign(globalThis.expo.modules, {
  AudioRoute: {},
  ExpoSQLite,
  ExpoSecureStore,
  ExpoVideo,
  ExpoNetwork: {
    getNetworkStateAsync: async () => phone.networkState,
    getIpAddressAsync: async () => phone.ipAddress,
  },
  ExpoLibVlcPlayer: {},
  ExpoMediaControl: {},
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {},
  ExpoSharing: { getSharedPayloads: () => [] },
  ExpoDocumentPicker: { getDocumentAsync: (options) => phone.openPicker(options) },
  ExponentImagePicker: { launchImageLibraryAsync: (options) => phone.openPicker(options) },
  ExpoUI: {},
  ExpoWidgets: {
    LiveActivityFactory: class {
      getInstances() {
        return [];
      }
    },
  },
  SystemIntegration: {
    getReplayedUrl: () => null,
    takeOpenedFiles: () => [],
    setShortcuts: resolveWith(true),
    excludeFromBackup: resolveWith(),
    indexSpotlightItems: resolveWith(),
    removeAllSpotlightItems: resolveWith(),
  },
});

Object.assign(NativeModules, {
  QuickBase64: {},
  RNZeroconf: createEmitterModule(),
  TcpSockets: createEmitterModule(),
  UdpSockets: {},
  VolumeManager: createEmitterModule(),
  VolumeManagerSilentListener: createEmitterModule(),
});
