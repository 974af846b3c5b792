import { randomBytes } from 'node:crypto';

import { createWebDavProvider } from '../../src/services/sources/webdav/createWebDavProvider';

/** Creates the WebDAV provider on Node's fetch, or on `options.fetch`. */
export function createNodeWebDavProvider(options = {}) {
  return createWebDavProvider({ fetch, crypto: { getRandomBytes: randomBytes }, ...options });
}

/** Signs in to a test server, and resolves to the provider and its connection. */
export async function connectWebDav({ address, username, password }) {
  const provider = createNodeWebDavProvider();
  const connection = await provider.authorizeSource({ address, username, password });
  return { provider, connection };
}
