import { AESEncryptionKey, AESSealedData, aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';

/**
 * Native AES-GCM. expo-crypto's defaults are the protocol's layout: a random 12-byte nonce, the
 * ciphertext, and a 16-byte tag.
 *
 * @type {import('../../services/nearby/nearbyAdapters').AesGcm}
 */
export const aesGcm = {
  async seal(key, plaintext, additionalData) {
    const sealedData = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key), {
      additionalData,
    });
    return sealedData.combined();
  },

  async open(key, sealed, additionalData) {
    const sealedData = AESSealedData.fromCombined(sealed);
    const plaintext = await aesDecryptAsync(sealedData, await AESEncryptionKey.import(key), {
      additionalData,
    });
    // Android returns the cipher's whole output buffer, whose size is only an upper bound of the plaintext's.
    return plaintext.subarray(0, sealed.length - sealedData.ivSize - sealedData.tagSize);
  },
};
