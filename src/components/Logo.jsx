import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../theme';
import { Text } from './Text';

const FILM_STRIP_PATH =
  'M4 2h2a2 2 0 0 1 2 2v16a2 2 0 0 1-2 2H4a2 2 0 0 1-2-2V4a2 2 0 0 1 2-2Zm.5 3a.5.5 0 0 0-.5.5v1a.5.5 0 0 0 .5.5h1a.5.5 0 0 0 .5-.5v-1a.5.5 0 0 0-.5-.5Zm0 4a.5.5 0 0 0-.5.5v1a.5.5 0 0 0 .5.5h1a.5.5 0 0 0 .5-.5v-1a.5.5 0 0 0-.5-.5Zm0 4a.5.5 0 0 0-.5.5v1a.5.5 0 0 0 .5.5h1a.5.5 0 0 0 .5-.5v-1a.5.5 0 0 0-.5-.5Zm0 4a.5.5 0 0 0-.5.5v1a.5.5 0 0 0 .5.5h1a.5.5 0 0 0 .5-.5v-1a.5.5 0 0 0-.5-.5Z';
const PETALS_PATH =
  'M9.5 11.25A9.25 9.25 0 0 1 18.75 2H21a1 1 0 0 1 1 1 8.25 8.25 0 0 1-8.25 8.25ZM9.5 12.75A9.25 9.25 0 0 0 18.75 22H21a1 1 0 0 0 1-1 8.25 8.25 0 0 0-8.25-8.25Z';

/** The Kinora mark, followed by the name if `hasName`. */
export function Logo({ size = 28, color = 'accentText', hasName }) {
  const fill = useTheme().resolveColor(color);
  return (
    <View className="flex-row items-center gap-2">
      <View aria-hidden>
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path d={FILM_STRIP_PATH} fill={fill} fillRule="evenodd" />
          <Path d={PETALS_PATH} fill={fill} />
        </Svg>
      </View>
      {hasName ? (
        <Text variant="title" maxFontSizeMultiplier={1.2}>
          Kinora
        </Text>
      ) : null}
    </View>
  );
}
