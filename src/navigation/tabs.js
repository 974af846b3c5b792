import Cloud from 'lucide-react-native/icons/cloud';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Radar from 'lucide-react-native/icons/radar';
import Search from 'lucide-react-native/icons/search';

import { LibraryScreen } from '../screens/library/LibraryScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { NearbyScreen } from '../screens/nearby/NearbyScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SourcesScreen } from '../screens/sources/SourcesScreen';

/** The tabs in display order. `name` is both the route name and the label. */
export const TABS = [
  { name: 'Library', icon: LibraryBig, component: LibraryScreen },
  { name: 'Search', icon: Search, component: SearchScreen },
  { name: 'Sources', icon: Cloud, component: SourcesScreen },
  { name: 'Nearby', icon: Radar, component: NearbyScreen },
  { name: 'More', icon: Ellipsis, component: MoreScreen },
];
