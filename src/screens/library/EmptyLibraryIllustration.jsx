import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { Logo } from '../../components';
import { useTheme } from '../../theme';

const VIEW_BOX = { width: 300, height: 190 };

function VerticalGradient({ id, from, to }) {
  return (
    <LinearGradient id={id} x1="0" y1="0" x2="0.3" y2="1">
      <Stop offset="0" stopColor={from} />
      <Stop offset="1" stopColor={to} />
    </LinearGradient>
  );
}

/** Three fanned posters: mountains, the Kinora mark and a sunset. */
export function EmptyLibraryIllustration({ width }) {
  const { colors } = useTheme();
  const height = (width * VIEW_BOX.height) / VIEW_BOX.width;
  return (
    <View aria-hidden className="items-center justify-center">
      <Svg width={width} height={height} viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
        <Defs>
          <VerticalGradient id="daySky" from="#38BDF8" to="#1E40AF" />
          <VerticalGradient id="eveningSky" from="#FDBA74" to="#DB2777" />
          <VerticalGradient id="accent" from={colors.accent} to={colors.accentDeep} />
          <ClipPath id="poster">
            <Rect width="96" height="144" rx="12" />
          </ClipPath>
        </Defs>
        <G transform="translate(6 46) rotate(-13)">
          <G clipPath="url(#poster)">
            <Rect width="96" height="144" fill="url(#daySky)" />
            <Circle cx="28" cy="42" r="12" fill="#E0F2FE" />
            <Path d="M0 100 30 74 56 100 74 86 96 104V144H0Z" fill="#1E3A8A" />
            <Path d="M0 126 40 102 96 132V144H0Z" fill="#172554" />
          </G>
        </G>
        <G transform="translate(200 24) rotate(13)">
          <G clipPath="url(#poster)">
            <Rect width="96" height="144" fill="url(#eveningSky)" />
            <Circle cx="60" cy="80" r="21" fill="#FEF3C7" />
            <Path d="M0 98Q30 86 56 97T96 94V144H0Z" fill="#9D174D" />
            <Path d="M0 122Q30 108 60 119T96 116V144H0Z" fill="#500724" />
          </G>
        </G>
        <Rect x="93" y="4" width="114" height="172" rx="14" fill="url(#accent)" />
      </Svg>
      <View className="absolute pb-2">
        <Logo size={width * 0.18} color="white" />
      </View>
    </View>
  );
}
