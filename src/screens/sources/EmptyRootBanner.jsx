import { useState } from 'react';

import { Banner, ConfirmSheet } from '../../components';
import { formatCount } from '../../domain/format';
import { useServices } from '../../hooks/useServices';

/** Asks what to do when a scan found the root of `source` empty although it had videos. */
export function EmptyRootBanner({ source }) {
  const { scanner } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const videoCount = formatCount(source.fileCount, 'video');
  if (source.report?.outcome !== 'emptyRoot' || source.isPaused) return null;

  return (
    <>
      <Banner
        title={`${source.label} looks empty`}
        message={`Kinora kept its ${videoCount}.`}
        actionLabel="Review"
        onAction={() => setIsOpen(true)}
      />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={`Remove ${videoCount}?`}
        message="The folder had nothing in it at the last scan. If a disk is unplugged, keep them and scan again later. If you emptied it yourself, remove them from your library. Your progress and downloads are kept either way."
        confirmLabel="Remove from library"
        cancelLabel="Keep them"
        isDestructive
        onConfirm={() => scanner.confirmEmptyRoot(source.id)}
      />
    </>
  );
}
