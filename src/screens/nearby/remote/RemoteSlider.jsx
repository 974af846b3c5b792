import Slider from '@react-native-community/slider';
import { useRef } from 'react';
import { View } from 'react-native';

import { useTheme, withAlpha } from '../../../theme';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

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

  function adjustValue({ nativeEvent }) {
    const offset = nativeEvent.actionName === 'increment' ? step : -step;
    onCommit(Math.min(maximum, Math.max(0, value + offset)));
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.ceil(Math.max(value, maximum))}
      aria-valuenow={Math.floor(value)}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={adjustValue}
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
    </View>
  );
}
