const BYTE_UNITS = ['B', 'kB', 'MB', 'GB', 'TB'];

/** Formats a duration as "45 s", "23 min", "2 h" or "1 h 54 min". */
export function formatDuration(durationSec) {
  if (Math.round(durationSec) < 60) return `${Math.round(durationSec)} s`;
  const totalMinutes = Math.round(durationSec / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(' ');
}

/** Formats a remaining duration as "23 min left". */
export function formatTimeLeft(remainingSec) {
  return `${formatDuration(Math.max(0, remainingSec))} left`;
}

/** Formats a position as "3:41" or "1:15:00". */
export function formatClock(positionSec) {
  const totalSeconds = Math.max(0, Math.floor(positionSec));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats a size in decimal units, as iOS and Android do: "14.2 GB", "310 MB". */
export function formatBytes(byteCount) {
  let value = byteCount;
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(value < 100 ? 1 : 0))} ${BYTE_UNITS[unitIndex]}`;
}

/** Formats a count with its noun: "1 title", "1,200 titles". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** Formats an episode's numbers as "S2 E2". */
export function formatEpisodeCode({ seasonNumber, episodeNumber }) {
  return `S${seasonNumber} E${episodeNumber}`;
}

/** Formats a season's number as "Season 2", or as "Specials" for 0. */
export function formatSeasonName(seasonNumber) {
  return seasonNumber === 0 ? 'Specials' : `Season ${seasonNumber}`;
}

/** Joins the truthy `parts` with middle dots. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
