import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Backdrop } from '../../components';
import { useLayout } from '../../hooks/useLayout';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { useScrollPosition } from '../../hooks/useScrollPosition';
import { CastRow, GenreChips } from './Credits';
import { DetailHeader } from './DetailHeader';
import { EpisodeRow } from './EpisodeRow';
import { FileList } from './FileList';
import { Overview } from './Overview';
import { SeasonBar } from './SeasonBar';
import { TitleSummary } from './TitleSummary';

const AnimatedFlashList = Animated.createAnimatedComponent(FlashList);
const BACKDROP_OVERLAP = 120;

/** Detail as one recycling list: the summary, the season's episodes, then cast and files. */
export function SingleColumnDetail({ detail, season, onChangeSeason, onOpenSheet }) {
  const { height, contentWidth, pageInset } = useLayout();
  const insets = useScreenInsets();
  const summaryTop = Math.max(insets.top + 72, Math.round(height * (season ? 0.25 : 0.29)));
  const { scrollY, onScroll, isPastThreshold } = useScrollPosition(summaryTop - insets.top - 60);
  const insetStyle = { paddingHorizontal: pageInset };
  return (
    <>
      <DetailHeader detail={detail} isSolid={isPastThreshold} />
      <AnimatedFlashList
        data={season?.episodes ?? []}
        keyExtractor={(episode) => episode.key}
        renderItem={({ item }) => (
          <View style={insetStyle}>
            <EpisodeRow detail={detail} episode={item} onOpenSheet={onOpenSheet} />
          </View>
        )}
        onScroll={onScroll}
        scrollEventThrottle={16}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View className="gap-3" style={[insetStyle, { paddingTop: summaryTop }]}>
            <Backdrop
              title={detail}
              width={contentWidth}
              height={summaryTop + BACKDROP_OVERLAP}
              fadeHeight={BACKDROP_OVERLAP + 100}
              scrollY={scrollY}
            />
            <TitleSummary detail={detail} width={contentWidth - 2 * pageInset} />
            <Overview detail={detail} isCollapsible />
            {season ? <SeasonBar seasons={detail.seasons} season={season} onChange={onChangeSeason} /> : null}
          </View>
        }
        ListFooterComponent={
          <View className="gap-4 pt-2" style={[insetStyle, { paddingBottom: insets.bottom + 24 }]}>
            <CastRow detail={detail} bleed={pageInset} />
            <GenreChips genres={detail.genres} />
            <FileList detail={detail} onOpenSheet={onOpenSheet} />
          </View>
        }
      />
    </>
  );
}
