import { FlashList } from '@shopify/flash-list';
import Film from 'lucide-react-native/icons/film';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import {
  Artwork,
  EmptyState,
  Screen,
  SearchField,
  Skeleton,
  SkeletonGroup,
  Text,
  Touchable,
} from '../../../components';
import { joinDetails } from '../../../domain/format';
import { useLayout } from '../../../hooks/useLayout';
import { useScreenInsets } from '../../../hooks/useScreenInsets';
import { useSharedPoster, useSharedTitles } from '../../../hooks/useSharedLibrary';
import { SharedLibraryError } from './SharedLibraryError';

const GAP = 12;
const MAX_SEARCH_LENGTH = 200;

function useGrid() {
  const { contentWidth, pageInset } = useLayout();
  const columnCount = Math.max(3, Math.floor(contentWidth / 150));
  return {
    columnCount,
    posterWidth: Math.floor((contentWidth - 2 * pageInset + GAP) / columnCount - GAP),
    pageInset,
  };
}

function SharedTitleCard({ deviceId, title, width, onPress }) {
  const posterUri = useSharedPoster(deviceId, title);
  return (
    <Touchable
      aria-label={joinDetails(title.name, title.caption)}
      onPress={onPress}
      className="self-center pb-4"
      style={{ width }}
    >
      <Artwork uri={posterUri} name={title.name} width={width} />
      <Text variant="label" numberOfLines={1} className="mt-2">
        {title.name}
      </Text>
      <Text variant="caption" color="muted" numberOfLines={1}>
        {title.caption}
      </Text>
    </Touchable>
  );
}

function GridSkeleton() {
  const { columnCount, posterWidth, pageInset } = useGrid();
  return (
    <SkeletonGroup style={{ flexDirection: 'row', flexWrap: 'wrap', gap: GAP, paddingHorizontal: pageInset }}>
      {Array.from({ length: columnCount * 2 }, (_, index) => (
        <Skeleton
          key={index}
          className="mb-10 rounded-artwork"
          style={{ width: posterWidth, height: posterWidth * 1.5 }}
        />
      ))}
    </SkeletonGroup>
  );
}

function Placeholder({ query, deviceName, text }) {
  if (query.isError) return <SharedLibraryError query={query} deviceName={deviceName} />;
  if (query.isPending) return <GridSkeleton />;
  if (text)
    return <EmptyState icon={SearchX} title="No matches" message="Check the spelling, or try fewer words." />;
  return (
    <EmptyState icon={Film} title="No videos yet" message={`Videos added on ${deviceName} appear here.`} />
  );
}

/** The route `SharedLibrary { deviceId, deviceName }`: browses and searches another device's library. */
export function SharedLibraryScreen({ navigation, route }) {
  const { deviceId, deviceName } = route.params;
  const { columnCount, posterWidth, pageInset } = useGrid();
  const insets = useScreenInsets();
  const [text, setText] = useState('');
  const query = useSharedTitles(deviceId, text.trim());

  return (
    <Screen title={deviceName} subtitle="Shared library" isScrollable={false}>
      <View className="pb-4 pt-1" style={{ paddingHorizontal: pageInset }}>
        <SearchField
          label={`Search ${deviceName}`}
          placeholder="Search this library"
          maxLength={MAX_SEARCH_LENGTH}
          value={text}
          onChangeText={setText}
        />
      </View>
      {query.isError || !query.data?.length ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
          <Placeholder query={query} deviceName={deviceName} text={text.trim()} />
        </ScrollView>
      ) : (
        <FlashList
          key={columnCount}
          data={query.data}
          numColumns={columnCount}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: pageInset - GAP / 2, paddingBottom: insets.bottom + 8 }}
          onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
          renderItem={({ item }) => (
            <SharedTitleCard
              deviceId={deviceId}
              title={item}
              width={posterWidth}
              onPress={() => navigation.navigate('SharedTitle', { deviceId, deviceName, titleId: item.id })}
            />
          )}
        />
      )}
    </Screen>
  );
}
