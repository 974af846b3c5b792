import { runInBackground } from '../backgroundTasks';
import { findMediaFile } from '../database/repositories/mediaFileRepository';

/**
 * Closes the session when its file leaves the library, as when it is deleted behind the mini player.
 *
 * @returns {() => void} Stops watching.
 */
export function closeOnDeletion(session, { changes, database }) {
  async function closeIfDeleted(playable) {
    const file = await findMediaFile(database, playable.fileId);
    if (!file?.isPresent && session.store.getState().playable === playable) await session.close();
  }

  return changes.subscribe((topic) => {
    const { playable } = session.store.getState();
    if (topic === 'library' && playable?.titleId) runInBackground(closeIfDeleted(playable));
  });
}
