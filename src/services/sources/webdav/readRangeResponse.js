import { AppError } from '../../../domain/AppError';
import { convertStatusError, createUnreachableError } from './httpErrors';

/** The most bytes that are received and discarded to reach an offset without Range. */
const MAX_SKIPPED_BYTES = 8 * 1024 * 1024;
const CONTENT_RANGE_PATTERN = /^bytes (\d+)-(\d+)\//;

async function readPartialBody(response, offset, length) {
  const contentRange = response.headers.get('content-range');
  const [, firstIndex, lastIndex] = CONTENT_RANGE_PATTERN.exec(contentRange) ?? [];
  const bytes = new Uint8Array(await response.arrayBuffer());
  if (Number(firstIndex) !== offset || bytes.length !== lastIndex - firstIndex + 1) {
    throw createUnreachableError(
      'serverError',
      `Wrong range: offset=${offset} contentRange=${contentRange} byteCount=${bytes.length}`,
    );
  }
  return bytes.subarray(0, length);
}

async function readFromFullBody(response, offset, length) {
  if (offset > MAX_SKIPPED_BYTES) {
    throw new AppError(
      'rangeUnsupported',
      `The server ignores Range: offset=${offset} limit=${MAX_SKIPPED_BYTES}`,
    );
  }
  const bytes = new Uint8Array(length);
  const reader = response.body.getReader();
  let receivedCount = 0;
  while (receivedCount < offset + length) {
    const { done, value } = await reader.read();
    if (done) break;
    const startIndex = Math.max(0, offset - receivedCount);
    const slice = value.subarray(startIndex, offset + length - receivedCount);
    bytes.set(slice, Math.max(0, receivedCount - offset));
    receivedCount += value.length;
  }
  return bytes.subarray(0, Math.max(0, receivedCount - offset));
}

/**
 * Reads up to `length` bytes at `offset` from the response to a ranged GET, whether the server
 * honoured the range or sent the whole file.
 *
 * @returns {Promise<Uint8Array>} Shorter than `length` at the end of the file.
 */
export async function readRangeResponse(response, url, offset, length) {
  if (response.status === 206) return readPartialBody(response, offset, length);
  if (response.status === 200) return readFromFullBody(response, offset, length);
  if (response.status === 416) return new Uint8Array(0);
  throw convertStatusError(response.status, url);
}
