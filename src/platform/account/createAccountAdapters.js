import Constants from 'expo-constants';
import { Platform, Share } from 'react-native';

import { createTrialBilling } from '../../services/account/createTrialBilling';
import { createAppleProvider } from './createAppleProvider';
import { createGoogleProvider } from './createGoogleProvider';

function getGoogleOptions() {
  const { ios, android } = Constants.expoConfig;
  return Platform.OS === 'ios'
    ? { clientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID, applicationId: ios?.bundleIdentifier }
    : { clientId: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID, applicationId: android?.package };
}

/** @returns {import('../../services/account/accountAdapters').AccountAdapters} */
export function createAccountAdapters() {
  return {
    billing: createTrialBilling(),
    identityProviders: [createAppleProvider(), createGoogleProvider(getGoogleOptions())],
    async shareText(message) {
      await Share.share({ message });
    },
  };
}
