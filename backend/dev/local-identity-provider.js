import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT } from 'jose';

export const DEV_CLIENT_ID = 'kinora-dev';

const ISSUERS = { apple: 'https://appleid.apple.com', google: 'https://accounts.google.com' };
const TOKEN_LIFETIME_SEC = 600;

/** Stands in for Apple and Google: signs ID tokens with a key pair that exists only in this process. */
export async function createLocalIdentityProvider() {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const keySet = createLocalJWKSet({ keys: [await exportJWK(publicKey)] });

  return {
    keySets: { apple: keySet, google: keySet },

    /** Returns an ID token of `provider`; `claims` add to or replace the valid defaults. */
    signIdToken(provider, claims) {
      const exp = Math.floor(Date.now() / 1000) + TOKEN_LIFETIME_SEC;
      return new SignJWT({ iss: ISSUERS[provider], aud: DEV_CLIENT_ID, exp, ...claims })
        .setProtectedHeader({ alg: 'RS256' })
        .sign(privateKey);
    },
  };
}
