import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { usePlayback } from '../../hooks/usePlayback';
import { getNameGradient } from '../../theme';

const SHADE_COLORS = [
  'rgba(0, 0, 0, 0.88)',
  'rgba(0, 0, 0, 0.6)',
  'rgba(0, 0, 0, 0.68)',
  'rgba(0, 0, 0, 0.94)',
];

/** Fills the window behind the video: black in landscape, and a blurred still in portrait and after an error. */
export function PlayerBackdrop() {
  const { isLandscape } = useLayout();
  const playable = usePlayback((state) => state.playable);
  const hasError = usePlayback((state) => state.status === 'error');
  return (
    <View aria-hidden className="absolute inset-0 bg-black">
      {playable && (hasError || !isLandscape) ? (
        <>
          <LinearGradient colors={getNameGradient(playable.name)} style={StyleSheet.absoluteFill} />
          {playable.artworkUri ? (
            <Image
              source={playable.artworkUri}
              alt=""
              accessibilityLabel=""
              blurRadius={50}
              contentFit="cover"
              style={[StyleSheet.absoluteFill, { transform: [{ scale: 1.4 }] }]}
            />
          ) : null}
          <LinearGradient colors={SHADE_COLORS} style={StyleSheet.absoluteFill} />
        </>
      ) : null}
    </View>
  );
}
