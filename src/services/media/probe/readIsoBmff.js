import { createDamagedMediaError, readFourCc } from './bytes';
import { findBox, listBoxes, parseTimeHeader, readBox, readPayload, requireBox } from './isoBoxes';
import { readChapterTrack, readNeroChapters } from './isoChapters';
import { readFragmentedDurationSec } from './isoFragments';
import { readIsoTrack } from './isoTrack';

/** QuickTime files older than the `ftyp` box start with one of the others. */
const FIRST_BOX_TYPES = ['ftyp', 'moov', 'mdat', 'wide', 'free', 'skip', 'pnot'];
const QUICKTIME_BRAND = 'qt  ';

/** Returns whether the first 12 bytes of a file are those of an MP4 or QuickTime file. */
export function isIsoBmff(signature) {
  return FIRST_BOX_TYPES.includes(readFourCc(signature, 4));
}

/** Stops once `moov` and `mdat` are both known to be whole: cameras append data that is not a box. */
async function listTopLevelBoxes(reader) {
  const boxes = [];
  while (!findBox(boxes, 'moov') || !findBox(boxes, 'mdat')) {
    const box = await readBox(reader, boxes.at(-1)?.end ?? 0, reader.sizeBytes);
    if (!box) throw createDamagedMediaError(`moov or mdat box is missing: sizeBytes=${reader.sizeBytes}`);
    boxes.push(box);
  }
  return boxes;
}

async function readContainerName(reader, fileTypeBox) {
  if (!fileTypeBox) return 'mov';
  return readFourCc(await readPayload(reader, fileTypeBox), 0) === QUICKTIME_BRAND ? 'mov' : 'mp4';
}

/** Prefers the Nero list, which is in the header, to the chapter track, which costs further reads. */
async function readChapters(reader, userDataBox, chapterTrack) {
  const chapters = userDataBox ? await readNeroChapters(reader, userDataBox) : [];
  return chapters.length === 0 && chapterTrack ? readChapterTrack(reader, chapterTrack) : chapters;
}

/** Reads the headers of an ISO base media file (ISO/IEC 14496-12) or a QuickTime movie. */
export async function readIsoBmff(reader) {
  const topLevelBoxes = await listTopLevelBoxes(reader);
  const movieBox = requireBox(topLevelBoxes, 'moov');
  const movieBoxes = await listBoxes(reader, movieBox);
  const { timescale, duration } = parseTimeHeader(await readPayload(reader, requireBox(movieBoxes, 'mvhd')));

  const allTracks = [];
  for (const box of movieBoxes) {
    const track = box.type === 'trak' ? await readIsoTrack(reader, box) : null;
    if (track) allTracks.push(track);
  }
  const chapterTrackIds = allTracks.flatMap((track) => track.chapterTrackIds);
  const tracks = allTracks.filter((track) => !chapterTrackIds.includes(track.id));
  if (tracks.length === 0) throw createDamagedMediaError('moov box has no media track');
  const chapterTrack = allTracks.find(
    (track) => track.type === 'subtitle' && chapterTrackIds.includes(track.id),
  );

  const extendsBox = findBox(movieBoxes, 'mvex');
  const fragmentedDurationSec =
    extendsBox &&
    (await readFragmentedDurationSec(reader, {
      movieBox,
      extendsBox,
      movieTimescale: timescale,
      track: tracks[0],
    }));
  return {
    container: await readContainerName(reader, findBox(topLevelBoxes, 'ftyp')),
    durationSec: fragmentedDurationSec ?? duration / timescale,
    tracks,
    chapters: await readChapters(reader, findBox(movieBoxes, 'udta'), chapterTrack),
  };
}
