import { createHash, getRandomValues, randomUUID } from 'node:crypto';
import { createNodeDatabaseStorage } from './createNodeDatabaseStorage';
import { createNodeFileSystem } from './createNodeFileSystem';

export const OFFLINE = { isConnected: false, isWifi: false, isInternetReachable: false };
export const ONLINE = { isConnected: true, isWifi: true, isInternetReachable: true };

function createListeners() {
  const listeners = new Set();
  return {
    notify: (value) => [...listeners].forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** `setState(patch)` changes the state and notifies subscribers. */
function createNetwork() {
  const { notify, subscribe } = createListeners();
  let state = ONLINE;
  return {
    subscribe,
    getState: async () => state,
    getIpAddress: async () => '127.0.0.1',
    setState(patch) {
      state = { ...state, ...patch };
      notify(state);
    },
  };
}

/** Runs with real time; `advance(ms)` moves it forwards or backwards. */
function createClock() {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    advance(durationMs) {
      offsetMs += durationMs;
    },
  };
}

function createSecureStore() {
  const items = new Map();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

/** Every picker returns what a test has put in `pickedFiles`. */
function createFilePicker() {
  const filePicker = {
    pickedFiles: [],
    pickFiles: async () => filePicker.pickedFiles,
    pickVideosFromPhotos: async () => filePicker.pickedFiles,
    pickFile: async () => filePicker.pickedFiles[0] ?? null,
    pickImage: async () => filePicker.pickedFiles[0] ?? null,
  };
  return filePicker;
}

function createKeepAwake() {
  const activeTags = new Set();
  return {
    activeTags,
    activate: async (tag) => void activeTags.add(tag),
    deactivate: async (tag) => void activeTags.delete(tag),
  };
}

/** @returns {import('../../src/services/adapters').CoreAdapters} On real SQLite and real files in `rootDirectory`. */
export function createCoreTestAdapters(rootDirectory) {
  const sharedUris = [];
  const appStateListeners = createListeners();
  const systemSettings = { openCount: 0, open: async () => void (systemSettings.openCount += 1) };
  return {
    platformName: 'ios',
    databaseStorage: createNodeDatabaseStorage(rootDirectory),
    fileSystem: createNodeFileSystem(rootDirectory),
    secureStore: createSecureStore(),
    network: createNetwork(),
    appState: { subscribe: appStateListeners.subscribe, setForeground: appStateListeners.notify },
    clock: createClock(),
    crypto: {
      hashSha256: async (bytes) => createHash('sha256').update(bytes).digest(),
      getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
      createUuid: randomUUID,
    },
    filePicker: createFilePicker(),
    keepAwake: createKeepAwake(),
    systemSettings,
    fileSharer: { sharedUris, shareFile: async (uri) => void sharedUris.push(uri) },
    apiUrl: null,
    metadataProvider: null,
    sourceProviders: [],
  };
}
