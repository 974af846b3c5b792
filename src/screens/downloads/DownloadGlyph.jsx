import ArrowDown from 'lucide-react-native/icons/arrow-down';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import Pause from 'lucide-react-native/icons/pause';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from '../../components';
import { useTheme, withAlpha } from '../../theme';

const SIZE = 22;
const STROKE_WIDTH = 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH };

/** The icon of a status of `useFileDownloads`: an arrow, a ring that fills, then a solid disc. */
export function DownloadGlyph({ status, progress, idleColor = 'foreground' }) {
  const { colors } = useTheme();
  if (status === 'none') return <Icon icon={Download} size={SIZE} color={idleColor} />;
  if (status === 'failed') return <Icon icon={CircleAlert} size={SIZE} color="danger" />;

  const isDone = status === 'done';
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: SIZE, height: SIZE }}>
      <View className="absolute" style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={withAlpha(colors.foreground, 0.2)} fill="none" />
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.accentText}
            fill={isDone ? colors.accentText : 'none'}
            strokeDasharray={[CIRCUMFERENCE * progress, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <Icon
        icon={status === 'paused' ? Pause : ArrowDown}
        size={12}
        strokeWidth={3}
        color={isDone ? 'background' : 'accentText'}
      />
    </View>
  );
}
