import { createStore } from 'zustand/vanilla';

import { getEffectiveSpeed, normalizeSpeed } from '../../domain/playback/speeds';
import { clampPosition, isEndOfMedia } from '../../domain/playback/timeline';
import { createFailedSaves } from './createFailedSaves';
import { createFilePlayback } from './createFilePlayback';
import { createLibrarySource, createStreamSource } from './playbackSources';
import { IDLE_STATE, INITIAL_FILE_STATE } from './playbackState';

/** A paused player that is seeked to its very end reports no end, and cannot be resumed. */
const SEEK_END_MARGIN_SEC = 1;

/** The one thing that plays on this device, and the commands that control it. See docs/player.md. */
export function createPlaybackSession(context) {
  const { settings } = context;
  const store = createStore(() => ({ ...IDLE_STATE, hasSaveFailed: false }));
  /** @type {ReturnType<typeof createFilePlayback> | null} */
  let current = null;
  const failedSaves = createFailedSaves((hasSaveFailed) => store.setState({ hasSaveFailed }));
  let pendingStop = Promise.resolve();

  function stopCurrent(options) {
    pendingStop = Promise.all([pendingStop, current?.stop(options)]).then(() => {});
    return pendingStop;
  }

  async function openSource(source, { startSec, placeholder = null, isPreviousComplete = false } = {}) {
    const previousStop = stopCurrent({ isComplete: isPreviousComplete });
    if (current?.source !== source) current?.source.onClose?.();
    const playback = createFilePlayback(context, {
      store,
      source,
      onEnd: continueAfterEnd,
      onSaveResult: (result) => failedSaves.recordResult(result, playback.saveProgress),
    });
    current = playback;
    store.setState(({ status, speed }) => ({
      ...INITIAL_FILE_STATE,
      status: 'loading',
      playable: placeholder,
      positionSec: startSec ?? placeholder?.startSec ?? 0,
      isPlaying: true,
      speed: status === 'idle' ? settings.store.getState().defaultSpeed : speed,
    }));
    // The start position is read from the database, so the previous save must be in it.
    await previousStop;
    await playback.start(startSec);
  }

  function reopenAt(startSec) {
    const { playable } = store.getState();
    return openSource(current.source, { startSec: playable ? startSec : undefined, placeholder: playable });
  }

  async function playNext() {
    const state = store.getState();
    if (!state.nextPlayable) return;
    await openSource(current.source.createNextSource(state.nextPlayable), {
      placeholder: state.nextPlayable,
      isPreviousComplete: state.status === 'ready' && isEndOfMedia(state),
    });
  }

  function continueAfterEnd() {
    const { nextPlayable, isNextCancelled } = store.getState();
    const autoplaysEpisode = settings.store.getState().autoplayNext && !isNextCancelled;
    if (nextPlayable?.isContinuation || autoplaysEpisode) playNext();
  }

  function play() {
    const { status, player, positionSec } = store.getState();
    if (status === 'ended') reopenAt(0);
    else if (status === 'error') reopenAt(positionSec);
    else if (current) {
      store.setState({ isPlaying: true });
      player?.play();
    }
  }

  function pause() {
    store.setState({ isPlaying: false });
    store.getState().player?.pause();
    current?.saveProgress();
  }

  function clampToSeekable(positionSec) {
    return clampPosition(positionSec, store.getState().durationSec - SEEK_END_MARGIN_SEC);
  }

  function seekTo(requestedSec) {
    const { status, playable, durationSec } = store.getState();
    const positionSec = clampToSeekable(requestedSec);
    if (status === 'ended' && requestedSec < durationSec) reopenAt(positionSec);
    else if (playable && (status === 'ready' || status === 'loading')) current.seekTo(positionSec);
  }

  function updateSpeed(patch) {
    store.setState(patch);
    store.getState().player?.setSpeed(getEffectiveSpeed(store.getState()));
  }

  async function close() {
    const stop = stopCurrent();
    current?.source.onClose?.();
    current = null;
    store.setState(IDLE_STATE);
    await stop;
  }

  return {
    store,

    /** Plays a library file from `startSec`, or from where the viewer left off on any device. */
    async openFile(fileId, { startSec } = {}) {
      const { playable, isPlaying } = store.getState();
      if (playable?.fileId === fileId && isPlaying && startSec === undefined) return;
      await openSource(createLibrarySource(context, fileId), { startSec });
    },

    /**
     * Plays a stream that is not in this library. With `playable.fileId`, its progress is saved.
     * @param {import('./playbackSources').StreamRequest} request
     */
    openStream: (request) => openSource(createStreamSource(() => request)),

    /** Resumes; after the end it replays, and after an error it retries at the same position. */
    play,
    pause,
    togglePlayback: () => (store.getState().isPlaying ? pause() : play()),
    seekTo,
    /** Like `seekTo`, for a position that another device saved. It is not saved again. */
    moveToSavedPosition: (positionSec) => current.moveToSavedPosition(clampToSeekable(positionSec)),
    seekBy: (offsetSec) => seekTo(store.getState().positionSec + offsetSec),
    setSpeed: (speed) => updateSpeed({ speed: normalizeSpeed(speed) }),
    setBoosted: (isBoosted) => updateSpeed({ isBoosted }),
    setAspectMode: (aspectMode) => store.setState({ aspectMode }),
    playNext,
    cancelNext: () => store.setState({ isNextCancelled: true }),
    selectAudioTrack: async (trackId) => current?.tracks.selectAudioTrack(trackId),
    selectSubtitleTrack: async (trackId) => current?.tracks.selectSubtitleTrack(trackId),
    pickSubtitleFile: async () => current?.tracks.pickSubtitleFile(),
    setSubtitleDelay: async (delaySec) => current?.tracks.setSubtitleDelay(delaySec),
    saveProgress: async () => current?.saveProgress(),
    retrySave: failedSaves.retryAll,
    /** Releases the player, and resolves once the progress is saved. */
    close,
  };
}
