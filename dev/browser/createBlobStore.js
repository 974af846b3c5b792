const STORE_NAME = 'files';

function waitForRequest(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/**
 * Returns a map from path to Blob in memory, which `flush` saves to IndexedDB. It is usable once
 * `loading` resolves.
 * @param {{ isAutoSaved: boolean }} options Whether every change is flushed at once.
 */
export function createBlobStore({ isAutoSaved }) {
  const blobs = new Map();
  const unsavedPaths = new Set();
  let database = null;
  const getObjectStore = (mode) => database.transaction(STORE_NAME, mode).objectStore(STORE_NAME);

  async function loadBlobs() {
    const openRequest = indexedDB.open('kinora-dev');
    openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME, { keyPath: 'path' });
    database = await waitForRequest(openRequest);
    for (const { path, blob } of await waitForRequest(getObjectStore('readonly').getAll())) {
      // A Blob read from IndexedDB dies with its record, so each is copied into memory.
      blobs.set(path, new Blob([await blob.arrayBuffer()]));
    }
  }

  function flush() {
    const objectStore = getObjectStore('readwrite');
    for (const path of unsavedPaths) {
      if (blobs.has(path)) objectStore.put({ path, blob: blobs.get(path) });
      else objectStore.delete(path);
    }
    unsavedPaths.clear();
    // A later transaction starts only after this one has committed.
    return waitForRequest(getObjectStore('readonly').count());
  }

  function writeBlob(path, blob) {
    if (blob) blobs.set(path, blob);
    else blobs.delete(path);
    unsavedPaths.add(path);
    if (isAutoSaved) flush();
  }

  return {
    loading: loadBlobs(),
    flush,
    get: (path) => blobs.get(path),
    getEntries: () => [...blobs],
    set: writeBlob,
    delete: (path) => writeBlob(path, null),
    replaceAll(entries) {
      for (const path of [...blobs.keys()]) writeBlob(path, null);
      for (const [path, blob] of entries) writeBlob(path, blob);
    },
  };
}
