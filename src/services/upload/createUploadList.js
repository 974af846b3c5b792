import { createStore } from 'zustand/vanilla';

import { getSmoothedSpeed } from '../../domain/upload/uploadProgress';

/** Progress reaches the store at most this often, so that a fast upload does not flood the screen. */
const PROGRESS_INTERVAL_MS = 250;

/** Holds the upload records, in the order in which they were offered. `store` is `{ uploads }`. */
export function createUploadList({ clock }) {
  const store = createStore(() => ({ uploads: [] }));
  /** @type {Map<string, import('../../domain/upload/uploadProgress').Upload>} */
  const uploadsById = new Map();
  /** The `receivedBytes` and `updatedAt` from which each upload's next speed is measured. */
  const samplesById = new Map();

  const getAll = () => [...uploadsById.values()];
  const publishUploads = () => store.setState({ uploads: getAll() });

  /** Creates or changes a record, and returns it. */
  function update(id, patch) {
    const upload = { id, bytesPerSecond: 0, error: null, match: null, ...uploadsById.get(id), ...patch };
    uploadsById.set(id, upload);
    samplesById.set(id, upload);
    publishUploads();
    return upload;
  }

  return {
    store,
    getAll,
    update,
    get: (id) => uploadsById.get(id),

    addReceivedBytes(id, byteCount) {
      const previous = uploadsById.get(id);
      const upload = {
        ...previous,
        receivedBytes: previous.receivedBytes + byteCount,
        updatedAt: clock.now(),
      };
      uploadsById.set(id, upload);
      const sample = samplesById.get(id);
      const elapsedMs = upload.updatedAt - sample.updatedAt;
      if (elapsedMs < PROGRESS_INTERVAL_MS) return;
      const sampledBytes = upload.receivedBytes - sample.receivedBytes;
      update(id, { bytesPerSecond: getSmoothedSpeed(upload.bytesPerSecond, sampledBytes, elapsedMs) });
    },

    remove(id) {
      uploadsById.delete(id);
      samplesById.delete(id);
      publishUploads();
    },
  };
}
