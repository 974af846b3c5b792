import { hash, randomUUID } from 'node:crypto';

export const NONCE = 'a-random-nonce-of-the-app';
export const NONCE_HASH = hash('sha256', NONCE);

export const createEmail = () => `${randomUUID()}@example.com`;

export const createDevice = (overrides) => ({
  id: randomUUID(),
  name: 'Phone',
  platform: 'ios',
  ...overrides,
});

/** Returns the ISO timestamp `offsetMs` after a fixed time in the past. */
export const createTimestamp = (offsetMs) => new Date(Date.UTC(2024, 0, 1) + offsetMs).toISOString();

export function createPlaybackState(overrides) {
  const defaults = { positionSec: 300, durationSec: 3000, seen: false, updatedAt: createTimestamp(0) };
  return { fileId: randomUUID(), ...defaults, ...overrides };
}

export function createListEntry(overrides) {
  return {
    itemId: randomUUID(),
    list: 'watchlist',
    updatedAt: createTimestamp(0),
    deleted: false,
    ...overrides,
  };
}

export const createArray = (length, createItem) => Array.from({ length }, (_, index) => createItem(index));

/** Returns how many of `responses` have each status, such as `{ 200: 1, 409: 7 }`. */
export function countStatuses(responses) {
  const counts = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
