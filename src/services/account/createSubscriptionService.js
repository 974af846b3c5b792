import { AppError } from '../../domain/AppError';
import { attemptInBackground } from './attemptInBackground';

/**
 * Passes what Billing sold to the backend, whose reply is the entitlement. It never reports `free`, which would end
 * a subscription that was bought on another device.
 *
 * @param {{ billing: import('./accountAdapters').Billing }} context
 */
export function createSubscriptionService({ billing, session, entitlement, appState }) {
  let unsubscribers = [];

  const reportPurchase = (purchase) =>
    entitlement.sendRequest({ method: 'PUT', url: '/entitlement', data: purchase });

  /** Reports a renewal, or a purchase whose report did not reach the backend. */
  async function reportMissedPurchase() {
    const { tier, familyShared } = entitlement.store.getState();
    if (!session.store.getState().account || (tier === 'pro' && !familyShared)) return;
    const { accountId } = await session.bindAccount();
    const purchase = await billing.getEntitlement({ accountId });
    if (purchase.tier === 'pro') await reportPurchase(purchase);
  }

  function requestReport() {
    attemptInBackground(reportMissedPurchase());
  }

  return {
    getOffer: () => billing.getOffer(),
    reportMissedPurchase,

    /**
     * Resolves to false if the viewer cancels. Rejects as Billing and the backend do, or with `purchaseNotReported`
     * if the store charged the viewer and the backend has yet to learn of it.
     *
     * @param {'trial' | 'pro'} tier
     */
    async purchase(tier) {
      // A trial that another device started, or an ended session, is found out before the store is asked.
      await entitlement.refresh();
      if (tier === 'trial' && entitlement.store.getState().trialUsed)
        throw new AppError('trialAlreadyUsed', 'The account has already used its trial');
      const { accountId } = await session.bindAccount();
      const purchase = await billing.purchase({ accountId, tier });
      if (!purchase) return false;
      try {
        await reportPurchase(purchase);
      } catch (error) {
        if (tier === 'trial' || error.code === 'purchaseNotVerified') throw error;
        throw new AppError('purchaseNotReported', `Cannot report the purchase: reason=${error.code}`, {
          cause: error,
        });
      }
      return true;
    },

    /** Asks the store and the backend, and resolves to the resulting tier. */
    async restore() {
      const { accountId } = await session.bindAccount();
      const purchase = await billing.restore({ accountId });
      await (purchase.tier === 'pro' ? reportPurchase(purchase) : entitlement.refresh());
      return entitlement.store.getState().tier;
    },

    start() {
      unsubscribers = [
        appState.subscribe((isForeground) => isForeground && requestReport()),
        entitlement.store.subscribe((state, previous) => state.tier !== previous.tier && requestReport()),
      ];
      requestReport();
    },

    stop() {
      for (const unsubscribe of unsubscribers.splice(0)) unsubscribe();
    },
  };
}
