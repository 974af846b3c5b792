import { isDeepStrictEqual } from 'node:util';

/** Each query selects the rows that break the rule that it is named after. */
const RULE_QUERIES = {
  integrity: "SELECT * FROM pragma_integrity_check WHERE integrity_check <> 'ok'",
  foreignKeys: 'PRAGMA foreign_key_check',
  titleHasFile: 'SELECT name FROM titles WHERE id NOT IN (SELECT title_id FROM media_files)',
  titleHasListId: 'SELECT name FROM titles WHERE id NOT IN (SELECT title_id FROM title_keys)',
  presenceMatchesLocations: `SELECT path FROM media_files
    WHERE is_present <> (download_path IS NOT NULL OR id IN (SELECT file_id FROM file_locations))`,
  importHasLocation: `SELECT path FROM media_files
    WHERE (import_path IS NOT NULL) <> (id IN (SELECT file_id FROM file_locations WHERE source_id IS NULL))`,
  downloadIsDoneWithCopy: `SELECT path FROM media_files
    WHERE (download_path IS NOT NULL) <> (id IN (SELECT file_id FROM downloads WHERE state = 'done'))`,
  onlyEpisodesHaveSeason: `SELECT path, kind FROM media_files JOIN titles ON titles.id = title_id
    WHERE (kind = 'series') <> (season_number IS NOT NULL)`,
  presentFileIsReachable: `SELECT path FROM media_files JOIN titles ON titles.id = title_id
    WHERE is_present = 1 AND is_visible = 0 AND kind <> 'extra'`,
  countsMatchTitles: `SELECT kind, watch_state, index_letter FROM (
      SELECT kind, watch_state, index_letter, title_count FROM title_counts
      UNION ALL SELECT kind, watch_state, index_letter, -1 FROM titles WHERE is_visible = 1
    ) GROUP BY 1, 2, 3 HAVING sum(title_count) <> 0`,
};

/** Derives every title's columns again, and rolls that back. */
function listStaleSummaries({ database, titleSummaries, metadataWriter }) {
  return database.transaction(async (transaction) => {
    const listTitles = () => transaction.all('SELECT * FROM titles ORDER BY row_id');
    const stored = await listTitles();
    const titleIds = stored.map(({ id }) => id);
    await transaction.exec('SAVEPOINT recomputation');
    for (const titleId of titleIds) await metadataWriter.applyLayers(transaction, titleId);
    await titleSummaries.refreshViewing(transaction, titleIds);
    const recomputed = await listTitles();
    await transaction.exec('ROLLBACK TO recomputation');
    return stored.flatMap((title, index) =>
      Object.keys(title)
        .filter((column) => !isDeepStrictEqual(title[column], recomputed[index]?.[column]))
        .map((column) => `staleSummary: name=${title.name}, ${column}=${title[column]}`),
    );
  });
}

/** Resolves to a text for each row that breaks a rule of the library. */
export async function listDatabaseViolations(services) {
  const violations = await listStaleSummaries(services);
  for (const [ruleName, sql] of Object.entries(RULE_QUERIES)) {
    for (const row of await services.database.all(sql))
      violations.push(`${ruleName}: ${JSON.stringify(row)}`);
  }
  return violations;
}
