import { Dependencies, Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error.js';
import { TIER_LIMITS } from '../entitlements/tiers.js';
import { SyncRepository } from './sync.repository.js';

/** Returns what `session` may sync, or throws 403 if its device is paused. */
function requireScope({ tier, isPaused }) {
  const { deviceLimit, syncScope } = TIER_LIMITS[tier];
  if (isPaused) {
    const message = `A more recently used device holds the sync slot: tier=${tier} deviceLimit=${deviceLimit}`;
    throw new ApiError(403, 'devicePaused', message);
  }
  return syncScope;
}

function restrictBatch(batch, scope) {
  if (scope === 'full') return batch;
  return { playbackStates: [], listEntries: batch.listEntries.filter(({ list }) => list === 'watchlist') };
}

function convertPlaybackRow({ id, positionSec, durationSec, seen, updatedAt, deviceId }) {
  return { fileId: id, positionSec, durationSec, seen, updatedAt, deviceId };
}

function convertListRow({ id, list, updatedAt, deleted }) {
  return { itemId: id, list, updatedAt, deleted };
}

@Injectable()
@Dependencies(SyncRepository)
export class SyncService {
  constructor(repository) {
    this.repository = repository;
  }

  /** Merges the changes within the session's scope. Resolves only after they are committed. */
  async pushChanges(session, batch) {
    const scope = requireScope(session);
    await this.repository.mergeBatch(session, restrictBatch(batch, scope));
    return { scope, serverTime: new Date() };
  }

  /** Returns up to `limit` rows with a revision above `since`. */
  async pullChanges(session, { since, limit }) {
    const scope = requireScope(session);
    const rows = await this.repository.listRows(session.accountId, {
      since,
      limit: limit + 1,
      isFullScope: scope === 'full',
    });
    const pageRows = rows.slice(0, limit);
    return {
      playbackStates: pageRows.filter(({ list }) => list === null).map(convertPlaybackRow),
      listEntries: pageRows.filter(({ list }) => list !== null).map(convertListRow),
      cursor: Number(pageRows.at(-1)?.revision ?? since),
      hasMore: rows.length > limit,
      scope,
      serverTime: new Date(),
    };
  }
}
