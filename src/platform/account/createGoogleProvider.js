import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';

import { AppError } from '../../domain/AppError';

async function runCodeFlow({ clientId, redirectUri, nonce }) {
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce },
  });
  const result = await request.promptAsync(discovery);
  if (result.type === 'error' && result.error.code !== 'access_denied') throw result.error;
  if (result.type !== 'success') return null;

  const { idToken } = await exchangeCodeAsync(
    { clientId, redirectUri, code: result.params.code, extraParams: { code_verifier: request.codeVerifier } },
    discovery,
  );
  if (!idToken) throw new Error('The token reply has no id_token');
  return idToken;
}

/**
 * Google's authorisation code flow with PKCE, in the system's browser.
 *
 * @param {{ clientId: string | undefined, applicationId: string }} options `applicationId` is the redirect's scheme.
 * @returns {import('../../services/account/accountAdapters').IdentityProvider}
 */
export function createGoogleProvider({ clientId, applicationId }) {
  return {
    name: 'google',
    isAvailable: async () => Boolean(clientId),
    requestIdToken: (nonce) =>
      runCodeFlow({ clientId, redirectUri: `${applicationId}:/oauthredirect`, nonce }).catch((error) => {
        throw new AppError('providerFailed', `Google sign-in failed: reason=${error.message}`, {
          cause: error,
        });
      }),
  };
}
