import { AppError } from '../../domain/AppError';
import { getFileType, isNamedAfterVideo, MAX_SIDECAR_BYTES } from '../../domain/fileTypes';
import { getDirectoryPath, getExtension, getFileName } from '../../domain/paths';
import { listLocationsInDirectory } from '../database/repositories/locationRepository';
import { findMediaFile } from '../database/repositories/mediaFileRepository';
import { listSidecars } from '../database/repositories/sidecarRepository';
import { findTitleHeader } from '../database/repositories/titleRepository';
import { inspectFile } from '../media/inspectFile';
import { assertUsableSidecar } from './assertUsableSidecar';

/** Brings one video or sidecar file into the library, whole or not at all. Calls must not overlap. */
export function createFileImporter(context) {
  const { database, fileSystem, crypto, clock, importStore, catalog } = context;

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
    let isNew;
    try {
      await importStore.commit(partialPath, importPath, path);
      [{ isNew }] = await catalog.addFiles([{ ...entry, importPath }]);
    } catch (error) {
      if (!previousPath) await importStore.remove(importPath);
      throw error;
    }
    return { ...(await describeFile(entry.fileId)), isNew };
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
    await assertUsableSidecar(context, getFileType(path), partialPath);
    try {
      await importStore.commit(partialPath, localPath, path);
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

  return {
    inspectCopy,
    addSidecar,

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
  };
}
