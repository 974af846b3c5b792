import { useStore } from 'zustand';

import { useScreenQuery } from './useScreenQuery';
import { useServices } from './useServices';

/** Returns the query of all sources, with their counts and last scan reports. */
export function useSources() {
  const { sources } = useServices();
  return useScreenQuery({ queryKey: ['sources', 'summaries'], queryFn: () => sources.listSummaries() });
}

/** Returns the live progress of the source's scan, or undefined while it is not being scanned. */
export function useScanProgress(sourceId) {
  return useStore(useServices().scanner.store, (state) => state.progressBySourceId[sourceId]);
}
