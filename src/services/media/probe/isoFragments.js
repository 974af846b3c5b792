import { readFourCc, readUint } from './bytes';
import { findBox, getTimeFieldSize, parseBoxes, readBox, readPayload, requireBox } from './isoBoxes';

/** Without an index each fragment costs a read, so a longer file gets no duration. */
const MAX_BOX_COUNT = 48;
const INDEX_TRAILER_BYTES = 16;

const TFHD_BASE_DATA_OFFSET = 0x01;
const TFHD_DESCRIPTION_INDEX = 0x02;
const TFHD_DEFAULT_DURATION = 0x08;
const TRUN_DATA_OFFSET = 0x01;
const TRUN_FIRST_SAMPLE_FLAGS = 0x04;
const TRUN_SAMPLE_DURATION = 0x100;
const TRUN_SAMPLE_FIELDS = [TRUN_SAMPLE_DURATION, 0x200, 0x400, 0x800];

/** Resolves to the offset of the last fragment in the trailing `mfra` index, or null without one. */
async function findLastFragmentOffset(reader) {
  const trailer = await reader.readBytes(reader.sizeBytes - INDEX_TRAILER_BYTES, INDEX_TRAILER_BYTES);
  const indexSize = readUint(trailer, 12, 4);
  if (readFourCc(trailer, 4) !== 'mfro' || indexSize > reader.sizeBytes) return null;
  const index = await reader.readBytes(reader.sizeBytes - indexSize, indexSize);
  const table = findBox(parseBoxes(index, 8), 'tfra')?.payload;
  const rowCount = table ? readUint(table, 12, 4) : 0;
  if (rowCount === 0) return null;
  const fieldSize = getTimeFieldSize(table);
  const rowSize = 2 * fieldSize + 3 + ((table[11] >> 4) & 3) + ((table[11] >> 2) & 3) + (table[11] & 3);
  return readUint(table, 16 + (rowCount - 1) * rowSize + fieldSize, fieldSize);
}

function getDefaultSampleDuration(header, trackDefault) {
  const flags = readUint(header, 1, 3);
  if (!(flags & TFHD_DEFAULT_DURATION)) return trackDefault;
  return readUint(
    header,
    8 + (flags & TFHD_BASE_DATA_OFFSET ? 8 : 0) + (flags & TFHD_DESCRIPTION_INDEX ? 4 : 0),
    4,
  );
}

function getRunDuration(run, defaultSampleDuration) {
  const flags = readUint(run, 1, 3);
  const sampleCount = readUint(run, 4, 4);
  if (!(flags & TRUN_SAMPLE_DURATION)) return sampleCount * defaultSampleDuration;
  const tableOffset = 8 + (flags & TRUN_DATA_OFFSET ? 4 : 0) + (flags & TRUN_FIRST_SAMPLE_FLAGS ? 4 : 0);
  const rowSize = 4 * TRUN_SAMPLE_FIELDS.filter((field) => flags & field).length;
  let duration = 0;
  for (let index = 0; index < sampleCount; index += 1)
    duration += readUint(run, tableOffset + index * rowSize, 4);
  return duration;
}

/** Returns the decode time at which `track` ends in a `moof` payload, given where it ended before. */
function getFragmentEndTime(payload, track, previousEndTime, trackDefaultDuration) {
  let endTime = previousEndTime;
  for (const trackFragment of parseBoxes(payload).filter((box) => box.type === 'traf')) {
    const boxes = parseBoxes(trackFragment.payload);
    const header = requireBox(boxes, 'tfhd').payload;
    if (readUint(header, 4, 4) !== track.id) continue;
    const sampleDuration = getDefaultSampleDuration(header, trackDefaultDuration);
    for (const box of boxes) {
      if (box.type === 'tfdt') endTime = readUint(box.payload, 4, getTimeFieldSize(box.payload));
      if (box.type === 'trun') endTime += getRunDuration(box.payload, sampleDuration);
    }
  }
  return endTime;
}

/** Resolves to the duration of a fragmented movie, from `mehd` or the last fragment of `track`; null if unknown. */
export async function readFragmentedDurationSec(reader, { movieBox, extendsBox, movieTimescale, track }) {
  const extendsBoxes = parseBoxes(await readPayload(reader, extendsBox));
  const header = findBox(extendsBoxes, 'mehd')?.payload;
  const statedDuration = header ? readUint(header, 4, getTimeFieldSize(header)) : 0;
  if (statedDuration > 0) return statedDuration / movieTimescale;

  const defaults = extendsBoxes.find(
    (box) => box.type === 'trex' && readUint(box.payload, 4, 4) === track.id,
  );
  const defaultDuration = defaults ? readUint(defaults.payload, 12, 4) : 0;
  let endTime = track.duration;
  let offset = (await findLastFragmentOffset(reader)) ?? movieBox.end;
  for (let boxCount = 0; boxCount < MAX_BOX_COUNT; boxCount += 1) {
    const box = await readBox(reader, offset, reader.sizeBytes);
    if (!box) return endTime / track.timescale;
    if (box.type === 'moof')
      endTime = getFragmentEndTime(await readPayload(reader, box), track, endTime, defaultDuration);
    offset = box.end;
  }
  return null;
}
