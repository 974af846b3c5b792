import { AppError } from '../../domain/AppError';
import { createEngineRunner } from './createEngineRunner';
import { createProgressRecorder } from './createProgressRecorder';
import { createTrackSelection } from './createTrackSelection';

/**
 * Where a playback gets its video from: the library, or a stream of a paired device.
 *
 * @typedef {object} PlaybackSource
 * @property {() => Promise<import('./toPlaybackItem').PlaybackItem>} loadItem
 * @property {() => Promise<import('./PlayerEngine').MediaStream>} resolveStream
 * @property {() => Promise<import('../subtitles/subtitleFiles').SubtitleFileTrack[]>} listSubtitleTracks
 * @property {() => Promise<object>} [openReader]
 * @property {() => Promise<import('./toPlaybackItem').PlaybackItem | null>} loadNextItem
 * @property {(nextItem: import('./toPlaybackItem').PlaybackItem) => PlaybackSource} createNextSource
 * @property {() => void} [onClose]
 */

/**
 * The playback of one file, from loading to its end, an error or `stop`. Once stopped it no longer touches
 * `store`, so nothing of one episode can reach the next.
 *
 * @param {object} context The adapters and services.
 * @param {{ store: object, source: PlaybackSource, onEnd: () => void, onSaveResult: (result: { fileId: string, isSaved: boolean }) => void }} options
 */
export function createFilePlayback(context, { store, source, onEnd, onSaveResult }) {
  const { viewing, sync, clock } = context;
  const tracks = createTrackSelection(context, store);
  let recorder = null;
  let runner = null;
  let isStopped = false;
  let isReplaced = false;

  function movePlayer(positionSec) {
    store.setState({ positionSec });
    runner?.seekTo(positionSec);
  }

  function releasePlayer({ isComplete = false } = {}) {
    isStopped = true;
    runner?.stop();
    return isComplete ? recorder?.complete() : recorder?.close();
  }

  /** Tells a file that no engine decodes from one that cannot be read. */
  async function diagnoseFailure() {
    if (!source.openReader) return 'connectionLost';
    const reader = await source.openReader();
    try {
      await reader.readBytes(0, 1);
      return 'unsupportedMedia';
    } finally {
      await reader.close?.();
    }
  }

  function showError(errorCode) {
    if (!isReplaced) store.setState({ status: 'error', errorCode, isPlaying: false });
  }

  function showThrownError(error) {
    showError(error instanceof AppError ? error.code : 'unreadable');
  }

  function handleFailure({ isConnectionLost }) {
    releasePlayer();
    if (isConnectionLost) showError('connectionLost');
    else diagnoseFailure().then(showError, showThrownError);
  }

  function handleEnd() {
    releasePlayer({ isComplete: true });
    store.setState(({ durationSec }) => ({ status: 'ended', isPlaying: false, positionSec: durationSec }));
    onEnd();
  }

  async function loadFile(requestedStartSec) {
    const playable = await source.loadItem();
    if (isStopped) return;
    const startSec = requestedStartSec ?? playable.startSec;
    store.setState({ playable, positionSec: startSec, durationSec: playable.durationSec ?? 0 });

    const [stream, subtitleFiles, nextPlayable] = await Promise.all([
      source.resolveStream(),
      source.listSubtitleTracks(),
      source.loadNextItem(),
    ]);
    if (isStopped) return;
    store.setState({ nextPlayable });
    if (playable.fileId) {
      recorder = createProgressRecorder({
        fileId: playable.fileId,
        startSec,
        viewing,
        sync,
        clock,
        onSaveResult,
      });
    }
    await tracks.load(playable, subtitleFiles);
    if (isStopped) return;

    runner = createEngineRunner(context, {
      store,
      stream,
      openReader: source.openReader,
      onLoad: tracks.startReadingFiles,
      onPositionChange: () => recorder?.recordPosition(store.getState()),
      onPause: () => recorder?.flush(),
      onTracksChange: tracks.setEmbeddedTracks,
      onEnd: handleEnd,
      onFailure: handleFailure,
    });
    await runner.start();
  }

  return {
    source,
    tracks,
    /** Starts at `startSec`, or where the viewer left off. A failure becomes the store's error. */
    start: (startSec) => loadFile(startSec).catch(showThrownError),
    seekTo(positionSec) {
      movePlayer(positionSec);
      recorder?.recordSeek(store.getState());
    },
    moveToSavedPosition(positionSec) {
      movePlayer(positionSec);
      recorder?.resetPosition(positionSec);
    },
    saveProgress: async () => recorder?.flush(),
    /** Releases the player, and resolves once the progress is saved. */
    async stop(options) {
      isReplaced = true;
      tracks.stop();
      await releasePlayer(options);
    },
  };
}
