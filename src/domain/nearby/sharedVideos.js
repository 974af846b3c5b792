import { isFinished } from '../resume';

const isRegularEpisode = ({ seasonNumber }) => seasonNumber !== null && seasonNumber !== 0;

/** Returns the episode that follows `fileId` among a shared title's `videos`, or null. Specials are left out. */
export function findNextVideo(videos, fileId) {
  const episodes = videos.filter(isRegularEpisode);
  const index = episodes.findLastIndex((video) => video.fileId === fileId);
  return index === -1 ? null : (episodes[index + 1] ?? null);
}

/**
 * Returns the video that Play starts: the one last watched, its successor if it is finished, or else the first.
 *
 * @param {{ fileId: string, seasonNumber: number | null, state: import('../resume').PlaybackState | null }[]} videos
 */
export function findResumeVideo(videos) {
  const firstVideo = videos.find(isRegularEpisode) ?? videos[0];
  const [latestVideo] = videos
    .filter(({ state }) => state)
    .sort((left, right) => right.state.updatedAt - left.state.updatedAt);
  if (!latestVideo) return firstVideo;
  return isFinished(latestVideo.state)
    ? (findNextVideo(videos, latestVideo.fileId) ?? firstVideo)
    : latestVideo;
}
