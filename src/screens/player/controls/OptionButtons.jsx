import Captions from 'lucide-react-native/icons/captions';
import Gauge from 'lucide-react-native/icons/gauge';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import ListVideo from 'lucide-react-native/icons/list-video';
import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import Proportions from 'lucide-react-native/icons/proportions';

import { formatSpeed } from '../../../domain/playback/speeds';
import { ASPECT_MODES } from '../../../domain/playback/videoFrame';
import { useLayout } from '../../../hooks/useLayout';
import { usePlayback } from '../../../hooks/usePlayback';
import { useServices } from '../../../hooks/useServices';
import { usePlayerUi } from '../PlayerUiContext';
import { PillButton, RoundButton } from './PillButton';

/** iPadOS and Android ignore an app's orientation request on screens of this size. */
const MIN_FREELY_ROTATING_SIDE_PT = 600;

function useSheetOpener() {
  const { store } = usePlayerUi();
  return (openSheet) => () => store.setState({ openSheet });
}

/** Speed, aspect, and audio and subtitles. `isCompact` gives each a label or an icon, not both. */
export function OptionButtons({ isCompact }) {
  const createOpener = useSheetOpener();
  const speed = usePlayback((state) => formatSpeed(state.speed));
  const aspect = usePlayback((state) => ASPECT_MODES.find((mode) => mode.id === state.aspectMode).name);
  const TracksButton = isCompact ? RoundButton : PillButton;
  return (
    <>
      <PillButton
        icon={isCompact ? null : Gauge}
        label={speed}
        description={`Speed, ${speed}`}
        onPress={createOpener('speed')}
      />
      <PillButton
        icon={isCompact ? null : Proportions}
        label={aspect}
        description={`Aspect, ${aspect}`}
        onPress={createOpener('aspect')}
      />
      <TracksButton icon={Captions} label="Audio & subtitles" onPress={createOpener('tracks')} />
    </>
  );
}

/** Chapters and episodes, where the video has them. */
export function ContentsButtons({ hasLabels }) {
  const createOpener = useSheetOpener();
  const hasChapters = usePlayback((state) => state.playable?.chapters.length > 1);
  const isEpisode = usePlayback((state) => state.playable?.isEpisode);
  const ContentsButton = hasLabels ? PillButton : RoundButton;
  return (
    <>
      {hasChapters ? (
        <ContentsButton icon={ListOrdered} label="Chapters" onPress={createOpener('chapters')} />
      ) : null}
      {isEpisode ? (
        <ContentsButton icon={ListVideo} label="Episodes" onPress={createOpener('episodes')} />
      ) : null}
    </>
  );
}

/** Turns a phone's screen, whatever its rotation lock says. */
export function RotateButton() {
  const { playerWindow } = useServices();
  const { isLandscape, width, height } = useLayout();
  if (Math.min(width, height) >= MIN_FREELY_ROTATING_SIDE_PT) return null;
  const orientation = isLandscape ? 'portrait' : 'landscape';
  return (
    <RoundButton
      icon={isLandscape ? Minimize : Maximize}
      label={`Rotate to ${orientation}`}
      onPress={() => playerWindow.orientation.lock(orientation)}
    />
  );
}
