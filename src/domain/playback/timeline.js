import { formatClock } from '../format';

const END_TOLERANCE_SEC = 3;
const END_TOLERANCE_RATIO = 0.02;

/** How long before the end of an episode the next one is offered. */
export const NEXT_EPISODE_COUNTDOWN_SEC = 10;

/** Limits `positionSec` to the file. A `durationSec` of 0 means that the duration is unknown. */
export function clampPosition(positionSec, durationSec) {
  'worklet';
  return Math.max(0, durationSec > 0 ? Math.min(positionSec, durationSec) : positionSec);
}

/** Tells the end of a file from a dropped connection or a truncated file, which players also report as the end. */
export function isEndOfMedia({ positionSec, durationSec }) {
  return durationSec - positionSec <= Math.max(END_TOLERANCE_SEC, durationSec * END_TOLERANCE_RATIO);
}

/** Returns the clock time in seconds that the rest of the file takes at `speed`. */
export function getRemainingClockSec({ positionSec, durationSec, speed }) {
  return Math.max(0, durationSec - positionSec) / speed;
}

/** Returns the whole seconds on the next-episode countdown, or null before the countdown begins. */
export function getCountdownSec({ positionSec, durationSec, speed }) {
  if (!(durationSec > 0)) return null;
  const remainingSec = Math.ceil(getRemainingClockSec({ positionSec, durationSec, speed }));
  return remainingSec <= NEXT_EPISODE_COUNTDOWN_SEC ? remainingSec : null;
}

/** Formats an offset in seconds as "+0:30" or "−1:05". */
export function formatOffset(offsetSec) {
  return `${offsetSec < 0 ? '−' : '+'}${formatClock(Math.abs(offsetSec))}`;
}
