import { View } from 'react-native';

import { IconTile, Text, Touchable } from '../../components';

/** A square shortcut of More, with a count in `detail`. */
export function MoreTile({ icon, tint, title, detail, onPress }) {
  return (
    <Touchable
      aria-label={detail ? `${title}, ${detail}` : title}
      onPress={onPress}
      className="min-w-[88px] flex-1 gap-3 rounded-card border border-border bg-surface p-3"
    >
      <IconTile icon={icon} tint={tint} size={34} />
      <View>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="muted">
          {detail ?? ' '}
        </Text>
      </View>
    </Touchable>
  );
}
