import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { View } from 'react-native';

import { Chip, EmptyState, OptionSheet, Screen, Text, TitleGrid } from '../../components';
import { formatCount, joinDetails } from '../../domain/format';
import { COLLECTION_SORTS } from '../../domain/search/collections';
import { useAction } from '../../hooks/useAction';
import { useCollectionTitles } from '../../hooks/useCollections';
import { useConstraints, useResultCount } from '../../hooks/useSearch';
import { useServices } from '../../hooks/useServices';
import { CollectionLoader } from './CollectionLoader';
import { CollectionMenu } from './CollectionMenu';

function CollectionHeader({ collection }) {
  const { collections } = useServices();
  const { id, name, sort, criteria } = collection;
  const [isSorting, setIsSorting] = useState(false);
  const sorting = useAction((nextSort) =>
    collections.updateCollection(id, { name, criteria, sort: nextSort }),
  );
  const sortLabel = COLLECTION_SORTS.find(({ value }) => value === sort).label;
  const summary = joinDetails(
    criteria.query.trim() && `“${criteria.query.trim()}”`,
    ...useConstraints(criteria).map(({ label }) => label),
  );
  return (
    <View className="flex-row items-center gap-3">
      <Chip
        icon={ArrowUpDown}
        label={sortLabel}
        aria-label={`Sort by: ${sortLabel}`}
        onPress={() => setIsSorting(true)}
      />
      <Text variant="secondary" color="muted" numberOfLines={2} className="flex-1">
        {summary || 'Everything in your library'}
      </Text>
      <OptionSheet
        isOpen={isSorting}
        onClose={() => setIsSorting(false)}
        title="Sort by"
        options={COLLECTION_SORTS}
        value={sort}
        onChange={sorting.run}
      />
    </View>
  );
}

function CollectionTitles({ collection }) {
  const navigation = useNavigation();
  const titles = useCollectionTitles(collection);
  const { data: titleCount = collection.titleCount } = useResultCount(collection.criteria);
  const editCollection = () => navigation.navigate('EditCollection', { collectionId: collection.id });
  return (
    <Screen
      title={collection.name}
      subtitle={formatCount(titleCount, 'title')}
      isScrollable={false}
      actions={<CollectionMenu collection={collection} onEdit={editCollection} />}
    >
      <TitleGrid
        query={titles}
        header={<CollectionHeader collection={collection} />}
        empty={
          <EmptyState
            icon={Layers}
            title="Nothing here yet"
            message="Videos that match will appear here by themselves."
            actionLabel="Change filters"
            onAction={editCollection}
          />
        }
      />
    </Screen>
  );
}

/** The titles of one collection. Its route takes `{ collectionId }`. */
export function CollectionScreen({ route }) {
  return (
    <CollectionLoader collectionId={route.params.collectionId}>
      {(collection) => <CollectionTitles collection={collection} />}
    </CollectionLoader>
  );
}
