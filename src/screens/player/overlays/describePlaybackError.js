import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import KeyRound from 'lucide-react-native/icons/key-round';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import VideoOff from 'lucide-react-native/icons/video-off';

const NEEDS_CONNECTION = {
  icon: CloudOff,
  title: 'Needs connection',
  message: 'This video isn’t on this device, and its source can’t be reached right now.',
};

const DESCRIPTIONS = {
  unsupportedMedia: {
    icon: VideoOff,
    title: 'Can’t play this file',
    message: 'It may be damaged, or use a format that this device can’t decode.',
    hasFileInfo: true,
  },
  connectionLost: {
    icon: CloudOff,
    title: 'Connection lost',
    message: 'Check your connection, then pick up where you left off.',
  },
  needsConnection: NEEDS_CONNECTION,
  unreachable: NEEDS_CONNECTION,
  authExpired: {
    icon: KeyRound,
    title: 'Reconnect this source',
    message: 'Its sign-in has expired. Reconnect it to play this video.',
    opensSources: true,
  },
  sourcePaused: {
    icon: CirclePause,
    title: 'This source is paused',
    message: 'Your plan doesn’t include it. Manage it in Sources.',
    opensSources: true,
  },
  notFound: {
    icon: FileX,
    title: 'Can’t find this file',
    message: 'It has been moved, renamed or deleted.',
    hasFileInfo: true,
  },
};

const UNREADABLE = {
  icon: FileX,
  title: 'Can’t play this file',
  message: 'It couldn’t be read.',
  hasFileInfo: true,
};

/** Returns the viewer's words for a playback error, and what the error screen offers with them. */
export function describePlaybackError(errorCode) {
  return DESCRIPTIONS[errorCode] ?? UNREADABLE;
}
