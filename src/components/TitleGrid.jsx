import { View } from 'react-native';

import { useLayout } from '../hooks/useLayout';
import { useTitleSelection } from '../hooks/useTitleSelection';
import { ErrorState } from './EmptyState';
import { GridSkeleton, SelectableCard, SelectableGrid } from './SelectableGrid';
import { StateFrame } from './StateFrame';

function GridBody({ query, empty }) {
  const selection = useTitleSelection();
  if (query.isPending) return <GridSkeleton />;
  if (query.isError)
    return (
      <StateFrame>
        <ErrorState onRetry={query.refetch} />
      </StateFrame>
    );
  if (query.data.length === 0) return <StateFrame>{empty}</StateFrame>;
  return (
    <SelectableGrid
      data={query.data}
      keyExtractor={(title) => title.id}
      selection={selection}
      renderCard={(title, width) => <SelectableCard title={title} width={width} selection={selection} />}
      onEndReachedThreshold={2}
      onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
    />
  );
}

/**
 * A paged grid of titles with its loading and error states, and selection by long press.
 * @param {{ query: ReturnType<typeof import('../hooks/useTitlePages').useTitlePages>, header?: import('react').ReactNode, empty: import('react').ReactNode }} props
 *   `header` stays above the grid, inside the page inset.
 */
export function TitleGrid({ query, header, empty }) {
  const { pageInset } = useLayout();
  return (
    <View className="flex-1">
      {header ? <View style={{ paddingHorizontal: pageInset }}>{header}</View> : null}
      <GridBody query={query} empty={empty} />
    </View>
  );
}
