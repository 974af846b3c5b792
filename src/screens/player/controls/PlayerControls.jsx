import { LinearGradient } from 'expo-linear-gradient';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useSheetPresence } from '../../../components/useSheetPresence';
import { useLayout } from '../../../hooks/useLayout';
import { usePlayerUi, usePlayerUiState } from '../PlayerUiContext';
import { usePlayerInsets } from '../usePlayerInsets';
import { LandscapeControls } from './LandscapeControls';
import { PillButton } from './PillButton';
import { PortraitControls } from './PortraitControls';

const shade = (opacity) => `rgba(0, 0, 0, ${opacity})`;
const SCRIMS = {
  landscape: { colors: [shade(0.78), shade(0.2), shade(0.24), shade(0.88)], locations: [0, 0.3, 0.56, 1] },
  portrait: {
    colors: [shade(0.5), shade(0), shade(0), shade(0.66), shade(0.8)],
    locations: [0, 0.2, 0.5, 0.66, 1],
  },
};

function UnlockButton() {
  const { store } = usePlayerUi();
  return (
    <View pointerEvents="box-none" className="flex-1 items-center justify-end pb-6">
      <PillButton icon={LockKeyhole} label="Unlock" onPress={() => store.setState({ isLocked: false })} />
    </View>
  );
}

/** The controls, which fade in and out. Touches between them reach the gestures beneath. */
export function PlayerControls({ isVisible }) {
  const { store } = usePlayerUi();
  const { isLandscape } = useLayout();
  const insets = usePlayerInsets();
  const isLocked = usePlayerUiState((state) => state.isLocked);
  const { isMounted, progress } = useSheetPresence(isVisible);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const restartHideTimeout = () =>
    store.setState((state) => ({ interactionCount: state.interactionCount + 1 }));

  if (!isMounted) return null;
  const Controls = isLandscape ? LandscapeControls : PortraitControls;
  return (
    <Animated.View
      pointerEvents={isVisible ? 'box-none' : 'none'}
      style={[StyleSheet.absoluteFill, fadeStyle]}
    >
      {isLocked ? null : (
        <LinearGradient
          pointerEvents="none"
          {...SCRIMS[isLandscape ? 'landscape' : 'portrait']}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View
        pointerEvents="box-none"
        onTouchStart={restartHideTimeout}
        className="flex-1"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom, paddingHorizontal: insets.side }}
      >
        {isLocked ? <UnlockButton /> : <Controls />}
      </View>
    </Animated.View>
  );
}
