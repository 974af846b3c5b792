import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { addCleanup } from '../cleanup';

const REALM = 'videos';
const DEFAULT_MODIFIED_AT = Date.UTC(2024, 0, 1);

/** Starts an HTTP server on loopback that stops after the test, and resolves to its origin. */
export async function startHttpServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  addCleanup(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

function hashMd5(...parts) {
  return createHash('md5').update(parts.join(':')).digest('hex');
}

function isAuthorized({ headers, method, url }, { scheme, username, password, nonce }) {
  const { authorization = '' } = headers;
  if (scheme === 'none') return true;
  if (scheme === 'basic') {
    return authorization === `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`;
  }
  const getField = (name) => new RegExp(`\\b${name}="?([^",]*)`).exec(authorization)?.[1];
  const secret = hashMd5(username, REALM, password);
  const protection = [getField('nc'), getField('cnonce'), 'auth'];
  return getField('response') === hashMd5(secret, nonce, ...protection, hashMd5(method, url));
}

function sendChallenge(response, { scheme, nonce }) {
  const challenge =
    scheme === 'basic' ? `Basic realm="${REALM}"` : `Digest realm="${REALM}", nonce="${nonce}", qop="auth"`;
  response.writeHead(401, { 'WWW-Authenticate': challenge }).end();
}

function formatResource(path, { files, modifiedAt }) {
  const href = `/dav/${path.split('/').map(encodeURIComponent).join('/')}`;
  const properties = files.has(path)
    ? `<D:resourcetype/><D:getcontentlength>${files.get(path).length}</D:getcontentlength>`
    : '<D:resourcetype><D:collection/></D:resourcetype>';
  return `<D:response><D:href>${href}</D:href><D:propstat><D:prop>${properties}
    <D:getlastmodified>${new Date(modifiedAt).toUTCString()}</D:getlastmodified>
    </D:prop><D:status>HTTP/1.1 200 OK</D:status></D:propstat></D:response>`;
}

function sendListing(response, directory, state) {
  const childPaths = [...state.files.keys()]
    .filter((path) => path.startsWith(directory))
    .map((path) => directory + path.slice(directory.length).split('/')[0]);
  if (directory && childPaths.length === 0) return response.writeHead(404).end();
  const resources = [directory, ...new Set(childPaths)].map((path) => formatResource(path, state));
  response.writeHead(207).end(`<D:multistatus xmlns:D="DAV:">${resources.join('')}</D:multistatus>`);
}

function sendFile({ headers }, response, bytes, { ignoresRange, modifiedAt }) {
  if (!bytes) return response.writeHead(404).end();
  const range = /^bytes=(\d+)-(\d*)$/.exec(headers.range);
  const isOutdated = headers['if-range'] && Date.parse(headers['if-range']) !== modifiedAt;
  if (!range || ignoresRange || isOutdated) return response.end(bytes);

  const firstIndex = Number(range[1]);
  const lastIndex = Math.min(Number(range[2] || Infinity), bytes.length - 1);
  if (firstIndex >= bytes.length) return response.writeHead(416).end();
  response
    .writeHead(206, { 'Content-Range': `bytes ${firstIndex}-${lastIndex}/${bytes.length}` })
    .end(bytes.subarray(firstIndex, lastIndex + 1));
}

/**
 * Starts a small read-only WebDAV server under `/dav/`. A test changes the returned object to
 * change the server: `files` (a Map), `scheme` ('none', 'basic', 'digest'), `password`, `nonce`,
 * `modifiedAt`, `ignoresRange`, and `interceptRequest`, which returns true if it has replied.
 *
 * @param {{ files?: Record<string, Uint8Array | string> }} [options] And any field named above.
 */
export async function startWebDavServer({ files = {}, ...options } = {}) {
  const state = {
    scheme: 'basic',
    username: 'ana',
    password: 'correct horse',
    nonce: 'first',
    modifiedAt: DEFAULT_MODIFIED_AT,
    ...options,
    files: new Map(Object.entries(files).map(([path, content]) => [path, Buffer.from(content)])),
    requests: [],
  };

  const origin = await startHttpServer((request, response) => {
    state.requests.push({ method: request.method, url: request.url, headers: request.headers });
    if (state.interceptRequest?.(request, response)) return;
    if (!isAuthorized(request, state)) return sendChallenge(response, state);
    if (!request.url.startsWith('/dav/')) return response.writeHead(405).end();

    const path = decodeURIComponent(request.url.slice('/dav/'.length));
    if (request.method === 'PROPFIND') sendListing(response, path, state);
    else sendFile(request, response, state.files.get(path), state);
  });
  return Object.assign(state, { address: `${origin}/dav/` });
}
