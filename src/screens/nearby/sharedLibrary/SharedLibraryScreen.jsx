import Film from 'lucide-react-native/icons/film';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { View } from 'react-native';

import { Artwork, EmptyState, Screen, SearchField, StateFrame, Text, Touchable } from '../../../components';
import { GridSkeleton, SelectableGrid } from '../../../components/SelectableGrid';
import { joinDetails } from '../../../domain/format';
import { MAX_SEARCH_LENGTH } from '../../../domain/nearby/peerMessages';
import { useLayout } from '../../../hooks/useLayout';
import { useSharedPoster, useSharedTitles } from '../../../hooks/useSharedLibrary';
import { SharedLibraryError } from './SharedLibraryError';

/** A shared library is read-only, so there is nothing to select titles for. */
const NO_SELECTION = { isActive: false, stop() {} };

function SharedTitleCard({ deviceId, title, width, onPress }) {
  const posterUri = useSharedPoster(deviceId, title);
  return (
    <Touchable aria-label={joinDetails(title.name, title.caption)} onPress={onPress} style={{ width }}>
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

function Placeholder({ query, deviceName, text }) {
  if (query.isError) return <SharedLibraryError query={query} deviceName={deviceName} />;
  if (text)
    return <EmptyState icon={SearchX} title="No matches" message="Check the spelling, or try fewer words." />;
  return (
    <EmptyState icon={Film} title="No videos yet" message={`Videos added on ${deviceName} appear here.`} />
  );
}

function SharedTitleGrid({ deviceId, deviceName, text, onOpenTitle }) {
  const query = useSharedTitles(deviceId, text);
  if (query.isPending) return <GridSkeleton />;
  if (query.isError || query.data.length === 0) {
    return (
      <StateFrame>
        <Placeholder query={query} deviceName={deviceName} text={text} />
      </StateFrame>
    );
  }
  return (
    <SelectableGrid
      data={query.data}
      keyExtractor={({ id }) => id}
      selection={NO_SELECTION}
      renderCard={(title, width) => (
        <SharedTitleCard
          deviceId={deviceId}
          title={title}
          width={width}
          onPress={() => onOpenTitle(title.id)}
        />
      )}
      onEndReachedThreshold={2}
      onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
    />
  );
}

/** The route `SharedLibrary { deviceId, deviceName }`: browses and searches another device's library. */
export function SharedLibraryScreen({ navigation, route }) {
  const { deviceId, deviceName } = route.params;
  const { pageInset } = useLayout();
  const [text, setText] = useState('');

  return (
    <Screen title={deviceName} subtitle="Shared library" isScrollable={false}>
      <View className="pb-2 pt-1" style={{ paddingHorizontal: pageInset }}>
        <SearchField
          label={`Search ${deviceName}`}
          placeholder="Search this library"
          maxLength={MAX_SEARCH_LENGTH}
          value={text}
          onChangeText={setText}
        />
      </View>
      <SharedTitleGrid
        deviceId={deviceId}
        deviceName={deviceName}
        text={text.trim()}
        onOpenTitle={(titleId) => navigation.navigate('SharedTitle', { deviceId, deviceName, titleId })}
      />
    </Screen>
  );
}
