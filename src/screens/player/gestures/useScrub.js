import { useEffect, useMemo } from 'react';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '../../../hooks/useServices';
import { usePlayerUi } from '../PlayerUiContext';

/**
 * Returns the worklets that the seek bar and the swipe gesture scrub with. The thumb follows on the UI thread;
 * the JavaScript thread hears of each whole second, and seeks once, on release.
 */
export function useScrub() {
  const { playback } = useServices();
  const { store, sharedValues } = usePlayerUi();

  // A rotation or an error can unmount a gesture in mid-scrub, and then it never ends.
  useEffect(
    () => () => {
      if (store.getState().dragKind !== 'scrub') return;
      sharedValues.scrubSec.set(null);
      store.setState({ dragKind: null, scrubSec: null });
    },
    [sharedValues, store],
  );

  return useMemo(() => {
    const { scrubSec, positionSec } = sharedValues;
    const showScrub = (wholeSec) =>
      store.setState({ dragKind: 'scrub', scrubSec: wholeSec, areControlsRequested: true });
    const endScrub = (targetSec) => {
      if (targetSec !== null) playback.seekTo(targetSec);
      store.setState({ dragKind: null, scrubSec: null });
    };

    return {
      updateScrub: (targetSec) => {
        'worklet';
        const previousSec = scrubSec.get();
        scrubSec.set(targetSec);
        if (previousSec === null || Math.floor(previousSec) !== Math.floor(targetSec)) {
          scheduleOnRN(showScrub, Math.floor(targetSec));
        }
      },
      finishScrub: (isCommitted) => {
        'worklet';
        const targetSec = isCommitted ? scrubSec.get() : null;
        if (targetSec !== null) positionSec.set(targetSec);
        scrubSec.set(null);
        scheduleOnRN(endScrub, targetSec);
      },
    };
  }, [playback, sharedValues, store]);
}
