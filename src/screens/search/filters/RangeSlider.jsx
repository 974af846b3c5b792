import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

const TARGET_SIZE = 44;
const THUMB_SIZE = 24;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const clamp = (value, min, max) => Math.min(Math.max(value, min), max);

/** A thumb at a bound sets no limit, so that a saved "2015 and up" includes later years too. */
function toRange({ min, max }, bounds) {
  const range = { ...(min > bounds.min && { min }), ...(max < bounds.max && { max }) };
  return Object.keys(range).length > 0 ? range : undefined;
}

function Thumb({ label, value, min, max, step, offset, pointsPerUnit, isOnTop, onChange }) {
  const startValue = useSharedValue(value);

  function moveTo(target) {
    const nextValue = clamp(Math.round(target / step) * step, min, max);
    if (nextValue === value) return;
    selectionAsync();
    onChange(nextValue);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-2, 2])
    .onBegin(() => startValue.set(value))
    .onUpdate(({ translationX }) => moveTo(startValue.get() + translationX / pointsPerUnit));

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        collapsable={false}
        tabIndex={0}
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={String(value)}
        // Native accessibility values are integers, so they count steps.
        aria-valuemin={min / step}
        aria-valuemax={max / step}
        aria-valuenow={Math.round(value / step)}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          moveTo(value + (nativeEvent.actionName === 'increment' ? step : -step))
        }
        className="absolute items-center justify-center"
        style={{ left: offset, width: TARGET_SIZE, height: TARGET_SIZE, zIndex: isOnTop ? 2 : 1 }}
      >
        <View
          className="rounded-full bg-white"
          style={{
            width: THUMB_SIZE,
            height: THUMB_SIZE,
            boxShadow: '0 0 0 1px rgba(0, 0, 0, 0.15), 0 2px 6px rgba(0, 0, 0, 0.3)',
          }}
        />
      </View>
    </GestureDetector>
  );
}

/**
 * Chooses `{ min?, max? }` within `bounds`; undefined is the whole range. Without `maxLabel` it has one thumb.
 * @param {{ minLabel: string, maxLabel?: string, bounds: { min: number, max: number }, step: number, value?: { min?: number, max?: number }, onChange: (value?: object) => void }} props
 */
export function RangeSlider({ minLabel, maxLabel, bounds, step, value, onChange }) {
  const [trackWidth, setTrackWidth] = useState(1);
  const min = clamp(value?.min ?? bounds.min, bounds.min, bounds.max);
  const max = clamp(value?.max ?? bounds.max, bounds.min, bounds.max);
  const pointsPerUnit = trackWidth / (bounds.max - bounds.min);
  const minOffset = (min - bounds.min) * pointsPerUnit;
  const maxOffset = (max - bounds.min) * pointsPerUnit;
  const thumbProps = { step, pointsPerUnit };

  return (
    <View
      className="justify-center"
      style={{ height: TARGET_SIZE, marginHorizontal: (THUMB_SIZE - TARGET_SIZE) / 2 }}
    >
      <View
        className="h-1 rounded-full bg-foreground/15"
        style={{ marginHorizontal: TARGET_SIZE / 2 }}
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
      >
        {value ? (
          <View
            className="h-1 rounded-full bg-accent-text"
            style={{ marginLeft: minOffset, width: maxOffset - minOffset }}
          />
        ) : null}
      </View>
      <Thumb
        {...thumbProps}
        label={minLabel}
        value={min}
        min={bounds.min}
        max={max}
        offset={minOffset}
        // Where the thumbs overlap, the one with room to move is on top.
        isOnTop={minOffset > trackWidth / 2}
        onChange={(nextMin) => onChange(toRange({ min: nextMin, max }, bounds))}
      />
      {maxLabel ? (
        <Thumb
          {...thumbProps}
          label={maxLabel}
          value={max}
          min={min}
          max={bounds.max}
          offset={maxOffset}
          onChange={(nextMax) => onChange(toRange({ min, max: nextMax }, bounds))}
        />
      ) : null}
    </View>
  );
}
