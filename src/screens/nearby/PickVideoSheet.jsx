import { useQuery } from '@tanstack/react-query';
import Film from 'lucide-react-native/icons/film';
import { View } from 'react-native';

import { Artwork, EmptyState, ErrorState, ListRow, ListSkeleton, Sheet } from '../../components';
import { formatEpisodeCode, formatTimeLeft, joinDetails } from '../../domain/format';
import { useServices } from '../../hooks/useServices';

const MAX_TITLE_COUNT = 12;

/** What the viewer is in the middle of, then what is new. */
function selectSuggestions({ continueWatching, movies, series, videos }) {
  const newest = [...movies, ...series, ...videos].sort((left, right) => right.addedAt - left.addedAt);
  const titlesById = new Map([...continueWatching, ...newest].map((title) => [title.id, title]));
  return [...titlesById.values()]
    .filter(({ resume }) => resume.availability === 'available')
    .slice(0, MAX_TITLE_COUNT);
}

function describeResumePoint({ year, resume }) {
  return joinDetails(
    resume.episodeNumber === null ? year : formatEpisodeCode(resume),
    resume.positionSec > 0 && formatTimeLeft(resume.durationSec - resume.positionSec),
  );
}

function Suggestions({ onPick }) {
  const { library } = useServices();
  const {
    data: titles,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['library', 'castSuggestions'],
    queryFn: library.getHome,
    select: selectSuggestions,
  });

  if (isError) return <ErrorState onRetry={refetch} />;
  if (!titles) return <ListSkeleton />;
  if (titles.length === 0)
    return (
      <EmptyState
        icon={Film}
        title="Nothing to cast yet"
        message="Add a video to your library, then come back."
      />
    );
  return (
    <View className="-mx-3.5">
      {titles.map((title) => (
        <ListRow
          key={title.id}
          leading={
            <Artwork uri={title.backdropUri ?? title.frameUri} name={title.name} shape="wide" width={80} />
          }
          title={title.name}
          subtitle={describeResumePoint(title)}
          hasChevron={false}
          onPress={() => onPick(title.resume.fileId)}
        />
      ))}
    </View>
  );
}

/** Asks what to cast when nothing is playing. */
export function PickVideoSheet({ isOpen, device, onClose, onPick }) {
  function pickFile(fileId) {
    onClose();
    onPick(fileId);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={`Play on ${device?.name}`}>
      <Suggestions onPick={pickFile} />
    </Sheet>
  );
}
