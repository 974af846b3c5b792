import { isPendingChangeNewer, stampChange, SUBJECTS_BY_SCOPE } from '../../domain/sync';
import { listTitleIdsOfFiles } from '../database/repositories/mediaFileRepository';
import {
  addPendingChange,
  deletePendingChanges,
  findPendingChange,
  listStampedChanges,
  listUnstampedChanges,
  reassignPendingChanges,
  replacePendingChange,
  updatePendingChange,
} from '../database/repositories/outboxRepository';
import { loadSyncSession, updateSyncSession } from '../database/repositories/syncSessionRepository';
import { listTitleIdsByItemIds } from '../database/repositories/titleKeyRepository';
import {
  listListEntries,
  listPlaybackStates,
  reassignViewingState,
} from '../database/repositories/viewingRepository';
import { saveViewingRecord } from '../viewing/recordChanges';
import { toListChange, toProgressChange } from './syncMessages';

const NO_ACCOUNT = '';

async function loadState(transaction) {
  return {
    playbackStates: await listPlaybackStates(transaction),
    listEntries: await listListEntries(transaction),
  };
}

function toStampedChanges({ playbackStates, listEntries }) {
  return [
    ...playbackStates.map((state) => ({ ...toProgressChange(state), updatedAt: state.updatedAt })),
    ...listEntries.map((entry) => ({ ...toListChange(entry), updatedAt: entry.updatedAt })),
  ];
}

const toOutboxRow = (change, accountId) => ({
  ...change,
  accountId,
  changedAt: change.updatedAt,
  minUpdatedAt: change.updatedAt,
});

const getChangeKey = ({ subject, subjectId }) => `${subject}/${subjectId}`;

/** This device's copy of an account's synced state, and its outbox. Every function runs in the caller's transaction. */
export function createReplica({ titleSummaries, clock }) {
  /** Makes changes whose `updatedAt` is in server time the state that the viewer sees. */
  async function showChanges(transaction, accountId, stampedChanges) {
    if (stampedChanges.length === 0) return;
    for (const change of stampedChanges) {
      const { updatedAt, deviceId = null } = change;
      await saveViewingRecord(transaction, change, {
        deviceId,
        updatedAt,
        confirmedAt: updatedAt,
        accountId,
      });
    }
    const subjectIds = stampedChanges.map(({ subjectId }) => subjectId);
    const titleIds = [
      ...(await listTitleIdsOfFiles(transaction, subjectIds)),
      ...(await listTitleIdsByItemIds(transaction, subjectIds)),
    ];
    await titleSummaries.refreshViewing(transaction, [...new Set(titleIds)]);
  }

  async function setTimestamps(transaction, accountId, stampedChanges) {
    for (const { id, updatedAt } of stampedChanges) await updatePendingChange(transaction, id, { updatedAt });
    await showChanges(transaction, accountId, stampedChanges);
  }

  /** Queues every row of the account that has no pending change. */
  async function queueAllState(transaction, accountId) {
    const { playbackStates, listEntries } = await loadState(transaction);
    const isOwn = (record) => record.accountId === accountId;
    const ownState = { playbackStates: playbackStates.filter(isOwn), listEntries: listEntries.filter(isOwn) };
    for (const change of toStampedChanges(ownState))
      await addPendingChange(transaction, toOutboxRow(change, accountId));
  }

  async function reassignAll(transaction, fromAccountId, toAccountId) {
    await reassignViewingState(transaction, fromAccountId, toAccountId);
    await reassignPendingChanges(transaction, fromAccountId, toAccountId);
  }

  return {
    setTimestamps,

    /** Converts the account's new local changes to server time, once each. */
    async stampPendingChanges(transaction, accountId, clockOffsetMs) {
      const time = { clockOffsetMs, serverNow: clock.now() + clockOffsetMs };
      const unstamped = await listUnstampedChanges(transaction, accountId);
      await setTimestamps(
        transaction,
        accountId,
        unstamped.map((change) => ({ ...change, updatedAt: stampChange(change, time) })),
      );
    },

    /** A pulled row replaces the local one unless a newer change is pending. Call it with no change unstamped. */
    async applyPulledChanges(transaction, { accountId, deviceId }, pulledChanges) {
      const accepted = [];
      const supersededIds = [];
      for (const pulled of pulledChanges) {
        const pending = await findPendingChange(transaction, { ...pulled, accountId });
        if (pending && isPendingChangeNewer(pending, pulled, deviceId)) continue;
        if (pending) supersededIds.push(pending.id);
        accepted.push({ ...pulled, deviceId: pulled.deviceId === deviceId ? null : pulled.deviceId });
      }
      await deletePendingChanges(transaction, supersededIds);
      await showChanges(transaction, accountId, accepted);
    },

    /** Takes over the states and list entries of a backup that are newer than the stored ones, with their own times. */
    async mergeRestoredState(transaction, restoredState) {
      const { accountId, clockOffsetMs } = await loadSyncSession(transaction);
      const serverNow = clock.now() + clockOffsetMs;
      const storedChanges = toStampedChanges(await loadState(transaction));
      const storedTimes = new Map(storedChanges.map((change) => [getChangeKey(change), change.updatedAt]));
      const newerChanges = toStampedChanges(restoredState)
        .map((change) => ({ ...change, updatedAt: Math.min(change.updatedAt, serverNow) }))
        .filter((change) => change.updatedAt > (storedTimes.get(getChangeKey(change)) ?? -1));
      for (const change of newerChanges)
        await replacePendingChange(transaction, toOutboxRow(change, accountId));
      await showChanges(transaction, accountId, newerChanges);
    },

    /** Makes the next sync fetch and send all of the account's state. */
    async restartFromBeginning(transaction, accountId) {
      await updateSyncSession(transaction, { cursor: 0 });
      await queueAllState(transaction, accountId);
    },

    /** Gives the account what was watched signed out, and shows again what it left unsent when it last signed out. */
    async adoptState(transaction, accountId) {
      await reassignAll(transaction, NO_ACCOUNT, accountId);
      const pending = await listStampedChanges(transaction, { accountId, subjects: SUBJECTS_BY_SCOPE.full });
      await showChanges(transaction, accountId, pending);
    },

    /** After the account was deleted, its state is the device's own again, for the next account to adopt. */
    async releaseState(transaction, accountId) {
      await queueAllState(transaction, accountId);
      await reassignAll(transaction, accountId, NO_ACCOUNT);
    },
  };
}
