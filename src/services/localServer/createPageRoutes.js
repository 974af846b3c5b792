import { Buffer } from 'buffer';

const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  "img-src 'self' blob: data:",
  "media-src 'self' blob: data:",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

/**
 * Returns the routes that serve one bundled directory of web/.
 * @param {object} options
 * @param {string} [options.indexPath] The path of `index.html`.
 * @param {string} options.assetPath The path prefix of the other files.
 * @param {Record<string, { contentType: string, text?: string, base64?: string }>} options.files
 * @returns {import('./types').Route[]}
 */
export function createPageRoutes({ indexPath, assetPath, files }) {
  return Object.entries(files).map(([name, { contentType, text, base64 }]) => ({
    method: 'GET',
    path: name === 'index.html' ? indexPath : `${assetPath}/${name}`,
    handle: () => ({
      headers: { 'Content-Type': contentType, 'Content-Security-Policy': CONTENT_SECURITY_POLICY },
      body: text ?? Buffer.from(base64, 'base64'),
    }),
  }));
}
