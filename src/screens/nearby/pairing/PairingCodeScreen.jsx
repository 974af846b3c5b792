import { useMutation } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { Card, EmptyState, Screen, Skeleton, Text } from '../../../components';
import { QrCode } from '../../../components/QrCode';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useServices } from '../../../hooks/useServices';
import { NetworkProblem } from '../NetworkProblem';
import { PairingPermissions } from './PairingPermissions';

const QR_CODE_SIZE = 216;
const QR_CARD_SIZE = QR_CODE_SIZE + 34;

function Invitation({ link }) {
  return (
    <>
      <Card className="items-center gap-1 px-4 py-6">
        {link ? (
          <QrCode value={link} label="Pairing QR code" size={QR_CODE_SIZE} />
        ) : (
          <Skeleton className="rounded-card" style={{ width: QR_CARD_SIZE, height: QR_CARD_SIZE }} />
        )}
        <Text role="heading" aria-level={2} variant="heading" className="mt-4 text-center">
          Scan with the other device
        </Text>
        <Text variant="secondary" color="muted" className="max-w-80 text-center">
          Point its camera here and open the link in Kinora. The code works once, for 5 minutes.
        </Text>
      </Card>
      <PairingPermissions />
    </>
  );
}

function PairingCodeContent({ onDone }) {
  const { pairing } = useServices();
  const { status, link, pairedDevice } = useStore(pairing.store);
  const { mutate: openInvitation, error } = useMutation({ mutationFn: pairing.openInvitation });
  const resultTitle = { paired: `Paired with ${pairedDevice?.name}`, expired: 'This code has expired' }[
    status
  ];
  useAnnouncement(resultTitle);

  useEffect(() => {
    openInvitation();
    return () => void pairing.closeInvitation();
  }, [pairing, openInvitation]);

  if (error) return <NetworkProblem errorCode={error.code} onRetry={openInvitation} />;
  if (status === 'paired') {
    const message = 'You can now continue videos on each other, and browse a library whose sharing is on.';
    return (
      <EmptyState
        icon={CircleCheck}
        title={resultTitle}
        message={message}
        actionLabel="Done"
        onAction={onDone}
      />
    );
  }
  if (status === 'expired') {
    const message = 'Codes last a few minutes, so that a photo of one is of no use later.';
    return (
      <EmptyState
        icon={TimerOff}
        title={resultTitle}
        message={message}
        actionLabel="New code"
        onAction={openInvitation}
      />
    );
  }
  return <Invitation link={link} />;
}

/** Shows the QR code that another device scans. The invitation ends when the screen closes. */
export function PairingCodeScreen({ navigation }) {
  return (
    <Screen title="Pair a device">
      <PairingCodeContent onDone={navigation.goBack} />
    </Screen>
  );
}
