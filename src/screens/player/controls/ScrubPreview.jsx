import { Image } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '../../../components';
import { formatClock } from '../../../domain/format';
import { findChapterIndex, getChapterName } from '../../../domain/playback/chapters';
import { formatOffset } from '../../../domain/playback/timeline';
import { useLayout } from '../../../hooks/useLayout';
import { usePlayback } from '../../../hooks/usePlayback';
import { useServices } from '../../../hooks/useServices';
import { createPreviewLoader } from '../../../services/playback/createPreviewLoader';
import { usePlayerUiState } from '../PlayerUiContext';

const LABEL_WIDTH = 190;

function PreviewImage({ player, scrubSec, width }) {
  const [image, setImage] = useState(null);
  const requestPreview = useMemo(() => createPreviewLoader(player.createPreviewImage, setImage), [player]);
  useEffect(() => {
    requestPreview(scrubSec);
  }, [requestPreview, scrubSec]);

  if (!image) return null;
  return (
    <View className="overflow-hidden rounded-artwork border-2 border-white bg-black">
      <Image
        source={image}
        alt=""
        accessibilityLabel=""
        contentFit="contain"
        style={{ width, height: (width * 9) / 16 }}
      />
    </View>
  );
}

function PreviewBubble({ scrubSec, thumbX, barWidth }) {
  const { playback } = useServices();
  const { isTablet } = useLayout();
  const [startSec] = useState(() => Math.floor(playback.store.getState().positionSec));
  const player = usePlayback((state) => (state.capabilities.scrubPreviews ? state.player : null));
  const chapters = usePlayback((state) => state.playable?.chapters) ?? [];
  const chapterIndex = findChapterIndex(chapters, scrubSec);
  const detail =
    chapterIndex === -1 ? formatOffset(scrubSec - startSec) : getChapterName(chapters, chapterIndex);
  const imageWidth = isTablet ? 240 : 148;
  const width = Math.max(imageWidth + 4, LABEL_WIDTH);
  const followStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.max(0, Math.min(barWidth - width, thumbX.get() - width / 2)) }],
  }));

  return (
    <Animated.View
      pointerEvents="none"
      style={[{ position: 'absolute', bottom: 42, width, alignItems: 'center', gap: 8 }, followStyle]}
    >
      {player ? <PreviewImage player={player} scrubSec={scrubSec} width={imageWidth} /> : null}
      <View className="max-w-full rounded-full bg-background/90 px-2.5 py-1">
        <Text variant="label" isTabular numberOfLines={1}>
          {formatClock(scrubSec)}
          <Text variant="caption" isTabular>{` · ${detail}`}</Text>
        </Text>
      </View>
    </Animated.View>
  );
}

/** The frame, time and chapter under the finger while scrubbing. An engine without previews shows only the label. */
export function ScrubPreview(props) {
  const scrubSec = usePlayerUiState((state) => state.scrubSec);
  return scrubSec === null ? null : <PreviewBubble scrubSec={scrubSec} {...props} />;
}
