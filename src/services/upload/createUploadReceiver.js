import { getPendingBytes, isUnfinished } from '../../domain/upload/uploadProgress';
import { HttpError } from '../localServer/HttpError';
import { createUploadLocks } from './createUploadLocks';

/** An upload that gets no request for this long is paused, and no longer holds its space. */
const IDLE_TIMEOUT_MS = 5000;
const PARTIAL_FILE_TTL_MS = 24 * 60 * 60 * 1000;

/**
 * Writes offered files to disk, chunk by chunk, and passes each complete one to `onComplete`.
 * @param {object} options
 * @param {ReturnType<typeof import('./createUploadList').createUploadList>} options.uploads
 * @param {ReturnType<typeof import('./createPartialFiles').createPartialFiles>} options.partialFiles
 * @param {(uploadId: string) => void} options.onComplete
 */
export function createUploadReceiver({ uploads, partialFiles, onComplete, clock }) {
  const { runExclusively } = createUploadLocks();
  const idleTimers = new Map();

  function clearIdleTimer(id) {
    clearTimeout(idleTimers.get(id));
    idleTimers.delete(id);
  }

  function pauseUpload(id) {
    clearIdleTimer(id);
    if (uploads.get(id)?.status === 'receiving') uploads.update(id, { status: 'paused', bytesPerSecond: 0 });
  }

  /** Marks the upload as receiving, which holds the space that it still needs, or throws 507. */
  async function reserveSpace({ id, path, sizeBytes, modifiedAt }) {
    const receivedBytes = await partialFiles.getSize(id);
    const requiredBytes = sizeBytes - receivedBytes;
    const diskFreeBytes = await partialFiles.getFreeBytes();
    const otherUploads = uploads.getAll().filter((upload) => upload.id !== id);
    const freeBytes = Math.max(0, diskFreeBytes - getPendingBytes(otherUploads));
    if (requiredBytes > freeBytes) {
      const message = `Not enough space: requiredBytes=${requiredBytes}, freeBytes=${freeBytes}`;
      throw new HttpError(507, 'insufficientSpace', message, { requiredBytes, freeBytes });
    }
    const progress = { status: 'receiving', receivedBytes, updatedAt: clock.now(), error: null, match: null };
    await partialFiles.writeOffer(uploads.update(id, { path, sizeBytes, modifiedAt, ...progress }));
  }

  /** Runs one request's work on an upload, then completes the upload or waits for the next request. */
  async function advanceUpload(id, task) {
    clearIdleTimer(id);
    try {
      await task();
    } catch (error) {
      pauseUpload(id);
      throw error;
    }
    const { status, receivedBytes, sizeBytes } = uploads.get(id);
    if (status === 'receiving' && receivedBytes === sizeBytes) onComplete(id);
    else if (status === 'receiving')
      idleTimers.set(
        id,
        setTimeout(() => pauseUpload(id), IDLE_TIMEOUT_MS),
      );
    return uploads.get(id);
  }

  async function appendBody(id, request) {
    const appender = await partialFiles.openAppender(id);
    try {
      for (let chunk = await request.readChunk(); chunk; chunk = await request.readChunk()) {
        await appender.append(chunk);
        uploads.addReceivedBytes(id, chunk.length);
      }
    } catch (error) {
      // Another app may have filled the disk, in which case this throws the 507.
      if (!request.signal.aborted) await reserveSpace(uploads.get(id));
      throw error;
    } finally {
      await appender.close();
    }
  }

  function getUpload(id) {
    const upload = uploads.get(id);
    if (!upload) throw new HttpError(404, 'notFound', `Unknown upload: uploadId=${id}`);
    return upload;
  }

  return {
    getUpload,

    /** Starts an upload, or continues the unfinished one of the same file. */
    acceptOffer: (offer) =>
      runExclusively(offer.id, () =>
        advanceUpload(offer.id, () => uploads.get(offer.id)?.status === 'importing' || reserveSpace(offer)),
      ),

    /** Appends the request's body if `offset` is where the upload stands. */
    async appendChunk(id, offset, request) {
      let isAppended = false;
      async function appendAtOffset() {
        if (getUpload(id).status === 'paused') await reserveSpace(getUpload(id));
        const { status, receivedBytes, sizeBytes } = getUpload(id);
        if (status !== 'receiving' || offset !== receivedBytes) return;
        if (offset + request.contentLength > sizeBytes) {
          throw new HttpError(400, 'chunkTooLong', `Chunk ends after the file: sizeBytes=${sizeBytes}`);
        }
        await appendBody(id, request);
        isAppended = true;
      }
      const upload = await runExclusively(id, () => advanceUpload(id, appendAtOffset), request);
      return { upload, isAppended };
    },

    cancelUpload: (id) =>
      runExclusively(id, async () => {
        if (!isUnfinished(getUpload(id))) return;
        clearIdleTimer(id);
        uploads.update(id, { status: 'cancelled', receivedBytes: 0, bytesPerSecond: 0 });
        await partialFiles.remove(id);
      }),

    /** Lists the partial files of earlier launches as paused uploads. */
    async restoreUploads() {
      for (const offer of await partialFiles.recoverOffers()) {
        uploads.update(offer.id, { ...offer, status: 'paused' });
      }
    },

    async removeAbandonedUploads() {
      const isAbandoned = (upload) =>
        upload?.status === 'paused' && clock.now() - upload.updatedAt >= PARTIAL_FILE_TTL_MS;
      for (const { id } of uploads.getAll().filter(isAbandoned)) {
        await runExclusively(id, async () => {
          if (!isAbandoned(uploads.get(id))) return;
          uploads.remove(id);
          await partialFiles.remove(id);
        });
      }
    },

    /** Ends the requests in progress, and resolves once their files are closed. */
    pauseUploads: () =>
      Promise.all(
        uploads
          .getAll()
          .filter(isUnfinished)
          .map(({ id }) => runExclusively(id, () => pauseUpload(id))),
      ),
  };
}
