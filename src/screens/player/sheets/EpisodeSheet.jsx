import { useQuery } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { FlatList, View } from 'react-native';

import {
  Artwork,
  ErrorState,
  Icon,
  ListSkeleton,
  PillToggles,
  ProgressBar,
  Sheet,
  Text,
  Touchable,
} from '../../../components';
import { formatDuration, formatTimeLeft, joinDetails } from '../../../domain/format';
import { useLayout } from '../../../hooks/useLayout';
import { usePlayback } from '../../../hooks/usePlayback';
import { useServices } from '../../../hooks/useServices';

const STILL_WIDTH = 104;
const ROW_HEIGHT = 76;

const containsFile = (episode, fileId) => episode.files.some((file) => file.id === fileId);

function describeEpisode({ episodeNumber, airDate, name, positionSec, seen, file }, isCurrent) {
  const title = name
    ? [episodeNumber, name].filter(Boolean).join('. ')
    : (airDate ?? `Episode ${episodeNumber}`);
  if (isCurrent) return { title, detail: 'Now playing' };
  if (file.availability === 'needsConnection') return { title, detail: 'Needs connection' };
  if (!file.durationSec) return { title, detail: seen ? 'Seen' : '' };
  const time =
    positionSec > 0 ? formatTimeLeft(file.durationSec - positionSec) : formatDuration(file.durationSec);
  return { title, detail: joinDetails(time, seen && 'Seen') };
}

function EpisodeRow({ episode, series, isCurrent, onPress }) {
  const { title, detail } = describeEpisode(episode, isCurrent);
  const progress = episode.positionSec / (episode.file.durationSec ?? Infinity);
  return (
    <Touchable
      aria-label={joinDetails(title, detail)}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-card px-2 ${isCurrent ? 'bg-accent-text/15' : ''}`}
      style={{ height: ROW_HEIGHT }}
    >
      <Artwork
        uri={episode.stillUri ?? series.backdropUri}
        name={series.name}
        shape="wide"
        width={STILL_WIDTH}
        radius={8}
        hasName={false}
      >
        {progress > 0 ? (
          <ProgressBar progress={progress} isOnArtwork className="absolute inset-x-1.5 bottom-1.5" />
        ) : null}
      </Artwork>
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        <Text
          variant="secondary"
          color={isCurrent ? 'accentText' : 'muted'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
        >
          {detail}
        </Text>
      </View>
      {episode.seen ? <Icon icon={Check} color="success" /> : null}
    </Touchable>
  );
}

function EpisodeList({ series, onClose }) {
  const { playback } = useServices();
  const { height } = useLayout();
  const fileId = usePlayback((state) => state.playable?.fileId);
  const { seasons } = series;
  const [seasonNumber, setSeasonNumber] = useState(
    () =>
      (
        seasons.find(({ episodes }) => episodes.some((episode) => containsFile(episode, fileId))) ??
        seasons[0]
      ).seasonNumber,
  );
  const episodes = seasons.find((season) => season.seasonNumber === seasonNumber)?.episodes ?? [];
  const seasonOptions = seasons.map(({ seasonNumber: value }) => ({
    value,
    label: value === 0 ? 'Specials' : `Season ${value}`,
  }));
  const currentIndex = episodes.findIndex((episode) => containsFile(episode, fileId));
  const isLongList = episodes.length * ROW_HEIGHT > height * 0.6;

  function playEpisode(episode) {
    onClose();
    if (!containsFile(episode, fileId)) playback.openFile(episode.file.id);
  }

  return (
    <View className="shrink gap-2">
      {seasons.length > 1 ? (
        <PillToggles
          label="Season"
          options={seasonOptions}
          value={seasonNumber}
          onChange={setSeasonNumber}
          inset={16}
        />
      ) : null}
      <FlatList
        key={seasonNumber}
        data={episodes}
        style={{ maxHeight: height * 0.8 }}
        contentContainerStyle={{ paddingHorizontal: 8, paddingBottom: 8 }}
        getItemLayout={(_data, index) => ({ index, length: ROW_HEIGHT, offset: ROW_HEIGHT * index })}
        initialScrollIndex={isLongList ? Math.max(0, currentIndex - 1) : 0}
        renderItem={({ item, index }) => (
          <EpisodeRow
            episode={item}
            series={series}
            isCurrent={index === currentIndex}
            onPress={() => playEpisode(item)}
          />
        )}
      />
    </View>
  );
}

function EpisodeSheetContent({ onClose }) {
  const { library } = useServices();
  const fileId = usePlayback((state) => state.playable?.fileId);
  // The title is found through the file, because a match can move a playing file to another title.
  const query = useQuery({
    queryKey: ['library', 'seriesOfFile', fileId],
    queryFn: async () => library.getTitleDetail((await library.getFileInfo(fileId)).titleId),
    enabled: Boolean(fileId),
  });
  if (query.data?.seasons.length > 0) return <EpisodeList series={query.data} onClose={onClose} />;
  if (query.isPending) return <ListSkeleton rowCount={4} />;
  return <ErrorState title="Couldn’t load the episodes" onRetry={query.refetch} />;
}

/** The series' episodes by season, opened at the one that is playing. */
export function EpisodeSheet(sheetProps) {
  return (
    <Sheet {...sheetProps} title="Episodes" isScrollable={false}>
      <EpisodeSheetContent onClose={sheetProps.onClose} />
    </Sheet>
  );
}
