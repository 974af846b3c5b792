import { signInAsync } from 'expo-apple-authentication';
import { exchangeCodeAsync } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';

import { createAppleProvider } from './createAppleProvider';
import { createGoogleProvider } from './createGoogleProvider';

jest.mock('expo-apple-authentication', () => ({
  signInAsync: jest.fn(),
  AppleAuthenticationScope: { EMAIL: 1 },
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const { createHash, getRandomValues } = require('node:crypto');
  return {
    getRandomValues,
    CryptoDigestAlgorithm: {},
    CryptoEncoding: {},
    digestStringAsync: async (algorithm, text) => createHash('sha256').update(text).digest('base64'),
  };
});

beforeEach(() => jest.resetAllMocks());

describe('Apple', () => {
  const failWith = (code) => signInAsync.mockRejectedValue(Object.assign(new Error(code), { code }));

  it('asks for a token with the nonce and the email scope', async () => {
    signInAsync.mockResolvedValue({ identityToken: 'token' });
    expect(await createAppleProvider().requestIdToken('hash')).toBe('token');
    expect(signInAsync).toHaveBeenCalledWith({ nonce: 'hash', requestedScopes: [1] });
  });

  it('resolves to null when the viewer cancels', async () => {
    failWith('ERR_REQUEST_CANCELED');
    expect(await createAppleProvider().requestIdToken('hash')).toBeNull();
  });

  it('rejects with providerFailed on any other error', async () => {
    failWith('ERR_REQUEST_UNKNOWN');
    await expect(createAppleProvider().requestIdToken('hash')).rejects.toMatchObject({
      code: 'providerFailed',
    });
  });
});

describe('Google', () => {
  const provider = createGoogleProvider({ clientId: 'client', applicationId: 'app.kinora.player' });
  const getParameters = (url) => Object.fromEntries(new URL(url).searchParams);

  function redirectWith(query, state) {
    exchangeCodeAsync.mockResolvedValue({ idToken: 'token' });
    openAuthSessionAsync.mockImplementation(async (url, redirectUri) => ({
      type: 'success',
      url: `${redirectUri}?${query}&state=${state ?? getParameters(url).state}`,
    }));
  }

  it('is unavailable without a client id', async () => {
    expect(await createGoogleProvider({ clientId: '' }).isAvailable()).toBe(false);
  });

  it('starts the code flow with PKCE and the nonce', async () => {
    redirectWith('code=grant');
    await provider.requestIdToken('hash');
    expect(getParameters(openAuthSessionAsync.mock.calls[0][0])).toMatchObject({
      client_id: 'client',
      redirect_uri: 'app.kinora.player:/oauthredirect',
      response_type: 'code',
      code_challenge_method: 'S256',
      scope: 'openid email',
      nonce: 'hash',
    });
  });

  it('exchanges the code and its verifier for the ID token', async () => {
    redirectWith('code=grant');
    expect(await provider.requestIdToken('hash')).toBe('token');
    expect(exchangeCodeAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        code: 'grant',
        extraParams: { code_verifier: expect.stringMatching(/^.{43,128}$/) },
      }),
      expect.objectContaining({ tokenEndpoint: 'https://oauth2.googleapis.com/token' }),
    );
  });

  it('resolves to null when the viewer closes the browser', async () => {
    openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
    expect(await provider.requestIdToken('hash')).toBeNull();
  });

  it('resolves to null when the viewer declines', async () => {
    redirectWith('error=access_denied');
    expect(await provider.requestIdToken('hash')).toBeNull();
  });

  it("rejects a redirect with another request's state", async () => {
    redirectWith('code=grant', 'other');
    await expect(provider.requestIdToken('hash')).rejects.toMatchObject({ code: 'providerFailed' });
  });
});
