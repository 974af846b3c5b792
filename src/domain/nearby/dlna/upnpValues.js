const TIME_PATTERN = /^\+?(\d+):(\d{1,2}):(\d{1,2}(?:\.\d+)?)$/;

/** Formats whole seconds as `HH:MM:SS`. Many TVs refuse a seek target with a fraction. */
export function formatUpnpTime(seconds) {
  const wholeSeconds = Math.round(seconds);
  return [Math.floor(wholeSeconds / 3600), Math.floor(wholeSeconds / 60) % 60, wholeSeconds % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Parses `H+:MM:SS[.F+]` into seconds. Returns null for `NOT_IMPLEMENTED` and other text. */
export function parseUpnpTime(text) {
  const match = TIME_PATTERN.exec(text ?? '');
  return match ? Number(match[1]) * 3600 + Number(match[2]) * 60 + Number(match[3]) : null;
}

/**
 * Returns the lower-case MIME types in a renderer's `Sink` list, or null when the list is empty or
 * has a wildcard.
 */
export function parseSinkMimeTypes(sink = '') {
  const mimeTypes = sink
    .split(',')
    .map((protocolInfo) => protocolInfo.trim().toLowerCase().split(':'))
    .filter(([protocol, , mimeType]) => protocol === 'http-get' && mimeType)
    .map(([, , mimeType]) => mimeType.split(';')[0]);
  const acceptsAll = mimeTypes.length === 0 || mimeTypes.includes('*') || mimeTypes.includes('video/*');
  return acceptsAll ? null : mimeTypes;
}
