import * as Brightness from 'expo-brightness';
import { AppState, Platform } from 'react-native';

/** Android overrides the brightness of the app's window only. */
function createWindowBrightness() {
  return {
    getLevel: Brightness.getBrightnessAsync,
    setLevel: Brightness.setBrightnessAsync,
    restore: Brightness.restoreSystemBrightnessAsync,
  };
}

/** iOS changes the whole device's brightness, so the original level also returns while another app is in front. */
function createDeviceBrightness() {
  let override = null;

  function beginOverride() {
    const originalLevel = Brightness.getBrightnessAsync();
    const subscription = AppState.addEventListener('change', async (appState) => {
      // iOS ignores a change from an app that is already in the background, so `inactive` restores it.
      await Brightness.setBrightnessAsync(appState === 'active' ? override.level : await originalLevel);
    });
    return { originalLevel, subscription };
  }

  return {
    getLevel: Brightness.getBrightnessAsync,
    async setLevel(level) {
      override ??= beginOverride();
      override.level = level;
      await override.originalLevel;
      await Brightness.setBrightnessAsync(level);
    },
    async restore() {
      if (!override) return;
      const { originalLevel, subscription } = override;
      override = null;
      subscription.remove();
      await Brightness.setBrightnessAsync(await originalLevel);
    },
  };
}

/** The screen's brightness, from 0 to 1. `restore` undoes every `setLevel` since the last restore. */
export function createBrightness() {
  return Platform.OS === 'android' ? createWindowBrightness() : createDeviceBrightness();
}
