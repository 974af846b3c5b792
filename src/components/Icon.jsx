import { View } from 'react-native';

import { useTheme, withAlpha } from '../theme';

/** A decorative lucide icon. `color` is a token name or a CSS colour. */
export function Icon({ icon: Glyph, size = 20, color = 'foreground', isFilled, strokeWidth = 2 }) {
  const resolvedColor = useTheme().resolveColor(color);
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={resolvedColor}
        fill={isFilled ? resolvedColor : 'none'}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}

/** An icon on a rounded square of its own tint. */
export function IconTile({ icon, tint = 'accentText', size = 36 }) {
  const backgroundColor = withAlpha(useTheme().resolveColor(tint), 0.16);
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor }}
    >
      <Icon icon={icon} color={tint} size={Math.round(size * 0.52)} />
    </View>
  );
}
