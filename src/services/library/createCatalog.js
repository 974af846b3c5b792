import { getFileType, getVideoDirectoryPath } from '../../domain/fileTypes';
import { getDirectoryPath } from '../../domain/paths';
import { insertExclusion, isFileExcluded } from '../database/repositories/exclusionRepository';
import {
  deleteLocations,
  findLocationByPath,
  insertLocation,
  listLocations,
  listLocationsOfFiles,
  listTitleIdsNearDirectory,
} from '../database/repositories/locationRepository';
import {
  findMediaFile,
  listMovedFiles,
  listTitleIdsOfFiles,
  updateFilePresence,
  updateMediaFile,
} from '../database/repositories/mediaFileRepository';
import { queueLookups } from '../database/repositories/metadataRepository';
import { deleteSidecars, insertSidecar, listSidecars } from '../database/repositories/sidecarRepository';
import { listTitleIdsOfPickedSubtitle } from '../media/subtitleSidecars';

/**
 * @typedef {object} CatalogEntry
 * @property {string} fileId From `inspectFile`, as is `media`.
 * @property {object} media
 * @property {string | null} sourceId Null for an imported file, which has an `importPath`.
 * @property {string} path
 * @property {number} sizeBytes
 * @property {number | null} [modifiedAt]
 * @property {string} [importPath]
 */

const isSameSidecar = (left, right) =>
  ['name', 'sizeBytes', 'modifiedAt', 'localPath'].every((field) => (left[field] ?? null) === right[field]);

/** The one way by which files enter and leave the library. Each call is one transaction. */
export function createCatalog({ database, importStore, fileLinker, titleSummaries, changes }) {
  /** Runs `task`, which adds the ids of the files whose locations it changed to the set that it is given. */
  async function changeLocations(task) {
    const result = await database.transaction(async (transaction) => {
      const changedFileIds = new Set();
      const taskResult = await task(transaction, changedFileIds);
      const titleIds = await followLocations(transaction, [...changedFileIds]);
      await titleSummaries.refreshCatalog(transaction, titleIds);
      await queueLookups(transaction, titleIds, 'local');
      return taskResult;
    });
    changes.emit('library');
    changes.emit('lookups');
    return result;
  }

  /** Relinks the files that are no longer where their link was parsed from. Returns the affected title ids. */
  async function followLocations(transaction, fileIds) {
    const previousTitleIds = await listTitleIdsOfFiles(transaction, fileIds);
    await updateFilePresence(transaction, fileIds);
    const titleIds = new Set(previousTitleIds);
    for (const { fileId, path } of await listMovedFiles(transaction, fileIds)) {
      titleIds.add(await fileLinker.relinkFile(transaction, await findMediaFile(transaction, fileId), path));
    }
    return [...titleIds];
  }

  async function findReplacedLocation(transaction, { fileId, sourceId, path }) {
    if (sourceId) return findLocationByPath(transaction, sourceId, path);
    return (
      (await listLocationsOfFiles(transaction, [fileId])).find((location) => location.sourceId === null) ??
      null
    );
  }

  async function addFile(transaction, entry, changedFileIds) {
    const { fileId, sourceId, path, sizeBytes, modifiedAt, importPath } = entry;
    const replaced = await findReplacedLocation(transaction, entry);
    if (replaced) {
      await deleteLocations(transaction, [replaced.id]);
      changedFileIds.add(replaced.fileId);
    }
    const knownFile = await findMediaFile(transaction, fileId);
    if (!knownFile?.isPresent && sourceId && (await isFileExcluded(transaction, sourceId, fileId))) {
      await insertExclusion(transaction, entry);
      return { fileId, titleId: null, isNew: false };
    }
    const titleId = knownFile?.titleId ?? (await fileLinker.insertFile(transaction, entry, replaced?.fileId));
    await insertLocation(transaction, {
      fileId,
      sourceId,
      path,
      directoryPath: getDirectoryPath(path),
      sizeBytes,
      modifiedAt,
    });
    if (importPath) await updateMediaFile(transaction, fileId, { importPath });
    changedFileIds.add(fileId);
    return { fileId, titleId, isNew: !knownFile?.isPresent };
  }

  return {
    /**
     * Adds or updates locations. Resolves to `[{ fileId, titleId, isNew }]` in the order of `entries`; `titleId` is
     * null for a file that the viewer deleted from this source, which is then excluded under its new path too.
     *
     * @param {CatalogEntry[]} entries
     */
    addFiles(entries) {
      return changeLocations(async (transaction, changedFileIds) => {
        const results = [];
        for (const entry of entries) results.push(await addFile(transaction, entry, changedFileIds));
        return results;
      });
    },

    /** A file that loses its last location is hidden, and keeps its link and its state. */
    removeLocations(locationIds) {
      return changeLocations(async (transaction, changedFileIds) => {
        for (const { fileId, sourceId } of await listLocations(transaction, locationIds)) {
          if (sourceId === null) await updateMediaFile(transaction, fileId, { importPath: null });
          changedFileIds.add(fileId);
        }
        await deleteLocations(transaction, locationIds);
      });
    },

    /**
     * Sets columns of a file that say nothing about its link, such as `downloadPath` and `framePath`.
     *
     * @param {(transaction: object) => Promise<unknown>} [writeRelatedRows] Commits together with the patch.
     */
    async updateFile(fileId, patch, writeRelatedRows) {
      await database.transaction(async (transaction) => {
        await writeRelatedRows?.(transaction);
        await updateMediaFile(transaction, fileId, patch);
        await updateFilePresence(transaction, [fileId]);
        await titleSummaries.refreshCatalog(transaction, await listTitleIdsOfFiles(transaction, [fileId]));
      });
      changes.emit('library');
    },

    /**
     * Makes `entries` the sidecars of one directory, and queues the titles that they can describe for a lookup.
     *
     * @param {{ name: string, sizeBytes: number, modifiedAt: number | null, localPath?: string }[]} entries
     */
    async replaceSidecars(sourceId, directoryPath, entries) {
      const stored = await listSidecars(database, sourceId, [directoryPath]);
      const storedByName = new Map(stored.map((sidecar) => [sidecar.name, sidecar]));
      const added = entries.filter((entry) => !isSameSidecar(entry, storedByName.get(entry.name) ?? {}));
      const keptNames = new Set(entries.filter((entry) => !added.includes(entry)).map(({ name }) => name));
      const removed = stored.filter(({ name }) => !keptNames.has(name));
      if (added.length + removed.length === 0) return;

      await database.transaction(async (transaction) => {
        await deleteSidecars(
          transaction,
          removed.map(({ id }) => id),
        );
        for (const { name, sizeBytes, modifiedAt, localPath } of added) {
          await insertSidecar(transaction, {
            sourceId,
            directoryPath,
            name,
            type: getFileType(name),
            sizeBytes,
            modifiedAt,
            localPath,
          });
        }
        const titleIds = await listTitleIdsNearDirectory(
          transaction,
          sourceId,
          getVideoDirectoryPath(directoryPath),
        );
        for (const { name } of sourceId === null && directoryPath === '' ? added : []) {
          if (getFileType(name) === 'subtitle')
            titleIds.push(...(await listTitleIdsOfPickedSubtitle(transaction, name)));
        }
        await titleSummaries.refreshCatalog(transaction, titleIds);
        await queueLookups(transaction, titleIds, 'local');
      });
      for (const { localPath } of removed) if (localPath) await importStore.remove(localPath);
      changes.emit('library');
      changes.emit('lookups');
    },
  };
}
