import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useServices } from './useServices';

const TOPIC = 'sharedLibrary';
/** Another device's library changes without an event here, so a screen reads it afresh. */
const UNCACHED = { gcTime: 0, staleTime: 0 };

/** Pages through the titles of a device's shared library that match `text`. */
export function useSharedTitles(deviceId, text) {
  const { nearby } = useServices();
  return useInfiniteQuery({
    ...UNCACHED,
    queryKey: [TOPIC, deviceId, 'titles', text],
    queryFn: ({ pageParam }) => nearby.getSharedLibrary(deviceId).listTitles({ text, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: ({ nextOffset }) => nextOffset,
    placeholderData: keepPreviousData,
    select: ({ pages }) => pages.flatMap(({ titles }) => titles),
  });
}

/** Reads one title of a device's shared library, with its videos. */
export function useSharedTitle(deviceId, titleId) {
  const { nearby } = useServices();
  return useQuery({
    ...UNCACHED,
    queryKey: [TOPIC, deviceId, 'title', titleId],
    queryFn: () => nearby.getSharedLibrary(deviceId).getTitle(titleId),
  });
}

/** Returns the poster of a shared title, or null while it loads and if there is none. */
export function useSharedPoster(deviceId, title) {
  const { nearby } = useServices();
  const { data = null } = useQuery({
    queryKey: [TOPIC, deviceId, 'poster', title.id],
    queryFn: () => nearby.getSharedLibrary(deviceId).getPosterUri(title.id),
    enabled: title.hasPoster,
    gcTime: 30_000,
  });
  return data;
}

/** Reads the videos of a shared title with this device's progress in each. */
export function useSharedVideos(deviceId, title) {
  const { sharedPlayback } = useServices();
  return useQuery({
    ...UNCACHED,
    queryKey: ['library', 'sharedVideos', deviceId, title.id, title.videos.length],
    queryFn: () => sharedPlayback.attachProgress(title.videos),
  });
}
