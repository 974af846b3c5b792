import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { ListGroup } from '../../components';
import { SubtitleStyleControls } from '../../components/SubtitleStyleControls';
import { SubtitleText } from '../../components/SubtitleText';

const SKY_COLORS = ['#2A2560', '#8E4C8A', '#F2A36B'];
const PREVIEW_STYLE = { minHeight: 132, alignItems: 'center', justifyContent: 'flex-end', padding: 14 };

function SunriseScene() {
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 360 132" preserveAspectRatio="xMidYMid slice">
        <Circle cx={236} cy={66} r={24} fill="#FFE9C2" />
        <Path d="M0 74 58 44l54 30 44-16 70 26 62-22 72 20v50H0z" fill="#74467F" />
        <Path d="M0 96q70-22 150-6t210-8v50H0z" fill="#4A3373" />
      </Svg>
    </View>
  );
}

/** Subtitle size and background, with a live preview. */
export function SubtitleStyleSection() {
  return (
    <ListGroup
      title="Subtitle style"
      footer="Applies to subtitle files. Subtitles inside a video keep their own style."
    >
      <View>
        <LinearGradient colors={SKY_COLORS} style={PREVIEW_STYLE}>
          <SunriseScene />
          <SubtitleText text="We cross the line at sunrise." baseFontSize={16} />
        </LinearGradient>
        <View className="p-3.5">
          <SubtitleStyleControls />
        </View>
      </View>
    </ListGroup>
  );
}
