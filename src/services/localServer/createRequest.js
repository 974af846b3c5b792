import { HttpError } from './HttpError';
import { MAX_BUFFERED_BODY_BYTES, READ_BATCH_BYTES, READ_TIMEOUT_MS } from './limits';
import { runWithTimeout } from './runWithTimeout';

/**
 * Builds the request that a route receives from a parsed head and the unread body in `input`.
 * @returns {import('./types').HttpRequest}
 */
export function createRequest({ head, input, connection, signal }) {
  const { method, path, query, headers, contentLength } = head;
  let unreadBytes = contentLength;

  async function readChunk() {
    if (unreadBytes === 0) return null;
    const chunk = await runWithTimeout(connection, READ_TIMEOUT_MS, () =>
      input.readBytes(Math.min(unreadBytes, READ_BATCH_BYTES), unreadBytes),
    );
    unreadBytes -= chunk.length;
    return chunk;
  }

  async function readBytes(maxBytes = MAX_BUFFERED_BODY_BYTES) {
    if (unreadBytes > maxBytes) {
      throw new HttpError(413, 'bodyTooLarge', `Request body is too large: maxBytes=${maxBytes}`);
    }
    const bytes = new Uint8Array(unreadBytes);
    for (let offset = 0; offset < bytes.length;) {
      const chunk = await readChunk();
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    return bytes;
  }

  async function readJson(schema) {
    const bytes = await readBytes();
    try {
      const value = JSON.parse(new TextDecoder().decode(bytes));
      return schema ? schema.parse(value) : value;
    } catch (error) {
      throw new HttpError(400, 'invalidBody', `Invalid JSON body: ${error.message}`);
    }
  }

  return {
    method,
    path,
    params: {},
    query,
    headers,
    contentLength,
    remoteAddress: connection.remoteAddress,
    signal,
    abort: connection.close,
    readChunk,
    readBytes,
    readJson,
  };
}
