import { getFileType } from '../../domain/fileTypes';
import { getExtension, getStem, joinPath } from '../../domain/paths';
import { listImportedLocations } from '../database/repositories/locationRepository';
import { deleteSidecars, listImportedSidecars } from '../database/repositories/sidecarRepository';

const DAMAGE_CODES = ['damagedMedia', 'unsupportedContainer'];

/**
 * Makes the database and the stored copies agree again: after a crash, a reset of the database, or a restore of the
 * phone, whose backup holds no media. It must not overlap with an import.
 */
export function createImportReconciler({ database, fileSystem, importStore, catalog, fileImporter }) {
  /** A damaged copy may be the viewer's only one. It is listed, so that the viewer can try it or delete it. */
  async function describeVideo(importPath, path) {
    try {
      return await fileImporter.inspectCopy(importPath, path);
    } catch (error) {
      if (!DAMAGE_CODES.includes(error.code)) throw error;
      const sizeBytes = await fileSystem.getSize(importPath);
      const media = { container: getExtension(path) };
      return { fileId: getStem(importPath), sourceId: null, path, sizeBytes, media };
    }
  }

  async function adoptCopy(importPath) {
    const path = await importStore.readLabel(importPath);
    if (getFileType(path) !== 'video') await fileImporter.addSidecar(importPath, path);
    else await catalog.addFiles([{ ...(await describeVideo(importPath, path)), importPath }]);
  }

  /** A deletion removes the label first. If the record is still there, the deletion did not commit. */
  async function reconcileCopy({ importPath, hasLabel }, recordedPath) {
    if (!recordedPath) await (hasLabel ? adoptCopy(importPath) : importStore.remove(importPath));
    else if (!hasLabel) await importStore.writeLabel(importPath, recordedPath);
  }

  async function removeRecordsWithoutCopy(copies, locations, sidecars) {
    const storedPaths = new Set(copies.map(({ importPath }) => importPath));
    const listMissingIds = (records) =>
      records.filter(({ localPath }) => !storedPaths.has(localPath)).map(({ id }) => id);
    const sidecarIds = listMissingIds(sidecars);
    const locationIds = listMissingIds(locations);
    if (sidecarIds.length > 0) await deleteSidecars(database, sidecarIds);
    if (locationIds.length > 0) await catalog.removeLocations(locationIds);
  }

  return {
    /** A copy that fails stays for the next launch, and does not stop the others. Rejects with the first failure. */
    async reconcile() {
      const copies = await importStore.sweep();
      const locations = await listImportedLocations(database);
      const sidecars = await listImportedSidecars(database);
      await removeRecordsWithoutCopy(copies, locations, sidecars);

      const recordedPaths = new Map([
        ...locations.map(({ localPath, path }) => [localPath, path]),
        ...sidecars.map(({ localPath, directoryPath, name }) => [localPath, joinPath(directoryPath, name)]),
      ]);
      const errors = [];
      for (const copy of copies)
        await reconcileCopy(copy, recordedPaths.get(copy.importPath)).catch((error) => errors.push(error));
      if (errors.length > 0) throw errors[0];
    },
  };
}
