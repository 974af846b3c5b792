import { AppError } from '../../src/domain/AppError';

/**
 * Stands in for Apple or Google: the backend's dev entry signs an ID token for `email`.
 *
 * @returns {import('../../src/services/account/accountAdapters').IdentityProvider}
 */
export function createLocalIdentityProvider({ name, email, api }) {
  return {
    name,
    isAvailable: async () => true,
    async requestIdToken(nonce) {
      const { idToken } = await api
        .send({ method: 'POST', url: '/dev/id-token', data: { provider: name, email, nonce } })
        .catch((error) => {
          throw new AppError('providerFailed', `No ID token: provider=${name}`, { cause: error });
        });
      return idToken;
    },
  };
}
