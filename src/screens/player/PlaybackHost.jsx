import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { useToast } from '../../components';
import { usePlayback, usePlayerWindow } from '../../hooks/usePlayback';
import { useServices } from '../../hooks/useServices';
import { ThemeScope } from '../../theme';
import { FullScreenPlayer } from './FullScreenPlayer';
import { PlayerBackdrop } from './PlayerBackdrop';
import { VideoLayer } from './VideoLayer';

function useSaveFailureToast() {
  const { playback } = useServices();
  const showToast = useToast();
  useEffect(
    () =>
      playback.store.subscribe(({ hasSaveFailed }, previousState) => {
        if (!hasSaveFailed || previousState.hasSaveFailed) return;
        showToast('Couldn’t save your place. Check that this device has free space.', {
          tone: 'danger',
          action: { label: 'Retry', onPress: playback.retrySave },
        });
      }),
    [playback, showToast],
  );
}

/**
 * Draws the video, and the full-screen controls, above the navigator. A native player stops when its view is
 * unmounted, so one view stays here and only moves between full screen and the mini player.
 */
export function PlaybackHost() {
  const isActive = usePlayback((state) => state.status !== 'idle');
  const isFullScreen = usePlayerWindow((state) => state.isFullScreen);
  useSaveFailureToast();

  if (!isActive) return null;
  return (
    <ThemeScope
      scheme="dark"
      pointerEvents="box-none"
      style={[StyleSheet.absoluteFill, { overflow: 'hidden' }]}
    >
      {isFullScreen ? <PlayerBackdrop /> : null}
      <VideoLayer />
      {isFullScreen ? <FullScreenPlayer /> : null}
    </ThemeScope>
  );
}
