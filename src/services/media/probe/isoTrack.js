import { readFourCc, readUint } from './bytes';
import {
  findBox,
  getTimeFieldSize,
  listBoxes,
  parseBoxes,
  parseTimeHeader,
  readPayload,
  requireBox,
} from './isoBoxes';
import { parseSampleDescription } from './isoSampleEntry';

const TRACK_TYPE_BY_HANDLER = {
  vide: 'video',
  soun: 'audio',
  sbtl: 'subtitle',
  subt: 'subtitle',
  subp: 'subtitle',
  text: 'subtitle',
  clcp: 'subtitle',
};
/** Values below 0x400 are Macintosh language codes; these are the first of them, in order. */
const MACINTOSH_LANGUAGES =
  'eng fra deu ita nld swe spa dan por nor heb jpn ara fin ell isl mlt tur hrv zho'.split(' ');
const MIN_PACKED_LANGUAGE = 0x400;
const UNSPECIFIED_LANGUAGE = 0x7fff;

function decodeLanguage(code) {
  if (code === UNSPECIFIED_LANGUAGE) return 'und';
  if (code < MIN_PACKED_LANGUAGE) return MACINTOSH_LANGUAGES[code] ?? 'und';
  return String.fromCharCode(...[10, 5, 0].map((shift) => 0x60 + ((code >> shift) & 0x1f)));
}

function parseTrackHeader(payload) {
  const fieldSize = getTimeFieldSize(payload);
  const matrixOffset = 28 + 3 * fieldSize;
  const cosine = readUint(payload, matrixOffset, 4) | 0;
  const sine = readUint(payload, matrixOffset + 4, 4) | 0;
  return {
    id: readUint(payload, 4 + 2 * fieldSize, 4),
    rotation: 0 - Math.round((Math.atan2(sine, cosine) * 180) / Math.PI),
  };
}

async function readChapterTrackIds(reader, referenceBox) {
  if (!referenceBox) return [];
  const payload = findBox(parseBoxes(await readPayload(reader, referenceBox)), 'chap')?.payload ?? [];
  return Array.from({ length: payload.length >> 2 }, (_, index) => readUint(payload, index * 4, 4));
}

/** Reads a `trak` box up to its sample description. Resolves to null for timecode, hint and data tracks. */
export async function readIsoTrack(reader, trackBox) {
  const trackBoxes = await listBoxes(reader, trackBox);
  const mediaBoxes = await listBoxes(reader, requireBox(trackBoxes, 'mdia'));
  const handler = readFourCc(await readPayload(reader, requireBox(mediaBoxes, 'hdlr')), 8);
  const type = TRACK_TYPE_BY_HANDLER[handler];
  if (!type) return null;

  const mediaHeader = await readPayload(reader, requireBox(mediaBoxes, 'mdhd'));
  const { timescale, duration, endOffset } = parseTimeHeader(mediaHeader);
  const sampleTableBox = requireBox(await listBoxes(reader, requireBox(mediaBoxes, 'minf'), 'stbl'), 'stbl');
  const descriptionBox = requireBox(await listBoxes(reader, sampleTableBox, 'stsd'), 'stsd');
  return {
    type,
    timescale,
    duration,
    sampleTableBox,
    language: decodeLanguage(readUint(mediaHeader, endOffset, 2)),
    chapterTrackIds: await readChapterTrackIds(reader, findBox(trackBoxes, 'tref')),
    ...parseTrackHeader(await readPayload(reader, requireBox(trackBoxes, 'tkhd'))),
    ...parseSampleDescription(await readPayload(reader, descriptionBox), type),
  };
}
