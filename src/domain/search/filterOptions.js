const MINUTE_SEC = 60;
const HOUR_SEC = 3600;

const createOption = (value, label) => ({ value, label });

export const KIND_OPTIONS = [
  createOption('movie', 'Movies'),
  createOption('series', 'Series'),
  createOption('video', 'Other'),
];

export const WATCH_STATE_OPTIONS = [
  createOption('unseen', 'Unseen'),
  createOption('inProgress', 'In progress'),
  createOption('seen', 'Seen'),
];

export const MATCH_STATE_OPTIONS = [
  createOption('matched', 'Matched'),
  createOption('parsed', 'Name only'),
  createOption('unmatched', 'Needs a match'),
];

export const ORIENTATION_OPTIONS = [
  createOption('landscape', 'Landscape'),
  createOption('portrait', 'Portrait'),
  createOption('square', 'Square'),
];

export const SEASON_COUNT_OPTIONS = [
  createOption({ min: 1, max: 1 }, '1 season'),
  createOption({ min: 2, max: 4 }, '2–4 seasons'),
  createOption({ min: 5 }, '5+ seasons'),
];

export const DURATION_SEC_OPTIONS = [
  createOption({ max: 30 * MINUTE_SEC }, 'Up to 30 min'),
  createOption({ max: HOUR_SEC }, 'Up to 1 h'),
  createOption({ max: 90 * MINUTE_SEC }, 'Up to 90 min'),
  createOption({ min: 90 * MINUTE_SEC, max: 2 * HOUR_SEC }, '90 min to 2 h'),
  createOption({ min: 2 * HOUR_SEC }, '2 h or more'),
];

export const REMAINING_SEC_OPTIONS = [
  createOption({ max: 15 * MINUTE_SEC }, 'Up to 15 min'),
  createOption({ max: 30 * MINUTE_SEC }, 'Up to 30 min'),
  createOption({ max: HOUR_SEC }, 'Up to 1 h'),
  createOption({ min: HOUR_SEC }, '1 h or more'),
];

export const SIZE_MEGABYTE_OPTIONS = [
  createOption({ max: 1000 }, 'Up to 1 GB'),
  createOption({ min: 1000, max: 5000 }, '1–5 GB'),
  createOption({ min: 5000, max: 20000 }, '5–20 GB'),
  createOption({ min: 20000 }, '20 GB or more'),
];

export const BITRATE_KBPS_OPTIONS = [
  createOption({ max: 2000 }, 'Up to 2 Mbps'),
  createOption({ min: 2000, max: 8000 }, '2–8 Mbps'),
  createOption({ min: 8000, max: 25000 }, '8–25 Mbps'),
  createOption({ min: 25000 }, '25 Mbps or more'),
];

export const AGE_DAY_OPTIONS = [
  createOption({ max: 7 }, 'Past week'),
  createOption({ max: 30 }, 'Past month'),
  createOption({ max: 365 }, 'Past year'),
  createOption({ min: 365 }, 'Over a year ago'),
];

/** Returns the two options of a yes-or-no filter. */
export function createFlagOptions(trueLabel, falseLabel) {
  return [createOption(true, trueLabel), createOption(false, falseLabel)];
}
