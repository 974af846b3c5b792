import pLimit from 'p-limit';
import { AppError } from '../../domain/AppError';
import { getSourceAvailability } from '../../domain/availability';
import { parseNfo } from '../../domain/metadata/parseNfo';
import { saveSidecarResult } from '../database/repositories/localMetadataRepository';
import { findSource } from '../database/repositories/sourceRepository';
import { createYielder } from '../scan/createYielder';

/** Failures that last for as long as the sidecar is unchanged. */
const LASTING_ERROR_CODES = ['fileTooLarge', 'permissionDenied', 'invalidNfo'];

/**
 * Reads each NFO and image once per version. While its source is out, a function rejects with an error that keeps the
 * lookup queued. A sidecar that cannot be used counts as absent, and the scan report names it.
 */
export function createSidecarLoader({ database, mediaAccess, sourceAccess, connectivity, artworkStore }) {
  const yieldIfDue = createYielder();
  const enqueueParse = pLimit(1);

  /** Detecting an NFO's encoding takes tens of milliseconds, so the event loop runs between any two. */
  function parseInTurn(bytes) {
    return enqueueParse(async () => {
      await yieldIfDue();
      return parseNfo(bytes);
    });
  }

  /** Marking the source spares the rest of the queue a timeout each. */
  async function updateSourceStatus(sourceId) {
    const { source, provider, connection } = await sourceAccess.openSource(sourceId);
    await provider
      .listDirectory(connection, source.rootDirectory)
      .catch((error) =>
        sourceAccess.setStatus(sourceId, error.code === 'authExpired' ? 'authExpired' : 'unreachable'),
      );
  }

  async function assertAvailable({ sourceId, localPath }) {
    if (localPath) return;
    const source = await findSource(database, sourceId);
    if (!source || getSourceAvailability(source, connectivity.store.getState()) !== 'available') {
      throw new AppError('needsConnection', `The source of a sidecar is unavailable: sourceId=${sourceId}`);
    }
  }

  /** Resolves to the result of `parse` for the sidecar's bytes, or to null. */
  async function readSidecar(sidecar, parse = (bytes) => bytes) {
    await assertAvailable(sidecar);
    try {
      return await parse(await mediaAccess.readSidecar(sidecar));
    } catch (error) {
      if (LASTING_ERROR_CODES.includes(error.code)) {
        await saveSidecarResult(database, sidecar, { errorCode: error.code });
        return null;
      }
      if (sidecar.localPath) return null;
      await updateSourceStatus(sidecar.sourceId);
      await assertAvailable(sidecar);
      if (error.code === 'notFound') return null;
      throw new AppError('unreachable', `Cannot read a sidecar: name=${sidecar.name}`, { cause: error });
    }
  }

  async function loadRecords(sidecar) {
    if (sidecar.errorCode || sidecar.records) return sidecar.records ?? [];
    const records = await readSidecar(sidecar, parseInTurn);
    if (records) await saveSidecarResult(database, sidecar, { records });
    return records ?? [];
  }

  async function loadImage(sidecar, titleId, roleName) {
    if (sidecar.errorCode) return null;
    const path = await artworkStore.findSidecarCopy({ titleId, sidecar, roleName });
    if (path) return path;
    const bytes = await readSidecar(sidecar);
    const storedPath = bytes && (await artworkStore.storeSidecar({ titleId, sidecar, roleName }, bytes));
    if (bytes && !storedPath) await saveSidecarResult(database, sidecar, { errorCode: 'damagedImage' });
    return storedPath;
  }

  return {
    /** Resolves to the records of `kind` in the first of `sidecars` that has any. */
    async loadFirstRecords(sidecars, kind) {
      for (const sidecar of sidecars) {
        const records = (await loadRecords(sidecar)).filter((record) => record.kind === kind);
        if (records.length > 0) return records;
      }
      return [];
    },

    /** Resolves to the stored copy of the first of `sidecars` that is an image, or to null. */
    async loadFirstImage(sidecars, { titleId, roleName }) {
      for (const sidecar of sidecars) {
        const path = await loadImage(sidecar, titleId, roleName);
        if (path) return path;
      }
      return null;
    },
  };
}
