import { lookup as lookupMimeType } from 'mime-types';

/** Tells whether an engine with `capabilities` can fetch `stream` by itself. */
function canOpenDirectly(stream, capabilities) {
  // ExoPlayer cannot answer a Digest challenge, and libVLC cannot over HTTPS.
  if (stream.requiresDigest) return false;
  if (stream.uri.startsWith('content:')) return capabilities.contentUris;
  const needsHeaders = Object.keys(stream.headers ?? {}).length > 0 && !stream.credentials;
  return !needsHeaders || capabilities.requestHeaders;
}

/**
 * Returns a stream that the engine can open: the original, or the same bytes from the loopback listener.
 *
 * @returns {Promise<{ stream: import('./PlayerEngine').MediaStream, revoke: () => void }>}
 */
export async function prepareStream({ stream, capabilities, container, openReader, loopbackServer }) {
  if (!openReader || canOpenDirectly(stream, capabilities)) return { stream, revoke() {} };
  const link = await loopbackServer.shareMedia({
    openReader,
    mimeType: lookupMimeType(container) || 'application/octet-stream',
    extension: container,
  });
  return { stream: { uri: link.url, isRemote: stream.isRemote }, revoke: link.revoke };
}
