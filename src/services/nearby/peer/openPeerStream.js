import { selectMimeType } from '../../../domain/nearby/containerMimeTypes';
import { MAX_READ_BYTES } from '../../../domain/nearby/peerMessages';
import { createReadAheadReader } from './createReadAheadReader';

/**
 * Makes a paired device's file playable: the loopback server decrypts it range by range.
 *
 * @returns {Promise<import('../NearbyTransport').SharedStream>}
 */
export async function openPeerStream({ peerClient, loopbackServer, deviceId, file }) {
  const { subtitles, ...description } = file;
  const { fileId, container, sizeBytes } = file;
  const readBlock = (offset, length) =>
    peerClient.callMethod(deviceId, 'readFile', { fileId, offset, length });

  const link = await loopbackServer.shareMedia({
    openReader: async () => createReadAheadReader({ sizeBytes, blockBytes: MAX_READ_BYTES, readBlock }),
    mimeType: selectMimeType(container),
    extension: container,
  });

  return {
    ...description,
    uri: link.url,
    subtitles: subtitles.map((subtitle) => ({
      ...subtitle,
      readCues: () => peerClient.callMethod(deviceId, 'readSubtitle', { fileId, subtitleId: subtitle.id }),
    })),
    close: link.revoke,
  };
}
