import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { FONTS, useTheme } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

function FramedInput({
  label,
  hasError,
  leading,
  trailing,
  frameClassName,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accentText : colors.border;
  return (
    <View
      className={`flex-row items-center gap-2.5 border bg-raised pl-4 ${trailing ? 'pr-1' : 'pr-4'} ${frameClassName}`}
      style={{ borderColor: hasError ? colors.danger : validBorderColor }}
    >
      {leading}
      <TextInput
        aria-label={label}
        aria-invalid={hasError}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accentText}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className="min-h-12 min-w-0 flex-1 py-2"
        // The frame shows the focus, so the input draws no outline.
        style={[
          {
            fontFamily: FONTS.regular,
            fontSize: 16,
            color: colors.foreground,
            outlineWidth: 0,
            outlineStyle: 'solid',
          },
          style,
        ]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

/**
 * A labelled text input with its hint or error below it.
 * @param {{ label: string, error?: string, hint?: string, trailing?: import('react').ReactNode } & import('react-native').TextInputProps} props
 */
export function TextField({ label, error, hint, className = '', ...inputProps }) {
  useAnnouncement(error);
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="label">{label}</Text>
      <FramedInput label={label} hasError={Boolean(error)} frameClassName="rounded-artwork" {...inputProps} />
      {error ? (
        <Text role="alert" variant="secondary" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="secondary" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** A pill-shaped search input with a clear button. `label` is for screen readers. */
export function SearchField({ value, onChangeText, className = '', ...inputProps }) {
  return (
    <FramedInput
      role="searchbox"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      frameClassName={`rounded-full ${className}`}
      leading={<Icon icon={Search} color="muted" />}
      trailing={
        value ? (
          <IconButton icon={CircleX} label="Clear text" variant="plain" onPress={() => onChangeText('')} />
        ) : null
      }
      {...inputProps}
    />
  );
}
