import { useStore } from 'zustand';

import { useServices } from './useServices';

/** Returns `selector(settings)` and re-renders when it changes. */
export function useSettings(selector) {
  return useStore(useServices().settings.store, selector);
}
