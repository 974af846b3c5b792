import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  isAvailableAsync,
  signInAsync,
} from 'expo-apple-authentication';

import { AppError } from '../../domain/AppError';

/** Apple's guidelines ask for the system's own button. */
function AppleButton({ scheme, height, onPress }) {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={
        scheme === 'dark' ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK
      }
      cornerRadius={height / 2}
      style={{ height }}
      onPress={onPress}
    />
  );
}

/**
 * Sign in with Apple, which only iOS has. The audience of its tokens is the bundle identifier.
 *
 * @returns {import('../../services/account/accountAdapters').IdentityProvider}
 */
export function createAppleProvider() {
  return {
    name: 'apple',
    Button: AppleButton,
    isAvailable: isAvailableAsync,
    async requestIdToken(nonce) {
      try {
        const { identityToken } = await signInAsync({
          nonce,
          requestedScopes: [AppleAuthenticationScope.EMAIL],
        });
        return identityToken;
      } catch (error) {
        if (error.code === 'ERR_REQUEST_CANCELED') return null;
        throw new AppError('providerFailed', `Apple sign-in failed: code=${error.code}`, { cause: error });
      }
    },
  };
}
