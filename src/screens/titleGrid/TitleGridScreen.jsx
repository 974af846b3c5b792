import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Film from 'lucide-react-native/icons/film';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';

import {
  Chip,
  EmptyState,
  ErrorState,
  GridSkeleton,
  IconButton,
  OptionSheet,
  PillToggles,
  Screen,
  StateFrame,
} from '../../components';
import { formatCount } from '../../domain/format';
import { useLayout } from '../../hooks/useLayout';
import { useTitleCount } from '../../hooks/useLibrary';
import { useTitleSelection } from '../../hooks/useTitleSelection';
import { IndexedGrid } from './IndexedGrid';

const HEADINGS = { movie: 'Movies', series: 'Series', video: 'Other videos' };

const SORT_OPTIONS = [
  { value: 'added', label: 'Newest', detail: 'Recently added first' },
  { value: 'name', label: 'A to Z' },
  { value: 'year', label: 'Year', detail: 'Latest first' },
  { value: 'rating', label: 'Rating', detail: 'Highest first' },
];

const WATCH_STATE_OPTIONS = [
  { value: null, label: 'All', emptyTitle: 'Nothing here yet', emptyMessage: 'Add videos from the Library.' },
  {
    value: 'unseen',
    label: 'Unseen',
    emptyTitle: 'Nothing unseen',
    emptyMessage: 'You’ve started or finished everything here.',
  },
  {
    value: 'inProgress',
    label: 'In progress',
    emptyTitle: 'Nothing in progress',
    emptyMessage: 'What you stop half way shows up here.',
  },
  {
    value: 'seen',
    label: 'Seen',
    emptyTitle: 'Nothing seen yet',
    emptyMessage: 'What you finish shows up here.',
  },
];

/** "See all": every title of `route.params.kind`, with sort, watch-state pills and selection. */
export function TitleGridScreen({ navigation, route }) {
  const { kind } = route.params;
  const { pageInset } = useLayout();
  const selection = useTitleSelection();
  const [sort, setSort] = useState('added');
  const [watchState, setWatchState] = useState(null);
  const [isChoosingSort, setIsChoosingSort] = useState(false);
  const count = useTitleCount({ kind, watchState });
  const sortLabel = SORT_OPTIONS.find(({ value }) => value === sort).label;
  const shape = kind === 'video' ? 'wide' : 'poster';

  function renderBody() {
    if (count.isPending) return <GridSkeleton shape={shape} />;
    if (count.isError)
      return (
        <StateFrame>
          <ErrorState onRetry={count.refetch} />
        </StateFrame>
      );
    if (count.data > 0) {
      return (
        <IndexedGrid
          key={`${sort} ${watchState}`}
          titleQuery={{ kind, watchState, sort }}
          titleCount={count.data}
          selection={selection}
          shape={shape}
        />
      );
    }
    const { emptyTitle, emptyMessage } = WATCH_STATE_OPTIONS.find(({ value }) => value === watchState);
    return (
      <StateFrame>
        <EmptyState
          icon={Film}
          title={emptyTitle}
          message={emptyMessage}
          actionLabel={watchState ? 'Show all' : 'Back to Library'}
          onAction={watchState ? () => setWatchState(null) : navigation.goBack}
        />
      </StateFrame>
    );
  }

  return (
    <Screen
      title={HEADINGS[kind]}
      subtitle={count.isSuccess ? formatCount(count.data, kind === 'video' ? 'video' : 'title') : undefined}
      isScrollable={false}
      actions={
        count.data > 0 ? (
          <IconButton
            icon={ListChecks}
            label={selection.isActive ? 'Stop selecting' : 'Select'}
            variant={selection.isActive ? 'accent' : 'raised'}
            onPress={selection.isActive ? selection.stop : selection.start}
          />
        ) : null
      }
    >
      <PillToggles
        label="Show"
        inset={pageInset}
        options={WATCH_STATE_OPTIONS}
        value={watchState}
        onChange={setWatchState}
        leading={
          <Chip
            icon={ArrowDownUp}
            label={sortLabel}
            aria-label={`Sort: ${sortLabel}`}
            onPress={() => setIsChoosingSort(true)}
          />
        }
      />
      {renderBody()}
      <OptionSheet
        isOpen={isChoosingSort}
        onClose={() => setIsChoosingSort(false)}
        title="Sort by"
        options={SORT_OPTIONS}
        value={sort}
        onChange={setSort}
      />
    </Screen>
  );
}
