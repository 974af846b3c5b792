import { readFourCc, readUintLittleEndian } from './bytes';
import { getFourCcCodec, getWaveFormatCodec } from './codecNames';

const WAVE_FORMAT_EXTENSIBLE = 0xfffe;

/** Parses a BITMAPINFOHEADER. A negative height marks top-down rows. */
export function parseBitmapInfo(bytes) {
  return {
    codec: getFourCcCodec(readFourCc(bytes, 16)),
    width: readUintLittleEndian(bytes, 4, 4),
    height: Math.abs(readUintLittleEndian(bytes, 8, 4) | 0),
  };
}

/** Parses a WAVEFORMAT, whose oldest form ends before the bits per sample. */
export function parseWaveFormat(bytes) {
  const formatTag = readUintLittleEndian(bytes, 0, 2);
  const codecTag = formatTag === WAVE_FORMAT_EXTENSIBLE ? readUintLittleEndian(bytes, 24, 2) : formatTag;
  return { codec: getWaveFormatCodec(codecTag, bytes[14] ?? 8), channels: readUintLittleEndian(bytes, 2, 2) };
}
