import { createAccountDevAdapters } from './account/createAccountDevAdapters';
import { createNearbyDevAdapters } from './nearby/createNearbyDevAdapters';
import { createPlaybackDevAdapters } from './playback/createPlaybackDevAdapters';
import { createScanDevAdapters } from './scan/createScanDevAdapters';
import { createSourcesDevAdapters } from './sources/createSourcesDevAdapters';
import { createSystemDevAdapters } from './system/createSystemDevAdapters';
import { createUploadDevAdapters } from './upload/createUploadDevAdapters';

/**
 * Each factory takes `{ adapters, controls, isBrowser }` and returns adapters that are merged over
 * `adapters`, in this order.
 */
export const DEV_ADAPTER_FACTORIES = [
  createAccountDevAdapters,
  createUploadDevAdapters,
  createScanDevAdapters,
  createPlaybackDevAdapters,
  createNearbyDevAdapters,
  createSourcesDevAdapters,
  createSystemDevAdapters,
];
