/**
 * Pauses frame extraction while a file is open, since the two compete for decoders and a server's bandwidth.
 *
 * @returns {() => void} Stops watching.
 */
export function pauseFrameExtraction(session, { frames }) {
  return session.store.subscribe(({ status }, previousState) => {
    const isOpen = status !== 'idle';
    const wasOpen = previousState.status !== 'idle';
    if (isOpen !== wasOpen) frames.setPaused(isOpen);
  });
}
