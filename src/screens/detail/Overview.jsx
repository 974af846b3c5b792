import { useState } from 'react';
import { View } from 'react-native';

import { Text, Touchable } from '../../components';
import { useServices } from '../../hooks/useServices';

const COLLAPSED_LINE_COUNT = 3;
/** About three lines on the narrowest phone. Shorter text is shown whole. */
const MAX_UNCOLLAPSED_LENGTH = 130;
const TEXT_STYLE = { fontSize: 15, lineHeight: 22 };

function MissingOverviewHint() {
  return (
    <Text variant="secondary" color="muted">
      For a description and cast, add this title’s NFO file with the video. Fix match can set its poster.
    </Text>
  );
}

/** The description, cut to three lines until it is pressed if `isCollapsible`. */
export function Overview({ detail: { overview: text, kind }, isCollapsible }) {
  const { canSearchOnline } = useServices().fixMatch;
  const [isExpanded, setIsExpanded] = useState(false);
  if (!text) return canSearchOnline || kind === 'video' ? null : <MissingOverviewHint />;
  if (!isCollapsible || text.length <= MAX_UNCOLLAPSED_LENGTH) return <Text style={TEXT_STYLE}>{text}</Text>;
  return (
    <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      <Text style={TEXT_STYLE} numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
        {text}
      </Text>
      <View className="items-start pt-0.5">
        <Text variant="label" color="accentText">
          {isExpanded ? 'Less' : 'More'}
        </Text>
      </View>
    </Touchable>
  );
}
