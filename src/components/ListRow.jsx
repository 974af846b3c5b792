import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { useLayout } from '../hooks/useLayout';
import { FONTS, useTheme } from '../theme';
import { Icon, IconTile } from './Icon';
import { SwitchIndicator } from './Switch';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 px-3.5 py-2.5';

function RowContent({ icon, tint, leading, title, subtitle, status, value, isDestructive }) {
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();
  const hasValue = value !== undefined && value !== null;
  return (
    <>
      {leading}
      {icon && !hasLargeText ? (
        <IconTile icon={icon} tint={isDestructive ? 'danger' : tint} size={subtitle ? 40 : 34} />
      ) : null}
      <View className="flex-1">
        <Text
          color={isDestructive ? 'danger' : 'foreground'}
          style={{ fontFamily: subtitle ? FONTS.semiBold : FONTS.medium }}
        >
          {title}
        </Text>
        {subtitle ? (
          <View className="flex-row items-center gap-1.5">
            {status ? (
              <View className="h-2 w-2 rounded-full" style={{ backgroundColor: colors[status] }} />
            ) : null}
            <Text
              variant="secondary"
              color={status && status !== 'success' ? status : 'muted'}
              className="shrink"
            >
              {subtitle}
            </Text>
          </View>
        ) : null}
        {hasValue && hasLargeText ? (
          <Text variant="secondary" color="muted">
            {value}
          </Text>
        ) : null}
      </View>
      {hasValue && !hasLargeText ? (
        <Text variant="secondary" color="muted" className="max-w-[55%] text-right">
          {value}
        </Text>
      ) : null}
    </>
  );
}

/**
 * A row of a ListGroup. With `onPress` it is a button, with a chevron unless it has `trailing`
 * or is destructive. `trailing` may be a control of its own; `children` go below the row.
 * @param {{ title: string, subtitle?: string, status?: 'success'|'warning'|'danger', value?: string|number, icon?: Function, tint?: string, leading?: import('react').ReactNode, trailing?: import('react').ReactNode, isDestructive?: boolean, hasChevron?: boolean, disabled?: boolean, onPress?: () => void, children?: import('react').ReactNode }} props
 */
export function ListRow({ trailing, onPress, disabled, hasChevron = true, children, ...content }) {
  const { title, subtitle, value, isDestructive } = content;
  const { hasLargeText } = useLayout();
  // With large text a wide `trailing` wraps below the title.
  const mainClassName = `flex-1 ${hasLargeText ? 'min-w-[70%]' : ''} ${ROW_CLASS_NAME}`;
  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-end">
        {onPress ? (
          <Touchable
            aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
            disabled={disabled}
            onPress={onPress}
            className={mainClassName}
          >
            <RowContent {...content} />
            {hasChevron && !trailing && !isDestructive ? (
              <Icon icon={ChevronRight} size={18} color="muted" />
            ) : null}
          </Touchable>
        ) : (
          <View accessible className={mainClassName}>
            <RowContent {...content} />
          </View>
        )}
        {trailing ? <View className="-ml-1.5 py-1 pr-3">{trailing}</View> : null}
      </View>
      {children ? <View className="gap-2 px-3.5 pb-3.5">{children}</View> : null}
    </View>
  );
}

/** A row of a ListGroup that is a switch as a whole. */
export function SwitchRow({ value, onChange, disabled, ...content }) {
  return (
    <Touchable
      role="switch"
      aria-label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={value}
      disabled={disabled}
      hasHaptics
      onPress={() => onChange(!value)}
      className={ROW_CLASS_NAME}
    >
      <RowContent {...content} />
      <SwitchIndicator value={value} />
    </Touchable>
  );
}
