import { Buffer } from 'buffer';
import { HTTPParser } from 'http-parser-js';

import { HttpError } from './HttpError';
import { MAX_BODY_BYTES, MAX_HEAD_BYTES } from './limits';

const HEAD_END_PATTERN = /\n\r?\n/;
/** RFC 9112 lets a server refuse folded headers, on which the parser takes quadratic time. */
const FOLDED_LINE_PATTERN = /\n[ \t]/;

/**
 * Reads one request line with its headers, and leaves the body in `input`.
 * @param {ReturnType<typeof import('./createInputStream').createInputStream>} input
 * @throws {HttpError} If the head is malformed or past a limit.
 */
export async function readRequestHead(input) {
  return normalizeHead(parseHead(await readHeadText(input)));
}

async function readHeadText(input) {
  let text = '';
  while (text.length < MAX_HEAD_BYTES) {
    const bytes = await input.readBytes(1, MAX_HEAD_BYTES - text.length);
    const previousLength = text.length;
    text += Buffer.from(bytes).toString('latin1');
    const headEnd = HEAD_END_PATTERN.exec(text);
    if (headEnd) {
      const headLength = headEnd.index + headEnd[0].length;
      input.unshiftBytes(bytes.subarray(headLength - previousLength));
      return text.slice(0, headLength);
    }
  }
  throw new HttpError(431, 'headTooLarge', `Request head is too large: maxBytes=${MAX_HEAD_BYTES}`);
}

function parseHead(text) {
  if (FOLDED_LINE_PATTERN.test(text)) {
    throw new HttpError(400, 'malformedRequest', 'Malformed request: a header line starts with whitespace');
  }
  const parser = new HTTPParser(HTTPParser.REQUEST);
  let parsedHead = null;
  parser[HTTPParser.kOnHeadersComplete] = (head) => {
    parsedHead = head;
  };
  const result = parser.execute(Buffer.from(text, 'latin1'));
  if (!parsedHead)
    throw new HttpError(400, 'malformedRequest', `Malformed request: cause=${result.code ?? 'invalidHead'}`);
  return parsedHead;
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
