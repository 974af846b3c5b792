import { AppError } from '../../src/domain/AppError';
import { TRIAL_DURATION_DAYS } from '../../src/domain/tiers';

const TRIAL_DURATION_MS = TRIAL_DURATION_DAYS * 24 * 60 * 60 * 1000;

/**
 * A store in memory, whose receipts the backend's dev entry accepts. Set `outcome` to make calls fail, time out after
 * `timeoutMs`, or (a purchase) be cancelled.
 *
 * @returns {import('../../src/services/account/accountAdapters').Billing
 *   & { outcome: 'success' | 'cancellation' | 'failure' | 'timeout' }}
 */
export function createFakeBilling({ clock, timeoutMs = 0 }) {
  const subscriberIds = new Set();
  const trialEndsByAccountId = new Map();

  async function callStore() {
    if (billing.outcome === 'failure')
      throw new AppError('billingFailed', 'The store refused: outcome=failure');
    if (billing.outcome !== 'timeout') return;
    await new Promise((resolve) => setTimeout(resolve, timeoutMs));
    throw new AppError('billingTimedOut', `The store did not answer: timeoutMs=${timeoutMs}`);
  }

  async function getEntitlement({ accountId }) {
    await callStore();
    if (subscriberIds.has(accountId)) return { tier: 'pro', receipt: `fake-receipt-${accountId}` };
    return { tier: trialEndsByAccountId.get(accountId) > clock.now() ? 'trial' : 'free' };
  }

  const billing = {
    outcome: 'success',
    getEntitlement,
    restore: getEntitlement,

    async getOffer() {
      await callStore();
      return { trialDays: TRIAL_DURATION_DAYS, subscription: { price: '$2.99', period: 'month' } };
    },

    async purchase({ accountId, tier }) {
      await callStore();
      if (billing.outcome === 'cancellation') return null;
      if (tier === 'pro') {
        subscriberIds.add(accountId);
      } else if (trialEndsByAccountId.has(accountId)) {
        throw new AppError('trialAlreadyUsed', `The trial was used: accountId=${accountId}`);
      } else {
        trialEndsByAccountId.set(accountId, clock.now() + TRIAL_DURATION_MS);
      }
      return getEntitlement({ accountId });
    },
  };
  return billing;
}
