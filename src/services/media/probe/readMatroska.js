import { createDamagedMediaError, readUint } from './bytes';
import { parseMaster, readElement } from './ebml';
import { parseMatroskaTrack } from './matroskaTrack';

const ID = {
  ebml: 0x1a45dfa3,
  docType: 0x4282,
  segment: 0x18538067,
  cluster: 0x1f43b675,
  seekHead: 0x114d9b74,
  seek: 0x4dbb,
  seekId: 0x53ab,
  seekPosition: 0x53ac,
  info: 0x1549a966,
  timestampScale: 0x2ad7b1,
  duration: 0x4489,
  tracks: 0x1654ae6b,
  trackEntry: 0xae,
  chapters: 0x1043a770,
  editionEntry: 0x45b9,
  editionFlagDefault: 0x45db,
  chapterAtom: 0xb6,
  chapterTimeStart: 0x91,
  chapterFlagHidden: 0x98,
  chapterDisplay: 0x80,
  chapterString: 0x85,
};
const SECTION_IDS = [ID.info, ID.tracks, ID.chapters];
const NANOSECONDS_PER_SEC = 1e9;
const DEFAULT_TIMESTAMP_SCALE = 1e6;
/** The format allows two SeekHead elements, the first of which points to the second. */
const MAX_SEEK_HEAD_COUNT = 2;

/** Returns whether the first 12 bytes of a file are those of a Matroska or WebM file. */
export function isMatroska(signature) {
  return readUint(signature, 0, 4) === ID.ebml;
}

async function readMaster(reader, element) {
  return parseMaster(await reader.readBytes(element.start, element.end - element.start));
}

/** Adds to `elements` the sections that its SeekHead lists and that it lacks. */
async function followSeekHead(reader, segment, elements) {
  const seekHead = await readMaster(reader, elements.get(ID.seekHead));
  elements.delete(ID.seekHead);
  for (const seek of seekHead.listMasters(ID.seek)) {
    const id = seek.getUint(ID.seekId);
    if (elements.has(id) || !(id === ID.seekHead || SECTION_IDS.includes(id))) continue;
    const element = await readElement(reader, segment.start + (seek.getUint(ID.seekPosition) ?? 0));
    if (element.id === id) elements.set(id, element);
  }
}

/** Locates the Segment's children by id, without stepping over attachments when a SeekHead spares it. */
async function locateSections(reader, segment) {
  const elements = new Map();
  const hasAll = (ids) => ids.every((id) => elements.has(id));
  let offset = segment.start;
  while (offset < segment.end && !elements.has(ID.cluster) && !hasAll([ID.seekHead, ID.info, ID.tracks])) {
    const element = await readElement(reader, offset);
    if (!elements.has(element.id)) elements.set(element.id, element);
    offset = element.end;
  }
  for (
    let count = 0;
    count < MAX_SEEK_HEAD_COUNT && elements.has(ID.seekHead) && !hasAll(SECTION_IDS);
    count += 1
  ) {
    await followSeekHead(reader, segment, elements);
  }
  if (!hasAll([ID.info, ID.tracks])) throw createDamagedMediaError('Info or Tracks element is missing');
  return elements;
}

function parseChapters(chapters) {
  const editions = chapters.listMasters(ID.editionEntry);
  const edition = editions.find((candidate) => candidate.getUint(ID.editionFlagDefault)) ?? editions[0];
  return (edition?.listMasters(ID.chapterAtom) ?? [])
    .filter((atom) => !atom.getUint(ID.chapterFlagHidden))
    .map((atom) => ({
      name: atom.getMaster(ID.chapterDisplay)?.getText(ID.chapterString) ?? '',
      startSec: (atom.getUint(ID.chapterTimeStart) ?? 0) / NANOSECONDS_PER_SEC,
    }));
}

/** Reads the headers of a Matroska or WebM file (RFC 9559). */
export async function readMatroska(reader) {
  const header = await readElement(reader, 0);
  let segment = await readElement(reader, header.end);
  while (segment.id !== ID.segment) segment = await readElement(reader, segment.end);

  const elements = await locateSections(reader, segment);
  const info = await readMaster(reader, elements.get(ID.info));
  const tracks = await readMaster(reader, elements.get(ID.tracks));
  const timestampScale = info.getUint(ID.timestampScale) ?? DEFAULT_TIMESTAMP_SCALE;
  return {
    container: (await readMaster(reader, header)).getText(ID.docType) === 'webm' ? 'webm' : 'mkv',
    durationSec: ((info.getFloat(ID.duration) ?? 0) * timestampScale) / NANOSECONDS_PER_SEC,
    tracks: tracks.listMasters(ID.trackEntry).map(parseMatroskaTrack),
    chapters: elements.has(ID.chapters)
      ? parseChapters(await readMaster(reader, elements.get(ID.chapters)))
      : [],
  };
}
