import FastForward from 'lucide-react-native/icons/fast-forward';
import Rewind from 'lucide-react-native/icons/rewind';
import { View } from 'react-native';

import { Icon, Text } from '../../../components';
import { BOOST_SPEED, formatSpeed } from '../../../domain/playback/speeds';
import { useLayout } from '../../../hooks/useLayout';
import { usePlayback } from '../../../hooks/usePlayback';
import { usePlayerUiState } from '../PlayerUiContext';
import { usePlayerInsets } from '../usePlayerInsets';
import { useVideoFrame } from '../useVideoFrame';

const SEEK_ZONE_WIDTH_RATIO = 0.36;

function SeekFeedback({ offsetSec }) {
  const { width } = useLayout();
  const frame = useVideoFrame();
  const isForward = offsetSec > 0;
  const zoneWidth = width * SEEK_ZONE_WIDTH_RATIO;
  const side = isForward ? 'right' : 'left';
  const diameter = Math.max(frame.height * 1.6, zoneWidth * 2);
  return (
    <View
      className="absolute items-center justify-center overflow-hidden"
      style={{ top: frame.top, height: frame.height, width: zoneWidth, [side]: 0 }}
    >
      <View
        className="absolute rounded-full bg-white/20"
        style={{ width: diameter, height: diameter, [side]: zoneWidth - diameter }}
      />
      <View className="flex-row items-center gap-2 rounded-full bg-black/70 px-4 py-2.5">
        <Icon icon={isForward ? FastForward : Rewind} size={18} isFilled />
        <Text variant="bodyStrong" isTabular>{`${isForward ? '+' : '−'}${Math.abs(offsetSec)} s`}</Text>
      </View>
    </View>
  );
}

function BoostFeedback() {
  const { isLandscape } = useLayout();
  const { top } = usePlayerInsets();
  return (
    <View className="absolute inset-x-0 items-center" style={{ top: isLandscape ? top : top + 56 }}>
      <View className="min-h-11 flex-row items-center gap-2 rounded-full bg-black/70 px-4">
        <Text variant="bodyStrong">{`${formatSpeed(BOOST_SPEED)} speed`}</Text>
        <Icon icon={FastForward} size={18} isFilled />
      </View>
    </View>
  );
}

/** Shows the total of a run of double taps, and the doubled speed of a hold. */
export function GestureFeedback() {
  const seekOffsetSec = usePlayerUiState((state) => state.seekOffsetSec);
  const isBoosted = usePlayback((state) => state.isBoosted);
  return (
    <View pointerEvents="none" className="absolute inset-0">
      {seekOffsetSec === null ? null : <SeekFeedback offsetSec={seekOffsetSec} />}
      {isBoosted ? <BoostFeedback /> : null}
    </View>
  );
}
