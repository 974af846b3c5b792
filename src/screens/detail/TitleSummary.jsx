import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Heart from 'lucide-react-native/icons/heart';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { View } from 'react-native';

import {
  Artwork,
  Banner,
  LabelledAction,
  Text,
  TitleBadges,
  TitleHeading,
  TitlePlayButton,
} from '../../components';
import { describeResumeOrigin, describeTitle } from '../../domain/describeTitle';
import { useAction } from '../../hooks/useAction';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { DownloadAction } from '../downloads/DownloadAction';

const POSTER_GAP = 16;

function ActionRow({ detail }) {
  const navigation = useNavigation();
  const { viewing } = useServices();
  const setListed = useAction((list, isListed) => viewing.setListed([detail.id], list, isListed));
  const isSeen = detail.watchState === 'seen';
  const toggleSeen = useAction(() => viewing.setTitlesSeen([detail.id], !isSeen));
  return (
    <View className="-mx-2 flex-row">
      <LabelledAction
        icon={Bookmark}
        label="Watchlist"
        isActive={detail.isInWatchlist}
        isFilled={detail.isInWatchlist}
        onPress={() => setListed.run('watchlist', !detail.isInWatchlist)}
      />
      <LabelledAction
        icon={Heart}
        label={detail.isLiked ? 'Liked' : 'Like'}
        isActive={detail.isLiked}
        isFilled={detail.isLiked}
        onPress={() => setListed.run('liked', !detail.isLiked)}
      />
      <LabelledAction
        icon={CircleCheck}
        label={isSeen ? 'Seen' : 'Mark seen'}
        isActive={isSeen}
        onPress={toggleSeen.run}
      />
      <DownloadAction detail={detail} />
      <LabelledAction
        icon={WandSparkles}
        label="Fix match"
        onPress={() => navigation.navigate('FixMatch', { titleId: detail.id })}
      />
    </View>
  );
}

/** The poster, name and badges, the Play button and the row of actions, in a column of `width`. */
export function TitleSummary({ detail, width }) {
  const { isTablet } = useLayout();
  const phonePosterWidth = width < 320 ? 80 : 96;
  const posterWidth = isTablet ? 120 : phonePosterWidth;
  const origin = describeResumeOrigin(detail.resume);
  return (
    <View className="gap-3">
      <View className="mb-1 flex-row items-end" style={{ gap: POSTER_GAP }}>
        <View
          accessible
          role="img"
          aria-label={detail.posterUri ? `Poster of ${detail.name}` : 'No poster'}
          className="rounded-artwork"
          style={{ boxShadow: '0 8px 24px rgba(0, 0, 0, 0.35)' }}
        >
          <Artwork
            uri={detail.posterUri ?? detail.frameUri}
            name={detail.name}
            hasName={false}
            radius={12}
            width={posterWidth}
          />
        </View>
        <View className="flex-1 gap-1.5">
          <TitleHeading name={detail.name} width={width - posterWidth - POSTER_GAP} />
          <Text variant="secondary" color="muted">
            {describeTitle(detail)}
          </Text>
          <TitleBadges title={detail} />
        </View>
      </View>
      <TitlePlayButton title={detail} />
      {origin ? (
        <Text variant="caption" color="muted" className="text-center">
          {origin}
        </Text>
      ) : null}
      <ActionRow detail={detail} />
      {detail.matchState === 'unmatched' ? (
        <Banner
          tone="info"
          title="Kinora didn’t recognise this title"
          message="Use Fix match to add its poster and details."
        />
      ) : null}
    </View>
  );
}
