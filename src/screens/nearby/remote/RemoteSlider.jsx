import Slider from '@react-native-community/slider';
import { useRef } from 'react';
import { View } from 'react-native';

import { useTheme, withAlpha } from '../../../theme';
import { AdjustableView } from '../../player/controls/AdjustableView';

/**
 * A slider from 0 to `maximum` that calls `onCommit` once, on release, since each value is a request
 * to another device. `onDrag` gets the value under the finger, then null.
 */
export function RemoteSlider({ label, value, valueText, maximum, step, color, onDrag, onCommit }) {
  const { colors } = useTheme();
  const isDragging = useRef(false);

  function finishDrag(nextValue) {
    isDragging.current = false;
    onCommit(nextValue);
    onDrag(null);
  }

  const adjustValue = (direction) => onCommit(Math.min(maximum, Math.max(0, value + direction * step)));

  return (
    <AdjustableView
      label={label}
      value={value}
      maximum={maximum}
      valueText={valueText}
      onAdjust={adjustValue}
    >
      <View aria-hidden>
        <Slider
          tapToSeek
          value={value}
          maximumValue={Math.max(1, maximum)}
          disabled={maximum === 0}
          minimumTrackTintColor={color}
          maximumTrackTintColor={withAlpha(colors.foreground, 0.2)}
          thumbTintColor={colors.foreground}
          onSlidingStart={() => (isDragging.current = true)}
          onValueChange={(nextValue) => isDragging.current && onDrag(nextValue)}
          onSlidingComplete={finishDrag}
          style={{ height: 44 }}
        />
      </View>
    </AdjustableView>
  );
}
