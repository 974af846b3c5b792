import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { createTapInterpreter } from '../../../domain/playback/createTapInterpreter';
import { getSeekDirection } from '../../../domain/playback/gestures';
import { useLayout } from '../../../hooks/useLayout';
import { useServices } from '../../../hooks/useServices';
import { usePlayerUi } from '../PlayerUiContext';

const MAX_TAP_DISTANCE_PT = 12;

function toggleControls(store) {
  store.setState((state) => ({ areControlsRequested: !state.areControlsRequested }));
}

/** Returns the gesture that toggles the controls on a tap, and seeks or pauses on a double tap. */
export function useTapGesture() {
  const { playback, settings } = useServices();
  const { store } = usePlayerUi();
  const { width } = useLayout();

  const interpreter = useMemo(
    () =>
      createTapInterpreter({
        onSingleTap: () => toggleControls(store),
        onCenterDoubleTap: playback.togglePlayback,
        onSeek(direction, stepCount) {
          const stepSec = direction * settings.store.getState().seekStepSec;
          playback.seekBy(stepSec);
          store.setState({ seekOffsetSec: stepSec * stepCount });
        },
        onSeekEnd: () => store.setState({ seekOffsetSec: null }),
      }),
    [playback, settings, store],
  );
  useEffect(() => interpreter.cancel, [interpreter]);

  function handleTap(x) {
    if (store.getState().isLocked) toggleControls(store);
    else interpreter.registerTap(getSeekDirection(x, width));
  }

  return Gesture.Tap()
    .withTestId('player-tap')
    .maxDistance(MAX_TAP_DISTANCE_PT)
    .onEnd(({ absoluteX }, isCompleted) => {
      if (isCompleted) scheduleOnRN(handleTap, absoluteX);
    });
}
