import { View } from 'react-native';

import { useSettings } from '../hooks/useSettings';
import { FONTS } from '../theme';
import { Text } from './Text';

const SIZE_SCALES = { small: 0.82, medium: 1, large: 1.25, huge: 1.55 };
const BACKGROUND_COLORS = { none: 'transparent', translucent: 'rgba(0, 0, 0, 0.68)', solid: 'black' };
const SHADOW_STYLE = {
  textShadowColor: 'black',
  textShadowOffset: { width: 0, height: 1 },
  textShadowRadius: 4,
};

/** A subtitle in the viewer's chosen size and background. `baseFontSize` is the medium size for the picture. */
export function SubtitleText({ text, baseFontSize }) {
  const fontSize = baseFontSize * useSettings((settings) => SIZE_SCALES[settings.subtitleSize]);
  const background = useSettings((settings) => settings.subtitleBackground);
  return (
    <View
      style={{
        backgroundColor: BACKGROUND_COLORS[background],
        borderRadius: fontSize * 0.45,
        paddingHorizontal: fontSize * 0.55,
        paddingVertical: fontSize * 0.18,
      }}
    >
      <Text
        color="white"
        maxFontSizeMultiplier={1.4}
        style={[
          { fontFamily: FONTS.medium, fontSize, lineHeight: fontSize * 1.3, textAlign: 'center' },
          background === 'none' && SHADOW_STYLE,
        ]}
      >
        {text}
      </Text>
    </View>
  );
}
