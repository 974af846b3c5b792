import { groupByKeys } from '../../domain/library/segments';
import { summarizeTitle } from '../../domain/library/summarizeTitle';
import { getTitleProgress } from '../../domain/library/titleProgress';
import { runInBackground } from '../backgroundTasks';
import { listMisclassifiedExtras } from '../database/repositories/mediaFileRepository';
import { listTitleFiles } from '../database/repositories/titleFileRepository';
import {
  incrementCatalogRevisions,
  listTitleHeaders,
  listWatchedTitleIds,
  updateTitle,
} from '../database/repositories/titleRepository';
import { listListEntriesOfTitles } from '../database/repositories/viewingRepository';

const groupByTitle = (records) => groupByKeys(records, ({ titleId }) => [titleId]);

/** Keeps the derived columns of `titles` current. Call it in the transaction that changes what they derive from. */
export function createTitleSummaries({ database, settings, changes }) {
  const getOptions = () => ({ resumeThresholdSec: settings.store.getState().resumeThresholdSec });
  let unsubscribe = null;

  /** After playback states or list entries changed. */
  async function refreshViewing(transaction, titleIds) {
    if (titleIds.length === 0) return;
    const filesByTitle = groupByTitle(await listTitleFiles(transaction, titleIds));
    const entriesByTitle = groupByTitle(await listListEntriesOfTitles(transaction, titleIds));
    for (const title of await listTitleHeaders(transaction, titleIds)) {
      const summary = summarizeTitle(
        title,
        filesByTitle.get(title.id) ?? [],
        entriesByTitle.get(title.id) ?? [],
        getOptions(),
      );
      await updateTitle(transaction, title.id, summary);
    }
  }

  /** After files, locations, links or metadata changed. */
  async function refreshCatalog(transaction, titleIds) {
    if (titleIds.length === 0) return;
    await refreshViewing(transaction, titleIds);
    const extras = await listMisclassifiedExtras(transaction);
    for (const { titleId, kind } of extras) await updateTitle(transaction, titleId, { kind });
    const extraTitleIds = extras.map(({ titleId }) => titleId);
    await refreshViewing(transaction, extraTitleIds);
    await incrementCatalogRevisions(transaction, [...titleIds, ...extraTitleIds]);
  }

  async function refreshWatchedTitles() {
    await database.transaction(async (transaction) =>
      refreshViewing(transaction, await listWatchedTitleIds(transaction)),
    );
    changes.emit('library');
  }

  return {
    getOptions,
    refreshViewing,
    refreshCatalog,

    /** Resolves to all files of the title and their `TitleProgress`. */
    async loadProgress(executor, title) {
      const files = await listTitleFiles(executor, [title.id]);
      return { files, progress: getTitleProgress(title.kind, files, getOptions()) };
    },

    start() {
      unsubscribe = settings.watch('resumeThresholdSec', () => runInBackground(refreshWatchedTitles()));
    },

    stop: () => unsubscribe?.(),
  };
}
