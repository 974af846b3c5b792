import { createAccountAdapters } from './account/createAccountAdapters';
import { createCoreAdapters } from './core/createCoreAdapters';
import { createLocalServerAdapters } from './localServer/createLocalServerAdapters';
import { createNearbyAdapters } from './nearby/createNearbyAdapters';
import { createPlaybackAdapters } from './playback/createPlaybackAdapters';
import { createScanAdapters } from './scan/createScanAdapters';
import { createSourcesAdapters } from './sources/createSourcesAdapters';
import { createSystemAdapters } from './system/createSystemAdapters';

/** Each takes the adapters of those before it. */
const FEATURE_FACTORIES = [
  createCoreAdapters,
  createAccountAdapters,
  createLocalServerAdapters,
  createScanAdapters,
  createSourcesAdapters,
  createPlaybackAdapters,
  createNearbyAdapters,
  createSystemAdapters,
];

/** Returns everything that `createServices` needs on a phone. */
export function createPhoneAdapters() {
  const adapters = {};
  for (const createFeature of FEATURE_FACTORIES) Object.assign(adapters, createFeature(adapters));
  return adapters;
}
