import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

const PAGE_SIZE = 120;

const flattenPages = ({ pages }) => pages.flat();

/**
 * Loads titles a page at a time, for TitleGrid. `data` is the flat list loaded so far. Like `useScreenQuery`,
 * it fetches only while its screen is focused.
 * @param {unknown[]} queryKey Starts with the topic that invalidates it.
 * @param {(page: { offset: number, limit: number }) => Promise<object[]>} loadPage
 * @param {{ pageSize?: number }} [options]
 */
export function useTitlePages(queryKey, loadPage, { pageSize = PAGE_SIZE } = {}) {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage({ offset: pageParam, limit: pageSize }),
    enabled: useIsFocused(),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage.length < pageSize ? undefined : lastOffset + pageSize,
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}
