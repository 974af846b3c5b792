import FastForward from 'lucide-react-native/icons/fast-forward';
import Gauge from 'lucide-react-native/icons/gauge';
import Headphones from 'lucide-react-native/icons/headphones';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Timer from 'lucide-react-native/icons/timer';

import { ListGroup } from '../../components';
import { formatDuration } from '../../domain/format';
import { formatSpeed, PLAYBACK_SPEEDS } from '../../domain/playback/speeds';
import { RESUME_THRESHOLDS_SEC, SEEK_STEPS_SEC } from '../../domain/settings';
import { OptionSettingRow, SwitchSettingRow } from './SettingRows';

const SPEED_OPTIONS = PLAYBACK_SPEEDS.map((value) => ({
  value,
  label: formatSpeed(value),
  detail: value === 1 ? 'Normal' : null,
}));
const toDurationOptions = (durationsSec) =>
  durationsSec.map((value) => ({ value, label: formatDuration(value) }));

/** Speed, seeking, resuming and what happens at the end or in the background. */
export function PlaybackSection() {
  return (
    <ListGroup title="Playback">
      <OptionSettingRow
        settingKey="defaultSpeed"
        icon={Gauge}
        tint="blue"
        title="Default speed"
        options={SPEED_OPTIONS}
      />
      <OptionSettingRow
        settingKey="seekStepSec"
        icon={FastForward}
        tint="teal"
        title="Seek step"
        options={toDurationOptions(SEEK_STEPS_SEC)}
        explanation="How far a double tap and the seek buttons move."
      />
      <OptionSettingRow
        settingKey="resumeThresholdSec"
        icon={Timer}
        tint="amber"
        title="Resume after"
        options={toDurationOptions(RESUME_THRESHOLDS_SEC)}
        explanation="A video that you stop sooner than this starts from the beginning next time."
      />
      <SwitchSettingRow
        settingKey="autoplayNext"
        icon={SkipForward}
        tint="green"
        title="Autoplay next episode"
      />
      <SwitchSettingRow
        settingKey="backgroundAudio"
        icon={Headphones}
        tint="orange"
        title="Play in the background"
      />
    </ListGroup>
  );
}
