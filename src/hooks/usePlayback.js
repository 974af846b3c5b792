import { useStore } from 'zustand';

import { useServices } from './useServices';

/** Returns `selector(playbackState)` and re-renders only when that value changes. */
export function usePlayback(selector) {
  return useStore(useServices().playback.store, selector);
}

/** Returns `selector(playerWindowState)` and re-renders only when that value changes. */
export function usePlayerWindow(selector) {
  return useStore(useServices().playerWindow.store, selector);
}
