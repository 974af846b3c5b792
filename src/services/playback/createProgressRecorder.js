const SAVE_INTERVAL_MS = 10_000;
/** A paused player's position still drifts by fractions of a second, which must not overwrite another device's. */
const MIN_POSITION_CHANGE_SEC = 1;

/**
 * @typedef {object} ProgressRecorder No method rejects; `onSaveResult` reports failures.
 * @property {(progress: { positionSec: number, durationSec: number }) => void} recordPosition Call on every time
 *   update and seek. Saves every 10 s.
 * @property {() => Promise<void>} flush Saves now and requests a sync. Call on pause and on going to the background.
 * @property {() => Promise<void>} close Flushes, then ignores every later position.
 * @property {() => Promise<void>} complete Saves the file as played to its end, then closes.
 */

/**
 * Decides when the progress of one opened file is saved, on this device or on a cast target.
 *
 * @param {object} options
 * @param {string} options.fileId
 * @param {number} [options.startSec] Where playback starts. Nothing is saved until the position moves from it.
 * @param {(result: { isSaved: boolean }) => void} [options.onSaveResult]
 * @returns {ProgressRecorder}
 */
export function createProgressRecorder({ fileId, startSec = null, viewing, sync, clock, onSaveResult }) {
  let progress = null;
  let savedPositionSec = startSec;
  let lastSaveTimeMs = clock.now();
  let pendingSave = Promise.resolve();
  let isClosed = false;

  async function writeProgress({ positionSec, durationSec }) {
    if (savedPositionSec !== null && Math.abs(positionSec - savedPositionSec) < MIN_POSITION_CHANGE_SEC)
      return;
    try {
      await viewing.saveProgress({
        fileId,
        positionSec: Math.floor(positionSec),
        durationSec: Math.floor(durationSec),
      });
      savedPositionSec = positionSec;
      onSaveResult?.({ isSaved: true });
    } catch {
      // savedPositionSec is unchanged, so the next save retries.
      onSaveResult?.({ isSaved: false });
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
    progress = { positionSec, durationSec };
    if (Math.abs(clock.now() - lastSaveTimeMs) >= SAVE_INTERVAL_MS) saveProgress();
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

  return { recordPosition, flush, close, complete };
}
