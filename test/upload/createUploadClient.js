import http from 'node:http';
import { text } from 'node:stream/consumers';

/** The size of the chunks that the upload page sends. */
export const CHUNK_BYTES = 4 * 1024 * 1024;

/** Signs in to an upload server on loopback, and returns a client that speaks the page's protocol. */
export async function createUploadClient({ origin, code }) {
  const agent = new http.Agent({ keepAlive: true });
  let token = '';

  /** Opens a request whose body the caller writes. `response` resolves to the status and the JSON's fields. */
  function openRequest(method, path, contentLength) {
    const headers = { Authorization: `Bearer ${token}`, 'Content-Length': contentLength };
    const request = http.request(`${origin}/upload${path}`, { method, headers, agent });
    const response = new Promise((resolve, reject) =>
      request.on('response', resolve).on('error', reject),
    ).then(async (message) => ({ status: message.statusCode, ...JSON.parse((await text(message)) || '{}') }));
    return { request, response };
  }

  function sendRequest(method, path, body = '') {
    const { request, response } = openRequest(method, path, Buffer.byteLength(body));
    request.end(body);
    return response;
  }

  const offerFile = (offer) => sendRequest('POST', '/files', JSON.stringify({ modifiedAt: 0, ...offer }));
  const sendChunk = (uploadId, offset, bytes) =>
    sendRequest('PATCH', `/files/${uploadId}?offset=${offset}`, bytes);

  /** Sends a file from the server's offset, and resolves to the last response. */
  async function sendFile({ path, sizeBytes, readChunk }) {
    let reply = await offerFile({ path, sizeBytes });
    while (reply.upload?.status === 'receiving') {
      const { id, receivedBytes } = reply.upload;
      reply = await sendChunk(
        id,
        receivedBytes,
        readChunk(receivedBytes, Math.min(CHUNK_BYTES, sizeBytes - receivedBytes)),
      );
    }
    return reply;
  }

  ({ token } = await sendRequest('POST', '/session', JSON.stringify({ code })));
  return {
    openRequest,
    sendRequest,
    offerFile,
    sendChunk,
    sendFile,
    sendBytes: (path, bytes) =>
      sendFile({
        path,
        sizeBytes: bytes.length,
        readChunk: (offset, length) => bytes.subarray(offset, offset + length),
      }),
    close: () => agent.destroy(),
  };
}
