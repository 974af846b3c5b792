import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useLayout } from '../hooks/useLayout';
import { useScreenInsets } from '../hooks/useScreenInsets';
import { useTheme } from '../theme';
import { BlurBackground } from './BlurBackground';

const SHADE_COLORS = ['rgba(0, 0, 0, 0.55)', 'rgba(0, 0, 0, 0)'];
const SHADE_STYLE = { position: 'absolute', top: 0, left: 0, right: 0, bottom: -24 };

/** A header row over a Backdrop. While `isSolid` it is a blurred bar. */
export function FloatingHeader({ isSolid, children }) {
  const insets = useScreenInsets();
  const { pageInset, hasRail } = useLayout();
  const { scheme } = useTheme();
  // Beside a rail the status bar follows the theme, and its dark icons need no shade.
  const hasShade = !isSolid && (!hasRail || scheme === 'dark');
  const isFocused = useIsFocused();
  const barStyle = useAnimatedStyle(() => ({ opacity: withTiming(isSolid ? 1 : 0, { duration: 180 }) }));
  return (
    <View
      pointerEvents={isSolid ? 'auto' : 'box-none'}
      className="absolute inset-x-0 top-0 z-10 flex-row items-center gap-2 pb-2"
      style={{ paddingTop: insets.top + 8, paddingHorizontal: pageInset }}
    >
      {isFocused && !isSolid && !hasRail ? <StatusBar style="light" /> : null}
      {hasShade ? <LinearGradient pointerEvents="none" colors={SHADE_COLORS} style={SHADE_STYLE} /> : null}
      <Animated.View pointerEvents="none" style={[StyleSheet.absoluteFill, barStyle]}>
        <BlurBackground />
        <View className="absolute inset-x-0 bottom-0 h-px bg-border" />
      </Animated.View>
      {children}
    </View>
  );
}
