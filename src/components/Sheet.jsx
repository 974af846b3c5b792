import X from 'lucide-react-native/icons/x';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ThemeScope, useTheme } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useSheetPlacement } from './useSheetPlacement';
import { useSheetPresence } from './useSheetPresence';
import { useSheetQueue } from './useSheetQueue';

const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 900;

function SheetPanel({ progress, onClose, title, action, footer, isScrollable = true, children }) {
  const { colors } = useTheme();
  const { container, panel, offset, isDraggable = false, scrimOpacity = 0.6 } = useSheetPlacement();
  const dragY = useSharedValue(0);
  const dragGesture = Gesture.Pan()
    .enabled(isDraggable)
    .activeOffsetY(8)
    .onUpdate((event) => dragY.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      dragY.set(withTiming(0));
    });
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.value * scrimOpacity }));
  const motionStyle = useAnimatedStyle(() => ({
    opacity: Math.max(offset.opacity, progress.value),
    transform: [
      { translateX: (1 - progress.value) * offset.x },
      { translateY: (1 - progress.value) * offset.y + dragY.value },
    ],
  }));

  return (
    <View style={[{ flex: 1 }, container]}>
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="flex-1 bg-black" />
      </Animated.View>
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[{ flexShrink: 1, backgroundColor: colors.surface }, panel, motionStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} className="pb-1 pl-4 pr-2 pt-2">
            {isDraggable ? <View className="h-1 w-9 self-center rounded-full bg-muted/40" /> : null}
            <View className="min-h-12 flex-row items-center gap-1">
              <Text
                role="heading"
                variant="title"
                numberOfLines={3}
                maxFontSizeMultiplier={1.4}
                className="flex-1 py-1"
              >
                {title}
              </Text>
              {action}
              <IconButton icon={X} label="Close" variant="plain" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 4, paddingBottom: 12, gap: 16 }}
          >
            {children}
          </ScrollView>
        ) : (
          <View className="shrink grow">{children}</View>
        )}
        {footer ? <View className="gap-2 px-4 pb-1 pt-3">{footer}</View> : null}
      </Animated.View>
    </View>
  );
}

/**
 * A modal sheet. `onClose` asks the owner to clear `isOpen`. `onClosed` runs once the sheet has
 * left the screen: open another sheet or a system picker from there.
 * @param {{ isOpen: boolean, onClose: () => void, onClosed?: () => void, title: string, action?: import('react').ReactNode, footer?: import('react').ReactNode, isScrollable?: boolean, children: import('react').ReactNode }} props
 */
export function Sheet({ isOpen, onClosed, ...panelProps }) {
  const { isMounted, progress } = useSheetPresence(isOpen, onClosed);
  const isPresented = useSheetQueue(isMounted);
  if (!isPresented) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panelProps.title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={panelProps.onClose}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        <ThemeScope className="flex-1">
          <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
            <SheetPanel progress={progress} {...panelProps} />
          </KeyboardAvoidingView>
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
