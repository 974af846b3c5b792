import { AppError } from '../../domain/AppError';
import { createHeaderReader } from './probe/createHeaderReader';
import { isIsoBmff, readIsoBmff } from './probe/readIsoBmff';
import { isMatroska, readMatroska } from './probe/readMatroska';
import { isRiff, readRiff } from './probe/readRiff';

const SIGNATURE_BYTES = 12;

const FORMATS = [
  { hasSignature: isIsoBmff, readHeaders: readIsoBmff },
  { hasSignature: isMatroska, readHeaders: readMatroska },
  { hasSignature: isRiff, readHeaders: readRiff },
];

/**
 * What a container's headers state. Codec names are ffprobe's; an unknown codec is null.
 *
 * @typedef {object} MediaInfo
 * @property {'mp4'|'mov'|'mkv'|'webm'|'avi'} container
 * @property {number|null} durationSec Null when the muxer wrote none, as in a live recording.
 * @property {number|null} width Stored width before rotation; null without a video track.
 * @property {number|null} height
 * @property {number} rotation Degrees counterclockwise.
 * @property {string|null} videoCodec
 * @property {'smpte2084'|'arib-std-b67'|null} hdrTransfer
 * @property {{ codec: string|null, channels: number, language: string }[]} audioTracks
 * @property {{ codec: string|null, language: string }[]} subtitleTracks
 * @property {number} chapterCount
 * @property {{ name: string, startSec: number }[]} chapters `name` is '' for an unnamed chapter.
 */

/**
 * Reads the headers of an MP4, MOV, Matroska, WebM or AVI file, in at most 8 MiB of reads.
 * Rejects with AppError `unsupportedContainer` or `damagedMedia`, or with the error of `readBytes`.
 *
 * @param {{ sizeBytes: number, readBytes: (offset: number, length: number) => Promise<Uint8Array> }} file
 * @returns {Promise<MediaInfo>}
 */
export async function probeMedia(file) {
  const reader = createHeaderReader(file);
  const signature = await reader.readBytes(0, SIGNATURE_BYTES);
  const format = FORMATS.find(({ hasSignature }) => hasSignature(signature));
  if (!format) {
    throw new AppError('unsupportedContainer', `Unsupported container: signature=${signature}`);
  }

  const { container, durationSec, tracks, chapters } = await format.readHeaders(reader);
  const selectTracks = (type) => tracks.filter((track) => track.type === type);
  const [video] = selectTracks('video');
  return {
    container,
    durationSec: Number.isFinite(durationSec) && durationSec > 0 ? durationSec : null,
    width: video?.width ?? null,
    height: video?.height ?? null,
    rotation: video?.rotation ?? 0,
    videoCodec: video?.codec ?? null,
    hdrTransfer: video?.hdrTransfer ?? null,
    audioTracks: selectTracks('audio').map(({ codec, channels, language }) => ({
      codec,
      channels,
      language,
    })),
    subtitleTracks: selectTracks('subtitle').map(({ codec, language }) => ({ codec, language })),
    chapterCount: chapters.length,
    chapters,
  };
}
