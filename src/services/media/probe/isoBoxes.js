import { createDamagedMediaError, readFourCc, readUint } from './bytes';

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const SIZE_TO_END = 0;
const SIZE_IS_64_BIT = 1;

/** @typedef {{ type: string, start: number, end: number }} Box The range of the payload in the file. */

/** Resolves to the box at `offset`, or null when no header fits before `parentEnd`. */
export async function readBox(reader, offset, parentEnd) {
  if (offset + HEADER_BYTES > parentEnd) return null;
  const header = await reader.readBytes(offset, Math.min(LARGE_HEADER_BYTES, parentEnd - offset));
  let size = readUint(header, 0, 4);
  let headerSize = HEADER_BYTES;
  if (size === SIZE_TO_END) {
    size = parentEnd - offset;
  } else if (size === SIZE_IS_64_BIT) {
    size = readUint(header, HEADER_BYTES, 8);
    headerSize = LARGE_HEADER_BYTES;
  }
  if (size < headerSize || offset + size > parentEnd) {
    throw createDamagedMediaError(`invalid box size: offset=${offset} size=${size} parentEnd=${parentEnd}`);
  }
  return { type: readFourCc(header, 4), start: offset + headerSize, end: offset + size };
}

/** Lists the children of `parent` without their payloads, up to the first one of `lastType`. */
export async function listBoxes(reader, parent, lastType = null) {
  const boxes = [];
  let box = await readBox(reader, parent.start, parent.end);
  while (box) {
    boxes.push(box);
    box = box.type === lastType ? null : await readBox(reader, box.end, parent.end);
  }
  return boxes;
}

/** Returns the first box of `type`, or undefined. */
export function findBox(boxes, type) {
  return boxes.find((box) => box.type === type);
}

/** Returns the first box of `type`, which the format requires. */
export function requireBox(boxes, type) {
  const box = findBox(boxes, type);
  if (!box) throw createDamagedMediaError(`required box is missing: type=${type}`);
  return box;
}

/** Resolves to the payload of `box`. */
export function readPayload(reader, box) {
  return reader.readBytes(box.start, box.end - box.start);
}

/**
 * Parses the boxes in `bytes` from `offset`, each with its `payload`. Stops at the first invalid
 * size, because QuickTime writers end these lists with padding.
 */
export function parseBoxes(bytes, offset = 0) {
  const boxes = [];
  while (offset + HEADER_BYTES <= bytes.length) {
    const size = readUint(bytes, offset, 4);
    if (size < HEADER_BYTES || offset + size > bytes.length) break;
    boxes.push({
      type: readFourCc(bytes, offset + 4),
      payload: bytes.subarray(offset + HEADER_BYTES, offset + size),
    });
    offset += size;
  }
  return boxes;
}

/** Returns the width in bytes of the time fields of a full box: 8 in version 1, otherwise 4. */
export function getTimeFieldSize(payload) {
  return payload[0] === 1 ? 8 : 4;
}

/** Parses the fields that `mvhd` and `mdhd` share. A duration of all ones means unknown, and is 0. */
export function parseTimeHeader(payload) {
  const fieldSize = getTimeFieldSize(payload);
  const timescaleOffset = 4 + 2 * fieldSize;
  const duration = readUint(payload, timescaleOffset + 4, fieldSize);
  return {
    timescale: readUint(payload, timescaleOffset, 4),
    duration: duration === 2 ** (8 * fieldSize) - 1 ? 0 : duration,
    endOffset: timescaleOffset + 4 + fieldSize,
  };
}
