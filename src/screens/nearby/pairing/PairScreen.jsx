import { useMutation } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Link2 from 'lucide-react-native/icons/link-2';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import { View } from 'react-native';

import { Banner, Button, EmptyState, IconTile, Screen, Text } from '../../../components';
import { parsePairingParameters } from '../../../domain/nearby/pairingLink';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useServices } from '../../../hooks/useServices';
import { describeNearbyError } from '../wording';
import { PairingPermissions } from './PairingPermissions';

const TITLE = 'Pair a device';

const LINK_ERROR_MESSAGES = {
  pairingLinkInvalid: 'On the other device, open Nearby, tap Pair a device and scan its code again.',
  pairingVersionUnsupported: 'Update Kinora on both devices, then scan the code again.',
};

function readInvitation(parameters) {
  try {
    return { invitation: parsePairingParameters(parameters) };
  } catch (error) {
    return { errorCode: error.code };
  }
}

function PairingError({ error, deviceName }) {
  const { systemSettings } = useServices();
  const title =
    error.code === 'notPaired'
      ? `This code was used or has expired. Show a new one on ${deviceName} and scan it.`
      : describeNearbyError(error, deviceName);
  const onAction = error.code === 'localNetworkDenied' ? systemSettings.open : undefined;
  return <Banner tone="danger" title={title} actionLabel="Open Settings" onAction={onAction} />;
}

function PairRequest({ invitation, onDone }) {
  const { pairing } = useServices();
  const {
    mutate: acceptInvitation,
    data: pairedDevice,
    error,
    isPending,
  } = useMutation({ mutationFn: () => pairing.acceptInvitation(invitation) });
  const successTitle = pairedDevice && `Paired with ${pairedDevice.name}`;
  useAnnouncement(successTitle);

  if (pairedDevice) {
    return (
      <Screen title={TITLE} onBack={onDone}>
        <EmptyState
          icon={CircleCheck}
          title={successTitle}
          message="It appears in Nearby whenever Kinora is open on both devices."
          actionLabel="Go to Nearby"
          onAction={onDone}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      onBack={onDone}
      footer={
        <>
          {error ? <PairingError error={error} deviceName={invitation.name} /> : null}
          <Button label="Pair" isLoading={isPending} onPress={acceptInvitation} />
          <Button label="Not now" variant="text" onPress={onDone} />
        </>
      }
    >
      <View className="grow items-center justify-center gap-2 px-4">
        <IconTile icon={Link2} size={56} />
        <Text
          role="heading"
          aria-level={2}
          variant="title"
          className="mt-1 text-center"
        >{`Pair with ${invitation.name}?`}</Text>
        <Text color="muted" className="text-center">
          Only pair if you just scanned the code on a device that you trust.
        </Text>
      </View>
      <PairingPermissions />
    </Screen>
  );
}

/** Opened by a `kinora://pair` link. Nothing is sent until the viewer taps Pair. */
export function PairScreen({ navigation, route }) {
  const { invitation, errorCode } = readInvitation(route.params);
  const openNearby = () => navigation.popTo('Tabs', { screen: 'Nearby' });

  // A second link reuses this route, and must not inherit the first one's result.
  if (invitation) return <PairRequest key={invitation.secret} invitation={invitation} onDone={openNearby} />;
  return (
    <Screen title={TITLE} onBack={openNearby}>
      <EmptyState
        icon={Link2Off}
        title="This link doesn’t work"
        message={LINK_ERROR_MESSAGES[errorCode]}
        actionLabel="Go to Nearby"
        onAction={openNearby}
      />
    </Screen>
  );
}
