import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { useScanProgress } from '../../hooks/useSources';
import { describeScanProgress, describeSourceStatus } from './sourceWording';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns `{ text, tone, progress }`: the source's status line, kept current, and its running scan if any. */
export function useSourceStatus(source) {
  const { clock } = useServices();
  const progress = useScanProgress(source.id);
  const [nowMs, setNowMs] = useState(clock.now);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);

  return progress ? { text: describeScanProgress(progress), progress } : describeSourceStatus(source, nowMs);
}
