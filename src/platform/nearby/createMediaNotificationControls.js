import { Command, MediaControl, PlaybackState } from 'expo-media-control';

import { backgroundTimers } from './backgroundTimers';

const ACTION_TYPE_BY_COMMAND = {
  [Command.PLAY]: 'play',
  [Command.PAUSE]: 'pause',
  [Command.STOP]: 'stop',
  [Command.SEEK]: 'seek',
  [Command.SKIP_BACKWARD]: 'seekBack',
  [Command.SKIP_FORWARD]: 'seekForward',
};

/**
 * Android's media notification. Its foreground service keeps the app serving while locked, and background timers
 * keep it polling the target.
 *
 * @returns {import('../../services/nearby/nearbyAdapters').LockScreenControls}
 */
export function createMediaNotificationControls() {
  let isEnabled = false;

  return {
    keepsAppRunning: true,

    async show({ name, deviceName, artworkUri, isPlaying, positionSec, durationSec, speed, seekStepSec }) {
      // Each call to enableMediaControls adds another native listener.
      if (!isEnabled) {
        await MediaControl.enableMediaControls({
          capabilities: Object.keys(ACTION_TYPE_BY_COMMAND),
          compactCapabilities: [Command.SKIP_BACKWARD, Command.PLAY, Command.SKIP_FORWARD],
          android: { skipInterval: seekStepSec },
        });
        isEnabled = true;
      }
      await backgroundTimers.start();
      await MediaControl.updateMetadata({
        title: name,
        artist: `Casting to ${deviceName}`,
        duration: durationSec,
        artwork: artworkUri ? { uri: artworkUri } : undefined,
      });
      const state = isPlaying ? PlaybackState.PLAYING : PlaybackState.PAUSED;
      await MediaControl.updatePlaybackState(state, positionSec, isPlaying ? speed : 0);
    },

    async hide() {
      if (!isEnabled) return;
      isEnabled = false;
      await backgroundTimers.stop();
      await MediaControl.disableMediaControls();
    },

    subscribe(listener) {
      return MediaControl.addListener(({ command, data }) => {
        const type = ACTION_TYPE_BY_COMMAND[command];
        if (type) listener(type === 'seek' ? { type, positionSec: data.position } : { type });
      });
    },
  };
}
