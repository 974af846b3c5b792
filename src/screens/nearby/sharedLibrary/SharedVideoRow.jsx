import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';

import { IconTile, ProgressBar, Text, Touchable } from '../../../components';
import { describeEpisode } from '../../../domain/describeTitle';
import { joinDetails } from '../../../domain/format';
import { describeVideoProgress } from './describeVideoProgress';

/** An episode, version or part of a shared title, with this viewer's progress. */
export function SharedVideoRow({ video, isPending, onPlay }) {
  const { progress, detail } = describeVideoProgress(video);
  const isSeen = Boolean(video.state?.seen);
  const subtitle = joinDetails(describeEpisode(video), detail, isSeen && 'Seen');
  return (
    <Touchable
      aria-label={`${video.name}, ${subtitle}`}
      disabled={isPending}
      onPress={() => onPlay(video.fileId)}
      className="flex-row items-center gap-3 border-t border-border py-3"
    >
      <IconTile icon={isSeen ? Check : Play} tint={isSeen ? 'success' : 'accentText'} size={40} />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {video.name}
        </Text>
        <Text variant="secondary" color={progress > 0 ? 'accentText' : 'muted'}>
          {subtitle}
        </Text>
        {progress > 0 ? <ProgressBar progress={progress} className="mt-1.5" /> : null}
      </View>
    </Touchable>
  );
}
