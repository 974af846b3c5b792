import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../../hooks/useLayout';
import { useTheme, withAlpha } from '../../../theme';

const POSTERS = [
  require('../../../../assets/onboarding/salt-road.jpg'),
  require('../../../../assets/onboarding/northbound.jpg'),
  require('../../../../assets/onboarding/paper-moons.jpg'),
  require('../../../../assets/onboarding/deep-field.jpg'),
  require('../../../../assets/onboarding/tin-harbor.jpg'),
  require('../../../../assets/onboarding/the-long-orbit.jpg'),
  require('../../../../assets/onboarding/fox-and-the-comet.jpg'),
  require('../../../../assets/onboarding/the-glass-orchard.jpg'),
  require('../../../../assets/onboarding/neon-monsoon.jpg'),
];
const POSTER_STYLE = { width: 92, height: 138, borderRadius: 10 };
const GAP = 8;
const ROW_OFFSETS = [0, 5, 1];

/** Tilted rows of posters across the top of the window, fading into the page. */
export function PosterWall({ height }) {
  const { width } = useLayout();
  const { background } = useTheme().colors;
  const columnCount = Math.ceil(width / (POSTER_STYLE.width + GAP)) + 1;
  return (
    <View
      aria-hidden
      className="absolute left-0 right-0 top-0 items-center justify-center overflow-hidden"
      style={{ height }}
    >
      <View style={{ gap: GAP, transform: [{ rotate: '-8deg' }, { translateY: 56 }] }}>
        {ROW_OFFSETS.map((offset) => (
          <View key={offset} className="flex-row" style={{ gap: GAP }}>
            {Array.from({ length: columnCount }, (_, index) => (
              <Image
                key={index}
                accessibilityLabel=""
                source={POSTERS[(offset + index) % POSTERS.length]}
                style={POSTER_STYLE}
              />
            ))}
          </View>
        ))}
      </View>
      <LinearGradient
        colors={[
          withAlpha(background, 0.5),
          withAlpha(background, 0.35),
          withAlpha(background, 0.9),
          background,
        ]}
        locations={[0, 0.4, 0.78, 1]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
