import { AppError } from '../../../domain/AppError';
import { createReplayWindow } from '../../../domain/nearby/createReplayWindow';
import { PARAMETER_SCHEMAS } from '../../../domain/nearby/peerMessages';
import { createToken } from '../../localServer/createToken';
import { HttpError } from '../../localServer/HttpError';
import {
  BINARY_HEADERS,
  CALL_PATH,
  decodeJson,
  encodeReply,
  getCallContext,
  getSessionPurpose,
  SESSION_PATH,
} from './wireFormat';

const MAX_SESSIONS_PER_DEVICE = 4;
const MAX_REQUEST_BYTES = 64 * 1024;

/** Every refusal looks the same, so that it tells an unpaired device nothing. */
function throwUnauthorized() {
  throw new HttpError(401, 'unauthorized', 'The request is not from a paired device');
}

/**
 * The server side of the encrypted channel.
 *
 * @param {object} dependencies
 * @param {Record<string, (parameters: object, caller: { deviceId: string, host: string }) => unknown>}
 *   dependencies.handlers One for each key of `PARAMETER_SCHEMAS`.
 * @returns {import('../../localServer/types').Route[]}
 */
export function createPeerRoutes({ aesGcm, crypto, handshake, pairedDevices, handlers }) {
  const sessionsById = new Map();

  /** A replayed handshake opens a session that nobody can use, so unused sessions are evicted first. */
  function evictSession(deviceId) {
    const entries = [...sessionsById].filter(([, session]) => session.deviceId === deviceId);
    if (entries.length < MAX_SESSIONS_PER_DEVICE) return;
    const [sessionId] = entries.find(([, session]) => !session.isUsed) ?? entries[0];
    sessionsById.delete(sessionId);
  }

  async function openSession(request) {
    const deviceId = request.headers['x-kinora-device'];
    const pairingKey = pairedDevices.getKey(deviceId) ?? throwUnauthorized();
    const purpose = getSessionPurpose(deviceId, pairedDevices.getOwnIdentity().id);
    const sessionId = createToken(crypto);
    const { key, message } = await handshake
      .answerOffer(pairingKey, purpose, await request.readBytes(MAX_REQUEST_BYTES), { sessionId })
      .catch(throwUnauthorized);

    evictSession(deviceId);
    sessionsById.set(sessionId, {
      deviceId,
      pairingKey,
      key,
      replayWindow: createReplayWindow(),
      isUsed: false,
    });
    return { headers: BINARY_HEADERS, body: message };
  }

  async function runMethod(plaintext, caller) {
    try {
      const { method, parameters } = decodeJson(plaintext);
      if (!Object.hasOwn(PARAMETER_SCHEMAS, method)) return { errorCode: 'unknownMethod' };
      const parsed = PARAMETER_SCHEMAS[method].safeParse(parameters);
      if (!parsed.success) return { errorCode: 'invalidParameters' };
      return { result: await handlers[method](parsed.data, caller) };
    } catch (error) {
      return { errorCode: error instanceof AppError ? error.code : 'peerFailed' };
    }
  }

  async function answerCall(request) {
    const sessionId = request.headers['x-kinora-session'];
    const counter = Number(request.headers['x-kinora-counter']);
    const session = sessionsById.get(sessionId) ?? throwUnauthorized();
    // Removing a device, or pairing it again, ends its sessions.
    if (pairedDevices.getKey(session.deviceId) !== session.pairingKey) throwUnauthorized();

    const plaintext = await aesGcm
      .open(
        session.key,
        await request.readBytes(MAX_REQUEST_BYTES),
        getCallContext('request', sessionId, counter),
      )
      .catch(throwUnauthorized);
    // Checked after authentication, so that a forged counter cannot move the window.
    if (!session.replayWindow.acceptCounter(counter)) throwUnauthorized();
    session.isUsed = true;

    const reply = await runMethod(plaintext, { deviceId: session.deviceId, host: request.remoteAddress });
    const body = await aesGcm.seal(
      session.key,
      encodeReply(reply),
      getCallContext('reply', sessionId, counter),
    );
    return { headers: BINARY_HEADERS, body };
  }

  return [
    { method: 'POST', path: SESSION_PATH, handle: openSession },
    { method: 'POST', path: CALL_PATH, handle: answerCall },
  ];
}
