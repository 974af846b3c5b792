import { addUserInteractionListener, createLiveActivity } from 'expo-widgets';

import { CastingActivity } from './CastingActivity';

const ACTIVITY_NAME = 'CastingActivity';
const REMOTE_LINK = 'kinora://remote';
const ACTION_TYPES = ['play', 'pause', 'seekBack', 'seekForward'];

function createActivityProps({ name, deviceName, isPlaying, positionSec, durationSec, speed, seekStepSec }) {
  const nowMs = Date.now();
  return {
    name,
    deviceName,
    isPlaying,
    seekStepSec,
    progress: durationSec > 0 ? Math.min(1, positionSec / durationSec) : 0,
    startedAtMs: nowMs - (positionSec / speed) * 1000,
    // SwiftUI traps on a range whose end is before its start.
    endsAtMs: nowMs + (Math.max(0, durationSec - positionSec) / speed) * 1000,
  };
}

/**
 * iOS's Live Activity. A button wakes the app briefly; otherwise a locked app stays suspended.
 *
 * @returns {import('../../services/nearby/nearbyAdapters').LockScreenControls}
 */
export function createLiveActivityControls() {
  const factory = createLiveActivity(ACTIVITY_NAME, CastingActivity);
  let activity = null;

  return {
    keepsAppRunning: false,

    async show(content) {
      const props = createActivityProps(content);
      if (activity) await activity.update(props);
      else activity = factory.start(props, REMOTE_LINK);
    },

    /** Also ends an activity that outlived an earlier process. */
    async hide() {
      activity = null;
      await Promise.all(factory.getInstances().map((instance) => instance.end('immediate')));
    },

    subscribe(listener) {
      const subscription = addUserInteractionListener(({ target }) => {
        if (ACTION_TYPES.includes(target)) listener({ type: target });
      });
      return () => subscription.remove();
    },
  };
}
