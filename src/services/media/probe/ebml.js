import { createDamagedMediaError, decodeUtf8, readUint } from './bytes';

const MAX_HEADER_BYTES = 12;

/** The count of leading zero bits in the first byte gives the length of a variable-size integer. */
function getVintLength(bytes, offset) {
  const firstByte = readUint(bytes, offset, 1);
  if (firstByte === 0) throw createDamagedMediaError(`invalid EBML integer: offset=${offset}`);
  return Math.clz32(firstByte) - 23;
}

/** Parses an element header (RFC 8794). `size` is null when it is unknown, as in a live recording. */
function parseHeader(bytes, offset) {
  const idLength = getVintLength(bytes, offset);
  const sizeOffset = offset + idLength;
  const sizeLength = getVintLength(bytes, sizeOffset);
  const valueMask = 0xff >> sizeLength;
  let size = bytes[sizeOffset] & valueMask;
  let isUnknown = size === valueMask;
  for (let index = 1; index < sizeLength; index += 1) {
    const byte = readUint(bytes, sizeOffset + index, 1);
    size = size * 256 + byte;
    isUnknown &&= byte === 0xff;
  }
  return {
    id: readUint(bytes, offset, idLength),
    headerSize: idLength + sizeLength,
    size: isUnknown ? null : size,
  };
}

/** Resolves to the id and payload range of the element at `offset` in the file. */
export async function readElement(reader, offset) {
  const length = Math.max(1, Math.min(MAX_HEADER_BYTES, reader.sizeBytes - offset));
  const { id, headerSize, size } = parseHeader(await reader.readBytes(offset, length), 0);
  const start = offset + headerSize;
  const end = size === null ? reader.sizeBytes : start + size;
  if (end > reader.sizeBytes) {
    throw createDamagedMediaError(`truncated: elementEnd=${end} sizeBytes=${reader.sizeBytes}`);
  }
  return { id, start, end };
}

/** Parses the payload of a master element into accessors for its children, by element id. */
export function parseMaster(bytes) {
  const children = [];
  for (let offset = 0; offset < bytes.length;) {
    const { id, headerSize, size } = parseHeader(bytes, offset);
    const start = offset + headerSize;
    if (size === null || start + size > bytes.length) {
      throw createDamagedMediaError(`invalid element size: id=0x${id.toString(16)} size=${size}`);
    }
    offset = start + size;
    children.push({ id, start, end: offset });
  }

  const getPayload = (child) => bytes.subarray(child.start, child.end);
  const createGetter = (decode) => (id) => {
    const child = children.find((candidate) => candidate.id === id);
    return child && decode(getPayload(child));
  };
  return {
    getBytes: createGetter((payload) => payload),
    getUint: createGetter((payload) => readUint(payload, 0, Math.min(payload.length, 8))),
    getFloat: createGetter(decodeFloat),
    getText: createGetter(decodeUtf8),
    getMaster: createGetter(parseMaster),
    listMasters: (id) =>
      children.filter((child) => child.id === id).map((child) => parseMaster(getPayload(child))),
  };
}

function decodeFloat(payload) {
  const view = new DataView(payload.buffer, payload.byteOffset, payload.length);
  if (payload.length === 4) return view.getFloat32(0);
  return payload.length === 8 ? view.getFloat64(0) : 0;
}
