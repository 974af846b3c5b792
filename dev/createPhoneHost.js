import { createPhoneAdapters } from '../src/platform/createPhoneAdapters';

/** @returns {import('./createDevSession').DevHost} */
export function createPhoneHost() {
  const adapters = createPhoneAdapters();
  return {
    createAdapters: async () => adapters,
    // The secure store is kept, as the iOS keychain is when an app is reinstalled.
    async eraseStorage() {
      for (const name of await adapters.fileSystem.listNames('')) await adapters.fileSystem.remove(name);
    },
  };
}
