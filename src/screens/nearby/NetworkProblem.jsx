import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { EmptyState, ErrorState } from '../../components';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';

const PROBLEMS = {
  wifiOff: {
    icon: WifiOff,
    title: 'Connect to Wi-Fi',
    message:
      'Kinora finds TVs, computers and your other devices on the Wi-Fi network that you share with them.',
  },
  localNetworkDenied: {
    icon: Lock,
    title: 'Allow local network access',
    message: 'Kinora needs it to find TVs and your other devices. Nothing leaves your Wi-Fi.',
    actionLabel: 'Open Settings',
  },
};

/** Explains why the local network cannot be used, for any error code. */
export function NetworkProblem({ errorCode, onRetry }) {
  const { systemSettings } = useServices();
  const problem = PROBLEMS[errorCode];
  useAnnouncement(problem?.title);
  if (!problem) {
    return (
      <ErrorState
        title="Can’t use this Wi-Fi"
        message="Check the connection and try again."
        onRetry={onRetry}
      />
    );
  }
  return <EmptyState {...problem} onAction={problem.actionLabel ? systemSettings.open : undefined} />;
}
