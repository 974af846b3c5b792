import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A 36 pt pill in a 44 pt touch target: a checkbox if `isSelected` is passed, a removable
 * value if `onRemove` is, and otherwise a button.
 */
export function Chip({ label, icon, isSelected, onPress, onRemove, ...touchableProps }) {
  const isToggle = isSelected !== undefined;
  const toggleColor = isSelected ? 'white' : 'muted';
  const color = isToggle ? toggleColor : 'accentText';
  return (
    <Touchable
      role={isToggle ? 'checkbox' : 'button'}
      aria-label={onRemove ? `Remove ${label}` : label}
      aria-checked={isSelected}
      hasHaptics={isToggle}
      onPress={onRemove ?? onPress}
      className="max-w-full py-1"
      {...touchableProps}
    >
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-4 py-1 ${isSelected ? 'border-accent bg-accent' : 'border-border/70 bg-raised'}`}
      >
        {icon ? <Icon icon={icon} size={16} color={color} /> : null}
        <Text variant="label" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {onRemove ? <Icon icon={X} size={15} color={color} /> : null}
      </View>
    </Touchable>
  );
}

/** A small static pill for a rating or a format. */
export function Badge({ label, icon, iconColor = 'star' }) {
  return (
    <View className="min-h-6 flex-row items-center gap-1 rounded-full bg-foreground/10 px-2.5">
      {icon ? <Icon icon={icon} size={12} color={iconColor} isFilled /> : null}
      <Text variant="caption">{label}</Text>
    </View>
  );
}
