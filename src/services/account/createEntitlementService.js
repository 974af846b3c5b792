import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { getEffectiveTier } from '../../domain/tiers';
import { runInBackground } from '../backgroundTasks';
import { loadSyncSession, updateSyncSession } from '../database/repositories/syncSessionRepository';
import { attemptInBackground } from './attemptInBackground';

const FREE_ENTITLEMENT = { tier: 'free', expiresAt: null, familyShared: false, trialUsed: false };
const MAX_TIMER_DELAY_MS = 24 * 60 * 60 * 1000;

/**
 * The tier that every gate reads. `store` holds the server's last `Entitlement`, which is kept for offline use, with
 * `tier` falling back to free when it expires.
 */
export function createEntitlementService({ database, session, appState, clock }) {
  const store = createStore(() => FREE_ENTITLEMENT);
  const runExclusively = pLimit(1);
  let unsubscribers = [];
  let expiryTimer = null;

  async function loadEntitlement() {
    const { entitlement, clockOffsetMs } = await loadSyncSession(database);
    const stored = { ...FREE_ENTITLEMENT, ...entitlement };
    const serverNow = clock.now() + clockOffsetMs;
    const tier = getEffectiveTier(stored, serverNow);
    store.setState({ ...stored, tier });

    clearTimeout(expiryTimer);
    if (tier !== 'free' && stored.expiresAt && unsubscribers.length > 0) {
      expiryTimer = setTimeout(
        requestRefresh,
        Math.min(Date.parse(stored.expiresAt) - serverNow, MAX_TIMER_DELAY_MS),
      );
    }
  }

  /** Stores an `Entitlement` that the server reported for the signed-in account. */
  async function accept(entitlement) {
    await updateSyncSession(database, { entitlement });
    await loadEntitlement();
  }

  /** Sends a request that the server answers with an `Entitlement`, and stores that unless the account has changed. */
  async function sendRequest(request) {
    const { accountId, send } = await session.bindAccount();
    // One at a time, so that a late reply cannot undo a purchase.
    await runExclusively(async () => {
      const entitlement = await send(request);
      if (session.store.getState().account?.uid === accountId) await accept(entitlement);
    });
  }

  /** Asks the server, if signed in. Rejects as `api.send` does, and then keeps the stored entitlement. */
  async function refresh() {
    await loadEntitlement();
    if (session.store.getState().account) await sendRequest({ method: 'GET', url: '/entitlement' });
  }

  function requestRefresh() {
    attemptInBackground(refresh());
  }

  session.store.subscribe(() => runInBackground(loadEntitlement()));

  return {
    store,
    accept,
    sendRequest,
    refresh,
    requestRefresh,
    load: loadEntitlement,

    start() {
      unsubscribers = [appState.subscribe((isForeground) => isForeground && requestRefresh())];
      requestRefresh();
    },

    stop() {
      for (const unsubscribe of unsubscribers.splice(0)) unsubscribe();
      clearTimeout(expiryTimer);
    },
  };
}
