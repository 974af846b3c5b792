import { createCollectionPreviews } from './createCollectionPreviews';
import { createCollectionService } from './createCollectionService';
import { createRecentSearches } from './createRecentSearches';
import { createSearchIndex } from './createSearchIndex';
import { createSearchService } from './createSearchService';

/** Search, its index, and smart collections. It needs the library's services and `entitlement`. */
export function createSearchServices(context) {
  const searchIndex = createSearchIndex(context);
  const collectionPreviews = createCollectionPreviews({ ...context, searchIndex });
  return {
    searchIndex,
    collectionPreviews,
    search: createSearchService({ ...context, searchIndex }),
    recentSearches: createRecentSearches(context),
    collections: createCollectionService({ ...context, searchIndex, collectionPreviews }),
  };
}
