import { keepPreviousData } from '@tanstack/react-query';

import { useScreenQuery } from './useScreenQuery';
import { useServices } from './useServices';

const PAGE_SIZE = 84;

/** Queries the hero and the rows of the Library. */
export function useHome() {
  const { library } = useServices();
  return useScreenQuery({ queryKey: ['library', 'home'], queryFn: () => library.getHome() });
}

/** Queries a TitleDetail; `data` is null once the title has left the library. */
export function useTitleDetail(titleId) {
  const { library } = useServices();
  return useScreenQuery({
    queryKey: ['library', 'detail', titleId],
    queryFn: () => library.getTitleDetail(titleId),
  });
}

/** Queries the tracks and locations of a file. */
export function useFileInfo(fileId) {
  const { library } = useServices();
  return useScreenQuery({
    queryKey: ['library', 'fileInfo', fileId],
    queryFn: () => library.getFileInfo(fileId),
  });
}

/** Queries the number of titles that a TitleQuery selects. */
export function useTitleCount(titleQuery) {
  const { library } = useServices();
  return useScreenQuery({
    queryKey: ['library', 'count', titleQuery],
    queryFn: () => library.countTitles(titleQuery),
    placeholderData: keepPreviousData,
  });
}

/** Queries `[{ letter, offset }]` of a TitleQuery, if it is sorted by name. */
export function useLetterIndex(titleQuery) {
  const { library } = useServices();
  return useScreenQuery({
    queryKey: ['library', 'letters', titleQuery],
    queryFn: () => library.getLetterIndex(titleQuery),
    enabled: titleQuery.sort === 'name',
  });
}

/** Returns the title at `index` of a TitleQuery, or undefined while its page loads. Pages load in any order. */
export function useTitleAtIndex(titleQuery, index) {
  const { library } = useServices();
  const offset = index - (index % PAGE_SIZE);
  const { data } = useScreenQuery({
    queryKey: ['library', 'page', titleQuery, offset],
    queryFn: () => library.listTitles({ ...titleQuery, offset, limit: PAGE_SIZE }),
  });
  return data?.[index - offset];
}
