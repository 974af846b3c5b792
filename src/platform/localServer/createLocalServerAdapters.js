import { createLocalNetworkPermission } from './createLocalNetworkPermission';
import { createPhoneSockets } from './createPhoneSockets';

/** Creates the phone's adapters for the local HTTP server. */
export function createLocalServerAdapters() {
  return { sockets: createPhoneSockets(), localNetworkPermission: createLocalNetworkPermission() };
}
