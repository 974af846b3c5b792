const FREE_BYTES = 64e9;

/** Returns the `fileSystem` adapter on a blob store. Its URIs are object URLs, which media elements can load. */
export function createBrowserFileSystem(blobStore) {
  const urisByBlob = new WeakMap();
  const blobsByUri = new Map();

  function getBlobUri(blob) {
    if (!urisByBlob.has(blob)) {
      urisByBlob.set(blob, URL.createObjectURL(blob));
      blobsByUri.set(urisByBlob.get(blob), blob);
    }
    return urisByBlob.get(blob);
  }

  function getExistingBlob(path) {
    const blob = blobStore.get(path);
    if (!blob) throw new Error(`File not found: path=${path}`);
    return blob;
  }

  const loadBlob = async (uri) => blobsByUri.get(uri) ?? (await fetch(uri)).blob();
  const readBlob = async (blob) => new Uint8Array(await blob.arrayBuffer());
  const listPathsUnder = (directory) =>
    blobStore
      .getEntries()
      .map(([path]) => path)
      .filter((path) => path.startsWith(`${directory}/`));

  return {
    getUri: (path) => (blobStore.get(path) ? getBlobUri(blobStore.get(path)) : `missing:${path}`),
    getFreeBytes: async () => FREE_BYTES,
    getSize: async (path) => blobStore.get(path)?.size ?? null,
    listNames: async (directory) => [
      ...new Set(listPathsUnder(directory).map((path) => path.slice(directory.length + 1).split('/')[0])),
    ],
    readFile: async (path) => readBlob(getExistingBlob(path)),
    writeFile: async (path, bytes) => blobStore.set(path, new Blob([bytes])),
    async openAppender(path) {
      if (!blobStore.get(path)) blobStore.set(path, new Blob());
      return {
        append: async (bytes) => blobStore.set(path, new Blob([getExistingBlob(path), bytes])),
        close: async () => {},
      };
    },
    async move(fromPath, toPath) {
      const blob = getExistingBlob(fromPath);
      blobStore.delete(fromPath);
      blobStore.set(toPath, blob);
    },
    async remove(path) {
      for (const removedPath of [path, ...listPathsUnder(path)]) blobStore.delete(removedPath);
    },
    getUriSize: async (uri) => (await loadBlob(uri)).size,
    async openReader(uri) {
      const blob = await loadBlob(uri);
      return {
        sizeBytes: blob.size,
        readBytes: (offset, length) => readBlob(blob.slice(offset, offset + length)),
        close: async () => {},
      };
    },
    async copyFromUri(uri, path, { onProgress } = {}) {
      const blob = await loadBlob(uri);
      blobStore.set(path, blob);
      onProgress?.(blob.size);
    },
    async moveFromUri(uri, path) {
      const blob = await loadBlob(uri);
      const [ownPath] = blobStore.getEntries().find(([, storedBlob]) => storedBlob === blob) ?? [];
      if (ownPath) blobStore.delete(ownPath);
      blobStore.set(path, blob);
    },
  };
}
