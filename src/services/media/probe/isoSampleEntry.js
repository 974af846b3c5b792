import { readFourCc, readUint } from './bytes';
import { getFourCcCodec, getHdrTransfer, getObjectTypeCodec } from './codecNames';
import { findBox, parseBoxes } from './isoBoxes';

const VIDEO_FIELD_BYTES = 78;
const SUBTITLE_FIELD_BYTES = 8;
/** Indexed by the QuickTime sound description version. */
const AUDIO_FIELD_BYTES = [28, 44, 64];
const CHANNELS_BY_AC3_MODE = [2, 1, 2, 3, 3, 4, 4, 5];
const CHANNELS_BY_AAC_CONFIGURATION = { 1: 1, 2: 2, 3: 3, 4: 4, 5: 5, 6: 6, 7: 8, 11: 7, 12: 8, 14: 8 };
const DECODER_CONFIG_FIELD_BYTES = 13;
const AAC_EXPLICIT_FREQUENCY = 15;

/** Returns the offset of the payload of the MPEG-4 descriptor at `offset`. */
function skipDescriptorHeader(bytes, offset) {
  let index = offset + 1;
  while (bytes[index] & 0x80) index += 1;
  return index + 1;
}

/** Parses `esds` (ISO/IEC 14496-1) into the codec and the decoder-specific bytes. */
function parseStreamDescriptor(payload) {
  let offset = skipDescriptorHeader(payload, 4) + 2;
  const flags = readUint(payload, offset, 1);
  offset += 1;
  if (flags & 0x80) offset += 2;
  if (flags & 0x40) offset += 1 + readUint(payload, offset, 1);
  if (flags & 0x20) offset += 2;
  offset = skipDescriptorHeader(payload, offset);
  return {
    codec: getObjectTypeCodec(payload[offset]),
    decoderConfig: payload.subarray(skipDescriptorHeader(payload, offset + DECODER_CONFIG_FIELD_BYTES)),
  };
}

function getCodec(entry, boxes) {
  const descriptor = findBox(boxes, 'esds');
  return descriptor ? parseStreamDescriptor(descriptor.payload).codec : getFourCcCodec(entry.type);
}

function getAacChannelCount(config) {
  const frequencyIndex = ((config[0] & 0x07) << 1) | (config[1] >> 7);
  const channelByte = frequencyIndex === AAC_EXPLICIT_FREQUENCY ? config[4] : config[1];
  return CHANNELS_BY_AAC_CONFIGURATION[(channelByte >> 3) & 0x0f];
}

/** `modeBits` holds the three bits of `acmod` and then `lfeon` (ETSI TS 102 366). */
function getAc3ChannelCount(modeBits) {
  return CHANNELS_BY_AC3_MODE[(modeBits >> 1) & 0x07] + (modeBits & 1);
}

/** Muxers write 2 in the sample entry whatever the layout, so the codec's own box takes precedence. */
function getCodecChannelCount(codec, boxes) {
  for (const { type, payload } of boxes) {
    if (type === 'dac3') return getAc3ChannelCount(readUint(payload, 1, 1) >> 2);
    if (type === 'dec3') return getAc3ChannelCount(readUint(payload, 3, 1));
    if (type === 'esds' && codec === 'aac')
      return getAacChannelCount(parseStreamDescriptor(payload).decoderConfig);
  }
  return undefined;
}

function getTransferCode(boxes) {
  for (const { type, payload } of boxes) {
    if (type === 'colr' && readFourCc(payload, 0).startsWith('ncl')) return readUint(payload, 6, 2);
    if (type === 'vpcC' && payload[0] === 1) return readUint(payload, 8, 1);
  }
  return undefined;
}

function parseVideoEntry(entry) {
  const boxes = parseBoxes(entry.payload, VIDEO_FIELD_BYTES);
  return {
    codec: getCodec(entry, boxes),
    width: readUint(entry.payload, 24, 2),
    height: readUint(entry.payload, 26, 2),
    hdrTransfer: getHdrTransfer(getTransferCode(boxes)),
  };
}

function parseAudioEntry(entry) {
  const version = readUint(entry.payload, 8, 2);
  // QuickTime nests the codec's boxes in `wave`.
  const boxes = parseBoxes(entry.payload, AUDIO_FIELD_BYTES[version] ?? AUDIO_FIELD_BYTES[0]).flatMap(
    (box) => (box.type === 'wave' ? parseBoxes(box.payload) : box),
  );
  const codec = getCodec(entry, boxes);
  const entryChannelCount = version === 2 ? readUint(entry.payload, 40, 4) : readUint(entry.payload, 16, 2);
  return { codec, channels: getCodecChannelCount(codec, boxes) ?? entryChannelCount };
}

/** Parses the first sample entry in the payload of `stsd`, for a track of `trackType`. */
export function parseSampleDescription(payload, trackType) {
  const [entry] = parseBoxes(payload, 8);
  if (!entry) return { codec: null, channels: 0 };
  if (trackType === 'video') return parseVideoEntry(entry);
  if (trackType === 'audio') return parseAudioEntry(entry);
  return { codec: getCodec(entry, parseBoxes(entry.payload, SUBTITLE_FIELD_BYTES)) };
}
