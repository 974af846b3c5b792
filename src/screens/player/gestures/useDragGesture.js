import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { classifyDrag, getDraggedLevel, getScrubPosition } from '../../../domain/playback/gestures';
import { useLayout } from '../../../hooks/useLayout';
import { usePlayback } from '../../../hooks/usePlayback';
import { useServices } from '../../../hooks/useServices';
import { usePlayerUi } from '../PlayerUiContext';
import { useScrub } from './useScrub';

const MIN_DRAG_DISTANCE_PT = 12;

/** Returns the gesture that scrubs horizontally, and sets brightness (left) or volume (right) vertically. */
export function useDragGesture() {
  const { playerWindow } = useServices();
  const { store, sharedValues } = usePlayerUi();
  const { updateScrub, finishScrub } = useScrub();
  const { width, height } = useLayout();
  const insets = useSafeAreaInsets();
  const durationSec = usePlayback((state) => state.durationSec);
  const drag = useSharedValue(null);

  const showDrag = (dragKind) => store.setState({ dragKind });
  const applyLevel = (kind, level) => playerWindow[kind].setLevel(level);

  // Distances come from absolute positions, because Android resets the translation when a pan activates.
  return Gesture.Pan()
    .withTestId('player-drag')
    .maxPointers(1)
    .minDistance(MIN_DRAG_DISTANCE_PT)
    .onBegin(({ absoluteX, absoluteY }) => {
      drag.set({ startX: absoluteX, startY: absoluteY, kind: null, startValue: 0 });
    })
    .onStart(({ absoluteX, absoluteY }) => {
      const { startX, startY } = drag.get();
      const movement = { startX, startY, deltaX: absoluteX - startX, deltaY: absoluteY - startY };
      const kind = classifyDrag(movement, { width, height, insets });
      if (kind === null || (kind === 'scrub' && durationSec === 0)) return;
      const startValue = sharedValues[kind === 'scrub' ? 'positionSec' : kind].get();
      drag.set({ startX, startY, kind, startValue });
      if (kind !== 'scrub') scheduleOnRN(showDrag, kind);
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      const { startX, startY, kind, startValue } = drag.get();
      if (kind === 'scrub') {
        updateScrub(
          getScrubPosition({ startSec: startValue, deltaX: absoluteX - startX, width, durationSec }),
        );
      } else if (kind !== null) {
        const draggedLevel = getDraggedLevel({ startLevel: startValue, deltaY: absoluteY - startY, height });
        const level = Math.round(draggedLevel * 100) / 100;
        if (level !== sharedValues[kind].get()) scheduleOnRN(applyLevel, kind, level);
        sharedValues[kind].set(level);
      }
    })
    .onEnd((_event, isCompleted) => {
      const { kind } = drag.get();
      if (kind === 'scrub') finishScrub(isCompleted);
      else if (kind !== null) scheduleOnRN(showDrag, null);
    });
}
