import { createSingleFlight, runInBackground } from '../backgroundTasks';
import { listCollections, updateCollection } from '../database/repositories/collectionRepository';
import { countMatchingTitles, listMatchingTitles } from '../database/repositories/searchRepository';

const COVER_COUNT = 3;
const COVER_CANDIDATE_COUNT = 12;
/** A scan emits changes faster than this, so indexing waits for its pauses and its end. */
const IDLE_DELAY_MS = 500;

/** Keeps the search index, and with it each collection's stored count and covers, current in the background. */
export function createCollectionPreviews({ database, searchIndex, changes, clock, appState }) {
  let unsubscribers = [];
  let idleTimer = null;

  /** Resolves to the `titleCount` and `coverTitleIds` of a collection. */
  async function evaluateCollection({ criteria, sort }) {
    const search = { criteria, nowMs: clock.now() };
    const candidates = await listMatchingTitles(database, search, {
      sort,
      offset: 0,
      limit: COVER_CANDIDATE_COUNT,
    });
    const covers = [
      ...candidates.filter(({ poster }) => poster),
      ...candidates.filter(({ poster }) => !poster),
    ].slice(0, COVER_COUNT);
    return {
      titleCount: await countMatchingTitles(database, search),
      coverTitleIds: covers.map(({ id }) => id),
    };
  }

  const refreshPreviews = createSingleFlight(async () => {
    await searchIndex.indexAll();
    for (const collection of await listCollections(database)) {
      const preview = await evaluateCollection(collection);
      const isUnchanged =
        preview.titleCount === collection.titleCount &&
        preview.coverTitleIds.join() === collection.coverTitleIds.join();
      if (!isUnchanged) await updateCollection(database, collection.id, preview);
    }
    changes.emit('collections');
  });

  function scheduleRefresh() {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => runInBackground(refreshPreviews()), IDLE_DELAY_MS);
  }

  return {
    evaluateCollection,

    /** Resolves once the index and every preview are current. */
    refreshPreviews,

    start() {
      unsubscribers = [
        changes.subscribe((topic) => topic === 'library' && scheduleRefresh()),
        // Filters such as "Past week" change with time alone.
        appState.subscribe((isForeground) => isForeground && scheduleRefresh()),
      ];
      runInBackground(refreshPreviews());
    },

    stop() {
      for (const unsubscribe of unsubscribers.splice(0)) unsubscribe();
      clearTimeout(idleTimer);
    },
  };
}
