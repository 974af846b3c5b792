import { createSingleFlight, runInBackground } from '../backgroundTasks';
import { listInterruptedSourceIds } from '../database/repositories/scanRepository';
import { findSource, insertSource } from '../database/repositories/sourceRepository';
import { DEVICE_DIRECTORY_TYPE } from './createDeviceDirectoryProvider';

const SHARED_DIRECTORY_SOURCE_ID = 'shared-directory';
/** Listing a picked directory takes several calls into another process for each file. */
const PICKED_DIRECTORY_INTERVAL_MS = 15 * 60_000;

/**
 * Starts the scans that nobody has to ask for, at launch and on return to the app: interrupted ones, and those
 * of directories on the device.
 */
export function createAutomaticScans({
  database,
  scanner,
  sourceAccess,
  deviceDirectories,
  appState,
  clock,
  changes,
}) {
  let unsubscribe = null;

  async function addSharedDirectorySource() {
    if (!deviceDirectories.sharedDirectoryName || (await findSource(database, SHARED_DIRECTORY_SOURCE_ID)))
      return;
    const { type, category, authorizeSource } = sourceAccess.getProvider(DEVICE_DIRECTORY_TYPE);
    const { label, config } = await authorizeSource();
    await insertSource(database, {
      id: SHARED_DIRECTORY_SOURCE_ID,
      type,
      category,
      label,
      config,
      createdAt: clock.now(),
    });
    changes.emit('sources');
  }

  const runDueScans = createSingleFlight(async () => {
    await addSharedDirectorySource();
    const interruptedIds = await listInterruptedSourceIds(database);
    const isDue = ({ id, category, lastScanAt }) =>
      interruptedIds.includes(id) ||
      id === SHARED_DIRECTORY_SOURCE_ID ||
      (category === 'device' && clock.now() - lastScanAt >= PICKED_DIRECTORY_INTERVAL_MS);
    await scanner.scanAllSources({ isDue: (source) => unsubscribe !== null && isDue(source) });
  });

  function requestScans() {
    runInBackground(runDueScans());
  }

  return {
    /** Resolves once the scans that are due have ended. Scans nothing before `start`. */
    runDueScans,

    start() {
      unsubscribe = appState.subscribe((isForeground) => isForeground && requestScans());
      requestScans();
    },

    stop() {
      unsubscribe?.();
      unsubscribe = null;
    },
  };
}
