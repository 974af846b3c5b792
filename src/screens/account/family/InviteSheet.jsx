import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';

import { Button, Sheet, Text } from '../../../components';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { formatDay } from '../accountWording';

const writeInvitation = (code) =>
  `I’m sharing Kinora Pro with you. In Kinora, open More, your account, then Family sharing, and enter ${code}`;

/** Shows a new invitation's code and offers to send it. */
export function InviteSheet({ isOpen, onClose, invite: { code, expiresAt } }) {
  const { family } = useServices();
  const share = useAction(() => family.shareInvite(writeInvitation(code)), {
    errorMessage: 'Couldn’t share the code. Read it out instead.',
  });
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Invite someone"
      footer={<Button label="Share invitation" icon={Share} onPress={share.run} />}
    >
      <Text color="muted">They sign in with their own account and enter this code under Family sharing.</Text>
      <View className="items-center gap-1 rounded-card border border-accent-text/30 bg-accent-text/10 px-3 py-5">
        <Text
          selectable
          isTabular
          variant="title"
          maxFontSizeMultiplier={1.2}
          style={{ fontSize: 26, lineHeight: 34, letterSpacing: 2 }}
        >
          {code}
        </Text>
        <Text variant="secondary" color="muted">
          For one person, until {formatDay(expiresAt)}
        </Text>
      </View>
    </Sheet>
  );
}
