import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Ticket from 'lucide-react-native/icons/ticket';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { View } from 'react-native';

import { EmptyState, ListGroup, ListRow } from '../../../components';
import { useEntitlement, useFamily } from '../../../hooks/useAccount';
import { AccountQueryScreen } from '../AccountQueryScreen';
import { JoinSheet } from './JoinSheet';
import { MemberList } from './MemberList';
import { Membership } from './Membership';

function FamilyOptions() {
  const navigation = useNavigation();
  const [isJoining, setIsJoining] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          icon={Ticket}
          tint="pink"
          title="Join a family"
          subtitle="With an invitation code"
          onPress={() => setIsJoining(true)}
        />
        <ListRow
          icon={Sparkles}
          title="Start your own"
          subtitle="With a Pro subscription"
          onPress={() => navigation.navigate('Paywall', { feature: 'family' })}
        />
      </ListGroup>
      <JoinSheet isOpen={isJoining} onClose={() => setIsJoining(false)} />
    </>
  );
}

function FamilyContent({ owner, members, memberLimit, canInvite }) {
  const { tier, familyShared } = useEntitlement();
  const isSubscriber = tier === 'pro' && !familyShared;
  return (
    <>
      <View className="-my-4">
        <EmptyState
          icon={UsersRound}
          title="One Pro for the family"
          message={`A subscriber shares Pro with up to ${memberLimit} people. Everyone’s library and progress stay their own.`}
        />
      </View>
      {owner ? <Membership owner={owner} /> : null}
      {canInvite || members.length > 0 ? (
        <MemberList members={members} memberLimit={memberLimit} canInvite={canInvite} />
      ) : null}
      {owner || isSubscriber ? null : <FamilyOptions />}
    </>
  );
}

/** The route `Family`. */
export function FamilyScreen() {
  return (
    <AccountQueryScreen
      title="Family sharing"
      errorTitle="Couldn’t load your family"
      query={useFamily()}
      renderData={(family) => <FamilyContent {...family} />}
    />
  );
}
