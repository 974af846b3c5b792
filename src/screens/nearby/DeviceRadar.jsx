import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import { Icon, Logo } from '../../components';
import { useTheme, withAlpha } from '../../theme';
import { FORM_FACTOR_STYLES } from './wording';

const WIDTH = 288;
const HEIGHT = 160;
const MARKER_SIZE = 40;
const PULSE_DURATION_MS = 2200;
const RING_RADII = [90, 132];

/** Where each device sits, as a ring's radius and an angle in degrees. */
const MARKER_POSITIONS = [
  [90, -32],
  [90, 164],
  [132, 20],
  [132, 203],
  [90, 38],
  [132, 158],
];

function getCenteredStyle(size, x = 0, y = 0) {
  const origin = { left: (WIDTH - size) / 2 + x, top: (HEIGHT - size) / 2 + y };
  return { position: 'absolute', ...origin, width: size, height: size, borderRadius: size / 2 };
}

function Rings({ color }) {
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <Defs>
        <LinearGradient id="ring" gradientUnits="userSpaceOnUse" x1={0} y1={0} x2={0} y2={HEIGHT}>
          <Stop offset={0} stopColor={color} stopOpacity={0} />
          <Stop offset={0.5} stopColor={color} stopOpacity={0.35} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {RING_RADII.map((radius) => (
        <Circle key={radius} cx={WIDTH / 2} cy={HEIGHT / 2} r={radius} stroke="url(#ring)" fill="none" />
      ))}
    </Svg>
  );
}

function Pulse({ color }) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withRepeat(withTiming(1, { duration: PULSE_DURATION_MS, easing: Easing.out(Easing.quad) }), -1),
    );
    return () => cancelAnimation(progress);
  }, [progress]);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.4 * (1 - progress.value),
    transform: [{ scale: 0.35 + 0.65 * progress.value }],
  }));
  return <Animated.View style={[getCenteredStyle(HEIGHT), { backgroundColor: color }, pulseStyle]} />;
}

function DeviceMarker({ device, position: [radius, degrees], isActive }) {
  const { colors } = useTheme();
  const { icon, tint } = FORM_FACTOR_STYLES[device.formFactor];
  const radians = (degrees * Math.PI) / 180;
  return (
    <View
      className="items-center justify-center border bg-raised"
      style={[
        getCenteredStyle(MARKER_SIZE, radius * Math.cos(radians), radius * Math.sin(radians)),
        { borderColor: isActive ? colors.accentText : colors.border },
      ]}
    >
      <Icon icon={icon} color={tint} size={18} />
    </View>
  );
}

/** A decorative map of the devices around this one. It pulses while `isSearching`. */
export function DeviceRadar({ devices, isSearching, activeDeviceId }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden className="self-center" style={{ width: WIDTH, height: HEIGHT }}>
      <Rings color={colors.accentText} />
      {isSearching && !isMotionReduced ? <Pulse color={colors.accentText} /> : null}
      <View className="border border-accent-text/30 bg-accent-text/10" style={getCenteredStyle(100)} />
      <View
        className="items-center justify-center bg-accent"
        style={[getCenteredStyle(54), { boxShadow: `0 0 28px ${withAlpha(colors.accent, 0.7)}` }]}
      >
        <Logo size={24} color="white" />
      </View>
      {devices.slice(0, MARKER_POSITIONS.length).map((device, index) => (
        <DeviceMarker
          key={device.id}
          device={device}
          position={MARKER_POSITIONS[index]}
          isActive={device.id === activeDeviceId}
        />
      ))}
    </View>
  );
}
