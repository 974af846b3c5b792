import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useLayout } from '../hooks/useLayout';
import { useScreenInsets } from '../hooks/useScreenInsets';
import { BlurBackground } from './BlurBackground';

/** A header row over a Backdrop. While `isSolid` it is a blurred bar. */
export function FloatingHeader({ isSolid, children }) {
  const insets = useScreenInsets();
  const { pageInset, hasRail } = useLayout();
  const isFocused = useIsFocused();
  const barStyle = useAnimatedStyle(() => ({ opacity: withTiming(isSolid ? 1 : 0, { duration: 180 }) }));
  return (
    <View
      pointerEvents={isSolid ? 'auto' : 'box-none'}
      className="absolute inset-x-0 top-0 z-10 flex-row items-center gap-2 pb-2"
      style={{ paddingTop: insets.top + 8, paddingHorizontal: pageInset }}
    >
      {isFocused && !isSolid && !hasRail ? <StatusBar style="light" /> : null}
      <Animated.View pointerEvents="none" style={[StyleSheet.absoluteFill, barStyle]}>
        <BlurBackground />
        <View className="absolute inset-x-0 bottom-0 h-px bg-border" />
      </Animated.View>
      {children}
    </View>
  );
}
