import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';

import { formatClock } from '../../../domain/format';
import { clampPosition } from '../../../domain/playback/timeline';
import { usePlayback } from '../../../hooks/usePlayback';
import { useServices } from '../../../hooks/useServices';
import { useScrub } from '../gestures/useScrub';
import { usePlayerUi } from '../PlayerUiContext';
import { AdjustableView } from './AdjustableView';
import { ScrubPreview } from './ScrubPreview';
import { SeekBarTrack } from './SeekBarTrack';

function useSeekBarGesture(width, durationSec) {
  const { updateScrub, finishScrub } = useScrub();
  const isEnabled = width > 0 && durationSec > 0;
  const scrubTo = ({ x }) => {
    'worklet';
    updateScrub(clampPosition((x / width) * durationSec, durationSec));
  };
  const drag = Gesture.Pan()
    .enabled(isEnabled)
    .minDistance(2)
    .onStart(scrubTo)
    .onUpdate(scrubTo)
    .onEnd((_event, isCompleted) => finishScrub(isCompleted));
  const tap = Gesture.Tap()
    .enabled(isEnabled)
    .onEnd((event, isCompleted) => {
      scrubTo(event);
      finishScrub(isCompleted);
    });
  return Gesture.Race(drag, tap);
}

/** The part that follows the position for screen readers, which adjust it by the seek step. */
function PositionSlider({ durationSec, children }) {
  const { playback, settings } = useServices();
  const positionSec = usePlayback((state) => Math.floor(state.positionSec));

  return (
    <AdjustableView
      label="Position"
      value={positionSec}
      maximum={durationSec}
      valueText={`${formatClock(positionSec)} of ${formatClock(durationSec)}`}
      onAdjust={(direction) => playback.seekBy(direction * settings.store.getState().seekStepSec)}
    >
      {children}
    </AdjustableView>
  );
}

/** The seek bar, with a gap at each chapter and a preview above the thumb while scrubbing. */
export function SeekBar() {
  const { positionSec, scrubSec } = usePlayerUi().sharedValues;
  const durationSec = usePlayback((state) => state.durationSec);
  const [width, setWidth] = useState(0);
  const gesture = useSeekBarGesture(width, durationSec);
  const thumbX = useDerivedValue(() =>
    durationSec > 0 ? Math.min(1, (scrubSec.get() ?? positionSec.get()) / durationSec) * width : 0,
  );

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} className="z-10">
      <PositionSlider durationSec={durationSec}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} className="h-11 justify-center">
            <SeekBarTrack thumbX={thumbX} width={width} durationSec={durationSec} />
          </View>
        </GestureDetector>
      </PositionSlider>
      <ScrubPreview thumbX={thumbX} barWidth={width} />
    </View>
  );
}
