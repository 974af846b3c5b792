import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View } from 'react-native';

import { useTheme, withAlpha } from '../theme';

// BlurView only tints on Android, so a nearly opaque fill keeps labels readable there.
const FILL_OPACITY = Platform.OS === 'android' ? 0.97 : 0.82;

/** Fills its parent with the frosted background of a bar. */
export function BlurBackground() {
  const { scheme, colors } = useTheme();
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <BlurView tint={scheme} intensity={80} style={StyleSheet.absoluteFill} />
      <View className="flex-1" style={{ backgroundColor: withAlpha(colors.background, FILL_OPACITY) }} />
    </View>
  );
}
