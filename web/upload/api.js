/** A request that makes no progress for this long is treated as a dropped connection. */
const STALL_TIMEOUT_MS = 20000;

/**
 * Sends a request with XMLHttpRequest, because `fetch` reports no upload progress. Never rejects: `status`
 * is 0 when there was no response.
 * @returns {Promise<{ status: number, body: any }>}
 */
function sendRequest(token, method, path, { body, signal, onProgress, responseType = 'json' } = {}) {
  return new Promise((resolve) => {
    const request = new XMLHttpRequest();
    const abortRequest = () => request.abort();
    let stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);

    request.upload.onprogress = (event) => {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
      onProgress?.(event.loaded);
    };
    request.onloadend = () => {
      clearTimeout(stallTimer);
      signal?.removeEventListener('abort', abortRequest);
      resolve({ status: request.status, body: request.response });
    };
    signal?.addEventListener('abort', abortRequest);
    request.open(method, path);
    request.responseType = responseType;
    request.setRequestHeader('Authorization', `Bearer ${token}`);
    request.send(body);
  });
}

/**
 * Creates the client of the upload routes. After a 401 it signs in again and repeats the request.
 * @param {(options: { isExpired: boolean }) => Promise<string>} signIn Resolves to a token.
 */
export function createApi(signIn) {
  let tokenPromise = signIn({ isExpired: false });

  async function callRoute(method, path, options) {
    const usedPromise = tokenPromise;
    const response = await sendRequest(await usedPromise, method, `/upload${path}`, options);
    if (response.status !== 401) return response;
    if (tokenPromise === usedPromise) tokenPromise = signIn({ isExpired: true });
    return callRoute(method, path, options);
  }

  return {
    getStatus: () => callRoute('GET', '/status'),
    planSelection: (paths) => callRoute('POST', '/plan', { body: JSON.stringify({ paths }) }),
    createUpload: (file) => callRoute('POST', '/files', { body: JSON.stringify(file) }),
    sendChunk: (uploadId, offset, options) =>
      callRoute('PATCH', `/files/${uploadId}?offset=${offset}`, options),
    cancelUpload: (uploadId) => callRoute('DELETE', `/files/${uploadId}`),
    getPoster: (uploadId) => callRoute('GET', `/files/${uploadId}/poster`, { responseType: 'blob' }),
  };
}
