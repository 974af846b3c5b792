import FilePlus from 'lucide-react-native/icons/file-plus';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import { Banner, Button, RadioRow, Sheet, Text, useToast } from '../../../components';
import { SubtitleStyleControls } from '../../../components/SubtitleStyleControls';
import { describeTrack } from '../../../domain/playback/tracks';
import { useAction } from '../../../hooks/useAction';
import { usePlayback } from '../../../hooks/usePlayback';
import { useServices } from '../../../hooks/useServices';
import { describeSubtitleError } from '../describeSubtitleError';
import { SubtitleDelayStepper } from './SubtitleDelayStepper';

const toOptions = (tracks) =>
  tracks.map((track, index) => ({ id: track.id, ...describeTrack(track, index) }));

function TrackGroup({ title, options, selectedId, onSelect }) {
  return (
    <View className="gap-1">
      <Text role="heading" aria-level={2} variant="overline" color="muted" className="px-1">
        {title}
      </Text>
      <View role="radiogroup" aria-label={title} className="-mx-2">
        {options.map(({ id, label, detail }) => (
          <RadioRow
            key={String(id)}
            label={label}
            detail={detail}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ))}
      </View>
    </View>
  );
}

function TrackChoices() {
  const { playback } = useServices();
  const audioTracks = usePlayback((state) => state.audioTracks);
  const audioTrackId = usePlayback((state) => state.audioTrackId);
  const subtitleTracks = usePlayback((state) => state.subtitleTracks);
  const subtitleTrackId = usePlayback((state) => state.subtitleTrackId);
  const subtitleError = usePlayback((state) => state.subtitleError);
  const selectAudio = useAction(playback.selectAudioTrack);
  const selectSubtitles = useAction(playback.selectSubtitleTrack);
  const pickFile = useAction(playback.pickSubtitleFile, {
    errorMessage: 'Couldn’t add that subtitle file. Try again.',
  });
  const isFileSelected = subtitleTracks.some((track) => track.id === subtitleTrackId && track.isFile);

  return (
    <>
      {audioTracks.length > 0 ? (
        <TrackGroup
          title="Audio"
          options={toOptions(audioTracks)}
          selectedId={audioTrackId}
          onSelect={selectAudio.run}
        />
      ) : null}
      <TrackGroup
        title="Subtitles"
        options={[{ id: null, label: 'Off' }, ...toOptions(subtitleTracks)]}
        selectedId={subtitleTrackId}
        onSelect={selectSubtitles.run}
      />
      {subtitleError ? <Banner tone="danger" {...describeSubtitleError(subtitleError)} /> : null}
      <Button
        label="Choose a subtitle file"
        icon={FilePlus}
        variant="secondary"
        size="small"
        isLoading={pickFile.isPending}
        onPress={pickFile.run}
      />
      {isFileSelected ? (
        <>
          <SubtitleDelayStepper />
          <SubtitleStyleControls />
        </>
      ) : null}
    </>
  );
}

/** Audio and subtitle tracks. While it is closed, a subtitle file that fails is reported in a toast. */
export function TrackSheet(sheetProps) {
  const subtitleError = usePlayback((state) => state.subtitleError);
  const showToast = useToast();
  const reportError = useEffectEvent(() => {
    const { title, message } = describeSubtitleError(subtitleError);
    if (!sheetProps.isOpen) showToast(`${title}. ${message}`, { tone: 'danger' });
  });
  useEffect(() => {
    if (subtitleError) reportError();
  }, [subtitleError]);

  return (
    <Sheet {...sheetProps} title="Audio & subtitles">
      <TrackChoices />
    </Sheet>
  );
}
