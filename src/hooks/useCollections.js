import { keepPreviousData } from '@tanstack/react-query';

import { useScreenQuery } from './useScreenQuery';
import { useServices } from './useServices';
import { useTitlePages } from './useTitlePages';

/** All collections in the viewer's order, with their counts and covers. */
export function useCollections() {
  return useScreenQuery({ queryKey: ['collections'], queryFn: useServices().collections.listCollections });
}

/** One stored collection; `data` is null once it is deleted. */
export function useCollection(collectionId) {
  const { collections } = useServices();
  return useScreenQuery({
    queryKey: ['collections', collectionId],
    queryFn: () => collections.findCollection(collectionId),
  });
}

/** The pages of a collection's titles. */
export function useCollectionTitles({ id, criteria, sort }) {
  const { collections } = useServices();
  return useTitlePages(['library', 'collection', id, criteria, sort], (page) =>
    collections.listTitles(id, page),
  );
}

/** The count and covers of a collection that is being edited. */
export function useCollectionPreview({ criteria, sort }) {
  const { collections } = useServices();
  return useScreenQuery({
    queryKey: ['library', 'collectionPreview', criteria, sort],
    queryFn: () => collections.previewCollection({ criteria, sort }),
    placeholderData: keepPreviousData,
  });
}
