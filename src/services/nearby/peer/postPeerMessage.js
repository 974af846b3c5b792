import { AppError } from '../../../domain/AppError';
import { sendLanRequest } from '../sendLanRequest';
import { BINARY_HEADERS } from './wireFormat';

/**
 * Posts a sealed message and resolves to the sealed reply.
 *
 * @throws {AppError} `notPaired` when the device refuses the key, otherwise `unreachable`
 */
export async function postPeerMessage(lanFetch, { host, port }, path, { headers, body, timeoutMs }) {
  const { status, bytes } = await sendLanRequest(lanFetch, `http://${host}:${port}${path}`, {
    method: 'POST',
    headers: { ...BINARY_HEADERS, ...headers },
    body,
    timeoutMs,
  });
  if (status === 200) return bytes;
  const code = status === 401 ? 'notPaired' : 'unreachable';
  throw new AppError(code, `Peer request failed: path=${path} status=${status}`);
}

/** Reports a reply that failed authentication: something other than the device sent it. */
export function throwUnauthenticatedReply(cause) {
  throw new AppError('unreachable', 'Peer reply failed authentication', { cause });
}
