import Sun from 'lucide-react-native/icons/sun';
import Volume from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon, Text } from '../../../components';
import { useLayout } from '../../../hooks/useLayout';
import { useServices } from '../../../hooks/useServices';
import { usePlayerUi, usePlayerUiState } from '../PlayerUiContext';
import { usePlayerInsets } from '../usePlayerInsets';
import { useVideoFrame } from '../useVideoFrame';
import { AdjustableView } from './AdjustableView';

const ADJUST_STEP_PERCENT = 10;

function LevelMeter({ kind, label, trackHeight, isDragged }) {
  const { playerWindow } = useServices();
  const level = usePlayerUi().sharedValues[kind];
  const [percent, setPercent] = useState(0);
  useAnimatedReaction(
    () => Math.round(level.get() * 100),
    (nextPercent, previousPercent) => {
      if (nextPercent !== previousPercent) scheduleOnRN(setPercent, nextPercent);
    },
  );
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - level.get()) * trackHeight }],
  }));

  function adjustLevel(direction) {
    const step = direction * ADJUST_STEP_PERCENT;
    const nextLevel = Math.max(0, Math.min(100, Math.round(level.get() * 100) + step)) / 100;
    level.set(nextLevel);
    playerWindow[kind].setLevel(nextLevel);
  }

  const volumeIcon = percent === 0 ? VolumeX : Volume;
  return (
    <AdjustableView
      label={label}
      value={percent}
      maximum={100}
      onAdjust={adjustLevel}
      className={`w-11 items-center gap-2 rounded-full py-3 ${isDragged ? 'bg-black/70' : ''}`}
    >
      <Text variant="caption" isTabular allowFontScaling={false}>
        {isDragged ? percent : ' '}
      </Text>
      <View className="w-1.5 overflow-hidden rounded-full bg-white/35" style={{ height: trackHeight }}>
        <Animated.View style={[{ flex: 1, backgroundColor: 'white' }, fillStyle]} />
      </View>
      <Icon icon={kind === 'brightness' ? Sun : volumeIcon} size={19} />
    </AdjustableView>
  );
}

/** The brightness and volume meters: both when `isPinned`, else only the one being dragged. */
export function LevelMeters({ isPinned }) {
  const dragKind = usePlayerUiState((state) => state.dragKind);
  const { isTablet } = useLayout();
  const { side } = usePlayerInsets();
  const { top, height } = useVideoFrame();

  function renderMeter(kind, label) {
    if (!isPinned && dragKind !== kind) return <View />;
    return (
      <LevelMeter kind={kind} label={label} trackHeight={isTablet ? 168 : 96} isDragged={dragKind === kind} />
    );
  }

  return (
    <View
      pointerEvents="none"
      className="absolute flex-row items-center justify-between pb-10"
      style={{ top, height, left: side, right: side }}
    >
      {renderMeter('brightness', 'Brightness')}
      {renderMeter('volume', 'Volume')}
    </View>
  );
}
