import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { Banner, Button, ErrorState, StateFrame, Text } from '../../components';
import { formatCount } from '../../domain/format';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { useIsIndexCatchingUp, useResultCount, useSearchResults } from '../../hooks/useSearch';
import { NoResults } from './NoResults';
import { ResultRow, ResultsSkeleton } from './ResultRow';

const MIN_COLUMN_WIDTH = 440;

function ResultsHeader({ criteria }) {
  const navigation = useNavigation();
  const { data: resultCount } = useResultCount(criteria);
  const countLabel = resultCount ? formatCount(resultCount, 'result') : '';
  useAnnouncement(countLabel);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-2">
      <Text variant="heading" isTabular>
        {countLabel}
      </Text>
      <Button
        label="Save as collection"
        icon={ListPlus}
        variant="text"
        size="small"
        className="-mr-2"
        onPress={() => navigation.navigate('EditCollection', { criteria })}
      />
    </View>
  );
}

function ResultList({ results, criteria, onOpenResult }) {
  const navigation = useNavigation();
  const insets = useScreenInsets();
  const { contentWidth, pageInset, fontScale } = useLayout();
  const columnCount = Math.max(1, Math.floor(contentWidth / (MIN_COLUMN_WIDTH * fontScale)));
  const list = useRef(null);
  const criteriaKey = JSON.stringify(criteria);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteriaKey]);

  function openTitle(titleId) {
    onOpenResult();
    navigation.navigate('Detail', { titleId });
  }

  return (
    <FlashList
      ref={list}
      key={columnCount}
      numColumns={columnCount}
      data={results.data}
      keyExtractor={(title) => title.id}
      renderItem={({ item }) => (
        <ResultRow title={item} query={criteria.query} onPress={() => openTitle(item.id)} />
      )}
      ListHeaderComponent={<ResultsHeader criteria={criteria} />}
      onEndReachedThreshold={1}
      onEndReached={() => results.hasNextPage && results.fetchNextPage({ cancelRefetch: false })}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: pageInset - 8, paddingBottom: insets.bottom + 16 }}
    />
  );
}

function ResultsBody({ criteria, onChange, onOpenResult }) {
  const results = useSearchResults(criteria);
  if (results.isPending) return <ResultsSkeleton />;
  if (results.isError) {
    return (
      <StateFrame>
        <ErrorState title="Couldn’t search" onRetry={results.refetch} />
      </StateFrame>
    );
  }
  if (results.data.length === 0) return <NoResults criteria={criteria} onChange={onChange} />;
  return <ResultList results={results} criteria={criteria} onOpenResult={onOpenResult} />;
}

/** The titles that match `criteria`, with the loading, error and empty states. */
export function SearchResults(props) {
  const { pageInset } = useLayout();
  return (
    <View className="flex-1">
      {useIsIndexCatchingUp() ? (
        <View className="py-2" style={{ paddingHorizontal: pageInset }}>
          <Banner
            tone="info"
            title="Still going through your new videos"
            message="More results may appear in a moment."
          />
        </View>
      ) : null}
      <ResultsBody {...props} />
    </View>
  );
}
