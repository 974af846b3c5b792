import { useEffect, useId } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

const queue = createStore(() => ({ sheetIds: [] }));

const enqueueSheet = (sheetId) => queue.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));

const dequeueSheet = (sheetId) =>
  queue.setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) }));

/**
 * Queues a mounted sheet and returns whether it may be presented. iOS presents one modal at a time and silently
 * drops a second, so a sheet waits until the earlier ones have left.
 */
export function useSheetQueue(isMounted) {
  const sheetId = useId();
  useEffect(() => {
    if (!isMounted) return undefined;
    enqueueSheet(sheetId);
    return () => {
      const isAnotherWaiting = queue.getState().sheetIds.length > 1;
      // The native dismissal ends in the next frame.
      if (isAnotherWaiting) requestAnimationFrame(() => dequeueSheet(sheetId));
      else dequeueSheet(sheetId);
    };
  }, [isMounted, sheetId]);
  return useStore(queue, ({ sheetIds }) => isMounted && (sheetIds.length === 0 || sheetIds[0] === sheetId));
}
