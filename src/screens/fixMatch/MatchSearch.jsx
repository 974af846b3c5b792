import { keepPreviousData, useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { View } from 'react-native';

import { ConfirmSheet, EmptyState, ErrorState, ListSkeleton, SearchField, Text } from '../../components';
import { formatCount, joinDetails } from '../../domain/format';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useServices } from '../../hooks/useServices';
import { MatchRow } from './MatchRow';

const SEARCH_DELAY_MS = 250;
const KIND_LABELS = { movie: 'Movie', series: 'Series' };

function Results({ results, text, onChoose, onEdit, isDisabled }) {
  const { canSearchOnline } = useServices().fixMatch;
  useAnnouncement(results.data && formatCount(results.data.length, 'result'));
  if (text === '')
    return (
      <Text color="muted" className="text-center">
        Type the name of the movie or series.
      </Text>
    );
  if (results.isPending) return <ListSkeleton />;
  if (results.error?.code === 'unreachable') {
    return (
      <ErrorState
        icon={CloudOff}
        title="Needs connection"
        message="Searching needs the internet. You can still edit the details yourself."
        onRetry={results.refetch}
      />
    );
  }
  if (results.isError) return <ErrorState title="Couldn’t search" onRetry={results.refetch} />;
  if (results.data.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title="No results"
        message={
          canSearchOnline
            ? 'Try fewer words, or enter the details yourself.'
            : 'Search for another title in your library to move these videos there, or enter the details yourself.'
        }
        actionLabel="Enter details"
        onAction={onEdit}
      />
    );
  }
  return (
    <View>
      {results.data.map((candidate) => (
        <MatchRow
          key={candidate.providerId ?? candidate.titleId}
          name={candidate.name}
          posterUri={candidate.posterUri}
          overview={candidate.overview}
          detail={joinDetails(candidate.year, KIND_LABELS[candidate.kind])}
          disabled={isDisabled}
          onPress={() => onChoose(candidate)}
        />
      ))}
    </View>
  );
}

/** Searches the provider, or without one the library. A choice that moves files asks first. */
export function MatchSearch({ detail, text, onChangeText, onSaved, onEdit }) {
  const { fixMatch } = useServices();
  const [merge, setMerge] = useState({ isOpen: false, candidate: null });
  const searchedText = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  const results = useQuery({
    queryKey: ['matchCandidates', detail.id, searchedText],
    queryFn: () => fixMatch.searchCandidates({ titleId: detail.id, text: searchedText }),
    enabled: searchedText !== '',
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const applyCandidate = async (candidate) => onSaved(await fixMatch.chooseCandidate(detail.id, candidate));
  const apply = useAction(applyCandidate, {
    errorMessage: ({ code }) =>
      code === 'unreachable'
        ? 'Needs connection. Try again when you’re online.'
        : 'Couldn’t save that match. Try again.',
  });

  function chooseCandidate(candidate) {
    if (candidate.titleId || (detail.kind === 'series' && candidate.kind !== 'series'))
      setMerge({ isOpen: true, candidate });
    else apply.run(candidate);
  }

  return (
    <>
      <SearchField
        label="Title to find"
        placeholder={fixMatch.canSearchOnline ? 'Movie or series' : 'A title in your library'}
        value={text}
        onChangeText={onChangeText}
      />
      <Results
        results={results}
        text={searchedText}
        onChoose={chooseCandidate}
        onEdit={onEdit}
        isDisabled={apply.isPending}
      />
      <ConfirmSheet
        isOpen={merge.isOpen}
        onClose={() => setMerge({ ...merge, isOpen: false })}
        title={`Move to “${merge.candidate?.name}”?`}
        message={`${formatCount(detail.files.length, 'video')} will be listed there as ${merge.candidate?.kind === 'series' ? 'episodes of the series' : 'versions of the movie'}. No file is changed, and your progress is kept.`}
        confirmLabel="Move"
        onConfirm={() => applyCandidate(merge.candidate)}
      />
    </>
  );
}
