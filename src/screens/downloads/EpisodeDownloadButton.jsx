import { useState } from 'react';

import { Touchable } from '../../components';
import { formatEpisodeCode } from '../../domain/format';
import { DownloadGlyph } from './DownloadGlyph';
import { DownloadMenu } from './DownloadMenu';
import { STATUS_LABELS } from './downloadWording';
import { useFileDownloads } from './useFileDownloads';

/** Downloads one episode, or manages its download. Renders nothing for an episode that is on the device anyway. */
export function EpisodeDownloadButton({ episode }) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { status, progress, downloads, queueMissingFiles } = useFileDownloads([episode.file]);
  const name = episode.episodeNumber === null ? episode.airDate : formatEpisodeCode(episode);
  if (status === 'local') return null;

  return (
    <>
      <Touchable
        aria-label={`${STATUS_LABELS[status]} ${name}`}
        className="h-11 w-11 items-center justify-center rounded-full"
        onPress={status === 'none' ? queueMissingFiles : () => setIsMenuOpen(true)}
      >
        <DownloadGlyph status={status} progress={progress} idleColor="muted" />
      </Touchable>
      <DownloadMenu
        name={name}
        status={status}
        downloads={downloads}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
