import { z } from 'zod';

import { insertExclusion, listExclusions } from '../database/repositories/exclusionRepository';
import { insertSource, listSources } from '../database/repositories/sourceRepository';
import { isSameSource } from './createSourceSetup';

/** One source in a backup file. It holds no credentials. */
export const sourceBackupSchema = z.object({
  id: z.uuid(),
  type: z.string(),
  label: z.string().min(1),
  config: z.record(z.string(), z.unknown()),
  rootDirectory: z.string(),
  exclusions: z.array(z.object({ path: z.string(), fileId: z.string() })),
});

/** @typedef {z.infer<typeof sourceBackupSchema>} SourceBackup */

/** Cloud sources and servers for a backup. Access to a directory on the device cannot be carried over. */
export function createSourceBackup({ database, sourceAccess, sourceLimits, clock, changes }) {
  async function restoreSource(transaction, { exclusions, ...source }) {
    const category = sourceAccess.providers.find(({ type }) => type === source.type)?.category;
    const isStored = (await listSources(transaction)).some(
      (stored) => stored.id === source.id || isSameSource(stored, source),
    );
    if (!category || category === 'device' || isStored) return false;

    await insertSource(transaction, { ...source, category, status: 'authExpired', createdAt: clock.now() });
    for (const exclusion of exclusions)
      await insertExclusion(transaction, { ...exclusion, sourceId: source.id });
    return true;
  }

  return {
    /** @returns {Promise<SourceBackup[]>} */
    async exportSources() {
      const sources = (await listSources(database)).filter(({ category }) => category !== 'device');
      return Promise.all(
        sources.map(async (source) =>
          sourceBackupSchema.parse({ ...source, exclusions: await listExclusions(database, source.id) }),
        ),
      );
    },

    /**
     * Adds the sources that are not stored yet, as needing a reconnect, and paused past the tier's limit. Resolves
     * to their number.
     *
     * @param {SourceBackup[]} backups
     */
    async importSources(backups) {
      const restoredCount = await database.transaction(async (transaction) => {
        let count = 0;
        for (const backup of backups)
          if (await restoreSource(transaction, sourceBackupSchema.parse(backup))) count += 1;
        return count;
      });
      await sourceLimits.applyLimits();
      changes.emit('sources');
      return restoredCount;
    },
  };
}
