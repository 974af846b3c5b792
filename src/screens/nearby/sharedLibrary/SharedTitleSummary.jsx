import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';

import { Artwork, Badge, PlayButton, Text } from '../../../components';
import { describeEpisode } from '../../../domain/describeTitle';
import { useLayout } from '../../../hooks/useLayout';
import { Overview } from '../../detail/Overview';
import { describeVideoProgress } from './describeVideoProgress';

/** The poster, name and overview of a shared title, with the button that plays `video`. */
export function SharedTitleSummary({ title, posterUri, video, isPending, onPlay }) {
  const { isTablet, hasLargeText } = useLayout();
  const verb = video.startSec > 0 ? 'Resume' : 'Play';
  return (
    <>
      <View className={`gap-4 ${hasLargeText ? '' : 'flex-row items-end'}`}>
        <View className="self-start rounded-artwork" style={{ boxShadow: '0 12px 28px rgba(0, 0, 0, 0.3)' }}>
          <Artwork uri={posterUri} name={title.name} width={isTablet ? 180 : 120} />
        </View>
        <View className="shrink items-start gap-1">
          <Text role="heading" aria-level={2} variant={isTablet ? 'display' : 'title'}>
            {title.name}
          </Text>
          <Text variant="secondary" color="muted" className="mb-2">
            {title.caption}
          </Text>
          <Badge icon={ShieldCheck} iconColor="success" label="Encrypted stream" />
        </View>
      </View>
      <PlayButton
        label={[verb, describeEpisode(video)].filter(Boolean).join(' ')}
        {...describeVideoProgress(video)}
        disabled={isPending}
        onPress={() => onPlay(video.fileId)}
      />
      {title.overview ? <Overview detail={title} isCollapsible={title.videos.length > 1} /> : null}
    </>
  );
}
