import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';

import { Banner, Button, ListGroup, ListRow, SegmentedControl, Sheet, Text } from '../../components';
import { KEEP_COUNTS, listSeasonFiles } from '../../domain/downloadRules';
import { formatBytes, formatCount, formatSeasonName, joinDetails } from '../../domain/format';
import { useDownloadRules } from '../../hooks/useDownloads';
import { useServices } from '../../hooks/useServices';
import { DownloadGlyph } from './DownloadGlyph';
import { describeQueueError, STATUS_LABELS } from './downloadWording';
import { useFileDownloads } from './useFileDownloads';

const KEEP_OPTIONS = KEEP_COUNTS.map((value) => ({ value, label: value === 0 ? 'Off' : String(value) }));

function SeasonRow({ season, onDownload }) {
  const { status, progress, missingFiles } = useFileDownloads(listSeasonFiles(season));
  const name = formatSeasonName(season.seasonNumber);
  if (missingFiles.length === 0) {
    return (
      <ListRow
        title={name}
        subtitle={STATUS_LABELS[status] ?? 'On this device'}
        trailing={status === 'local' ? null : <DownloadGlyph status={status} progress={progress} />}
      />
    );
  }

  const missingBytes = missingFiles.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
  const isPartial = missingFiles.length < listSeasonFiles(season).length;
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(
        formatCount(missingFiles.length, isPartial ? 'more episode' : 'episode'),
        formatBytes(missingBytes),
      )}
      trailing={
        <Button
          label="Download"
          aria-label={`Download ${name}`}
          variant="tinted"
          size="small"
          onPress={() => onDownload(missingFiles.map(({ id }) => id))}
        />
      }
    />
  );
}

/** Downloads seasons of a series, or keeps its next unseen episodes downloaded. */
export function SeriesDownloadSheet({ detail, isOpen, onClose }) {
  const { downloads } = useServices();
  const keepCount = useDownloadRules().data?.find(({ titleId }) => titleId === detail.id)?.keepCount ?? 0;
  // A toast would be hidden behind the sheet, so a failure is shown inside it.
  const change = useMutation({ mutationFn: (applyChange) => applyChange() });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} onClosed={change.reset} title="Download">
      {change.isError ? <Banner tone="danger" title={describeQueueError(change.error)} /> : null}
      <View className="gap-2">
        <Text variant="bodyStrong">Keep the next episodes ready</Text>
        <SegmentedControl
          label="Episodes to keep downloaded"
          options={KEEP_OPTIONS}
          value={keepCount}
          onChange={(count) => change.mutate(() => downloads.setKeepCount(detail.id, count))}
        />
        <Text variant="secondary" color="muted">
          As you watch, Kinora removes the episodes you’ve seen and fetches the next ones.
        </Text>
      </View>
      <ListGroup title="Whole seasons">
        {detail.seasons.map((season) => (
          <SeasonRow
            key={season.seasonNumber}
            season={season}
            onDownload={(fileIds) => change.mutate(() => downloads.queueFiles(fileIds))}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
