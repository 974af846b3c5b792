import { formatUpnpTime } from './upnpValues';
import { buildXml } from './xml';

/** Byte seeking (OP=01), not transcoded (CI=0); streaming, stallable, DLNA 1.5 (FLAGS). */
export const DLNA_CONTENT_FEATURES =
  'DLNA.ORG_OP=01;DLNA.ORG_CI=0;DLNA.ORG_FLAGS=01700000000000000000000000000000';

/**
 * Returns the DIDL-Lite metadata of a video. DLNA has no standard for subtitle files, so the
 * address is given in the three forms that TVs read: `sec:CaptionInfoEx`, `pv:subtitleFileUri` and
 * a second `res`.
 */
export function buildDidl({ name, url, mimeType, sizeBytes, durationSec, subtitleUrl }) {
  const videoResource = {
    '@protocolInfo': `http-get:*:${mimeType}:${DLNA_CONTENT_FEATURES}`,
    '@size': sizeBytes,
    ...(durationSec ? { '@duration': formatUpnpTime(durationSec) } : {}),
    ...(subtitleUrl ? { '@pv:subtitleFileUri': subtitleUrl, '@pv:subtitleFileType': 'SRT' } : {}),
    '#text': url,
  };
  const subtitleElements = {
    res: [videoResource, { '@protocolInfo': 'http-get:*:text/srt:*', '#text': subtitleUrl }],
    'sec:CaptionInfoEx': { '@sec:type': 'srt', '#text': subtitleUrl },
  };

  return buildXml({
    'DIDL-Lite': {
      '@xmlns': 'urn:schemas-upnp-org:metadata-1-0/DIDL-Lite/',
      '@xmlns:dc': 'http://purl.org/dc/elements/1.1/',
      '@xmlns:upnp': 'urn:schemas-upnp-org:metadata-1-0/upnp/',
      '@xmlns:sec': 'http://www.sec.co.kr/',
      '@xmlns:pv': 'http://www.pv.com/pvns/',
      item: {
        '@id': '1',
        '@parentID': '0',
        '@restricted': '1',
        'dc:title': name,
        'upnp:class': 'object.item.videoItem',
        ...(subtitleUrl ? subtitleElements : { res: videoResource }),
      },
    },
  });
}
