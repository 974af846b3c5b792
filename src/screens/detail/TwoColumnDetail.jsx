import { FlashList } from '@shopify/flash-list';
import { ScrollView, View } from 'react-native';

import { Backdrop } from '../../components';
import { useLayout } from '../../hooks/useLayout';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { CastRow, GenreChips } from './Credits';
import { DetailHeader } from './DetailHeader';
import { EpisodeRow } from './EpisodeRow';
import { FileList } from './FileList';
import { Overview } from './Overview';
import { SeasonBar } from './SeasonBar';
import { TitleSummary } from './TitleSummary';

const LEFT_COLUMN_WIDTH = 440;
const HEADER_HEIGHT = 60;
const POSTER_HEIGHT = 180;

/** Detail on a wide tablet: the summary on the left, and episodes, or cast and files, on the right. */
export function TwoColumnDetail({ detail, season, onChangeSeason, onOpenSheet }) {
  const { height, contentWidth, pageInset } = useLayout();
  const insets = useScreenInsets();
  const backdropHeight = Math.round(height * (season ? 0.46 : 0.6));
  const columnsTop = insets.top + HEADER_HEIGHT;
  const summaryTop = backdropHeight - POSTER_HEIGHT - columnsTop;
  const columnStyle = { paddingHorizontal: pageInset, paddingBottom: insets.bottom + 16 };
  const castAndFiles = (
    <>
      <CastRow detail={detail} bleed={10} />
      <GenreChips genres={detail.genres} />
      <FileList detail={detail} onOpenSheet={onOpenSheet} />
    </>
  );
  return (
    <>
      <Backdrop
        title={detail}
        width={contentWidth}
        height={backdropHeight}
        fadeHeight={backdropHeight * 0.62}
      />
      <DetailHeader detail={detail} isSolid={false} />
      <View className="flex-1 flex-row" style={{ paddingTop: columnsTop }}>
        <View style={{ width: LEFT_COLUMN_WIDTH }}>
          <ScrollView
            showsVerticalScrollIndicator={false}
            contentContainerStyle={{ ...columnStyle, paddingTop: summaryTop, gap: 14 }}
          >
            <TitleSummary detail={detail} width={LEFT_COLUMN_WIDTH - 2 * pageInset} />
            <Overview detail={detail} isCollapsible={Boolean(season)} />
            {season ? castAndFiles : null}
          </ScrollView>
        </View>
        <View className="flex-1" style={{ paddingTop: backdropHeight - columnsTop - 44 }}>
          {season ? (
            <>
              <View style={{ paddingHorizontal: pageInset }}>
                <SeasonBar seasons={detail.seasons} season={season} onChange={onChangeSeason} />
              </View>
              <FlashList
                key={season.seasonNumber}
                data={season.episodes}
                keyExtractor={(episode) => episode.key}
                renderItem={({ item }) => (
                  <EpisodeRow detail={detail} episode={item} onOpenSheet={onOpenSheet} />
                )}
                contentContainerStyle={columnStyle}
              />
            </>
          ) : (
            <ScrollView
              showsVerticalScrollIndicator={false}
              contentContainerStyle={{ ...columnStyle, gap: 14 }}
            >
              {castAndFiles}
            </ScrollView>
          )}
        </View>
      </View>
    </>
  );
}
