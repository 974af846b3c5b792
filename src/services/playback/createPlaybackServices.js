import { createStore } from 'zustand/vanilla';

import { createPlaybackSession } from './createPlaybackSession';
import { watchDeviceEvents } from './watchDeviceEvents';

/** Creates the playback session, and the window and device controls that the Player uses. */
export function createPlaybackServices(context) {
  const { brightness, volume, orientation, screenReader } = context;
  const session = createPlaybackSession(context);
  let stopWatching = null;

  const playback = {
    ...session,
    start() {
      stopWatching ??= watchDeviceEvents(session, context);
    },
    async stop() {
      await session.close();
      stopWatching?.();
      stopWatching = null;
    },
  };

  const playerWindow = {
    /** Where the video is drawn: full screen, in the mini player's `miniVideoFrame`, or nowhere. */
    store: createStore(() => ({ isFullScreen: false, miniVideoFrame: null })),
    brightness,
    volume,
    orientation,
    screenReader,
  };

  return { playback, playerWindow };
}
