import { formatEpisodeCode, joinDetails } from '../format';

const DESCRIPTIONS_BY_KIND = {
  movie: 'Added to Movies',
  series: 'Added to Series',
  video: 'Added to Other videos',
  extra: 'Added to Extras',
};

/**
 * Says where an uploaded video went, in the same words on the phone and on the page.
 * @param {{ kind: string, year: ?number, episode: ?{ seasonNumber: number, episodeNumber: ?number, airDate: ?string } }} video
 */
export function describeMatch({ kind, year, episode }) {
  if (!episode) return joinDetails(DESCRIPTIONS_BY_KIND[kind], year);
  const episodeLabel = episode.episodeNumber === null ? episode.airDate : formatEpisodeCode(episode);
  return joinDetails(DESCRIPTIONS_BY_KIND[kind], episodeLabel);
}
