import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import {
  Button,
  EmptyState,
  ErrorState,
  GridSkeleton,
  IconButton,
  Screen,
  StateFrame,
} from '../../components';
import { useBackToExitMode } from '../../hooks/useBackToExitMode';
import { useCollections } from '../../hooks/useCollections';
import { useLayout } from '../../hooks/useLayout';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { useTileWidth } from '../../hooks/useTileWidth';
import { CollectionCard } from './CollectionCard';
import { ReorderList } from './ReorderList';

const GAP = 12;
const MIN_CARD_WIDTH = 230;

function CollectionGrid({ collections, onCreate, onReorder }) {
  const { pageInset } = useLayout();
  const insets = useScreenInsets();
  const cardWidth = useTileWidth(MIN_CARD_WIDTH, GAP);

  if (collections.isPending) return <GridSkeleton shape="wide" />;
  if (collections.isError || collections.data.length === 0) {
    return (
      <StateFrame>
        {collections.isError ? (
          <ErrorState title="Couldn’t load your collections" onRetry={collections.refetch} />
        ) : (
          <EmptyState
            icon={Layers}
            title="No collections yet"
            message="A collection is a saved search that keeps itself up to date."
            actionLabel="Make a collection"
            onAction={onCreate}
          />
        )}
      </StateFrame>
    );
  }
  return (
    <ScrollView
      contentContainerStyle={{
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: GAP,
        rowGap: 16,
        paddingTop: 8,
        paddingHorizontal: pageInset,
        paddingBottom: insets.bottom + 24,
      }}
    >
      {collections.data.map((collection) => (
        <CollectionCard key={collection.id} collection={collection} width={cardWidth} />
      ))}
      {collections.data.length > 1 ? (
        <View className="w-full items-center pt-2">
          <Button label="Reorder" icon={ArrowUpDown} variant="secondary" size="small" onPress={onReorder} />
        </View>
      ) : null}
    </ScrollView>
  );
}

/** All collections, with a mode for putting them in order. */
export function CollectionsScreen() {
  const navigation = useNavigation();
  const collections = useCollections();
  const [isReordering, setIsReordering] = useState(false);
  const createCollection = () => navigation.navigate('EditCollection');
  const stopReordering = () => setIsReordering(false);
  useBackToExitMode(isReordering, stopReordering);

  if (isReordering) {
    return (
      <Screen
        title="Reorder"
        actions={<IconButton icon={Check} label="Done" variant="accent" onPress={stopReordering} />}
      >
        <ReorderList collections={collections.data} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Collections"
      isScrollable={false}
      actions={<IconButton icon={Plus} label="New collection" onPress={createCollection} />}
    >
      <CollectionGrid
        collections={collections}
        onCreate={createCollection}
        onReorder={() => setIsReordering(true)}
      />
    </Screen>
  );
}
