import { useEffect, useEffectEvent, useState } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const OPEN_DURATION_MS = 260;
const CLOSE_DURATION_MS = 180;

/**
 * Keeps a sheet mounted until its closing animation ends, then calls `onClosed`.
 * `progress` runs from 0 (hidden) to 1 (shown).
 */
export function useSheetPresence(isOpen, onClosed) {
  const progress = useSharedValue(0);
  const [phase, setPhase] = useState('initial');
  if (isOpen && phase !== 'mounted') setPhase('mounted');
  const isMounted = phase === 'mounted';
  const notifyClosed = useEffectEvent(() => onClosed?.());

  useEffect(() => {
    if (isOpen) {
      progress.set(withTiming(1, { duration: OPEN_DURATION_MS }));
    } else if (isMounted) {
      progress.set(
        withTiming(0, { duration: CLOSE_DURATION_MS }, (isFinished) => {
          if (isFinished) scheduleOnRN(setPhase, 'closed');
        }),
      );
    }
  }, [isOpen, isMounted, progress]);

  useEffect(() => {
    if (phase !== 'closed') return undefined;
    // iOS cannot present a picker or another modal in the frame in which this one is dismissed.
    const frameId = requestAnimationFrame(() => notifyClosed());
    return () => cancelAnimationFrame(frameId);
  }, [phase]);

  return { isMounted, progress };
}
