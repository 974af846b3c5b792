import CircleMinus from 'lucide-react-native/icons/circle-minus';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';

import { Avatar, ConfirmSheet, IconButton, ListGroup, ListRow } from '../../../components';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { addLineBreakHint, describeAccountError, formatDay } from '../accountWording';
import { InviteSheet } from './InviteSheet';

const getMemberName = ({ email }) => email ?? 'Family member';

function MemberRow({ member, onRemove }) {
  const name = getMemberName(member);
  return (
    <ListRow
      leading={<Avatar name={name[0]} size={40} />}
      title={addLineBreakHint(name)}
      subtitle={`Joined ${formatDay(member.joinedAt)}`}
      trailing={<IconButton icon={CircleMinus} label={`Remove ${name}`} variant="plain" onPress={onRemove} />}
    />
  );
}

/** The people with whom this account shares Pro, and the invitation of another. */
export function MemberList({ members, memberLimit, canInvite }) {
  const { family } = useServices();
  const [openSheet, setOpenSheet] = useState(null);
  const [invite, setInvite] = useState(null);
  const [selectedMember, setSelectedMember] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const createInvite = useAction(family.createInvite, {
    errorMessage: describeAccountError,
    onSuccess(newInvite) {
      setInvite(newInvite);
      setOpenSheet('invite');
    },
  });

  function confirmRemoval(member) {
    setSelectedMember(member);
    setOpenSheet('remove');
  }

  return (
    <>
      <ListGroup
        title="Your family"
        detail={`${members.length} of ${memberLimit}`}
        footer={
          members.length === memberLimit ? 'Your family is full. Remove someone to invite another.' : null
        }
      >
        {members.map((member) => (
          <MemberRow key={member.id} member={member} onRemove={() => confirmRemoval(member)} />
        ))}
        {canInvite ? (
          <ListRow
            icon={UserRoundPlus}
            title="Invite someone"
            disabled={createInvite.isPending}
            onPress={createInvite.run}
          />
        ) : null}
      </ListGroup>
      {invite ? <InviteSheet isOpen={openSheet === 'invite'} onClose={closeSheet} invite={invite} /> : null}
      {selectedMember ? (
        <ConfirmSheet
          isOpen={openSheet === 'remove'}
          onClose={closeSheet}
          isDestructive
          title="Remove from your family?"
          message={`${getMemberName(selectedMember)} no longer shares your Pro. Their account, library and progress stay.`}
          confirmLabel="Remove"
          onConfirm={() => family.removeMember(selectedMember.id)}
        />
      ) : null}
    </>
  );
}
