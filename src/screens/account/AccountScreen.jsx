import LogOut from 'lucide-react-native/icons/log-out';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { View } from 'react-native';

import { ListGroup, ListRow, Screen, Text } from '../../components';
import { useSession } from '../../hooks/useAccount';
import { AccountAvatar } from './AccountAvatar';
import { DevicesRow } from './AccountRows';
import { addLineBreakHint, getAccountName, PROVIDER_NAMES } from './accountWording';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { PlanCard } from './PlanCard';
import { SignedOutState } from './SignedOutState';
import { SignOutSheet } from './SignOutSheet';
import { SyncSection } from './SyncSection';
import { useRestore } from './useRestore';

function Identity({ account }) {
  return (
    <View accessible className="flex-row items-center gap-4 px-1">
      <AccountAvatar account={account} size={64} />
      <View className="flex-1">
        <Text variant="heading">{addLineBreakHint(getAccountName(account))}</Text>
        <Text variant="secondary" color="muted">
          Created with {PROVIDER_NAMES[account.provider]}
        </Text>
      </View>
    </View>
  );
}

/** The route `Account`: the plan, devices, family, sync, and the ways out. */
export function AccountScreen({ navigation }) {
  const { account } = useSession();
  const restore = useRestore();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen title="Account">
      {account ? (
        <>
          <Identity account={account} />
          <PlanCard />
          <ListGroup>
            <DevicesRow />
            <ListRow
              icon={UsersRound}
              tint="pink"
              title="Family sharing"
              onPress={() => navigation.navigate('Family')}
            />
            <ListRow
              icon={RotateCcw}
              tint="green"
              title="Restore purchases"
              value={restore.isPending ? 'Checking…' : null}
              hasChevron={false}
              disabled={restore.isPending}
              onPress={restore.run}
            />
          </ListGroup>
          <SyncSection />
          <ListGroup>
            <ListRow
              icon={LogOut}
              tint="muted"
              title="Sign out"
              hasChevron={false}
              onPress={() => setOpenSheet('signOut')}
            />
            <ListRow
              icon={Trash}
              title="Delete account"
              isDestructive
              onPress={() => setOpenSheet('delete')}
            />
          </ListGroup>
        </>
      ) : (
        <SignedOutState />
      )}
      <SignOutSheet isOpen={openSheet === 'signOut'} onClose={closeSheet} />
      <DeleteAccountSheet isOpen={openSheet === 'delete'} onClose={closeSheet} />
    </Screen>
  );
}
