import { getHdrTransfer, getMatroskaCodec, getPcmCodec } from './codecNames';
import { parseBitmapInfo, parseWaveFormat } from './streamFormats';

const ID = {
  trackType: 0x83,
  codecId: 0x86,
  codecPrivate: 0x63a2,
  language: 0x22b59c,
  video: 0xe0,
  pixelWidth: 0xb0,
  pixelHeight: 0xba,
  colour: 0x55b0,
  transferCharacteristics: 0x55ba,
  projection: 0x7670,
  projectionPoseRoll: 0x7675,
  audio: 0xe1,
  channels: 0x9f,
  bitDepth: 0x6264,
};
const TRACK_TYPE_BY_CODE = { 1: 'video', 2: 'audio', 17: 'subtitle' };
const DEFAULT_LANGUAGE = 'eng';

function getCodec(entry, audio) {
  const codecId = entry.getText(ID.codecId);
  const codecPrivate = entry.getBytes(ID.codecPrivate);
  if (codecId === 'V_MS/VFW/FOURCC' && codecPrivate) return parseBitmapInfo(codecPrivate).codec;
  if (codecId === 'A_MS/ACM' && codecPrivate) return parseWaveFormat(codecPrivate).codec;
  if (codecId === 'A_PCM/INT/LIT') return getPcmCodec(audio?.getUint(ID.bitDepth) ?? 16);
  return getMatroskaCodec(codecId);
}

/** Parses a Matroska TrackEntry element. */
export function parseMatroskaTrack(entry) {
  const video = entry.getMaster(ID.video);
  const audio = entry.getMaster(ID.audio);
  return {
    type: TRACK_TYPE_BY_CODE[entry.getUint(ID.trackType)],
    codec: getCodec(entry, audio),
    language: entry.getText(ID.language) || DEFAULT_LANGUAGE,
    width: video?.getUint(ID.pixelWidth),
    height: video?.getUint(ID.pixelHeight),
    rotation: Math.round(video?.getMaster(ID.projection)?.getFloat(ID.projectionPoseRoll)) || 0,
    hdrTransfer: getHdrTransfer(video?.getMaster(ID.colour)?.getUint(ID.transferCharacteristics)),
    channels: audio?.getUint(ID.channels) ?? 1,
  };
}
