import { describeTimeLeft, getWatchedFraction } from '../../../domain/describeTitle';
import { formatDuration } from '../../../domain/format';

/** Returns the watched fraction of a shared video, and the words for what is left of it. */
export function describeVideoProgress({ startSec, durationSec }) {
  const position = { positionSec: startSec, durationSec };
  return {
    progress: getWatchedFraction(position),
    detail: describeTimeLeft(position) ?? (durationSec ? formatDuration(durationSec) : null),
  };
}
