/** Logs the failure of a promise that nobody awaits. Work that a closing database cut off is no failure. */
export function runInBackground(promise) {
  promise.catch((error) => {
    if (error.code !== 'databaseClosed') console.error(error);
  });
}

/**
 * Wraps `task` so that runs never overlap. Calls during a run share one further run, so each caller's promise
 * settles only after a run that began after its call.
 */
export function createSingleFlight(task) {
  let currentRun = null;
  let nextRun = null;

  function requestRun() {
    if (!currentRun) {
      currentRun = task().finally(() => {
        currentRun = null;
      });
      return currentRun;
    }
    const startNextRun = () => {
      nextRun = null;
      return requestRun();
    };
    nextRun ??= currentRun.then(startNextRun, startNextRun);
    return nextRun;
  }
  return requestRun;
}
