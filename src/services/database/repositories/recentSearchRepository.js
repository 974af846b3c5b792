/** Returns the stored queries, the latest first. */
export async function listRecentSearches(executor) {
  const rows = await executor.all('SELECT query FROM recent_searches ORDER BY id DESC');
  return rows.map(({ query }) => query);
}

/** Stores `query` as the latest, in place of any other with the same `key`, and keeps `maxCount` queries. */
export async function insertRecentSearch(executor, { key, query, maxCount }) {
  await executor.run('INSERT OR REPLACE INTO recent_searches (key, query) VALUES (?, ?)', [key, query]);
  await executor.run(
    'DELETE FROM recent_searches WHERE id NOT IN (SELECT id FROM recent_searches ORDER BY id DESC LIMIT ?)',
    [maxCount],
  );
}

export function deleteRecentSearches(executor) {
  return executor.run('DELETE FROM recent_searches');
}
