import { Buffer } from 'buffer';

const TOKEN_BYTES = 16;

/**
 * Returns 128 random bits in hexadecimal.
 * @param {{ getRandomBytes: (count: number) => Uint8Array }} crypto
 */
export function createToken(crypto) {
  return Buffer.from(crypto.getRandomBytes(TOKEN_BYTES)).toString('hex');
}
