import { View } from 'react-native';

import { ROW_CARD_WIDTHS, Skeleton, SkeletonGroup, TitleCardSkeleton } from '../../components';
import { useLayout } from '../../hooks/useLayout';
import { useHeroHeight } from './Hero';

/** The shapes of the hero and two rows. */
export function LibrarySkeleton() {
  const { pageInset, contentWidth } = useLayout();
  return (
    <SkeletonGroup style={{ flex: 1, overflow: 'hidden', paddingLeft: pageInset, gap: 24 }}>
      <View className="justify-end gap-3" style={{ height: useHeroHeight() }}>
        <Skeleton className="h-8 w-48" />
        <Skeleton className="h-4 w-56" />
        <Skeleton className="h-[52px] w-64 rounded-full" />
      </View>
      {['wide', 'poster'].map((shape) => (
        <View key={shape} className="gap-3">
          <Skeleton className="h-5 w-40" />
          <View className="flex-row gap-3">
            {Array.from({ length: Math.ceil(contentWidth / ROW_CARD_WIDTHS[shape]) }, (_, index) => (
              <TitleCardSkeleton key={index} shape={shape} width={ROW_CARD_WIDTHS[shape]} />
            ))}
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}
