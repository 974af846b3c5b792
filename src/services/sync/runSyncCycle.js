import { AppError } from '../../domain/AppError';
import { MAX_BATCH_SIZE, SUBJECTS_BY_SCOPE } from '../../domain/sync';
import { deletePendingChanges, listStampedChanges } from '../database/repositories/outboxRepository';
import { loadSyncSession, updateSyncSession } from '../database/repositories/syncSessionRepository';
import { listOtherDeviceIds } from '../database/repositories/viewingRepository';
import { decodePage, encodeBatch } from './syncMessages';

/** A slower round trip, as when the app was suspended during it, says too little about the server's clock. */
const MAX_ROUND_TRIP_MS = 20_000;

/**
 * @typedef {object} SyncCycle
 * @property {string} accountId
 * @property {string} deviceId
 * @property {(request: import('../api/createApiClient').ApiRequest) => Promise<object>} send As this account.
 */

/** Runs `task` with the stored session, unless another account has signed in since the cycle began. */
function runAsAccount({ database, accountId }, task) {
  return database.transaction(async (transaction) => {
    const session = await loadSyncSession(transaction);
    if (session.accountId !== accountId)
      throw new AppError('syncStopped', 'The account changed during the sync');
    return task(transaction, session);
  });
}

async function fetchPage({ send, clock }, since) {
  const sentAt = clock.now();
  const page = await send({ method: 'GET', url: '/sync', params: { since } });
  const roundTripMs = clock.now() - sentAt;
  if (roundTripMs < 0 || roundTripMs > MAX_ROUND_TRIP_MS) {
    throw new AppError('serverUnreachable', `Cannot measure the clock offset: roundTripMs=${roundTripMs}`);
  }
  return { page, clockOffsetMs: Math.round(Date.parse(page.serverTime) - sentAt - roundTripMs / 2) };
}

async function pullChanges(cycle) {
  const { database, replica, changes, accountId } = cycle;
  let hasMore = true;
  while (hasMore) {
    const { cursor: since } = await loadSyncSession(database);
    const { page, clockOffsetMs } = await fetchPage(cycle, since);
    const pulledChanges = decodePage(page);
    hasMore = await runAsAccount(cycle, async (transaction, session) => {
      // The cursor was reset during the request.
      if (session.cursor !== since) return true;
      await updateSyncSession(transaction, { cursor: page.cursor, scope: page.scope, clockOffsetMs });
      await replica.stampPendingChanges(transaction, accountId, clockOffsetMs);
      await replica.applyPulledChanges(transaction, cycle, pulledChanges);
      const hasWidened = session.scope === 'watchlist' && page.scope === 'full';
      if (hasWidened) await replica.restartFromBeginning(transaction, accountId);
      return hasWidened || page.hasMore;
    });
    if (pulledChanges.length > 0) changes.emit('library');
  }
}

/** Restamps the changes that the server found to be in the future and drops the invalid ones, which stay local. */
function repairBatch(cycle, changesByField, error) {
  const rejections = (error.details.issues ?? []).flatMap(({ field, code }) => {
    const [fieldName, index] = field.split('.');
    const change = changesByField[fieldName]?.[index];
    return change ? [{ change, isInFuture: code === 'timestampInFuture' }] : [];
  });
  if (rejections.length === 0) throw error;

  return runAsAccount(cycle, async (transaction) => {
    await deletePendingChanges(
      transaction,
      rejections.filter(({ isInFuture }) => !isInFuture).map(({ change }) => change.id),
    );
    const futureIds = new Set(
      rejections.filter(({ isInFuture }) => isInFuture).map(({ change }) => change.id),
    );
    const pending = await listStampedChanges(transaction, {
      accountId: cycle.accountId,
      subjects: SUBJECTS_BY_SCOPE.full,
    });
    const updatedAt = Date.parse(error.details.serverTime);
    await cycle.replica.setTimestamps(
      transaction,
      cycle.accountId,
      pending.filter(({ id }) => futureIds.has(id)).map((change) => ({ ...change, updatedAt })),
    );
  });
}

async function sendBatch(cycle, batch) {
  const { body, changesByField } = encodeBatch(batch);
  try {
    const { scope } = await cycle.send({ method: 'PUT', url: '/sync', data: body });
    // The server ignores what is outside its scope, which may have narrowed since the pull.
    const storedIds = batch
      .filter(({ subject }) => SUBJECTS_BY_SCOPE[scope].includes(subject))
      .map(({ id }) => id);
    await runAsAccount(cycle, async (transaction) => {
      await deletePendingChanges(transaction, storedIds);
      if (scope === 'watchlist') await updateSyncSession(transaction, { scope });
    });
  } catch (error) {
    if (error.code !== 'invalidRequest') throw error;
    await repairBatch(cycle, changesByField, error);
  }
}

function takeBatch(cycle) {
  const { replica, accountId } = cycle;
  return runAsAccount(cycle, async (transaction, { scope, clockOffsetMs }) => {
    await replica.stampPendingChanges(transaction, accountId, clockOffsetMs);
    return listStampedChanges(transaction, {
      accountId,
      subjects: SUBJECTS_BY_SCOPE[scope] ?? [],
      limit: MAX_BATCH_SIZE,
    });
  });
}

async function learnDeviceNames(cycle) {
  const { deviceNames } = await loadSyncSession(cycle.database);
  const unknownIds = (await listOtherDeviceIds(cycle.database)).filter(
    (id) => !Object.hasOwn(deviceNames, id),
  );
  if (unknownIds.length === 0) return;
  const { devices } = await cycle.send({ method: 'GET', url: '/devices' });
  const learnedNames = Object.fromEntries([
    ...unknownIds.map((id) => [id, null]),
    ...devices.map(({ id, name }) => [id, name]),
  ]);
  await runAsAccount(cycle, (transaction) =>
    updateSyncSession(transaction, { deviceNames: { ...deviceNames, ...learnedNames } }),
  );
  cycle.changes.emit('library');
}

/**
 * Pulls, then pushes. The pull comes first because its reply gives the clock offset and the scope: nothing leaves
 * the device with a wrong timestamp, or outside what the tier syncs. Any step may fail and be repeated.
 *
 * @param {SyncCycle & { database: object, replica: object, changes: object, clock: object }} cycle
 */
export async function runSyncCycle(cycle) {
  await pullChanges(cycle);
  for (let batch = await takeBatch(cycle); batch.length > 0; batch = await takeBatch(cycle))
    await sendBatch(cycle, batch);
  await learnDeviceNames(cycle);
  await runAsAccount(cycle, (transaction) =>
    updateSyncSession(transaction, { lastSyncAt: cycle.clock.now() }),
  );
}
