import Captions from 'lucide-react-native/icons/captions';
import Gauge from 'lucide-react-native/icons/gauge';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { View } from 'react-native';

import { Icon, OptionSheet, Text, Touchable } from '../../../components';
import { formatSpeed, PLAYBACK_SPEEDS } from '../../../domain/playback/speeds';
import { useCast } from '../../../hooks/useCast';
import { useServices } from '../../../hooks/useServices';
import { useCastAction, usePlayHere, useSendCommand } from '../useCastControls';
import { listTrackGroups, RemoteTracksSheet } from './RemoteTracksSheet';

const SPEED_OPTIONS = PLAYBACK_SPEEDS.map((speed) => ({
  value: speed,
  label: formatSpeed(speed),
  detail: speed === 1 ? 'Normal' : undefined,
}));

function OptionTile({ icon, label, isPending, onPress }) {
  return (
    <Touchable
      aria-label={label}
      disabled={isPending}
      onPress={onPress}
      className="min-h-16 min-w-16 shrink grow items-center justify-center gap-1.5 rounded-card border border-border bg-surface px-1.5 py-2.5"
    >
      <Icon icon={icon} />
      <Text variant="caption" maxFontSizeMultiplier={1.4} className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}

function getTracksLabel(cast) {
  const groups = listTrackGroups(cast);
  return groups.length > 1 ? 'Audio & subtitles' : (groups[0]?.title ?? null);
}

/** The options that this target supports, then "Next episode" and "Play here". */
export function RemoteOptions() {
  const speed = useCast(({ capabilities, status }) => (capabilities.canSetSpeed ? status.speed : null));
  const tracksLabel = useCast(getTracksLabel);
  const next = useCast(({ media }) => media.next);
  const sendCommand = useSendCommand();
  const playNext = useCastAction(useServices().casting.playNext);
  const playHere = usePlayHere();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <View className="flex-row gap-2">
      {speed ? (
        <OptionTile
          icon={Gauge}
          label={`Speed ${formatSpeed(speed)}`}
          onPress={() => setOpenSheet('speed')}
        />
      ) : null}
      {tracksLabel ? (
        <OptionTile icon={Captions} label={tracksLabel} onPress={() => setOpenSheet('tracks')} />
      ) : null}
      {next ? (
        <OptionTile
          icon={SkipForward}
          label={next.isContinuation ? 'Next part' : 'Next episode'}
          isPending={playNext.isPending}
          onPress={playNext.run}
        />
      ) : null}
      <OptionTile icon={Smartphone} label="Play here" isPending={playHere.isPending} onPress={playHere.run} />
      <OptionSheet
        isOpen={openSheet === 'speed'}
        onClose={closeSheet}
        title="Speed"
        options={SPEED_OPTIONS}
        value={speed}
        onChange={(value) => sendCommand({ type: 'setSpeed', speed: value })}
      />
      <RemoteTracksSheet isOpen={openSheet === 'tracks'} onClose={closeSheet} title={tracksLabel ?? ''} />
    </View>
  );
}
