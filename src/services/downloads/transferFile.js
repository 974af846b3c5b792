import { AppError } from '../../domain/AppError';
import { getSpareBytes } from '../storage/freeSpace';

const MIB = 1024 * 1024;
/** The most that a pause or a killed app loses. It fits into the reserved space while it is stored twice. */
const SEGMENT_BYTES = 32 * MIB;
const COPY_BLOCK_BYTES = 4 * MIB;
const MAX_ATTEMPT_COUNT = 3;

async function appendFile(fileSystem, fromPath, toPath) {
  const reader = await fileSystem.openReader(fileSystem.getUri(fromPath));
  const appender = await fileSystem.openAppender(toPath);
  try {
    for (let offset = 0; offset < reader.sizeBytes; offset += COPY_BLOCK_BYTES) {
      await appender.append(await reader.readBytes(offset, COPY_BLOCK_BYTES));
      // Only a long copy yields to the UI, because Android stops timers in the background.
      if (offset > SEGMENT_BYTES) await new Promise((resolve) => setTimeout(resolve, 0));
    }
  } finally {
    await appender.close();
    await reader.close();
  }
}

/**
 * Completes the file at `partialPath`, one ranged request at a time. The partial file is the whole resume state, so
 * a killed app continues too, and no credentials are stored with it, as they would be in iOS's resume data.
 *
 * @param {{ fileSystem: object, downloader: import('../sources/sourcesAdapters').Downloader }} adapters
 * @param {object} transfer
 * @param {string} transfer.partialPath
 * @param {string} transfer.segmentPath
 * @param {number} transfer.sizeBytes
 * @param {number | null} transfer.modifiedAt The validator for If-Range. Without one, the file is fetched whole.
 * @param {() => Promise<import('../sources/SourceProvider').StreamUrl>} transfer.getStream
 * @param {(url: string) => boolean} transfer.shouldRequestRest Asked before each request. If true, that request
 *   covers as much of the rest as can be stored twice.
 * @param {(receivedBytes: number) => void} transfer.onProgress
 * @param {AbortSignal} transfer.signal
 */
export async function transferFile({ fileSystem, downloader }, transfer) {
  const {
    partialPath,
    segmentPath,
    sizeBytes,
    modifiedAt,
    getStream,
    shouldRequestRest,
    onProgress,
    signal,
  } = transfer;

  async function chooseSegmentLength(offset, url) {
    const remainingBytes = sizeBytes - offset;
    const spareBytes = await getSpareBytes(fileSystem, remainingBytes);
    if (!shouldRequestRest(url) && modifiedAt) return Math.min(SEGMENT_BYTES, remainingBytes);
    // The first segment is moved into place, so it needs no spare space.
    return offset === 0 ? sizeBytes : Math.min(Math.max(spareBytes, SEGMENT_BYTES), remainingBytes);
  }

  function getRangeHeaders(offset, length) {
    if (length === sizeBytes) return {};
    return {
      Range: `bytes=${offset}-${offset + length - 1}`,
      'If-Range': new Date(modifiedAt).toUTCString(),
    };
  }

  /** Resolves to the length that was requested. */
  async function fetchSegment(offset, attemptCount = 1) {
    const { url, headers } = await getStream();
    const length = await chooseSegmentLength(offset, url);
    try {
      await downloader.downloadFile({
        url,
        headers: { ...headers, ...getRangeHeaders(offset, length), 'Accept-Encoding': 'identity' },
        path: segmentPath,
        onProgress: (receivedBytes) => onProgress(Math.min(offset + receivedBytes, sizeBytes)),
        signal,
      });
      return length;
    } catch (cause) {
      if (!signal.aborted && attemptCount < MAX_ATTEMPT_COUNT) return fetchSegment(offset, attemptCount + 1);
      throw new AppError('unreachable', `The transfer broke off: offset=${offset}, length=${length}`, {
        cause,
      });
    }
  }

  /** The downloader does not report the status, so a 200 with the whole file is told from a 206 by its size. */
  async function storeSegment(offset, length) {
    const receivedBytes = await fileSystem.getSize(segmentPath);
    if (receivedBytes !== length && receivedBytes !== sizeBytes) {
      throw new AppError('fileChanged', `Unexpected size: length=${length}, receivedBytes=${receivedBytes}`);
    }
    if (offset === 0 || receivedBytes === sizeBytes) await fileSystem.move(segmentPath, partialPath);
    else await appendFile(fileSystem, segmentPath, partialPath);
  }

  if (!modifiedAt) await fileSystem.remove(partialPath);
  // A killed app leaves its last segment behind, where it would count against the free space.
  await fileSystem.remove(segmentPath);
  let offset = (await fileSystem.getSize(partialPath)) ?? 0;
  while (offset < sizeBytes) {
    onProgress(offset);
    try {
      await storeSegment(offset, await fetchSegment(offset));
    } finally {
      await fileSystem.remove(segmentPath);
    }
    offset = await fileSystem.getSize(partialPath);
  }
}
