import { runInBackground } from '../backgroundTasks';
import {
  deleteDownloadedSubtitles,
  deleteDownloads,
  deleteDownloadRule,
  listDownloadRecords,
  queueDownload,
  requeueFailedDownloads,
  setPendingState,
  sumLocalCopies,
  updateDownload,
} from '../database/repositories/downloadRepository';
import { listMediaFiles } from '../database/repositories/mediaFileRepository';
import { getSpareBytes } from '../storage/freeSpace';
import { createDownloadNotifier } from './createDownloadNotifier';
import { createDownloadQueue } from './createDownloadQueue';
import { createDownloadRules } from './createDownloadRules';
import { DOWNLOADS_DIRECTORY, getDownloadPaths } from './downloadPaths';

/** Failures that can pass, and are retried at launch, on return to the app and when the network changes. */
const TRANSIENT_ERROR_CODES = ['unreachable', 'insufficientSpace', 'sourcePaused'];

/** @typedef {import('./createDownloadQueue').QueueEntry & { posterUri: ?string, storedBytes: number }} Download */

const sumValues = (values) => values.reduce((total, value) => total + value, 0);

/** Offline copies of the files of cloud sources and servers. Its lists change under the topic `downloads`. */
export function createDownloadService(context) {
  const { database, fileSystem, catalog, titleCards, connectivity, settings, appState, changes } = context;

  let unsubscribers = [];

  const notifier = createDownloadNotifier(context);
  const queue = createDownloadQueue(context, {
    onFinished: notifier.notifyFinished,
  });
  const requestProcessing = () => runInBackground(queue.processQueue());
  const rules = createDownloadRules(context, { removeFiles, requestProcessing });

  async function getStoredBytes(download) {
    if (download.state === 'done') return download.sizeBytes;
    return (await fileSystem.getSize(getDownloadPaths(download).partialPath)) ?? 0;
  }

  /** @returns {Promise<Download[]>} In the order of the queue. */
  async function listDownloads() {
    return Promise.all(
      (await queue.listEntries()).map(async (entry) => ({
        ...entry,
        posterUri: titleCards.getArtworkUri(entry.poster),
        storedBytes: await getStoredBytes(entry),
      })),
    );
  }

  async function pauseDownloads(fileIds) {
    await setPendingState(database, fileIds, 'paused');
    await queue.reconcileQueue();
  }

  async function removeFiles(fileIds) {
    // First, so that a transfer cannot finish after its path was cleared.
    await pauseDownloads(fileIds);
    for (const { id, downloadPath } of await listMediaFiles(database, fileIds)) {
      if (!downloadPath) continue;
      await catalog.updateFile(id, { downloadPath: null }, (transaction) =>
        deleteDownloads(transaction, [id]),
      );
    }
    await deleteDownloads(database, fileIds);
    await queue.reconcileQueue();
    changes.emit('library');
  }

  /** The phone's backup holds the database but no download. Those that are gone wait, paused, for the viewer. */
  async function pauseMissingDownloads() {
    const downloads = (await listDownloadRecords(database)).filter(({ state }) => state === 'done');
    const storedNames = new Set(await fileSystem.listNames(DOWNLOADS_DIRECTORY));
    for (const { id, fileId } of downloads.filter((download) => !storedNames.has(download.fileId))) {
      await catalog.updateFile(fileId, { downloadPath: null }, async (transaction) => {
        await updateDownload(transaction, id, { state: 'paused' });
        await deleteDownloadedSubtitles(transaction, fileId);
      });
      changes.emit('downloads');
    }
  }

  /** Applies the rules, retries transient failures, and resolves once the queue is worked through. */
  async function refreshQueue() {
    await pauseMissingDownloads();
    await rules.applyRules();
    await requeueFailedDownloads(database, TRANSIENT_ERROR_CODES);
    await queue.processQueue();
  }

  function handleTopic(topic) {
    if (topic === 'library') runInBackground(rules.applyRules());
    if (topic === 'sources') requestProcessing();
  }

  function handleAppState(isForeground) {
    queue.setForeground(isForeground);
    if (isForeground) runInBackground(refreshQueue());
  }

  return {
    store: queue.store,
    processQueue: queue.processQueue,
    refreshQueue,
    listDownloads,
    pauseDownloads,
    listRules: rules.listRules,
    setKeepCount: rules.setKeepCount,
    setNotificationsEnabled: notifier.setEnabled,

    /** Resolves to `{ downloads, imports, freeBytes }`, where the first two are `{ fileCount, sizeBytes }`. */
    getStorageUsage: async () => ({
      ...(await sumLocalCopies(database)),
      freeBytes: await fileSystem.getFreeBytes(),
    }),

    /** Queues all of the files, or none with `insufficientSpace` if they do not fit beside the rest of the queue. */
    async queueFiles(fileIds) {
      const downloads = await listDownloads();
      const files = (await listMediaFiles(database, fileIds)).filter(
        (file) => !file.importPath && !file.downloadPath,
      );
      const newFiles = files.filter(({ id }) => !downloads.some(({ fileId }) => fileId === id));
      const pendingDownloads = downloads.filter(
        ({ fileId, state }) => state === 'queued' || fileIds.includes(fileId),
      );
      const pendingBytes = sumValues(
        pendingDownloads.map(({ sizeBytes, storedBytes }) => sizeBytes - storedBytes),
      );
      await getSpareBytes(fileSystem, pendingBytes + sumValues(newFiles.map(({ sizeBytes }) => sizeBytes)));

      await database.transaction(async (transaction) => {
        for (const fileId of fileIds) {
          if (files.some(({ id }) => id === fileId))
            await queueDownload(transaction, fileId, { isAutomatic: false });
        }
      });
      requestProcessing();
    },

    /** Puts paused and failed downloads back into the queue. */
    async resumeDownloads(fileIds) {
      await setPendingState(database, fileIds, 'queued');
      requestProcessing();
    },

    /** Cancels or removes downloads. A rule that would fetch one of them again ends. */
    async removeDownloads(fileIds) {
      const automaticDownloads = (await listDownloadRecords(database)).filter(
        ({ fileId, isAutomatic }) => isAutomatic && fileIds.includes(fileId),
      );
      for (const titleId of new Set(automaticDownloads.map((download) => download.titleId)))
        await deleteDownloadRule(database, titleId);
      await removeFiles(fileIds);
    },

    load: queue.load,

    start() {
      unsubscribers = [
        changes.subscribe(handleTopic),
        appState.subscribe(handleAppState),
        connectivity.store.subscribe(() => runInBackground(refreshQueue())),
        settings.watch('downloadOnWifiOnly', requestProcessing),
      ];
      handleAppState(true);
    },

    async stop() {
      for (const unsubscribe of unsubscribers.splice(0)) unsubscribe();
      await queue.stop();
    },
  };
}
