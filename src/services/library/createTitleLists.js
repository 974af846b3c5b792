import {
  countTitlesByLetter,
  countTitlesOfKind,
  countTitlesOnShelf,
  listTitlesOfKind,
  listTitlesOnShelf,
} from '../database/repositories/titleListRepository';

const HOME_ROW_LENGTH = 20;

/**
 * Either a `shelf`, which has its own order, or a `kind` with an optional `watchState` and a `sort`.
 *
 * @typedef {object} TitleQuery
 * @property {'continueWatching' | 'watchlist' | 'liked' | 'unmatched'} [shelf]
 * @property {'movie' | 'series' | 'video'} [kind]
 * @property {'unseen' | 'inProgress' | 'seen' | null} [watchState]
 * @property {'added' | 'name' | 'year' | 'rating'} [sort] By name ascending; otherwise the highest first.
 * @property {number} [offset]
 * @property {number} [limit]
 */

/** The Library's rows and grids. No call reads more than the page that it returns. */
export function createTitleLists({ database, titleCards }) {
  /** @param {TitleQuery} query */
  function countTitles(query) {
    return query.shelf ? countTitlesOnShelf(database, query.shelf) : countTitlesOfKind(database, query);
  }

  async function selectTitles({ sort = 'added', offset = 0, limit = HOME_ROW_LENGTH, ...query }) {
    if (query.shelf) return listTitlesOnShelf(database, { ...query, offset, limit });
    return listTitlesOfKind(database, {
      ...query,
      sort,
      offset,
      limit,
      totalCount: await countTitles(query),
    });
  }

  return {
    countTitles,

    /**
     * @param {TitleQuery} query
     * @returns {Promise<import('./createTitleCards').TitleCard[]>}
     */
    async listTitles(query) {
      return titleCards.toCards(await selectTitles(query));
    },

    /** Resolves to `[{ letter, offset }]` for the name sort. `#` precedes A, and `…` holds the other scripts. */
    async getLetterIndex(query) {
      let nextOffset = 0;
      return (await countTitlesByLetter(database, query)).map(({ letter, titleCount }) => {
        const offset = nextOffset;
        nextOffset += titleCount;
        return { letter, offset };
      });
    },

    /** Resolves to the cards of each row, and `hero`: what to resume, else the newest title; null in an empty library. */
    async getHome() {
      const { toCard } = await titleCards.loadPresenter();
      const listRow = async (query) => (await selectTitles(query)).map(toCard);
      const continueWatching = await listRow({ shelf: 'continueWatching' });
      const movies = await listRow({ kind: 'movie' });
      const series = await listRow({ kind: 'series' });
      const videos = await listRow({ kind: 'video' });
      const watchlist = await listRow({ shelf: 'watchlist' });
      const newestTitles = [...movies, ...series].sort((left, right) => right.addedAt - left.addedAt);
      const candidates = [...continueWatching, ...newestTitles, ...videos];
      const hero =
        candidates.find(({ resume }) => resume.availability === 'available') ?? candidates[0] ?? null;
      return { hero, continueWatching, movies, series, videos, watchlist };
    },
  };
}
