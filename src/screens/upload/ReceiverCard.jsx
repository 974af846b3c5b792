import Wifi from 'lucide-react-native/icons/wifi';
import { View } from 'react-native';

import { Button, Card, EmptyState, SwitchRow, Text } from '../../components';
import { formatBytes } from '../../domain/format';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { useUploadFreeBytes } from '../../hooks/useWifiUpload';
import { ConnectionSteps } from './ConnectionSteps';

const HEADINGS = {
  off: { title: 'Not receiving', subtitle: 'No one can send to this device' },
  starting: { title: 'Starting…', subtitle: 'Allow local network access if asked' },
  on: { title: 'Ready to receive', subtitle: 'Keep Kinora open while sending', status: 'success' },
};

/** The server's switch, above the steps to connect or, while it is off, an introduction. */
export function ReceiverCard({ server, isWide }) {
  const { wifiUpload } = useServices();
  const freeBytes = useUploadFreeBytes();
  const setOn = useAction((isOn) => (isOn ? wifiUpload.turnOn() : wifiUpload.turnOff()));
  const isReady = server.status === 'on' && server.origin !== null;
  useAnnouncement(isReady ? HEADINGS.on.title : null);

  return (
    <View className="gap-2">
      <Card>
        <SwitchRow {...HEADINGS[server.status]} value={server.status !== 'off'} onChange={setOn.run} />
        <View className="border-t border-border">
          {isReady ? (
            <ConnectionSteps server={server} isWide={isWide} onRenewCode={wifiUpload.renewCode} />
          ) : (
            <EmptyState
              icon={Wifi}
              title="Send videos from a computer"
              message="Drop files or whole folders into any browser on this Wi-Fi."
            >
              <Button
                label="Start receiving"
                isLoading={server.status === 'starting'}
                onPress={() => setOn.run(true)}
                className="mt-4 min-w-44"
              />
            </EmptyState>
          )}
        </View>
      </Card>
      {freeBytes === undefined ? null : (
        <Text variant="caption" color="muted" isTabular className="px-1">
          {formatBytes(freeBytes)} free on this device
        </Text>
      )}
    </View>
  );
}
