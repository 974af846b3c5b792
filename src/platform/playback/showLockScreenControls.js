import { Command, MediaControl, PlaybackState } from 'expo-media-control';

const SKIP_INTERVAL_SEC = 10;

const CONTROL_OPTIONS = {
  capabilities: [Command.PLAY, Command.PAUSE, Command.SKIP_BACKWARD, Command.SKIP_FORWARD, Command.SEEK],
  ios: { skipInterval: SKIP_INTERVAL_SEC },
  android: { skipInterval: SKIP_INTERVAL_SEC },
};

/** The system has one set of controls, so one episode's `hide` must finish before the next one's enable call. */
let callQueue = Promise.resolve();

function enqueueCall(call) {
  // The library logs its own failures, and playback continues without the controls.
  callQueue = callQueue.then(call).catch(() => {});
}

/**
 * Shows the system's media controls for a player that has none of its own. On Android this also runs the
 * foreground service that keeps audio playing in the background.
 *
 * @param {{ title: string, subtitle: string | null, artworkUri: string | null, durationSec: number }} media
 * @param {{ play: Function, pause: Function, seekTo: Function, seekBy: Function }} commands
 * @returns {{ update: (state: { isPlaying: boolean, positionSec: number, speed: number }) => void, hide: Function }}
 */
export function showLockScreenControls({ title, subtitle, artworkUri, durationSec }, commands) {
  const removeListener = MediaControl.addListener(({ command, data }) => {
    if (command === Command.PLAY) commands.play();
    if (command === Command.PAUSE) commands.pause();
    if (command === Command.SEEK) commands.seekTo(data.position);
    if (command === Command.SKIP_FORWARD) commands.seekBy(SKIP_INTERVAL_SEC);
    if (command === Command.SKIP_BACKWARD) commands.seekBy(-SKIP_INTERVAL_SEC);
  });

  enqueueCall(() => MediaControl.enableMediaControls(CONTROL_OPTIONS));
  enqueueCall(() =>
    MediaControl.updateMetadata({
      title,
      artist: subtitle ?? undefined,
      artwork: artworkUri ? { uri: artworkUri } : undefined,
      duration: durationSec,
    }),
  );

  return {
    update({ isPlaying, positionSec, speed }) {
      const state = isPlaying ? PlaybackState.PLAYING : PlaybackState.PAUSED;
      enqueueCall(() => MediaControl.updatePlaybackState(state, positionSec, isPlaying ? speed : 0));
    },
    hide() {
      removeListener();
      enqueueCall(() => MediaControl.disableMediaControls());
    },
  };
}
