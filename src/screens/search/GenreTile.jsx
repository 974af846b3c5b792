import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { Artwork, Text, Touchable } from '../../components';
import { formatCount } from '../../domain/format';

const SCRIM_COLORS = ['rgba(8, 8, 20, 0)', 'rgba(8, 8, 20, 0.55)', 'rgba(8, 8, 20, 0.9)'];

/** Returns the height of a tile that is `width` wide. */
export function getGenreTileHeight(width) {
  return Math.max(96, Math.round(width * 0.6));
}

/** A genre on the backdrop of one of its titles. */
export function GenreTile({ genre, width, onPress }) {
  const countLabel = formatCount(genre.titleCount, 'title');
  return (
    <Touchable aria-label={`${genre.name}, ${countLabel}`} onPress={onPress}>
      <Artwork
        uri={genre.backdropUri}
        name={genre.name}
        hasName={false}
        width={width}
        height={getGenreTileHeight(width)}
        radius={16}
      >
        <LinearGradient colors={SCRIM_COLORS} locations={[0.15, 0.55, 1]} style={StyleSheet.absoluteFill} />
        <View className="flex-1 justify-end px-3 pb-2.5">
          <Text variant="bodyStrong" color="white" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {genre.name}
          </Text>
          <Text variant="caption" color="white" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {countLabel}
          </Text>
        </View>
      </Artwork>
    </Touchable>
  );
}
