import { addSeconds } from 'date-fns/addSeconds';
import { intlFormat } from 'date-fns/intlFormat';

import { getRemainingClockSec } from '../../domain/playback/timeline';

/** Formats the time of day at which the file ends, in the device's locale: "Ends at 22:41". */
export function formatEndTime({ positionSec, durationSec, speed }, nowMs) {
  const endTime = addSeconds(nowMs, getRemainingClockSec({ positionSec, durationSec, speed }));
  return `Ends at ${intlFormat(endTime, { hour: 'numeric', minute: '2-digit' })}`;
}
