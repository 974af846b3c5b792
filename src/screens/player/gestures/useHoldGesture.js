import { selectionAsync } from 'expo-haptics';
import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '../../../hooks/useServices';

const MIN_HOLD_DURATION_MS = 500;

/** Returns the gesture that doubles the speed for as long as a finger is held. */
export function useHoldGesture() {
  const { playback } = useServices();

  function startBoost() {
    if (!playback.store.getState().isPlaying) return;
    selectionAsync();
    playback.setBoosted(true);
  }
  const endBoost = () => playback.setBoosted(false);

  return Gesture.LongPress()
    .withTestId('player-hold')
    .minDuration(MIN_HOLD_DURATION_MS)
    .onStart(() => scheduleOnRN(startBoost))
    .onEnd(() => scheduleOnRN(endBoost));
}
