const STORE_NAME = 'files';

function waitForRequest(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/**
 * Returns a map from path to Blob that is read from memory and written through to IndexedDB.
 * It is usable once `loading` resolves. `flush` resolves once every earlier write is durable.
 */
export function createBlobStore() {
  const blobs = new Map();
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

  return {
    loading: loadBlobs(),
    get: (path) => blobs.get(path),
    getEntries: () => [...blobs],
    set(path, blob) {
      blobs.set(path, blob);
      getObjectStore('readwrite').put({ path, blob });
    },
    delete(path) {
      blobs.delete(path);
      getObjectStore('readwrite').delete(path);
    },
    replaceAll(entries) {
      const objectStore = getObjectStore('readwrite');
      blobs.clear();
      objectStore.clear();
      for (const [path, blob] of entries) {
        blobs.set(path, blob);
        objectStore.put({ path, blob });
      }
    },
    flush: () => waitForRequest(getObjectStore('readonly').count()),
  };
}
