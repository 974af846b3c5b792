import { createBlobStore } from './createBlobStore';
import { createBrowserDatabaseStorage } from './createBrowserDatabaseStorage';
import { createBrowserFilePicker } from './createBrowserFilePicker';
import { createBrowserFileSystem } from './createBrowserFileSystem';

function subscribeToVisibility(listener) {
  const notify = () => listener(document.visibilityState === 'visible');
  document.addEventListener('visibilitychange', notify);
  return () => document.removeEventListener('visibilitychange', notify);
}

function createStandIns() {
  return {
    platformName: 'ios',
    secureStore: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async (key) => localStorage.removeItem(key),
    },
    network: {
      getState: async () => ({ isConnected: true, isWifi: true, isInternetReachable: true }),
      subscribe: () => () => {},
      getIpAddress: async () => '192.168.1.24',
    },
    appState: { subscribe: subscribeToVisibility },
    clock: { now: () => Date.now() },
    crypto: {
      hashSha256: async (bytes) => new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)),
      getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
      createUuid: () => crypto.randomUUID(),
    },
    filePicker: createBrowserFilePicker(),
    fileSharer: {
      shareFile: async (uri) =>
        Object.assign(document.createElement('a'), { href: uri, download: '' }).click(),
    },
    keepAwake: { activate: async () => {}, deactivate: async () => {} },
    systemSettings: { open: async () => {} },
    apiUrl: null,
    metadataProvider: null,
    sourceProviders: [],
  };
}

/** @returns {import('../createDevSession').DevHost} */
export function createBrowserHost({ isAutoSaved }) {
  const blobStore = createBlobStore({ isAutoSaved });
  const fileSystem = createBrowserFileSystem(blobStore);
  let databaseStorage = null;

  function restoreStorage({ blobs, items }) {
    blobStore.replaceAll(blobs);
    localStorage.clear();
    for (const [key, value] of items) localStorage.setItem(key, value);
  }

  return {
    async createAdapters() {
      await blobStore.loading;
      databaseStorage = createBrowserDatabaseStorage(blobStore);
      return { ...createStandIns(), fileSystem, databaseStorage };
    },
    async eraseStorage() {
      await blobStore.loading;
      restoreStorage({ blobs: [], items: [] });
    },
    takeSnapshot() {
      const snapshot = { blobs: blobStore.getEntries(), items: Object.entries(localStorage) };
      return () => restoreStorage(snapshot);
    },
    flush() {
      databaseStorage?.save();
      return blobStore.flush();
    },
  };
}
