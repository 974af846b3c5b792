import { AppError } from './AppError';

const SCHEME_PATTERN = /^([a-z][a-z0-9+.-]*):\/\//i;
const PROTOCOL_BY_SCHEME = {
  http: 'http:',
  dav: 'http:',
  webdav: 'http:',
  https: 'https:',
  davs: 'https:',
  webdavs: 'https:',
};

const LOCAL_HOST_PATTERNS = [
  /^(10|127)(\.\d+){3}$/,
  /^(192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}$/,
  // RFC 6598 addresses, which mesh VPNs assign.
  /^100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7])(\.\d+){2}$/,
  /^\[(::1\]|f[cd][0-9a-f]{2}:|fe80:)/,
  /^[^.[]+$/,
  /\.(local|lan|home|internal|home\.arpa)$/,
];

/** Returns whether `hostname` can only be resolved or routed inside a private network. */
export function isLocalHost(hostname) {
  return LOCAL_HOST_PATTERNS.some((pattern) => pattern.test(hostname));
}

/** Percent-decodes `text`; text that is not valid percent-encoding is returned unchanged. */
export function decodeUrlComponent(text) {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

function parseUrl(protocol, authorityAndPath) {
  try {
    return new URL(`${protocol}//${authorityAndPath}`);
  } catch {
    // The address can hold a password, so the message leaves it out.
    throw new AppError('invalidAddress', 'address is not a valid URL');
  }
}

function formatDirectoryUrl({ origin, pathname }) {
  return origin + pathname.replace(/\/*$/, '/');
}

/**
 * Parses a typed server address into the directory URLs to try, in order. Without a scheme,
 * HTTPS comes first and HTTP follows for local hosts only. User information is split off, so
 * that no URL holds a secret.
 *
 * @param {string} address
 * @returns {{ urls: string[], hostname: string, username: string, password: string }}
 * @throws {AppError} `invalidAddress`, `unsupportedScheme` or `insecureAddress`.
 */
export function parseServerAddress(address) {
  const trimmedAddress = address.trim();
  const scheme = SCHEME_PATTERN.exec(trimmedAddress)?.[1].toLowerCase();
  if (scheme && !Object.hasOwn(PROTOCOL_BY_SCHEME, scheme)) {
    throw new AppError('unsupportedScheme', `Unsupported scheme: scheme=${scheme}`);
  }

  const authorityAndPath = trimmedAddress.replace(SCHEME_PATTERN, '');
  const url = parseUrl(PROTOCOL_BY_SCHEME[scheme] ?? 'https:', authorityAndPath);
  const isLocal = isLocalHost(url.hostname);
  if (url.protocol === 'http:' && !isLocal) {
    throw new AppError('insecureAddress', `HTTP needs a local host: hostname=${url.hostname}`);
  }

  const candidates = !scheme && isLocal ? [url, parseUrl('http:', authorityAndPath)] : [url];
  return {
    urls: candidates.map(formatDirectoryUrl),
    hostname: url.hostname,
    username: decodeUrlComponent(url.username),
    password: decodeUrlComponent(url.password),
  };
}
