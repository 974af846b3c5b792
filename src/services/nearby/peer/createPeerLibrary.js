import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import { openPeerStream } from './openPeerStream';
import { encodeText } from './wireFormat';

/** Emptied at each launch. */
export const POSTER_CACHE_DIRECTORY = 'shared-posters';

/**
 * A paired device's library, over the encrypted channel.
 *
 * @returns {import('../NearbyTransport').SharedLibrary}
 */
export function createPeerLibrary({ peerClient, loopbackServer, fileSystem, deviceId }) {
  const callMethod = (method, parameters) => peerClient.callMethod(deviceId, method, parameters);

  return {
    listTitles: ({ text, offset }) => callMethod('listTitles', { text, offset }),
    getTitle: (titleId) => callMethod('getTitle', { titleId }),

    async getPosterUri(titleId) {
      // Hashed, so that the other device's id cannot name a path.
      const path = `${POSTER_CACHE_DIRECTORY}/${bytesToHex(sha256(encodeText(`${deviceId}/${titleId}`)))}`;
      if ((await fileSystem.getSize(path)) === null) {
        const bytes = await callMethod('readPoster', { titleId });
        if (!bytes) return null;
        await fileSystem.writeFile(path, bytes);
      }
      return fileSystem.getUri(path);
    },

    async openStream(fileId) {
      const file = await callMethod('getFile', { fileId });
      return openPeerStream({ peerClient, loopbackServer, deviceId, file });
    },
  };
}
