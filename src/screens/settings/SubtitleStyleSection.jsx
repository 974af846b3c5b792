import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { ListGroup } from '../../components';
import { SubtitleStyleControls } from '../../components/SubtitleStyleControls';
import { SubtitleText } from '../../components/SubtitleText';

const SUNSET_COLORS = ['#1E1B4B', '#6D28D9', '#BE185D', '#C2410C'];
const PREVIEW_STYLE = { minHeight: 132, alignItems: 'center', justifyContent: 'flex-end', padding: 14 };

/** Subtitle size and background, with a live preview. */
export function SubtitleStyleSection() {
  return (
    <ListGroup
      title="Subtitle style"
      footer="Applies to subtitle files. Subtitles inside a video keep their own style."
    >
      <View>
        <LinearGradient colors={SUNSET_COLORS} style={PREVIEW_STYLE}>
          <SubtitleText text="We cross the line at sunrise." baseFontSize={16} />
        </LinearGradient>
        <View className="p-3.5">
          <SubtitleStyleControls />
        </View>
      </View>
    </ListGroup>
  );
}
