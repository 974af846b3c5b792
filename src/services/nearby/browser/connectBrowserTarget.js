import { AppError } from '../../../domain/AppError';
import { PROTOCOL_CAPABILITIES } from '../../../domain/nearby/castCapabilities';
import { listAcceptedContainers, selectMimeType } from '../../../domain/nearby/containerMimeTypes';

/**
 * Connects to a browser that has the receiver page open.
 *
 * @returns {import('../NearbyTransport').CastTarget}
 */
export function connectBrowserTarget({ localServer, receiver }) {
  const { connection, mimeTypes, canSetVolume } = receiver;
  let link = null;

  function assertConnected() {
    if (!connection.isConnected()) {
      throw new AppError('unreachable', `The receiver page is not connected: name=${receiver.name}`);
    }
  }

  async function load(media, { startSec, speed, onActivity }) {
    assertConnected();
    const previousLink = link;
    link = await localServer.shareMedia({
      openReader: media.openReader,
      mimeType: selectMimeType(media.container, mimeTypes),
      extension: media.container,
    });
    await previousLink?.revoke();
    Object.assign(receiver, { subtitles: media.subtitles, onActivity });
    connection.sendMessage({
      type: 'load',
      path: link.path,
      name: media.name,
      caption: media.caption,
      startSec,
      speed,
      subtitleTracks: media.subtitles.map(({ id, label }) => ({ id, label })),
      subtitleTrackId: media.preferredSubtitleId,
    });
    return { isStreamedFromPhone: true };
  }

  assertConnected();
  return {
    capabilities: {
      ...PROTOCOL_CAPABILITIES.browser,
      containers: listAcceptedContainers(mimeTypes),
      canSetVolume,
    },
    load,

    async sendCommand(command) {
      assertConnected();
      connection.sendMessage(command);
    },

    async getStatus() {
      assertConnected();
      return connection.getStatus();
    },

    async release() {
      receiver.subtitles = [];
      await link?.revoke();
    },
  };
}
