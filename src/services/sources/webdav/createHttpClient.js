import { bytesToHex } from '@noble/hashes/utils.js';

import { AppError } from '../../../domain/AppError';
import { formatBasicAuthorization, formatDigestAuthorization, selectChallenge } from './httpAuthentication';
import { convertNetworkError, createUnreachableError } from './httpErrors';

const MAX_REDIRECT_COUNT = 5;
const REDIRECT_STATUSES = new Set([301, 302, 303, 307, 308]);
const RESPONSE_TIMEOUT_MS = 20_000;
const BODY_TIMEOUT_MS = 120_000;

/** Returns whether `url` may receive the credentials that were entered for `sourceUrl`. */
function isTrustedUrl(url, sourceUrl) {
  const target = new URL(url);
  const source = new URL(sourceUrl);
  const isUpgrade = source.protocol === 'http:' && target.protocol === 'https:';
  return target.origin === source.origin || (isUpgrade && target.hostname === source.hostname);
}

/**
 * Creates an HTTP client with Basic and Digest authentication, redirects and timeouts.
 *
 * It follows redirects itself, because the phones' HTTP stacks differ in which headers and
 * methods survive one, and a Digest answer is valid for one path only.
 *
 * @param {{ fetch: typeof fetch, crypto: { getRandomBytes: (count: number) => Uint8Array } }} adapters
 */
export function createHttpClient({ fetch, crypto }) {
  /** The last challenge of each source URL, which saves a 401 round trip on later requests. */
  const challenges = new Map();

  /** Returns the Authorization value for one request, or undefined if none is needed or allowed. */
  function createAuthorization({ config, credentials }, method, url) {
    const challenge = challenges.get(config.url);
    if (!challenge || !credentials || !isTrustedUrl(url, config.url)) return undefined;
    if (challenge.scheme === 'basic') return formatBasicAuthorization(credentials);

    const { pathname, search } = new URL(url);
    challenge.nonceCount += 1;
    return formatDigestAuthorization(credentials, challenge.parameters, {
      method,
      uri: pathname + search,
      nonceCount: challenge.nonceCount,
      clientNonce: challenge.clientNonce,
    });
  }

  function storeChallenge({ config }, response) {
    const header = response.headers.get('www-authenticate') ?? 'Basic';
    const challenge = selectChallenge(header);
    if (!challenge) {
      const scheme = header.split(' ')[0];
      throw createUnreachableError('unsupportedAuthentication', `Unsupported: scheme=${scheme}`);
    }
    const clientNonce = bytesToHex(crypto.getRandomBytes(16));
    challenges.set(config.url, { ...challenge, nonceCount: 0, clientNonce });
  }

  async function fetchAuthenticated(connection, url, options) {
    const fetchWith = (authorization) =>
      fetch(url, {
        ...options,
        headers: { ...options.headers, ...(authorization && { Authorization: authorization }) },
        redirect: 'manual',
        credentials: 'omit',
      });

    const firstAuthorization = createAuthorization(connection, options.method, url);
    const firstResponse = await fetchWith(firstAuthorization);
    if (firstResponse.status !== 401) return firstResponse;
    const { origin } = new URL(url);
    if (!isTrustedUrl(url, connection.config.url)) {
      throw createUnreachableError('foreignRedirect', `Redirect target sent 401: origin=${origin}`);
    }

    storeChallenge(connection, firstResponse);
    const authorization = createAuthorization(connection, options.method, url);
    // Repeating a rejected password would only count towards the server's lockout.
    const response = authorization === firstAuthorization ? firstResponse : await fetchWith(authorization);
    if (response.status === 401) {
      throw new AppError('authExpired', `Credentials were rejected: origin=${origin}`);
    }
    return response;
  }

  async function fetchFollowingRedirects(connection, firstUrl, options) {
    let url = firstUrl;
    for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
      const response = await fetchAuthenticated(connection, url, options);
      const location = response.headers.get('location');
      if (!REDIRECT_STATUSES.has(response.status) || !location) return { response, url };
      url = new URL(location, url).href;
      if (!/^https?:/.test(url)) break;
    }
    throw createUnreachableError('notWebDav', `Redirects reach no resource: url=${firstUrl}`);
  }

  /**
   * Sends a request and resolves to the result of `readResponse`. An unread body is aborted
   * afterwards: on phones, cancelling the stream alone does not stop the transfer.
   *
   * @template Result
   * @param {import('../SourceProvider').SourceConnection} connection
   * @param {{ method: 'GET' | 'PROPFIND', url: string, headers: object, body?: string, signal?: AbortSignal }} request
   * @param {(response: Response, finalUrl: string) => Promise<Result>} readResponse
   * @returns {Promise<Result>}
   */
  async function sendRequest(connection, { url, signal, ...options }, readResponse) {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();

    let timer = setTimeout(abortRequest, RESPONSE_TIMEOUT_MS);

    try {
      const result = await fetchFollowingRedirects(connection, url, {
        ...options,
        signal: AbortSignal.any([controller.signal, signal].filter(Boolean)),
      });
      clearTimeout(timer);
      timer = setTimeout(abortRequest, BODY_TIMEOUT_MS);
      return await readResponse(result.response, result.url);
    } catch (error) {
      if (error instanceof AppError) throw error;
      if (signal?.aborted) throw new AppError('cancelled', `Request was aborted: url=${url}`);
      if (controller.signal.aborted) throw createUnreachableError('timeout', `Timeout: url=${url}`);
      throw convertNetworkError(error, url);
    } finally {
      clearTimeout(timer);

      abortRequest();
    }
  }

  return { sendRequest, createAuthorization };
}
