const PREFERRED_PORT = 8080;
const FIRST_FREE_PORT = 49152;

/**
 * Stands in for the socket adapter in a browser, which cannot listen on a port. `sendRequest` plays a client
 * of the server on the preferred port, through a connection in memory.
 */
export function createBrowserSockets() {
  const listenersByPort = new Map();
  let nextFreePort = FIRST_FREE_PORT;

  async function listen({ host, port: requestedPort, onConnection }) {
    const port = requestedPort || nextFreePort++;
    listenersByPort.set(port, { host, onConnection });
    return { port, close: () => listenersByPort.delete(port) };
  }

  /** Resolves to the response's JSON, or to null if there is none. */
  function sendRequest(requestLine, { token, body }) {
    const listener = listenersByPort.get(PREFERRED_PORT);
    if (!listener) return Promise.resolve(null);
    const encodeText = (text) => new TextEncoder().encode(text);
    const bodyBytes = ArrayBuffer.isView(body) ? body : encodeText(JSON.stringify(body));
    const head = [
      `${requestLine} HTTP/1.0`,
      `Host: ${listener.host}:${PREFERRED_PORT}`,
      `Authorization: Bearer ${token}`,
      `Content-Length: ${bodyBytes.length}`,
    ];

    return new Promise((resolve) => {
      let responseText = '';
      let server;
      listener.onConnection({
        remoteAddress: listener.host,
        subscribe: (listeners) => (server = listeners),
        write: async (bytes) => (responseText += new TextDecoder().decode(bytes)),
        pause() {},
        resume() {},
        close() {
          server.onClose();
          resolve(JSON.parse(responseText.split('\r\n\r\n')[1] || 'null'));
        },
      });
      server.onData(encodeText(`${head.join('\r\n')}\r\n\r\n`));
      server.onData(bodyBytes);
    });
  }

  return { preferredPort: PREFERRED_PORT, listen, sendRequest };
}
