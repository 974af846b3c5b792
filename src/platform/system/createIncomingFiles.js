import * as Linking from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { isReplayedUrl } from './getSystemModule';

/** What expo-sharing opens after a share. */
const SHARE_URL = 'kinora://expo-sharing';

/**
 * What differs between the systems.
 *
 * @typedef {object} FileReceiver
 * @property {(uris: string[]) => import('../../services/adapters').IncomingFile[]} describeSharedFiles
 * @property {(url: ?string) => import('../../services/system/systemAdapters').FileDelivery | null} takeOpenedFiles
 */

/** The resolved payloads are not used: on Android they copy every file to the cache, without progress. */
const listSharedUris = () => getSharedPayloads().map(({ value }) => value);

/**
 * @param {FileReceiver} receiver
 * @returns {import('../../services/system/systemAdapters').IncomingFiles}
 */
export function createIncomingFiles(receiver) {
  /** expo-sharing reports a share until it is cleared, and clearing deletes its copies of the files. */
  let importingShareKey = null;

  function takeSharedFiles() {
    const uris = listSharedUris();
    const shareKey = uris.join();
    if (uris.length === 0 || shareKey === importingShareKey) return null;
    importingShareKey = shareKey;
    return {
      files: receiver.describeSharedFiles(uris),
      release() {
        // A later share has replaced this one, and still needs its copies.
        if (listSharedUris().join() !== shareKey) return;
        clearSharedPayloads();
        importingShareKey = null;
      },
    };
  }

  return {
    subscribe(listener) {
      function deliverFiles(url) {
        for (const delivery of [takeSharedFiles(), receiver.takeOpenedFiles(url)]) {
          if (delivery?.files.length > 0) listener(delivery);
          else delivery?.release();
        }
      }
      const subscription = Linking.addEventListener('url', ({ url }) => deliverFiles(url));
      if (isReplayedUrl(SHARE_URL)) clearSharedPayloads();
      const pendingUrl = Linking.getLinkingURL();
      deliverFiles(pendingUrl && !isReplayedUrl(pendingUrl) ? pendingUrl : null);
      return () => subscription.remove();
    },
  };
}
