/** Inverts `{ codecName: identifiers }` into a Map from identifier to codec name. */
function indexByIdentifier(identifiersByCodec) {
  return new Map(
    Object.entries(identifiersByCodec).flatMap(([codec, identifiers]) =>
      identifiers.map((identifier) => [identifier, codec]),
    ),
  );
}

const CODEC_BY_FOUR_CC = indexByIdentifier({
  h264: ['avc1', 'avc3', 'h264', 'x264', 'dva1', 'dvav'],
  hevc: ['hvc1', 'hev1', 'hevc', 'h265', 'dvh1', 'dvhe'],
  vvc: ['vvc1', 'vvi1'],
  av1: ['av01'],
  vp8: ['vp08', 'vp80'],
  vp9: ['vp09', 'vp90'],
  mpeg4: ['mp4v', 'xvid', 'divx', 'dx50', 'fmp4'],
  msmpeg4v2: ['mp42'],
  msmpeg4v3: ['div3', 'mp43'],
  mpeg2video: ['mpg2', 'm2v1'],
  h263: ['s263', 'h263'],
  vc1: ['wvc1', 'vc-1'],
  wmv3: ['wmv3'],
  mjpeg: ['mjpg', 'jpeg', 'mjpa'],
  prores: ['apco', 'apcs', 'apcn', 'apch', 'ap4h', 'ap4x'],
  dvvideo: ['dvsd', 'dvc ', 'dvcp'],
  cinepak: ['cvid'],
  ffv1: ['ffv1'],
  rawvideo: ['\0\0\0\0'],
  msrle: ['\x01\0\0\0', '\x02\0\0\0', 'mrle'],
  aac: ['mp4a'],
  mp3: ['.mp3'],
  ac3: ['ac-3'],
  eac3: ['ec-3'],
  dts: ['dtsc', 'dtsh', 'dtsl', 'dtse'],
  truehd: ['mlpa'],
  opus: ['opus'],
  flac: ['flac'],
  alac: ['alac'],
  amr_nb: ['samr'],
  pcm_s16le: ['sowt'],
  pcm_s16be: ['twos'],
  mov_text: ['tx3g', 'text'],
  webvtt: ['wvtt'],
  ttml: ['stpp'],
  eia_608: ['c608'],
});

const CODEC_BY_OBJECT_TYPE = indexByIdentifier({
  mpeg4: [0x20],
  aac: [0x40, 0x66, 0x67, 0x68],
  mpeg2video: [0x60, 0x61, 0x62, 0x63, 0x64, 0x65],
  mp3: [0x69, 0x6b],
  mpeg1video: [0x6a],
  mjpeg: [0x6c],
  dts: [0xa9],
  vorbis: [0xdd],
  dvd_subtitle: [0xe0],
});

const CODEC_BY_WAVE_FORMAT = indexByIdentifier({
  adpcm_ms: [0x02],
  pcm_alaw: [0x06],
  pcm_mulaw: [0x07],
  adpcm_ima_wav: [0x11],
  mp2: [0x50],
  mp3: [0x55],
  aac: [0xff, 0x706d],
  wmav2: [0x161],
  ac3: [0x2000],
  dts: [0x2001],
});
const WAVE_FORMAT_PCM = 1;

const CODEC_BY_MATROSKA_ID = indexByIdentifier({
  h264: ['V_MPEG4/ISO/AVC'],
  hevc: ['V_MPEGH/ISO/HEVC'],
  av1: ['V_AV1'],
  vp8: ['V_VP8'],
  vp9: ['V_VP9'],
  mpeg4: ['V_MPEG4/ISO/ASP', 'V_MPEG4/ISO/SP', 'V_MPEG4/ISO/AP'],
  msmpeg4v3: ['V_MPEG4/MS/V3'],
  mpeg1video: ['V_MPEG1'],
  mpeg2video: ['V_MPEG2'],
  mjpeg: ['V_MJPEG'],
  prores: ['V_PRORES'],
  theora: ['V_THEORA'],
  ffv1: ['V_FFV1'],
  aac: ['A_AAC', 'A_AAC/MPEG2/LC', 'A_AAC/MPEG4/LC', 'A_AAC/MPEG4/LC/SBR'],
  ac3: ['A_AC3'],
  eac3: ['A_EAC3'],
  dts: ['A_DTS'],
  truehd: ['A_TRUEHD'],
  mp2: ['A_MPEG/L2'],
  mp3: ['A_MPEG/L3'],
  opus: ['A_OPUS'],
  vorbis: ['A_VORBIS'],
  flac: ['A_FLAC'],
  alac: ['A_ALAC'],
  subrip: ['S_TEXT/UTF8'],
  ass: ['S_TEXT/ASS', 'S_TEXT/SSA', 'S_ASS', 'S_SSA'],
  webvtt: ['S_TEXT/WEBVTT', 'D_WEBVTT/SUBTITLES'],
  hdmv_pgs_subtitle: ['S_HDMV/PGS'],
  dvd_subtitle: ['S_VOBSUB'],
  dvb_subtitle: ['S_DVBSUB'],
});

/** Transfer characteristics of ITU-T H.273. */
const HDR_TRANSFER_BY_CODE = { 16: 'smpte2084', 18: 'arib-std-b67' };

/** Returns the codec of an ISO BMFF sample entry type or an AVI compression code, or null. */
export function getFourCcCodec(fourCc) {
  return CODEC_BY_FOUR_CC.get(fourCc.toLowerCase()) ?? null;
}

/** Returns the codec of an MPEG-4 object type indication, or null. */
export function getObjectTypeCodec(objectType) {
  return CODEC_BY_OBJECT_TYPE.get(objectType) ?? null;
}

/** Returns the codec of little-endian integer PCM. */
export function getPcmCodec(bitsPerSample) {
  return bitsPerSample === 8 ? 'pcm_u8' : `pcm_s${bitsPerSample}le`;
}

/** Returns the codec of a WAVEFORMATEX format tag, or null. */
export function getWaveFormatCodec(formatTag, bitsPerSample) {
  if (formatTag === WAVE_FORMAT_PCM) return getPcmCodec(bitsPerSample);
  return CODEC_BY_WAVE_FORMAT.get(formatTag) ?? null;
}

/** Returns the codec of a Matroska CodecID, or null. */
export function getMatroskaCodec(codecId) {
  return CODEC_BY_MATROSKA_ID.get(codecId) ?? null;
}

/** Returns the name of an HDR transfer function, or null for any other `transferCode`. */
export function getHdrTransfer(transferCode) {
  return HDR_TRANSFER_BY_CODE[transferCode] ?? null;
}
