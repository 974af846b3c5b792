import CheckCheck from 'lucide-react-native/icons/check-check';
import { View } from 'react-native';

import { Icon, PillToggles, Text, Touchable } from '../../components';
import { formatSeasonName } from '../../domain/format';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

/** The season pills, and the seen count of `season`, which marks the whole season when pressed. */
export function SeasonBar({ seasons, season, onChange }) {
  const { viewing } = useServices();
  const { episodes, seasonNumber } = season;
  const seenCount = episodes.filter(({ seen }) => seen).length;
  const isSeen = seenCount === episodes.length;
  const toggleSeen = useAction(() =>
    viewing.setFilesSeen(
      episodes.map(({ file }) => file.id),
      !isSeen,
    ),
  );
  const countLabel = `${seenCount} of ${episodes.length} seen`;
  return (
    <View className="flex-row items-center gap-2 pb-2">
      <View className="flex-1">
        <PillToggles
          label="Season"
          options={seasons.map((option) => ({
            value: option.seasonNumber,
            label: formatSeasonName(option.seasonNumber),
          }))}
          value={seasonNumber}
          onChange={onChange}
        />
      </View>
      <Touchable
        aria-label={`${countLabel}. Mark ${formatSeasonName(seasonNumber)} ${isSeen ? 'unseen' : 'seen'}`}
        hasHaptics
        onPress={toggleSeen.run}
        className="min-h-11 flex-row items-center gap-1.5 pl-1"
      >
        <Text variant="caption" color="muted" isTabular maxFontSizeMultiplier={1.3}>
          {countLabel}
        </Text>
        <Icon icon={CheckCheck} size={18} color={isSeen ? 'success' : 'accentText'} />
      </Touchable>
    </View>
  );
}
