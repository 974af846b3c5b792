import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A full-width choice among two to four options. With large text it wraps.
 * @param {{ label: string, options: { value: any, label: string }[], value: any, onChange: (value: any) => void }} props
 */
export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-[22px] bg-foreground/5">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            hasHaptics
            onPress={() => onChange(option.value)}
            className="shrink grow p-1"
          >
            <View
              className={`min-h-9 grow items-center justify-center rounded-[18px] px-1 ${isSelected ? 'bg-accent' : ''}`}
            >
              <Text variant="label" color={isSelected ? 'white' : 'muted'} className="text-center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
