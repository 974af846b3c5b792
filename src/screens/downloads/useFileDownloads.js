import { useNavigation } from '@react-navigation/native';

import { useAction } from '../../hooks/useAction';
import { useDownloadProgress, useDownloads } from '../../hooks/useDownloads';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { describeQueueError } from './downloadWording';

function getStatus(missingFiles, pendingDownloads, downloads) {
  if (pendingDownloads.some(({ state }) => state === 'failed')) return 'failed';
  if (pendingDownloads.some(({ state }) => state === 'queued')) return 'pending';
  if (pendingDownloads.length > 0) return 'paused';
  if (missingFiles.length > 0) return 'none';
  return downloads.length > 0 ? 'done' : 'local';
}

/**
 * The download state of a group of files (a movie, an episode, a season), and the action that downloads the rest.
 * `status` is `local` if all are on the device without a download, else `none`, `pending`, `paused`, `failed` or
 * `done`.
 *
 * @param {import('../../services/library/createTitleDetails').FileSummary[]} files
 */
export function useFileDownloads(files) {
  const navigation = useNavigation();
  const showToast = useToast();
  const { downloads: downloadService, settings, connectivity } = useServices();
  const allDownloads = useDownloads().data ?? [];

  const fileIds = new Set(files.map(({ id }) => id));
  const downloads = allDownloads.filter(({ fileId }) => fileIds.has(fileId));
  const queuedIds = new Set(downloads.map(({ fileId }) => fileId));
  const missingFiles = files.filter(({ id, isOnDevice }) => !isOnDevice && !queuedIds.has(id));
  const pendingDownloads = downloads.filter(({ state }) => state !== 'done');
  const { receivedBytes, sizeBytes } = useDownloadProgress(downloads);

  function announceQueued() {
    const isWaiting = settings.store.getState().downloadOnWifiOnly && !connectivity.store.getState().isWifi;
    showToast(isWaiting ? 'Will download on Wi-Fi' : 'Added to your downloads', {
      action: { label: 'View', onPress: () => navigation.navigate('Downloads') },
    });
  }

  const queueing = useAction(() => downloadService.queueFiles(missingFiles.map(({ id }) => id)), {
    errorMessage: describeQueueError,
    onSuccess: announceQueued,
  });

  return {
    status: getStatus(missingFiles, pendingDownloads, downloads),
    progress: sizeBytes > 0 ? receivedBytes / sizeBytes : 0,
    downloads,
    missingFiles,
    queueMissingFiles: () => queueing.run(),
  };
}
