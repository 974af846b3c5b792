import { AppError } from '../../domain/AppError';
import { READ_HIGH_WATER_BYTES } from './limits';

/**
 * Turns a connection's data events into reads, and pauses the connection while the reader lags.
 * @param {import('./types').Connection} connection
 * @param {() => void} onClose
 */
export function createInputStream(connection, onClose) {
  let chunks = [];
  let bufferedBytes = 0;
  let isClosed = false;
  let waiter = null;

  connection.subscribe({
    onData(bytes) {
      chunks.push(bytes);
      bufferedBytes += bytes.length;
      if (bufferedBytes >= READ_HIGH_WATER_BYTES) connection.pause();
      if (waiter && bufferedBytes >= waiter.minBytes) waiter.resolve();
    },
    onClose() {
      isClosed = true;
      waiter?.resolve();
      onClose();
    },
  });

  function takeBytes(maxBytes) {
    const bytes = new Uint8Array(Math.min(maxBytes, bufferedBytes));
    const remainingChunks = [];
    let offset = 0;
    for (const chunk of chunks) {
      const length = Math.min(chunk.length, bytes.length - offset);
      bytes.set(length === chunk.length ? chunk : chunk.subarray(0, length), offset);
      offset += length;
      if (length < chunk.length) remainingChunks.push(chunk.subarray(length));
    }
    chunks = remainingChunks;
    bufferedBytes -= bytes.length;
    if (bufferedBytes < READ_HIGH_WATER_BYTES) connection.resume();
    return bytes;
  }

  return {
    /** Resolves to between `minBytes` and `maxBytes` bytes; rejects if the connection closes first. */
    async readBytes(minBytes, maxBytes) {
      if (bufferedBytes < minBytes && !isClosed) {
        await new Promise((resolve) => {
          waiter = { minBytes, resolve };
        });
        waiter = null;
      }
      if (isClosed) {
        throw new AppError('connectionClosed', `Connection closed during a read: minBytes=${minBytes}`);
      }
      return takeBytes(maxBytes);
    },

    /** Puts bytes back in front of the unread ones. */
    unshiftBytes(bytes) {
      if (bytes.length === 0) return;
      chunks.unshift(bytes);
      bufferedBytes += bytes.length;
    },
  };
}
