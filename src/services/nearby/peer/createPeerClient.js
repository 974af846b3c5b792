import pLimit from 'p-limit';

import { AppError } from '../../../domain/AppError';
import { RESULT_SCHEMAS } from '../../../domain/nearby/peerMessages';
import { postPeerMessage, throwUnauthenticatedReply } from './postPeerMessage';
import {
  CALL_PATH,
  decodeReply,
  encodeJson,
  getCallContext,
  getSessionPurpose,
  SESSION_PATH,
} from './wireFormat';

/** These may wait for a network server behind the other device. */
const SLOW_METHODS = ['getFile', 'readFile', 'readSubtitle', 'readPoster', 'loadCast'];
const SLOW_METHOD_TIMEOUT_MS = 30000;
/** A grid asks for many posters at once, and the other phone accepts few connections. */
const MAX_CONCURRENT_POSTER_COUNT = 4;

/** The client side of the encrypted channel, for all paired devices. */
export function createPeerClient({ aesGcm, lanFetch, handshake, pairedDevices }) {
  const addressesByDeviceId = new Map();
  const sessionPromisesByDeviceId = new Map();
  const enqueuePoster = pLimit(MAX_CONCURRENT_POSTER_COUNT);

  function postMessage(deviceId, path, options) {
    const address = addressesByDeviceId.get(deviceId);
    if (!address) throw new AppError('unreachable', `No address is known: deviceId=${deviceId}`);
    return postPeerMessage(lanFetch, address, path, options);
  }

  async function openSession(deviceId, pairingKey) {
    const ownId = pairedDevices.getOwnIdentity().id;
    const offer = await handshake.createOffer(pairingKey, getSessionPurpose(ownId, deviceId), {});
    const answer = await postMessage(deviceId, SESSION_PATH, {
      headers: { 'X-Kinora-Device': ownId },
      body: offer.message,
    });
    const { key, payload } = await offer.readAnswer(answer).catch(throwUnauthenticatedReply);
    return { id: payload.sessionId, key, lastCounter: 0 };
  }

  function forgetSession(deviceId, sessionPromise) {
    if (sessionPromisesByDeviceId.get(deviceId) === sessionPromise)
      sessionPromisesByDeviceId.delete(deviceId);
  }

  /** Concurrent calls share one handshake. */
  function getSession(deviceId) {
    const pairingKey = pairedDevices.getKey(deviceId);
    if (!pairingKey) throw new AppError('notPaired', `Device is not paired: deviceId=${deviceId}`);
    if (!sessionPromisesByDeviceId.has(deviceId)) {
      const sessionPromise = openSession(deviceId, pairingKey);
      sessionPromisesByDeviceId.set(deviceId, sessionPromise);
      sessionPromise.catch(() => forgetSession(deviceId, sessionPromise));
    }
    return sessionPromisesByDeviceId.get(deviceId);
  }

  async function sendCall(deviceId, session, method, parameters) {
    session.lastCounter += 1;
    const counter = session.lastCounter;
    const sealedReply = await postMessage(deviceId, CALL_PATH, {
      headers: { 'X-Kinora-Session': session.id, 'X-Kinora-Counter': String(counter) },
      body: await aesGcm.seal(
        session.key,
        encodeJson({ method, parameters }),
        getCallContext('request', session.id, counter),
      ),
      timeoutMs: SLOW_METHODS.includes(method) ? SLOW_METHOD_TIMEOUT_MS : undefined,
    });
    const context = getCallContext('reply', session.id, counter);
    return decodeReply(await aesGcm.open(session.key, sealedReply, context).catch(throwUnauthenticatedReply));
  }

  /** The other device forgets its sessions when it restarts, so a refusal gets one new handshake. */
  async function sendCallInValidSession(deviceId, method, parameters) {
    const sessionPromise = getSession(deviceId);
    const session = await sessionPromise;
    try {
      return await sendCall(deviceId, session, method, parameters);
    } catch (error) {
      if (error.code !== 'notPaired') throw error;
      forgetSession(deviceId, sessionPromise);
      return sendCall(deviceId, await getSession(deviceId), method, parameters);
    }
  }

  return {
    /** An address is only a hint: the handshake proves who is there. */
    setAddress(deviceId, { host, port }) {
      addressesByDeviceId.set(deviceId, { host, port });
    },

    /** Calls a method of `PARAMETER_SCHEMAS`. Rejects with the other device's error code. */
    async callMethod(deviceId, method, parameters = {}) {
      const send = () => sendCallInValidSession(deviceId, method, parameters);
      const { result, errorCode } = await (method === 'readPoster' ? enqueuePoster(send) : send());
      if (errorCode)
        throw new AppError(errorCode, `Peer call failed: method=${method} errorCode=${errorCode}`);
      return RESULT_SCHEMAS[method]?.parse(result) ?? result;
    },
  };
}
