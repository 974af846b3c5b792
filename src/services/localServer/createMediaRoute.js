import { createRangeResponse } from './createRangeResponse';
import { HttpError } from './HttpError';

/**
 * @typedef {object} SharedMedia
 * @property {() => Promise<import('./types').ByteReader>} openReader Called once for each request.
 * @property {string} mimeType
 * @property {string} [extension] Ends the URL, for players that choose a demuxer by it.
 * @property {Record<string, string> | ((request: import('./types').HttpRequest) => object)} [headers]
 * @property {number} [ttlMs] Defaults to 12 hours.
 */

/**
 * Returns the route that serves one file while `isValid()` holds. A response in progress ends with it.
 * @param {SharedMedia} media
 * @param {{ token: string, isValid: () => boolean }} link
 * @returns {import('./types').Route}
 */
export function createMediaRoute({ openReader, mimeType, extension, headers }, { token, isValid }) {
  function assertValid() {
    if (!isValid()) throw new HttpError(404, 'notFound', 'The media URL has expired');
  }

  return {
    method: 'GET',
    path: `/media/${token}/${encodeURIComponent(extension ? `file.${extension}` : 'file')}`,
    async handle(request) {
      assertValid();
      const extraHeaders = typeof headers === 'function' ? headers(request) : headers;
      const reader = await openReader();
      const revocableReader = {
        sizeBytes: reader.sizeBytes,
        readBytes: (offset, length) => (isValid() ? reader.readBytes(offset, length) : new Uint8Array(0)),
        close: () => reader.close?.(),
      };
      return createRangeResponse(request, revocableReader, { 'Content-Type': mimeType, ...extraHeaders });
    },
  };
}
