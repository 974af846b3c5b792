import { createStore } from 'zustand/vanilla';

import { createSearchDocument } from '../../domain/search/searchDocument';
import { createSingleFlight, runInBackground } from '../backgroundTasks';
import { listStaleTitleRowIds, replaceSearchDocuments } from '../database/repositories/searchIndexRepository';
import { createYielder } from '../scan/createYielder';
import { loadSearchableTitles } from './loadSearchableTitles';

const BATCH_SIZE = 100;

/** Brings the search index up to date with the titles that triggers have queued. */
export function createSearchIndex({ database, changes }) {
  const store = createStore(() => ({ isCatchingUp: false }));

  /** Resolves to true if more titles may be queued. A batch and its removal from the queue commit together. */
  async function indexBatch() {
    if ((await listStaleTitleRowIds(database, 1)).length === 0) return false;
    return database.transaction(async (transaction) => {
      const rowIds = await listStaleTitleRowIds(transaction, BATCH_SIZE);
      const titles = await loadSearchableTitles(transaction, rowIds);
      await replaceSearchDocuments(transaction, rowIds, titles.map(createSearchDocument));
      return rowIds.length === BATCH_SIZE;
    });
  }

  const indexAll = createSingleFlight(async () => {
    const yieldIfDue = createYielder();
    while (await indexBatch()) await yieldIfDue();
  });

  async function catchUp() {
    store.setState({ isCatchingUp: true });
    try {
      await indexAll();
      changes.emit('library');
    } finally {
      store.setState({ isCatchingUp: false });
    }
  }

  return {
    /** `isCatchingUp` is true while searches answer from an index that lacks recent changes. */
    store,

    /** Resolves once the index is current. */
    indexAll,

    /** Call it before a read. It waits for one batch; a longer queue is indexed in the background. */
    async prepareRead() {
      if (!store.getState().isCatchingUp && (await indexBatch())) runInBackground(catchUp());
    },
  };
}
