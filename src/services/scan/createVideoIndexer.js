import { createWorkQueue } from './createWorkQueue';

/** Phones open five or six connections to a host, and each file starts with two reads. */
const FILE_CONCURRENCY = 8;
const MAX_BATCH_SIZE = 50;
/** On a slow source, items still appear at this interval. */
const MAX_BATCH_AGE_MS = 500;

/** Identifies and probes the videos that are pushed to it, and stores them in batches. */
export function createVideoIndexer({ sourceId, reader, catalog, tally, controller, yieldIfDue }) {
  let batch = [];
  let storedAt = performance.now();

  async function storeBatch() {
    const entries = batch;
    batch = [];
    storedAt = performance.now();
    if (entries.length === 0) return;
    const results = await catalog.addFiles(entries);
    results.forEach(({ titleId }, index) => titleId === null && tally.skip(entries[index], 'excluded'));
    tally.countStored(results);
  }

  async function indexVideo(video) {
    await yieldIfDue();
    try {
      const inspection = await reader.inspectVideo(video);
      batch.push({ sourceId, ...video, ...inspection });
    } catch (error) {
      tally.skip(video, await reader.getSkipReason(error));
      tally.countFound({ foundCount: 0, doneCount: 1 });
    }
    if (batch.length >= MAX_BATCH_SIZE || performance.now() - storedAt >= MAX_BATCH_AGE_MS)
      await storeBatch();
  }

  const queue = createWorkQueue({ concurrency: FILE_CONCURRENCY, controller, processItem: indexVideo });

  return {
    push: queue.push,

    /** Stores what was read even after an abort, so that the next scan continues from there. */
    async drain() {
      const error = await queue.drain();
      await storeBatch();
      return error;
    },
  };
}
