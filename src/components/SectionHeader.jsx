import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A section's heading, with a link on the right if `onAction` is passed. */
export function SectionHeader({ title, actionLabel = 'See all', onAction, style }) {
  return (
    <View className="min-h-11 flex-row items-center justify-between gap-3" style={style}>
      <Text role="heading" aria-level={2} variant="heading" className="shrink">
        {title}
      </Text>
      {onAction ? (
        <Touchable
          aria-label={`${actionLabel}: ${title}`}
          onPress={onAction}
          className="min-h-11 flex-row items-center gap-0.5 pl-2"
        >
          <Text variant="label" color="accentText">
            {actionLabel}
          </Text>
          <Icon icon={ChevronRight} size={16} color="accentText" />
        </Touchable>
      ) : null}
    </View>
  );
}
