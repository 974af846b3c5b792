import { View } from 'react-native';

import { Text } from '../../../components';
import { formatClock } from '../../../domain/format';
import { usePlayback } from '../../../hooks/usePlayback';
import { useServices } from '../../../hooks/useServices';
import { formatEndTime } from '../formatEndTime';
import { usePlayerUiState } from '../PlayerUiContext';
import { MAX_CONTROL_FONT_SCALE } from './PillButton';

const TEXT_PROPS = { isTabular: true, numberOfLines: 1, maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE };
const SECONDARY_COLOR = '#E4E4EE';

/** Elapsed time, remaining time and the time of day at which the file ends: `isStacked`, or spread over one line. */
export function TimeDisplay({ isStacked }) {
  const playedSec = usePlayback((state) => Math.floor(state.positionSec));
  const positionSec = usePlayerUiState((state) => state.scrubSec) ?? playedSec;
  const durationSec = usePlayback((state) => Math.floor(state.durationSec));
  const speed = usePlayback((state) => state.speed);
  const { clock } = useServices();

  const elapsed = formatClock(positionSec);
  const remaining = durationSec > 0 ? `−${formatClock(durationSec - positionSec)}` : '–:––';
  const endTime =
    durationSec > positionSec ? formatEndTime({ positionSec, durationSec, speed }, clock.now()) : ' ';

  if (isStacked) {
    return (
      <View pointerEvents="none">
        <Text variant="label" {...TEXT_PROPS}>
          {elapsed}
          <Text variant="secondary" color={SECONDARY_COLOR} {...TEXT_PROPS}>{` / ${remaining}`}</Text>
        </Text>
        <Text variant="caption" color={SECONDARY_COLOR} {...TEXT_PROPS}>
          {endTime}
        </Text>
      </View>
    );
  }
  return (
    <View pointerEvents="none" className="flex-row items-center gap-2">
      <Text variant="caption" className="grow" {...TEXT_PROPS}>
        {elapsed}
      </Text>
      <Text variant="caption" color={SECONDARY_COLOR} className="shrink" {...TEXT_PROPS}>
        {endTime}
      </Text>
      <Text variant="caption" className="grow text-right" {...TEXT_PROPS}>
        {remaining}
      </Text>
    </View>
  );
}
