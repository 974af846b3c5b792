import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { usePlayerUiState } from '../PlayerUiContext';
import { useDragGesture } from './useDragGesture';
import { useHoldGesture } from './useHoldGesture';
import { useTapGesture } from './useTapGesture';

/** Receives the touches that no control takes. Screen readers use the buttons and sliders instead. */
export function GestureLayer() {
  const isLocked = usePlayerUiState((state) => state.isLocked);
  const drag = useDragGesture().enabled(!isLocked);
  const hold = useHoldGesture().enabled(!isLocked);
  const tap = useTapGesture();
  return (
    <GestureDetector gesture={Gesture.Race(drag, hold, tap)}>
      <View aria-hidden collapsable={false} className="absolute inset-0" />
    </GestureDetector>
  );
}
