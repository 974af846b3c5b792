import { useStore } from 'zustand';

import { useServices } from './useServices';

const selectWholeCast = (cast) => cast;

/** Returns the current cast, or the part that `selector` picks; null while nothing is cast. */
export function useCast(selector = selectWholeCast) {
  return useStore(useServices().casting.store, ({ cast }) => cast && selector(cast));
}
