import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';

const SELECT_ACCOUNT_SQL = 'SELECT id AS uid, email, provider FROM accounts WHERE id = $1';

@Injectable()
@Dependencies(Database)
export class AccountsRepository {
  constructor(database) {
    this.database = database;
  }

  async findAccount(accountId) {
    const [account] = await this.database.query(SELECT_ACCOUNT_SQL, [accountId]);
    return account;
  }

  async lockAccount(transaction, accountId) {
    const [account] = await transaction.query(`${SELECT_ACCOUNT_SQL} FOR NO KEY UPDATE`, [accountId]);
    return account;
  }

  /** Returns the id of the account with `email`. A null `email` always creates an account. */
  async upsertAccount(executor, { email, provider }) {
    // The update changes nothing; DO NOTHING would return no row for an existing account.
    const [{ id }] = await executor.query(
      `INSERT INTO accounts (email, provider) VALUES ($1, $2)
       ON CONFLICT (email) DO UPDATE SET provider = accounts.provider
       RETURNING id`,
      [email, provider],
    );
    return id;
  }

  /** Locks an identity, whether or not it has a row yet, and returns its account id if it has one. */
  async lockIdentity(transaction, { provider, subject }) {
    await transaction.query('SELECT pg_advisory_xact_lock(hashtext($1), hashtext($2))', [provider, subject]);
    const [identity] = await transaction.query(
      'SELECT account_id AS "accountId" FROM identities WHERE provider = $1 AND subject = $2',
      [provider, subject],
    );
    return identity?.accountId;
  }

  async insertIdentity(transaction, { provider, subject, accountId }) {
    await transaction.query('INSERT INTO identities (provider, subject, account_id) VALUES ($1, $2, $3)', [
      provider,
      subject,
      accountId,
    ]);
  }

  /** Deletes every row of an account: sign-in codes by address, and all other tables by cascade. */
  async deleteAccount(accountId) {
    await this.database.query(
      `WITH account AS (DELETE FROM accounts WHERE id = $1 RETURNING email)
       DELETE FROM sign_in_codes WHERE email = (SELECT email FROM account)`,
      [accountId],
    );
  }
}
