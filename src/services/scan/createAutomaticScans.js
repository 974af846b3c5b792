import { createSingleFlight, runInBackground } from '../backgroundTasks';
import { listInterruptedSourceIds } from '../database/repositories/scanRepository';
import { findSource, insertSource } from '../database/repositories/sourceRepository';
import { DEVICE_DIRECTORY_TYPE } from './createDeviceDirectoryProvider';

const SHARED_DIRECTORY_SOURCE_ID = 'shared-directory';
/** Listing a picked directory takes several calls into another process for each file. */
const PICKED_DIRECTORY_INTERVAL_MS = 15 * 60_000;
/** The system can withhold the background task for days. */
const REMOTE_INTERVAL_MS = 6 * 60 * 60_000;

/**
 * Starts the scans that nobody has to ask for, at launch and on return to the app: interrupted ones, and those
 * of sources whose last scan is too old.
 */
export function createAutomaticScans({
  database,
  scanner,
  sourceAccess,
  deviceDirectories,
  appState,
  connectivity,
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

  function isStale({ id, category, status, lastScanAt }) {
    if (id === SHARED_DIRECTORY_SOURCE_ID) return true;
    const ageMs = clock.now() - lastScanAt;
    if (category === 'device') return ageMs >= PICKED_DIRECTORY_INTERVAL_MS;
    return (
      status === 'ok' &&
      lastScanAt !== null &&
      ageMs >= REMOTE_INTERVAL_MS &&
      connectivity.store.getState().isWifi
    );
  }

  const runDueScans = createSingleFlight(async () => {
    await addSharedDirectorySource();
    const interruptedIds = await listInterruptedSourceIds(database);
    const isDue = (source) => unsubscribe !== null && (interruptedIds.includes(source.id) || isStale(source));
    await scanner.scanAllSources({ isDue });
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
