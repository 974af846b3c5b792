import { AppError } from '../../domain/AppError';
import { compareAvailability, getSourceAvailability, hasRouteToSource } from '../../domain/availability';
import { MAX_SIDECAR_BYTES } from '../../domain/fileTypes';
import { joinPath } from '../../domain/paths';
import { listDownloadedSubtitles } from '../database/repositories/downloadRepository';
import { listLocationsOfFiles } from '../database/repositories/locationRepository';
import { findMediaFile } from '../database/repositories/mediaFileRepository';
import { listSources } from '../database/repositories/sourceRepository';
import { listSubtitleSidecars } from './subtitleSidecars';

/**
 * Reads a library file from the best place that holds it. Each function rejects with `notFound`, `needsConnection`,
 * `sourcePaused` or the provider's error.
 */
export function createMediaAccess({ database, fileSystem, sourceAccess, connectivity }) {
  async function loadFile(fileId) {
    const file = await findMediaFile(database, fileId);
    if (!file?.isPresent) throw new AppError('notFound', `The file is not in the library: fileId=${fileId}`);
    return { file, localPath: file.importPath ?? file.downloadPath };
  }

  /** A source that was unreachable is tried again, last: it may be back. */
  async function listRemoteLocations(fileId) {
    const networkState = connectivity.store.getState();
    const sources = await listSources(database);
    return (await listLocationsOfFiles(database, [fileId]))
      .map((location) => ({ location, source: sources.find(({ id }) => id === location.sourceId) }))
      .filter(({ source }) => source && hasRouteToSource(source, networkState))
      .map((entry) => ({ ...entry, availability: getSourceAvailability(entry.source, networkState) }))
      .sort(
        (left, right) =>
          compareAvailability(left.availability, right.availability) ||
          (right.source.category === 'device') - (left.source.category === 'device'),
      )
      .map(({ location }) => location);
  }

  /** Returns the result of `task` for the first location at which it succeeds. */
  async function runAtBestLocation(fileId, task) {
    let firstError = null;
    for (const location of await listRemoteLocations(fileId)) {
      try {
        return await task({ ...(await sourceAccess.openSource(location.sourceId)), path: location.path });
      } catch (error) {
        if (error.code === 'authExpired') await sourceAccess.setStatus(location.sourceId, 'authExpired');
        firstError ??= error;
      }
    }
    throw firstError ?? new AppError('needsConnection', `No location can be reached: fileId=${fileId}`);
  }

  return {
    /** Resolves to `{ uri, isRemote }` and the other fields of the provider's `StreamUrl`. */
    async resolveStream(fileId) {
      const { localPath } = await loadFile(fileId);
      if (localPath) return { uri: fileSystem.getUri(localPath), isRemote: false };
      return runAtBestLocation(fileId, async ({ source, provider, connection, path }) => {
        const { url, ...access } = await provider.getStreamUrl(connection, path);
        if (source.status === 'unreachable') await sourceAccess.setStatus(source.id, 'ok');
        return { ...access, uri: url, isRemote: source.category !== 'device' };
      });
    },

    /** @returns {Promise<import('../adapters').FileReader>} */
    async openReader(fileId) {
      const { file, localPath } = await loadFile(fileId);
      if (localPath) return fileSystem.openReader(fileSystem.getUri(localPath));
      return runAtBestLocation(fileId, ({ provider, connection, path }) => ({
        sizeBytes: file.sizeBytes,
        readBytes: (offset, length) => provider.readBytes(connection, path, offset, length),
        close: async () => {},
      }));
    },

    /** @returns {Promise<import('../database/repositories/sidecarRepository').Sidecar[]>} */
    async listSubtitleFiles(fileId) {
      const subtitles = [
        ...(await listDownloadedSubtitles(database, fileId)),
        ...(await listSubtitleSidecars(database, [fileId])).map(({ sidecar }) => sidecar),
      ];
      return subtitles.filter(
        ({ name }, index) => subtitles.findIndex((other) => other.name === name) === index,
      );
    },

    /** Resolves to the bytes of a sidecar file. Rejects with `fileTooLarge` past the limit of its type. */
    async readSidecar({ sourceId, directoryPath, name, type, sizeBytes, localPath }) {
      const maxBytes = MAX_SIDECAR_BYTES[type];
      if (sizeBytes > maxBytes) {
        throw new AppError(
          'fileTooLarge',
          `Sidecar too large: sizeBytes=${sizeBytes}, maxBytes=${maxBytes}`,
          { maxBytes },
        );
      }
      if (localPath) return fileSystem.readFile(localPath);
      if (sizeBytes === 0) return new Uint8Array();
      const { provider, connection } = await sourceAccess.openSource(sourceId);
      return provider.readBytes(connection, joinPath(directoryPath, name), 0, sizeBytes);
    },
  };
}
