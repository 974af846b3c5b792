import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';

import { useLayout } from '../hooks/useLayout';
import { useScreenInsets } from '../hooks/useScreenInsets';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MAX_COLUMN_WIDTH = 720;

function TabHeader({ title, actions }) {
  return (
    <View className="min-h-14 flex-row flex-wrap items-center justify-between gap-x-3">
      <Text role="heading" variant="display" className="shrink">
        {title}
      </Text>
      <View className="flex-row items-center gap-2">{actions}</View>
    </View>
  );
}

function StackHeader({ title, subtitle, actions, onBack }) {
  const navigation = useNavigation();
  return (
    <View className="min-h-11 flex-row items-center gap-2">
      <View className="min-w-11 flex-1 flex-row">
        <IconButton icon={ChevronLeft} label="Back" onPress={onBack ?? navigation.goBack} />
      </View>
      <View className="max-w-[56%] items-center">
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className="max-w-full"
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className="min-w-11 flex-1 flex-row items-center justify-end gap-2">{actions}</View>
    </View>
  );
}

/**
 * The frame of a screen: header, safe areas, keyboard avoidance and a scrolling column.
 * With `isScrollable={false}` the children fill the frame, and pad themselves.
 * @param {{ title: string, subtitle?: string, isTab?: boolean, actions?: import('react').ReactNode, footer?: import('react').ReactNode, isScrollable?: boolean, onBack?: () => void, children: import('react').ReactNode }} props
 */
export function Screen({ isTab, footer, isScrollable = true, children, ...headerProps }) {
  const insets = useScreenInsets();
  const { pageInset } = useLayout();
  const Header = isTab ? TabHeader : StackHeader;
  const fullWidthStyle = { paddingHorizontal: pageInset };
  const columnStyle = { ...fullWidthStyle, width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center' };
  // The keyboard covers the footer's bottom inset, so that the footer sits directly on it.
  const keyboardOffset = footer ? -insets.bottom : 0;
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={keyboardOffset} style={{ flex: 1 }}>
      <View className="flex-1 bg-background" style={{ paddingTop: insets.top + 8 }}>
        <View className="pb-2" style={isTab && isScrollable ? columnStyle : fullWidthStyle}>
          <Header {...headerProps} />
        </View>
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
              ...columnStyle,
              flexGrow: 1,
              gap: 20,
              paddingTop: 8,
              paddingBottom: 24 + (footer ? 0 : insets.bottom),
            }}
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? (
          <View className="gap-2 pt-3" style={[columnStyle, { paddingBottom: insets.bottom + 12 }]}>
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}
