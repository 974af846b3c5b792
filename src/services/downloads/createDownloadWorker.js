import { AppError } from '../../domain/AppError';
import { saveDownloadedSubtitle, updateDownload } from '../database/repositories/downloadRepository';
import { listLocationsOfFiles } from '../database/repositories/locationRepository';
import { computeFileId } from '../media/inspectFile';
import { getDownloadPaths } from './downloadPaths';
import { transferFile } from './transferFile';

/** A subtitle that is gone, forbidden or too large is no reason to go without the video. */
const SKIPPED_SUBTITLE_CODES = ['notFound', 'permissionDenied', 'fileTooLarge', 'sourcePaused'];

/** Makes the local copy of one file, with its subtitles. Artwork is already on the device from the scan. */
export function createDownloadWorker(context) {
  const { database, fileSystem, crypto, sourceAccess, mediaAccess, catalog } = context;

  async function verifyCopy({ fileId, sizeBytes }, partialPath) {
    const reader = await fileSystem.openReader(fileSystem.getUri(partialPath));
    const copyId = await computeFileId(reader, crypto).finally(reader.close);
    if (reader.sizeBytes === sizeBytes && copyId === fileId) return;
    throw new AppError(
      'fileChanged',
      `The copy differs: fileId=${fileId}, copyId=${copyId}, sizeBytes=${reader.sizeBytes}`,
    );
  }

  async function copyVideo(download, sourceId, options) {
    const { partialPath, segmentPath } = getDownloadPaths(download);
    const { provider, connection } = await sourceAccess.openSource(sourceId);
    const locations = await listLocationsOfFiles(database, [download.fileId]);
    const { path, modifiedAt } = locations.find((location) => location.sourceId === sourceId);
    if (modifiedAt !== download.modifiedAt) {
      // The id covers only both ends of a file, so it would not reveal a mix of two versions.
      await fileSystem.remove(partialPath);
      await updateDownload(database, download.id, { modifiedAt });
    }

    const getStream = () => provider.getStreamUrl(connection, path, { signal: options.signal });
    const { sizeBytes } = download;
    try {
      await transferFile(context, { ...options, partialPath, segmentPath, sizeBytes, modifiedAt, getStream });
      await verifyCopy(download, partialPath);
    } catch (error) {
      if (error.code === 'fileChanged') await fileSystem.remove(partialPath);
      throw error;
    }
  }

  async function copySubtitle(fileId, sidecar, localPath) {
    try {
      const bytes = await mediaAccess.readSidecar(sidecar);
      await fileSystem.writeFile(localPath, bytes);
      await saveDownloadedSubtitle(database, {
        fileId,
        name: sidecar.name,
        sizeBytes: bytes.length,
        localPath,
      });
    } catch (error) {
      if (!SKIPPED_SUBTITLE_CODES.includes(error.code)) throw error;
    }
  }

  /**
   * Rejects with `fileChanged`, `insufficientSpace` or the provider's error.
   *
   * @param {import('../database/repositories/downloadRepository').DownloadRecord} download
   * @param {string} sourceId
   * @param {object} options `shouldRequestRest`, `onProgress` and `signal`, as `transferFile` takes them.
   */
  async function downloadFile(download, sourceId, options) {
    const { fileId } = download;
    const { partialPath, videoPath, getSubtitlePath } = getDownloadPaths(download);
    // A copy that was finished but not recorded is verified again, not fetched again.
    if ((await fileSystem.getSize(videoPath)) !== null) await fileSystem.move(videoPath, partialPath);
    await copyVideo(download, sourceId, options);
    for (const sidecar of await mediaAccess.listSubtitleFiles(fileId)) {
      if (!sidecar.localPath) await copySubtitle(fileId, sidecar, getSubtitlePath(sidecar.id));
    }
    await fileSystem.move(partialPath, videoPath);
    await catalog.updateFile(fileId, { downloadPath: videoPath }, (transaction) =>
      updateDownload(transaction, download.id, { state: 'done' }),
    );
  }

  return { downloadFile };
}
