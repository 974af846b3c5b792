import { DownloadTask, File } from 'expo-file-system';

/**
 * Downloads natively; on iOS in a background session, which goes on while the app is suspended.
 *
 * @returns {import('../../services/sources/sourcesAdapters').Downloader}
 */
export function createDownloader({ fileSystem }) {
  async function downloadFile({ url, headers, path, onProgress, signal }) {
    const task = new DownloadTask(url, new File(fileSystem.getUri(path)), {
      headers,
      signal,
      sessionType: 'background',
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });

    let rejectOnAbort;
    try {
      await new Promise((resolve, reject) => {
        // On Android, a task that is cancelled between two reads never settles its promise.
        rejectOnAbort = () => reject(new Error(`Download was aborted: path=${path}`));
        signal.addEventListener('abort', rejectOnAbort);
        task.downloadAsync().then(resolve, reject);
      });
    } finally {
      signal.removeEventListener('abort', rejectOnAbort);
    }
  }

  return { downloadFile };
}
