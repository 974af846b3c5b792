import Volume1 from 'lucide-react-native/icons/volume-1';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../../components';
import { useCast } from '../../../hooks/useCast';
import { useTheme } from '../../../theme';
import { useSendCommand } from '../useCastControls';
import { RemoteSlider } from './RemoteSlider';

const MAX_PERCENT = 100;
/** A TV is loud at 30, so its buttons need small steps. */
const STEP_PERCENT = 2;

/** The target's volume. Renders nothing until a target that has one reports it. */
export function RemoteVolume() {
  const { colors } = useTheme();
  const volume = useCast(({ capabilities, status }) => (capabilities.canSetVolume ? status.volume : null));
  const sendCommand = useSendCommand();
  const [draggedPercent, setDraggedPercent] = useState(null);
  if (volume === null) return null;

  const percent = Math.round(draggedPercent ?? volume * MAX_PERCENT);
  const setPercent = (nextPercent) =>
    sendCommand({ type: 'setVolume', volume: Math.min(1, Math.max(0, nextPercent / MAX_PERCENT)) });

  return (
    <View className="-mx-2.5 flex-row items-center">
      <IconButton
        icon={Volume1}
        label="Volume down"
        variant="plain"
        onPress={() => setPercent(percent - STEP_PERCENT)}
      />
      <View className="flex-1">
        <RemoteSlider
          label="Volume"
          value={percent}
          valueText={`${percent}%`}
          maximum={MAX_PERCENT}
          step={STEP_PERCENT}
          color={colors.foreground}
          onDrag={setDraggedPercent}
          onCommit={setPercent}
        />
      </View>
      <IconButton
        icon={Volume2}
        label="Volume up"
        variant="plain"
        onPress={() => setPercent(percent + STEP_PERCENT)}
      />
    </View>
  );
}
