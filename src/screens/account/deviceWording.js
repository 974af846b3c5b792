import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';

import { formatTimeAgo } from './accountWording';

/** The backend knows no form factor, so a tablet is recognised by its name. */
export const getDeviceIcon = ({ name }) => (/pad|\btab(let)?\b/i.test(name) ? Tablet : Smartphone);

export const describeLastSeen = ({ lastSeenAt }, now) => `Last seen ${formatTimeAgo(lastSeenAt, now)}`;

/** Formats the reply of `GET /devices` as "3 of 5", or as "3 linked" once the tier allows fewer. */
export function formatDeviceCount({ devices, deviceLimit }) {
  return devices.length > deviceLimit ? `${devices.length} linked` : `${devices.length} of ${deviceLimit}`;
}
