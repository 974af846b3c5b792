import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';

import { ConfirmSheet, ListGroup, ListRow } from '../../components';
import { formatCount } from '../../domain/format';
import { useServices } from '../../hooks/useServices';

/** What of a source is not in the library: skipped files and deleted videos. */
export function SourceLibraryGroup({ source }) {
  const navigation = useNavigation();
  const { sources } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const skippedCount = source.report?.skippedCount ?? 0;

  return (
    <>
      {skippedCount + source.excludedCount > 0 ? (
        <ListGroup title="Not in your library">
          {skippedCount > 0 ? (
            <ListRow
              icon={FileX}
              tint="amber"
              title="Skipped files"
              value={skippedCount}
              onPress={() => navigation.navigate('ScanReport', { sourceId: source.id })}
            />
          ) : null}
          {source.excludedCount > 0 ? (
            <ListRow
              icon={ArchiveRestore}
              tint="green"
              title="Restore deleted videos"
              value={source.excludedCount}
              disabled={source.isPaused}
              onPress={() => setIsConfirming(true)}
            />
          ) : null}
        </ListGroup>
      ) : null}
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Restore deleted videos?"
        message={`You deleted ${formatCount(source.excludedCount, 'video')} of ${source.label} from your library. A scan brings back whatever is still there.`}
        confirmLabel="Restore"
        onConfirm={() => sources.restoreDeletedItems(source.id)}
      />
    </>
  );
}
