import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { View } from 'react-native';

import { Backdrop, IconButton, Text, TitleBadges, TitleHeading, TitlePlayButton } from '../../components';
import { describeResumeOrigin, describeTitle } from '../../domain/describeTitle';
import { joinDetails } from '../../domain/format';
import { useAction } from '../../hooks/useAction';
import { useLayout } from '../../hooks/useLayout';
import { useTitleDetail } from '../../hooks/useLibrary';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { useServices } from '../../hooks/useServices';

const MIN_SINGLE_ROW_WIDTH = 360;

/** Returns the least height of the hero, including its buttons. */
export function useHeroHeight() {
  const { height, hasRail } = useLayout();
  return Math.round(Math.max(300, height * (hasRail ? 0.39 : 0.55)));
}

function HeroButtons({ title }) {
  const navigation = useNavigation();
  const { viewing } = useServices();
  const { width } = useLayout();
  const toggleListed = useAction(() => viewing.setListed([title.id], 'watchlist', !title.isInWatchlist));
  return (
    <View className="mt-2 max-w-[400px] flex-row items-center gap-2">
      <TitlePlayButton title={title} className="flex-1" />
      {width >= MIN_SINGLE_ROW_WIDTH ? (
        <IconButton
          icon={Bookmark}
          label="Watchlist"
          role="checkbox"
          aria-checked={title.isInWatchlist}
          hasHaptics
          size={48}
          color={title.isInWatchlist ? 'accentText' : undefined}
          isFilled={title.isInWatchlist}
          onPress={toggleListed.run}
        />
      ) : null}
      <IconButton
        icon={Info}
        label={`About ${title.name}`}
        size={48}
        onPress={() => navigation.navigate('Detail', { titleId: title.id })}
      />
    </View>
  );
}

function HeroOverview({ titleId }) {
  const overview = useTitleDetail(titleId).data?.overview;
  return overview ? (
    <Text variant="secondary" numberOfLines={2} className="mt-1">
      {overview}
    </Text>
  ) : null;
}

/** The featured title over its backdrop: below it on phones, beside it in wide windows. */
export function Hero({ title, scrollY }) {
  const { contentWidth, pageInset, hasRail, isTablet } = useLayout();
  const insets = useScreenInsets();
  const height = useHeroHeight();
  // Long names and large text reach further up, and the fade follows them.
  const [textHeight, setTextHeight] = useState(120);
  const textWidth = hasRail ? Math.max(340, contentWidth * 0.38) : contentWidth - 2 * pageInset;
  const backdropProps = hasRail
    ? { width: contentWidth * 0.8, height: height + 90, fadeHeight: 190, fadeWidth: contentWidth * 0.48 }
    : { width: contentWidth, height, fadeHeight: textHeight * 1.5 + 40 };
  return (
    <View
      className="justify-end"
      style={{ minHeight: height, paddingHorizontal: pageInset, paddingTop: insets.top + 60 }}
    >
      <Backdrop title={title} scrollY={scrollY} {...backdropProps} />
      <View
        onLayout={(event) => setTextHeight(event.nativeEvent.layout.height)}
        className="gap-1"
        style={{ width: textWidth }}
      >
        <TitleHeading name={title.name} width={textWidth} numberOfLines={3} />
        <Text variant="secondary" numberOfLines={2}>
          {joinDetails(describeTitle(title), describeResumeOrigin(title.resume))}
        </Text>
        {isTablet ? (
          <View className="mt-1 gap-1">
            <TitleBadges title={title} />
            <HeroOverview titleId={title.id} />
          </View>
        ) : null}
        <HeroButtons title={title} />
      </View>
    </View>
  );
}
