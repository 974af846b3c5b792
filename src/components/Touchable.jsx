import { selectionAsync } from 'expo-haptics';
import { Pressable } from 'react-native';

/**
 * A Pressable that dims while pressed. Toggles set `hasHaptics`.
 * @param {{ hasHaptics?: boolean } & import('react-native').PressableProps} props
 */
export function Touchable({
  role = 'button',
  className = '',
  hasHaptics,
  disabled,
  onPress,
  ...pressableProps
}) {
  function handlePress() {
    if (hasHaptics) selectionAsync();
    onPress?.();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={handlePress}
      className={`active:opacity-60 ${disabled ? 'opacity-50' : ''} ${className}`}
      {...pressableProps}
    />
  );
}
