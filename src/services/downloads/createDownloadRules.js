import { isFileWatched, selectUpcomingFiles } from '../../domain/downloadRules';
import { createSingleFlight } from '../backgroundTasks';
import {
  deleteDownloadRule,
  listDownloadRecords,
  listDownloadRules,
  queueDownload,
  saveDownloadRule,
} from '../database/repositories/downloadRepository';
import { findTitle } from '../database/repositories/titleRepository';

/** Keeps the next unseen episodes of a series downloaded. It removes only the downloads that it queued itself. */
export function createDownloadRules(
  { database, titleSummaries, clock, changes },
  { removeFiles, requestProcessing },
) {
  async function applyRule({ titleId, keepCount }) {
    const title = await findTitle(database, titleId);
    if (!title) return;
    const { progress } = await titleSummaries.loadProgress(database, title);
    const upcomingFiles = selectUpcomingFiles(progress, keepCount);
    const downloads = (await listDownloadRecords(database)).filter(
      (download) => download.titleId === titleId,
    );

    // A finished episode stays until it is seen: the viewer may be offline and unable to fetch it again.
    const isObsolete = ({ fileId, state }) =>
      state === 'done'
        ? isFileWatched(progress, fileId, clock.now())
        : !upcomingFiles.some(({ id }) => id === fileId);
    const obsoleteDownloads = downloads.filter((download) => download.isAutomatic && isObsolete(download));
    const missingFiles = upcomingFiles.filter(
      ({ id, isOnDevice }) => !isOnDevice && !downloads.some(({ fileId }) => fileId === id),
    );
    if (obsoleteDownloads.length + missingFiles.length === 0) return;

    await removeFiles(obsoleteDownloads.map(({ fileId }) => fileId));
    for (const { id } of missingFiles) await queueDownload(database, id, { isAutomatic: true });
    requestProcessing();
  }

  const applyRules = createSingleFlight(async () => {
    for (const rule of await listDownloadRules(database)) await applyRule(rule);
  });

  return {
    applyRules,
    listRules: () => listDownloadRules(database),

    /** A `keepCount` of 0 ends the rule, and keeps what it has downloaded. */
    async setKeepCount(titleId, keepCount) {
      if (keepCount > 0) await saveDownloadRule(database, titleId, keepCount);
      else await database.transaction((transaction) => deleteDownloadRule(transaction, titleId));
      changes.emit('downloads');
      await applyRules();
    },
  };
}
