import { md5 } from '@noble/hashes/legacy.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { Buffer } from 'buffer';

const HASH_BY_ALGORITHM = new Map([
  ['MD5', md5],
  ['MD5-SESS', md5],
  ['SHA-256', sha256],
  ['SHA-256-SESS', sha256],
]);

/** Matches a scheme name, or a parameter with its quoted or bare value. */
const CHALLENGE_TOKEN_PATTERN = /([\w-]+)(?:\s*=\s*(?:"((?:[^"\\]|\\.)*)"|([^\s,]*)))?/g;

/** @typedef {{ scheme: string, parameters: Record<string, string> }} Challenge */

function parseChallenges(header) {
  const challenges = [];
  for (const [, name, quotedValue, bareValue] of header.matchAll(CHALLENGE_TOKEN_PATTERN)) {
    const value = quotedValue?.replace(/\\(.)/g, '$1') ?? bareValue;
    if (value === undefined) challenges.push({ scheme: name.toLowerCase(), parameters: {} });
    else if (challenges.length > 0) challenges.at(-1).parameters[name.toLowerCase()] = value;
  }
  return challenges;
}

function getAlgorithm({ algorithm = 'MD5' }) {
  return algorithm.toUpperCase();
}

/**
 * Selects the challenge to answer. Basic wins when both are offered, because both player
 * engines can send it.
 *
 * @param {string} header The WWW-Authenticate value; repeated headers are joined by commas.
 * @returns {Challenge | undefined} Undefined when no offered scheme is supported.
 */
export function selectChallenge(header) {
  const challenges = parseChallenges(header);
  return (
    challenges.find(({ scheme }) => scheme === 'basic') ??
    challenges.find(
      ({ scheme, parameters }) => scheme === 'digest' && HASH_BY_ALGORITHM.has(getAlgorithm(parameters)),
    )
  );
}

/** Returns the Authorization value of RFC 7617, in UTF-8. */
export function formatBasicAuthorization({ username, password }) {
  return `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`;
}

function quoteValue(value) {
  return `"${value.replace(/["\\]/g, '\\$&')}"`;
}

/** Header values are ASCII, so other user names take the extended notation of RFC 7616. */
function formatUsernameField(username) {
  return /^[ -~]*$/.test(username)
    ? `username=${quoteValue(username)}`
    : `username*=UTF-8''${encodeURIComponent(username)}`;
}

/**
 * Returns the Authorization value of RFC 7616 for one request.
 *
 * @param {{ username: string, password: string }} credentials
 * @param {Challenge['parameters']} parameters
 * @param {{ method: string, uri: string, nonceCount: number, clientNonce: string }} request
 */
export function formatDigestAuthorization({ username, password }, parameters, request) {
  const { realm = '', nonce = '', opaque, qop } = parameters;
  const { method, uri, clientNonce } = request;
  const algorithm = getAlgorithm(parameters);
  const hashParts = (...parts) => bytesToHex(HASH_BY_ALGORITHM.get(algorithm)(utf8ToBytes(parts.join(':'))));

  const passwordHash = hashParts(username, realm, password);
  const secret = algorithm.endsWith('-SESS') ? hashParts(passwordHash, nonce, clientNonce) : passwordHash;
  const nonceCount = request.nonceCount.toString(16).padStart(8, '0');
  const protection = qop ? [nonceCount, clientNonce, 'auth'] : [];

  const fields = [
    formatUsernameField(username),
    `realm=${quoteValue(realm)}`,
    `nonce=${quoteValue(nonce)}`,
    `uri=${quoteValue(uri)}`,
    `response="${hashParts(secret, nonce, ...protection, hashParts(method, uri))}"`,
    parameters.algorithm && `algorithm=${parameters.algorithm}`,
    opaque !== undefined && `opaque=${quoteValue(opaque)}`,
    qop && `qop=auth, nc=${nonceCount}, cnonce="${clientNonce}"`,
  ];
  return `Digest ${fields.filter(Boolean).join(', ')}`;
}
