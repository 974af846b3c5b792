import { View } from 'react-native';

import { IconTile, Text, Touchable } from '../../components';
import { useLayout } from '../../hooks/useLayout';

/** In less room the tiles take the width of their text, and wrap. */
const MIN_EQUAL_TILES_WIDTH = 360;

/** A square shortcut of More, with a count in `detail`. */
export function MoreTile({ icon, tint, title, detail, onPress }) {
  const { contentWidth, fontScale } = useLayout();
  const hasRoomForEqualTiles = contentWidth / fontScale >= MIN_EQUAL_TILES_WIDTH;
  return (
    <Touchable
      aria-label={detail ? `${title}, ${detail}` : title}
      onPress={onPress}
      className={`grow gap-3 rounded-card border border-border bg-surface p-3 ${hasRoomForEqualTiles ? 'basis-0' : ''}`}
    >
      <IconTile icon={icon} tint={tint} size={34} />
      <View>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="muted">
          {detail ?? '…'}
        </Text>
      </View>
    </Touchable>
  );
}
