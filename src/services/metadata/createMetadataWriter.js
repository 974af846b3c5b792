import { deriveProviderItemId } from '../../domain/library/identity';
import { listStoredArtwork, mergeMetadataLayers } from '../../domain/library/metadataLayers';
import { getSortName } from '../../domain/naming/getSortName';
import { getStem } from '../../domain/paths';
import { listMediaFilesOfTitle } from '../database/repositories/mediaFileRepository';
import {
  loadMetadataLayers,
  replaceEpisodeDetails,
  saveMetadataLayer,
} from '../database/repositories/metadataRepository';
import {
  claimTitleKey,
  deleteProviderKeys,
  listTitleIdsByItemIds,
} from '../database/repositories/titleKeyRepository';
import { findTitleHeader, updateTitle } from '../database/repositories/titleRepository';

/** Stores what an origin says about a title, and derives the title's columns from all origins. */
export function createMetadataWriter({ database, fileSystem, titleLinker, titleSummaries, changes }) {
  /** An unmatched movie shows its file name; an unmatched series stays grouped under its parsed name. */
  async function getFallbackName(transaction, title, matchState) {
    if (matchState !== 'unmatched' || title.kind !== 'movie') return title.parsedName;
    const [file] = await listMediaFilesOfTitle(transaction, title.id);
    return getStem(file.path).normalize('NFC');
  }

  /** Returns the id of the title that now has the match: another title that already had it takes this one over. */
  async function claimMatch(transaction, title, providerId) {
    await deleteProviderKeys(transaction, title.id);
    if (!providerId) return title.id;
    const itemId = deriveProviderItemId(providerId);
    const [ownerId] = await listTitleIdsByItemIds(transaction, [itemId]);
    if (ownerId && (await findTitleHeader(transaction, ownerId)).kind === title.kind) {
      await titleLinker.mergeTitles(transaction, title.id, ownerId);
      return ownerId;
    }
    await claimTitleKey(transaction, { itemId, titleId: title.id, kind: 'provider' });
    return title.id;
  }

  /** Derives the title's columns from its stored layers. Resolves to its id, which a merge changes. */
  async function applyLayers(transaction, titleId, { isSearchFinished = false } = {}) {
    const title = await findTitleHeader(transaction, titleId);
    const { fields, episodesByKey } = mergeMetadataLayers(await loadMetadataLayers(transaction, titleId));
    const ownerId = await claimMatch(transaction, title, fields.providerId);
    if (ownerId !== titleId) return applyLayers(transaction, ownerId);

    const previousState = title.matchState === 'matched' ? 'parsed' : title.matchState;
    const stateWithoutName = isSearchFinished ? 'unmatched' : previousState;
    const matchState = fields.name ? 'matched' : stateWithoutName;
    const name = fields.name ?? (await getFallbackName(transaction, title, matchState));
    await updateTitle(transaction, titleId, {
      ...fields,
      matchState,
      name,
      sortName: getSortName(name),
      year: fields.year ?? title.parsedYear,
    });
    if (title.kind === 'series') await replaceEpisodeDetails(transaction, titleId, episodesByKey);
    return titleId;
  }

  /**
   * Replaces one layer in the caller's transaction; null removes it. Resolves to the title's id, which a merge
   * changes, and the stored artwork that nothing refers to any more. The caller refreshes the summary.
   */
  async function writeLayer(transaction, { titleId, origin, metadata }) {
    const previousLayers = await loadMetadataLayers(transaction, titleId);
    await saveMetadataLayer(transaction, { titleId, origin, metadata });
    const resultId = await applyLayers(transaction, titleId, { isSearchFinished: origin === 'provider' });
    const usedPaths = new Set(listStoredArtwork(await loadMetadataLayers(transaction, resultId)));
    const unusedPaths = listStoredArtwork({ ...previousLayers, written: metadata }).filter(
      (path) => !usedPaths.has(path),
    );
    return { titleId: resultId, unusedPaths };
  }

  return {
    applyLayers,
    writeLayer,

    /** Runs `task`, which resolves to results of `writeLayer`, in a transaction. Resolves to their title ids. */
    async commitWrites(task) {
      const results = await database.transaction(async (transaction) => {
        const taskResults = await task(transaction);
        await titleSummaries.refreshCatalog(
          transaction,
          taskResults.map(({ titleId }) => titleId),
        );
        return taskResults;
      });
      for (const path of results.flatMap(({ unusedPaths = [] }) => unusedPaths))
        await fileSystem.remove(path);
      if (results.length > 0) changes.emit('library');
      return results.map(({ titleId }) => titleId);
    },
  };
}
