import { runInBackground } from '../backgroundTasks';

/** Collects the many changes of a scan into few updates, and keeps the first update away from the launch. */
const UPDATE_DELAY_MS = 3000;

/** Decides when Spotlight and the shortcuts are brought up to date. */
export function createSystemUpdates({ spotlightIndex, titleSuggestions, changes, settings, appState }) {
  let timer = null;
  let unsubscribers = [];

  function cancelScheduledUpdate() {
    clearTimeout(timer);
    timer = null;
  }

  function updateNow() {
    cancelScheduledUpdate();
    runInBackground(titleSuggestions.update());
    runInBackground(spotlightIndex.update());
  }

  function scheduleUpdate() {
    timer ??= setTimeout(updateNow, UPDATE_DELAY_MS);
  }

  return {
    start() {
      unsubscribers = [
        changes.subscribe((topic) => topic === 'library' && scheduleUpdate()),
        settings.watch('systemSearchEnabled', updateNow),
        // A timer does not fire in a suspended app, and the home screen is where shortcuts are seen.
        appState.subscribe((isForeground) => (isForeground ? scheduleUpdate() : updateNow())),
      ];
      scheduleUpdate();
    },

    stop() {
      for (const unsubscribe of unsubscribers) unsubscribe();
      cancelScheduledUpdate();
    },
  };
}
