const NONCE_BYTES = 12;

const importKey = (key) => crypto.subtle.importKey('raw', key, 'AES-GCM', false, ['encrypt', 'decrypt']);

/**
 * AES-GCM on Web Crypto, for the browser preview and for Node.
 *
 * @type {import('../../src/services/nearby/nearbyAdapters').AesGcm}
 */
export const webCryptoAesGcm = {
  async seal(key, plaintext, additionalData) {
    const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
    const ciphertext = await crypto.subtle.encrypt(
      { name: 'AES-GCM', iv, additionalData },
      await importKey(key),
      plaintext,
    );
    const sealed = new Uint8Array(NONCE_BYTES + ciphertext.byteLength);
    sealed.set(iv);
    sealed.set(new Uint8Array(ciphertext), NONCE_BYTES);
    return sealed;
  },

  async open(key, sealed, additionalData) {
    const algorithm = { name: 'AES-GCM', iv: sealed.subarray(0, NONCE_BYTES), additionalData };
    return new Uint8Array(
      await crypto.subtle.decrypt(algorithm, await importKey(key), sealed.subarray(NONCE_BYTES)),
    );
  },
};
