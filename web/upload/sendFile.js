const CHUNK_BYTES = 4 * 1024 * 1024;
const RECONNECT_DELAY_MS = 1000;
const UNFINISHED_STATUSES = ['receiving', 'paused'];

const waitBeforeReconnect = () => new Promise((resolve) => setTimeout(resolve, RECONNECT_DELAY_MS));

/** A file that was moved or changed fails a request exactly as a dropped connection does. */
async function isFileReadable(file) {
  try {
    await file.slice(0, 1).arrayBuffer();
    return true;
  } catch {
    return false;
  }
}

/**
 * Sends one file from the offset that the phone has, and keeps trying while the phone is unreachable.
 * @param {{ path: string, file: File }} item
 * @param {{ api: object, signal: AbortSignal, onChange: (patch: object) => void }} options
 */
export async function sendFile({ path, file }, { api, signal, onChange }) {
  let upload = null;
  let hasFailed = false;

  function sendNextRequest() {
    if (!upload) return api.createUpload({ path, sizeBytes: file.size, modifiedAt: file.lastModified });
    const offset = upload.receivedBytes;
    return api.sendChunk(upload.id, offset, {
      body: file.slice(offset, offset + CHUNK_BYTES),
      signal,
      onProgress: (chunkBytes) => onChange({ receivedBytes: offset + chunkBytes }),
    });
  }

  while (!signal.aborted && (!upload || UNFINISHED_STATUSES.includes(upload.status))) {
    const { status, body } = await sendNextRequest();
    if (signal.aborted) {
      // The page could not cancel an upload whose id it did not have yet.
      if (!upload && body?.upload) await api.cancelUpload(body.upload.id);
    } else if (body?.upload) {
      // A 409 also carries the upload, with the offset to continue from.
      upload = body.upload;
      onChange({
        ...upload,
        status: UNFINISHED_STATUSES.includes(upload.status) ? 'sending' : upload.status,
      });
    } else if (status !== 0) {
      return onChange({ status: 'failed', error: body ?? {} });
    } else if (await isFileReadable(file)) {
      // The first retry is immediate: the phone also closes the connection when it cancels an upload.
      if (hasFailed) {
        onChange({ status: 'reconnecting' });
        await waitBeforeReconnect();
      }
    } else {
      return onChange({ status: 'failed', error: { code: 'fileUnreadable' } });
    }
    hasFailed = status === 0;
  }
}
