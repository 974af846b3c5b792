import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';

import { useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The wide Play or Resume button. With `progress` above 0, its fill shows that fraction. */
export function PlayButton({ label, detail, progress = 0, icon = Play, className = '', ...touchableProps }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={detail ? `${label}, ${detail}` : label}
      className={`min-h-[52px] justify-center overflow-hidden rounded-full ${className}`}
      style={{ backgroundColor: progress > 0 ? colors.accentDeep : colors.accent }}
      {...touchableProps}
    >
      <View className="absolute inset-y-0 left-0 bg-accent" style={{ width: `${progress * 100}%` }} />
      <View
        className={`flex-row flex-wrap items-center gap-x-3 px-5 py-1 ${detail ? 'justify-between' : 'justify-center'}`}
      >
        <View className="shrink flex-row items-center gap-2">
          <Icon icon={icon} color="white" size={18} isFilled={icon === Play} />
          <Text variant="bodyStrong" color="white" className="shrink">
            {label}
          </Text>
        </View>
        {detail ? (
          <Text variant="secondary" color="white" isTabular>
            {detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}
