import axios from 'axios';
import { AppError } from '../../domain/AppError';

const REQUEST_TIMEOUT_MS = 15_000;

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @typedef {object} ApiRequest
 * @property {'GET' | 'POST' | 'PUT' | 'DELETE'} method
 * @property {string} url A path of the OpenAPI file.
 * @property {object} [params]
 * @property {object} [data]
 * @property {string} [token]
 */

/** A reply that is not the backend's, such as that of a proxy or a captive portal, counts as no reply. */
function toAppError(error, { method, url }) {
  /** @type {Schemas['ApiError'] | undefined} */
  const body = error.response?.data;
  if (typeof body?.code === 'string') {
    return new AppError(
      body.code,
      `${method} ${url} failed: status=${error.response.status}, code=${body.code}`,
      body,
    );
  }
  return new AppError(
    'serverUnreachable',
    `${method} ${url} got no reply from the backend: reason=${error.code}`,
  );
}

/** @param {{ apiUrl: string | null, apiTransport?: import('axios').AxiosAdapter }} adapters */
export function createApiClient({ apiUrl, apiTransport }) {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    ...(apiTransport && { adapter: apiTransport }),
  });
  return {
    isConfigured: Boolean(apiUrl),

    /**
     * Resolves to the reply's body. Rejects with an AppError whose `code` and `details` are those of the backend's
     * error, or with `serverUnreachable` or `syncNotSetUp`.
     *
     * @param {ApiRequest} request
     */
    async send({ token, ...request }) {
      if (!apiUrl) throw new AppError('syncNotSetUp', 'The build has no backend: apiUrl=null');
      const headers = token ? { Authorization: `Bearer ${token}` } : {};
      const { status, data } = await client.request({ ...request, headers }).catch((error) => {
        throw toAppError(error, request);
      });
      if (status !== 204 && typeof data !== 'object') throw toAppError({ code: 'notJson' }, request);
      return data;
    },
  };
}
