import SkipForward from 'lucide-react-native/icons/skip-forward';
import { View } from 'react-native';

import { Button } from '../../../components';
import { findIntroEnd } from '../../../domain/playback/chapters';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { usePlayback } from '../../../hooks/usePlayback';
import { useServices } from '../../../hooks/useServices';
import { PillButton } from '../controls/PillButton';
import { usePlayerInsets } from '../usePlayerInsets';
import { NextEpisodeCard } from './NextEpisodeCard';
import { useNextEpisodeOffer } from './useNextEpisodeOffer';

function useIntroEnd() {
  return usePlayback(({ status, playable, positionSec }) =>
    status === 'ready' ? findIntroEnd(playable.chapters, positionSec) : null,
  );
}

function SkipIntroButton({ introEndSec }) {
  const { playback } = useServices();
  return (
    <Button
      label="Skip intro"
      icon={SkipForward}
      variant="white"
      size="small"
      onPress={() => playback.seekTo(introEndSec)}
    />
  );
}

function NextEpisodeButtons({ episode, countdownSec, canCancel }) {
  const { playback } = useServices();
  useAnnouncement(`Up next: ${episode.subtitle}`);
  return (
    <>
      {canCancel ? <PillButton label="Cancel" onPress={playback.cancelNext} /> : null}
      <Button
        label={countdownSec === null ? 'Next episode' : `Next episode in ${countdownSec}`}
        aria-label="Next episode"
        icon={SkipForward}
        size="small"
        onPress={playback.playNext}
      />
    </>
  );
}

/** Skip intro and the next episode as a row among the controls, where the card has no room. */
export function InlinePrompts({ className }) {
  const introEndSec = useIntroEnd();
  const offer = useNextEpisodeOffer();
  if (!offer && introEndSec === null) return null;
  return (
    <View pointerEvents="box-none" className={`flex-row flex-wrap justify-end gap-2 ${className}`}>
      {offer ? <NextEpisodeButtons {...offer} /> : <SkipIntroButton introEndSec={introEndSec} />}
    </View>
  );
}

/** Skip intro and the next-episode card, in the corner, while the controls are hidden. */
export function FloatingPrompts() {
  const { bottom, side } = usePlayerInsets();
  const introEndSec = useIntroEnd();
  const offer = useNextEpisodeOffer();
  if (!offer && introEndSec === null) return null;
  return (
    <View
      pointerEvents="box-none"
      className="absolute items-end"
      style={{ bottom: bottom + 8, left: side, right: side }}
    >
      {offer ? <NextEpisodeCard {...offer} /> : <SkipIntroButton introEndSec={introEndSec} />}
    </View>
  );
}
