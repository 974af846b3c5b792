import { Dependencies, Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error.js';
import { Database } from '../database/database.js';
import { AccountsRepository } from './accounts.repository.js';

function requireAccount(account) {
  if (!account) throw new ApiError(401, 'unauthorized', 'The account was deleted');
  return account;
}

@Injectable()
@Dependencies(Database, AccountsRepository)
export class AccountsService {
  constructor(database, repository) {
    this.database = database;
    this.repository = repository;
  }

  async getAccount(accountId) {
    return requireAccount(await this.repository.findAccount(accountId));
  }

  /** Returns the account and holds its row lock until `transaction` ends, which serialises limit checks. */
  async lockAccount(transaction, accountId) {
    return requireAccount(await this.repository.lockAccount(transaction, accountId));
  }

  /** Returns the id of the account of a verified `email`, creating the account if needed. */
  resolveEmail(email) {
    return this.repository.upsertAccount(this.database, { email, provider: 'email' });
  }

  /**
   * Returns the id of the account of an Apple or Google identity. A new identity joins the account
   * of `verifiedEmail`, and gets an account of its own when that is null.
   */
  resolveIdentity({ provider, subject, verifiedEmail }) {
    return this.database.runTransaction(async (transaction) => {
      const existingId = await this.repository.lockIdentity(transaction, { provider, subject });
      if (existingId) return existingId;
      const accountId = await this.repository.upsertAccount(transaction, { email: verifiedEmail, provider });
      await this.repository.insertIdentity(transaction, { provider, subject, accountId });
      return accountId;
    });
  }

  deleteAccount(accountId) {
    return this.repository.deleteAccount(accountId);
  }
}
