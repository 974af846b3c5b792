import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';

import { Card, Icon, ListRow, Text, Touchable } from '../../components';
import { joinDetails } from '../../domain/format';
import { TRIAL_DURATION_DAYS } from '../../domain/tiers';
import { useEntitlement, useNow, useSession } from '../../hooks/useAccount';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { AccentGradient } from './AccentGradient';
import { AccountAvatar } from './AccountAvatar';
import { addLineBreakHint, describePlan, getAccountName } from './accountWording';
import { useSyncSummary } from './useSyncSummary';

const AVATAR_SIZE = 52;

function PlanStrip() {
  const navigation = useNavigation();
  const entitlement = useEntitlement();
  const { name, detail } = describePlan(entitlement, useNow());
  const isFree = entitlement.tier === 'free';
  const upgradeLabel = entitlement.trialUsed ? 'See Pro' : `Try Pro for ${TRIAL_DURATION_DAYS} days`;
  const actionLabel = isFree ? upgradeLabel : 'Manage';
  return (
    <Touchable
      aria-label={joinDetails(name, detail, actionLabel)}
      onPress={() => navigation.navigate(isFree ? 'Paywall' : 'Account')}
      className="min-h-12 flex-row items-center gap-2 bg-accent px-3.5 py-2"
    >
      <AccentGradient />
      <Icon icon={Sparkles} size={18} color="white" />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="secondary" color="white">
          <Text variant="label" color="white">
            {name}
          </Text>
          {detail ? `  ${detail}` : null}
        </Text>
        <Text variant="label" color="white">
          {actionLabel}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="white" />
    </Touchable>
  );
}

function SignedInRow({ account }) {
  const navigation = useNavigation();
  const { hasLargeText } = useLayout();
  const { summary } = useSyncSummary();
  return (
    <ListRow
      leading={hasLargeText ? null : <AccountAvatar account={account} size={AVATAR_SIZE} />}
      title={addLineBreakHint(getAccountName(account))}
      subtitle={summary.text}
      status={summary.status}
      onPress={() => navigation.navigate('Account')}
    />
  );
}

function SignedOutRow({ routeName, ...rowProps }) {
  const navigation = useNavigation();
  const avatar = (
    <View
      className="items-center justify-center rounded-full bg-accent-text/15"
      style={{ width: AVATAR_SIZE, height: AVATAR_SIZE }}
    >
      <Icon icon={UserRound} size={24} color="accentText" />
    </View>
  );
  return <ListRow leading={avatar} onPress={() => navigation.navigate(routeName)} {...rowProps} />;
}

function IdentityRow() {
  const { api } = useServices();
  const { account, wasRevoked } = useSession();
  if (account) return <SignedInRow account={account} />;
  if (!api.isConfigured)
    return <SignedOutRow routeName="Account" title="Account" subtitle="Sync isn’t set up" />;
  if (wasRevoked)
    return (
      <SignedOutRow
        routeName="Account"
        title="Sign in again"
        subtitle="You were signed out"
        status="warning"
      />
    );
  return <SignedOutRow routeName="SignIn" title="Sign in" subtitle="Pick up on any of your devices" />;
}

/** The account and its plan, at the top of More. */
export function AccountCard() {
  const { api } = useServices();
  return (
    <Card>
      <View className="py-1">
        <IdentityRow />
      </View>
      {api.isConfigured ? <PlanStrip /> : null}
    </Card>
  );
}
