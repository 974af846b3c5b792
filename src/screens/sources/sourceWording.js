import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { formatCount, joinDetails } from '../../domain/format';

const MINUTE_MS = 60_000;

/** By `details.reason` of an `unreachable` error, else by the error's code. */
const CONNECTION_MESSAGES = {
  invalidAddress: 'Enter an address such as nas.local:5005 or cloud.example.com/dav.',
  unsupportedScheme: 'Kinora connects with WebDAV, so the address starts with https:// or http://.',
  insecureAddress:
    'Use https://, or the server’s local IP address. Plain http:// works only on your own network.',
  untrustedCertificate:
    'This device doesn’t trust the server’s certificate, so your password wasn’t sent. Use the name the certificate was issued for, or the server’s http:// address on your own network.',
  tlsFailure: 'Couldn’t make a secure connection. Check the port and the server’s certificate.',
  timeout: 'The server took too long to answer. Check that it’s on and that you’re on its network.',
  notWebDav: 'Something answered here, but not with WebDAV. Check the port and the path.',
  unsupportedAuthentication:
    'This server asks for a kind of sign-in that Kinora doesn’t have. Allow Basic or Digest on it.',
  foreignRedirect: 'This address leads on to another server. Enter that server’s address instead.',
  serverError: 'The server reported a problem. Try again in a moment.',
  noConnection: 'Couldn’t reach the server. Check the address, and that Kinora may use your local network.',
  unreachable: 'Couldn’t connect. Check your connection and try again.',
  authExpired: 'The user name or password wasn’t accepted.',
  permissionDenied: 'This account isn’t allowed to open that folder.',
  notFound: 'Couldn’t find that folder. Check its path, and whether it was moved.',
  sourceLimitReached: 'The free plan has room for one source of this kind.',
  unsupportedDirectory: 'Choose a folder on this device’s storage, an SD card or a USB drive.',
  duplicateSource: 'This folder is already one of your sources.',
};

/** What the viewer reads for each reason of a scan report. */
export const SKIP_REASONS = {
  damagedMedia: { title: 'Damaged or incomplete', advice: 'Copy these files again, then scan.' },
  unsupportedContainer: { title: 'Format not supported', advice: 'Convert these files to MP4 or MKV.' },
  unsupportedType: { title: 'Disc image or old format', advice: 'Convert these files to MP4 or MKV.' },
  invalidNfo: { title: 'NFO file can’t be read', advice: 'Export it again from your media manager.' },
  damagedImage: { title: 'Artwork can’t be read', advice: 'Save it again as JPEG or PNG.' },
  fileTooLarge: {
    title: 'NFO or artwork too large',
    advice: 'The limit is 2 MB for an NFO file and 20 MB for an image.',
  },
  sample: { title: 'Samples', advice: 'Short previews are left out of your library.' },
  excluded: { title: 'Deleted by you', advice: 'Choose “Restore deleted videos” to bring them back.' },
  tooDeep: { title: 'Nested too deeply', advice: 'Kinora looks up to 32 folders deep.' },
  permissionDenied: { title: 'No permission', advice: 'Give this account permission to read them.' },
  rangeUnsupported: { title: 'Can’t be streamed', advice: 'Turn on range requests on the server.' },
  notFound: { title: 'Moved during the scan', advice: 'Scan again to find them.' },
  unreadable: { title: 'Couldn’t be read', advice: 'Scan again to retry them.' },
};

/** Returns the viewer's words for an error of connecting to a source. */
export function describeConnectionError(error) {
  return (
    CONNECTION_MESSAGES[error.details?.reason] ??
    CONNECTION_MESSAGES[error.code] ??
    'That didn’t work. Try again.'
  );
}

/** Returns "just now" or a distance such as "2 hours ago". */
function formatScanAge(lastScanAt, nowMs) {
  if (nowMs - lastScanAt < MINUTE_MS) return 'just now';
  return formatDistanceStrict(lastScanAt, nowMs, { addSuffix: true });
}

/** Returns the line that follows a running scan. */
export function describeScanProgress({ foundFileCount, doneFileCount }) {
  if (foundFileCount === 0) return 'Looking for videos…';
  return `Scanning · ${doneFileCount.toLocaleString('en-US')} of ${formatCount(foundFileCount, 'file')}`;
}

/**
 * Returns the status line of a source that is not being scanned, and the tone of its dot.
 *
 * @param {import('../../services/sources/createSourceService').SourceSummary} source
 * @returns {{ text: string, tone?: 'success' | 'warning' | 'danger' }}
 */
export function describeSourceStatus(source, nowMs) {
  const videoCount = formatCount(source.fileCount, 'video');
  if (source.isPaused) return { text: joinDetails('Paused', videoCount) };
  if (source.status === 'authExpired') return { text: 'Signed out', tone: 'warning' };
  if (source.needsConnection) return { text: joinDetails('Needs connection', videoCount), tone: 'warning' };
  if (source.report?.outcome === 'emptyRoot') return { text: 'Folder is empty', tone: 'warning' };
  if (source.status === 'unreachable')
    return { text: joinDetails('Can’t be reached', videoCount), tone: 'danger' };
  if (source.report?.outcome === 'cancelled') return { text: joinDetails(videoCount, 'Scan stopped') };
  if (source.lastScanAt === null) return { text: 'Not scanned yet' };
  return {
    text: joinDetails(videoCount, `Scanned ${formatScanAge(source.lastScanAt, nowMs)}`),
    tone: 'success',
  };
}

/** Returns the message for a scan that the viewer started. */
export function describeScanResult({ outcome, addedCount, removedCount }) {
  if (outcome === 'failed') return 'Couldn’t finish the scan. Nothing was removed.';
  if (outcome === 'emptyRoot') return 'The folder looks empty. Nothing was removed.';
  if (outcome !== 'completed') return 'Scan stopped';
  const changes = joinDetails(
    addedCount > 0 && `${formatCount(addedCount, 'video')} added`,
    removedCount > 0 && `${formatCount(removedCount, 'video')} removed`,
  );
  return changes || 'Everything is up to date';
}
