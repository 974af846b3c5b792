import { useState } from 'react';
import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Follows an animated list on the UI thread, and re-renders only when it crosses `threshold` points. */
export function useScrollPosition(threshold) {
  const scrollY = useSharedValue(0);
  const [isPastThreshold, setIsPastThreshold] = useState(false);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    const isPast = contentOffset.y > threshold;
    if (isPast !== isPastThreshold) scheduleOnRN(setIsPastThreshold, isPast);
    scrollY.set(contentOffset.y);
  });
  return { scrollY, onScroll, isPastThreshold };
}
