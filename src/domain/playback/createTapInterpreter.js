/** Taps this close together are a double tap. */
const DOUBLE_TAP_TIMEOUT_MS = 280;
/** After a double tap has seeked, each further tap within this time seeks again. */
const REPEAT_TAP_TIMEOUT_MS = 700;

/**
 * Turns taps on the video into commands. A native double-tap recogniser would count a run of taps in pairs.
 *
 * @param {object} handlers
 * @param {() => void} handlers.onSingleTap
 * @param {() => void} handlers.onCenterDoubleTap
 * @param {(direction: -1 | 1, stepCount: number) => void} handlers.onSeek `stepCount` counts the run's seeks so far.
 * @param {() => void} handlers.onSeekEnd
 * @returns {{ registerTap: (direction: -1 | 0 | 1) => void, cancel: () => void }}
 */
export function createTapInterpreter({ onSingleTap, onCenterDoubleTap, onSeek, onSeekEnd }) {
  let run = null;

  function cancel() {
    clearTimeout(run?.timeoutId);
    run = null;
  }

  function finishRun() {
    const { stepCount } = run;
    cancel();
    if (stepCount === 0) onSingleTap();
    else onSeekEnd();
  }

  function continueRun(direction, stepCount) {
    cancel();
    const timeoutMs = stepCount === 0 ? DOUBLE_TAP_TIMEOUT_MS : REPEAT_TAP_TIMEOUT_MS;
    run = { direction, stepCount, timeoutId: setTimeout(finishRun, timeoutMs) };
  }

  function registerTap(direction) {
    if (run && run.direction !== direction) finishRun();
    if (!run) {
      continueRun(direction, 0);
    } else if (direction === 0) {
      cancel();
      onCenterDoubleTap();
    } else {
      continueRun(direction, run.stepCount + 1);
      onSeek(direction, run.stepCount);
    }
  }

  return { registerTap, cancel };
}
