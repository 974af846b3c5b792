import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastContext } from '../hooks/useToast';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;
const HEADER_HEIGHT = 60;

function Toast({ toast, onDismiss }) {
  const { message, tone = 'success', action } = toast;
  const insets = useSafeAreaInsets();

  function runAction() {
    onDismiss();
    action.onPress();
  }

  // It sits below the header, clear of the keyboard, the tabs and the mini player.
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-4 items-center"
      style={{ top: insets.top + HEADER_HEIGHT }}
    >
      <Animated.View
        entering={FadeInUp.duration(200)}
        pointerEvents={action ? 'auto' : 'none'}
        style={{ maxWidth: '100%' }}
      >
        <View
          role="status"
          className="min-h-12 max-w-[480px] flex-row items-center gap-2.5 rounded-3xl border border-border bg-raised px-4"
          style={{ boxShadow: '0 8px 24px rgba(0, 0, 0, 0.3)' }}
        >
          <Icon icon={tone === 'danger' ? CircleAlert : CircleCheck} color={tone} />
          <Text variant="label" className="shrink py-3">
            {message}
          </Text>
          {action ? <Button label={action.label} variant="text" size="small" onPress={runAction} /> : null}
        </View>
      </Animated.View>
    </View>
  );
}

/** Provides `useToast` and draws the current toast above `children`. */
export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const showToast = useCallback((message, options) => {
    setToast({ message, ...options });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const durationMs = toast.action || toast.tone === 'danger' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast ? <Toast key={toast.message} toast={toast} onDismiss={() => setToast(null)} /> : null}
    </ToastContext>
  );
}
