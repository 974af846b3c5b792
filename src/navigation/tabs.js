import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LibraryBig from 'lucide-react-native/icons/library-big';

import { LibraryScreen } from '../screens/library/LibraryScreen';
import { MoreScreen } from '../screens/more/MoreScreen';

/** The tabs in display order. `name` is both the route name and the label. */
export const TABS = [
  { name: 'Library', icon: LibraryBig, component: LibraryScreen },
  { name: 'More', icon: Ellipsis, component: MoreScreen },
];
