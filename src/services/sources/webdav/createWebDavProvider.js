import { parseServerAddress } from '../../../domain/serverAddress';
import { createHttpClient } from './createHttpClient';
import { convertStatusError } from './httpErrors';
import { parseMultistatus } from './parseMultistatus';
import { readRangeResponse } from './readRangeResponse';

const PROPFIND_BODY =
  '<?xml version="1.0" encoding="utf-8"?><propfind xmlns="DAV:"><prop>' +
  '<resourcetype/><getcontentlength/><getlastmodified/></prop></propfind>';

/** Failures of HTTPS that leave HTTP worth trying. An untrusted certificate is not one. */
const NO_HTTPS_REASONS = new Set(['noConnection', 'tlsFailure', 'timeout']);

function getFileUrl({ config }, path) {
  return config.url + path.split('/').map(encodeURIComponent).join('/');
}

function createRangeRequest(connection, path, offset, length) {
  return {
    method: 'GET',
    url: getFileUrl(connection, path),
    headers: {
      Range: `bytes=${offset}-${offset + length - 1}`,
      'Accept-Encoding': 'identity',
      'Cache-Control': 'no-store',
    },
  };
}

/**
 * Creates the provider for WebDAV servers. It sends PROPFIND and GET, and no other method.
 * `config` is `{ url }`, a directory URL without secrets; `credentials` is
 * `{ username, password }`, or null for a server that needs none.
 *
 * @param {Parameters<typeof createHttpClient>[0]} adapters
 * @returns {import('../SourceProvider').SourceProvider}
 */
export function createWebDavProvider(adapters) {
  const client = createHttpClient(adapters);

  async function sendPropfind(connection, path, depth, signal) {
    const request = {
      method: 'PROPFIND',
      url: getFileUrl(connection, path && `${path}/`),
      headers: { Depth: depth, 'Content-Type': 'application/xml; charset=utf-8' },
      body: PROPFIND_BODY,
      signal,
    };
    return client.sendRequest(connection, request, async (response, url) => {
      if (response.status !== 207) throw convertStatusError(response.status, url);
      return parseMultistatus(await response.text(), url);
    });
  }

  async function findConnection([url, ...otherUrls], credentials) {
    const connection = { config: { url }, credentials };
    try {
      await sendPropfind(connection, '', '0');
      return connection;
    } catch (error) {
      if (otherUrls.length === 0 || !NO_HTTPS_REASONS.has(error.details?.reason)) throw error;
      return findConnection(otherUrls, credentials);
    }
  }

  return {
    type: 'webdav',
    displayName: 'WebDAV server',
    category: 'server',

    /** @param {{ address: string, username?: string, password?: string }} input */
    async authorizeSource(input) {
      const address = parseServerAddress(input.address);
      const username = input.username?.trim() || address.username;
      const password = input.password || address.password;
      const credentials = username || password ? { username, password } : null;
      return { label: address.hostname, ...(await findConnection(address.urls, credentials)) };
    },

    async listDirectory(connection, path, { signal } = {}) {
      return { entries: await sendPropfind(connection, path, '1', signal), nextCursor: null };
    },

    async readBytes(connection, path, offset, length, { signal } = {}) {
      if (length === 0) return new Uint8Array(0);
      const request = { ...createRangeRequest(connection, path, offset, length), signal };
      return client.sendRequest(connection, request, (response, url) =>
        readRangeResponse(response, url, offset, length),
      );
    },

    /** Requests one byte first, so native players never carry credentials through a redirect. */
    async getStreamUrl(connection, path, { signal } = {}) {
      const request = { ...createRangeRequest(connection, path, 0, 1), signal };
      const url = await client.sendRequest(connection, request, async (response, finalUrl) => {
        await readRangeResponse(response, finalUrl, 0, 1);
        return finalUrl;
      });
      const authorization = client.createAuthorization(connection, 'GET', url);
      if (!authorization) return { url, headers: {}, credentials: null, requiresDigest: false };
      return {
        url,
        headers: { Authorization: authorization },
        credentials: connection.credentials,
        requiresDigest: authorization.startsWith('Digest'),
      };
    },
  };
}
