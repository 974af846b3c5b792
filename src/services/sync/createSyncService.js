import { createStore } from 'zustand/vanilla';
import { AppError } from '../../domain/AppError';
import { getRetryDelayMs, SUBJECTS_BY_SCOPE } from '../../domain/sync';
import { TIERS } from '../../domain/tiers';
import { createSingleFlight, runInBackground } from '../backgroundTasks';
import { countPendingChanges } from '../database/repositories/outboxRepository';
import { loadSyncSession } from '../database/repositories/syncSessionRepository';
import { runSyncCycle } from './runSyncCycle';

const PULL_BEFORE_PLAYBACK_TIMEOUT_MS = 1000;

/** How soon a local change is sent. Pausing or leaving the player sends progress at once. */
const SYNC_DELAY_MS_BY_TOPIC = { outbox: 1000, progress: 60_000 };

/**
 * @typedef {object} SyncState
 * @property {'idle' | 'syncing' | 'waiting' | 'paused'} status `waiting`: the last attempt failed and another
 *   follows. `paused`: the tier lapsed, and another device is the one that syncs.
 * @property {number | null} lastSyncAt
 * @property {number} pendingCount Unsent changes that the tier syncs.
 */

/** Decides when to sync. No request is made while signed out or with sync off. `store` holds the `SyncState`. */
export function createSyncService(context) {
  const { database, replica, session, entitlement, settings, connectivity, appState, changes, clock } =
    context;
  const store = createStore(() => ({ status: 'idle', lastSyncAt: null, pendingCount: 0 }));
  let unsubscribers = [];
  let timer = null;
  let failureCount = 0;

  const isEnabled = () => session.store.getState().account !== null && settings.store.getState().syncEnabled;
  const getTierScope = () => TIERS[entitlement.store.getState().tier].syncScope;

  async function refreshState() {
    const { accountId, lastSyncAt } = await loadSyncSession(database);
    const pendingCount = await countPendingChanges(database, {
      accountId,
      subjects: SUBJECTS_BY_SCOPE[getTierScope()],
    });
    store.setState({ lastSyncAt, pendingCount });
  }

  function cancelTimer() {
    clearTimeout(timer?.id);
    timer = null;
  }

  /** Keeps an earlier timer, and during an outage the retry's. */
  function scheduleSync(delayMs) {
    const dueAt = clock.now() + delayMs;
    if (unsubscribers.length === 0 || (timer && (timer.dueAt <= dueAt || failureCount > 0))) return;
    cancelTimer();
    timer = { dueAt, id: setTimeout(requestSync, delayMs) };
  }

  async function runCycle() {
    const { accountId, deviceId, send } = await session.bindAccount();
    const sendIfEnabled = (request) =>
      isEnabled()
        ? send(request)
        : Promise.reject(new AppError('syncStopped', 'Sync was turned off during the sync'));
    await runSyncCycle({ database, replica, changes, clock, accountId, deviceId, send: sendIfEnabled });
    if ((await loadSyncSession(database)).scope !== getTierScope()) await entitlement.refresh();
  }

  function getStatusAfterFailure(error) {
    if (!isEnabled() || error.code === 'syncStopped') return 'idle';
    if (error.code === 'devicePaused') {
      entitlement.requestRefresh();
      return 'paused';
    }
    if (!(error instanceof AppError)) console.error(error);
    cancelTimer();
    failureCount += 1;
    scheduleSync(getRetryDelayMs(failureCount, Math.random()));
    return 'waiting';
  }

  const syncNow = createSingleFlight(async () => {
    cancelTimer();
    let status = 'idle';
    if (isEnabled()) {
      store.setState({ status: 'syncing' });
      try {
        await runCycle();
        failureCount = 0;
      } catch (error) {
        status = getStatusAfterFailure(error);
      }
    }
    await refreshState();
    store.setState({ status });
  });

  function requestSync() {
    runInBackground(syncNow());
  }

  async function restartSync() {
    await database.transaction(async (transaction) => {
      const { accountId } = await loadSyncSession(transaction);
      if (accountId) await replica.restartFromBeginning(transaction, accountId);
    });
    await syncNow();
  }

  function handleTopic(topic) {
    if (!Object.hasOwn(SYNC_DELAY_MS_BY_TOPIC, topic) || !isEnabled()) return;
    runInBackground(refreshState());
    scheduleSync(SYNC_DELAY_MS_BY_TOPIC[topic]);
  }

  return {
    store,
    /** Resolves after one attempt, whose outcome is in `store`. */
    syncNow,
    requestSync,
    load: refreshState,

    /** Resolves when the newest progress is here, or after a second. */
    async pullBeforePlayback() {
      if (!isEnabled() || getTierScope() !== 'full' || !connectivity.store.getState().isConnected) return;
      let timeoutId;
      const timeout = new Promise((resolve) => {
        timeoutId = setTimeout(resolve, PULL_BEFORE_PLAYBACK_TIMEOUT_MS);
      });
      await Promise.race([syncNow(), timeout]).finally(() => clearTimeout(timeoutId));
    },

    start() {
      unsubscribers = [
        changes.subscribe(handleTopic),
        appState.subscribe(requestSync),
        connectivity.store.subscribe(({ isConnected }) => isConnected && requestSync()),
        session.store.subscribe(requestSync),
        entitlement.store.subscribe((state, previous) => state.tier !== previous.tier && requestSync()),
        settings.watch('syncEnabled', (isOn) => runInBackground(isOn ? restartSync() : syncNow())),
      ];
      requestSync();
    },

    stop() {
      for (const unsubscribe of unsubscribers.splice(0)) unsubscribe();
      cancelTimer();
    },
  };
}
