const LINK_PATTERN = /^kinora:\/*([^?#]*)(?:\?([^#]*))?/i;

/** Returns the link of an action, such as `kinora://search?query=tide`. Empty parameters are left out. */
export function formatLink(action, parameters = {}) {
  const query = Object.entries(parameters)
    .filter(([, value]) => value)
    .map(([key, value]) => `${key}=${encodeURIComponent(value)}`)
    .join('&');
  return `kinora://${action}${query && `?${query}`}`;
}

/**
 * Returns null for a URL of another scheme, such as the redirect that ends Google's sign-in.
 *
 * @returns {{ action: string, parameters: Record<string, string> } | null}
 */
export function parseLink(url) {
  const match = LINK_PATTERN.exec(url.trim());
  if (!match) return null;
  const [, path, query = ''] = match;
  return {
    action: path.replace(/\/$/, '').toLowerCase(),
    parameters: Object.fromEntries(new URLSearchParams(query)),
  };
}
