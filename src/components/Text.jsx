import { Text as NativeText } from 'react-native';

import { TYPE_STYLES, useTheme } from '../theme';

const TABULAR_STYLE = { fontVariant: ['tabular-nums'] };

/**
 * Text in a style of the type scale. `color` is a token name or a CSS colour.
 * @param {{ variant?: keyof typeof TYPE_STYLES, color?: string, isTabular?: boolean } & import('react-native').TextProps} props
 */
export function Text({ variant = 'body', color = 'foreground', isTabular, style, ...textProps }) {
  const { resolveColor } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'display' ? 1.4 : 2}
      style={[TYPE_STYLES[variant], { color: resolveColor(color) }, isTabular && TABULAR_STYLE, style]}
      {...textProps}
    />
  );
}
