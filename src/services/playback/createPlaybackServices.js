import { createStore } from 'zustand/vanilla';

import { closeOnDeletion } from './closeOnDeletion';
import { createPlaybackSession } from './createPlaybackSession';
import { followOtherDevices } from './followOtherDevices';
import { pauseFrameExtraction } from './pauseFrameExtraction';
import { watchDeviceEvents } from './watchDeviceEvents';

/** Creates the playback session, and the window and device controls that the Player uses. */
export function createPlaybackServices(context) {
  const { brightness, volume, orientation, screenReader } = context;
  const session = createPlaybackSession(context);
  let unsubscribeFunctions = [];

  const playback = {
    ...session,
    start() {
      unsubscribeFunctions = [
        watchDeviceEvents(session, context),
        closeOnDeletion(session, context),
        followOtherDevices(session, context),
        pauseFrameExtraction(session, context),
      ];
    },
    async stop() {
      await session.close();
      unsubscribeFunctions.splice(0).forEach((unsubscribe) => unsubscribe());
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
