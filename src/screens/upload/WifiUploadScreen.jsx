import { Screen } from '../../components';
import { useLayout } from '../../hooks/useLayout';
import { useWifiUpload } from '../../hooks/useWifiUpload';
import { ReceiverCard } from './ReceiverCard';
import { UploadList } from './UploadList';
import { UploadProblem } from './UploadProblem';

/** Turns the upload server on and off, says how to reach it, and lists what arrives. */
export function WifiUploadScreen() {
  const server = useWifiUpload();
  const { isTablet } = useLayout();
  return (
    <Screen title="Wi-Fi Upload">
      {server.problem ? (
        <UploadProblem problem={server.problem} isOn={server.status === 'on'} />
      ) : (
        <ReceiverCard server={server} isWide={isTablet} />
      )}
      <UploadList isReceiving={server.status === 'on' && !server.problem} />
    </Screen>
  );
}
