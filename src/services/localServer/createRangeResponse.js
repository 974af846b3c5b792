/**
 * Parses a Range header that names one byte range (RFC 9110, section 14). Returns null for any other
 * header, which the server then ignores. A range that `sizeBytes` cannot satisfy has a length of 0.
 * @param {string | undefined} header
 * @param {number} sizeBytes
 * @returns {{ offset: number, length: number } | null}
 */
function parseRange(header, sizeBytes) {
  const [, first, last] = /^bytes=(\d*)-(\d*)$/i.exec(header ?? '') ?? [];
  if (!first && !last) return null;
  if (!first) {
    const length = Math.min(Number(last), sizeBytes);
    return { offset: sizeBytes - length, length };
  }
  if (last && Number(last) < Number(first)) return null;
  const offset = Math.min(Number(first), sizeBytes);
  const end = last ? Math.min(Number(last) + 1, sizeBytes) : sizeBytes;
  return { offset, length: end - offset };
}

/**
 * Returns the 200, 206 or 416 response that serves `reader` for the request's Range header.
 * @param {import('./types').HttpRequest} request
 * @param {import('./types').ByteReader} reader Closed after the response.
 * @param {Record<string, string>} [extraHeaders]
 * @returns {import('./types').HttpResponse}
 */
export function createRangeResponse(request, reader, extraHeaders) {
  const headers = { 'Accept-Ranges': 'bytes', ...extraHeaders };
  const range = parseRange(request.headers.range, reader.sizeBytes);
  if (!range) return { headers, body: reader };

  const body = {
    sizeBytes: range.length,
    readBytes: (offset, length) => reader.readBytes(range.offset + offset, length),
    close: () => reader.close?.(),
  };
  if (range.length === 0) {
    return { status: 416, headers: { ...headers, 'Content-Range': `bytes */${reader.sizeBytes}` }, body };
  }
  const contentRange = `bytes ${range.offset}-${range.offset + range.length - 1}/${reader.sizeBytes}`;
  return { status: 206, headers: { ...headers, 'Content-Range': contentRange }, body };
}
