import { runInBackground } from '../backgroundTasks';

const KEEP_AWAKE_TAG = 'wifiUpload';
/** Covers the gap between two files and a short loss of the connection. */
const RELEASE_DELAY_MS = 60 * 1000;

/**
 * Keeps the screen on while an upload is running, because iOS suspends the server with a locked app.
 * @returns {() => void} Releases the screen and stops watching.
 */
export function keepAwakeWhileReceiving({ uploads, keepAwake }) {
  let isActive = false;
  let releaseTimer = null;

  function setActive(shouldBeActive) {
    if (isActive === shouldBeActive) return;
    isActive = shouldBeActive;
    runInBackground(isActive ? keepAwake.activate(KEEP_AWAKE_TAG) : keepAwake.deactivate(KEEP_AWAKE_TAG));
  }

  const unsubscribe = uploads.store.subscribe((state) => {
    clearTimeout(releaseTimer);
    if (state.uploads.some(({ status }) => status === 'receiving' || status === 'importing')) setActive(true);
    else if (isActive) releaseTimer = setTimeout(() => setActive(false), RELEASE_DELAY_MS);
  });

  return () => {
    unsubscribe();
    clearTimeout(releaseTimer);
    setActive(false);
  };
}
