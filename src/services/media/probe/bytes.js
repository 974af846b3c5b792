import { AppError } from '../../../domain/AppError';

const utf8Decoder = new TextDecoder();

/** Returns the error for a truncated or inconsistent container. */
export function createDamagedMediaError(reason) {
  return new AppError('damagedMedia', `Damaged media: ${reason}`);
}

function assertInBounds(bytes, offset, length) {
  if (offset + length > bytes.length) {
    throw createDamagedMediaError(
      `field exceeds its element: offset=${offset} length=${length} available=${bytes.length}`,
    );
  }
}

/** Reads a big-endian unsigned integer of `length` bytes, exact up to 2^53. */
export function readUint(bytes, offset, length) {
  assertInBounds(bytes, offset, length);
  let value = 0;
  for (let index = offset; index < offset + length; index += 1) value = value * 256 + bytes[index];
  return value;
}

/** Reads a little-endian unsigned integer of `length` bytes. */
export function readUintLittleEndian(bytes, offset, length) {
  assertInBounds(bytes, offset, length);
  let value = 0;
  for (let index = offset + length - 1; index >= offset; index -= 1) value = value * 256 + bytes[index];
  return value;
}

/** Reads a four-character code. */
export function readFourCc(bytes, offset) {
  assertInBounds(bytes, offset, 4);
  return String.fromCharCode(bytes[offset], bytes[offset + 1], bytes[offset + 2], bytes[offset + 3]);
}

/** Decodes UTF-8 text that may be padded with NUL bytes. */
export function decodeUtf8(bytes) {
  const terminatorIndex = bytes.indexOf(0);
  return utf8Decoder.decode(terminatorIndex === -1 ? bytes : bytes.subarray(0, terminatorIndex));
}
