import { LinearGradient } from 'expo-linear-gradient';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useLayout } from '../hooks/useLayout';
import { useTheme } from '../theme';
import { Button } from './Button';
import { Icon, IconTile } from './Icon';
import { Text } from './Text';

const FRONT_CARD_STYLE = {
  width: 80,
  height: 116,
  borderRadius: 14,
  alignItems: 'center',
  justifyContent: 'center',
  boxShadow: '0 10px 24px rgba(0, 0, 0, 0.25)',
};
const BACK_CARD_CLASS_NAME =
  'absolute top-5 h-24 w-[68px] rounded-artwork border border-accent-text/20 bg-accent-text/15';

function Illustration({ icon }) {
  const { colors } = useTheme();
  // The full illustration would push the action off a short screen.
  const { isShort } = useLayout();
  if (isShort) return <IconTile icon={icon} size={56} />;
  return (
    <View className="mb-4 h-32 w-44 items-center">
      <View className={`left-2 ${BACK_CARD_CLASS_NAME}`} style={{ transform: [{ rotate: '-14deg' }] }} />
      <View className={`right-2 ${BACK_CARD_CLASS_NAME}`} style={{ transform: [{ rotate: '14deg' }] }} />
      <LinearGradient colors={[colors.accent, colors.accentDeep]} style={FRONT_CARD_STYLE}>
        <Icon icon={icon} size={34} color="white" strokeWidth={1.75} />
      </LinearGradient>
    </View>
  );
}

/** An illustration, one sentence and the next action, centred in the free space. */
export function EmptyState({ icon, title, message, actionLabel, onAction, children }) {
  return (
    <View className="w-full max-w-[420px] grow items-center justify-center gap-2 self-center px-4 py-8">
      <Illustration icon={icon} />
      <Text role="heading" aria-level={2} variant="title" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" className="text-center">
          {message}
        </Text>
      ) : null}
      {onAction ? <Button label={actionLabel} onPress={onAction} className="mt-4 min-w-44" /> : null}
      {children}
    </View>
  );
}

/** An announced EmptyState that says what failed and offers a retry. */
export function ErrorState({
  icon = CircleAlert,
  title = 'Couldn’t load this',
  message = 'Nothing is lost. Try again in a moment.',
  onRetry,
  children,
}) {
  useAnnouncement(title);
  return (
    <EmptyState icon={icon} title={title} message={message} actionLabel="Try again" onAction={onRetry}>
      {children}
    </EmptyState>
  );
}
