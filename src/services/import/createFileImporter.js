import { AppError } from '../../domain/AppError';
import { getFileType, isNamedAfterVideo, MAX_SIDECAR_BYTES } from '../../domain/fileTypes';
import { getDirectoryPath, getExtension, getFileName } from '../../domain/paths';
import { listLocationsInDirectory, listLocationsOfFiles } from '../database/repositories/locationRepository';
import { findMediaFile, listImportedFiles } from '../database/repositories/mediaFileRepository';
import {
  deleteSidecars,
  listImportedSidecars,
  listSidecars,
} from '../database/repositories/sidecarRepository';
import { findTitleHeader } from '../database/repositories/titleRepository';
import { inspectFile } from '../media/inspectFile';

/** Brings one video or sidecar file into the library, whole or not at all. Calls must not overlap. */
export function createFileImporter({ database, fileSystem, crypto, clock, importStore, catalog }) {
  async function inspectCopy(copyPath, path) {
    const reader = await fileSystem.openReader(fileSystem.getUri(copyPath));
    try {
      const { sizeBytes, readBytes } = reader;
      return {
        sourceId: null,
        path,
        sizeBytes,
        ...(await inspectFile({ path, sizeBytes, readBytes }, crypto)),
      };
    } finally {
      await reader.close();
    }
  }

  async function describeFile(fileId) {
    const { titleId } = await findMediaFile(database, fileId);
    return { fileId, titleId, titleName: (await findTitleHeader(database, titleId)).name };
  }

  async function storeVideo(partialPath, path) {
    const entry = await inspectCopy(partialPath, path);
    const previousPath = (await findMediaFile(database, entry.fileId))?.importPath;
    const importPath = previousPath ?? importStore.getImportPath(`${entry.fileId}.${getExtension(path)}`);
    await importStore.commit(partialPath, importPath, path);
    try {
      const [{ isNew }] = await catalog.addFiles([{ ...entry, importPath }]);
      return { ...(await describeFile(entry.fileId)), isNew };
    } catch (error) {
      if (!previousPath) await importStore.remove(importPath);
      throw error;
    }
  }

  async function addSidecar(localPath, path) {
    const directoryPath = getDirectoryPath(path);
    const sidecar = {
      name: getFileName(path),
      sizeBytes: await fileSystem.getSize(localPath),
      modifiedAt: clock.now(),
      localPath,
    };
    const others = (await listSidecars(database, null, [directoryPath])).filter(
      ({ name }) => name !== sidecar.name,
    );
    await catalog.replaceSidecars(null, directoryPath, [...others, sidecar]);
  }

  async function storeSidecar(partialPath, path) {
    const localPath = importStore.getImportPath(`${crypto.createUuid()}.${getExtension(path)}`);
    await importStore.commit(partialPath, localPath, path);
    try {
      await addSidecar(localPath, path);
    } catch (error) {
      await importStore.remove(localPath);
      throw error;
    }
    const locations = await listLocationsInDirectory(database, null, getDirectoryPath(path));
    const video = locations.find((location) => isNamedAfterVideo(getFileName(path), location.path));
    return video ? describeFile(video.fileId) : { fileId: null, titleId: null, titleName: null };
  }

  async function readSize({ uri, path }) {
    try {
      return await fileSystem.getUriSize(uri);
    } catch (error) {
      throw new AppError('permissionDenied', `Cannot read the file: path=${path}`, { cause: error });
    }
  }

  async function adoptCopy(importPath) {
    const path = await importStore.readLabel(importPath);
    if (!path) return importStore.remove(importPath);
    if (getFileType(path) !== 'video') return addSidecar(importPath, path);
    return catalog.addFiles([{ ...(await inspectCopy(importPath, path)), importPath }]);
  }

  return {
    /** Resolves to `{ type, fileId, titleId, titleName, isNew }`; the ids are null for a sidecar that has no video yet. */
    async importFile(file, { onProgress, signal }) {
      const type = getFileType(file.path);
      if (!type)
        throw new AppError('unsupportedType', `Unsupported file type: extension=.${getExtension(file.path)}`);
      const sizeBytes = await readSize(file);
      const maxBytes = MAX_SIDECAR_BYTES[type] ?? Infinity;
      if (sizeBytes > maxBytes) {
        throw new AppError(
          'fileTooLarge',
          `Sidecar too large: sizeBytes=${sizeBytes}, maxBytes=${maxBytes}`,
          { maxBytes },
        );
      }
      const options = { signal, onProgress: (copiedBytes) => onProgress(copiedBytes, sizeBytes) };
      const storeCopy = type === 'video' ? storeVideo : storeSidecar;
      const result = await importStore.withPartialCopy({ ...file, sizeBytes }, options, (partialPath) =>
        storeCopy(partialPath, file.path),
      );
      return { type, ...result };
    },

    /**
     * Makes the database and the stored copies agree again: after a crash, a reset of the database, or a restore
     * of the phone, whose backup holds no media.
     */
    async reconcile() {
      const storedPaths = new Set(await importStore.sweep());
      const files = await listImportedFiles(database);
      const missingFileIds = files
        .filter(({ importPath }) => !storedPaths.has(importPath))
        .map(({ id }) => id);
      if (missingFileIds.length > 0) {
        const locations = await listLocationsOfFiles(database, missingFileIds);
        await catalog.removeLocations(
          locations.filter(({ sourceId }) => sourceId === null).map(({ id }) => id),
        );
      }
      const sidecars = await listImportedSidecars(database);
      await deleteSidecars(
        database,
        sidecars.filter(({ localPath }) => !storedPaths.has(localPath)).map(({ id }) => id),
      );

      for (const { importPath } of files) storedPaths.delete(importPath);
      for (const { localPath } of sidecars) storedPaths.delete(localPath);
      for (const importPath of storedPaths) await adoptCopy(importPath);
    },
  };
}
