const KEEP_AWAKE_TAG = 'sharing';
/** Long enough for a full buffer to drain, or for a short pause. */
const IDLE_TIMEOUT_MS = 10 * 60 * 1000;

/** Keeps the screen on while another device streams from this library, since locking it would end the stream. */
export function createStreamingWakeLock({ keepAwake }) {
  let timer = null;
  let isStopped = false;

  function release() {
    if (timer === null) return;
    clearTimeout(timer);
    timer = null;
    keepAwake.deactivate(KEEP_AWAKE_TAG);
  }

  function renew() {
    // A request can still be in flight at teardown.
    if (isStopped) return;
    if (timer === null) keepAwake.activate(KEEP_AWAKE_TAG);
    clearTimeout(timer);
    timer = setTimeout(release, IDLE_TIMEOUT_MS);
  }

  function stop() {
    isStopped = true;
    release();
  }

  return { renew, release, stop };
}
