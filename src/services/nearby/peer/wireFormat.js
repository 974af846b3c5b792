const JSON_TAG = 0;
const BYTES_TAG = 1;

export const PAIR_PATH = '/peer/v1/pair';
export const SESSION_PATH = '/peer/v1/session';
export const CALL_PATH = '/peer/v1/call';
export const BINARY_HEADERS = { 'Content-Type': 'application/octet-stream' };

export const encodeText = (text) => new TextEncoder().encode(text);
export const encodeJson = (value) => encodeText(JSON.stringify(value));
export const decodeJson = (bytes) => JSON.parse(new TextDecoder().decode(bytes));

/** Returns the additional data that binds a message to its direction, session and counter. */
export function getCallContext(direction, sessionId, counter) {
  return encodeText(`kinora/1 ${direction} ${sessionId} ${counter}`);
}

/** Returns the handshake purpose of a session. Naming both ends stops a reflected handshake. */
export function getSessionPurpose(clientId, serverId) {
  return `session ${clientId} ${serverId}`;
}

/** Encodes `{ result }` or `{ errorCode }` as a tag byte and a payload. Bytes stay bytes. */
export function encodeReply(reply) {
  const isBytes = ArrayBuffer.isView(reply.result);
  const payload = isBytes ? reply.result : encodeJson(reply);
  const bytes = new Uint8Array(1 + payload.length);
  bytes[0] = isBytes ? BYTES_TAG : JSON_TAG;
  bytes.set(payload, 1);
  return bytes;
}

/** The inverse of `encodeReply`. */
export function decodeReply(bytes) {
  return bytes[0] === BYTES_TAG ? { result: bytes.subarray(1) } : decodeJson(bytes.subarray(1));
}
