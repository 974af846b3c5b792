import { format } from 'date-fns/format';

import { ConfirmSheet, ListGroup, ListRow } from '../../components';

/** Shows what a picked backup holds, and restores it on confirmation. */
export function RestoreSheet({ backup: { createdAt, content }, ...sheetProps }) {
  return (
    <ConfirmSheet
      {...sheetProps}
      title={`Restore the backup of ${format(createdAt, 'd MMM yyyy')}?`}
      message="It is added to what’s here, and newer progress on this device is kept. No file is deleted; videos that you had removed from a source are hidden again."
      confirmLabel="Restore"
      errorMessage="The restore didn’t finish. Free up some space and try again."
    >
      <ListGroup>
        <ListRow title="Videos with progress" value={content.playbackStates.length} />
        <ListRow title="Collections" value={content.collections.length} />
        <ListRow title="Fixed matches" value={content.correctedTitles.length} />
        <ListRow title="Sources" value={content.sources.length} />
      </ListGroup>
    </ConfirmSheet>
  );
}
