import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { usePlayback } from '../../hooks/usePlayback';
import { useServices } from '../../hooks/useServices';
import { LevelMeters } from './controls/LevelMeters';
import { PlayerControls } from './controls/PlayerControls';
import { GestureFeedback } from './gestures/GestureFeedback';
import { GestureLayer } from './gestures/GestureLayer';
import { BufferingIndicator } from './overlays/BufferingIndicator';
import { FloatingPrompts } from './overlays/PlayerPrompts';
import { PlayerError } from './overlays/PlayerError';
import { SubtitleOverlay } from './overlays/SubtitleOverlay';
import { PlayerUiProvider, usePlayerUiState } from './PlayerUiContext';
import { PlayerSheets } from './sheets/PlayerSheets';
import { useControlsVisibility } from './useControlsVisibility';
import { useIsScreenReaderEnabled } from './useIsScreenReaderEnabled';
import { usePlayerWindowEffects } from './usePlayerWindowEffects';

function PlayerLayers() {
  const { playback } = useServices();
  const { isLandscape } = useLayout();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  // A side sheet leaves the picture uncovered. The cast sheet belongs to its button, which must stay mounted.
  const hasSideSheet = usePlayerUiState(
    ({ openSheet }) => isLandscape && openSheet !== null && openSheet !== 'cast',
  );
  const isChromeVisible = useControlsVisibility(isScreenReaderEnabled) && !hasSideSheet;
  const isLocked = usePlayerUiState((state) => state.isLocked);
  const hasError = usePlayback((state) => state.status === 'error');
  const areControlsVisible = isChromeVisible && !isLocked;
  usePlayerWindowEffects();

  return (
    <View onAccessibilityEscape={playback.close} className="absolute inset-0">
      <StatusBar style="light" hidden={isLandscape || !isChromeVisible} animated />
      {hasError ? (
        <PlayerError />
      ) : (
        <>
          <GestureLayer />
          <PlayerControls isVisible={isChromeVisible} />
          <SubtitleOverlay areControlsVisible={areControlsVisible} />
          <LevelMeters isPinned={areControlsVisible && (isLandscape || isScreenReaderEnabled)} />
          <GestureFeedback />
          <BufferingIndicator isVisible={!areControlsVisible || !isLandscape} />
          {areControlsVisible || isLocked ? null : <FloatingPrompts />}
          <PlayerSheets />
        </>
      )}
    </View>
  );
}

/** Everything above the full-screen video. No component here but the seek bar and the times follows the position. */
export function FullScreenPlayer() {
  return (
    <PlayerUiProvider>
      <PlayerLayers />
    </PlayerUiProvider>
  );
}
