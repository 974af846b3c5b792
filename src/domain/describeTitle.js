import { formatCount, formatDuration, formatEpisodeCode, formatTimeLeft, joinDetails } from './format';
import { getResolution } from './search/fileTraits';

/** Why a title cannot be played now, by availability. */
export const UNAVAILABLE_LABELS = {
  needsConnection: 'Needs connection',
  needsReconnect: 'Source signed out',
  paused: 'Source paused',
  missing: 'File not found',
};

const CHANNEL_LABELS = { 1: 'Mono', 2: 'Stereo', 6: '5.1', 7: '6.1', 8: '7.1' };
const RESOLUTION_LABELS = { '4k': '4K', '1080p': 'HD', '720p': 'HD', sd: 'SD' };

/** Returns "4K", "HD" or "SD", or null for a file that was not probed. */
export function formatResolution(dimensions) {
  return RESOLUTION_LABELS[getResolution(dimensions)] ?? null;
}

/** Formats a number of audio channels as "Stereo" or "5.1". */
export function formatChannels(channelCount) {
  return CHANNEL_LABELS[channelCount] ?? `${channelCount} channels`;
}

/** Returns the labels of a title's format badges, such as 4K, HDR, 5.1 and CC. */
export function getFormatLabels(format) {
  return [
    formatResolution(format),
    format.hdrTransfer && 'HDR',
    format.audioChannelCount > 2 && formatChannels(format.audioChannelCount),
    format.hasSubtitleTracks && 'CC',
  ].filter(Boolean);
}

/** Returns "2 seasons" for a series, and otherwise the duration if it is known. */
export function describeLength({ kind, seasonCount, episodeCount, durationSec }) {
  if (kind !== 'series') return durationSec ? formatDuration(durationSec) : null;
  return seasonCount > 0 ? formatCount(seasonCount, 'season') : formatCount(episodeCount, 'episode');
}

/** Returns the line below a card's name. */
export function describeCard(title) {
  if (title.kind === 'series') return joinDetails(title.year, describeLength(title));
  return String(title.year ?? describeLength(title) ?? '');
}

/** Returns the line below a title's name: year, length and the first two genres. */
export function describeTitle(title) {
  return joinDetails(title.year, describeLength(title), title.genres.slice(0, 2).join(', '));
}

/** Returns "S2 E2", the air date of an episode without a number, or null for a movie. */
export function describeEpisode(episode) {
  return episode.episodeNumber === null ? episode.airDate : formatEpisodeCode(episode);
}

/** Returns the watched fraction, or 0 if the duration is unknown. */
export function getWatchedFraction({ positionSec, durationSec }) {
  return durationSec ? Math.min(1, positionSec / durationSec) : 0;
}

/** Returns "23 min left" for something half watched, and otherwise null. */
export function describeTimeLeft({ positionSec, durationSec }) {
  return positionSec > 0 && durationSec ? formatTimeLeft(durationSec - positionSec) : null;
}

/** Returns "From iPad" for a position that another device saved, and otherwise null. */
export function describeResumeOrigin({ isFromOtherDevice, deviceName }) {
  return isFromOtherDevice ? `From ${deviceName ?? 'another device'}` : null;
}
