import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;
const THUMB_STYLE = { width: 26, height: 26, borderRadius: 13, backgroundColor: 'white' };

/** The drawing of a switch, for a row that is itself the control. */
export function SwitchIndicator({ value }) {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <View className={`h-[30px] w-[50px] rounded-full p-0.5 ${value ? 'bg-accent' : 'bg-slate-500'}`}>
      <Animated.View style={[THUMB_STYLE, positionStyle]} />
    </View>
  );
}

/** An on/off control. `label` is for screen readers. */
export function Switch({ label, value, onChange, disabled }) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      hasHaptics
      onPress={() => onChange(!value)}
      className="min-h-11 justify-center"
    >
      <SwitchIndicator value={value} />
    </Touchable>
  );
}
