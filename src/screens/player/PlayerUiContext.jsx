import { createContext, useContext, useEffect, useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { createStore, useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';

/**
 * @typedef {object} PlayerUiState
 * @property {boolean} areControlsRequested Toggled by a tap, and cleared by the hide timeout.
 * @property {number} interactionCount Each change restarts the hide timeout.
 * @property {boolean} isLocked
 * @property {'speed' | 'aspect' | 'tracks' | 'chapters' | 'episodes' | 'cast' | null} openSheet
 * @property {'scrub' | 'brightness' | 'volume' | null} dragKind
 * @property {number | null} scrubSec The whole second under the finger while scrubbing.
 * @property {number | null} seekOffsetSec The total of the current run of double taps.
 */
const INITIAL_STATE = {
  areControlsRequested: true,
  interactionCount: 0,
  isLocked: false,
  openSheet: null,
  dragKind: null,
  scrubSec: null,
  seekOffsetSec: null,
};

const PlayerUiContext = createContext(null);

/** Provides the full-screen Player's own state, and the shared values that gestures change on the UI thread. */
export function PlayerUiProvider({ children }) {
  const { playback } = useServices();
  const positionSec = useSharedValue(playback.store.getState().positionSec);
  const scrubSec = useSharedValue(null);
  const brightness = useSharedValue(0);
  const volume = useSharedValue(0);

  useEffect(() => {
    positionSec.set(playback.store.getState().positionSec);
    return playback.store.subscribe((state) => positionSec.set(state.positionSec));
  }, [playback, positionSec]);

  const store = useMemo(() => createStore(() => INITIAL_STATE), []);
  const value = useMemo(
    () => ({ store, sharedValues: { positionSec, scrubSec, brightness, volume } }),
    [store, positionSec, scrubSec, brightness, volume],
  );
  return <PlayerUiContext value={value}>{children}</PlayerUiContext>;
}

/** Returns `{ store, sharedValues }`. It never causes a re-render. */
export function usePlayerUi() {
  return useContext(PlayerUiContext);
}

/** Returns `selector(playerUiState)` and re-renders only when that value changes. */
export function usePlayerUiState(selector) {
  return useStore(usePlayerUi().store, selector);
}
