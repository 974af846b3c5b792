import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';

import { Artwork, IconButton, ListGroup, ListRow } from '../../components';
import { formatBytes, formatCount, joinDetails } from '../../domain/format';
import { groupByKeys } from '../../domain/library/segments';

function FinishedRow({ downloads, onRemove }) {
  const navigation = useNavigation();
  const [{ titleId, titleName, posterUri, seasonNumber }] = downloads;
  const sizeBytes = downloads.reduce((total, download) => total + download.sizeBytes, 0);
  return (
    <ListRow
      leading={<Artwork uri={posterUri} name={titleName} width={40} />}
      title={titleName}
      subtitle={joinDetails(
        seasonNumber !== null && formatCount(downloads.length, 'episode'),
        formatBytes(sizeBytes),
      )}
      onPress={() => navigation.navigate('Detail', { titleId })}
      trailing={
        <IconButton
          icon={Trash}
          label={`Remove download of ${titleName}`}
          variant="plain"
          className="-mr-2"
          onPress={() => onRemove(downloads)}
        />
      }
    />
  );
}

/** The finished downloads by title, the latest first. */
export function FinishedGroup({ downloads, onRemove }) {
  if (downloads.length === 0) return null;
  const downloadsByTitleId = groupByKeys([...downloads].reverse(), ({ titleId }) => [titleId]);
  return (
    <ListGroup title="Ready to watch offline">
      {[...downloadsByTitleId].map(([titleId, titleDownloads]) => (
        <FinishedRow key={titleId} downloads={titleDownloads} onRemove={onRemove} />
      ))}
      {downloadsByTitleId.size > 1 ? (
        <ListRow title="Remove all downloads" isDestructive onPress={() => onRemove(downloads)} />
      ) : null}
    </ListGroup>
  );
}
