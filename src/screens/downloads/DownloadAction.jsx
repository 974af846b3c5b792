import { useState } from 'react';

import { Text, Touchable } from '../../components';
import { selectViewingFiles } from '../../domain/downloadRules';
import { DownloadGlyph } from './DownloadGlyph';
import { DownloadMenu } from './DownloadMenu';
import { STATUS_LABELS } from './downloadWording';
import { SeriesDownloadSheet } from './SeriesDownloadSheet';
import { useFileDownloads } from './useFileDownloads';

/**
 * Detail's download action: it downloads a movie, and opens the choices for a series. Renders nothing for a title
 * that is on the device anyway.
 */
export function DownloadAction({ detail }) {
  const [isOpen, setIsOpen] = useState(false);
  const { status, progress, downloads, queueMissingFiles } = useFileDownloads(selectViewingFiles(detail));
  if (status === 'local') return null;
  const isSeries = detail.kind === 'series';
  const sheetProps = { isOpen, onClose: () => setIsOpen(false) };

  return (
    <>
      <Touchable
        aria-label={STATUS_LABELS[status]}
        className="min-h-[52px] flex-1 items-center gap-1.5 pt-1.5"
        onPress={status === 'none' && !isSeries ? queueMissingFiles : () => setIsOpen(true)}
      >
        <DownloadGlyph status={status} progress={progress} />
        <Text
          variant="caption"
          color={status === 'done' ? 'accentText' : 'muted'}
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.4}
        >
          {{ pending: `${Math.floor(progress * 100)}%`, done: 'Offline' }[status] ?? STATUS_LABELS[status]}
        </Text>
      </Touchable>
      {isSeries ? (
        <SeriesDownloadSheet detail={detail} {...sheetProps} />
      ) : (
        <DownloadMenu name={detail.name} status={status} downloads={downloads} {...sheetProps} />
      )}
    </>
  );
}
