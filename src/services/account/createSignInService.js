import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

const NONCE_BYTE_COUNT = 32;
const MAX_DEVICE_NAME_LENGTH = 100;

/**
 * The ways to sign in. Each takes the viewer's choice `syncEnabled`, and rejects as `api.send` does. The details of
 * the error `deviceLimitReached` hold `deviceLimit`, `devices` and the `unlinkToken` that `unlinkAndSignIn` takes.
 *
 * @param {import('./accountAdapters').AccountAdapters & object} context
 */
export function createSignInService(context) {
  const { api, session, entitlement, settings, identityProviders, crypto, describeThisDevice, platformName } =
    context;

  async function getDevice() {
    const name = describeThisDevice().name.slice(0, MAX_DEVICE_NAME_LENGTH);
    return { id: await session.getDeviceId(), name, platform: platformName };
  }

  async function requestSession(url, data, syncEnabled) {
    const reply = await api.send({ method: 'POST', url, data });
    // Saved first, because the new session syncs at once.
    await settings.update({ syncEnabled });
    await session.beginSession(reply);
    await entitlement.load();
    return reply.account;
  }

  return {
    /** Resolves to the identity providers that both this build and the backend have. */
    async listProviders() {
      const availability = await Promise.all(identityProviders.map((provider) => provider.isAvailable()));
      const availableProviders = identityProviders.filter((_, index) => availability[index]);
      if (availableProviders.length === 0) return [];
      const isEnabledByName = await api.send({ method: 'GET', url: '/auth/providers' });
      return availableProviders.filter(({ name }) => isEnabledByName[name]);
    },

    /** Mails a code, which replaces any earlier one. */
    requestCode: (email) => api.send({ method: 'POST', url: '/auth/code', data: { email } }),

    /** Resolves to the account. */
    async signInWithCode({ email, code, syncEnabled }) {
      return requestSession('/auth/verify', { email, code, device: await getDevice() }, syncEnabled);
    },

    /** Resolves to the account, or to null if the viewer cancels. */
    async signInWithProvider({ provider, syncEnabled }) {
      // The provider gets only the hash, so its token signs in nobody who lacks the nonce.
      const nonce = bytesToHex(crypto.getRandomBytes(NONCE_BYTE_COUNT));
      const idToken = await provider.requestIdToken(bytesToHex(await crypto.hashSha256(utf8ToBytes(nonce))));
      if (!idToken) return null;
      return requestSession(
        `/auth/${provider.name}`,
        { idToken, nonce, device: await getDevice() },
        syncEnabled,
      );
    },

    /** Unlinks `deviceId` and finishes the sign-in that reached the device limit. Resolves to the account. */
    unlinkAndSignIn: ({ unlinkToken, deviceId, syncEnabled }) =>
      requestSession('/auth/unlink', { unlinkToken, deviceId }, syncEnabled),
  };
}
