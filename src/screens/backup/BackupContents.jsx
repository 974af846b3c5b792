import Bookmark from 'lucide-react-native/icons/bookmark';
import History from 'lucide-react-native/icons/history';
import Server from 'lucide-react-native/icons/server';
import Settings from 'lucide-react-native/icons/settings';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';

import { ListGroup, ListRow } from '../../components';

/** What a backup holds and what it leaves out. */
export function BackupContents() {
  return (
    <ListGroup
      title="What’s in a backup"
      footer="Videos and passwords are never included. The file is not encrypted, so keep it somewhere private."
    >
      <ListRow icon={History} title="Progress and what you’ve seen" />
      <ListRow icon={Bookmark} tint="pink" title="Watchlist, liked and collections" />
      <ListRow icon={WandSparkles} tint="amber" title="Matches you fixed, with their posters" />
      <ListRow icon={Server} tint="blue" title="Sources and what you removed from them" />
      <ListRow icon={Settings} tint="teal" title="Settings" />
    </ListGroup>
  );
}
