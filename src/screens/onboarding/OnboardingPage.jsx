import { ScrollView, View } from 'react-native';

import { Icon, IconTile, PosterFan, Text } from '../../components';
import { useLayout } from '../../hooks/useLayout';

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
  const { height, isLandscape } = useLayout();
  const isShort = height < 700;
  const illustrationWidth = isLandscape
    ? Math.min(width * 0.4, height * 0.62)
    : Math.min(width - 64, height * (isShort ? 0.26 : 0.39));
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
        className={`items-center justify-center ${isLandscape ? 'flex-row gap-16' : ''} ${isShort ? 'gap-y-3' : 'gap-y-6'}`}
      >
        <Illustration page={page} width={illustrationWidth} />
        <View className={`w-full max-w-[400px] shrink ${isShort ? 'gap-3' : 'gap-5'}`}>
          <Text role="heading" variant={isShort ? 'title' : 'display'}>
            {isShort ? page.title.replace('\n', ' ') : page.title}
          </Text>
          {page.points.map((point) => (
            <View key={point.title} accessible className="flex-row items-center gap-4">
              <IconTile icon={point.icon} tint={point.tint} size={isShort ? 36 : 44} />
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
