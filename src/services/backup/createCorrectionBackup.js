import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { isStoredArtwork } from '../../domain/library/metadataLayers';
import { getSortName } from '../../domain/naming/getSortName';
import { getExtension } from '../../domain/paths';
import {
  findMediaFile,
  insertMediaFile,
  listMediaFilesOfTitle,
  updateMediaFile,
} from '../database/repositories/mediaFileRepository';
import { loadMetadataLayers } from '../database/repositories/metadataRepository';
import {
  claimTitleKey,
  listKeysOfTitle,
  listTitleIdsByItemIds,
} from '../database/repositories/titleKeyRepository';
import {
  findTitleHeader,
  insertTitle,
  listCorrectedTitleIds,
  listTitleHeaders,
} from '../database/repositories/titleRepository';

/** The titles that the viewer corrected under Fix match, with their posters. */
export function createCorrectionBackup({ database, fileSystem, crypto, titleLinker, metadataWriter }) {
  async function exportPoster(path) {
    if (!isStoredArtwork(path) || (await fileSystem.getSize(path)) === null) return null;
    return { extension: getExtension(path), base64: toBase64(await fileSystem.readFile(path)) };
  }

  async function exportTitle(transaction, titleId) {
    const { manual = null } = await loadMetadataLayers(transaction, titleId);
    return {
      ...(await findTitleHeader(transaction, titleId)),
      keys: await listKeysOfTitle(transaction, titleId),
      files: await listMediaFilesOfTitle(transaction, titleId),
      metadata: isStoredArtwork(manual?.poster) ? { ...manual, poster: null } : manual,
      poster: await exportPoster(manual?.poster),
    };
  }

  async function findOrCreateTitle(transaction, { kind, parsedName, parsedYear, keys }) {
    const titleIds = await listTitleIdsByItemIds(
      transaction,
      keys.map(({ itemId }) => itemId),
    );
    const stored = (await listTitleHeaders(transaction, titleIds)).find((title) => title.kind === kind);
    if (stored) return stored.id;
    const id = crypto.createUuid();
    await insertTitle(transaction, {
      id,
      kind,
      matchState: 'parsed',
      name: parsedName,
      sortName: getSortName(parsedName),
      year: parsedYear,
      parsedName,
      parsedYear,
    });
    return id;
  }

  async function isCorrectedHere(transaction, file) {
    return file.isLinkManual || Boolean((await loadMetadataLayers(transaction, file.titleId)).manual);
  }

  /** Resolves to the ids of the titles that the files left. */
  async function restoreFiles(transaction, titleId, files, storedFiles) {
    const leftTitleIds = [];
    for (const [index, file] of files.entries()) {
      const stored = storedFiles[index];
      if (!stored) {
        await insertMediaFile(transaction, { ...file, titleId });
        continue;
      }
      const { isLinkManual, seasonNumber, episodeNumbers, airDate } = file;
      await updateMediaFile(transaction, file.id, {
        titleId,
        isLinkManual,
        seasonNumber,
        episodeNumbers,
        airDate,
        ...(isLinkManual && { extraType: null, ownerNameKey: null }),
      });
      await titleLinker.retireTitleIfEmpty(transaction, stored.titleId, titleId);
      leftTitleIds.push(stored.titleId);
    }
    return leftTitleIds;
  }

  async function restoreMetadata(transaction, titleId, { metadata, poster }) {
    if (!metadata || (await loadMetadataLayers(transaction, titleId)).manual) return { titleId };
    const posterPath = poster && `posters/${crypto.createUuid()}.${poster.extension}`;
    if (poster) await fileSystem.writeFile(posterPath, fromBase64(poster.base64));
    return metadataWriter.writeLayer(transaction, {
      titleId,
      origin: 'manual',
      metadata: { ...metadata, poster: posterPath ?? metadata.poster },
    });
  }

  async function restoreTitle(transaction, backup) {
    const files = [];
    const storedFiles = [];
    for (const file of backup.files) {
      const stored = await findMediaFile(transaction, file.id);
      if (stored && (await isCorrectedHere(transaction, stored))) continue;
      files.push(file);
      storedFiles.push(stored);
    }
    if (files.length === 0) return [];

    const titleId = await findOrCreateTitle(transaction, backup);
    const leftTitleIds = await restoreFiles(transaction, titleId, files, storedFiles);
    for (const key of backup.keys) await claimTitleKey(transaction, { ...key, titleId });
    await titleLinker.ensureListId(transaction, titleId);
    return [
      await restoreMetadata(transaction, titleId, backup),
      ...leftTitleIds.map((id) => ({ titleId: id })),
    ];
  }

  return {
    exportTitles() {
      return database.transaction(async (transaction) => {
        const titles = [];
        for (const titleId of await listCorrectedTitleIds(transaction))
          titles.push(await exportTitle(transaction, titleId));
        return titles;
      });
    },

    /** A correction that was made on this device stays. Files that are not here yet wait, hidden, with their link. */
    async restoreTitles(backups) {
      await metadataWriter.commitWrites(async (transaction) => {
        const writes = [];
        for (const backup of backups) writes.push(...(await restoreTitle(transaction, backup)));
        return writes;
      });
    },
  };
}
