import { AppError } from '../../../domain/AppError';
import { describeSharedFile } from './describeSharedFile';

/** Decides which files a paired device may read, and serves them. */
export function createPeerFileAccess({ pairedDevices, loadCastMedia, streamingWakeLock }) {
  const grants = new Set();
  /** Streaming asks for one file many times a second, so its description is kept. */
  const lastMediaByDeviceId = new Map();

  /** A device may read a file that was cast to it, and any file while the library is shared. */
  async function getAuthorizedMedia(deviceId, fileId) {
    const grant = [...grants].find((entry) => entry.deviceId === deviceId && entry.media.fileId === fileId);
    if (grant) return grant.media;
    if (!pairedDevices.store.getState().isSharingLibrary) {
      throw new AppError('notShared', `The file is not shared: fileId=${fileId}`);
    }
    streamingWakeLock.renew();
    const lastMedia = lastMediaByDeviceId.get(deviceId);
    const media = lastMedia?.fileId === fileId ? lastMedia : await loadCastMedia(fileId);
    lastMediaByDeviceId.set(deviceId, media);
    return media;
  }

  const handlers = {
    async getFile({ fileId }, { deviceId }) {
      lastMediaByDeviceId.delete(deviceId);
      return describeSharedFile(await getAuthorizedMedia(deviceId, fileId));
    },

    async readFile({ fileId, offset, length }, { deviceId }) {
      const reader = await (await getAuthorizedMedia(deviceId, fileId)).openReader();
      try {
        const availableBytes = Math.min(length, reader.sizeBytes - offset);
        return availableBytes > 0 ? await reader.readBytes(offset, availableBytes) : new Uint8Array(0);
      } finally {
        await reader.close?.();
      }
    },

    async readSubtitle({ fileId, subtitleId }, { deviceId }) {
      const { subtitles } = await getAuthorizedMedia(deviceId, fileId);
      const subtitle = subtitles.find(({ id }) => id === subtitleId);
      if (!subtitle) throw new AppError('notFound', `No such subtitle: subtitleId=${subtitleId}`);
      return subtitle.readCues();
    },
  };

  return {
    handlers,

    /** Lets one device read one file until the returned function is called. */
    grantFile(deviceId, media) {
      const grant = { deviceId, media };
      grants.add(grant);
      return () => grants.delete(grant);
    },
  };
}
