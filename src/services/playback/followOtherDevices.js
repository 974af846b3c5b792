import { runInBackground } from '../backgroundTasks';
import { findPlaybackState } from '../database/repositories/viewingRepository';

const selectPausedFileId = ({ status, isPlaying, playable }) =>
  status === 'ready' && !isPlaying ? playable.fileId : null;

/**
 * Moves a paused player to the position that another device has saved since the pause. Otherwise Play would
 * continue from the older position and overwrite the newer one.
 *
 * @returns {() => void} Stops following.
 */
export function followOtherDevices(session, { changes, database }) {
  /** @type {{ fileId: string, lastState: Promise<object | null> } | null} */
  let pause = null;

  async function moveToNewerPosition(observedPause) {
    const { fileId, lastState } = observedPause;
    observedPause.lastState = findPlaybackState(database, fileId);
    const [previousState, state] = await Promise.all([lastState, observedPause.lastState]);
    const isNewRemoteState = Boolean(state?.deviceId) && state.updatedAt !== previousState?.updatedAt;
    if (isNewRemoteState && pause === observedPause) session.moveToSavedPosition(state.positionSec);
  }

  function watchPause(playbackState) {
    const fileId = selectPausedFileId(playbackState);
    if (fileId === (pause?.fileId ?? null)) return;
    pause = fileId && { fileId, lastState: findPlaybackState(database, fileId).catch(() => null) };
  }

  const unsubscribeFunctions = [
    session.store.subscribe(watchPause),
    changes.subscribe((topic) => topic === 'library' && pause && runInBackground(moveToNewerPosition(pause))),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
