import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getNameGradient } from '../theme';
import { Logo } from './Logo';
import { Text } from './Text';

const ASPECT_RATIOS = { poster: 2 / 3, wide: 16 / 9 };
const MIN_NAMED_WIDTH = 80;
/** Font size times letters per line, over the width: a word set at that size fills a line. */
const FULL_WORD_WIDTH_RATIO = 1.45;

function Placeholder({ name, caption, width, height, hasName }) {
  const shortSide = Math.min(width, height);
  const longestWordLength = Math.max(...name.split(' ').map((word) => word.length));
  const fontSize = Math.max(
    11,
    Math.min(26, shortSide * 0.145, (width * FULL_WORD_WIDTH_RATIO) / longestWordLength),
  );
  return (
    <LinearGradient
      colors={getNameGradient(name)}
      start={{ x: 0.1, y: 0 }}
      end={{ x: 0.9, y: 1 }}
      style={StyleSheet.absoluteFill}
    >
      <View
        className="absolute opacity-10"
        style={{ top: -shortSide * 0.1, right: -shortSide * 0.2, transform: [{ rotate: '14deg' }] }}
      >
        <Logo size={shortSide * 1.1} color="white" />
      </View>
      {hasName && width >= MIN_NAMED_WIDTH ? (
        <View
          className="flex-1 justify-end gap-1"
          style={{ padding: shortSide * 0.09, paddingBottom: shortSide * 0.16 }}
        >
          <Text
            variant="title"
            color="white"
            numberOfLines={width < height ? 4 : 2}
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * 1.18 }}
          >
            {name}
          </Text>
          {caption ? (
            <Text variant="caption" color="white" numberOfLines={1} allowFontScaling={false}>
              {caption}
            </Text>
          ) : null}
        </View>
      ) : null}
    </LinearGradient>
  );
}

/**
 * A decorative poster or still. Without a loadable `uri` it draws a gradient derived from `name`,
 * with the name on it unless `hasName` is false. `children` are drawn over it.
 * @param {{ uri?: string|null, name: string, caption?: string, shape?: 'poster'|'wide', width: number, height?: number, radius?: number, hasName?: boolean, imageStyle?: object, children?: import('react').ReactNode }} props
 */
export function Artwork({
  uri,
  name,
  caption,
  shape = 'poster',
  width,
  height = Math.round(width / ASPECT_RATIOS[shape]),
  radius = width < MIN_NAMED_WIDTH ? 8 : 12,
  hasName = true,
  imageStyle,
  children,
}) {
  const [failedUri, setFailedUri] = useState(null);
  return (
    <View className="overflow-hidden bg-raised" style={{ width, height, borderRadius: radius }}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {uri && uri !== failedUri ? (
          <Image
            source={uri}
            alt=""
            accessibilityLabel=""
            recyclingKey={String(uri)}
            contentFit="cover"
            transition={150}
            onError={() => setFailedUri(uri)}
            style={[StyleSheet.absoluteFill, imageStyle]}
          />
        ) : (
          <Placeholder name={name} caption={caption} width={width} height={height} hasName={hasName} />
        )}
        {radius > 0 ? (
          <View className="absolute inset-0 border border-white/10" style={{ borderRadius: radius }} />
        ) : null}
      </View>
      {children}
    </View>
  );
}
