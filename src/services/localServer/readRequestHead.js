import { Buffer } from 'buffer';
import { HTTPParser } from 'http-parser-js';

import { HttpError } from './HttpError';
import { MAX_BODY_BYTES, MAX_HEAD_BYTES } from './limits';

/** Returned from `kOnHeadersComplete`, this makes the parser stop at the first byte of the body. */
const STOP_AFTER_HEAD = 2;

/**
 * Reads one request line with its headers, and leaves the body in `input`.
 * @param {ReturnType<typeof import('./createInputStream').createInputStream>} input
 * @throws {HttpError} If the head is malformed or past a limit.
 */
export async function readRequestHead(input) {
  const parser = new HTTPParser(HTTPParser.REQUEST);
  let parsedHead = null;
  parser[HTTPParser.kOnHeadersComplete] = (head) => {
    parsedHead = head;
    return STOP_AFTER_HEAD;
  };

  let headBytes = 0;
  while (!parsedHead) {
    if (headBytes === MAX_HEAD_BYTES) {
      throw new HttpError(431, 'headTooLarge', `Request head is too large: maxBytes=${MAX_HEAD_BYTES}`);
    }
    const bytes = await input.readBytes(1, MAX_HEAD_BYTES - headBytes);
    const result = parser.execute(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
    if (typeof result !== 'number') {
      throw new HttpError(
        400,
        'malformedRequest',
        `Malformed request: cause=${result.code ?? result.message}`,
      );
    }
    headBytes += result;
    input.unshiftBytes(bytes.subarray(result));
  }
  return normalizeHead(parsedHead);
}

function normalizeHead({ method, url, headers: namesAndValues, shouldKeepAlive }) {
  const headers = Object.create(null);
  for (let index = 0; index < namesAndValues.length; index += 2) {
    const name = namesAndValues[index].toLowerCase();
    const value = namesAndValues[index + 1];
    headers[name] = name in headers ? `${headers[name]}, ${value}` : value;
  }

  if ('transfer-encoding' in headers) {
    throw new HttpError(411, 'lengthRequired', 'Transfer-Encoding is not supported; send Content-Length');
  }
  // The parser has checked that each Content-Length is a number and that repeated ones are equal.
  const contentLength = parseInt(headers['content-length'] ?? '0', 10);
  if (contentLength > MAX_BODY_BYTES) {
    throw new HttpError(413, 'bodyTooLarge', `Request body is too large: maxBytes=${MAX_BODY_BYTES}`);
  }

  const [path, ...queryParts] = url.split('?');
  const query = Object.fromEntries(new URLSearchParams(queryParts.join('?')));
  return { method: HTTPParser.methods[method], path, query, headers, contentLength, shouldKeepAlive };
}
