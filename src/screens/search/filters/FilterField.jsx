import { View } from 'react-native';

import { Text } from '../../../components';

/** A filter's label above its control, with an optional `detail` on the right. */
export function FilterField({ label, detail, detailColor = 'accentText', children }) {
  return (
    <View role="group" aria-label={label} className="gap-0.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 pt-1">
        <Text role="heading" aria-level={2} variant="label">
          {label}
        </Text>
        {detail ? (
          <Text variant="label" color={detailColor} isTabular>
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

/** A line in place of a control that has nothing to offer. */
export function FilterNote({ children }) {
  return (
    <Text variant="secondary" color="muted" className="py-3">
      {children}
    </Text>
  );
}
