import { requireNativeModule } from 'expo';
import * as ScreenOrientation from 'expo-screen-orientation';
import { AccessibilityInfo } from 'react-native';
import { VolumeManager } from 'react-native-volume-manager';

/** The device's media volume, from 0 to 1. */
export function createVolume() {
  return {
    getLevel: async () => (await VolumeManager.getVolume()).volume,
    setLevel: (level) => VolumeManager.setVolume(level, { type: 'music', showUI: false }),
    subscribe(listener) {
      // Android also reports the ring and alarm streams; iOS sends no type.
      const subscription = VolumeManager.addVolumeListener(({ volume, type = 'music' }) => {
        if (type === 'music') listener(volume);
      });
      return () => {
        subscription.remove();
        // On iOS, setLevel leaves the system's volume indicator hidden in the whole app.
        VolumeManager.showNativeVolumeUI({ enabled: true });
      };
    },
  };
}

/** Turns the screen regardless of the system's rotation lock. */
export function createOrientation() {
  const { OrientationLock } = ScreenOrientation;
  return {
    lock: (orientation) =>
      ScreenOrientation.lockAsync(
        orientation === 'landscape' ? OrientationLock.LANDSCAPE : OrientationLock.PORTRAIT_UP,
      ),
    unlock: ScreenOrientation.unlockAsync,
  };
}

/** Reports that headphones were unplugged or lost their connection. See modules/audio-route. */
export function createAudioRoute() {
  return {
    subscribeToDisconnect(listener) {
      const subscription = requireNativeModule('AudioRoute').addListener('onOutputDisconnected', listener);
      return () => subscription.remove();
    },
  };
}

/** Calls a listener with whether VoiceOver or TalkBack is running: once at first, and on each change. */
export function createScreenReader() {
  return {
    subscribe(listener) {
      AccessibilityInfo.isScreenReaderEnabled().then(listener);
      const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
      return () => subscription.remove();
    },
  };
}
