import { ignoreRefusal } from './createRendererClient';

const MAX_ATTEMPT_COUNT = 4;
/** Seeking again sooner would restart the buffering of a slow TV. */
const RETRY_DELAY_MS = 3000;
/** Renderers seek to the previous key frame. */
const TOLERANCE_SEC = 10;

/** DLNA has no start position. A renderer seeks only once it plays, and may drop a request while it buffers. */
export function createStartSeek({ client, clock, startSec }) {
  let attemptCount = 0;
  let lastAttemptTimeMs = -Infinity;

  return {
    /** Takes the renderer's position, seeks if that is due, and resolves to whether the seek is still pending. */
    async continueFrom(positionSec) {
      // Without a position there is no telling whether the seek worked, and repeating it would rewind.
      if (attemptCount > 0 && (positionSec === null || positionSec >= startSec - TOLERANCE_SEC)) return false;
      if (clock.now() - lastAttemptTimeMs < RETRY_DELAY_MS) return true;
      if (attemptCount === MAX_ATTEMPT_COUNT) return false;
      attemptCount += 1;
      await client.seekTo(startSec).catch(ignoreRefusal);
      lastAttemptTimeMs = clock.now();
      return true;
    },
  };
}
