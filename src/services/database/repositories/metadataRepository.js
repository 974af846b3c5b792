import { defineTable, JSON_VALUES } from '../defineTable';

const titleMetadata = defineTable('title_metadata', { jsonFields: ['metadata'] });
const episodeDetails = defineTable('episode_details');

/** Returns the title's metadata by origin. */
export async function loadMetadataLayers(executor, titleId) {
  const records = await titleMetadata.selectAll(
    executor,
    'SELECT origin, metadata FROM title_metadata WHERE title_id = ?',
    [titleId],
  );
  return Object.fromEntries(records.map(({ origin, metadata }) => [origin, metadata]));
}

/** Removes the layer if `metadata` is null. */
export function saveMetadataLayer(executor, { titleId, origin, metadata }) {
  return metadata
    ? titleMetadata.insert(executor, { titleId, origin, metadata }, 'REPLACE')
    : executor.run('DELETE FROM title_metadata WHERE title_id = ? AND origin = ?', [titleId, origin]);
}

export function listEpisodeDetails(executor, titleId) {
  return executor.all(
    'SELECT episode_key AS episodeKey, name, overview, still FROM episode_details WHERE title_id = ?',
    [titleId],
  );
}

export async function replaceEpisodeDetails(executor, titleId, episodesByKey) {
  await executor.run('DELETE FROM episode_details WHERE title_id = ?', [titleId]);
  for (const [episodeKey, details] of episodesByKey) {
    await episodeDetails.insert(executor, { titleId, episodeKey, ...details });
  }
}

/** A lookup that is queued again gets a new id, so that the one in progress does not remove it. */
export function queueLookups(executor, titleIds, origin) {
  return executor.run(
    `INSERT OR REPLACE INTO metadata_lookups (title_id, origin) SELECT id, ? FROM titles WHERE id IN ${JSON_VALUES}`,
    [origin, JSON.stringify(titleIds)],
  );
}

export function queueProviderLookupsOfAllTitles(executor) {
  return executor.run(
    `INSERT OR REPLACE INTO metadata_lookups (title_id, origin)
     SELECT id, 'provider' FROM titles WHERE kind IN ('movie', 'series')`,
  );
}

/** Returns `[{ id, titleId }]`, the oldest first. */
export function listLookups(executor, { origin, afterId, limit }) {
  return executor.all(
    'SELECT id, title_id AS titleId FROM metadata_lookups WHERE origin = ? AND id > ? ORDER BY id LIMIT ?',
    [origin, afterId, limit],
  );
}
