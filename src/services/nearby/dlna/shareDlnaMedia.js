import { buildDidl, DLNA_CONTENT_FEATURES } from '../../../domain/nearby/dlna/buildDidl';
import { formatSrt } from '../../../domain/nearby/formatSrt';

/** Without the mark, TVs read SubRip in a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

async function shareSubtitle(localServer, media) {
  // A TV takes one subtitle file, and its own remote turns it on or off.
  const subtitle = media.subtitles.find(({ id }) => id === media.preferredSubtitleId) ?? media.subtitles[0];
  // An unreadable subtitle file must not stop the video.
  const cues = await subtitle?.readCues().catch(() => null);
  if (!cues) return null;

  const bytes = new TextEncoder().encode(BYTE_ORDER_MARK + formatSrt(cues));
  return localServer.shareMedia({
    openReader: async () => ({
      sizeBytes: bytes.length,
      readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
    }),
    mimeType: 'text/srt',
    extension: 'srt',
  });
}

/**
 * Serves a video and its subtitle file the way that DLNA renderers expect.
 *
 * @returns {Promise<{ url: string, path: string, didl: string, revoke: () => Promise<unknown> }>}
 */
export async function shareDlnaMedia({ localServer, media, mimeType }) {
  const subtitleLink = await shareSubtitle(localServer, media);
  const videoLink = await localServer.shareMedia({
    openReader: media.openReader,
    mimeType,
    extension: media.container,
    headers: {
      'contentFeatures.dlna.org': DLNA_CONTENT_FEATURES,
      'transferMode.dlna.org': 'Streaming',
      ...(subtitleLink ? { 'CaptionInfo.sec': subtitleLink.url } : {}),
    },
  });
  const name = [media.name, media.caption].filter(Boolean).join(' · ');

  return {
    url: videoLink.url,
    path: videoLink.path,
    didl: buildDidl({ ...media, name, url: videoLink.url, mimeType, subtitleUrl: subtitleLink?.url }),
    revoke: () => Promise.all([videoLink.revoke(), subtitleLink?.revoke()]),
  };
}
