import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';

/**
 * The first UPDATE reserves one revision per change and holds the account's row lock until the
 * commit. Revisions therefore become visible in ascending order, and a cursor skips none.
 * DISTINCT ON picks the winner among changes to one row, which an upsert may touch only once.
 */
export const MERGE_BATCH_SQL = `
  WITH account AS (
    UPDATE accounts SET revision = revision + $5::integer + $6::integer WHERE id = $1
    RETURNING id, revision - $5 - $6 AS playback_base_revision, revision - $6 AS list_base_revision
  ), merged_playback_states AS (
    INSERT INTO playback_states AS stored
      (account_id, file_id, position_sec, duration_sec, seen, updated_at, device_id, revision)
    SELECT DISTINCT ON ("fileId")
      account.id, "fileId", "positionSec", "durationSec", seen, to_timestamp("updatedAt" / 1000), $2::text,
      playback_base_revision + ordinality
    FROM account, ROWS FROM (
      json_to_recordset($3)
        AS ("fileId" uuid, "positionSec" integer, "durationSec" integer, seen boolean, "updatedAt" float8)
    ) WITH ORDINALITY AS change
    ORDER BY "fileId", "updatedAt" DESC, ordinality DESC
    ON CONFLICT (account_id, file_id) DO UPDATE
    SET position_sec = excluded.position_sec, duration_sec = excluded.duration_sec, seen = excluded.seen,
        updated_at = excluded.updated_at, device_id = excluded.device_id, revision = excluded.revision
    WHERE (excluded.updated_at, excluded.device_id) > (stored.updated_at, stored.device_id)
      -- A device that sends back a pulled row does not become its origin.
      AND (excluded.updated_at, excluded.position_sec, excluded.duration_sec, excluded.seen)
        <> (stored.updated_at, stored.position_sec, stored.duration_sec, stored.seen)
  )
  INSERT INTO list_entries AS stored (account_id, list, item_id, deleted, updated_at, revision)
  SELECT DISTINCT ON (list, "itemId")
    account.id, list, "itemId", deleted, to_timestamp("updatedAt" / 1000), list_base_revision + ordinality
  FROM account, ROWS FROM (
    json_to_recordset($4) AS (list text, "itemId" uuid, deleted boolean, "updatedAt" float8)
  ) WITH ORDINALITY AS change
  ORDER BY list, "itemId", "updatedAt" DESC, deleted
  ON CONFLICT (account_id, list, item_id) DO UPDATE
  SET deleted = excluded.deleted, updated_at = excluded.updated_at, revision = excluded.revision
  WHERE (excluded.updated_at, NOT excluded.deleted) > (stored.updated_at, NOT stored.deleted)`;

// Formatting in SQL spares the server a Date per row, which would be the main cost of a pull.
const UPDATED_AT_ISO_SQL = `to_char(updated_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** One statement, so that both tables are read from the same snapshot. */
const LIST_ROWS_SQL = `
  (SELECT revision, file_id AS id, ${UPDATED_AT_ISO_SQL} AS "updatedAt",
          position_sec AS "positionSec", duration_sec AS "durationSec", seen, device_id AS "deviceId",
          NULL::text AS list, NULL::boolean AS deleted
   FROM playback_states WHERE account_id = $1 AND revision > $2 AND $4
   ORDER BY revision LIMIT $3)
  UNION ALL
  (SELECT revision, item_id, ${UPDATED_AT_ISO_SQL},
          NULL::integer, NULL::integer, NULL::boolean, NULL::text, list, deleted
   FROM list_entries WHERE account_id = $1 AND revision > $2 AND ($4 OR list = 'watchlist')
   ORDER BY revision LIMIT $3)
  ORDER BY revision LIMIT $3`;

@Injectable()
@Dependencies(Database)
export class SyncRepository {
  constructor(database) {
    this.database = database;
  }

  /** Merges a batch atomically. Each `updatedAt` is in epoch milliseconds. */
  async mergeBatch({ accountId, deviceId }, { playbackStates, listEntries }) {
    await this.database.query(MERGE_BATCH_SQL, [
      accountId,
      deviceId,
      JSON.stringify(playbackStates),
      JSON.stringify(listEntries),
      playbackStates.length,
      listEntries.length,
    ]);
  }

  /** Returns rows of both tables in revision order; `list` is null in a playback state. */
  listRows(accountId, { since, limit, isFullScope }) {
    return this.database.query(LIST_ROWS_SQL, [accountId, since, limit, isFullScope]);
  }
}
