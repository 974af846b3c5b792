import Laptop from 'lucide-react-native/icons/laptop';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';
import Tv from 'lucide-react-native/icons/tv';

import { formatCount } from '../../domain/format';

export const FORM_FACTOR_STYLES = {
  tv: { icon: Tv, tint: 'accentText' },
  computer: { icon: Laptop, tint: 'blue' },
  tablet: { icon: Tablet, tint: 'pink' },
  phone: { icon: Smartphone, tint: 'teal' },
};

/** Returns why a request to `deviceName` failed, and what to do about it. */
export function describeNearbyError(error, deviceName) {
  switch (error.code) {
    case 'containerUnsupported':
      return `${deviceName} can’t play ${error.details.container.toUpperCase()} files. Choose another device, or play it here.`;
    case 'unreachable':
      return `Can’t reach ${deviceName}. Check that it’s awake and on the same Wi-Fi.`;
    case 'targetRefused':
      return `${deviceName} didn’t accept that. Check its screen and try again.`;
    case 'receiverInBackground':
      return `Open Kinora on ${deviceName} first.`;
    case 'notPaired':
      return `${deviceName} is no longer paired. Pair it again to continue.`;
    case 'notShared':
      return `${deviceName} has stopped sharing its library.`;
    case 'notFound':
      return 'This video isn’t in your library, or it was removed.';
    case 'sourceUnavailable':
    case 'needsConnection':
      return 'This video isn’t available right now. Check its source and try again.';
    case 'wifiOff':
      return 'Connect to Wi-Fi and try again.';
    case 'localNetworkDenied':
      return 'Allow Local Network for Kinora in Settings, then try again.';
    default:
      return 'That didn’t work. Try again.';
  }
}

/** Returns a few words for what a cast is doing. */
export function describeCastState({ isConnected, status }) {
  if (!isConnected) return 'Connection lost';
  return { loading: 'Loading', paused: 'Paused', failed: 'Can’t play' }[status.state] ?? 'Playing';
}

/** Returns whether a cast can no longer be controlled, so that "Play here" is the way on. */
export function isCastInterrupted({ isConnected, status }) {
  return !isConnected || status.state === 'failed';
}

/** Returns how much of the cast file has been played, from 0 to 1. */
export function getCastProgress({ status }) {
  return status.durationSec ? status.positionSec / status.durationSec : 0;
}

/** Returns the result of a search so far, with a `hint` when it has found nothing. */
export function describeSearch(status, deviceCount) {
  if (deviceCount > 0) return { summary: `${formatCount(deviceCount, 'device')} on this Wi-Fi` };
  if (status !== 'ready') return { summary: 'Looking for devices…' };
  return {
    summary: 'No devices found',
    hint: 'Turn on your TV, or open Kinora on another device, and join the same Wi-Fi.',
  };
}
