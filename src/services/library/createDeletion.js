import { getVideoDirectoryPath, isNamedAfterVideo } from '../../domain/fileTypes';
import { listStoredArtwork } from '../../domain/library/metadataLayers';
import { insertExclusion } from '../database/repositories/exclusionRepository';
import { listLocationsInTree, listLocationsOfFiles } from '../database/repositories/locationRepository';
import {
  deleteMediaFiles,
  listExtrasOfTitle,
  listMediaFiles,
  listMediaFilesOfTitle,
} from '../database/repositories/mediaFileRepository';
import { loadMetadataLayers } from '../database/repositories/metadataRepository';
import { deleteSidecars, listImportedSidecars } from '../database/repositories/sidecarRepository';
import { deleteTitle } from '../database/repositories/titleRepository';

/** Tells whether an imported sidecar can describe the video at `location`. */
function isSidecarOf({ directoryPath, name }, location) {
  if (directoryPath === '') return isNamedAfterVideo(name, location.path);
  return location.path.startsWith(`${getVideoDirectoryPath(directoryPath)}/`);
}

/**
 * Removes records and the app's own copies. It never touches a source, and it keeps progress and list entries,
 * which other devices share and which apply again if the file returns.
 */
export function createDeletion({ database, fileSystem, importStore, titleSummaries, changes }) {
  async function listUnusedSidecars(transaction, deletedLocations) {
    const deletedIds = new Set(deletedLocations.map(({ id }) => id));
    const candidates = (await listImportedSidecars(transaction)).filter((sidecar) =>
      deletedLocations.some((location) => isSidecarOf(sidecar, location)),
    );
    if (candidates.length === 0) return [];
    const remaining = (await listLocationsInTree(transaction, null, '')).filter(
      ({ id }) => !deletedIds.has(id),
    );
    return candidates.filter((sidecar) => !remaining.some((location) => isSidecarOf(sidecar, location)));
  }

  /** Returns the paths of the artwork of the titles that were left without a file. */
  async function deleteEmptyTitles(transaction, titleIds) {
    const artworkPaths = [];
    for (const titleId of titleIds) {
      if ((await listMediaFilesOfTitle(transaction, titleId)).length > 0) continue;
      artworkPaths.push(...listStoredArtwork(await loadMetadataLayers(transaction, titleId)));
      await deleteTitle(transaction, titleId);
    }
    return artworkPaths;
  }

  async function deleteRecords(transaction, fileIds) {
    const files = await listMediaFiles(transaction, fileIds);
    const locations = await listLocationsOfFiles(transaction, fileIds);
    const sidecars = await listUnusedSidecars(transaction, locations);
    const importPaths = [
      ...files.map(({ importPath }) => importPath),
      ...sidecars.map(({ localPath }) => localPath),
    ].filter(Boolean);
    // Before the commit, so that a copy left by a crash is removed at the next launch and not imported again.
    for (const importPath of importPaths) await importStore.removeLabel(importPath);

    for (const location of locations) if (location.sourceId) await insertExclusion(transaction, location);
    await deleteSidecars(
      transaction,
      sidecars.map(({ id }) => id),
    );
    await deleteMediaFiles(transaction, fileIds);
    const titleIds = [...new Set(files.map(({ titleId }) => titleId))];
    const artworkPaths = await deleteEmptyTitles(transaction, titleIds);
    await titleSummaries.refreshCatalog(transaction, titleIds);
    return [
      ...importPaths,
      ...artworkPaths,
      ...files.flatMap(({ downloadPath, framePath }) => [downloadPath, framePath]),
    ].filter(Boolean);
  }

  /** Deletes single versions or episodes. */
  async function deleteFiles(fileIds) {
    const ownedPaths = await database.transaction((transaction) => deleteRecords(transaction, fileIds));
    for (const path of ownedPaths) await fileSystem.remove(path);
    changes.emit('library');
    changes.emit('sources');
  }

  return {
    deleteFiles,

    /** Deletes titles with all their files and extras. */
    async deleteTitles(titleIds) {
      const files = [];
      for (const titleId of titleIds) {
        files.push(
          ...(await listMediaFilesOfTitle(database, titleId)),
          ...(await listExtrasOfTitle(database, titleId)),
        );
      }
      await deleteFiles(files.map(({ id }) => id));
    },
  };
}
