import { CryptoDigestAlgorithm, digest, getRandomValues, randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { parseApiUrl } from '../../config/apiUrl';
import { createAppState } from './createAppState';
import { createDatabaseStorage } from './createDatabaseStorage';
import { createFilePicker } from './createFilePicker';
import { createFileSystem, getPrivateDirectory } from './createFileSystem';
import { createNetwork } from './createNetwork';
import { createSecureStore } from './createSecureStore';

/** @returns {import('../../services/adapters').CoreAdapters} */
export function createCoreAdapters() {
  const privateDirectory = getPrivateDirectory();
  return {
    platformName: Platform.OS,
    apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL),
    databaseStorage: createDatabaseStorage(privateDirectory),
    fileSystem: createFileSystem(privateDirectory),
    secureStore: createSecureStore(),
    network: createNetwork(),
    appState: createAppState(),
    filePicker: createFilePicker(),
    clock: { now: Date.now },
    crypto: {
      hashSha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)),
      // expo-crypto's getRandomBytes falls back to Math.random in development builds.
      getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
      createUuid: randomUUID,
    },
    keepAwake: { activate: activateKeepAwakeAsync, deactivate: deactivateKeepAwake },
    fileSharer: { shareFile: (uri, { mimeType }) => shareAsync(uri, { mimeType }) },
    systemSettings: { open: () => Linking.openSettings() },
    metadataProvider: null,
    sourceProviders: [],
  };
}
