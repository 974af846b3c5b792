import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from './useServices';

/**
 * Starts the services' background work once `isEnabled`, in the first frame in which no library query is fetching.
 * All statements share one connection, so an earlier scan or sync would delay the first screen.
 */
export function useBackgroundStart(isEnabled) {
  const services = useServices();
  const queryClient = useQueryClient();
  useEffect(() => {
    if (!isEnabled) return undefined;
    let frameId = requestAnimationFrame(startIfIdle);

    function startIfIdle() {
      if (queryClient.isFetching({ queryKey: ['library'] }) > 0) frameId = requestAnimationFrame(startIfIdle);
      else services.start();
    }

    return () => cancelAnimationFrame(frameId);
  }, [isEnabled, queryClient, services]);
}
