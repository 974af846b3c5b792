import { LibVlcPlayerView } from 'expo-libvlc-player';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { computePictureScale } from '../../domain/playback/videoFrame';
import { createLibVlcPlayer } from './createLibVlcPlayer';

function LibVlcVideo({ player, contentFit, width, height }) {
  const { viewRef, viewStore, viewEventHandlers } = player;
  const { pictureAspectRatio, ...viewProps } = useStore(viewStore);
  // libVLC always letterboxes and has no crop mode, so the other modes scale its view.
  const { scaleX, scaleY } = computePictureScale({
    contentFit,
    aspectRatio: pictureAspectRatio,
    width,
    height,
  });
  return (
    <LibVlcPlayerView
      ref={viewRef}
      style={{ width, height, transform: [{ scaleX }, { scaleY }] }}
      {...viewProps}
      {...viewEventHandlers}
    />
  );
}

function LibVlcSurface({ player, contentFit, width, height }) {
  return (
    <View style={{ width, height, overflow: 'hidden' }}>
      {player && (
        <LibVlcVideo
          key={player.viewKey}
          player={player}
          contentFit={contentFit}
          width={width}
          height={height}
        />
      )}
    </View>
  );
}

/**
 * libVLC, for the containers and codecs that the system's player lacks.
 *
 * @returns {import('../../services/playback/PlayerEngine').PlayerEngine}
 */
export function createLibVlcEngine() {
  let playerCount = 0;
  return {
    name: 'libVlc',
    capabilities: {
      pictureInPicture: false,
      scrubPreviews: false,
      externalPlayback: false,
      requestHeaders: false,
      contentUris: false,
    },
    createPlayer(options, listener) {
      // Each player gets a view of its own, so one file's late events never reach the next file's listener.
      playerCount += 1;
      return { ...createLibVlcPlayer(options, listener), viewKey: playerCount };
    },
    Surface: LibVlcSurface,
  };
}
