import { getThumbnailAsync } from 'expo-video-thumbnails';

const JPEG_QUALITY = 0.9;

/** @returns {import('../../services/scan/scanAdapters').FrameExtractor} */
export function createFrameExtractor() {
  return {
    async extractFrame({ uri, headers, timeSec }) {
      // iOS takes `time` as an integer.
      const options = { time: Math.round(timeSec * 1000), quality: JPEG_QUALITY, headers: headers ?? {} };
      // Neither platform tells an undecodable video from another failure.
      const frame = await getThumbnailAsync(uri, options).catch(() => null);
      return frame?.uri ?? null;
    },
  };
}
