import { useNavigation, useNavigationState } from '@react-navigation/native';
import Cast from 'lucide-react-native/icons/cast';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';

import { Artwork, Button, Icon, IconButton, ProgressBar, Text, Touchable } from '../../components';
import { useCast } from '../../hooks/useCast';
import { usePlayHere, useSendCommand } from './useCastControls';
import { describeCastState, getCastProgress, isCastInterrupted } from './wording';

/** The current cast at the bottom of the screen. It opens the remote. */
export function CastingBar() {
  const navigation = useNavigation();
  const cast = useCast();
  const sendCommand = useSendCommand();
  const playHere = usePlayHere();
  const isOnHub = useNavigationState(({ routes, index }) => routes[index].name === 'Nearby');
  // The hub has a card of its own.
  if (!cast || isOnHub) return null;

  const { media, device, status } = cast;
  const isInterrupted = isCastInterrupted(cast);
  const isPaused = status.state === 'paused';
  const detail = isInterrupted ? describeCastState(cast) : device.name;
  const detailColor = isInterrupted ? 'warning' : 'accentText';

  return (
    <View className="mx-2 mb-2 overflow-hidden rounded-card border border-border bg-raised">
      <View className="flex-row items-center pr-2">
        <Touchable
          aria-label={`${media.name}, ${detail}, open the remote`}
          onPress={() => navigation.navigate('Remote')}
          className="flex-1 flex-row items-center gap-3 p-2"
        >
          <Artwork uri={media.backdropUri} name={media.name} shape="wide" width={72} />
          <View className="flex-1">
            <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {media.name}
            </Text>
            <View className="flex-row items-center gap-1.5">
              <Icon icon={Cast} size={13} color={detailColor} />
              <Text
                variant="caption"
                color={detailColor}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
                className="shrink"
              >
                {detail}
              </Text>
            </View>
          </View>
        </Touchable>
        {isInterrupted ? (
          <Button label="Play here" size="small" isLoading={playHere.isPending} onPress={playHere.run} />
        ) : (
          <IconButton
            icon={isPaused ? Play : Pause}
            label={`${isPaused ? 'Play' : 'Pause'} on ${device.name}`}
            variant="plain"
            color="foreground"
            isFilled
            onPress={() => sendCommand({ type: isPaused ? 'play' : 'pause' })}
          />
        )}
      </View>
      <ProgressBar progress={getCastProgress(cast)} className="max-h-0.5" />
    </View>
  );
}
