import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../theme';

/** Fills its parent with the accent, darkening to the right. White text holds its contrast on it. */
export function AccentGradient() {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.accent, colors.accentDeep]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0.6 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
