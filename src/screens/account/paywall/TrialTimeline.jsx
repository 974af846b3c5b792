import { addDays } from 'date-fns/addDays';
import Calendar from 'lucide-react-native/icons/calendar';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { View } from 'react-native';

import { Icon, Text } from '../../../components';
import { useNow } from '../../../hooks/useAccount';
import { formatDay } from '../accountWording';

function TimelineStep({ icon, title, text, isFirst }) {
  return (
    <View accessible className="flex-row gap-3">
      <View className="items-center">
        <View
          className={`h-8 w-8 items-center justify-center rounded-full ${isFirst ? 'bg-accent' : 'bg-accent-text/15'}`}
        >
          <Icon icon={icon} size={16} color={isFirst ? 'white' : 'accentText'} />
        </View>
        {isFirst ? <View className="w-0.5 flex-1 bg-accent" /> : null}
      </View>
      <View className={`flex-1 ${isFirst ? 'pb-3' : ''}`}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="muted">
          {text}
        </Text>
      </View>
    </View>
  );
}

/** What happens when the trial starts and when it ends. */
export function TrialTimeline({ trialDays }) {
  const now = useNow();
  return (
    <View className="px-1">
      <TimelineStep
        isFirst
        icon={LockOpen}
        title="Today"
        text={`All of Pro but family sharing, free for ${trialDays} days.`}
      />
      <TimelineStep
        icon={Calendar}
        title={formatDay(addDays(now, trialDays))}
        text="The trial ends. Your library stays either way."
      />
    </View>
  );
}
