import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

/** Returns the local module in modules/system-integration, which has different functions on each platform. */
export function getSystemModule() {
  return requireNativeModule('SystemIntegration');
}

/**
 * Tells whether `url` belongs to an intent that Android delivered a second time, because the viewer reopened the app
 * from the recent apps.
 */
export function isReplayedUrl(url) {
  return Platform.OS === 'android' && url === getSystemModule().getReplayedUrl();
}
