import { BrowserCastScreen } from './BrowserCastScreen';
import { PairingCodeScreen } from './pairing/PairingCodeScreen';
import { PairScreen } from './pairing/PairScreen';
import { RemoteScreen } from './remote/RemoteScreen';
import { SharedLibraryScreen } from './sharedLibrary/SharedLibraryScreen';
import { SharedTitleScreen } from './sharedLibrary/SharedTitleScreen';

export const nearbyRoutes = [
  { name: 'Remote', component: RemoteScreen, isImmersive: true, options: { animation: 'slide_from_bottom' } },
  { name: 'BrowserCast', component: BrowserCastScreen },
  { name: 'PairingCode', component: PairingCodeScreen },
  { name: 'Pair', component: PairScreen },
  { name: 'SharedLibrary', component: SharedLibraryScreen },
  { name: 'SharedTitle', component: SharedTitleScreen },
];
