import { useEffect, useState } from 'react';

import { usePlayback } from '../../hooks/usePlayback';

/** Every seek buffers for a moment, which should not flash a spinner. */
const SPINNER_DELAY_MS = 400;

/** Tells whether playback has been loading or buffering for long enough to show it. */
export function useIsWaiting() {
  const isStalled = usePlayback(
    (state) => state.status === 'loading' || (state.isBuffering && state.isPlaying),
  );
  const [isWaiting, setIsWaiting] = useState(false);
  useEffect(() => {
    if (!isStalled) return undefined;
    const timeoutId = setTimeout(() => setIsWaiting(true), SPINNER_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      setIsWaiting(false);
    };
  }, [isStalled]);
  return isWaiting;
}
