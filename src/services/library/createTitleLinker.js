import { deriveNameItemId, findTitleIdByKeys, isVersionOf } from '../../domain/library/identity';
import { isStoredArtwork } from '../../domain/library/metadataLayers';
import { getSortName } from '../../domain/naming/getSortName';
import { listMediaFilesOfTitle, moveMediaFiles } from '../database/repositories/mediaFileRepository';
import {
  loadMetadataLayers,
  queueLookups,
  saveMetadataLayer,
} from '../database/repositories/metadataRepository';
import {
  claimTitleKey,
  listKeysByName,
  listKeysOfTitle,
  moveTitleKeys,
} from '../database/repositories/titleKeyRepository';
import {
  deleteTitle,
  findTitle,
  findTitleHeader,
  insertTitle,
  moveTitlePreferences,
  updateTitle,
} from '../database/repositories/titleRepository';

/** Finds, creates and merges the titles that files belong to. Every function runs in the caller's transaction. */
export function createTitleLinker({ crypto, metadataProvider }) {
  function claimNameKey(transaction, titleId, identity) {
    const { kind, nameKey, year } = identity;
    return claimTitleKey(transaction, { itemId: deriveNameItemId(identity), titleId, kind, nameKey, year });
  }

  /** A title without a key could be on no list. If other titles hold all that it derives, it uses its own id. */
  async function ensureListId(transaction, titleId) {
    if ((await listKeysOfTitle(transaction, titleId)).length > 0) return;
    await claimTitleKey(transaction, { itemId: titleId, titleId, kind: 'title' });
  }

  /** A title whose name is taken or says nothing is on lists under the id of its file. */
  async function createTitle(transaction, identity, fileId) {
    const { kind, name, nameKey, year } = identity;
    const id = crypto.createUuid();
    const isSearchable = Boolean(metadataProvider) && (kind === 'movie' || kind === 'series');
    const matchState = isSearchable ? 'pending' : 'parsed';
    await insertTitle(transaction, {
      id,
      kind,
      matchState,
      name,
      sortName: getSortName(name),
      year,
      parsedName: name,
      parsedYear: year,
    });
    const hasNameKey = nameKey !== '' && (await claimNameKey(transaction, id, identity)).changeCount > 0;
    if (!hasNameKey || (kind === 'movie' && year === null)) {
      await claimTitleKey(transaction, { itemId: fileId, titleId: id, kind: 'file' });
      await ensureListId(transaction, id);
    }
    if (isSearchable) await queueLookups(transaction, [id], 'provider');
    return id;
  }

  /** Records a further name of the title. A series that had no year takes that of the name. */
  async function addName(transaction, titleId, identity) {
    if (identity.nameKey === '') return;
    await claimNameKey(transaction, titleId, identity);
    if (identity.year !== null && (await findTitleHeader(transaction, titleId)).year === null) {
      await updateTitle(transaction, titleId, { year: identity.year, parsedYear: identity.year });
      if (metadataProvider) await queueLookups(transaction, [titleId], 'provider');
    }
  }

  /** Returns the id of the title that `identity` names, or null. */
  async function findTitleId(transaction, identity) {
    return identity.nameKey === ''
      ? null
      : findTitleIdByKeys(identity, await listKeysByName(transaction, identity));
  }

  /** Gives the poster that the viewer picked for one title to another that has none. */
  async function movePickedPoster(transaction, fromTitleId, toTitleId) {
    const poster = (await loadMetadataLayers(transaction, fromTitleId)).manual?.poster;
    if (!isStoredArtwork(poster) || (await findTitle(transaction, toTitleId)).poster) return;
    const { manual } = await loadMetadataLayers(transaction, toTitleId);
    await saveMetadataLayer(transaction, {
      titleId: toTitleId,
      origin: 'manual',
      metadata: { ...manual, poster },
    });
    await updateTitle(transaction, toTitleId, { poster });
  }

  return {
    addName,
    ensureListId,
    findTitleId,

    /**
     * Returns the id of the title that a file belongs to, and creates the title if there is none.
     *
     * @param {import('../../domain/library/identity').TitleIdentity} identity
     * @param {{ id: string, durationSec: number | null }} file
     * @param {{ isAmbiguous?: boolean }} [options] With an ambiguous name, the file joins only a movie of its duration.
     */
    async resolveTitle(transaction, identity, file, { isAmbiguous = false } = {}) {
      const keys = identity.nameKey === '' ? [] : await listKeysByName(transaction, identity);
      const titleId = findTitleIdByKeys(identity, keys);
      if (
        !titleId ||
        (isAmbiguous && !isVersionOf(file, await listMediaFilesOfTitle(transaction, titleId)))
      ) {
        return createTitle(transaction, identity, file.id);
      }
      if (!keys.some(({ year }) => year === identity.year)) await addName(transaction, titleId, identity);
      return titleId;
    },

    /** Moves the files and list ids of one title to another, and what the viewer set unless the other has its own. */
    async mergeTitles(transaction, fromTitleId, toTitleId) {
      const { manual } = await loadMetadataLayers(transaction, fromTitleId);
      if (manual && !(await loadMetadataLayers(transaction, toTitleId)).manual) {
        await saveMetadataLayer(transaction, { titleId: toTitleId, origin: 'manual', metadata: manual });
      }
      await moveMediaFiles(transaction, fromTitleId, toTitleId);
      await moveTitleKeys(transaction, fromTitleId, toTitleId);
      await moveTitlePreferences(transaction, fromTitleId, toTitleId);
      await deleteTitle(transaction, fromTitleId);
      await queueLookups(transaction, [toTitleId], 'local');
    },

    /** Ends a title whose last file moved to `toTitleId`. Its list ids and preferences follow the file, but not its match. */
    async retireTitleIfEmpty(transaction, titleId, toTitleId) {
      if (titleId === toTitleId || (await listMediaFilesOfTitle(transaction, titleId)).length > 0) return;
      const keys = await listKeysOfTitle(transaction, titleId);
      await moveTitlePreferences(transaction, titleId, toTitleId);
      await movePickedPoster(transaction, titleId, toTitleId);
      await deleteTitle(transaction, titleId);
      for (const key of keys.filter(({ kind }) => kind !== 'provider')) {
        await claimTitleKey(transaction, { ...key, titleId: toTitleId });
      }
    },
  };
}
