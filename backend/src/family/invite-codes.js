import { randomInt } from 'node:crypto';
import { hashToken } from '../common/tokens.js';

// Omits 0, 1, I and O, which are misread. Ten characters hold 50 bits.
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const GROUP_LENGTH = 5;

function createGroup() {
  return Array.from({ length: GROUP_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

/** Returns a random code such as ABCDE-23456. */
export function createInviteCode() {
  return `${createGroup()}-${createGroup()}`;
}

/** Returns the stored form of `code`, ignoring case, spaces and dashes. */
export function hashInviteCode(code) {
  return hashToken(code.toUpperCase().replace(/[\s\p{Pd}]/gu, ''));
}
