import { View } from 'react-native';

import { RadioRow, Sheet, Text } from '../../../components';
import { useCast } from '../../../hooks/useCast';
import { useSendCommand } from '../useCastControls';

/** Returns the track lists in which the target offers a choice. */
export function listTrackGroups({ capabilities, status }) {
  const { audioTracks, audioTrackId, subtitleTracks, subtitleTrackId } = status;
  const audio = { title: 'Audio', commandType: 'selectAudio', tracks: audioTracks, selectedId: audioTrackId };
  const subtitles = {
    title: 'Subtitles',
    commandType: 'selectSubtitle',
    tracks: [{ id: null, label: 'Off' }, ...subtitleTracks],
    selectedId: subtitleTrackId,
  };
  return [capabilities.canSelectAudio && audio, capabilities.canSelectSubtitle && subtitles].filter(
    (group) => group && group.tracks.length > 1,
  );
}

/** Chooses the target's audio and subtitle tracks. */
export function RemoteTracksSheet({ isOpen, onClose, title }) {
  const cast = useCast();
  const sendCommand = useSendCommand();
  const groups = cast ? listTrackGroups(cast) : [];

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      {groups.map((group) => (
        <View key={group.title} className="gap-1">
          {groups.length > 1 ? (
            <Text role="heading" aria-level={2} variant="overline" color="muted" className="px-1">
              {group.title}
            </Text>
          ) : null}
          <View role="radiogroup" aria-label={group.title} className="-mx-2">
            {group.tracks.map(({ id, label }) => (
              <RadioRow
                key={String(id)}
                label={label}
                isSelected={id === group.selectedId}
                onPress={() => sendCommand({ type: group.commandType, trackId: id })}
              />
            ))}
          </View>
        </View>
      ))}
    </Sheet>
  );
}
