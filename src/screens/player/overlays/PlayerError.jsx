import { useNavigation } from '@react-navigation/native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { ScrollView, View } from 'react-native';

import { Button, IconTile, Text } from '../../../components';
import { formatBytes, formatClock, joinDetails } from '../../../domain/format';
import { formatCodec } from '../../../domain/search/fileTraits';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLayout } from '../../../hooks/useLayout';
import { usePlayback } from '../../../hooks/usePlayback';
import { useServices } from '../../../hooks/useServices';
import { RoundButton } from '../controls/PillButton';
import { PlayerTitle } from '../controls/PlayerTitle';
import { usePlayerInsets } from '../usePlayerInsets';
import { describePlaybackError } from './describePlaybackError';

function listFileFacts({ fileName, container, sizeBytes, videoCodec, width, height, audioTracks = [] }) {
  return [
    ['File', fileName],
    ['Format', joinDetails(container?.toUpperCase(), sizeBytes && formatBytes(sizeBytes))],
    ['Video', joinDetails(videoCodec && formatCodec(videoCodec), width && `${width} × ${height}`)],
    ['Audio', joinDetails(...new Set(audioTracks.map((track) => track.codec && formatCodec(track.codec))))],
  ].filter(([, value]) => value);
}

function FileFacts({ mediaInfo }) {
  return (
    <View className="w-[340px] max-w-full shrink gap-2.5 rounded-card border border-white/10 bg-background/70 p-4">
      {listFileFacts(mediaInfo).map(([label, value]) => (
        <View key={label} accessible className="flex-row gap-4">
          <Text variant="secondary" color="muted">
            {label}
          </Text>
          <Text variant="secondary" className="flex-1 text-right">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Says why playback stopped, and offers Retry at the same position. */
export function PlayerError() {
  const navigation = useNavigation();
  const { playback } = useServices();
  const { isLandscape } = useLayout();
  const insets = usePlayerInsets();
  const errorCode = usePlayback((state) => state.errorCode);
  const mediaInfo = usePlayback((state) => state.playable?.mediaInfo);
  const positionSec = usePlayback((state) => state.positionSec);
  const { icon, title, message, hasFileInfo, opensSources } = describePlaybackError(errorCode);
  useAnnouncement(`${title}. ${message}`);

  function openSources() {
    navigation.navigate('Tabs', { screen: 'Sources' });
    playback.close();
  }

  return (
    <View className="flex-1" style={{ paddingTop: insets.top, paddingHorizontal: insets.side }}>
      <View className="flex-row items-center gap-3">
        <RoundButton icon={X} label="Close player" onPress={playback.close} />
        <View className="flex-1">
          <PlayerTitle variant="heading" />
        </View>
      </View>
      <ScrollView
        contentContainerStyle={{
          flexGrow: 1,
          justifyContent: 'center',
          paddingTop: 8,
          paddingBottom: insets.bottom + 16,
        }}
      >
        <View className={`items-center justify-center ${isLandscape ? 'flex-row gap-10' : 'gap-7'}`}>
          <View className="w-[320px] max-w-full shrink items-center gap-2">
            <IconTile icon={icon} size={60} />
            <Text role="heading" variant="title" className="mt-2 text-center">
              {title}
            </Text>
            <Text color="muted" className="text-center">
              {message}
            </Text>
            <View className="mt-3 flex-row flex-wrap justify-center gap-2">
              {opensSources ? <Button label="Open Sources" onPress={openSources} /> : null}
              <Button
                label="Retry"
                icon={RotateCw}
                variant={opensSources ? 'secondary' : 'primary'}
                onPress={playback.play}
              />
            </View>
            {positionSec >= 1 ? (
              <Text
                variant="caption"
                color="muted"
                isTabular
              >{`Continues from ${formatClock(positionSec)}`}</Text>
            ) : null}
          </View>
          {hasFileInfo && mediaInfo ? <FileFacts mediaInfo={mediaInfo} /> : null}
        </View>
      </ScrollView>
    </View>
  );
}
