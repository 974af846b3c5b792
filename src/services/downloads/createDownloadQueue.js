import { createStore } from 'zustand/vanilla';

import { AppError } from '../../domain/AppError';
import { canTransferUnattended, getWaitReason } from '../../domain/downloadRules';
import { createSingleFlight } from '../backgroundTasks';
import {
  deleteSourcelessDownloads,
  listDownloadRecords,
  updateDownload,
} from '../database/repositories/downloadRepository';
import { listSources } from '../database/repositories/sourceRepository';
import { isDiskFullError } from '../storage/freeSpace';
import { createDownloadWorker } from './createDownloadWorker';
import { DOWNLOADS_DIRECTORY } from './downloadPaths';

const IDLE_STATE = { activeFileId: null, receivedBytes: 0 };

/**
 * @typedef {import('../database/repositories/downloadRepository').DownloadRecord & {
 *   sourceId?: string, waitReason: import('../../domain/downloadRules').WaitReason | null,
 * }} QueueEntry `sourceId` is the source to download from; if none can be used now, `waitReason` says why.
 */

function getErrorCode(error) {
  if (error instanceof AppError) return error.code;
  return isDiskFullError(error) ? 'insufficientSpace' : 'writeFailed';
}

/** Works through the queued downloads, one at a time. `store` holds the one in transfer and its progress. */
export function createDownloadQueue(context, { onFinished }) {
  const { database, fileSystem, sourceAccess, connectivity, settings, platformName, changes } = context;
  const worker = createDownloadWorker(context);
  const store = createStore(() => IDLE_STATE);
  let activeRun = null;
  let isStopped = false;
  let isForeground = false;

  /** @returns {Promise<QueueEntry[]>} */
  async function listEntries() {
    const sources = (await listSources(database)).filter(({ category }) => category !== 'device');
    const getReason = (source) =>
      getWaitReason(source, connectivity.store.getState(), settings.store.getState());
    return (await listDownloadRecords(database)).map((download) => {
      const candidates = sources
        .filter(({ id }) => download.sourceIds.includes(id))
        .sort((left, right) => (left.status === 'unreachable') - (right.status === 'unreachable'));
      const source = candidates.find((candidate) => !getReason(candidate));
      const waitReason = source || candidates.length === 0 ? null : getReason(candidates[0]);
      return { ...download, sourceId: source?.id, waitReason };
    });
  }

  const isRunnable = ({ state, sourceId }) => state === 'queued' && sourceId !== undefined;

  /** iOS suspends an app in the background, and finishes only the request that was already handed to it. */
  const isSuspending = () => platformName === 'ios' && !isForeground;

  function shouldRequestRest(url) {
    activeRun.hasRequestedRest = isSuspending() && canTransferUnattended(url, settings.store.getState());
    return activeRun.hasRequestedRest;
  }

  /** Resolves to whether the download finished. One that was aborted, or needs a sign-in, stays in the queue. */
  async function runDownload(entry, signal) {
    const onProgress = (receivedBytes) => signal.aborted || store.setState({ receivedBytes });
    try {
      await worker.downloadFile(entry, entry.sourceId, { shouldRequestRest, onProgress, signal });
      return true;
    } catch (error) {
      if (signal.aborted) return false;
      const errorCode = getErrorCode(error);
      if (errorCode === 'writeFailed') console.error(error);
      if (errorCode === 'authExpired') await sourceAccess.setStatus(entry.sourceId, 'authExpired');
      else await updateDownload(database, entry.id, { state: 'failed', errorCode });
      return false;
    }
  }

  async function runEntry(entry) {
    const controller = new AbortController();
    store.setState({ ...IDLE_STATE, activeFileId: entry.fileId });
    activeRun = { fileId: entry.fileId, controller, promise: runDownload(entry, controller.signal) };
    try {
      return await activeRun.promise;
    } finally {
      activeRun = null;
      store.setState(IDLE_STATE);
      changes.emit('downloads');
    }
  }

  async function abortActiveRun() {
    activeRun?.controller.abort();
    await activeRun?.promise;
  }

  /** Deleting a title or a source deletes rows only, so the files follow here. */
  async function removeOrphans() {
    await deleteSourcelessDownloads(database);
    const names = await fileSystem.listNames(DOWNLOADS_DIRECTORY);
    const fileIds = new Set((await listDownloadRecords(database)).map(({ fileId }) => fileId));
    for (const name of names)
      if (!fileIds.has(name)) await fileSystem.remove(`${DOWNLOADS_DIRECTORY}/${name}`);
  }

  const runQueue = createSingleFlight(async () => {
    const finishedEntries = [];
    while (!isStopped) {
      const entry = (await listEntries()).find(isRunnable);
      if (!entry || isStopped) break;
      if (await runEntry(entry)) finishedEntries.push(entry);
    }
    if (finishedEntries.length > 0) await onFinished(finishedEntries);
  });

  /** Stops the transfer if it may no longer run, and clears away what is no longer in the queue. */
  const reconcileQueue = createSingleFlight(async () => {
    const entries = await listEntries();
    if (!entries.some((entry) => entry.fileId === activeRun?.fileId && isRunnable(entry)))
      await abortActiveRun();
    await removeOrphans();
    changes.emit('downloads');
  });

  return {
    store,
    listEntries,
    reconcileQueue,

    /** Resolves once nothing that can be downloaded now is left. */
    async processQueue() {
      await reconcileQueue();
      await runQueue();
    },

    /** Before a suspension, restarts the running transfer as one request for the rest of its file. */
    setForeground(isNowForeground) {
      isForeground = isNowForeground;
      if (isSuspending() && !activeRun?.hasRequestedRest) activeRun?.controller.abort();
    },

    load() {
      isStopped = false;
    },

    async stop() {
      isStopped = true;
      await abortActiveRun();
    },
  };
}
