import { useNavigation, useScrollToTop } from '@react-navigation/native';
import Cast from 'lucide-react-native/icons/cast';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useRef, useState } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { ErrorState, FloatingHeader, IconButton, Logo, Screen, TitleRow } from '../../components';
import { useLayout } from '../../hooks/useLayout';
import { useHome } from '../../hooks/useLibrary';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { useScrollPosition } from '../../hooks/useScrollPosition';
import { ThemeScope } from '../../theme';
import { CollectionsRow } from '../collections/CollectionsRow';
import { ReconnectBanner } from '../sources/ReconnectBanner';
import { AddVideosSheet } from './AddVideosSheet';
import { ContinueWatchingRow } from './ContinueWatchingRow';
import { EmptyLibrary } from './EmptyLibrary';
import { Hero, useHeroHeight } from './Hero';
import { LibrarySkeleton } from './LibrarySkeleton';

function LibraryHeader({ isSolid }) {
  const navigation = useNavigation();
  const { hasRail } = useLayout();
  const [isAdding, setIsAdding] = useState(false);
  const variant = isSolid ? 'raised' : 'overlay';
  return (
    <FloatingHeader isSolid={isSolid}>
      <ThemeScope scheme={isSolid ? undefined : 'dark'} pointerEvents="none" className="flex-1">
        {hasRail ? null : <Logo hasName size={26} color={isSolid ? 'accentText' : 'white'} />}
      </ThemeScope>
      <IconButton
        icon={Cast}
        label="Nearby devices"
        variant={variant}
        onPress={() => navigation.navigate('Nearby')}
      />
      <IconButton icon={Plus} label="Add videos" variant={variant} onPress={() => setIsAdding(true)} />
      <AddVideosSheet isOpen={isAdding} onClose={() => setIsAdding(false)} />
    </FloatingHeader>
  );
}

// Memoised, because the query re-renders its screen on every change of focus.
const LibraryHome = memo(function LibraryHome({ home }) {
  const navigation = useNavigation();
  const insets = useScreenInsets();
  const { pageInset } = useLayout();
  const scrollView = useRef(null);
  const { scrollY, onScroll, isPastThreshold } = useScrollPosition(useHeroHeight() * 0.25);
  useScrollToTop(scrollView);
  const openGrid = (kind) => () => navigation.navigate('TitleGrid', { kind });
  return (
    <View className="flex-1">
      <LibraryHeader isSolid={isPastThreshold} />
      <Animated.ScrollView
        ref={scrollView}
        onScroll={onScroll}
        scrollEventThrottle={16}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ gap: 4, paddingBottom: insets.bottom + 24 }}
      >
        <Hero title={home.hero} scrollY={scrollY} />
        <View className="gap-2" style={{ paddingHorizontal: pageInset }}>
          <ReconnectBanner className="mt-4" />
        </View>
        <ContinueWatchingRow titles={home.continueWatching.filter(({ id }) => id !== home.hero.id)} />
        <TitleRow heading="Movies" titles={home.movies} onSeeAll={openGrid('movie')} />
        <TitleRow heading="Series" titles={home.series} onSeeAll={openGrid('series')} />
        <TitleRow
          heading="Watchlist"
          titles={home.watchlist}
          onSeeAll={() => navigation.navigate('Watchlist')}
        />
        <CollectionsRow />
        <TitleRow heading="Other videos" shape="wide" titles={home.videos} onSeeAll={openGrid('video')} />
      </Animated.ScrollView>
    </View>
  );
});

/** The Library tab: the hero and the rows, or the ways to add videos while there are none. */
export function LibraryScreen() {
  const home = useHome();
  if (home.isPending) return <LibrarySkeleton />;
  if (home.isError) {
    return (
      <Screen isTab title="Library">
        <ErrorState title="Couldn’t load your library" onRetry={home.refetch} />
      </Screen>
    );
  }
  return home.data.hero ? <LibraryHome home={home.data} /> : <EmptyLibrary />;
}
