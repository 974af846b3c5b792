import { defineTable, JSON_VALUES } from '../defineTable';

export const titlesTable = defineTable('titles', {
  jsonFields: [
    'sourceIds',
    'resume',
    'dismissedResume',
    'format',
    'genres',
    'directors',
    'studios',
    'countries',
    'castMembers',
  ],
});

export const insertTitle = titlesTable.insert;
export const updateTitle = titlesTable.update;

export function findTitle(executor, titleId) {
  return titlesTable.selectOne(executor, 'SELECT * FROM titles WHERE id = ?', [titleId]);
}

/** Returns the fields that linking, matching and summarising need. */
export function listTitleHeaders(executor, titleIds) {
  return titlesTable.selectAll(
    executor,
    `SELECT id, kind, name, year, parsed_name, parsed_year, match_state, dismissed_resume
     FROM titles WHERE id IN ${JSON_VALUES}`,
    [JSON.stringify(titleIds)],
  );
}

export async function findTitleHeader(executor, titleId) {
  return (await listTitleHeaders(executor, [titleId]))[0] ?? null;
}

export async function listWatchedTitleIds(executor) {
  const rows = await executor.all('SELECT id FROM titles WHERE last_watched_at IS NOT NULL');
  return rows.map(({ id }) => id);
}

export function incrementCatalogRevisions(executor, titleIds) {
  return executor.run(
    `UPDATE titles SET catalog_revision = catalog_revision + 1 WHERE id IN ${JSON_VALUES}`,
    [JSON.stringify(titleIds)],
  );
}

export function dismissTitle(executor, titleId) {
  return executor.run('UPDATE titles SET dismissed_resume = resume WHERE id = ?', [titleId]);
}

/** Gives `toTitleId` the download rule and the track languages of `fromTitleId`, unless it has its own. */
export async function moveTitlePreferences(executor, fromTitleId, toTitleId) {
  for (const tableName of ['download_rules', 'track_preferences']) {
    await executor.run(`UPDATE OR IGNORE ${tableName} SET title_id = ? WHERE title_id = ?`, [
      toTitleId,
      fromTitleId,
    ]);
  }
}

export function deleteTitle(executor, titleId) {
  return executor.run('DELETE FROM titles WHERE id = ?', [titleId]);
}

/** Returns the titles that have manual metadata or a manually linked file. */
export async function listCorrectedTitleIds(executor) {
  const rows = await executor.all(
    `SELECT DISTINCT title_id AS titleId FROM media_files JOIN titles ON titles.id = title_id
     WHERE kind <> 'extra'
       AND (is_link_manual = 1 OR title_id IN (SELECT title_id FROM title_metadata WHERE origin = 'manual'))`,
  );
  return rows.map(({ titleId }) => titleId);
}
