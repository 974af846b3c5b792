/**
 * What the system's player handles on each platform. Audio is listed strictly: with a codec that it lacks, the
 * player reports no error and plays in silence. A video codec that a device lacks does raise an error on Android.
 */
const SYSTEM_FORMATS = {
  ios: {
    containers: ['mp4', 'm4v', 'mov'],
    videoCodecs: ['h264', 'hevc', 'prores', 'mjpeg'],
    audioCodecs: ['aac', 'mp3', 'ac3', 'eac3', 'alac', 'flac', 'pcm_s16le', 'pcm_s16be', 'pcm_s24le'],
  },
  android: {
    containers: ['mp4', 'm4v', 'mov', 'mkv', 'webm'],
    videoCodecs: ['h264', 'hevc', 'vp8', 'vp9', 'av1'],
    audioCodecs: ['aac', 'mp3', 'opus', 'vorbis', 'flac', 'amr_nb', 'pcm_s16le', 'pcm_s24le'],
  },
};

/**
 * Returns the engine names in the order to try them. A value that the probe did not find counts as supported.
 *
 * @param {'ios' | 'android'} platformName
 * @param {{ container?: string, videoCodec?: string | null, audioTracks?: { codec: string | null }[] }} mediaInfo
 * @returns {('system' | 'libVlc')[]}
 */
export function chooseEngineOrder(platformName, { container, videoCodec, audioTracks = [] }) {
  const { containers, videoCodecs, audioCodecs } = SYSTEM_FORMATS[platformName];
  const isSupported = (supportedValues, value) => !value || supportedValues.includes(value);
  const suitsSystemPlayer =
    isSupported(containers, container) &&
    isSupported(videoCodecs, videoCodec) &&
    audioTracks.every((track) => isSupported(audioCodecs, track.codec));
  return suitsSystemPlayer ? ['system', 'libVlc'] : ['libVlc', 'system'];
}
