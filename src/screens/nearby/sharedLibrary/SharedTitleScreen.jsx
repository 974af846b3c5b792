import { useQuery } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { View } from 'react-native';

import {
  Artwork,
  Badge,
  ListGroup,
  ListRow,
  ListSkeleton,
  PillToggles,
  PlayButton,
  Screen,
  Text,
} from '../../../components';
import { formatDuration, formatEpisodeCode, formatTimeLeft, joinDetails } from '../../../domain/format';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { useSharedPoster, useSharedTitle } from '../../../hooks/useSharedLibrary';
import { describeNearbyError } from '../wording';
import { SharedLibraryError } from './SharedLibraryError';

const POSTER_WIDTH = 128;

/** Returns where this device would resume `video`, and the words for what is left of it. */
function useResumePoint({ fileId, durationSec }) {
  const { sharedPlayback } = useServices();
  const { data: startSec = 0 } = useQuery({
    queryKey: ['library', 'sharedStartSec', fileId],
    queryFn: () => sharedPlayback.getStartSec(fileId),
  });
  if (!durationSec) return { startSec, progress: 0, detail: null };
  const detail = startSec > 0 ? formatTimeLeft(durationSec - startSec) : formatDuration(durationSec);
  return { startSec, progress: startSec / durationSec, detail };
}

function MoviePlayButton({ video, isPending, onPlay }) {
  const { startSec, progress, detail } = useResumePoint(video);
  return (
    <PlayButton
      label={startSec > 0 ? 'Resume' : 'Play'}
      detail={detail}
      progress={progress}
      disabled={isPending}
      onPress={() => onPlay(video.fileId)}
    />
  );
}

function VideoRow({ video, isPending, onPlay }) {
  const { detail } = useResumePoint(video);
  const subtitle = joinDetails(video.episodeNumber !== null && formatEpisodeCode(video), detail);
  return (
    <ListRow
      icon={Play}
      title={video.name}
      subtitle={subtitle}
      hasChevron={false}
      disabled={isPending}
      onPress={() => onPlay(video.fileId)}
    />
  );
}

function VideoList({ videos, ...playProps }) {
  const seasonNumbers = [...new Set(videos.map(({ seasonNumber }) => seasonNumber))];
  const [selectedSeason, setSelectedSeason] = useState(seasonNumbers.find(Boolean) ?? seasonNumbers[0]);
  const seasonOptions = seasonNumbers.map((value) => ({
    value,
    label: value === 0 ? 'Specials' : `Season ${value}`,
  }));
  return (
    <View className="gap-3">
      {seasonNumbers.length > 1 ? (
        <PillToggles
          label="Season"
          options={seasonOptions}
          value={selectedSeason}
          onChange={setSelectedSeason}
        />
      ) : null}
      <ListGroup title={selectedSeason === null ? 'Videos' : 'Episodes'}>
        {videos
          .filter(({ seasonNumber }) => seasonNumber === selectedSeason)
          .map((video, index) => (
            <VideoRow key={`${video.fileId}/${index}`} video={video} {...playProps} />
          ))}
      </ListGroup>
    </View>
  );
}

function TitleContent({ deviceId, deviceName, title, onPlaying }) {
  const { sharedPlayback } = useServices();
  const posterUri = useSharedPoster(deviceId, title);
  const play = useAction((fileId) => sharedPlayback.playVideo(deviceId, fileId, { artworkUri: posterUri }), {
    errorMessage: (error) => describeNearbyError(error, deviceName),
    onSuccess: onPlaying,
  });
  const playProps = { isPending: play.isPending, onPlay: play.run };
  const isSingleMovie = title.videos.length === 1 && title.videos[0].seasonNumber === null;

  return (
    <>
      <View className="flex-row items-end gap-4">
        <Artwork uri={posterUri} name={title.name} width={POSTER_WIDTH} />
        <View className="flex-1 items-start gap-1">
          <Text role="heading" aria-level={2} variant="title">
            {title.name}
          </Text>
          <Text variant="secondary" color="muted" className="mb-2">
            {title.caption}
          </Text>
          <Badge icon={ShieldCheck} iconColor="success" label="Encrypted stream" />
        </View>
      </View>
      {isSingleMovie ? <MoviePlayButton video={title.videos[0]} {...playProps} /> : null}
      {title.overview ? <Text color="muted">{title.overview}</Text> : null}
      {isSingleMovie ? null : <VideoList videos={title.videos} {...playProps} />}
    </>
  );
}

/** The route `SharedTitle { deviceId, deviceName, titleId }`: one title of another device's library. */
export function SharedTitleScreen({ navigation, route }) {
  const { deviceId, deviceName, titleId } = route.params;
  const query = useSharedTitle(deviceId, titleId);
  return (
    <Screen title={deviceName} subtitle="Shared library">
      {query.isPending ? <ListSkeleton /> : null}
      {query.isError ? <SharedLibraryError query={query} deviceName={deviceName} /> : null}
      {query.isSuccess ? (
        <TitleContent
          deviceId={deviceId}
          deviceName={deviceName}
          title={query.data}
          onPlaying={() => navigation.navigate('Player')}
        />
      ) : null}
    </Screen>
  );
}
