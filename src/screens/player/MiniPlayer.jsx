import { useIsFocused, useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { Artwork, IconButton, ProgressBar, Text, Touchable } from '../../components';
import { formatTimeLeft, joinDetails } from '../../domain/format';
import { useLayout } from '../../hooks/useLayout';
import { usePlayback, usePlayerWindow } from '../../hooks/usePlayback';
import { useServices } from '../../hooks/useServices';
import { usePlayPauseAppearance } from './controls/TransportButtons';

const VIDEO_WIDTH = 78;
const VIDEO_HEIGHT = 44;

function selectDetails({ status, playable, positionSec, durationSec }) {
  if (status === 'error') return 'Playback stopped';
  if (status === 'ended') return joinDetails(playable.episodeCode, 'Finished');
  return joinDetails(playable?.episodeCode, durationSec > 0 && formatTimeLeft(durationSec - positionSec));
}

/** Tells PlaybackHost where the thumbnail is, so that it draws the live video over it while its screen is focused. */
function useVideoSlot() {
  const { playerWindow } = useServices();
  const isFocused = useIsFocused();
  const { width, height } = useLayout();
  const slotRef = useRef(null);

  const publishFrame = useCallback(() => {
    if (!isFocused) return;
    slotRef.current?.measureInWindow((left, top, slotWidth) => {
      const miniVideoFrame = slotWidth > 0 ? { left, top, width: VIDEO_WIDTH, height: VIDEO_HEIGHT } : null;
      playerWindow.store.setState({ miniVideoFrame });
    });
  }, [isFocused, playerWindow]);

  useEffect(() => {
    if (!isFocused) return undefined;
    publishFrame();
    return () => playerWindow.store.setState({ miniVideoFrame: null });
  }, [isFocused, publishFrame, playerWindow, width, height]);

  return { slotRef, publishFrame };
}

function MiniProgress() {
  const percent = usePlayback(({ positionSec, durationSec }) =>
    Math.round((100 * positionSec) / (durationSec || Infinity)),
  );
  return <ProgressBar progress={percent / 100} className="mx-2 mb-1" />;
}

function MiniPlayerCard({ playable }) {
  const navigation = useNavigation();
  const { playback } = useServices();
  const details = usePlayback(selectDetails);
  const playPauseAppearance = usePlayPauseAppearance();
  const { slotRef, publishFrame } = useVideoSlot();
  return (
    <View
      onLayout={publishFrame}
      className="mx-2 mb-2 rounded-card border border-border bg-surface"
      style={{ boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)' }}
    >
      <View className="flex-row items-center pr-1">
        <Touchable
          aria-label={`Open player, ${playable.name}`}
          onPress={() => navigation.navigate('Player')}
          className="flex-1 flex-row items-center gap-3 p-2 pb-1.5"
        >
          <View ref={slotRef} collapsable={false}>
            <Artwork
              uri={playable.artworkUri}
              name={playable.name}
              width={VIDEO_WIDTH}
              height={VIDEO_HEIGHT}
            />
          </View>
          <View className="flex-1">
            <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {playable.name}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {details}
            </Text>
          </View>
        </Touchable>
        <IconButton {...playPauseAppearance} variant="accent" hasHaptics onPress={playback.togglePlayback} />
        <IconButton icon={X} label="Close player" variant="plain" onPress={playback.close} />
      </View>
      <MiniProgress />
    </View>
  );
}

/** The bar at the bottom of the screen while a video plays outside the Player. */
export function MiniPlayer() {
  const playable = usePlayback((state) => state.playable);
  const isFullScreen = usePlayerWindow((state) => state.isFullScreen);
  return playable && !isFullScreen ? <MiniPlayerCard playable={playable} /> : null;
}
