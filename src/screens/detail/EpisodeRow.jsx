import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { View } from 'react-native';

import {
  Artwork,
  IconButton,
  PlayMark,
  ProgressMark,
  SeenMark,
  Text,
  Touchable,
  UnavailableMark,
} from '../../components';
import { describeTimeLeft, getWatchedFraction, UNAVAILABLE_LABELS } from '../../domain/describeTitle';
import { formatDuration, joinDetails } from '../../domain/format';
import { useLayout } from '../../hooks/useLayout';
import { usePlayFile } from '../../hooks/usePlayFile';
import { EpisodeDownloadButton } from '../downloads/EpisodeDownloadButton';

/** Episodes without a still show different crops of the series' backdrop. */
const CROP_ORIGINS = ['50% 75%', '20% 45%', '50% 25%', '80% 60%', '35% 90%'];

function formatEpisodeName({ episodeNumber, airDate, name }) {
  if (episodeNumber === null) return name ?? airDate;
  return name ? `${episodeNumber}. ${name}` : `Episode ${episodeNumber}`;
}

function getStillWidth({ width, isTablet }) {
  if (isTablet && width >= 1000) return 148;
  return width < 360 ? 96 : 120;
}

/** One episode: a press plays it. The one that Play would start is raised on tablets. */
export function EpisodeRow({ detail, episode, onOpenSheet }) {
  const playFile = usePlayFile();
  const layout = useLayout();
  const { file, seen, positionSec } = episode;
  const name = formatEpisodeName(episode);
  const progress = { positionSec, durationSec: file.durationSec };
  const timeLeft = describeTimeLeft(progress);
  const status =
    UNAVAILABLE_LABELS[file.availability] ??
    timeLeft ??
    joinDetails(
      file.durationSec && formatDuration(file.durationSec),
      seen && 'Seen',
      file.isDownloaded && 'Downloaded',
    );
  const isCurrent = file.id === detail.resume.fileId;
  const openMenu = () => onOpenSheet({ sheet: 'menu', name, file, episode });
  const cropStyle = {
    transform: [{ scale: 1.7 }],
    transformOrigin: CROP_ORIGINS[(episode.episodeNumber ?? 0) % CROP_ORIGINS.length],
  };
  return (
    <View
      className={`-mx-2 flex-row items-center rounded-card py-1.5 pl-2 ${isCurrent && layout.isTablet ? 'bg-raised' : 'bg-transparent'}`}
    >
      <Touchable
        aria-label={status ? `${name}, ${status}` : name}
        onPress={() => playFile(file.id, file.availability)}
        onLongPress={openMenu}
        className="flex-1 flex-row items-center gap-3"
      >
        <Artwork
          uri={episode.stillUri ?? detail.backdropUri}
          imageStyle={episode.stillUri ? undefined : cropStyle}
          name={`${detail.name} ${episode.key}`}
          hasName={false}
          shape="wide"
          width={getStillWidth(layout)}
        >
          {isCurrent ? <PlayMark className="left-1/2 top-1/2 -ml-4 -mt-4" /> : null}
          {seen ? <SeenMark /> : null}
          <ProgressMark progress={getWatchedFraction(progress)} />
          <UnavailableMark availability={file.availability} hasLabel={false} />
        </Artwork>
        <View className="flex-1 gap-0.5">
          <Text
            variant="bodyStrong"
            color={file.availability === 'available' ? 'foreground' : 'muted'}
            numberOfLines={2}
          >
            {name}
          </Text>
          <Text variant="caption" color={status === timeLeft ? 'accentText' : 'muted'}>
            {status}
          </Text>
          {layout.isTablet && episode.overview ? (
            <Text variant="secondary" color="muted" numberOfLines={2}>
              {episode.overview}
            </Text>
          ) : null}
        </View>
      </Touchable>
      <EpisodeDownloadButton episode={episode} />
      <IconButton icon={EllipsisVertical} label={`Options for ${name}`} variant="plain" onPress={openMenu} />
    </View>
  );
}
