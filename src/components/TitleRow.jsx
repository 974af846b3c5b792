import { FlatList, View } from 'react-native';

import { useLayout } from '../hooks/useLayout';
import { SectionHeader } from './SectionHeader';
import { TitleCard } from './TitleCard';

/** Card widths in rows, by shape. */
export const ROW_CARD_WIDTHS = { poster: 118, wide: 220 };

/**
 * A full-bleed scrolling row under a heading; nothing if `titles` is empty.
 * `renderCard(item)` replaces the TitleCard, for items of another kind that have an `id`.
 */
export function TitleRow({ heading, titles, shape = 'poster', onSeeAll, renderCard }) {
  const { pageInset, contentWidth } = useLayout();
  const width = ROW_CARD_WIDTHS[shape];
  if (titles.length === 0) return null;
  return (
    <View>
      <SectionHeader title={heading} onAction={onSeeAll} style={{ paddingHorizontal: pageInset }} />
      <FlatList
        horizontal
        data={titles}
        renderItem={({ item }) =>
          renderCard ? renderCard(item) : <TitleCard title={item} shape={shape} width={width} />
        }
        initialNumToRender={Math.ceil(contentWidth / width)}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: pageInset, gap: 12 }}
      />
    </View>
  );
}
