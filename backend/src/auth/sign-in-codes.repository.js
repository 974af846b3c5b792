import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';

@Injectable()
@Dependencies(Database)
export class SignInCodesRepository {
  constructor(database) {
    this.database = database;
  }

  /** Locks `email` until `transaction` ends. Returns its codes of the last hour and failures of the last day. */
  async lockUsage(transaction, email) {
    await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [email]);
    const [usage] = await transaction.query(
      `SELECT
         count(*) FILTER (WHERE NOT is_redeemed AND created_at > now() - interval '1 hour')::integer
           AS "unredeemedCodeCount",
         coalesce(sum(failure_count), 0)::integer AS "failureCount"
       FROM sign_in_codes WHERE email = $1 AND expires_at > now() - interval '1 day'`,
      [email],
    );
    return usage;
  }

  async insertCode(transaction, { email, codeHash, lifetimeMinutes }) {
    const [{ id }] = await transaction.query(
      `INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, now() + make_interval(mins => $3))
       RETURNING id`,
      [email, codeHash, lifetimeMinutes],
    );
    return id;
  }

  async findLatestCode(transaction, email) {
    const [code] = await transaction.query(
      `SELECT id, code_hash AS "codeHash", failure_count AS "failureCount",
              NOT is_redeemed AND expires_at > now() AS "isActive"
       FROM sign_in_codes WHERE email = $1 ORDER BY id DESC LIMIT 1`,
      [email],
    );
    return code;
  }

  async markRedeemed(transaction, codeId) {
    await transaction.query('UPDATE sign_in_codes SET is_redeemed = true WHERE id = $1', [codeId]);
  }

  async recordFailure(transaction, codeId) {
    await transaction.query('UPDATE sign_in_codes SET failure_count = failure_count + 1 WHERE id = $1', [
      codeId,
    ]);
  }

  /** Keeps a code that was guessed at while its delivery was pending, so that the failures stay counted. */
  async deleteUnsentCode(codeId) {
    await this.database.query('DELETE FROM sign_in_codes WHERE id = $1 AND failure_count = 0', [codeId]);
  }

  /** Deletes the codes, of any address, that no longer count towards a limit. */
  async deleteOldCodes() {
    await this.database.query(`DELETE FROM sign_in_codes WHERE expires_at <= now() - interval '1 day'`);
  }
}
