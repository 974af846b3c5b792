import { StyleSheet, View } from 'react-native';

import { Artwork } from '../../components';
import { usePlayback, usePlayerWindow } from '../../hooks/usePlayback';
import { useVideoFrame } from './useVideoFrame';

/** Off screen, not transparent: Android's video surface ignores opacity. */
const HIDDEN_FRAME = { left: -200, top: 0, width: 160, height: 90 };
const MINI_RADIUS = 8;

/** The engine's view, with the artwork in its place until it has a picture. */
export function VideoLayer() {
  const engine = usePlayback((state) => state.engine);
  const player = usePlayback((state) => state.player);
  const playable = usePlayback((state) => state.playable);
  const status = usePlayback((state) => state.status);
  const isFullScreen = usePlayerWindow((state) => state.isFullScreen);
  const miniVideoFrame = usePlayerWindow((state) => state.miniVideoFrame);
  const fullScreenFrame = useVideoFrame();

  const visibleFrame = isFullScreen ? fullScreenFrame : miniVideoFrame;
  const { contentFit = 'cover', ...frame } = (status !== 'error' && visibleFrame) || HIDDEN_FRAME;
  const { width, height } = frame;
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute overflow-hidden bg-black"
      style={{ ...frame, borderRadius: isFullScreen ? 0 : MINI_RADIUS }}
    >
      {engine ? (
        <engine.Surface player={player} contentFit={contentFit} width={width} height={height} />
      ) : null}
      {playable && status !== 'ready' ? (
        <View style={StyleSheet.absoluteFill}>
          <Artwork
            uri={playable.artworkUri}
            name={playable.name}
            width={width}
            height={height}
            radius={0}
            hasName={false}
          />
        </View>
      ) : null}
    </View>
  );
}
