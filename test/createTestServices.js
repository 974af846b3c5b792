import { createServices } from '../src/services/createServices';
import { createAccountTestAdapters } from './account/createAccountTestAdapters';
import { createCoreTestAdapters } from './adapters/createCoreTestAdapters';
import { addCleanup } from './cleanup';
import { createTemporaryDirectory } from './createTemporaryDirectory';
import { createLocalServerTestAdapters } from './localServer/createLocalServerTestAdapters';
import { createNearbyTestAdapters } from './nearby/createNearbyTestAdapters';
import { createPlaybackTestAdapters } from './playback/createPlaybackTestAdapters';
import { createScanTestAdapters } from './scan/createScanTestAdapters';
import { createSourcesTestAdapters } from './sources/createSourcesTestAdapters';
import { createSystemTestAdapters } from './system/createSystemTestAdapters';

/** Each takes the adapters of those before it. */
const FEATURE_FACTORIES = [
  createLocalServerTestAdapters,
  createPlaybackTestAdapters,
  createScanTestAdapters,
  createNearbyTestAdapters,
  createSourcesTestAdapters,
  createAccountTestAdapters,
  createSystemTestAdapters,
];

/** Returns the adapters of one device with empty storage. `rootDirectory` is the app's private directory. */
export function createTestAdapters(overrides = {}) {
  const rootDirectory = overrides.rootDirectory ?? createTemporaryDirectory();
  const adapters = { rootDirectory, ...createCoreTestAdapters(rootDirectory), ...overrides };
  for (const createFeature of FEATURE_FACTORIES) Object.assign(adapters, createFeature(adapters), overrides);
  return adapters;
}

/**
 * Returns the real services of one device, open but not started, with their `adapters`. They stop after the test.
 *
 * @param {object} [overrides] Adapters that replace the defaults.
 */
export async function createTestServices(overrides) {
  const adapters = createTestAdapters(overrides);
  const services = Object.assign(createServices(adapters), { adapters });
  addCleanup(services.stop);
  await services.openLibrary();
  return services;
}

/** Stops `services` and returns new ones on the same storage, as after a relaunch. */
export async function restartServices(services, overrides = {}) {
  await services.stop();
  return createTestServices({ ...services.adapters, ...overrides });
}
