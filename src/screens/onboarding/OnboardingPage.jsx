import { ScrollView, View } from 'react-native';

import { Icon, IconTile, PosterFan, Text } from '../../components';
import { useLayout } from '../../hooks/useLayout';

const MIN_REGULAR_HEIGHT = 700;

function Illustration({ page, width }) {
  return (
    <View className="items-center pb-6">
      <PosterFan uris={page.posters} width={width} />
      <View className="absolute bottom-0 h-16 w-16 items-center justify-center rounded-full border-4 border-background bg-accent">
        <Icon icon={page.icon} size={26} color="white" />
      </View>
    </View>
  );
}

/** One page: fanned posters, a headline and three points. Side by side in landscape. */
export function OnboardingPage({ page, width, isCurrent }) {
  const { height, isLandscape, isShort } = useLayout();
  const isCompact = height < MIN_REGULAR_HEIGHT;
  const hasBadge = isLandscape || !isShort;
  const illustrationWidth = isLandscape
    ? Math.min(width * 0.4, height * 0.62)
    : Math.min(width - 64, height * (isCompact ? 0.26 : 0.39));
  return (
    <ScrollView
      aria-hidden={!isCurrent}
      tabIndex={isCurrent ? 0 : -1}
      style={{ width }}
      contentContainerStyle={{
        flexGrow: 1,
        justifyContent: 'center',
        paddingHorizontal: 24,
        paddingVertical: 8,
      }}
    >
      <View
        className={`items-center justify-center ${isLandscape ? 'flex-row gap-16' : ''} ${isCompact ? 'gap-y-3' : 'gap-y-6'}`}
      >
        {hasBadge ? (
          <Illustration page={page} width={illustrationWidth} />
        ) : (
          <PosterFan uris={page.posters} width={height * 0.19} />
        )}
        <View className={`w-full max-w-[400px] shrink ${isCompact ? 'gap-3' : 'gap-5'}`}>
          <Text role="heading" variant={isCompact ? 'title' : 'display'}>
            {isCompact ? page.title.replace('\n', ' ') : page.title}
          </Text>
          {page.points.map((point) => (
            <View key={point.title} accessible className="flex-row items-center gap-4">
              <IconTile icon={point.icon} tint={point.tint} size={isCompact ? 36 : 44} />
              <View className="flex-1">
                <Text variant="bodyStrong">{point.title}</Text>
                <Text variant="secondary" color="muted">
                  {point.text}
                </Text>
              </View>
            </View>
          ))}
        </View>
      </View>
    </ScrollView>
  );
}
