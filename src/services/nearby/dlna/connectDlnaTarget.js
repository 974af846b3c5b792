import { PROTOCOL_CAPABILITIES } from '../../../domain/nearby/castCapabilities';
import { createCastStatus } from '../../../domain/nearby/castMessages';
import { listAcceptedContainers, selectMimeType } from '../../../domain/nearby/containerMimeTypes';
import { isEndOfMedia } from '../../../domain/playback/timeline';
import { createRendererClient, ignoreRefusal } from './createRendererClient';
import { createStartSeek } from './createStartSeek';
import { shareDlnaMedia } from './shareDlnaMedia';

const STATE_BY_TRANSPORT_STATE = { PLAYING: 'playing', PAUSED_PLAYBACK: 'paused', TRANSITIONING: 'loading' };

/**
 * Connects to a DLNA renderer.
 *
 * @returns {Promise<import('../NearbyTransport').CastTarget>}
 */
export async function connectDlnaTarget({ lanFetch, localServer, clock, renderer }) {
  const client = createRendererClient({ lanFetch, renderer });
  const mimeTypes = await client.listMimeTypes().catch(ignoreRefusal);
  const canSetVolume = (await client.getVolume().catch(ignoreRefusal)) !== null;

  let link = null;
  /** Null until the renderer has started to play. */
  let lastProgress = null;
  let startSeek = null;

  async function release() {
    await link?.revoke();
  }

  async function load(media, { startSec }) {
    // Many renderers refuse a new address unless they are stopped, and refuse Stop if they are.
    await client.stop().catch(ignoreRefusal);
    const previousLink = link;
    link = await shareDlnaMedia({
      localServer,
      media,
      mimeType: selectMimeType(media.container, mimeTypes ?? []),
    });
    await previousLink?.revoke();
    lastProgress = null;
    startSeek = startSec > 0 ? createStartSeek({ client, clock, startSec }) : null;
    await client.setMedia(link.url, link.didl);
    await client.play();
    return { isStreamedFromPhone: true };
  }

  /** A renderer reports STOPPED before it starts, at the end, and when its own remote stops it. */
  function getInactiveState(hasOtherMedia) {
    if (!lastProgress) return 'loading';
    return !hasOtherMedia && lastProgress.durationSec && isEndOfMedia(lastProgress) ? 'ended' : 'stopped';
  }

  async function getStatus() {
    // Read in this order, a renderer that stops in between cannot appear to play at position 0.
    const { trackUrl, positionSec, durationSec } = await client.getPositionInfo();
    const { transportState, hasError } = await client.getTransportInfo();
    const state = STATE_BY_TRANSPORT_STATE[transportState];
    const hasOtherMedia = trackUrl.startsWith('http') && !trackUrl.includes(link.path);

    if (state === undefined && hasError) return createCastStatus({ state: 'failed' });
    if (state === undefined || hasOtherMedia)
      return createCastStatus({ state: getInactiveState(hasOtherMedia) });
    if (state === 'loading') return createCastStatus({ state });

    lastProgress = { positionSec, durationSec };
    if (await startSeek?.continueFrom(positionSec)) return createCastStatus({ state: 'loading' });
    startSeek = null;
    const volume = canSetVolume ? await client.getVolume().catch(ignoreRefusal) : null;
    return createCastStatus({ state, positionSec, durationSec, volume });
  }

  const commandHandlers = {
    play: client.play,
    pause: client.pause,
    stop: client.stop,
    setVolume: ({ volume }) => client.setVolume(volume),
    seek: ({ positionSec }) => {
      startSeek = null;
      return client.seekTo(positionSec);
    },
  };

  return {
    capabilities: {
      ...PROTOCOL_CAPABILITIES.dlna,
      containers: mimeTypes && listAcceptedContainers(mimeTypes),
      canSetVolume,
    },
    load,
    getStatus,
    release,
    async sendCommand(command) {
      await commandHandlers[command.type](command);
    },
  };
}
