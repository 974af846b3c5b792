import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';

import { Button, Icon, Text } from '../../components';
import { useEntitlement, useNow } from '../../hooks/useAccount';
import { AccentGradient } from './AccentGradient';
import { describePlan } from './accountWording';

/** The plan, when it ends, and the way to Pro. */
export function PlanCard() {
  const navigation = useNavigation();
  const entitlement = useEntitlement();
  const { name, detail, explanation } = describePlan(entitlement, useNow());
  return (
    <View className="gap-2 overflow-hidden rounded-card bg-accent p-4">
      <AccentGradient />
      <View className="flex-row flex-wrap items-center gap-2">
        <Icon icon={Sparkles} color="white" />
        <Text role="heading" aria-level={2} variant="title" color="white" className="grow">
          {name}
        </Text>
        {detail ? (
          <View className="rounded-full bg-black/25 px-3 py-1">
            <Text variant="label" color="white">
              {detail}
            </Text>
          </View>
        ) : null}
      </View>
      <Text variant="secondary" color="white">
        {explanation}
      </Text>
      {entitlement.tier === 'pro' ? null : (
        <Button
          label="Upgrade"
          variant="white"
          size="small"
          className="mt-1.5 min-w-28 self-start"
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </View>
  );
}
