import { isPictureInPictureSupported, VideoView } from 'expo-video';
import { Platform } from 'react-native';

import { createExpoVideoPlayer } from './createExpoVideoPlayer';

/** The view outlives its player, so picture in picture continues into the next episode. */
function ExpoVideoSurface({ player, contentFit, width, height }) {
  return (
    <VideoView
      player={null}
      {...player?.viewProps}
      style={{ width, height }}
      contentFit={contentFit}
      nativeControls={false}
      allowsPictureInPicture
      allowsVideoFrameAnalysis={false}
    />
  );
}

/**
 * The system's player: hardware decoding, HDR, picture in picture and AirPlay.
 *
 * @returns {import('../../services/playback/PlayerEngine').PlayerEngine}
 */
export function createExpoVideoEngine({ supportsPictureInPicture } = {}) {
  return {
    name: 'system',
    capabilities: {
      // Android throws if there is no activity, as when the system starts the app for a background task.
      get pictureInPicture() {
        return supportsPictureInPicture ?? isPictureInPictureSupported();
      },
      scrubPreviews: true,
      externalPlayback: Platform.OS === 'ios',
      requestHeaders: true,
      contentUris: true,
    },
    createPlayer: createExpoVideoPlayer,
    Surface: ExpoVideoSurface,
  };
}
