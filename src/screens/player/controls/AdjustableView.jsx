import { View } from 'react-native';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * Presents its children to screen readers as one slider from 0 to `maximum`.
 * @param {{ label: string, value: number, maximum: number, valueText?: string, onAdjust: (direction: 1 | -1) => void }} props
 */
export function AdjustableView({ label, value, maximum, valueText, onAdjust, ...viewProps }) {
  return (
    <View
      accessible
      // iOS gives role="slider" no trait, so VoiceOver could not adjust it.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.floor(Math.max(value, maximum))}
      aria-valuenow={Math.floor(value)}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1)}
      {...viewProps}
    />
  );
}
