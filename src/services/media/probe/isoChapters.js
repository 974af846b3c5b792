import { createDamagedMediaError, decodeUtf8, readUint } from './bytes';
import { findBox, parseBoxes, readBox, readPayload, requireBox } from './isoBoxes';

const NERO_TICKS_PER_SEC = 10_000_000;
const MAX_CHAPTER_COUNT = 1000;
/** Covers the neighbouring names too when a muxer stored them together. */
const NAME_FETCH_BYTES = 4096;
const LENGTH_PREFIX_BYTES = 2;

/** Reads the Nero chapter list (`udta/chpl`); empty when there is none. */
export async function readNeroChapters(reader, userDataBox) {
  let box = await readBox(reader, userDataBox.start, userDataBox.end);
  while (box && box.type !== 'chpl') box = await readBox(reader, box.end, userDataBox.end);
  if (!box) return [];

  const payload = await readPayload(reader, box);
  const countOffset = payload[0] === 0 ? 4 : 8;
  let offset = countOffset + 1;
  return Array.from({ length: readUint(payload, countOffset, 1) }, () => {
    const startSec = readUint(payload, offset, 8) / NERO_TICKS_PER_SEC;
    const nameOffset = offset + 9;
    offset = nameOffset + readUint(payload, offset + 8, 1);
    return { name: decodeUtf8(payload.subarray(nameOffset, offset)), startSec };
  });
}

/** Parses a table of `fieldCount` integers per row, preceded by the version and the row count. */
function parseTable(payload, fieldCount, fieldSize = 4) {
  const length = Math.min(readUint(payload, 4, 4), MAX_CHAPTER_COUNT);
  return Array.from({ length }, (_, rowIndex) =>
    Array.from({ length: fieldCount }, (_, fieldIndex) =>
      readUint(payload, 8 + (rowIndex * fieldCount + fieldIndex) * fieldSize, fieldSize),
    ),
  );
}

function listSampleTimes(boxes) {
  const times = [];
  let time = 0;
  for (const [sampleCount, duration] of parseTable(requireBox(boxes, 'stts').payload, 2)) {
    for (let index = 0; index < sampleCount && times.length < MAX_CHAPTER_COUNT; index += 1) {
      times.push(time);
      time += duration;
    }
  }
  return times;
}

function listSampleRanges(boxes, sampleCount) {
  const largeOffsets = findBox(boxes, 'co64');
  const chunks = parseTable((largeOffsets ?? requireBox(boxes, 'stco')).payload, 1, largeOffsets ? 8 : 4);
  const chunkRuns = parseTable(requireBox(boxes, 'stsc').payload, 3);
  const sizes = requireBox(boxes, 'stsz').payload;
  const uniformSize = readUint(sizes, 4, 4);

  const ranges = [];
  chunks.forEach(([chunkOffset], chunkIndex) => {
    const run = chunkRuns.findLast(([firstChunkNumber]) => firstChunkNumber <= chunkIndex + 1);
    if (!run) throw createDamagedMediaError(`chunk has no sample count: chunkIndex=${chunkIndex}`);
    let offset = chunkOffset;
    for (let index = 0; index < run[1] && ranges.length < sampleCount; index += 1) {
      const size = uniformSize || readUint(sizes, 12 + ranges.length * 4, 4);
      ranges.push({ offset, size });
      offset += size;
    }
  });
  return ranges;
}

/** Reads a QuickTime chapter track, whose text samples in the media data are the chapter names. */
export async function readChapterTrack(reader, track) {
  if (track.timescale === 0) throw createDamagedMediaError(`chapter track has timescale=0: id=${track.id}`);
  const boxes = parseBoxes(await readPayload(reader, track.sampleTableBox));
  const times = listSampleTimes(boxes);
  const chapters = [];
  for (const { offset, size } of listSampleRanges(boxes, times.length)) {
    const sample = await reader.readBytes(offset, size, NAME_FETCH_BYTES);
    const nameEnd = LENGTH_PREFIX_BYTES + readUint(sample, 0, LENGTH_PREFIX_BYTES);
    chapters.push({
      name: decodeUtf8(sample.subarray(LENGTH_PREFIX_BYTES, nameEnd)),
      startSec: times[chapters.length] / track.timescale,
    });
  }
  return chapters;
}
