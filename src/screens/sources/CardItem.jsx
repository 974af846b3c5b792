import { View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';

const MAX_COLUMN_WIDTH = 720;

/** Returns the padding that centres a virtualised list in the column of a Screen. */
export function useListColumnStyle() {
  const { contentWidth, pageInset } = useLayout();
  return {
    paddingHorizontal: pageInset + Math.max(0, contentWidth - MAX_COLUMN_WIDTH) / 2,
    paddingVertical: 8,
  };
}

/** One row's slice of a card, for lists that are too long for ListGroup. */
export function CardItem({ isFirst, isLast, children }) {
  const topClassName = isFirst ? 'rounded-t-card border-t' : '';
  const bottomClassName = isLast ? 'rounded-b-card border-b' : '';
  return (
    <View className={`overflow-hidden border-x border-border bg-surface ${topClassName} ${bottomClassName}`}>
      {isFirst ? null : <View className="ml-4 h-px bg-border" />}
      {children}
    </View>
  );
}
