import { randomBytes } from 'node:crypto';

import { createWebDavProvider } from '../../src/services/sources/webdav/createWebDavProvider';

/** Creates the WebDAV provider by default on Node's fetch. */
export function createNodeWebDavProvider({ fetch = globalThis.fetch } = {}) {
  return createWebDavProvider({ fetch, crypto: { getRandomBytes: randomBytes } });
}

/** Signs in to a test server, and resolves to the provider and its connection. */
export async function connectWebDav({ address, username, password }) {
  const provider = createNodeWebDavProvider();
  const connection = await provider.authorizeSource({ address, username, password });
  return { provider, connection };
}
