import { Children } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** A rounded, bordered surface. */
export function Card({ className = '', ...viewProps }) {
  return (
    <View
      className={`overflow-hidden rounded-card border border-border bg-surface ${className}`}
      {...viewProps}
    />
  );
}

/** A card of rows with separators, an optional `title` and `detail` above, and a `footer` below. */
export function ListGroup({ title, detail, footer, children }) {
  return (
    <View className="gap-2">
      {title ? (
        <View className="flex-row items-center justify-between gap-3 px-1">
          <Text role="heading" aria-level={2} variant="overline" color="muted" className="shrink">
            {title}
          </Text>
          {detail ? (
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          ) : null}
        </View>
      ) : null}
      <Card>
        {Children.toArray(children).map((row, index) => (
          // Each separator hangs above its row, so that a row which renders null adds no second line.
          <View key={row.key} className="overflow-hidden">
            {index > 0 ? <View className="absolute left-4 right-0 top-0 h-px bg-border" /> : null}
            {row}
          </View>
        ))}
      </Card>
      {footer ? (
        <Text variant="caption" color="muted" className="px-1">
          {footer}
        </Text>
      ) : null}
    </View>
  );
}
