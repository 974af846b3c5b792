import { AppError } from '../../domain/AppError';
import { WRITE_BATCH_BYTES, WRITE_TIMEOUT_MS } from './limits';
import { runWithTimeout } from './runWithTimeout';

const REASON_PHRASES = {
  200: 'OK',
  201: 'Created',
  204: 'No Content',
  206: 'Partial Content',
  400: 'Bad Request',
  401: 'Unauthorized',
  403: 'Forbidden',
  404: 'Not Found',
  405: 'Method Not Allowed',
  409: 'Conflict',
  410: 'Gone',
  411: 'Length Required',
  413: 'Content Too Large',
  415: 'Unsupported Media Type',
  416: 'Range Not Satisfiable',
  429: 'Too Many Requests',
  431: 'Request Header Fields Too Large',
  500: 'Internal Server Error',
  507: 'Insufficient Storage',
};

const DEFAULT_HEADERS = {
  'Cache-Control': 'no-store',
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
};

const encodeText = (text) => new TextEncoder().encode(text);

/**
 * Returns a reader over bytes in memory.
 * @param {Uint8Array} bytes
 * @returns {import('./types').ByteReader}
 */
export function createMemoryReader(bytes) {
  return {
    sizeBytes: bytes.length,
    readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

function createBodyReader({ json, body = '' }) {
  if (json !== undefined) return createMemoryReader(encodeText(JSON.stringify(json)));
  if (typeof body === 'string') return createMemoryReader(encodeText(body));
  return ArrayBuffer.isView(body) ? createMemoryReader(body) : body;
}

function formatHead({ status = 200, headers, json }, contentLength, shouldKeepAlive) {
  const allHeaders = {
    ...DEFAULT_HEADERS,
    ...(json !== undefined && { 'Content-Type': 'application/json; charset=utf-8' }),
    ...headers,
    ...(status !== 204 && { 'Content-Length': contentLength }),
    Connection: shouldKeepAlive ? 'keep-alive' : 'close',
  };
  const lines = Object.entries(allHeaders).map(([name, value]) => `${name}: ${value}`);
  const invalidLine = lines.find((line) => /[\r\n]/.test(line));
  if (invalidLine) {
    throw new AppError(
      'invalidHeader',
      `Header contains a line break: header=${JSON.stringify(invalidLine)}`,
    );
  }
  return [`HTTP/1.1 ${status} ${REASON_PHRASES[status] ?? ''}`, ...lines, '', ''].join('\r\n');
}

/**
 * Writes a response. The next batch of the body is read only after the previous one was sent.
 * @param {import('./types').Connection} connection
 * @param {import('./types').HttpResponse} response
 * @param {{ hasBody: boolean, shouldKeepAlive: boolean }} options
 */
export async function writeResponse(connection, response, { hasBody, shouldKeepAlive }) {
  const writeBytes = (bytes) => runWithTimeout(connection, WRITE_TIMEOUT_MS, () => connection.write(bytes));
  const reader = createBodyReader(response);
  try {
    await writeBytes(encodeText(formatHead(response, reader.sizeBytes, shouldKeepAlive)));
    for (let offset = 0; hasBody && offset < reader.sizeBytes;) {
      const bytes = await reader.readBytes(offset, Math.min(WRITE_BATCH_BYTES, reader.sizeBytes - offset));
      if (bytes.length === 0) {
        throw new AppError(
          'bodyTruncated',
          `Body ended early: offset=${offset}, sizeBytes=${reader.sizeBytes}`,
        );
      }
      await writeBytes(bytes);
      offset += bytes.length;
    }
  } finally {
    await reader.close?.();
  }
}
