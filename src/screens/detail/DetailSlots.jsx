import { DownloadAction } from '../downloads/DownloadAction';
import { EpisodeDownloadButton } from '../downloads/EpisodeDownloadButton';

/** Round buttons before the menu. `fileId` is what Play would start. */
export function DetailHeaderActions({ fileId, variant }) {
  return <></>;
}

/** LabelledActions between Mark seen and Fix match. */
export function TitleActions({ detail }) {
  return (
    <>
      <DownloadAction detail={detail} />
    </>
  );
}

/** A 44 pt control at the end of an episode's row. */
export function EpisodeActions({ episode }) {
  return (
    <>
      <EpisodeDownloadButton episode={episode} />
    </>
  );
}
