import { getLanguageName } from '../playback/languages';

/** From the highest down. Either side qualifies, since wide films and 4:3 films crop one of them. */
export const RESOLUTIONS = [
  { value: '4k', label: '4K', minLongSide: 3200, minShortSide: 1800 },
  { value: '1080p', label: '1080p', minLongSide: 1600, minShortSide: 1000 },
  { value: '720p', label: '720p', minLongSide: 1200, minShortSide: 700 },
  { value: 'sd', label: 'SD', minLongSide: 1, minShortSide: 1 },
];

const CODEC_LABELS = {
  h263: 'H.263',
  h264: 'H.264',
  mpeg4: 'MPEG-4',
  mpeg1video: 'MPEG-1',
  mpeg2video: 'MPEG-2',
  prores: 'ProRes',
  ac3: 'Dolby Digital',
  eac3: 'Dolby Digital Plus',
  truehd: 'Dolby TrueHD',
  opus: 'Opus',
  vorbis: 'Vorbis',
};

/** Returns the `value` of the entry of RESOLUTIONS that a file falls in, or null if it is unprobed. */
export function getResolution({ width, height }) {
  const entry = RESOLUTIONS.find(
    ({ minLongSide, minShortSide }) =>
      Math.max(width, height) >= minLongSide || Math.min(width, height) >= minShortSide,
  );
  return entry?.value ?? null;
}

/** Returns 'landscape', 'portrait' or 'square' as the file is displayed, or null if it is unprobed. */
export function getOrientation({ width, height, rotation }) {
  if (!width || !height) return null;
  if (width === height) return 'square';
  const isRotated = Math.abs(rotation) % 180 === 90;
  const isStoredWide = width > height;
  return isStoredWide === isRotated ? 'portrait' : 'landscape';
}

/** Returns the overall bitrate in kbit/s, or null if the duration is unknown. */
export function getBitrateKbps({ sizeBytes, durationSec }) {
  return durationSec ? Math.round((sizeBytes * 8) / durationSec / 1000) : null;
}

/** Returns one name for all the PCM sample formats, and any other `codec` unchanged. */
export function getCodecFamily(codec) {
  return codec?.startsWith('pcm_') ? 'pcm' : codec;
}

/** Returns the name by which viewers know `codec`. */
export function formatCodec(codec) {
  return CODEC_LABELS[codec] ?? codec.toUpperCase();
}

/** Returns the English name of the language `code`. */
export function formatLanguage(code) {
  return getLanguageName(code) ?? code;
}
