import pLimit from 'p-limit';
import { findMatch } from '../../domain/library/matching';
import { listStoredArtwork } from '../../domain/library/metadataLayers';
import { createSingleFlight, runInBackground } from '../backgroundTasks';
import { listLookups, queueProviderLookupsOfAllTitles } from '../database/repositories/metadataRepository';
import { deleteLookups, listDescribedTitleIds } from '../database/repositories/lookupRepository';
import { findTitleHeader, listTitleHeaders } from '../database/repositories/titleRepository';
import { createYielder } from '../scan/createYielder';

const BATCH_SIZE = 25;
/** Local lookups wait on a round trip for each sidecar, and each may hold one decoded image. */
const CONCURRENCY_BY_ORIGIN = { local: 3, provider: 1 };
const RETRY_DELAY_MS = 60_000;

/** A lookup stays queued after any failure. These are expected, so they are not logged. */
const TEMPORARY_ERROR_CODES = ['unreachable', 'authExpired', 'needsConnection', 'sourcePaused'];

/** Works through the stored queue of metadata lookups, which therefore survives being offline and a restart. */
export function createLookupService({
  database,
  metadataProvider,
  localMetadataProvider,
  metadataWriter,
  connectivity,
  settings,
  changes,
}) {
  let unsubscribers = [];
  let retryTimer = null;

  async function searchMetadata({ title, language }) {
    const query = { ...title, name: title.parsedName, year: title.parsedYear };
    const match = findMatch(
      query,
      await metadataProvider.searchTitles({ text: query.name, kind: title.kind, language }),
    );
    return match && metadataProvider.getMetadata({ title, providerId: match.providerId, language });
  }

  /** Resolves to `{ lookup, metadata }`, or to null if the lookup has to wait. */
  async function fetchMetadata(lookup, title, getMetadata) {
    try {
      return {
        lookup,
        metadata: await getMetadata({ title, language: settings.store.getState().metadataLanguage }),
      };
    } catch (error) {
      if (error.code === 'databaseClosed') throw error;
      if (!TEMPORARY_ERROR_CODES.includes(error.code)) console.error(error);
      return null;
    }
  }

  async function storeResults(transaction, origin, results) {
    await deleteLookups(
      transaction,
      results.map(({ lookup }) => lookup.id),
    );
    const describedTitleIds = await listDescribedTitleIds(
      transaction,
      results.map(({ lookup }) => lookup.titleId),
    );
    const writes = [];
    for (const {
      lookup: { titleId },
      metadata,
    } of results) {
      if (origin === 'local' && !metadata && !describedTitleIds.includes(titleId)) continue;
      // The title may have been deleted or merged during the lookup.
      const write = (await findTitleHeader(transaction, titleId))
        ? await metadataWriter.writeLayer(transaction, { titleId, origin, metadata })
        : { titleId, unusedPaths: listStoredArtwork({ [origin]: metadata }) };
      writes.push(write);
    }
    return writes;
  }

  /** Resolves to true if a lookup has to wait. */
  async function processQueue(origin, getMetadata) {
    const limit = pLimit(CONCURRENCY_BY_ORIGIN[origin]);
    const yieldIfDue = createYielder();
    let hasWaitingLookups = false;
    let lookups = await listLookups(database, { origin, afterId: 0, limit: BATCH_SIZE });
    while (lookups.length > 0) {
      const titles = await listTitleHeaders(
        database,
        lookups.map(({ titleId }) => titleId),
      );
      const outcomes = await Promise.all(
        lookups.map((lookup) =>
          limit(async () => {
            await yieldIfDue();
            const title = titles.find(({ id }) => id === lookup.titleId);
            return title && fetchMetadata(lookup, title, getMetadata);
          }),
        ),
      );
      const results = outcomes.filter(Boolean);
      hasWaitingLookups ||= results.length < lookups.length;
      await metadataWriter.commitWrites((transaction) => storeResults(transaction, origin, results));
      // One outage holds up all lookups of a searchable provider.
      if (origin === 'provider' && results.length === 0) break;
      lookups = await listLookups(database, { origin, afterId: lookups.at(-1).id, limit: BATCH_SIZE });
    }
    return hasWaitingLookups;
  }

  const processLookups = createSingleFlight(async () => {
    clearTimeout(retryTimer);
    const isLocalWaiting = await processQueue('local', localMetadataProvider.getMetadata);
    const canSearch = metadataProvider && connectivity.store.getState().isInternetReachable;
    const isSearchWaiting = canSearch && (await processQueue('provider', searchMetadata));
    if ((isLocalWaiting || isSearchWaiting) && unsubscribers.length > 0)
      retryTimer = setTimeout(requestLookups, RETRY_DELAY_MS);
  });

  function requestLookups() {
    runInBackground(processLookups());
  }

  return {
    /** Resolves once every queued lookup has been tried. */
    processLookups,

    start() {
      unsubscribers = [
        changes.subscribe((topic) => topic === 'lookups' && requestLookups()),
        connectivity.store.subscribe(requestLookups),
        settings.watch('metadataLanguage', () => {
          if (metadataProvider)
            runInBackground(queueProviderLookupsOfAllTitles(database).then(processLookups));
        }),
      ];
      requestLookups();
    },

    stop() {
      for (const unsubscribe of unsubscribers.splice(0)) unsubscribe();
      clearTimeout(retryTimer);
    },
  };
}
