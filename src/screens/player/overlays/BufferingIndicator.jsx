import { ActivityIndicator, View } from 'react-native';

import { useIsWaiting } from '../useIsWaiting';
import { useVideoFrame } from '../useVideoFrame';

/** A spinner in the middle of the picture while the video loads or buffers. */
export function BufferingIndicator({ isVisible }) {
  const isWaiting = useIsWaiting();
  const { left, top, width, height } = useVideoFrame();
  if (!isWaiting || !isVisible) return null;
  return (
    <View
      pointerEvents="none"
      className="absolute items-center justify-center"
      style={{ left, top, width, height }}
    >
      <View className="h-[76px] w-[76px] items-center justify-center rounded-full bg-black/60">
        <ActivityIndicator aria-label="Loading" size="large" color="white" />
      </View>
    </View>
  );
}
