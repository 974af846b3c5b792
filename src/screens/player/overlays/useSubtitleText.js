import { useEffect, useState } from 'react';

import { getEffectiveSpeed } from '../../../domain/playback/speeds';
import { useServices } from '../../../hooks/useServices';

const REFRESH_INTERVAL_MS = 60;
const MAX_EXTRAPOLATION_MS = 600;

/**
 * Returns the text of the selected subtitle file at the current position. Players report their position only
 * four times a second, so the position is extrapolated between reports.
 */
export function useSubtitleText(findSubtitleText) {
  const { playback, clock } = useServices();
  const [text, setText] = useState('');

  useEffect(() => {
    let reportTimeMs = clock.now();
    let shownText = null;

    function refreshText() {
      const state = playback.store.getState();
      const isAdvancing = state.status === 'ready' && state.isPlaying && !state.isBuffering;
      const elapsedMs = isAdvancing ? Math.min(MAX_EXTRAPOLATION_MS, clock.now() - reportTimeMs) : 0;
      const positionSec = state.positionSec + (elapsedMs / 1000) * getEffectiveSpeed(state);
      const nextText = findSubtitleText(positionSec - state.subtitleDelaySec);
      if (nextText !== shownText) setText(nextText);
      shownText = nextText;
    }

    const unsubscribe = playback.store.subscribe((state, previousState) => {
      if (state.positionSec !== previousState.positionSec || !previousState.isPlaying)
        reportTimeMs = clock.now();
      refreshText();
    });
    const intervalId = setInterval(refreshText, REFRESH_INTERVAL_MS);
    return () => {
      unsubscribe();
      clearInterval(intervalId);
    };
  }, [findSubtitleText, playback, clock]);

  return text;
}
