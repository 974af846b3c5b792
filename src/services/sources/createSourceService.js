import { AppError } from '../../domain/AppError';
import { hasRouteToSource } from '../../domain/availability';
import { runInBackground } from '../backgroundTasks';
import { deleteExclusions } from '../database/repositories/exclusionRepository';
import {
  countSourceContent,
  listLocationIds,
  listNewestPosters,
  listVisibleTitles,
} from '../database/repositories/sourceContentRepository';
import { deleteSource, listSources, updateSource } from '../database/repositories/sourceRepository';

const REMOVAL_BATCH_SIZE = 200;
const POSTER_COUNT = 3;

/**
 * @typedef {import('../database/repositories/sourceRepository').Source & {
 *   fileCount: number, titleCount: number, sizeBytes: number, excludedCount: number,
 *   report: import('../scan/createScanner').ScanReport | null,
 *   needsConnection: boolean, needsReconnect: boolean, isRemovable: boolean, tint?: string,
 * }} SourceSummary
 */

/** The app's own directory in Files on iOS is a source that always exists. */
const isOptional = (provider) => provider?.canPickDirectory !== false;

/** Lists and manages the stored sources. */
export function createSourceService(context) {
  const { database, sourceAccess, sourceLimits, scanner, catalog, titleCards, connectivity, changes } =
    context;
  let unsubscribe = null;

  /** @returns {Promise<SourceSummary>} */
  async function summarizeSource(source) {
    const provider = sourceAccess.providers.find(({ type }) => type === source.type);
    return {
      ...source,
      ...(await countSourceContent(database, source.id)),
      report: await scanner.getReport(source.id),
      needsConnection: !hasRouteToSource(source, connectivity.store.getState()),
      needsReconnect: source.status === 'authExpired' && !source.isPaused,
      isRemovable: isOptional(provider),
      tint: provider?.tint,
    };
  }

  async function removeLocations(sourceId) {
    const locationIds = await listLocationIds(database, sourceId, REMOVAL_BATCH_SIZE);
    if (locationIds.length === 0) return;
    await catalog.removeLocations(locationIds);
    await removeLocations(sourceId);
  }

  return {
    /** Returns the providers of `category` that the viewer can add a source of. */
    listProviders: (category) =>
      sourceAccess.providers.filter((provider) => provider.category === category && isOptional(provider)),

    /** @returns {Promise<SourceSummary[]>} The oldest first. */
    listSummaries: async () => Promise.all((await listSources(database)).map(summarizeSource)),

    listPosterUris: async (sourceId) =>
      (await listNewestPosters(database, sourceId, POSTER_COUNT)).map(titleCards.getArtworkUri),

    /** Resolves to the cards of the titles that a scan reports as new. */
    listTitleCards: async (titleIds) => titleCards.toCards(await listVisibleTitles(database, titleIds)),

    /** Makes a paused source active, in place of the one that has its slot. */
    activateSource: (sourceId) => sourceLimits.applyLimits(sourceId),

    /** Rejects with `invalidLabel` for a blank label. */
    async renameSource(sourceId, label) {
      if (!label.trim()) throw new AppError('invalidLabel', `label is blank: sourceId=${sourceId}`);
      await updateSource(database, sourceId, { label: label.trim() });
      changes.emit('sources');
      changes.emit('library');
    },

    /** Forgets which items the viewer deleted, and starts the scan that brings them back. */
    async restoreDeletedItems(sourceId) {
      await scanner.cancelScan(sourceId);
      await deleteExclusions(database, sourceId);
      changes.emit('sources');
      runInBackground(scanner.scanSource(sourceId));
    },

    /** Removes the source's records and credentials. Its files, finished downloads and all progress stay. */
    async removeSource(sourceId) {
      try {
        // A paused source is not scanned, so nothing adds locations while they are removed.
        await updateSource(database, sourceId, { isPaused: true });
        await scanner.cancelScan(sourceId);
        await removeLocations(sourceId);
        await sourceAccess.saveCredentials(sourceId, null);
        await deleteSource(database, sourceId);
      } finally {
        await sourceLimits.applyLimits();
        changes.emit('sources');
      }
    },

    start() {
      unsubscribe = connectivity.store.subscribe(() => changes.emit('sources'));
    },

    stop: () => unsubscribe?.(),
  };
}
