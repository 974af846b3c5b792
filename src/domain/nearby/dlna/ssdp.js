export const SSDP_ADDRESS = '239.255.255.250';
export const SSDP_PORT = 1900;

/** The time over which devices spread their replies. */
export const SSDP_REPLY_WINDOW_SEC = 2;

/** Devices with a later version of the service also answer a search for version 1. */
export const SSDP_SEARCH_MESSAGE = [
  'M-SEARCH * HTTP/1.1',
  `HOST: ${SSDP_ADDRESS}:${SSDP_PORT}`,
  'MAN: "ssdp:discover"',
  `MX: ${SSDP_REPLY_WINDOW_SEC}`,
  'ST: urn:schemas-upnp-org:service:AVTransport:1',
  '',
  '',
].join('\r\n');

/** Resolves `reference` against `baseUrl`. Returns null unless the result is HTTP on `host`. */
export function resolveUrlOnHost(reference, host, baseUrl) {
  if (!URL.canParse(reference, baseUrl)) return null;
  const url = new URL(reference, baseUrl);
  return url.protocol === 'http:' && url.hostname === host ? url.href : null;
}

/**
 * Returns the address of the device description in a search reply, or null. A device may describe
 * only itself: otherwise any datagram could make the phone send requests to a third host.
 */
export function parseSsdpLocation(message, remoteAddress) {
  if (!/^HTTP\/1\.[01] 200/.test(message)) return null;
  const location = /^location:[ \t]*(\S+)/im.exec(message)?.[1];
  return location ? resolveUrlOnHost(location, remoteAddress) : null;
}
