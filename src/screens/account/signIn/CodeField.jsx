import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '../../../components';
import { applyCodeEdit, CODE_LENGTH } from '../../../domain/account/signInInput';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useTheme } from '../../../theme';

// iOS sends no touches to a view whose opacity is below 0.01.
const INVISIBLE_STYLE = { opacity: 0.02, color: 'transparent', fontSize: 16 };

function DigitBox({ digit, isActive, hasError }) {
  const { colors } = useTheme();
  const validBorderColor = isActive ? colors.accentText : colors.border;
  return (
    <View
      className="h-[60px] flex-1 items-center justify-center rounded-artwork border-2 bg-raised"
      style={{ borderColor: hasError ? colors.danger : validBorderColor }}
    >
      {digit ? (
        <Text variant="title" isTabular maxFontSizeMultiplier={1.5}>
          {digit}
        </Text>
      ) : null}
      {isActive && !digit ? <View className="h-6 w-0.5 rounded-full bg-accent-text" /> : null}
    </View>
  );
}

/** Six boxes under one invisible input, so that paste, autofill and screen readers meet a single field. */
export function CodeField({ label, value, error, onChange }) {
  const { scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <DigitBox
              key={index}
              digit={value[index]}
              isActive={isFocused && index === value.length}
              hasError={Boolean(error)}
            />
          ))}
        </View>
        {/* No maxLength, which would cut a pasted "123 456" short. */}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={scheme}
          onChangeText={(text) => onChange(applyCodeEdit(value, text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, INVISIBLE_STYLE]}
        />
      </View>
      {error ? (
        <Text role="alert" variant="secondary" color="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
