import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getChapterSegments } from '../../../domain/playback/chapters';
import { usePlayback } from '../../../hooks/usePlayback';
import { useTheme } from '../../../theme';
import { usePlayerUiState } from '../PlayerUiContext';

const THUMB_AREA_SIZE = 32;
const NO_CHAPTERS = [];

function Segment({ left, width, thumbX }) {
  const { colors } = useTheme();
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.max(-width, Math.min(0, thumbX.get() - left - width)) }],
  }));
  return (
    <View className="absolute h-1.5 overflow-hidden rounded-full bg-white/35" style={{ left, width }}>
      <Animated.View style={[{ flex: 1, backgroundColor: colors.accentText }, fillStyle]} />
    </View>
  );
}

/** The seek bar's segments and thumb. They follow `thumbX` on the UI thread, without re-rendering. */
export function SeekBarTrack({ thumbX, width, durationSec }) {
  const chapters = usePlayback((state) => state.playable?.chapters ?? NO_CHAPTERS);
  const isScrubbing = usePlayerUiState((state) => state.dragKind === 'scrub');
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: thumbX.get() - THUMB_AREA_SIZE / 2 }],
  }));
  return (
    <View pointerEvents="none" className="h-1.5 justify-center">
      {getChapterSegments({ chapters, durationSec, barWidth: width }).map((segment) => (
        <Segment key={segment.left} {...segment} thumbX={thumbX} />
      ))}
      <Animated.View
        style={[{ position: 'absolute', width: THUMB_AREA_SIZE, height: THUMB_AREA_SIZE }, thumbStyle]}
      >
        <View
          className={`flex-1 items-center justify-center rounded-full ${isScrubbing ? 'bg-accent-text/40' : ''}`}
        >
          <View className={`rounded-full bg-white ${isScrubbing ? 'h-5 w-5' : 'h-4 w-4'}`} />
        </View>
      </Animated.View>
    </View>
  );
}
