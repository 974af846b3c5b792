import { AppError } from '../../domain/AppError';
import { findSegmentOfFile } from '../../domain/library/titleProgress';
import { hasReachedSeenPosition } from '../../domain/resume';
import {
  findMediaFile,
  listTitleIdsOfFiles,
  updateMediaFile,
} from '../database/repositories/mediaFileRepository';
import { loadSyncSession } from '../database/repositories/syncSessionRepository';
import { listKeysOfTitle } from '../database/repositories/titleKeyRepository';
import { dismissTitle, findTitleHeader, listTitleHeaders } from '../database/repositories/titleRepository';
import { findPlaybackState, listListEntriesOfTitles } from '../database/repositories/viewingRepository';
import { recordChanges } from './recordChanges';

const MAX_SECONDS = 2 ** 31 - 1;

const isValidSeconds = (seconds) => Number.isFinite(seconds) && seconds >= 0 && seconds <= MAX_SECONDS;
const listStates = (files) => files.flatMap(({ state }) => state ?? []);
const toProgressChange = (fileId, payload) => ({ subject: 'progress', subjectId: fileId, payload });

/** Progress, seen, watchlist and liked. Each call commits the change, its outbox rows and the title's summary together. */
export function createViewingService({ database, titleSummaries, clock, changes }) {
  /** Runs `task`, which resolves to the ids of the titles that it changed. */
  async function changeViewing(task, topic = 'outbox') {
    await database.transaction(async (transaction) =>
      titleSummaries.refreshViewing(transaction, await task(transaction)),
    );
    changes.emit('library');
    changes.emit(topic);
  }

  /** Returns what a save of `fileId` builds on. A file of another device's library has only its own state. */
  async function loadViewingContext(transaction, fileId) {
    const file = await findMediaFile(transaction, fileId);
    const ownState = await findPlaybackState(transaction, fileId);
    const ownContext = {
      file,
      ownState,
      sharedState: ownState,
      wasSeen: ownState?.seen ?? false,
      states: listStates([{ state: ownState }]),
    };
    if (!file) return ownContext;

    const title = await findTitleHeader(transaction, file.titleId);
    const { files, progress } = await titleSummaries.loadProgress(transaction, title);
    const segment = findSegmentOfFile(progress, fileId);
    if (!segment) return ownContext;
    const isWholeMovie = title.kind !== 'series' && file.partNumber === null;
    return {
      file,
      ownState,
      sharedState: segment.state,
      wasSeen: (isWholeMovie ? progress : segment).seen,
      states: listStates(files),
    };
  }

  /** What an earlier account saw stays on screen, but must not reach the account that is signed in now. */
  async function isOfOtherAccount(transaction, state) {
    const { accountId } = await loadSyncSession(transaction);
    return accountId !== '' && state !== null && state.accountId !== accountId;
  }

  async function markFiles(transaction, titleIds, seen, shouldMark) {
    for (const title of await listTitleHeaders(transaction, titleIds)) {
      const { files, progress } = await titleSummaries.loadProgress(transaction, title);
      const segments = progress.segments.filter((segment) => segment.files.some(shouldMark));
      const outdated = segments.filter((segment) => segment.seen !== seen || segment.state?.positionSec > 0);
      const markedFiles = new Set(outdated.flatMap((segment) => segment.files));
      const localChanges = [...markedFiles].map(({ id, durationSec }) =>
        toProgressChange(id, { positionSec: 0, durationSec: durationSec ?? 0, seen }),
      );
      await recordChanges(transaction, localChanges, listStates(files), clock.now());
    }
    return titleIds;
  }

  return {
    /** Saves a position. The file becomes seen at 90%, and stays seen when it is played again. */
    async saveProgress({ fileId, positionSec, durationSec }) {
      if (!isValidSeconds(positionSec)) {
        throw new AppError(
          'invalidPosition',
          `Invalid position: fileId=${fileId}, positionSec=${positionSec}`,
        );
      }
      await changeViewing(async (transaction) => {
        const { file, ownState, sharedState, wasSeen, states } = await loadViewingContext(
          transaction,
          fileId,
        );
        const staysSeen = wasSeen && !(await isOfOtherAccount(transaction, sharedState));
        const reportedDurationSec = isValidSeconds(durationSec) ? durationSec : 0;
        const exact = { positionSec, durationSec: reportedDurationSec || file?.durationSec || 0 };
        const payload = {
          positionSec: Math.round(positionSec),
          durationSec: Math.round(exact.durationSec),
          seen: staysSeen || hasReachedSeenPosition(exact),
        };
        if (ownState?.positionSec === payload.positionSec && ownState.seen === payload.seen) return [];

        await recordChanges(transaction, [toProgressChange(fileId, payload)], states, clock.now());
        if (file?.durationSec === null && payload.durationSec > 0) {
          await updateMediaFile(transaction, fileId, { durationSec: payload.durationSec });
        }
        return file ? [file.titleId] : [];
      }, 'progress');
    },

    /** Marks whole titles as seen or unseen, and clears their positions. */
    setTitlesSeen(titleIds, seen) {
      return changeViewing((transaction) => markFiles(transaction, titleIds, seen, () => true));
    },

    /** Marks the episodes that these files hold: one episode, or all of a season. */
    setFilesSeen(fileIds, seen) {
      const fileIdSet = new Set(fileIds);
      return changeViewing(async (transaction) =>
        markFiles(transaction, await listTitleIdsOfFiles(transaction, fileIds), seen, ({ id }) =>
          fileIdSet.has(id),
        ),
      );
    },

    /** @param {'watchlist' | 'liked'} list */
    setListed(titleIds, list, isListed) {
      return changeViewing(async (transaction) => {
        for (const titleId of titleIds) {
          const keys = await listKeysOfTitle(transaction, titleId);
          const entries = (await listListEntriesOfTitles(transaction, [titleId])).filter(
            (entry) => entry.list === list,
          );
          const localChanges = keys.map(({ itemId }) => ({
            subject: list,
            subjectId: itemId,
            payload: { deleted: !isListed },
          }));
          await recordChanges(transaction, localChanges, entries, clock.now());
        }
        return titleIds;
      });
    },

    /** Hides the title from Continue Watching until it is played again. Its progress and seen flags stay. */
    dismissFromContinueWatching(titleId) {
      return changeViewing(async (transaction) => {
        await dismissTitle(transaction, titleId);
        return [titleId];
      });
    },
  };
}
