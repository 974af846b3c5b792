import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { useTheme, withAlpha } from '../theme';
import { Artwork } from './Artwork';

const PARALLAX_RATIO = 0.4;
const FADE_OPACITIES = [0, 0.08, 0.32, 0.66, 0.88, 0.97, 1];

/**
 * A title's wide artwork behind the top of a screen. It fades into the page over the last
 * `fadeHeight` points and the first `fadeWidth`, and lags behind `scrollY` if that is passed.
 */
export function Backdrop({ title, width, height, fadeHeight, fadeWidth, scrollY }) {
  const { colors } = useTheme();
  const parallaxRatio = useReducedMotion() ? 0 : PARALLAX_RATIO;
  const parallaxStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, scrollY?.value ?? 0) * parallaxRatio }],
  }));
  const fadeColors = FADE_OPACITIES.map((opacity) => withAlpha(colors.background, opacity));
  return (
    <View pointerEvents="none" className="absolute right-0 top-0" style={{ width, height }}>
      <View className="overflow-hidden" style={StyleSheet.absoluteFill}>
        <Animated.View style={parallaxStyle}>
          <Artwork
            uri={title.backdropUri ?? title.frameUri ?? title.posterUri}
            name={title.name}
            hasName={false}
            width={width}
            height={height}
            radius={0}
          />
        </Animated.View>
      </View>
      <LinearGradient
        colors={fadeColors}
        style={{ position: 'absolute', left: 0, right: 0, bottom: -1, height: fadeHeight }}
      />
      {fadeWidth ? (
        <LinearGradient
          colors={fadeColors}
          start={{ x: 1, y: 0 }}
          end={{ x: 0, y: 0 }}
          style={{ position: 'absolute', left: -1, top: 0, bottom: 0, width: fadeWidth }}
        />
      ) : null}
    </View>
  );
}
