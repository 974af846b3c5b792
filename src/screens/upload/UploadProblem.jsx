import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { Button, EmptyState, ErrorState } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';

function WifiOffState({ isOn }) {
  const { wifiUpload } = useServices();
  const turnOff = useAction(wifiUpload.turnOff);
  useAnnouncement('Connect to Wi-Fi');
  return (
    <EmptyState
      icon={WifiOff}
      title="Connect to Wi-Fi"
      message={`Join the same network as your computer.${isOn ? ' Uploads continue when you’re back on it.' : ''}`}
    >
      {isOn ? <Button label="Stop receiving" variant="text" onPress={() => turnOff.run()} /> : null}
    </EmptyState>
  );
}

function PermissionDeniedState() {
  const { wifiUpload, systemSettings } = useServices();
  const openSettings = useAction(systemSettings.open, { errorMessage: 'Couldn’t open Settings.' });
  useAnnouncement('Allow local network access');
  return (
    <EmptyState
      icon={ShieldAlert}
      title="Allow local network access"
      message="Kinora needs it to receive videos from your computer. Turn it on in Settings, then try again."
      actionLabel="Open Settings"
      onAction={() => openSettings.run()}
    >
      <Button label="Try again" variant="text" onPress={() => wifiUpload.turnOn()} />
    </EmptyState>
  );
}

function ListenFailedState() {
  const { wifiUpload } = useServices();
  const restart = useAction(() => wifiUpload.turnOff().then(wifiUpload.turnOn));
  return (
    <ErrorState
      title="Couldn’t start receiving"
      message="Check that you’re on Wi-Fi and that no VPN is on, then try again."
      onRetry={() => restart.run()}
    />
  );
}

/** Says what keeps the server from receiving, and what to do about it. */
export function UploadProblem({ problem, isOn }) {
  if (problem === 'wifiOff') return <WifiOffState isOn={isOn} />;
  return problem === 'localNetworkDenied' ? <PermissionDeniedState /> : <ListenFailedState />;
}
