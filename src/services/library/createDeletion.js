import { getVideoDirectoryPath, isNamedAfterVideo } from '../../domain/fileTypes';
import { listStoredArtwork } from '../../domain/library/metadataLayers';
import { deleteDownloads } from '../database/repositories/downloadRepository';
import { insertExclusion } from '../database/repositories/exclusionRepository';
import {
  deleteLocations,
  listLocationsInTree,
  listLocationsOfFiles,
} from '../database/repositories/locationRepository';
import {
  deleteMediaFiles,
  listExtrasOfTitle,
  listMediaFiles,
  listMediaFilesOfTitle,
  updateMediaFile,
} from '../database/repositories/mediaFileRepository';
import { loadMetadataLayers } from '../database/repositories/metadataRepository';
import { deleteSidecars, listImportedSidecars } from '../database/repositories/sidecarRepository';
import { deleteTitle } from '../database/repositories/titleRepository';
import { findPlaybackState } from '../database/repositories/viewingRepository';

const HIDDEN_FILE_PATCH = { isPresent: false, importPath: null, downloadPath: null, framePath: null };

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

  /** Deletes the titles that have no present file left, with their hidden files. Returns the paths of their images. */
  async function deleteEmptyTitles(transaction, titleIds) {
    const imagePaths = [];
    for (const titleId of titleIds) {
      const files = await listMediaFilesOfTitle(transaction, titleId);
      if (files.some(({ isPresent }) => isPresent)) continue;
      imagePaths.push(
        ...files.map(({ framePath }) => framePath),
        ...listStoredArtwork(await loadMetadataLayers(transaction, titleId)),
      );
      await deleteMediaFiles(
        transaction,
        files.map(({ id }) => id),
      );
      await deleteTitle(transaction, titleId);
    }
    return imagePaths;
  }

  /** A watched file is hidden instead: another version, or the next episode, continues from its state. */
  async function removeFileRecords(transaction, fileIds, locations) {
    await deleteLocations(
      transaction,
      locations.map(({ id }) => id),
    );
    await deleteDownloads(transaction, fileIds);
    const unwatchedIds = [];
    for (const fileId of fileIds) {
      if (await findPlaybackState(transaction, fileId))
        await updateMediaFile(transaction, fileId, HIDDEN_FILE_PATCH);
      else unwatchedIds.push(fileId);
    }
    await deleteMediaFiles(transaction, unwatchedIds);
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
    await removeFileRecords(transaction, fileIds, locations);
    const titleIds = [...new Set(files.map(({ titleId }) => titleId))];
    const imagePaths = await deleteEmptyTitles(transaction, titleIds);
    await titleSummaries.refreshCatalog(transaction, titleIds);
    return [
      ...importPaths,
      ...imagePaths,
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
