import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { getNameGradient, useTheme, withAlpha } from '../../theme';

/** Tints the top of a screen with the colours of a poster, faintly enough to keep text readable. */
export function ArtworkGlow({ uri, name }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-x-0 top-0 h-3/5 overflow-hidden">
      {uri ? (
        <Image
          source={uri}
          alt=""
          accessibilityLabel=""
          blurRadius={60}
          contentFit="cover"
          style={[StyleSheet.absoluteFill, { transform: [{ scale: 1.4 }] }]}
        />
      ) : (
        <LinearGradient colors={getNameGradient(name)} style={StyleSheet.absoluteFill} />
      )}
      <LinearGradient
        colors={[withAlpha(colors.background, 0.68), colors.background]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
