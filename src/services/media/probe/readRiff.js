import { createDamagedMediaError, readFourCc, readUintLittleEndian } from './bytes';
import { parseBitmapInfo, parseWaveFormat } from './streamFormats';

const CHUNK_HEADER_BYTES = 8;
const LIST_HEADER_BYTES = 12;
/** A muxer that writes to a pipe cannot go back to fill in a size. */
const UNKNOWN_SIZE = 0xffffffff;

/** Returns whether the first 12 bytes of a file are those of an AVI file. */
export function isRiff(signature) {
  return readFourCc(signature, 0) === 'RIFF' && readFourCc(signature, 8) === 'AVI ';
}

/** Lists the chunks of `parent` up to the first one of `lastType`. A LIST chunk has the type of its list. */
async function listChunks(reader, parent, lastType = null) {
  const chunks = [];
  let offset = parent.start;
  while (offset + LIST_HEADER_BYTES <= parent.end && chunks.at(-1)?.type !== lastType) {
    const header = await reader.readBytes(offset, LIST_HEADER_BYTES);
    const isList = readFourCc(header, 0) === 'LIST';
    const size = readUintLittleEndian(header, 4, 4);
    const end = size === UNKNOWN_SIZE ? parent.end : offset + CHUNK_HEADER_BYTES + size;
    if (end > parent.end) {
      throw createDamagedMediaError(
        `invalid chunk size: offset=${offset} size=${size} parentEnd=${parent.end}`,
      );
    }
    const start = offset + (isList ? LIST_HEADER_BYTES : CHUNK_HEADER_BYTES);
    chunks.push({ type: readFourCc(header, isList ? 8 : 0), start, end });
    offset = end + (size % 2);
  }
  return chunks;
}

function requireChunk(chunks, type) {
  const chunk = chunks.find((candidate) => candidate.type === type);
  if (!chunk) throw createDamagedMediaError(`required chunk is missing: type=${type}`);
  return chunk;
}

async function readStream(reader, streamList) {
  const chunks = await listChunks(reader, streamList, 'strf');
  const readPayload = ({ start, end }) => reader.readBytes(start, end - start);
  const header = await readPayload(requireChunk(chunks, 'strh'));
  const readFormat = () => readPayload(requireChunk(chunks, 'strf'));
  const [scale, rate, length] = [20, 24, 32].map((offset) => readUintLittleEndian(header, offset, 4));
  // A muxer that writes to a pipe leaves a placeholder, with more samples than the file has bytes.
  const stream = { language: 'und', durationSec: length > reader.sizeBytes ? null : (length * scale) / rate };

  switch (readFourCc(header, 0)) {
    case 'vids':
      return { ...stream, type: 'video', ...parseBitmapInfo(await readFormat()) };
    case 'iavs':
      // Type 1 DV interleaves video and audio in one stream, whose header holds the frame rectangle.
      return {
        ...stream,
        type: 'video',
        codec: 'dvvideo',
        width: readUintLittleEndian(header, 52, 2),
        height: readUintLittleEndian(header, 54, 2),
      };
    case 'auds':
      return { ...stream, type: 'audio', ...parseWaveFormat(await readFormat()) };
    case 'txts':
      return { ...stream, type: 'subtitle', codec: null };
    default:
      return { ...stream, type: 'data' };
  }
}

/** Reads the headers of an AVI file. Stream lengths cover all the RIFF chunks of an OpenDML file. */
export async function readRiff(reader) {
  const topLevelChunks = await listChunks(
    reader,
    { start: LIST_HEADER_BYTES, end: reader.sizeBytes },
    'movi',
  );
  requireChunk(topLevelChunks, 'movi');
  const tracks = [];
  for (const chunk of await listChunks(reader, requireChunk(topLevelChunks, 'hdrl'))) {
    if (chunk.type === 'strl') tracks.push(await readStream(reader, chunk));
  }
  const mainTrack = tracks.find((track) => track.type === 'video') ?? tracks[0];
  return { container: 'avi', durationSec: mainTrack?.durationSec, tracks, chapters: [] };
}
