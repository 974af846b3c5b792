import { AppError } from '../../domain/AppError';

const DEFAULT_TIMEOUT_MS = 5000;

/**
 * Sends one request to a device on the local network and reads the whole reply. Redirects are not
 * followed, so a request reaches only the host that it names.
 *
 * @returns {Promise<{ status: number, bytes: Uint8Array }>}
 * @throws {AppError} `unreachable`
 */
export async function sendLanRequest(lanFetch, url, { timeoutMs = DEFAULT_TIMEOUT_MS, ...options } = {}) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await lanFetch(url, { ...options, redirect: 'error', signal: controller.signal });
    return { status: response.status, bytes: new Uint8Array(await response.arrayBuffer()) };
  } catch (error) {
    throw new AppError('unreachable', `Request failed: url=${url} cause=${error.message}`);
  } finally {
    clearTimeout(timer);
  }
}
