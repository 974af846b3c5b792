import { runInBackground } from '../backgroundTasks';
import { DOWNLOADS_DIRECTORY } from '../downloads/downloadPaths';
import { POSTER_CACHE_DIRECTORY } from '../nearby/peer/createPeerLibrary';
import { SPOTLIGHT_MARKER_DIRECTORY } from './createSpotlightIndex';

/** All but the database and the artwork that it refers to. */
const EXCLUDED_DIRECTORIES = [
  'media',
  'partial',
  DOWNLOADS_DIRECTORY,
  POSTER_CACHE_DIRECTORY,
  SPOTLIGHT_MARKER_DIRECTORY,
];

/** Keeps videos out of the system's cloud backup. */
export function createBackupExclusion({ cloudBackup, appState }) {
  let unsubscribe = null;
  const excludeDirectories = () => runInBackground(cloudBackup.excludeDirectories(EXCLUDED_DIRECTORIES));

  return {
    start() {
      if (!cloudBackup) return;
      excludeDirectories();
      // A directory that was removed and created again has lost its exclusion.
      unsubscribe = appState.subscribe((isForeground) => !isForeground && excludeDirectories());
    },

    stop: () => unsubscribe?.(),
  };
}
