import { useStore } from 'zustand';

import { useNow } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { describeSync } from './accountWording';

/** Returns the `SyncState`, with `syncEnabled`, `now` and its `summary` in the viewer's words. */
export function useSyncSummary() {
  const { sync, connectivity } = useServices();
  const syncState = useStore(sync.store);
  const isConnected = useStore(connectivity.store, (state) => state.isConnected);
  const syncEnabled = useSettings((settings) => settings.syncEnabled);
  const state = { ...syncState, syncEnabled, isConnected, now: useNow() };
  return { ...state, summary: describeSync(state) };
}
