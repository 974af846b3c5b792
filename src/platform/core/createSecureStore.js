import {
  AFTER_FIRST_UNLOCK,
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

/**
 * Items are readable while the phone is locked, which background tasks and background audio need.
 *
 * @returns {import('../../services/adapters').SecureStore}
 */
export function createSecureStore() {
  return {
    getItem: (key) => getItemAsync(key),
    removeItem: (key) => deleteItemAsync(key),
    setItem: (key, value, { isDeviceOnly = false } = {}) =>
      setItemAsync(key, value, {
        keychainAccessible: isDeviceOnly ? AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY : AFTER_FIRST_UNLOCK,
      }),
  };
}
