import { listLocationStamps } from '../database/repositories/scanRepository';

const REMOVAL_BATCH_SIZE = 200;

/**
 * Collects what a scan found to be gone. Nothing is removed before the whole source has been listed and its new files
 * stored: an outage then removes nothing, and a moved file is never without a location.
 */
export function createRemovalPlan({
  database,
  catalog,
  sourceId,
  videoDirectoryPaths,
  sidecarDirectoryPaths,
}) {
  // Paths, not row ids: the viewer can delete a location during the scan, and SQLite then reuses its id.
  const absentPathsByDirectory = new Map();
  const keptSidecarDirectoryPaths = new Set();
  const unlistedPaths = [];

  const isProtected = (path) =>
    unlistedPaths.some((unlistedPath) => `${path}/`.startsWith(`${unlistedPath}/`));

  async function listAbsentLocationIds() {
    const locationIds = [];
    for (const directoryPath of videoDirectoryPaths) {
      const absentPaths = absentPathsByDirectory.get(directoryPath);
      if (absentPaths?.size === 0 || isProtected(directoryPath)) continue;
      for (const { id, path } of await listLocationStamps(database, sourceId, directoryPath)) {
        if (!absentPaths || absentPaths.has(path)) locationIds.push(id);
      }
    }
    return locationIds;
  }

  return {
    /** Records a completely listed directory and the paths of the stored videos that its listing lacks. */
    markListed(directoryPath, { absentPaths, hasSidecars }) {
      if (videoDirectoryPaths.has(directoryPath))
        absentPathsByDirectory.set(directoryPath, new Set(absentPaths));
      if (hasSidecars) keptSidecarDirectoryPaths.add(directoryPath);
    },

    /** Protects everything in and below a directory that could not be listed. */
    markUnlisted(directoryPath) {
      unlistedPaths.push(directoryPath);
    },

    /** Resolves to the number of removed locations. */
    async apply() {
      const locationIds = await listAbsentLocationIds();
      for (let index = 0; index < locationIds.length; index += REMOVAL_BATCH_SIZE) {
        await catalog.removeLocations(locationIds.slice(index, index + REMOVAL_BATCH_SIZE));
      }
      for (const path of sidecarDirectoryPaths) {
        if (!keptSidecarDirectoryPaths.has(path) && !isProtected(path))
          await catalog.replaceSidecars(sourceId, path, []);
      }
      return locationIds.length;
    },
  };
}
