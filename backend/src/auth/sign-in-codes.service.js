import { randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { ApiError } from '../common/api-error.js';
import { ADAPTERS } from '../config/config.module.js';
import { Database } from '../database/database.js';
import { SignInCodesRepository } from './sign-in-codes.repository.js';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_FAILURES_PER_CODE = 5;
const MAX_FAILURES_PER_DAY = 15;
const MAX_UNREDEEMED_CODES_PER_HOUR = 5;

/** Uses scrypt because all 10^6 codes can be tried against a fast hash within a second. */
function hashCode(email, code) {
  return promisify(scrypt)(code, email, 32);
}

@Injectable()
@Dependencies(Database, SignInCodesRepository, ADAPTERS)
export class SignInCodesService {
  logger = new Logger(SignInCodesService.name);

  constructor(database, repository, { mailer }) {
    this.database = database;
    this.repository = repository;
    this.mailer = mailer;
  }

  /** Mails a code that replaces earlier ones. It reads no account, so the reply cannot reveal one. */
  async sendCode(email) {
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const codeHash = await hashCode(email, code);
    await this.repository.deleteOldCodes();
    const codeId = await this.database.runTransaction(async (transaction) => {
      const { unredeemedCodeCount } = await this.lockAddress(transaction, email);
      if (unredeemedCodeCount >= MAX_UNREDEEMED_CODES_PER_HOUR) {
        throw new ApiError(
          429,
          'tooManyCodes',
          `email is limited to ${MAX_UNREDEEMED_CODES_PER_HOUR} codes an hour`,
        );
      }
      return this.repository.insertCode(transaction, {
        email,
        codeHash,
        lifetimeMinutes: CODE_LIFETIME_MINUTES,
      });
    });

    try {
      await this.mailer.sendSignInCode(email, code);
    } catch (error) {
      // The error's message can quote the recipient, so it is not logged.
      this.logger.error(`Mail delivery failed: code=${error.code} responseCode=${error.responseCode}`);
      await this.repository.deleteUnsentCode(codeId);
      throw new ApiError(503, 'unavailable', 'The mail server did not accept the message');
    }
  }

  /** Marks the latest code of `email` as used, or throws 401 if `code` is not that code. */
  async redeemCode(email, code) {
    const codeHash = await hashCode(email, code);
    const isRedeemed = await this.database.runTransaction(async (transaction) => {
      await this.lockAddress(transaction, email);
      const latest = await this.repository.findLatestCode(transaction, email);
      if (!latest?.isActive || latest.failureCount >= MAX_FAILURES_PER_CODE) return false;
      const isMatch = timingSafeEqual(latest.codeHash, codeHash);
      if (isMatch) await this.repository.markRedeemed(transaction, latest.id);
      else await this.repository.recordFailure(transaction, latest.id);
      return isMatch;
    });
    // Thrown after the commit, so that the failure stays counted.
    if (!isRedeemed) throw new ApiError(401, 'invalidCode', 'code is wrong, expired or already used');
  }

  /** Serialises requests for `email` and returns its usage, or throws 429 past the daily failure limit. */
  async lockAddress(transaction, email) {
    const usage = await this.repository.lockUsage(transaction, email);
    if (usage.failureCount >= MAX_FAILURES_PER_DAY) {
      throw new ApiError(
        429,
        'tooManyFailures',
        `email is limited to ${MAX_FAILURES_PER_DAY} wrong codes a day`,
      );
    }
    return usage;
  }
}
