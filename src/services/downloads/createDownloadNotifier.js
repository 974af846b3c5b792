import { AppError } from '../../domain/AppError';
import { formatCount } from '../../domain/format';

function describeDownloads(downloads) {
  const [{ titleId, titleName }] = downloads;
  if (downloads.length === 1) return `${titleName} is ready to watch offline.`;
  const videoCount = formatCount(downloads.length, 'video');
  const isOneTitle = downloads.every((download) => download.titleId === titleId);
  return `${isOneTitle ? `${videoCount} of ${titleName}` : videoCount} are ready to watch offline.`;
}

/** The optional notification: one each time the queue has been worked through. */
export function createDownloadNotifier({ notifications, settings }) {
  return {
    /** Rejects with `permissionDenied`, and stays off, if the system refuses notifications. */
    async setEnabled(isEnabled) {
      if (isEnabled && !(await notifications.requestPermission())) {
        throw new AppError('permissionDenied', 'The notification permission was refused');
      }
      await settings.update({ notifyOnDownload: isEnabled });
    },

    async notifyFinished(downloads) {
      if (!settings.store.getState().notifyOnDownload) return;
      await notifications.showNotification({
        title: 'Download finished',
        body: describeDownloads(downloads),
      });
    },
  };
}
