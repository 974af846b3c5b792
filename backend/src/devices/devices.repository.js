import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';

export const FIND_SESSION_SQL = `
  SELECT
    devices.account_id AS "accountId",
    devices.id AS "deviceId",
    tier,
    last_seen_at < now() - interval '1 minute' AS "isLastSeenStale",
    (SELECT count(*)::integer FROM devices other
     WHERE other.account_id = devices.account_id
       AND (other.last_seen_at, other.id) > (devices.last_seen_at, devices.id)) AS "recencyIndex"
  FROM devices JOIN effective_entitlements USING (account_id)
  WHERE token_hash = $1`;

@Injectable()
@Dependencies(Database)
export class DevicesRepository {
  constructor(database) {
    this.database = database;
  }

  async findSession(tokenHash) {
    const [session] = await this.database.query(FIND_SESSION_SQL, [tokenHash]);
    return session;
  }

  async updateLastSeen(accountId, deviceId) {
    await this.database.query('UPDATE devices SET last_seen_at = now() WHERE account_id = $1 AND id = $2', [
      accountId,
      deviceId,
    ]);
  }

  /** Returns the devices, most recently used first. */
  listDevices(executor, accountId) {
    return executor.query(
      `SELECT id, name, platform, linked_at AS "linkedAt", last_seen_at AS "lastSeenAt"
       FROM devices WHERE account_id = $1 ORDER BY last_seen_at DESC, id DESC`,
      [accountId],
    );
  }

  async upsertDevice(transaction, { accountId, device, tokenHash }) {
    await transaction.query(
      `INSERT INTO devices (account_id, id, name, platform, token_hash) VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT (account_id, id) DO UPDATE
       SET name = excluded.name, platform = excluded.platform, token_hash = excluded.token_hash,
           last_seen_at = now()`,
      [accountId, device.id, device.name, device.platform, tokenHash],
    );
  }

  /** Returns false if the account has no such device. */
  async deleteDevice(executor, accountId, deviceId) {
    const rows = await executor.query('DELETE FROM devices WHERE account_id = $1 AND id = $2 RETURNING id', [
      accountId,
      deviceId,
    ]);
    return rows.length > 0;
  }

  /** Also deletes the account's expired pending links. */
  async insertPendingLink(transaction, { accountId, device, tokenHash }, lifetimeMinutes) {
    await transaction.query(
      `WITH expired AS (DELETE FROM pending_links WHERE account_id = $1 AND expires_at <= now())
       INSERT INTO pending_links (account_id, device, token_hash, expires_at)
       VALUES ($1, $2, $3, now() + make_interval(mins => $4))`,
      [accountId, device, tokenHash, lifetimeMinutes],
    );
  }

  async consumePendingLink(transaction, tokenHash) {
    const [pendingLink] = await transaction.query(
      `DELETE FROM pending_links WHERE token_hash = $1 AND expires_at > now()
       RETURNING account_id AS "accountId", device`,
      [tokenHash],
    );
    return pendingLink;
  }
}
