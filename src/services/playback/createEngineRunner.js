import { chooseEngineOrder } from '../../domain/playback/chooseEngineOrder';
import { createSeekFilter } from '../../domain/playback/createSeekFilter';
import { getEffectiveSpeed } from '../../domain/playback/speeds';
import { isEndOfMedia } from '../../domain/playback/timeline';
import { prepareStream } from './prepareStream';

/** AVPlayer waits for a dead connection without limit. */
const STALL_TIMEOUT_MS = 45_000;

/** Returns `listener` with every event dropped once `isActive()` is false. */
function guardListener(listener, isActive) {
  return Object.fromEntries(
    Object.entries(listener).map(([name, handle]) => [name, (event) => isActive() && handle(event)]),
  );
}

/**
 * Plays one stream: tries each engine in turn at the current position, and mirrors its events in `store`.
 *
 * @param {object} context The adapters and services.
 * @param {object} options
 * @param {import('zustand').StoreApi<import('./playbackState').PlaybackState>} options.store
 * @param {import('./PlayerEngine').MediaStream} options.stream
 * @param {() => Promise<object>} [options.openReader] Reads the file for the loopback listener.
 * @param {() => void} options.onLoad
 * @param {() => void} options.onPositionChange
 * @param {() => void} options.onPause
 * @param {import('./PlayerEngine').PlayerListener['onTracksChange']} options.onTracksChange
 * @param {() => void} options.onEnd
 * @param {(failure: { isConnectionLost: boolean }) => void} options.onFailure No engine is left to try.
 */
export function createEngineRunner(context, { store, stream, openReader, ...handlers }) {
  const { playerEngines, platformName, settings, loopbackServer } = context;
  const { playable } = store.getState();
  const remainingEngines = chooseEngineOrder(platformName, playable.mediaInfo)
    .map((name) => playerEngines.find((engine) => engine.name === name))
    .filter(Boolean);
  const seekFilter = createSeekFilter(store.getState().positionSec);
  let attempt = null;
  let stallTimeoutId = null;
  let hasAdvanced = false;
  let isStopped = false;

  function releaseAttempt() {
    clearTimeout(stallTimeoutId);
    stallTimeoutId = null;
    if (!attempt) return;
    // The view must let go of the player before it is released.
    store.setState({ player: null, isBuffering: false });
    attempt.player.release();
    attempt.revoke();
    attempt = null;
  }

  function handleError() {
    releaseAttempt();
    // A remote file that has been playing is decodable; the other engine would wait for the same connection.
    const isConnectionLost = stream.isRemote && hasAdvanced;
    if (isConnectionLost) handlers.onFailure({ isConnectionLost });
    else startNextEngine();
  }

  function watchForStall(isWaiting) {
    if (isWaiting && stream.isRemote) {
      stallTimeoutId ??= setTimeout(() => handlers.onFailure({ isConnectionLost: true }), STALL_TIMEOUT_MS);
    } else {
      clearTimeout(stallTimeoutId);
      stallTimeoutId = null;
    }
  }

  /** @type {import('./PlayerEngine').PlayerListener} */
  const listener = {
    onLoad({ durationSec }) {
      watchForStall(false);
      store.setState({ status: 'ready', durationSec: durationSec || store.getState().durationSec });
      handlers.onLoad();
    },
    onProgress(positionSec) {
      if (positionSec === store.getState().positionSec || !seekFilter.acceptsReport(positionSec)) return;
      hasAdvanced = true;
      store.setState({ positionSec });
      handlers.onPositionChange();
    },
    onPlayingChange(isPlaying) {
      store.setState({ isPlaying });
      if (!isPlaying) handlers.onPause();
    },
    onBufferingChange(isBuffering) {
      watchForStall(isBuffering);
      if (isBuffering !== store.getState().isBuffering) store.setState({ isBuffering });
    },
    onTracksChange: handlers.onTracksChange,
    onEnd: () => (isEndOfMedia(store.getState()) ? handlers.onEnd() : handleError()),
    onError: handleError,
  };

  function createPlayer(engine, preparedStream) {
    const state = store.getState();
    seekFilter.expectPosition(state.positionSec);
    const options = {
      stream: preparedStream,
      startSec: state.positionSec,
      speed: getEffectiveSpeed(state),
      playsInBackground: settings.store.getState().backgroundAudio,
      metadata: { title: playable.name, subtitle: playable.subtitle, artworkUri: playable.artworkUri },
    };
    const player = engine.createPlayer(
      options,
      guardListener(listener, () => attempt?.player === player),
    );
    if (!state.isPlaying) player.pause();
    return player;
  }

  async function startNextEngine() {
    const engine = remainingEngines.shift();
    if (!engine) return handlers.onFailure({ isConnectionLost: false });
    const { capabilities } = engine;
    const { container } = playable.mediaInfo;
    store.setState({ status: 'loading' });
    let prepared = null;
    try {
      prepared = await prepareStream({ stream, capabilities, container, openReader, loopbackServer });
      if (isStopped) return prepared.revoke();
      attempt = { player: createPlayer(engine, prepared.stream), revoke: prepared.revoke };
    } catch {
      // An engine that cannot be started has failed like one that reports an error.
      prepared?.revoke();
      return isStopped ? undefined : startNextEngine();
    }
    store.setState({ engine, capabilities, player: attempt.player });
    return watchForStall(true);
  }

  return {
    start: startNextEngine,
    seekTo(positionSec) {
      seekFilter.expectPosition(positionSec);
      attempt?.player.seekTo(positionSec);
    },
    stop() {
      isStopped = true;
      releaseAttempt();
    },
  };
}
