import { hash, randomBytes } from 'node:crypto';

/** Returns 256 random bits as a URL-safe string. */
export function createToken() {
  return randomBytes(32).toString('base64url');
}

/** Returns the SHA-256 digest under which `token` is stored. */
export function hashToken(token) {
  return hash('sha256', token, 'buffer');
}
