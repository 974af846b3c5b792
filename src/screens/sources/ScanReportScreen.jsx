import { useQuery } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';

import { EmptyState, ErrorState, ListGroup, ListRow, ListSkeleton, Screen, Text } from '../../components';
import { formatCount } from '../../domain/format';
import { getDirectoryPath, getFileName } from '../../domain/paths';
import { useServices } from '../../hooks/useServices';
import { SKIP_REASONS } from './sourceWording';

const PAGE_SIZE = 20;

function ReasonGroup({ title, advice, files }) {
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  if (files.length === 0) return null;
  return (
    <ListGroup title={title} detail={formatCount(files.length, 'file')} footer={advice}>
      {files.slice(0, shownCount).map(({ path }) => (
        <ListRow
          key={path}
          icon={FileX}
          tint="muted"
          title={getFileName(path)}
          subtitle={getDirectoryPath(path).replaceAll('/', ' › ')}
        />
      ))}
      {files.length > shownCount ? (
        <ListRow title="Show more" onPress={() => setShownCount(shownCount + PAGE_SIZE)} />
      ) : null}
    </ListGroup>
  );
}

function SkippedFiles({ report }) {
  if (!report?.skippedCount) {
    return (
      <EmptyState
        icon={CircleCheck}
        title="Nothing was skipped"
        message="Every video that the last scan found is in your library."
      />
    );
  }
  const { skipped, skippedCount } = report;
  return (
    <>
      <Text color="muted" className="px-1">
        The last scan left out {formatCount(skippedCount, 'file')}.
        {skipped.length < skippedCount ? ` Here are the first ${skipped.length}.` : ''}
      </Text>
      {Object.entries(SKIP_REASONS).map(([reason, wording]) => (
        <ReasonGroup key={reason} {...wording} files={skipped.filter((file) => file.reason === reason)} />
      ))}
    </>
  );
}

/** The files that a source's last scan skipped, by reason. */
export function ScanReportScreen({ route }) {
  const { sourceId } = route.params;
  const { scanner } = useServices();
  const query = useQuery({
    queryKey: ['sources', 'report', sourceId],
    queryFn: () => scanner.getReport(sourceId),
  });
  return (
    <Screen title="Skipped files">
      {query.isPending ? <ListSkeleton rowCount={4} /> : null}
      {query.isError ? <ErrorState onRetry={query.refetch} /> : null}
      {query.isSuccess ? <SkippedFiles report={query.data} /> : null}
    </Screen>
  );
}
