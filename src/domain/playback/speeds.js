export const PLAYBACK_SPEEDS = [0.5, 0.75, 1, 1.25, 1.5, 1.75, 2];

/** The speed while a finger is held on the video. */
export const BOOST_SPEED = 2;

/** Returns the supported speed nearest to `speed`. */
export function normalizeSpeed(speed) {
  return PLAYBACK_SPEEDS.reduce((nearest, candidate) =>
    Math.abs(candidate - speed) < Math.abs(nearest - speed) ? candidate : nearest,
  );
}

/** Formats 1.25 as "1.25×". */
export function formatSpeed(speed) {
  return `${speed}×`;
}

/** Returns the speed that the player runs at. */
export function getEffectiveSpeed({ speed, isBoosted }) {
  return isBoosted ? BOOST_SPEED : speed;
}
