import { useRef } from 'react';

/** `closeAndRun(action)` calls `onClose`, and runs `action` when the sheet calls `onClosed`. */
export function useDeferredSheetAction(onClose) {
  const pendingAction = useRef(null);

  function closeAndRun(action) {
    pendingAction.current = action;
    onClose();
  }

  function onClosed() {
    pendingAction.current?.();
    pendingAction.current = null;
  }

  return { closeAndRun, onClosed };
}
