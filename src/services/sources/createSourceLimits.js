import { AppError } from '../../domain/AppError';
import { canAddSource, selectPausedSourceIds } from '../../domain/sourceLimits';
import { runInBackground } from '../backgroundTasks';
import { listSources, updateSource } from '../database/repositories/sourceRepository';

/** Keeps the active sources within the tier's limits. A source over the limit is paused, never removed. */
export function createSourceLimits({ database, entitlement, scanner, changes }) {
  const getTier = () => entitlement.store.getState().tier;
  let unsubscribe = null;

  /** Pauses and resumes sources to fit the tier. `preferredId` stays active. */
  async function applyLimits(preferredId) {
    const changedSources = await database.transaction(async (transaction) => {
      const sources = await listSources(transaction);
      const pausedIds = selectPausedSourceIds(sources, getTier(), preferredId);
      const changed = sources.filter(({ id, isPaused }) => isPaused !== pausedIds.includes(id));
      for (const { id, isPaused } of changed) await updateSource(transaction, id, { isPaused: !isPaused });
      return changed;
    });
    if (changedSources.length === 0) return;
    for (const { id } of changedSources) await scanner.cancelScan(id);
    changes.emit('sources');
    changes.emit('library');
  }

  return {
    applyLimits,

    /** Rejects with `sourceLimitReached` if the tier allows no further source of `category`. */
    async assertCanAdd(category) {
      if (canAddSource(await listSources(database), category, getTier())) return;
      throw new AppError('sourceLimitReached', `No further source: category=${category}, tier=${getTier()}`);
    },

    /** The tier can have lapsed while the app was closed. */
    async load() {
      unsubscribe ??= entitlement.store.subscribe((state, previousState) => {
        if (state.tier !== previousState.tier) runInBackground(applyLimits());
      });
      await applyLimits();
    },

    stop() {
      unsubscribe?.();
      unsubscribe = null;
    },
  };
}
