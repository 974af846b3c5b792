/** `[hours:]minutes:seconds[.fraction]`. Authoring tools write the fraction after a period, a comma or a colon. */
const TIMESTAMP_PATTERN = /^\s*(?:(\d+):)?(\d+):(\d+)(?:[.,:](\d+))?(?:\s|$)/;

/**
 * Reads the timestamp at the start of `text`.
 *
 * @param {string} text
 * @returns {number | null} Seconds, rounded to milliseconds, or null when `text` starts with no timestamp.
 */
export function parseTimestamp(text) {
  const match = TIMESTAMP_PATTERN.exec(text);
  if (!match) return null;
  const wholeSeconds = Number(match[1] ?? 0) * 3600 + Number(match[2]) * 60 + Number(match[3]);
  const fraction = match[4] ? Number(match[4]) / 10 ** match[4].length : 0;
  return Math.round((wholeSeconds + fraction) * 1000) / 1000;
}
