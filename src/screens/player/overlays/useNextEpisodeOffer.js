import { getCountdownSec } from '../../../domain/playback/timeline';
import { usePlayback } from '../../../hooks/usePlayback';
import { useSettings } from '../../../hooks/useSettings';

function selectRemainingSec(state) {
  // The next part of a movie follows without being offered.
  if (!state.nextPlayable || state.nextPlayable.isContinuation) return null;
  if (state.status === 'ended') return 0;
  return state.status === 'ready' && !state.isNextCancelled ? getCountdownSec(state) : null;
}

/**
 * Returns the offer of the next episode during the last 10 s and after the end, else null.
 * `countdownSec` is null when the episode will not start by itself.
 */
export function useNextEpisodeOffer() {
  const episode = usePlayback((state) => state.nextPlayable);
  const remainingSec = usePlayback(selectRemainingSec);
  const hasEnded = usePlayback((state) => state.status === 'ended');
  const isAutoplayOn = useSettings((settings) => settings.autoplayNext);
  if (remainingSec === null) return null;
  return { episode, countdownSec: isAutoplayOn && !hasEnded ? remainingSec : null, canCancel: !hasEnded };
}
