import { LinearGradient } from 'expo-linear-gradient';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Lock from 'lucide-react-native/icons/lock';
import MonitorPlay from 'lucide-react-native/icons/monitor-play';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';

import { Button, Card, Icon, Text, Touchable } from '../../../components';
import { FILTER_GROUPS, FILTERS } from '../../../domain/search/filters';
import { useConstraints } from '../../../hooks/useSearch';
import { useTheme, withAlpha } from '../../../theme';

const GROUP_ICONS = { people: Users, picture: MonitorPlay, file: HardDrive, lists: Bookmark };
const PAID_GROUPS = FILTER_GROUPS.filter(({ isPaid }) => isPaid);
const PAID_FILTER_COUNT = FILTERS.filter(({ isPaid }) => isPaid).length;

function UnlockHeader({ onUnlock }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[withAlpha(colors.accent, 0.35), withAlpha(colors.accent, 0.1)]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
    >
      <View className="flex-row items-center gap-3 py-2 pl-3.5 pr-2">
        <Icon icon={Sparkles} color="accentText" />
        <Text variant="label" className="flex-1">
          {PAID_FILTER_COUNT} more with Pro
        </Text>
        <Button label="Unlock" size="small" onPress={onUnlock} />
      </View>
    </LinearGradient>
  );
}

function GroupRow({ group, activeLabels, isLocked, hasSeparator, onPress }) {
  const isActive = activeLabels.length > 0;
  const summary = (isActive ? activeLabels : group.filters.map(({ label }) => label)).join(', ');
  return (
    <Touchable
      aria-label={`${group.label}${isLocked ? ', needs Pro' : ''}: ${summary}`}
      onPress={onPress}
      className="flex-row items-center gap-3 pl-3.5"
    >
      <Icon icon={GROUP_ICONS[group.id]} color={isActive ? 'accentText' : 'muted'} />
      <View
        className={`min-h-14 flex-1 flex-row items-center gap-2 border-border py-2 pr-3.5 ${hasSeparator ? 'border-t' : ''}`}
      >
        <View className="flex-1">
          <Text variant="label">{group.label}</Text>
          <Text variant="caption" color={isActive ? 'accentText' : 'muted'}>
            {summary}
          </Text>
        </View>
        <Icon icon={isLocked ? Lock : ChevronRight} size={isLocked ? 16 : 18} color="muted" />
      </View>
    </Touchable>
  );
}

/** The groups of paid filters, each with what is set in it or else with what it offers. */
export function PaidGroupList({ criteria, isLocked, onOpenGroup, onUnlock }) {
  const constraints = useConstraints(criteria);
  return (
    <Card className="mt-2">
      {isLocked ? <UnlockHeader onUnlock={onUnlock} /> : null}
      {PAID_GROUPS.map((group, index) => (
        <GroupRow
          key={group.id}
          group={group}
          activeLabels={constraints
            .filter(({ id }) => group.filters.some((filter) => filter.id === id))
            .map(({ label }) => label)}
          isLocked={isLocked}
          hasSeparator={index > 0}
          onPress={() => onOpenGroup(group)}
        />
      ))}
    </Card>
  );
}
