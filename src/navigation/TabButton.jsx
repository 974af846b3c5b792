import { View } from 'react-native';

import { Icon, Text, Touchable } from '../components';

/** One destination of the tab bar or the side rail. */
export function TabButton({ tab, isSelected, onPress, className = '' }) {
  const color = isSelected ? 'accentText' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-label={tab.name}
      aria-selected={isSelected}
      onPress={onPress}
      className={`min-h-14 items-center justify-center gap-0.5 ${className}`}
    >
      <View
        className={`h-[30px] w-14 items-center justify-center rounded-full ${isSelected ? 'bg-accent-text/15' : 'bg-transparent'}`}
      >
        <Icon icon={tab.icon} size={22} color={color} />
      </View>
      <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.25}>
        {tab.name}
      </Text>
    </Touchable>
  );
}
