import { describeEpisode } from '../../domain/describeTitle';
import { joinDetails } from '../../domain/format';
import { findNextVideo } from '../../domain/nearby/sharedVideos';
import { getStartPosition } from '../../domain/resume';
import { listPlaybackStatesOfFiles } from '../database/repositories/nearbyRepository';
import { hasOwnCopy } from './hasOwnCopy';
import { toStreamRequest } from './toStreamRequest';

function describeNextEpisode(title, video, artworkUri) {
  const { fileId, name: episodeName, durationSec } = video;
  const episodeCode = describeEpisode(video);
  const subtitle = joinDetails(episodeCode, episodeName);
  return { fileId, name: title.name, subtitle, episodeCode, episodeName, durationSec, artworkUri };
}

/** Plays videos of shared libraries. Progress belongs to this device, under the file's own id. */
export function createSharedPlayback({ discovery, library, playback, database, settings, sync }) {
  /** Returns `videos`, each with this device's `state` and the `startSec` at which it would resume. */
  async function attachProgress(videos) {
    const states = await listPlaybackStatesOfFiles(
      database,
      videos.map(({ fileId }) => fileId),
    );
    const statesByFileId = new Map(states.map((state) => [state.fileId, state]));
    return videos.map((video) => {
      const state = statesByFileId.get(video.fileId) ?? null;
      return { ...video, state, startSec: state ? getStartPosition(state, settings.store.getState()) : 0 };
    });
  }

  async function openRequest(deviceId, fileId, { title, artworkUri }) {
    const [stream] = await Promise.all([
      discovery.getSharedLibrary(deviceId).openStream(fileId),
      sync.pullBeforePlayback(),
    ]);
    const [{ startSec }] = await attachProgress([{ fileId }]);
    const nextVideo = title && findNextVideo(title.videos, fileId);
    const next = nextVideo && {
      playable: describeNextEpisode(title, nextVideo, artworkUri),
      openRequest: () => openRequest(deviceId, nextVideo.fileId, { title, artworkUri }),
    };
    return { ...toStreamRequest(stream, { startSec, artworkUri }), next };
  }

  return {
    attachProgress,

    /**
     * Plays this device's own copy if it has the file, and streams it otherwise.
     * @param {{ title?: object, artworkUri?: string | null }} [options] The episodes of `title` follow one another.
     */
    async playVideo(deviceId, fileId, options = {}) {
      if (await hasOwnCopy(library, fileId)) return playback.openFile(fileId);
      return playback.openStream(await openRequest(deviceId, fileId, options));
    },
  };
}
