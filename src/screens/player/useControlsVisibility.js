import { useEffect } from 'react';

import { usePlayback } from '../../hooks/usePlayback';
import { usePlayerUi, usePlayerUiState } from './PlayerUiContext';

const HIDE_TIMEOUT_MS = 4000;

/** Tells whether the controls show. They hide 4 s after the last touch, but never while paused or under a screen reader. */
export function useControlsVisibility(isScreenReaderEnabled) {
  const { store } = usePlayerUi();
  const isRequested = usePlayerUiState((state) => state.areControlsRequested);
  const interactionCount = usePlayerUiState((state) => state.interactionCount);
  const isInUse = usePlayerUiState((state) => state.openSheet !== null || state.dragKind === 'scrub');
  const isPlaying = usePlayback((state) => state.isPlaying);
  const isReady = usePlayback((state) => state.status === 'ready');
  const isHeld = isInUse || isScreenReaderEnabled || !isReady;

  useEffect(() => {
    if (!isPlaying) store.setState({ areControlsRequested: true });
  }, [isPlaying, store]);

  useEffect(() => {
    if (!isRequested || isHeld || !isPlaying) return undefined;
    const timeoutId = setTimeout(() => store.setState({ areControlsRequested: false }), HIDE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isRequested, isHeld, isPlaying, interactionCount, store]);

  return isRequested || isHeld;
}
