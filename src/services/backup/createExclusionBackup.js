import { insertExclusion, listExclusions } from '../database/repositories/exclusionRepository';
import { findLocationByPath } from '../database/repositories/locationRepository';
import { listSources } from '../database/repositories/sourceRepository';
import { isSameSource } from '../sources/createSourceSetup';

/** The items that the viewer deleted from sources that a restore does not create. */
export function createExclusionBackup({ database, catalog, changes }) {
  /** Resolves to the ids of the locations that are now excluded. A different file at the same path stays. */
  async function insertExclusions(transaction, sourceId, exclusions) {
    const locationIds = [];
    for (const exclusion of exclusions) {
      const location = await findLocationByPath(transaction, sourceId, exclusion.path);
      if (location && location.fileId !== exclusion.fileId) continue;
      await insertExclusion(transaction, { ...exclusion, sourceId });
      if (location) locationIds.push(location.id);
    }
    return locationIds;
  }

  return {
    /** Resolves to the directories on the device, each with its `exclusions`. */
    async exportDeviceDirectories() {
      const directories = (await listSources(database)).filter(({ category }) => category === 'device');
      return Promise.all(
        directories.map(async (source) => ({
          ...source,
          exclusions: await listExclusions(database, source.id),
        })),
      );
    },

    /** Hides what a scan on this device has already brought back. It deletes no copy, link or state. */
    async restoreExclusions(backups) {
      for (const source of await listSources(database)) {
        const exclusions = backups
          .filter((backup) => backup.id === source.id || isSameSource(source, backup))
          .flatMap((backup) => backup.exclusions);
        const locationIds = await database.transaction((transaction) =>
          insertExclusions(transaction, source.id, exclusions),
        );
        if (locationIds.length > 0) await catalog.removeLocations(locationIds);
      }
      changes.emit('sources');
    },
  };
}
