import { View } from 'react-native';

import { useLayout } from '../hooks/useLayout';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One choice of a radio group. */
export function RadioRow({ label, detail, isSelected, onPress, disabled }) {
  const { isLandscape } = useLayout();
  return (
    <Touchable
      role="radio"
      aria-label={detail ? `${label}, ${detail}` : label}
      aria-checked={isSelected}
      disabled={disabled}
      hasHaptics
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-artwork px-3 py-2 ${isLandscape ? 'min-h-11' : 'min-h-12'} ${isSelected ? 'bg-accent-text/15' : ''}`}
    >
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
        <Text variant={isSelected ? 'bodyStrong' : 'body'} className="shrink">
          {label}
        </Text>
        {detail ? (
          <Text variant="secondary" color="muted" className="shrink">
            {detail}
          </Text>
        ) : null}
      </View>
      <View
        className={`h-[22px] w-[22px] items-center justify-center rounded-full border-2 ${isSelected ? 'border-accent-text' : 'border-muted/70'}`}
      >
        {isSelected ? <View className="h-3 w-3 rounded-full bg-accent-text" /> : null}
      </View>
    </Touchable>
  );
}

/**
 * A sheet of radio rows that closes on a choice.
 * @param {{ isOpen: boolean, onClose: () => void, title: string, options: { value: any, label: string, detail?: string }[], value: any, onChange: (value: any) => void }} props
 */
export function OptionSheet({ options, value, onChange, children, ...sheetProps }) {
  function selectOption(option) {
    onChange(option.value);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title} className="-mx-2">
        {options.map((option) => (
          <RadioRow
            key={String(option.value)}
            label={option.label}
            detail={option.detail}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
      {children}
    </Sheet>
  );
}
