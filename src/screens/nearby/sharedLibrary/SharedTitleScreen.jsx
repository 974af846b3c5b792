import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';

import { ErrorState, ListSkeleton, PillToggles, Screen, StateFrame } from '../../../components';
import { formatSeasonName } from '../../../domain/format';
import { findResumeVideo } from '../../../domain/nearby/sharedVideos';
import { useAction } from '../../../hooks/useAction';
import { useLayout } from '../../../hooks/useLayout';
import { useScreenInsets } from '../../../hooks/useScreenInsets';
import { useServices } from '../../../hooks/useServices';
import { useSharedPoster, useSharedTitle, useSharedVideos } from '../../../hooks/useSharedLibrary';
import { describeNearbyError } from '../wording';
import { SharedLibraryError } from './SharedLibraryError';
import { SharedTitleSummary } from './SharedTitleSummary';
import { SharedVideoRow } from './SharedVideoRow';

const MAX_COLUMN_WIDTH = 688;

function listSeasonOptions(videos) {
  const seasonNumbers = [...new Set(videos.map(({ seasonNumber }) => seasonNumber))];
  return seasonNumbers.map((value) => ({ value, label: formatSeasonName(value) }));
}

function VideoList({ deviceId, deviceName, title, videos, onPlaying }) {
  const { sharedPlayback } = useServices();
  const { contentWidth, pageInset } = useLayout();
  const insets = useScreenInsets();
  const artworkUri = useSharedPoster(deviceId, title);
  const play = useAction((fileId) => sharedPlayback.playVideo(deviceId, fileId, { title, artworkUri }), {
    errorMessage: (error) => describeNearbyError(error, deviceName),
    onSuccess: onPlaying,
  });
  const playProps = { isPending: play.isPending, onPlay: play.run };
  const resumeVideo = findResumeVideo(videos);
  const [seasonNumber, setSeasonNumber] = useState(resumeVideo.seasonNumber);
  const seasonOptions = listSeasonOptions(videos);

  return (
    <FlashList
      data={videos.length > 1 ? videos.filter((video) => video.seasonNumber === seasonNumber) : []}
      renderItem={({ item }) => <SharedVideoRow video={item} {...playProps} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: Math.max(pageInset, (contentWidth - MAX_COLUMN_WIDTH) / 2),
        paddingBottom: insets.bottom + 24,
      }}
      ListHeaderComponent={
        <View className="gap-4 py-3">
          <SharedTitleSummary title={title} posterUri={artworkUri} video={resumeVideo} {...playProps} />
          {seasonOptions.length > 1 ? (
            <PillToggles
              label="Season"
              options={seasonOptions}
              value={seasonNumber}
              onChange={setSeasonNumber}
            />
          ) : null}
        </View>
      }
    />
  );
}

function SharedTitle(props) {
  const query = useSharedVideos(props.deviceId, props.title);
  if (query.data) return <VideoList {...props} videos={query.data} />;
  return <StateFrame>{query.isError ? <ErrorState onRetry={query.refetch} /> : <ListSkeleton />}</StateFrame>;
}

/** The route `SharedTitle { deviceId, deviceName, titleId }`: one title of another device's library. */
export function SharedTitleScreen({ navigation, route }) {
  const { deviceId, deviceName, titleId } = route.params;
  const query = useSharedTitle(deviceId, titleId);
  return (
    <Screen title={deviceName} subtitle="Shared library" isScrollable={false}>
      {query.isSuccess ? (
        <SharedTitle
          deviceId={deviceId}
          deviceName={deviceName}
          title={query.data}
          onPlaying={() => navigation.navigate('Player')}
        />
      ) : (
        <StateFrame>
          {query.isError ? <SharedLibraryError query={query} deviceName={deviceName} /> : <ListSkeleton />}
        </StateFrame>
      )}
    </Screen>
  );
}
