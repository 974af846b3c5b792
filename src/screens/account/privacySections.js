import Archive from 'lucide-react-native/icons/archive';
import Cast from 'lucide-react-native/icons/cast';
import Database from 'lucide-react-native/icons/database';
import Film from 'lucide-react-native/icons/film';
import Hash from 'lucide-react-native/icons/hash';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import Server from 'lucide-react-native/icons/server';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import UserRound from 'lucide-react-native/icons/user-round';

const DEVICE_SECTION = {
  title: 'On this device',
  items: [
    {
      icon: Database,
      tint: 'accentText',
      title: 'Library and progress',
      text: 'In a database that Kinora encrypts with a key of its own.',
    },
    { icon: KeyRound, tint: 'amber', title: 'Passwords and keys', text: 'In your device’s secure storage.' },
    {
      icon: Film,
      tint: 'pink',
      title: 'Videos, artwork and subtitles',
      text: 'Protected by your device’s own encryption, so set a passcode. Kinora adds none.',
    },
    {
      icon: Search,
      tint: 'blue',
      title: 'Your device’s search',
      text: 'It is given your titles and posters, unless you turn that off in Settings.',
    },
    {
      icon: Archive,
      tint: 'green',
      title: 'Backup files',
      text: 'One that you export is not encrypted. It holds no videos or passwords.',
    },
  ],
};

const SERVER_SECTION = {
  title: 'On Kinora’s server',
  footer: 'Sent encrypted, and used only for sign-in and sync. Delete account erases it.',
  items: [
    {
      icon: UserRound,
      tint: 'blue',
      title: 'If you sign in',
      text: 'Your email address, your plan and family, and your devices’ names and when they were last used.',
    },
    {
      icon: RefreshCw,
      tint: 'teal',
      title: 'If sync is on',
      text: 'Your watchlist, and with Pro your progress, seen marks and likes. The server can read these. It never gets your videos or their names.',
    },
    {
      icon: Hash,
      tint: 'orange',
      title: 'Fingerprints instead of names',
      text: 'Titles and files are sent as fingerprints. Someone with access to the server could still recognise one by guessing the title or having the same file.',
    },
  ],
};

const NETWORK_SECTION = {
  title: 'On your network',
  items: [
    {
      icon: TabletSmartphone,
      tint: 'green',
      title: 'Paired devices',
      text: 'What they share is encrypted with a key that only the two of them have.',
    },
    {
      icon: Cast,
      tint: 'amber',
      title: 'Browsers and TVs',
      text: 'Wi-Fi upload and casting to them are not encrypted. Use them on a network you trust.',
    },
    {
      icon: Server,
      tint: 'blue',
      title: 'Your servers',
      text: 'Encrypted if the server’s address starts with https.',
    },
  ],
};

const LOOKUP_SECTION = {
  title: 'Online lookups',
  items: [
    {
      icon: Search,
      tint: 'pink',
      title: 'Posters and descriptions',
      text: 'A title’s name is sent to a movie database to find them, also with sync off.',
    },
  ],
};

/** Returns what is stored where, leaving out what this build cannot do. */
export function listPrivacySections({ hasAccounts, hasOnlineLookups }) {
  return [
    DEVICE_SECTION,
    hasAccounts && SERVER_SECTION,
    NETWORK_SECTION,
    hasOnlineLookups && LOOKUP_SECTION,
  ].filter(Boolean);
}
