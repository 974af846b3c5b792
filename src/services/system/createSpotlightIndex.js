import { describeTitle } from '../../domain/describeTitle';
import { formatLink } from '../../domain/system/links';
import { createSingleFlight } from '../backgroundTasks';
import {
  clearSpotlightQueue,
  findSpotlightIndexId,
  listIndexableTitles,
  listSpotlightQueue,
  removeFromSpotlightQueue,
  resetSpotlightIndex,
} from '../database/repositories/spotlightRepository';

/**
 * Holds one empty file, named after the id of the index on this device. Like the index it is not backed up, so a
 * database that was restored or started over has another id, and the index is rebuilt.
 */
export const SPOTLIGHT_MARKER_DIRECTORY = 'spotlight';

const BATCH_SIZE = 100;
const MAX_CAST_KEYWORD_COUNT = 5;

const getMarkerPath = (indexId) => `${SPOTLIGHT_MARKER_DIRECTORY}/${indexId}`;
const getTitleLink = (titleId) => formatLink('title', { id: titleId });

/** @returns {import('./systemAdapters').SpotlightItem} */
function toSpotlightItem(card, { castMembers, directors }) {
  const castNames = castMembers.slice(0, MAX_CAST_KEYWORD_COUNT).map(({ name }) => name);
  return {
    link: getTitleLink(card.id),
    name: card.name,
    detail: describeTitle(card),
    keywords: [...card.genres, ...directors, ...castNames],
    artworkUri: card.posterUri ?? card.frameUri,
  };
}

/** Keeps Spotlight equal to the library, by sending it the titles that triggers have queued. */
export function createSpotlightIndex({ spotlight, database, fileSystem, settings, titleCards, crypto }) {
  const isEnabled = () => settings.store.getState().systemSearchEnabled;
  const listMarkerNames = () => fileSystem.listNames(SPOTLIGHT_MARKER_DIRECTORY);

  /** Keeps the directory, which carries the exclusion from backups. */
  async function removeIndex() {
    await spotlight.removeAllItems();
    for (const name of await listMarkerNames()) await fileSystem.remove(getMarkerPath(name));
  }

  async function ensureIndex() {
    if ((await listMarkerNames()).includes(await findSpotlightIndexId(database))) return;
    await removeIndex();
    const indexId = crypto.createUuid();
    await database.transaction((transaction) => resetSpotlightIndex(transaction, indexId));
    await fileSystem.writeFile(getMarkerPath(indexId), new Uint8Array());
  }

  /** Resolves to false once the queue is empty. Entries leave it only after Spotlight has accepted them. */
  async function indexBatch() {
    const entries = await listSpotlightQueue(database, BATCH_SIZE);
    if (entries.length === 0) return false;
    const queuedIds = entries.map(({ titleId }) => titleId);
    const titles = await listIndexableTitles(database, queuedIds);
    const removedIds = queuedIds.filter((titleId) => !titles.some(({ id }) => id === titleId));
    const { toCard } = await titleCards.loadPresenter();
    await spotlight.indexItems(titles.map((title) => toSpotlightItem(toCard(title), title)));
    await spotlight.removeItems(removedIds.map(getTitleLink));
    await removeFromSpotlightQueue(database, entries);
    return true;
  }

  async function updateIndex() {
    if (spotlight && isEnabled()) {
      await ensureIndex();
      let hasMoreTitles = true;
      while (hasMoreTitles && isEnabled()) hasMoreTitles = await indexBatch();
      return;
    }
    if (spotlight && (await listMarkerNames()).length > 0) await removeIndex();
    await clearSpotlightQueue(database);
  }

  return {
    /** Resolves once Spotlight holds the library, or nothing if `systemSearchEnabled` is off. */
    update: createSingleFlight(updateIndex),
  };
}
