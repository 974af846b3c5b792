import { randomUUID } from 'node:crypto';
import { recordChanges } from '../../../../src/services/viewing/recordChanges';

/** Stores `stateCount` playback states of unknown files at `positionSec`, with their outbox rows. */
export function saveStates({ database, clock }, stateCount, positionSec) {
  const payload = { positionSec, durationSec: 6000, seen: false };
  const changes = Array.from({ length: stateCount }, () => ({
    subject: 'progress',
    subjectId: randomUUID(),
    payload,
  }));
  return database.transaction((transaction) => recordChanges(transaction, changes, [], clock.now()));
}

/** Resolves to the number of playback states at `positionSec`. */
export async function countStates({ database }, positionSec) {
  const sql = 'SELECT count(*) AS stateCount FROM playback_states WHERE position_sec = ?';
  return (await database.get(sql, [positionSec])).stateCount;
}
