import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';

@Injectable()
@Dependencies(Database)
export class EntitlementsRepository {
  constructor(database) {
    this.database = database;
  }

  async getEntitlement(accountId, executor = this.database) {
    const [entitlement] = await executor.query(
      `SELECT tier, expires_at AS "expiresAt", family_shared AS "familyShared", trial_used AS "trialUsed"
       FROM effective_entitlements WHERE account_id = $1`,
      [accountId],
    );
    return entitlement;
  }

  /** Returns false if the account has had a trial before. */
  async startTrial(accountId, durationHours) {
    const rows = await this.database.query(
      `INSERT INTO entitlements (account_id, trial_expires_at) VALUES ($1, now() + make_interval(hours => $2))
       ON CONFLICT (account_id) DO UPDATE SET trial_expires_at = excluded.trial_expires_at
       WHERE entitlements.trial_expires_at IS NULL
       RETURNING account_id`,
      [accountId, durationHours],
    );
    return rows.length > 0;
  }

  /** Keeps the later expiry, so that an old receipt from another device cannot undo a renewal. */
  async savePurchase(accountId, expiresAt) {
    await this.database.query(
      `INSERT INTO entitlements (account_id, purchase_expires_at) VALUES ($1, $2)
       ON CONFLICT (account_id) DO UPDATE
       SET purchase_expires_at = greatest(entitlements.purchase_expires_at, excluded.purchase_expires_at)`,
      [accountId, expiresAt],
    );
  }

  async endTrialAndPurchase(accountId) {
    await this.database.query(
      `UPDATE entitlements
       SET purchase_expires_at = NULL,
           trial_expires_at = CASE WHEN trial_expires_at > now() THEN now() ELSE trial_expires_at END
       WHERE account_id = $1`,
      [accountId],
    );
  }

  /** Grants pro for `durationDays`, or without end when it is null. Returns false for an unknown `email`. */
  async saveGrant(email, durationDays) {
    const rows = await this.database.query(
      `INSERT INTO entitlements (account_id, grant_expires_at)
       SELECT id, coalesce(now() + make_interval(days => $2), 'infinity') FROM accounts WHERE email = $1
       ON CONFLICT (account_id) DO UPDATE SET grant_expires_at = excluded.grant_expires_at
       RETURNING account_id`,
      [email, durationDays],
    );
    return rows.length > 0;
  }
}
