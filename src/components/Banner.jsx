import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTheme, withAlpha } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  warning: { color: 'warning', fill: 'star', icon: TriangleAlert, buttonVariant: 'warning' },
  danger: { color: 'danger', fill: 'danger', icon: CircleAlert, buttonVariant: 'secondary' },
  info: { color: 'accentText', fill: 'accentText', icon: Info, buttonVariant: 'primary' },
};

/**
 * An inline notice with an optional action. Warnings and errors are announced.
 * @param {{ tone?: keyof typeof TONES, icon?: Function, title: string, message?: string, actionLabel?: string, onAction?: () => void }} props
 */
export function Banner({ tone = 'warning', icon, title, message, actionLabel, onAction }) {
  const { color, fill, icon: toneIcon, buttonVariant } = TONES[tone];
  const fillColor = useTheme().colors[fill];
  useAnnouncement(tone === 'info' ? null : title);
  return (
    <View
      role={tone === 'info' ? undefined : 'alert'}
      className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-2 rounded-card border px-3.5 py-2.5"
      style={{ backgroundColor: withAlpha(fillColor, 0.1), borderColor: withAlpha(fillColor, 0.45) }}
    >
      <View className="shrink grow basis-48 flex-row items-center gap-3">
        <Icon icon={icon ?? toneIcon} color={color} />
        <View className="flex-1">
          <Text variant="label">{title}</Text>
          {message ? (
            <Text variant="secondary" color="muted">
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {onAction ? (
        <Button label={actionLabel} variant={buttonVariant} size="small" onPress={onAction} />
      ) : null}
    </View>
  );
}
