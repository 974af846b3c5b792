import { ListGroup, Text } from '../../components';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useUploads } from '../../hooks/useWifiUpload';
import { UploadRow } from './UploadRow';
import { describeOutcome } from './uploadWording';

/** A directory can bring thousands of files, and the newest ones are those of interest. */
const MAX_ROW_COUNT = 50;

/** Lists the uploads, newest first, and announces each one that finishes. */
export function UploadList({ isReceiving }) {
  const uploads = useUploads();
  const lastFinished = uploads.findLast(({ status }) => status === 'added' || status === 'failed');
  useAnnouncement(lastFinished && describeOutcome(lastFinished));
  if (uploads.length === 0 && !isReceiving) return null;

  const addedCount = uploads.filter(({ status }) => status === 'added').length;
  const hiddenCount = uploads.length - MAX_ROW_COUNT;
  return (
    <ListGroup
      title="Uploads"
      detail={uploads.length > 0 ? `${addedCount} of ${uploads.length} done` : undefined}
      footer={hiddenCount > 0 ? `And ${hiddenCount} earlier.` : undefined}
    >
      {uploads.length === 0 ? (
        <Text variant="secondary" color="muted" className="px-4 py-5 text-center">
          Files that you send appear here.
        </Text>
      ) : (
        uploads
          .slice(-MAX_ROW_COUNT)
          .reverse()
          .map((upload) => <UploadRow key={upload.id} upload={upload} />)
      )}
    </ListGroup>
  );
}
