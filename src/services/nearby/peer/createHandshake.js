import { x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { decodeJson, encodeJson, encodeText } from './wireFormat';

export const KEY_BYTES = 32;

/**
 * One round trip of ephemeral X25519, authenticated by a key that both ends already hold. Pairing
 * runs it with the QR code's secret, and each session with the pairing key. Whoever learns the old
 * key later cannot derive the new one. Every step rejects if a message fails authentication.
 */
export function createHandshake({ aesGcm, crypto }) {
  function createKeyPair() {
    const secretKey = Uint8Array.from(crypto.getRandomBytes(KEY_BYTES));
    return { secretKey, publicKey: bytesToHex(x25519.getPublicKey(secretKey)) };
  }

  function deriveKey({ sharedKey, purpose, secretKey, otherPublicKey, clientPublicKey, serverPublicKey }) {
    const sharedSecret = x25519.getSharedSecret(secretKey, hexToBytes(otherPublicKey));
    const info = encodeText(`kinora/1 key ${purpose} ${clientPublicKey} ${serverPublicKey}`);
    return hkdf(sha256, sharedSecret, sharedKey, info, KEY_BYTES);
  }

  const getOfferContext = (purpose) => encodeText(`kinora/1 offer ${purpose}`);
  const getAnswerContext = (purpose, clientPublicKey) =>
    encodeText(`kinora/1 answer ${purpose} ${clientPublicKey}`);

  return {
    /** The client's side. `readAnswer` resolves to the new key and the server's payload. */
    async createOffer(sharedKey, purpose, payload) {
      const { secretKey, publicKey: clientPublicKey } = createKeyPair();
      const offer = encodeJson({ publicKey: clientPublicKey, payload });

      async function readAnswer(sealedAnswer) {
        const answer = decodeJson(
          await aesGcm.open(sharedKey, sealedAnswer, getAnswerContext(purpose, clientPublicKey)),
        );
        const publicKeys = {
          otherPublicKey: answer.publicKey,
          clientPublicKey,
          serverPublicKey: answer.publicKey,
        };
        return { key: deriveKey({ sharedKey, purpose, secretKey, ...publicKeys }), payload: answer.payload };
      }

      return { message: await aesGcm.seal(sharedKey, offer, getOfferContext(purpose)), readAnswer };
    },

    /** The server's side. Resolves to the new key, the client's payload and the message to send back. */
    async answerOffer(sharedKey, purpose, sealedOffer, payload) {
      const offer = decodeJson(await aesGcm.open(sharedKey, sealedOffer, getOfferContext(purpose)));
      const { secretKey, publicKey: serverPublicKey } = createKeyPair();
      const publicKeys = {
        otherPublicKey: offer.publicKey,
        clientPublicKey: offer.publicKey,
        serverPublicKey,
      };
      const answer = encodeJson({ publicKey: serverPublicKey, payload });

      return {
        key: deriveKey({ sharedKey, purpose, secretKey, ...publicKeys }),
        payload: offer.payload,
        message: await aesGcm.seal(sharedKey, answer, getAnswerContext(purpose, offer.publicKey)),
      };
    },
  };
}
