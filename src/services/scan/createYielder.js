/** Half a frame at 60 Hz, which leaves the other half for input and rendering. */
const TIME_SLICE_MS = 8;

/**
 * Creates a function for long loops to await. Resolved promises alone never let the event loop
 * run, so once a time slice is spent, every caller waits for the same timer.
 *
 * @returns {() => Promise<void>|null}
 */
export function createYielder() {
  let sliceStartedAt = performance.now();
  let pause = null;

  return function yieldIfDue() {
    if (!pause && performance.now() - sliceStartedAt >= TIME_SLICE_MS) {
      pause = new Promise((resolve) => setTimeout(resolve, 0)).then(() => {
        sliceStartedAt = performance.now();
        pause = null;
      });
    }
    return pause;
  };
}
