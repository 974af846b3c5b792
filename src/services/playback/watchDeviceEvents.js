const KEEP_AWAKE_TAG = 'playback';

/**
 * Connects the session to the device: saves on going to the background, pauses when headphones disconnect,
 * and keeps the screen on while playing.
 *
 * @returns {() => void} Disconnects.
 */
export function watchDeviceEvents(session, { appState, audioRoute, keepAwake }) {
  const unsubscribeFunctions = [
    appState.subscribe((isForeground) => isForeground || session.saveProgress()),
    audioRoute.subscribeToDisconnect(session.pause),
    session.store.subscribe(({ isPlaying }, previousState) => {
      if (isPlaying === previousState.isPlaying) return;
      if (isPlaying) keepAwake.activate(KEEP_AWAKE_TAG);
      else keepAwake.deactivate(KEEP_AWAKE_TAG);
    }),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
