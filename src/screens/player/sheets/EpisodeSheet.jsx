import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { FlatList, View } from 'react-native';

import { ErrorState, ListSkeleton, PillToggles, Sheet } from '../../../components';
import { formatSeasonName } from '../../../domain/format';
import { useLayout } from '../../../hooks/useLayout';
import { usePlayback } from '../../../hooks/usePlayback';
import { useServices } from '../../../hooks/useServices';
import { EPISODE_ROW_HEIGHT, EpisodeSheetRow } from './EpisodeSheetRow';

const containsFile = (episode, fileId) => episode.files.some((file) => file.id === fileId);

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
    label: formatSeasonName(value),
  }));
  const currentIndex = episodes.findIndex((episode) => containsFile(episode, fileId));
  const isLongList = episodes.length * EPISODE_ROW_HEIGHT > height * 0.6;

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
        getItemLayout={(_data, index) => ({
          index,
          length: EPISODE_ROW_HEIGHT,
          offset: EPISODE_ROW_HEIGHT * index,
        })}
        initialScrollIndex={isLongList ? Math.max(0, currentIndex - 1) : 0}
        renderItem={({ item, index }) => (
          <EpisodeSheetRow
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
