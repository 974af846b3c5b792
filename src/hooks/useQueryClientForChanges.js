import { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

const MIN_REFETCH_INTERVAL_MS = 350;

// The data is local: it is stale only after a change event, and is readable offline.
const DEFAULT_OPTIONS = {
  queries: { networkMode: 'always', staleTime: Infinity, retry: false },
  mutations: { networkMode: 'always' },
};

/**
 * Returns a QueryClient that refetches the queries whose key starts with a topic that `changes`
 * emits. The first event refetches at once; a burst, as in a scan, is merged into a few a second.
 */
export function useQueryClientForChanges(changes) {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: DEFAULT_OPTIONS }));

  useEffect(() => {
    const staleTopics = new Set();
    const refetchingTopics = new Set();

    async function refetchTopic(topic) {
      staleTopics.add(topic);
      if (refetchingTopics.has(topic)) return;
      refetchingTopics.add(topic);
      while (staleTopics.delete(topic)) {
        // A fetch that is in flight may have read the old rows, and its result would count as fresh.
        await queryClient.cancelQueries({ queryKey: [topic] });
        await queryClient.invalidateQueries({ queryKey: [topic] });
        await new Promise((resolve) => setTimeout(resolve, MIN_REFETCH_INTERVAL_MS));
      }
      refetchingTopics.delete(topic);
    }

    const unsubscribe = changes.subscribe(refetchTopic);
    return () => {
      unsubscribe();
      staleTopics.clear();
      queryClient.clear();
    };
  }, [changes, queryClient]);

  return queryClient;
}
