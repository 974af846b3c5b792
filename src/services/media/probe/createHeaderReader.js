import { createDamagedMediaError } from './bytes';

const WINDOW_BYTES = 64 * 1024;
const MAX_HEADER_BYTES = 8 * 1024 * 1024;
/** Ends the walk over a damaged region that parses as a run of tiny elements. */
const MAX_ACCESS_COUNT = 20_000;

/**
 * Wraps a file in a cache of 64 KiB windows, because each read of a remote file is a round trip.
 * The first and last windows coincide with the ranges that the content id is computed from.
 *
 * @param {{ sizeBytes: number, readBytes: (offset: number, length: number) => Promise<Uint8Array> }} file
 */
export function createHeaderReader({ sizeBytes, readBytes }) {
  const windows = [];
  let fetchedByteCount = 0;
  let accessCount = 0;

  async function fetchWindow(start, end) {
    fetchedByteCount += end - start;
    if (fetchedByteCount > MAX_HEADER_BYTES) {
      throw createDamagedMediaError(`headers exceed the limit: maxHeaderBytes=${MAX_HEADER_BYTES}`);
    }
    const bytes = await readBytes(start, end - start);
    if (bytes.length < end - start) {
      throw createDamagedMediaError(
        `short read: offset=${start} expected=${end - start} actual=${bytes.length}`,
      );
    }
    const window = { start, end, bytes };
    windows.push(window);
    return window;
  }

  return {
    sizeBytes,

    /** Resolves to exactly `length` bytes. A cache miss fetches at least `minFetchBytes`. */
    async readBytes(offset, length, minFetchBytes = WINDOW_BYTES) {
      const end = offset + length;
      if (end > sizeBytes) {
        throw createDamagedMediaError(`truncated: offset=${offset} length=${length} sizeBytes=${sizeBytes}`);
      }
      accessCount += 1;
      if (accessCount > MAX_ACCESS_COUNT) {
        throw createDamagedMediaError(`too many elements: maxAccessCount=${MAX_ACCESS_COUNT}`);
      }
      let window = windows.find((candidate) => candidate.start <= offset && end <= candidate.end);
      if (!window) {
        const start = Math.min(offset, Math.max(0, sizeBytes - minFetchBytes));
        window = await fetchWindow(start, Math.min(sizeBytes, Math.max(end, start + minFetchBytes)));
      }
      return window.bytes.subarray(offset - window.start, end - window.start);
    },
  };
}
