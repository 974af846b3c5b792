import { OptionSheet } from '../../../components';
import { formatClock } from '../../../domain/format';
import { findChapterIndex, getChapterName } from '../../../domain/playback/chapters';
import { formatSpeed, PLAYBACK_SPEEDS } from '../../../domain/playback/speeds';
import { ASPECT_MODES } from '../../../domain/playback/videoFrame';
import { usePlayback } from '../../../hooks/usePlayback';
import { useServices } from '../../../hooks/useServices';
import { formatEndTime } from '../formatEndTime';
import { usePlayerUi, usePlayerUiState } from '../PlayerUiContext';
import { EpisodeSheet } from './EpisodeSheet';
import { TrackSheet } from './TrackSheet';

const ASPECT_OPTIONS = ASPECT_MODES.map(({ id, name, description }) => ({
  value: id,
  label: name,
  detail: description,
}));

function SpeedSheet(sheetProps) {
  const { playback, clock } = useServices();
  const speed = usePlayback((state) => state.speed);
  const endTime = usePlayback((state) =>
    sheetProps.isOpen && state.durationSec > 0 ? formatEndTime(state, clock.now()) : null,
  );

  function getDetail(optionSpeed) {
    if (optionSpeed === 1) return 'Normal';
    return optionSpeed === speed ? endTime : null;
  }

  const options = PLAYBACK_SPEEDS.map((value) => ({
    value,
    label: formatSpeed(value),
    detail: getDetail(value),
  }));
  return (
    <OptionSheet {...sheetProps} title="Speed" options={options} value={speed} onChange={playback.setSpeed} />
  );
}

function AspectSheet(sheetProps) {
  const { playback } = useServices();
  const aspectMode = usePlayback((state) => state.aspectMode);
  return (
    <OptionSheet
      {...sheetProps}
      title="Aspect"
      options={ASPECT_OPTIONS}
      value={aspectMode}
      onChange={playback.setAspectMode}
    />
  );
}

function ChapterSheet(sheetProps) {
  const { playback } = useServices();
  const chapters = usePlayback((state) => state.playable?.chapters) ?? [];
  const currentIndex = usePlayback((state) => findChapterIndex(chapters, state.positionSec));
  const options = chapters.map((chapter, index) => ({
    value: index,
    label: getChapterName(chapters, index),
    detail: formatClock(chapter.startSec),
  }));
  return (
    <OptionSheet
      {...sheetProps}
      title="Chapters"
      options={options}
      value={currentIndex}
      onChange={(index) => playback.seekTo(chapters[index].startSec)}
    />
  );
}

/** The Player's sheets. The video keeps playing behind them. */
export function PlayerSheets() {
  const { store } = usePlayerUi();
  const openSheet = usePlayerUiState((state) => state.openSheet);
  const onClose = () => store.setState({ openSheet: null });
  return (
    <>
      <SpeedSheet isOpen={openSheet === 'speed'} onClose={onClose} />
      <AspectSheet isOpen={openSheet === 'aspect'} onClose={onClose} />
      <TrackSheet isOpen={openSheet === 'tracks'} onClose={onClose} />
      <ChapterSheet isOpen={openSheet === 'chapters'} onClose={onClose} />
      <EpisodeSheet isOpen={openSheet === 'episodes'} onClose={onClose} />
    </>
  );
}
