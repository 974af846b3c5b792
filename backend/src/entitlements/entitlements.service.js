import { Dependencies, Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error.js';
import { ADAPTERS } from '../config/config.module.js';
import { EntitlementsRepository } from './entitlements.repository.js';

// In hours, because a day in the database's time zone can have 23 or 25.
const TRIAL_DURATION_HOURS = 7 * 24;

@Injectable()
@Dependencies(EntitlementsRepository, ADAPTERS)
export class EntitlementsService {
  constructor(repository, { purchaseVerifier }) {
    this.repository = repository;
    this.purchaseVerifier = purchaseVerifier;
  }

  /** Returns the tier in force, read within `transaction` if one is given. */
  getEntitlement(accountId, transaction) {
    return this.repository.getEntitlement(accountId, transaction);
  }

  /** Stores what the app's Billing reports, and returns the resulting entitlement. */
  async reportEntitlement(accountId, { tier, receipt }) {
    if (tier === 'trial') await this.startTrial(accountId);
    if (tier === 'pro') await this.savePurchase(accountId, receipt);
    if (tier === 'free') await this.repository.endTrialAndPurchase(accountId);
    return this.getEntitlement(accountId);
  }

  async startTrial(accountId) {
    const isStarted = await this.repository.startTrial(accountId, TRIAL_DURATION_HOURS);
    if (!isStarted) throw new ApiError(409, 'trialAlreadyUsed', 'The account has already used its trial');
  }

  async savePurchase(accountId, receipt) {
    const purchase = receipt && (await this.purchaseVerifier?.verifyReceipt({ receipt, accountId }));
    if (!purchase) throw new ApiError(403, 'purchaseNotVerified', 'tier=pro requires a verified receipt');
    await this.repository.savePurchase(accountId, purchase.expiresAt);
  }
}
