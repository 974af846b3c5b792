import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from './Chip';

/** How much of the previous pill stays visible. */
const PEEK_WIDTH = 32;

/**
 * A scrolling row of mutually exclusive pills. `inset` pads the ends of a full-bleed row.
 * @param {{ label: string, options: { value: any, label: string }[], value: any, onChange: (value: any) => void, leading?: import('react').ReactNode, inset?: number }} props
 */
export function PillToggles({ label, options, value, onChange, leading, inset = 0 }) {
  const scrollView = useRef(null);
  const [initialValue] = useState(value);

  // A pill that starts selected, such as a late season, can lie beyond the edge.
  function revealPill({ nativeEvent: { layout } }) {
    scrollView.current.scrollTo({ x: Math.max(0, layout.x - PEEK_WIDTH), animated: false });
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ paddingHorizontal: inset, alignItems: 'center', gap: 8 }}
    >
      {leading}
      {leading ? <View className="h-5 w-px bg-border" /> : null}
      <View role="radiogroup" aria-label={label} className="flex-row gap-2">
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onLayout={option.value === initialValue ? revealPill : undefined}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
