import { ActivityIndicator } from 'react-native';

import { useTheme, withAlpha } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function getVariantColors(variant, colors) {
  return {
    primary: { fill: colors.accent, content: colors.white },
    secondary: { fill: withAlpha(colors.foreground, 0.09), content: colors.foreground },
    tinted: { fill: withAlpha(colors.accentText, 0.15), content: colors.accentText },
    text: { fill: 'transparent', content: colors.accentText },
    danger: { fill: colors.dangerFill, content: colors.white },
    white: { fill: colors.white, content: colors.accentDeep },
    warning: { fill: colors.star, content: colors.ink },
  }[variant];
}

/**
 * A pill-shaped button. It stretches in a column, like any View.
 * @param {{ label: string, variant?: 'primary'|'secondary'|'tinted'|'text'|'danger'|'white'|'warning', size?: 'large'|'small', icon?: Function, isLoading?: boolean } & import('react-native').PressableProps} props
 */
export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading,
  disabled,
  className = '',
  ...touchableProps
}) {
  const { fill, content } = getVariantColors(variant, useTheme().colors);
  const isLarge = size === 'large';
  const smallPadding = variant === 'text' ? 'px-2' : 'px-4';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={`min-w-11 flex-row items-center justify-center gap-2 rounded-full py-2 ${isLarge ? 'min-h-[52px] px-6' : `min-h-11 ${smallPadding}`} ${className}`}
      style={{ backgroundColor: fill }}
      {...touchableProps}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={content} /> : null}
      {icon && !isLoading ? <Icon icon={icon} color={content} size={isLarge ? 20 : 18} /> : null}
      <Text variant={isLarge ? 'bodyStrong' : 'label'} color={content} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
