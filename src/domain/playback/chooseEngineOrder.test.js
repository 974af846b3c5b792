import { chooseEngineOrder } from './chooseEngineOrder';

const createMediaInfo = (container, videoCodec, ...audioCodecs) => ({
  container,
  videoCodec,
  audioTracks: audioCodecs.map((codec) => ({ codec })),
});

it.each([
  ['ios', createMediaInfo('mp4', 'hevc', 'eac3')],
  ['android', createMediaInfo('mkv', 'h264', 'aac')],
  ['android', createMediaInfo('webm', 'vp9', 'opus')],
  ['ios', {}],
])('tries the system player first on %s for %j', (platformName, mediaInfo) => {
  expect(chooseEngineOrder(platformName, mediaInfo)).toEqual(['system', 'libVlc']);
});

it.each([
  ['ios', createMediaInfo('mkv', 'h264', 'aac')],
  ['ios', createMediaInfo('avi', 'mpeg4', 'mp3')],
  ['ios', createMediaInfo('mp4', 'vp9', 'aac')],
  ['android', createMediaInfo('mkv', 'h264', 'aac', 'dts')],
  ['android', createMediaInfo('mp4', 'h264', 'ac3')],
  ['android', createMediaInfo('wmv', null)],
])('tries libVLC first on %s for %j', (platformName, mediaInfo) => {
  expect(chooseEngineOrder(platformName, mediaInfo)).toEqual(['libVlc', 'system']);
});
