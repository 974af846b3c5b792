/**
 * @typedef {object} Connection One accepted TCP connection. Every method is safe to call after it closed.
 * @property {string} remoteAddress
 * @property {(listeners: { onData: (bytes: Uint8Array) => void, onClose: () => void }) => void} subscribe
 * @property {(bytes: Uint8Array) => Promise<void>} write Resolves once the system has taken the bytes.
 * @property {() => void} pause
 * @property {() => void} resume
 * @property {() => void} close
 */

/**
 * @typedef {object} SocketAdapter
 * @property {number} preferredPort The first port to try; 0 lets the system choose.
 * @property {(options: {
 *   host: string,
 *   port: number,
 *   onConnection: (connection: Connection) => void,
 *   onError: (error: Error) => void,
 * }) => Promise<{ port: number, close: () => void }>} listen `close` leaves accepted connections open.
 */

/**
 * @typedef {object} LocalNetworkPermission
 * @property {() => Promise<'granted' | 'denied' | 'unknown'>} check May show the system's prompt.
 */

/**
 * @typedef {object} ByteReader
 * @property {number} sizeBytes
 * @property {(offset: number, length: number) => Promise<Uint8Array>} readBytes
 * @property {() => unknown} [close]
 */

/**
 * @typedef {object} HttpRequest
 * @property {string} method
 * @property {string} path Without the query; not percent-decoded.
 * @property {Record<string, string>} params The decoded values of the route's `:name` segments.
 * @property {Record<string, string>} query
 * @property {Record<string, string>} headers With lower-case names.
 * @property {number} contentLength
 * @property {string} remoteAddress
 * @property {AbortSignal} signal Aborts when the connection closes.
 * @property {() => void} abort Closes the connection without a response.
 * @property {() => Promise<Uint8Array | null>} readChunk The next part of the body, or null at its end.
 * @property {(maxBytes?: number) => Promise<Uint8Array>} readBytes The whole body.
 * @property {(schema?: import('zod').ZodType) => Promise<any>} readJson
 */

/**
 * @typedef {object} HttpResponse
 * @property {number} [status] Defaults to 200.
 * @property {Record<string, string | number>} [headers]
 * @property {unknown} [json]
 * @property {string | Uint8Array | ByteReader} [body] A reader is closed after the response.
 */

/**
 * @typedef {object} Route
 * @property {string} method A GET route also answers HEAD.
 * @property {string} path For example `/upload/files/:uploadId`.
 * @property {(request: HttpRequest) => HttpResponse | Promise<HttpResponse>} handle
 */

export {};
