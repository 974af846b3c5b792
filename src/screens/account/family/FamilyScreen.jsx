import { useNavigation } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import { View } from 'react-native';

import { EmptyState } from '../../../components';
import { useFamily } from '../../../hooks/useAccount';
import { AccountQueryScreen } from '../AccountQueryScreen';
import { JoinForm } from './JoinForm';
import { MemberList } from './MemberList';
import { Membership } from './Membership';

function FamilyContent({ owner, members, memberLimit, canInvite }) {
  const navigation = useNavigation();
  const hasOwnFamily = canInvite || members.length > 0;
  const hasNoFamily = !hasOwnFamily && !owner;
  return (
    <>
      <View className="-my-4">
        <EmptyState
          icon={UsersRound}
          title="One Pro for the family"
          message={`A subscriber shares Pro with up to ${memberLimit} people. Everyone’s library and progress stay their own.`}
          actionLabel="See Pro"
          onAction={hasNoFamily ? () => navigation.navigate('Paywall', { feature: 'family' }) : undefined}
        />
      </View>
      {owner ? <Membership owner={owner} /> : null}
      {hasOwnFamily ? <MemberList members={members} memberLimit={memberLimit} canInvite={canInvite} /> : null}
      {owner || canInvite ? null : <JoinForm />}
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
