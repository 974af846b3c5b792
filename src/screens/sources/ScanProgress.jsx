import { keepPreviousData } from '@tanstack/react-query';
import { View } from 'react-native';

import { Artwork, ProgressBar, Text } from '../../components';
import { useLayout } from '../../hooks/useLayout';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { useServices } from '../../hooks/useServices';

const POSTER_WIDTH = 36;

/** The bar of a running scan, over the posters of the titles that it found last. */
export function ScanProgress({ label, progress }) {
  const { sources } = useServices();
  const { foundFileCount, doneFileCount, newTitleIds } = progress;
  const titleIds = newTitleIds.slice(0, useLayout().width < 360 ? 3 : 4);
  const { data: titles = [] } = useScreenQuery({
    queryKey: ['library', 'cards', titleIds],
    queryFn: () => sources.listTitleCards(titleIds),
    placeholderData: keepPreviousData,
  });

  return (
    <View className="gap-3">
      <ProgressBar label={`Scanning ${label}`} progress={doneFileCount / Math.max(foundFileCount, 1)} />
      {titles.length > 0 ? (
        <View accessible className="flex-row items-center gap-1.5">
          {titles.map((title) => (
            <Artwork key={title.id} uri={title.posterUri} name={title.name} width={POSTER_WIDTH} />
          ))}
          <View className="flex-1 pl-1.5">
            <Text variant="caption" color="muted">
              Just found
            </Text>
            <Text variant="label" numberOfLines={2}>
              {titles[0].name}
            </Text>
          </View>
        </View>
      ) : null}
    </View>
  );
}
