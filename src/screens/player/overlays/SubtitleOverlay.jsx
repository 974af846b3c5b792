import { View } from 'react-native';

import { SubtitleText } from '../../../components/SubtitleText';
import { useLayout } from '../../../hooks/useLayout';
import { usePlayback } from '../../../hooks/usePlayback';
import { usePlayerInsets } from '../usePlayerInsets';
import { useVideoFrame } from '../useVideoFrame';
import { useSubtitleText } from './useSubtitleText';

const CONTROLS_HEIGHTS_PT = { landscape: 84, portrait: 260 };

function SubtitleLine({ findSubtitleText, areControlsVisible }) {
  const text = useSubtitleText(findSubtitleText);
  const { height, isLandscape } = useLayout();
  const insets = usePlayerInsets();
  const frame = useVideoFrame();
  if (!text) return null;

  const controlsHeight = areControlsVisible ? CONTROLS_HEIGHTS_PT[isLandscape ? 'landscape' : 'portrait'] : 0;
  const insidePicture = height - frame.top - frame.height * 0.95;
  return (
    <View
      pointerEvents="none"
      className="absolute items-center"
      style={{
        left: insets.side,
        right: insets.side,
        bottom: Math.max(insidePicture, insets.bottom + controlsHeight),
      }}
    >
      <SubtitleText text={text} baseFontSize={Math.max(15, frame.width * 0.027)} />
    </View>
  );
}

/** Draws the selected subtitle file at the bottom of the picture, clear of the controls. Engines draw embedded tracks. */
export function SubtitleOverlay({ areControlsVisible }) {
  const findSubtitleText = usePlayback((state) => state.findSubtitleText);
  if (!findSubtitleText) return null;
  return <SubtitleLine findSubtitleText={findSubtitleText} areControlsVisible={areControlsVisible} />;
}
