import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Heart from 'lucide-react-native/icons/heart';

import { EmptyState, Screen, TitleGrid } from '../../components';
import { formatCount } from '../../domain/format';
import { useTitleCount } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import { useTitlePages } from '../../hooks/useTitlePages';

function ListScreen({ shelf, title, icon, emptyTitle, emptyMessage }) {
  const navigation = useNavigation();
  const { library } = useServices();
  const titles = useTitlePages(['library', 'shelf', shelf], (page) => library.listTitles({ shelf, ...page }));
  const { data: titleCount } = useTitleCount({ shelf });
  return (
    <Screen
      title={title}
      subtitle={titleCount ? formatCount(titleCount, 'title') : undefined}
      isScrollable={false}
    >
      <TitleGrid
        query={titles}
        empty={
          <EmptyState
            icon={icon}
            title={emptyTitle}
            message={emptyMessage}
            actionLabel="Browse your library"
            onAction={() => navigation.navigate('Tabs', { screen: 'Library' })}
          />
        }
      />
    </Screen>
  );
}

/** The watchlist, the latest addition first. */
export function WatchlistScreen() {
  return (
    <ListScreen
      shelf="watchlist"
      title="Watchlist"
      icon={Bookmark}
      emptyTitle="Nothing saved for later"
      emptyMessage="Tap Watchlist on a movie or series, and it waits for you here."
    />
  );
}

/** The liked titles, the latest first. */
export function LikedScreen() {
  return (
    <ListScreen
      shelf="liked"
      title="Liked"
      icon={Heart}
      emptyTitle="No favourites yet"
      emptyMessage="Tap Like on a movie or series to keep it here."
    />
  );
}
