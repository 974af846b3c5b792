import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  raised: { className: 'border border-border/60 bg-raised', color: 'foreground' },
  overlay: { className: 'border border-white/15 bg-black/50', color: 'white' },
  accent: { className: 'bg-accent', color: 'white' },
  plain: { className: '', color: 'muted' },
};

/**
 * A round button with an icon. `label` is for screen readers; `overlay` suits artwork and video.
 * @param {{ icon: Function, label: string, variant?: keyof typeof VARIANTS, size?: number, color?: string, isFilled?: boolean, badge?: number } & import('react-native').PressableProps} props
 */
export function IconButton({
  icon,
  label,
  variant = 'raised',
  size = 44,
  color,
  isFilled,
  badge,
  className = '',
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={label}
      className={`items-center justify-center rounded-full ${VARIANTS[variant].className} ${className}`}
      style={{ width: size, height: size }}
      {...touchableProps}
    >
      <Icon
        icon={icon}
        size={Math.round(size * 0.46)}
        color={color ?? VARIANTS[variant].color}
        isFilled={isFilled}
      />
      {badge ? (
        <View className="absolute -right-1.5 -top-1.5 h-6 min-w-6 items-center justify-center rounded-full border-2 border-background bg-foreground px-1">
          <Text variant="caption" color="background" allowFontScaling={false}>
            {badge}
          </Text>
        </View>
      ) : null}
    </Touchable>
  );
}
