import { View } from 'react-native';

import { Artwork, ProgressMark, SeenMark, Text, Touchable, UnavailableMark } from '../../../components';
import { describeTimeLeft, getWatchedFraction, UNAVAILABLE_LABELS } from '../../../domain/describeTitle';
import { formatDuration, joinDetails } from '../../../domain/format';

/** Fixed, so that the list can open at any episode without measuring the ones before it. */
export const EPISODE_ROW_HEIGHT = 76;
const STILL_WIDTH = 104;
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.5 };

function formatEpisodeName({ episodeNumber, airDate, name }) {
  if (episodeNumber === null) return name ?? airDate;
  return name ? `${episodeNumber}. ${name}` : `Episode ${episodeNumber}`;
}

function describeStatus({ positionSec, seen, file: { availability, durationSec } }) {
  const time = describeTimeLeft({ positionSec, durationSec }) ?? (durationSec && formatDuration(durationSec));
  return UNAVAILABLE_LABELS[availability] ?? joinDetails(time, seen && 'Seen');
}

/** One episode in the Player. One that cannot be played now is disabled, so that it does not stop the current one. */
export function EpisodeSheetRow({ episode, series, isCurrent, onPress }) {
  const { file, positionSec } = episode;
  const name = formatEpisodeName(episode);
  const status = isCurrent ? 'Now playing' : describeStatus(episode);
  return (
    <Touchable
      aria-label={joinDetails(name, status)}
      disabled={!isCurrent && file.availability !== 'available'}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-card px-2 ${isCurrent ? 'bg-accent-text/15' : ''}`}
      style={{ height: EPISODE_ROW_HEIGHT }}
    >
      <Artwork
        uri={episode.stillUri ?? series.backdropUri}
        name={`${series.name} ${episode.key}`}
        shape="wide"
        width={STILL_WIDTH}
        radius={8}
        hasName={false}
      >
        {episode.seen ? <SeenMark /> : null}
        <ProgressMark progress={getWatchedFraction({ positionSec, durationSec: file.durationSec })} />
        <UnavailableMark availability={file.availability} hasLabel={false} />
      </Artwork>
      <View className="flex-1">
        <Text variant="bodyStrong" {...TEXT_PROPS}>
          {name}
        </Text>
        <Text variant="secondary" color={isCurrent ? 'accentText' : 'muted'} {...TEXT_PROPS}>
          {status}
        </Text>
      </View>
    </Touchable>
  );
}
