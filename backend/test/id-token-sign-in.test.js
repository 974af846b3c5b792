import { createRemoteJWKSet, customFetch, UnsecuredJWT } from 'jose';
import { describe, expect, it } from 'vitest';
import { createLocalIdentityProvider, DEV_CLIENT_ID } from '../dev/local-identity-provider.js';
import { createArray, createDevice, createEmail, NONCE, NONCE_HASH } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

function sendIdToken(provider, idToken) {
  return server.anonymous.post(`/auth/${provider}`, { idToken, nonce: NONCE, device: createDevice() });
}

describe.each(['apple', 'google'])('%s', (provider) => {
  it('creates an account for a valid token', async () => {
    const email = createEmail();

    const { body } = await server.attemptSignIn({ provider, email });

    expect(body.account).toMatchObject({ email, provider });
  });

  it.each([
    ['another issuer', { iss: 'https://issuer.example.com' }],
    ['another audience', { aud: 'another-app' }],
    ['a past expiry', { exp: 1_000_000_000 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
    ['no nonce', { nonce: undefined }],
    ['the unhashed nonce', { nonce: NONCE }],
  ])('rejects a token with %s', async (_description, claims) => {
    const { body } = await server.attemptSignIn({ provider, claims });

    expect(body).toMatchObject({ statusCode: 401, code: 'invalidIdToken' });
  });
});

it('rejects a token signed with another key', async () => {
  const otherProvider = await createLocalIdentityProvider();
  const idToken = await otherProvider.signIdToken('apple', { sub: 'subject', nonce: NONCE_HASH });

  expect((await sendIdToken('apple', idToken)).status).toBe(401);
});

it('rejects an unsigned token', async () => {
  const claims = { iss: 'https://appleid.apple.com', aud: DEV_CLIENT_ID, sub: 'subject', nonce: NONCE_HASH };
  const idToken = new UnsecuredJWT(claims).setExpirationTime('1h').encode();

  expect((await sendIdToken('apple', idToken)).status).toBe(401);
});

it('rejects text that is not a token', async () => {
  expect((await sendIdToken('google', 'not.a.token')).status).toBe(401);
});

it.each([true, 'true'])('joins the account of an address with email_verified=%j', async (isVerified) => {
  const { email, device, accountId } = await server.signIn();

  const { body } = await server.attemptSignIn({
    provider: 'apple',
    email,
    device,
    claims: { email_verified: isVerified },
  });

  expect(body.account.uid).toBe(accountId);
});

it.each([false, 'false', undefined])(
  'creates a separate account when email_verified=%j',
  async (isVerified) => {
    const { email, accountId } = await server.signIn();

    const { body } = await server.attemptSignIn({
      provider: 'apple',
      email,
      claims: { email_verified: isVerified },
    });

    expect(body.account.uid).not.toBe(accountId);
    expect(body.account.email).toBeNull();
  },
);

it('keeps the account of a subject whose address changed', async () => {
  const { email, device, accountId } = await server.signIn();

  const { body } = await server.attemptSignIn({ email, device, claims: { email: createEmail() } });

  expect(body.account.uid).toBe(accountId);
});

it('creates one account for concurrent first sign-ins without an address', async () => {
  const options = { email: createEmail(), device: createDevice(), claims: { email: undefined } };

  const responses = await Promise.all(createArray(6, () => server.attemptSignIn(options)));

  expect(new Set(responses.map(({ body }) => body.account.uid)).size).toBe(1);
});

describe('when a key set cannot be fetched', () => {
  const createKeySet = (fetchKeys) =>
    createRemoteJWKSet(new URL('https://keys.invalid'), { [customFetch]: fetchKeys });
  const keySets = {
    apple: createKeySet(() => Promise.reject(new TypeError('fetch failed'))),
    google: createKeySet(async () => new Response('', { status: 500 })),
  };
  const offlineServer = useTestServer({ adapters: { keySets } });

  it.each(['apple', 'google'])('replies 503 for %s', async (provider) => {
    expect((await offlineServer.attemptSignIn({ provider })).status).toBe(503);
  });
});
