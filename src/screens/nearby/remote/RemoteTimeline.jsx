import { useState } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components';
import { formatClock } from '../../../domain/format';
import { useCast } from '../../../hooks/useCast';
import { useLayout } from '../../../hooks/useLayout';
import { useServices } from '../../../hooks/useServices';
import { useSettings } from '../../../hooks/useSettings';
import { useTheme } from '../../../theme';
import { formatEndTime } from '../../player/formatEndTime';
import { useCastAction } from '../useCastControls';
import { RemoteSlider } from './RemoteSlider';

/** The seek bar, with the elapsed time, the end time and the remaining time. */
export function RemoteTimeline() {
  const { casting, clock } = useServices();
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();
  const status = useCast((cast) => cast.status);
  const seekStepSec = useSettings((settings) => settings.seekStepSec);
  const seek = useCastAction(casting.seekTo);
  const [draggedSec, setDraggedSec] = useState(null);
  if (!status) return null;

  const positionSec = draggedSec ?? status.positionSec;
  const durationSec = status.durationSec ?? 0;
  return (
    <View>
      <RemoteSlider
        label="Position"
        value={positionSec}
        valueText={`${formatClock(positionSec)} of ${formatClock(durationSec)}`}
        maximum={durationSec}
        step={seekStepSec}
        color={colors.accentText}
        onDrag={setDraggedSec}
        onCommit={seek.run}
      />
      <View className="-mt-1.5 flex-row flex-wrap justify-between gap-x-2">
        <Text variant="caption" isTabular className="min-w-14">
          {formatClock(positionSec)}
        </Text>
        {durationSec > 0 ? (
          <>
            {hasLargeText ? null : (
              <Text variant="caption" color="muted" isTabular>
                {formatEndTime({ positionSec, durationSec, speed: status.speed }, clock.now())}
              </Text>
            )}
            <Text variant="caption" color="muted" isTabular className="min-w-14 text-right">
              −{formatClock(durationSec - positionSec)}
            </Text>
          </>
        ) : null}
      </View>
    </View>
  );
}
