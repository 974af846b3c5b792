import { getStartPosition } from '../../domain/resume';
import { findPlaybackState } from '../database/repositories/viewingRepository';
import { hasOwnCopy } from './hasOwnCopy';
import { playSharedStream } from './playSharedStream';

/** Plays videos of shared libraries. Progress belongs to this device, under the file's own id. */
export function createSharedPlayback({ discovery, library, playback, database, settings }) {
  async function getStartSec(fileId) {
    const state = await findPlaybackState(database, fileId);
    return state ? getStartPosition(state, settings.store.getState()) : 0;
  }

  return {
    getStartSec,

    /** Plays this device's own copy if it has the file, and streams it otherwise. */
    async playVideo(deviceId, fileId, { artworkUri } = {}) {
      if (await hasOwnCopy(library, fileId)) return playback.openFile(fileId);
      const stream = await discovery.getSharedLibrary(deviceId).openStream(fileId);
      return playSharedStream(playback, stream, { startSec: await getStartSec(fileId), artworkUri });
    },
  };
}
