import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import { Avatar, ConfirmSheet, ListGroup, ListRow } from '../../../components';
import { useEntitlement } from '../../../hooks/useAccount';
import { useServices } from '../../../hooks/useServices';
import { addLineBreakHint } from '../accountWording';

/** The family that this account has joined. */
export function Membership({ owner }) {
  const { family } = useServices();
  const { tier } = useEntitlement();
  const [isConfirming, setIsConfirming] = useState(false);
  const ownerName = owner.email ?? 'Your family';
  const isActive = tier === 'pro';
  return (
    <>
      <ListGroup title="Shared with you">
        <ListRow
          leading={<Avatar name={ownerName[0]} size={40} />}
          title={addLineBreakHint(ownerName)}
          subtitle={isActive ? 'Shares Pro with you' : 'Their Pro has ended'}
          status={isActive ? 'success' : 'warning'}
        />
        <ListRow icon={LogOut} title="Leave family" isDestructive onPress={() => setIsConfirming(true)} />
      </ListGroup>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        isDestructive
        title="Leave this family?"
        message="You no longer share their Pro, and need a new invitation to return. Your library and progress stay."
        confirmLabel="Leave"
        onConfirm={family.leaveFamily}
      />
    </>
  );
}
