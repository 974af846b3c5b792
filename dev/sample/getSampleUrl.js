import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Returns the URL at which the dev server serves `path` of dev/public/sample. */
export function getSampleUrl(path) {
  const origin = Platform.OS === 'web' ? window.location.origin : `http://${Constants.expoConfig.hostUri}`;
  return `${origin}/sample/${path}`;
}
