import SkipForward from 'lucide-react-native/icons/skip-forward';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Artwork, Button, Text } from '../../../components';
import { formatCount, formatDuration, joinDetails } from '../../../domain/format';
import { NEXT_EPISODE_COUNTDOWN_SEC } from '../../../domain/playback/timeline';
import { useLayout } from '../../../hooks/useLayout';
import { useServices } from '../../../hooks/useServices';
import { MAX_CONTROL_FONT_SCALE } from '../controls/PillButton';

const MIN_REGULAR_WIDTH_PT = 375;
const RING_SIZE = 44;
const RING_RADIUS = 19;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING_PROPS = { cx: RING_SIZE / 2, cy: RING_SIZE / 2, r: RING_RADIUS, strokeWidth: 3 };
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE };

function CountdownRing({ countdownSec }) {
  return (
    <View aria-hidden className="absolute inset-0 items-center justify-center">
      <View className="absolute -rotate-90">
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...RING_PROPS} fill="rgba(0, 0, 0, 0.65)" stroke="rgba(255, 255, 255, 0.3)" />
          <Circle
            {...RING_PROPS}
            fill="none"
            stroke="white"
            strokeLinecap="round"
            strokeDasharray={[(RING_LENGTH * countdownSec) / NEXT_EPISODE_COUNTDOWN_SEC, RING_LENGTH]}
          />
        </Svg>
      </View>
      <Text variant="bodyStrong" isTabular allowFontScaling={false}>
        {countdownSec}
      </Text>
    </View>
  );
}

/** Offers the next episode. See useNextEpisodeOffer for the props. */
export function NextEpisodeCard({ episode, countdownSec, canCancel }) {
  const { playback } = useServices();
  const { width, fontScale } = useLayout();
  const stillWidth = width / fontScale < MIN_REGULAR_WIDTH_PT ? 88 : 128;
  const duration = episode.durationSec && formatDuration(episode.durationSec);
  return (
    <View className="w-[358px] max-w-full gap-3 rounded-sheet border border-border bg-surface p-3">
      <View className="flex-row items-center gap-3">
        <Artwork uri={episode.artworkUri} name={episode.name} shape="wide" width={stillWidth} hasName={false}>
          {countdownSec === null ? null : <CountdownRing countdownSec={countdownSec} />}
        </Artwork>
        <View className="flex-1 gap-0.5">
          <Text variant="caption" color="accentText" isTabular {...TEXT_PROPS}>
            {countdownSec === null ? 'Up next' : `Starts in ${formatCount(countdownSec, 'second')}`}
          </Text>
          <Text variant="heading" {...TEXT_PROPS}>
            {episode.episodeName ?? episode.name}
          </Text>
          <Text variant="caption" color="muted" {...TEXT_PROPS}>
            {joinDetails(episode.episodeCode, duration)}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-3">
        {canCancel ? (
          <Button
            label="Cancel"
            variant="secondary"
            size="small"
            className="grow"
            onPress={playback.cancelNext}
          />
        ) : null}
        <Button
          label="Next episode"
          icon={SkipForward}
          size="small"
          className="shrink grow-[2]"
          onPress={playback.playNext}
        />
      </View>
    </View>
  );
}
