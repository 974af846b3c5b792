import { foldText } from '../../domain/naming/foldText';
import { parseCriteria } from '../../domain/search/criteria';
import { findMatchingText, getFacetKey } from '../../domain/search/searchDocument';
import { getQueryTerms } from '../../domain/search/searchTerms';
import { findTitleTexts } from '../database/repositories/searchableTitleRepository';
import {
  getYearBounds,
  listFacetBackdrops,
  listFacetValues,
} from '../database/repositories/searchIndexRepository';
import { countMatchingTitles, listMatchingTitles } from '../database/repositories/searchRepository';
import { listSources } from '../database/repositories/sourceRepository';
import { assertFiltersAllowed } from './assertFiltersAllowed';

export const SEARCH_PAGE_SIZE = 24;
const MAX_FILTER_VALUES = 40;
const BACKDROP_CANDIDATE_COUNT = 12;

/** Text search and filters. Functions that take criteria reject with `invalidCriteria`. */
export function createSearchService({ database, searchIndex, titleCards, entitlement, clock }) {
  async function prepareSearch(criteria) {
    await searchIndex.prepareRead();
    return { criteria, nowMs: clock.now() };
  }

  /** Resolves to `[{ value, titleCount }]`: the library's commonest values of a filter that contain `text`. */
  async function listFilterValues(filterId, text = '') {
    await searchIndex.prepareRead();
    return listFacetValues(database, { filterId, keyPart: foldText(text), limit: MAX_FILTER_VALUES });
  }

  return {
    listFilterValues,

    /**
     * Resolves to a page of cards, name matches first. Rejects with `filterLocked` for a filter that the tier lacks.
     *
     * @param {Partial<import('../../domain/search/criteria').SearchCriteria>} input
     * @returns {Promise<import('../library/createTitleCards').TitleCard[]>}
     */
    async searchTitles(input, { offset = 0, limit = SEARCH_PAGE_SIZE } = {}) {
      const criteria = parseCriteria(input);
      assertFiltersAllowed(entitlement.store.getState().tier, criteria);
      return titleCards.toCards(
        await listMatchingTitles(database, await prepareSearch(criteria), { offset, limit }),
      );
    },

    /** Counts on any tier, since a stored collection may hold paid filters. */
    async countTitles(input) {
      return countMatchingTitles(database, await prepareSearch(parseCriteria(input)));
    },

    /** Resolves to `{ field, text }`: what, other than its name, made a title match `query`; or to null. */
    async explainMatch(titleId, query) {
      const title = await findTitleTexts(database, titleId);
      return title ? findMatchingText(title, getQueryTerms(query)) : null;
    },

    /** Resolves to `[{ name, titleCount, backdropUri }]`, with a different backdrop for each genre where possible. */
    async listGenres() {
      const usedBackdrops = new Set();
      const genres = [];
      // The rarest genre has the fewest backdrops to choose from, so it chooses first.
      for (const { value, titleCount } of (await listFilterValues('genre')).reverse()) {
        const backdrops = await listFacetBackdrops(database, {
          filterId: 'genre',
          key: getFacetKey(value),
          limit: BACKDROP_CANDIDATE_COUNT,
        });
        const backdrop = backdrops.find((candidate) => !usedBackdrops.has(candidate)) ?? backdrops[0];
        usedBackdrops.add(backdrop);
        genres.unshift({ name: value, titleCount, backdropUri: titleCards.getArtworkUri(backdrop) });
      }
      return genres;
    },

    /** Resolves to the `{ min, max }` of the library's years; both are null without any. */
    getYearBounds: () => getYearBounds(database),

    /** Resolves to the label of each source by id. */
    async getSourceLabels() {
      return Object.fromEntries((await listSources(database)).map(({ id, label }) => [id, label]));
    },
  };
}
