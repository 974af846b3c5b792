import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import { useBackToExitMode } from '../hooks/useBackToExitMode';
import { useLayout } from '../hooks/useLayout';
import { useScreenInsets } from '../hooks/useScreenInsets';
import { SelectionBar } from './SelectionBar';
import { SkeletonGroup } from './Skeleton';
import { TitleCard, TitleCardSkeleton } from './TitleCard';

const GAP = 12;

function getPosterColumnCount(width) {
  if (width < 500) return 3;
  if (width < 800) return 5;
  return width < 1000 ? 6 : 7;
}

function useGridMetrics(shape, endInset = 0) {
  const { contentWidth, pageInset, hasLargeText } = useLayout();
  // Large text needs wider cards for its captions.
  const posterColumnCount = getPosterColumnCount(contentWidth) - (hasLargeText ? 1 : 0);
  const columnCount = shape === 'wide' ? Math.ceil(posterColumnCount / 2) : posterColumnCount;
  const cardWidth = Math.floor((contentWidth - 2 * pageInset - endInset + GAP) / columnCount - GAP);
  return { columnCount, cardWidth, pageInset };
}

/** The loading state of a grid. */
export function GridSkeleton({ shape }) {
  const { columnCount, cardWidth, pageInset } = useGridMetrics(shape);
  return (
    <SkeletonGroup
      style={{
        flex: 1,
        overflow: 'hidden',
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: GAP,
        paddingHorizontal: pageInset,
        paddingTop: 8,
      }}
    >
      {Array.from({ length: columnCount * 4 }, (_, index) => (
        <TitleCardSkeleton key={index} width={cardWidth} shape={shape} />
      ))}
    </SkeletonGroup>
  );
}

/** A TitleCard that a long press, or a press while `selection` is active, selects. */
export function SelectableCard({ title, selection, ...cardProps }) {
  const toggleTitle = () => selection.toggle(title);
  const selectingProps = selection.isActive
    ? { isSelected: selection.isSelected(title), onPress: toggleTitle }
    : {};
  return (
    <TitleCard
      title={title}
      onLongPress={toggleTitle}
      accessibilityActions={[{ name: 'longpress', label: 'Select' }]}
      onAccessibilityAction={toggleTitle}
      {...selectingProps}
      {...cardProps}
    />
  );
}

/**
 * A recycling grid with the bar for `selection` below it. `renderCard(item, width)` draws a cell.
 * `endInset` and `children` are for an index beside it; other props go to FlashList.
 */
export function SelectableGrid({ selection, renderCard, shape, endInset = 0, children, ...listProps }) {
  const { columnCount, cardWidth, pageInset } = useGridMetrics(shape, endInset);
  const insets = useScreenInsets();
  useBackToExitMode(selection.isActive, selection.stop);
  return (
    <>
      <View className="flex-1">
        <FlashList
          key={columnCount}
          numColumns={columnCount}
          renderItem={({ item }) => <View className="items-center pb-4">{renderCard(item, cardWidth)}</View>}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{
            paddingTop: 8,
            paddingLeft: pageInset - GAP / 2,
            paddingRight: pageInset - GAP / 2 + endInset,
            paddingBottom: selection.isActive ? 0 : insets.bottom,
          }}
          {...listProps}
        />
        {children}
      </View>
      {selection.isActive ? <SelectionBar selection={selection} /> : null}
    </>
  );
}
