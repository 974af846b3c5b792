import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { ActivityIndicator, View } from 'react-native';

import { Icon, Touchable } from '../../../components';
import { SeekStepButton } from '../../../components/SeekStepButton';
import { useCast } from '../../../hooks/useCast';
import { useServices } from '../../../hooks/useServices';
import { useTheme, withAlpha } from '../../../theme';
import { useCastAction, useSendCommand } from '../useCastControls';

/** Seek back, play or pause, and seek forward. */
export function RemoteTransport() {
  const { colors } = useTheme();
  const state = useCast(({ status }) => status.state);
  const sendCommand = useSendCommand();
  const seek = useCastAction(useServices().casting.seekBy);
  const isPaused = state === 'paused';
  const isLoading = state === 'loading';
  const seekProps = { size: 56, className: 'bg-raised', onSeek: seek.run };

  return (
    <View className="flex-row items-center justify-center gap-8">
      <SeekStepButton direction={-1} {...seekProps} />
      <Touchable
        aria-label={isPaused ? 'Play' : 'Pause'}
        aria-busy={isLoading}
        hasHaptics
        onPress={() => sendCommand({ type: isPaused ? 'play' : 'pause' })}
        className="h-[76px] w-[76px] items-center justify-center rounded-full bg-accent"
        style={{ boxShadow: `0 8px 28px ${withAlpha(colors.accent, 0.5)}` }}
      >
        {isLoading ? (
          <ActivityIndicator aria-hidden size="large" color={colors.white} />
        ) : (
          <Icon icon={isPaused ? Play : Pause} size={30} color="white" isFilled strokeWidth={1.5} />
        )}
      </Touchable>
      <SeekStepButton direction={1} {...seekProps} />
    </View>
  );
}
