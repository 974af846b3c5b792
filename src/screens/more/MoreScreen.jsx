import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Heart from 'lucide-react-native/icons/heart';
import Layers from 'lucide-react-native/icons/layers';
import { View } from 'react-native';

import { Screen } from '../../components';
import { formatCount } from '../../domain/format';
import { useCollections } from '../../hooks/useCollections';
import { useTitleCount } from '../../hooks/useLibrary';
import { AccountCard } from '../account/AccountCard';
import { MoreRows } from './MoreRows';
import { MoreTile } from './MoreTile';

function ListTile({ shelf, routeName, ...tileProps }) {
  const navigation = useNavigation();
  const count = useTitleCount({ shelf });
  return (
    <MoreTile
      title={routeName}
      detail={count.isSuccess ? formatCount(count.data, 'title') : null}
      onPress={() => navigation.navigate(routeName)}
      {...tileProps}
    />
  );
}

function CollectionsTile() {
  const navigation = useNavigation();
  const { data: collections } = useCollections();
  return (
    <MoreTile
      icon={Layers}
      tint="blue"
      title="Collections"
      detail={collections && formatCount(collections.length, 'collection')}
      onPress={() => navigation.navigate('Collections')}
    />
  );
}

/** The More tab: the account first, then lists, tools and settings. */
export function MoreScreen() {
  return (
    <Screen isTab title="More">
      <AccountCard />
      <View className="flex-row flex-wrap gap-2">
        <ListTile shelf="watchlist" routeName="Watchlist" icon={Bookmark} />
        <ListTile shelf="liked" routeName="Liked" icon={Heart} tint="pink" />
        <CollectionsTile />
      </View>
      <MoreRows />
    </Screen>
  );
}
