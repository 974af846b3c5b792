/**
 * Resolves to the entries of all pages of a directory.
 *
 * @param {import('./SourceProvider').SourceProvider} provider
 * @param {import('./SourceProvider').SourceConnection} connection
 * @returns {Promise<import('./SourceProvider').DirectoryEntry[]>}
 */
export async function listAllEntries(provider, connection, path, { signal } = {}) {
  const pages = [];
  let cursor = null;
  do {
    const page = await provider.listDirectory(connection, path, { cursor, signal });
    pages.push(page.entries);
    cursor = page.nextCursor;
  } while (cursor);
  return pages.flat();
}
