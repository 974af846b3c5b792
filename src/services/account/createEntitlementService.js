import { createStore } from 'zustand/vanilla';
import { AppError } from '../../domain/AppError';
import { getEffectiveTier } from '../../domain/tiers';
import { runInBackground } from '../backgroundTasks';
import { loadSyncSession, updateSyncSession } from '../database/repositories/syncSessionRepository';

const FREE_ENTITLEMENT = { tier: 'free', expiresAt: null, familyShared: false, trialUsed: false };
const MAX_TIMER_DELAY_MS = 24 * 60 * 60 * 1000;

/**
 * The tier that every gate reads. `store` holds the server's last `Entitlement`, which is kept for offline use, with
 * `tier` falling back to free when it expires.
 */
export function createEntitlementService({ database, session, appState, clock }) {
  const store = createStore(() => FREE_ENTITLEMENT);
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

  /** Asks the server, if signed in. Rejects as `api.send` does, and then keeps the stored entitlement. */
  async function refresh() {
    await loadEntitlement();
    const { account } = session.store.getState();
    if (!account) return;
    const entitlement = await session.send({ method: 'GET', url: '/entitlement' });
    if (session.store.getState().account === account) await accept(entitlement);
  }

  function requestRefresh() {
    runInBackground(refresh().catch((error) => (error instanceof AppError ? null : Promise.reject(error))));
  }

  session.store.subscribe(() => runInBackground(loadEntitlement()));

  return {
    store,
    accept,
    refresh,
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
