import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { Button, IconButton, Text } from '../../../components';
import { useAction } from '../../../hooks/useAction';
import { usePlayback } from '../../../hooks/usePlayback';
import { useServices } from '../../../hooks/useServices';

const DELAY_STEP_SEC = 0.25;

function formatDelay(delaySec) {
  if (delaySec === 0) return '0 s';
  return `${delaySec > 0 ? '+' : '−'}${Math.abs(delaySec)} s`;
}

/** Shifts the selected subtitle file against the picture. */
export function SubtitleDelayStepper() {
  const delaySec = usePlayback((state) => state.subtitleDelaySec);
  const { run: setDelay } = useAction(useServices().playback.setSubtitleDelay);
  return (
    <View className="flex-row flex-wrap items-center gap-1">
      <Text variant="label" className="grow">
        Delay
      </Text>
      {delaySec === 0 ? null : (
        <Button label="Reset" variant="text" size="small" onPress={() => setDelay(0)} />
      )}
      <IconButton
        icon={Minus}
        label="Show subtitles earlier"
        onPress={() => setDelay(delaySec - DELAY_STEP_SEC)}
      />
      <Text variant="bodyStrong" isTabular aria-live="polite" className="min-w-[72px] text-center">
        {formatDelay(delaySec)}
      </Text>
      <IconButton
        icon={Plus}
        label="Show subtitles later"
        onPress={() => setDelay(delaySec + DELAY_STEP_SEC)}
      />
    </View>
  );
}
