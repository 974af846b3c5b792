import Captions from 'lucide-react-native/icons/captions';
import Cast from 'lucide-react-native/icons/cast';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Cloud from 'lucide-react-native/icons/cloud';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import KeyRound from 'lucide-react-native/icons/key-round';
import Layers from 'lucide-react-native/icons/layers';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Play from 'lucide-react-native/icons/play';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';

const LIBRARY_PAGE = {
  title: 'All your videos,\none library',
  icon: LibraryBig,
  posters: [
    require('../../../assets/onboarding/tin-harbor.jpg'),
    require('../../../assets/onboarding/salt-road.jpg'),
    require('../../../assets/onboarding/the-glass-orchard.jpg'),
  ],
  points: [
    {
      icon: FolderOpen,
      tint: 'accentText',
      title: 'Bring what you have',
      text: 'From Files, Photos or a computer.',
    },
    { icon: Cloud, tint: 'blue', title: 'Stream from your server', text: 'Or download to watch offline.' },
    { icon: Layers, tint: 'pink', title: 'Sorted for you', text: 'Episodes group into series and seasons.' },
  ],
};

const PLAYER_PAGE = {
  title: 'Pick up where\nyou left off',
  icon: Play,
  posters: [
    require('../../../assets/onboarding/neon-monsoon.jpg'),
    require('../../../assets/onboarding/northbound.jpg'),
    require('../../../assets/onboarding/the-long-orbit.jpg'),
  ],
  points: [
    { icon: Clapperboard, tint: 'accentText', title: 'No converting', text: 'MP4, MOV, MKV, AVI and more.' },
    { icon: Captions, tint: 'amber', title: 'Your way', text: 'Subtitles, audio tracks and speed.' },
    { icon: Cast, tint: 'teal', title: 'On the big screen', text: 'Cast to a TV or a computer.' },
  ],
};

/** Returns the pages. The last is the privacy summary, which mentions lookups and sign-in only if they exist. */
export function getOnboardingPages({ hasOnlineLookups, hasAccounts }) {
  const privacyPage = {
    title: 'Your videos\nstay yours',
    icon: ShieldCheck,
    posters: [
      require('../../../assets/onboarding/deep-field.jpg'),
      require('../../../assets/onboarding/paper-moons.jpg'),
      require('../../../assets/onboarding/fox-and-the-comet.jpg'),
    ],
    points: [
      {
        icon: Smartphone,
        tint: 'accentText',
        title: 'Kept on your devices',
        text: hasOnlineLookups
          ? 'With sync off, only title lookups go out.'
          : 'Your videos are never sent to us.',
      },
      { icon: EyeOff, tint: 'teal', title: 'No tracking', text: 'And no personalised ads, ever.' },
      {
        icon: KeyRound,
        tint: 'amber',
        title: 'No account needed',
        text: hasAccounts ? 'Sign in only for sync and Pro.' : 'Add your videos and press play.',
      },
    ],
  };
  return [LIBRARY_PAGE, PLAYER_PAGE, privacyPage];
}
