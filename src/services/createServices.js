import { createAccountServices } from './account/createAccountServices';
import { runInBackground } from './backgroundTasks';
import { createBackupServices } from './backup/createBackupServices';
import { createLibraryServices } from './library/createLibraryServices';
import { createLocalServerServices } from './localServer/createLocalServerServices';
import { createMetadataServices } from './metadata/createMetadataServices';
import { createNearbyServices } from './nearby/createNearbyServices';
import { createPlaybackServices } from './playback/createPlaybackServices';
import { createScanServices } from './scan/createScanServices';
import { createSearchServices } from './search/createSearchServices';
import { createSourcesServices } from './sources/createSourcesServices';
import { createSystemServices } from './system/createSystemServices';
import { createUploadServices } from './upload/createUploadServices';

/** Each takes the adapters and the services of those before it. */
const FEATURE_FACTORIES = [
  createLibraryServices,
  createMetadataServices,
  createAccountServices,
  createLocalServerServices,
  createUploadServices,
  createScanServices,
  createSourcesServices,
  createSearchServices,
  createBackupServices,
  createPlaybackServices,
  createNearbyServices,
  createSystemServices,
];

/** Async, so that a service that throws does not keep the later ones from starting. */
const startService = async (service) => service.start?.();

/**
 * Wires the app together, without any I/O. A service may have three hooks: `load` runs once the database is open,
 * `start` after the first frame, and `stop` at teardown.
 *
 * @param {import('./adapters').CoreAdapters} adapters With those of each feature.
 */
export function createServices(adapters) {
  const features = {};
  for (const createFeature of FEATURE_FACTORIES)
    Object.assign(features, createFeature({ ...adapters, ...features }));
  const allServices = Object.values(features);
  const { database } = features;
  const { platformName, clock, appState, filePicker, keepAwake, systemSettings } = adapters;
  let opening = null;
  let isStarted = false;

  async function loadServices() {
    await database.open();
    for (const service of allServices) await service.load?.();
  }

  /**
   * Opens the library once, whether the screens or a background task ask first. Rejects with `databaseKeyMissing`,
   * `databaseTooNew`, `databaseUnreadable` or `insufficientSpace`, and may then be called again.
   */
  function openLibrary() {
    opening ??= loadServices().catch((error) => {
      opening = null;
      throw error;
    });
    return opening;
  }

  return {
    ...features,
    platformName,
    clock,
    appState,
    filePicker,
    keepAwake,
    systemSettings,
    openLibrary,

    /** Sets the database aside and opens an empty one. Imported videos return to the library at `start`. */
    async resetLibrary() {
      await database.setAside();
      opening = null;
      await openLibrary();
    },

    start() {
      if (isStarted) return;
      isStarted = true;
      for (const service of allServices) runInBackground(startService(service));
    },

    async stop() {
      isStarted = false;
      for (const service of [...allServices].reverse()) await service.stop?.();
      await database.close();
      opening = null;
    },
  };
}
