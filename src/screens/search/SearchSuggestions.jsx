import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { ScrollView, View } from 'react-native';

import { Chip, EmptyState, ErrorState, SectionHeader, Skeleton, SkeletonGroup } from '../../components';
import { EMPTY_CRITERIA } from '../../domain/search/criteria';
import { useLayout } from '../../hooks/useLayout';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { useGenres, useResultCount } from '../../hooks/useSearch';
import { useTileWidth } from '../../hooks/useTileWidth';
import { GenreTile, getGenreTileHeight } from './GenreTile';
import { RecentSearches } from './RecentSearches';

const GAP = 12;
const MIN_TILE_WIDTH = 220;
const SKELETON_TILE_COUNT = 8;

/** Offered in place of genres, which a library without NFO files lacks. */
const SUGGESTED_FILTERS = [
  { label: 'Movies', filters: { kind: 'movie' } },
  { label: 'Series', filters: { kind: 'series' } },
  { label: 'Unseen', filters: { watchState: 'unseen' } },
  { label: 'In progress', filters: { watchState: 'inProgress' } },
];

function NoGenres({ onSearch }) {
  const navigation = useNavigation();
  const titleCount = useResultCount(EMPTY_CRITERIA);
  if (titleCount.isPending) return null;
  return titleCount.data === 0 ? (
    <EmptyState
      icon={Search}
      title="Nothing to search yet"
      message="Add some videos, and you can find them here by name, cast or episode."
      actionLabel="Go to Library"
      onAction={() => navigation.navigate('Library')}
    />
  ) : (
    <EmptyState
      icon={Search}
      title="Find anything"
      message="Type part of a name, an episode or a file name, or start from one of these."
    >
      <View className="mt-2 flex-row flex-wrap justify-center gap-x-2">
        {SUGGESTED_FILTERS.map(({ label, filters }) => (
          <Chip key={label} label={label} onPress={() => onSearch({ ...EMPTY_CRITERIA, filters })} />
        ))}
      </View>
    </EmptyState>
  );
}

function Genres({ onSearch }) {
  const genres = useGenres();
  const tileWidth = useTileWidth(MIN_TILE_WIDTH, GAP);
  const gridStyle = { flexDirection: 'row', flexWrap: 'wrap', gap: GAP };

  if (genres.isError) return <ErrorState title="Couldn’t load your genres" onRetry={genres.refetch} />;
  if (genres.data?.length === 0) return <NoGenres onSearch={onSearch} />;
  return (
    <View className="gap-1">
      <SectionHeader title="Browse by genre" />
      {genres.isPending ? (
        <SkeletonGroup style={gridStyle}>
          {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
            <Skeleton
              key={index}
              className="rounded-card"
              style={{ width: tileWidth, height: getGenreTileHeight(tileWidth) }}
            />
          ))}
        </SkeletonGroup>
      ) : (
        <View style={gridStyle}>
          {genres.data.map((genre) => (
            <GenreTile
              key={genre.name}
              genre={genre}
              width={tileWidth}
              onPress={() => onSearch({ ...EMPTY_CRITERIA, filters: { genre: [genre.name] } })}
            />
          ))}
        </View>
      )}
    </View>
  );
}

/** What Search shows before typing: recent searches and genre tiles. `onSearch` takes criteria. */
export function SearchSuggestions({ onSearch }) {
  const { pageInset } = useLayout();
  const insets = useScreenInsets();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        flexGrow: 1,
        gap: 8,
        paddingTop: 8,
        paddingHorizontal: pageInset,
        paddingBottom: insets.bottom + 24,
      }}
    >
      <RecentSearches onSearch={onSearch} />
      <Genres onSearch={onSearch} />
    </ScrollView>
  );
}
