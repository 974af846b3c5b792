// Stand-ins for the native side of the libraries that src/platform/system uses, after their Swift and Kotlin sources.

function createEmitter() {
  const listeners = new Set();
  return {
    emit: (event) => [...listeners].forEach((listener) => listener(event)),
    addListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}

/** What the system holds. A test sets it, and `resetSystem` empties it. */
export const system = {};

export function resetSystem() {
  Object.assign(system, {
    url: null,
    replayedUrl: null,
    sharedUris: [],
    openedFiles: [],
    releasedUris: [],
    /** `{ displayName, type }` by URI, for the files that exist. */
    files: {},
    invocations: [],
    launchAction: null,
    quickActions: [],
    entities: [],
    urlEvents: createEmitter(),
    intentEvents: createEmitter(),
    quickActionEvents: createEmitter(),
  });
}

/** Opens `url` in the running app. */
export function openUrl(url) {
  system.url = url;
  system.urlEvents.emit({ url });
}

export const expoLinking = {
  addEventListener: (type, listener) => system.urlEvents.addListener(listener),
  getLinkingURL: () => system.url,
  clearInitialURL: () => void (system.url = null),
};

export const expoSharing = {
  getSharedPayloads: () => system.sharedUris.map((value) => ({ value })),
  clearSharedPayloads: () => void (system.sharedUris = []),
};

export const expoAppIntents = {
  addAppIntentListener: (listener) => system.intentEvents.addListener(listener),
  getPendingInvocationsAsync: async () => system.invocations,
  clearPendingInvocationsAsync: async () => void (system.invocations = []),
  setEntityCatalogAsync: async (kind, entities) => void (system.entities = entities),
};

export const expoQuickActions = {
  __esModule: true,
  get initial() {
    return system.launchAction;
  },
  addListener: (listener) => system.quickActionEvents.addListener(listener),
  setItems: async (items) => void (system.quickActions = items),
};

export const expoFileSystem = {
  Paths: { document: { uri: 'file:///var/app/Documents/' } },
  File: class {
    constructor(uri) {
      this.exists = uri in system.files;
      this.type = system.files[uri]?.type ?? null;
    }
  },
};

export const expo = {
  requireNativeModule: () => ({
    getReplayedUrl: () => system.replayedUrl,
    getDisplayName: (uri) => system.files[uri]?.displayName ?? null,
    takeOpenedFiles: () => system.openedFiles.splice(0),
    releaseOpenedFile: (uri) => system.releasedUris.push(uri),
  }),
};
