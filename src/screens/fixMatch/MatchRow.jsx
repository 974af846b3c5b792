import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { Artwork, Icon, Text, Touchable } from '../../components';

/** A title with a small poster, as a search result or an item that needs a match. */
export function MatchRow({ name, posterUri, detail, overview, ...touchableProps }) {
  return (
    <Touchable
      aria-label={`${name}, ${detail}`}
      className="flex-row items-center gap-3 py-1.5"
      {...touchableProps}
    >
      <Artwork uri={posterUri} name={name} width={60} />
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
        {overview ? (
          <Text variant="secondary" color="muted" numberOfLines={2}>
            {overview}
          </Text>
        ) : null}
      </View>
      <Icon icon={ChevronRight} size={18} color="muted" />
    </Touchable>
  );
}
