/**
 * Runs `processItem` on pushed items, oldest first and at most `concurrency` at once. A waiting item costs no promise,
 * so a queue of a whole library stays small. The first error aborts `controller`, which stops every queue that shares it.
 *
 * @template Item
 * @param {{ concurrency: number, controller: AbortController, processItem: (item: Item) => Promise<void> }} options
 */
export function createWorkQueue({ concurrency, controller, processItem }) {
  const items = [];
  const errors = [];
  let nextIndex = 0;
  let workerCount = 0;
  let notifyIdle = null;

  async function runWorker() {
    workerCount += 1;
    try {
      while (nextIndex < items.length && !controller.signal.aborted) {
        const item = items[nextIndex];
        items[nextIndex++] = null;
        await processItem(item);
      }
    } catch (error) {
      // Work that the abort itself cut off has not failed.
      if (!controller.signal.aborted) errors.push(error);
      controller.abort();
    }
    workerCount -= 1;
    if (workerCount === 0) notifyIdle?.();
  }

  return {
    /** @param {Item} item */
    push(item) {
      items.push(item);
      if (workerCount < concurrency) runWorker();
    },

    /** Resolves once no item is in progress, to the error that stopped this queue or to null. */
    async drain() {
      if (workerCount > 0) await new Promise((resolve) => (notifyIdle = resolve));
      return errors[0] ?? null;
    },
  };
}
