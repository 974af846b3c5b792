import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { ActivityIndicator, View } from 'react-native';

import { Icon, Touchable } from '../../../components';
import { SeekStepButton } from '../../../components/SeekStepButton';
import { useLayout } from '../../../hooks/useLayout';
import { usePlayback } from '../../../hooks/usePlayback';
import { useServices } from '../../../hooks/useServices';
import { useTheme } from '../../../theme';
import { useIsWaiting } from '../useIsWaiting';
import { GLASS_CLASS_NAME } from './PillButton';

/** Returns the icon and label of the button that toggles playback. */
export function usePlayPauseAppearance() {
  const isPlaying = usePlayback((state) => state.isPlaying);
  const hasEnded = usePlayback((state) => state.status === 'ended');
  if (hasEnded) return { icon: RotateCcw, label: 'Play again', isFilled: false };
  return isPlaying
    ? { icon: Pause, label: 'Pause', isFilled: true }
    : { icon: Play, label: 'Play', isFilled: true };
}

function PlayPauseButton({ size, showsWaiting }) {
  const { playback } = useServices();
  const { colors } = useTheme();
  const { icon, label, isFilled } = usePlayPauseAppearance();
  const isWaiting = useIsWaiting();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isWaiting}
      hasHaptics
      onPress={playback.togglePlayback}
      className="items-center justify-center rounded-full bg-white"
      style={{ width: size, height: size }}
    >
      {isWaiting && showsWaiting ? (
        <ActivityIndicator aria-hidden size="large" color={colors.ink} />
      ) : (
        <Icon
          icon={icon}
          size={size * 0.4}
          color="ink"
          isFilled={isFilled}
          strokeWidth={isFilled ? 1.5 : 2.4}
        />
      )}
    </Touchable>
  );
}

/** Seek back, play or pause, and seek forward. */
export function TransportButtons() {
  const { isTablet, isLandscape } = useLayout();
  const { playback } = useServices();
  const scale = isTablet ? 1.2 : 1;
  const seekButtonProps = { size: 56 * scale, className: GLASS_CLASS_NAME, onSeek: playback.seekBy };
  return (
    <View
      pointerEvents="box-none"
      className="flex-row items-center justify-center"
      style={{ gap: 38 * scale }}
    >
      <SeekStepButton direction={-1} {...seekButtonProps} />
      <PlayPauseButton size={76 * scale} showsWaiting={isLandscape} />
      <SeekStepButton direction={1} {...seekButtonProps} />
    </View>
  );
}
