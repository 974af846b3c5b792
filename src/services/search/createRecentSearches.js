import { foldText } from '../../domain/naming/foldText';
import {
  deleteRecentSearches,
  insertRecentSearch,
  listRecentSearches,
} from '../database/repositories/recentSearchRepository';

const MAX_RECENT_SEARCHES = 8;

/** The viewer's latest queries, on this device only. Changes emit the topic `recentSearches`. */
export function createRecentSearches({ database, changes }) {
  return {
    listQueries: () => listRecentSearches(database),

    async addQuery(query) {
      const key = foldText(query);
      if (!key) return;
      await database.transaction((transaction) =>
        insertRecentSearch(transaction, { key, query: query.trim(), maxCount: MAX_RECENT_SEARCHES }),
      );
      changes.emit('recentSearches');
    },

    async clearQueries() {
      await deleteRecentSearches(database);
      changes.emit('recentSearches');
    },
  };
}
