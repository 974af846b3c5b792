function waitForAbort(signal) {
  return new Promise((resolve) => signal.addEventListener('abort', resolve));
}

/** The work that the system runs now and then while the app is closed. */
export function createBackgroundRefresh({ backgroundScheduler, sync, scanner, metadata, downloads }) {
  async function runSteps(signal) {
    const steps = [
      () => sync.syncNow(),
      // Repeating a rejected password every few hours can get the device blocked by the server.
      () => scanner.scanAllSources({ signal, isDue: ({ status }) => status !== 'authExpired' }),
      () => metadata.processLookups(),
      () => downloads.refreshQueue(),
    ];
    const errors = [];
    for (const runStep of steps) {
      if (!signal.aborted) await runStep().catch((error) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
  }

  /** Resolves when all is done or `signal` aborts. A step that fails rejects it, after the other steps have run. */
  function runRefresh(signal) {
    return Promise.race([waitForAbort(signal), runSteps(signal)]);
  }

  return {
    runRefresh,

    /** For the entry point to call as the bundle loads: the system can start the app without its UI. */
    defineTask(openLibrary) {
      backgroundScheduler.defineTask(async (signal) => {
        await openLibrary();
        await runRefresh(signal);
      });
    },

    start: () => backgroundScheduler.scheduleTask(),
  };
}
