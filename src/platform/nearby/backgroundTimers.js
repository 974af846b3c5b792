import { requireNativeModule } from 'expo';
import { AppRegistry } from 'react-native';

const TASK_NAME = 'background-timers';

// The task never settles, because the native module finishes it.
AppRegistry.registerHeadlessTask(TASK_NAME, () => () => new Promise(() => {}));

/**
 * Android only: between `start` and `stop`, timers also fire while the phone is locked or another app is in front.
 * The caller needs a foreground service, or the system freezes the process. See modules/background-timers.
 */
export const backgroundTimers = {
  start: () => requireNativeModule('BackgroundTimers').start(TASK_NAME),
  stop: () => requireNativeModule('BackgroundTimers').stop(),
};
