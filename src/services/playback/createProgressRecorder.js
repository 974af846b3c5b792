const SAVE_INTERVAL_MS = 10_000;
/** A paused player's position still drifts by fractions of a second, which must not overwrite another device's. */
const MIN_POSITION_CHANGE_SEC = 1;
/** How far before `startSec` a player may land, on a keyframe, and still count as having resumed. */
const START_TOLERANCE_SEC = 15;

/**
 * @typedef {object} ProgressRecorder No method rejects; `onSaveResult` reports failures.
 * @property {(progress: { positionSec: number, durationSec: number }) => void} recordPosition Call on every time
 *   update. Saves every 10 s. A player that could not seek to `startSec` is ignored until it gets there.
 * @property {(progress: { positionSec: number, durationSec: number }) => void} recordSeek Call when the viewer seeks.
 * @property {(positionSec: number) => void} resetPosition Continues from a position that is already saved.
 * @property {() => Promise<void>} flush Saves now and requests a sync. Call on pause and on going to the background.
 * @property {() => Promise<void>} close Flushes, then ignores every later position.
 * @property {() => Promise<void>} complete Saves the file as played to its end, then closes.
 */

/**
 * Decides when the progress of one opened file is saved, on this device or on a cast target.
 *
 * @param {object} options
 * @param {string} options.fileId
 * @param {number} options.startSec Where playback starts. Nothing is saved until the position moves from it.
 * @param {(result: { fileId: string, isSaved: boolean }) => void} options.onSaveResult
 * @returns {ProgressRecorder}
 */
export function createProgressRecorder({ fileId, startSec, viewing, sync, clock, onSaveResult }) {
  let progress = null;
  let savedPositionSec = startSec;
  let minPositionSec = startSec - START_TOLERANCE_SEC;
  let lastSaveTimeMs = clock.now();
  let pendingSave = Promise.resolve();
  let isClosed = false;

  async function writeProgress({ positionSec, durationSec }) {
    if (Math.abs(positionSec - savedPositionSec) < MIN_POSITION_CHANGE_SEC) return;
    try {
      await viewing.saveProgress({
        fileId,
        positionSec: Math.floor(positionSec),
        durationSec: Math.floor(durationSec),
      });
      savedPositionSec = positionSec;
      onSaveResult({ fileId, isSaved: true });
    } catch {
      // savedPositionSec is unchanged, so the next save retries.
      onSaveResult({ fileId, isSaved: false });
    }
  }

  function saveProgress() {
    const snapshot = progress;
    lastSaveTimeMs = clock.now();
    if (snapshot) pendingSave = pendingSave.then(() => writeProgress(snapshot));
    return pendingSave;
  }

  function recordPosition({ positionSec, durationSec }) {
    if (isClosed || !Number.isFinite(positionSec) || !(durationSec > 0)) return;
    if (positionSec < minPositionSec) return;
    minPositionSec = 0;
    progress = { positionSec, durationSec };
    if (Math.abs(clock.now() - lastSaveTimeMs) >= SAVE_INTERVAL_MS) saveProgress();
  }

  function recordSeek(seekProgress) {
    minPositionSec = 0;
    recordPosition(seekProgress);
  }

  function resetPosition(positionSec) {
    progress = null;
    savedPositionSec = positionSec;
    minPositionSec = positionSec - START_TOLERANCE_SEC;
  }

  async function flush() {
    await saveProgress();
    sync.requestSync();
  }

  function close() {
    isClosed = true;
    return flush();
  }

  function complete() {
    if (progress) recordPosition({ positionSec: progress.durationSec, durationSec: progress.durationSec });
    return close();
  }

  return { recordPosition, recordSeek, resetPosition, flush, close, complete };
}
