import { useMutation } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import Wifi from 'lucide-react-native/icons/wifi';

import { Banner, ListGroup, SwitchRow } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';

/** When to download, and whether to say so afterwards. */
export function DownloadSettingsGroup() {
  const { settings, downloads, systemSettings } = useServices();
  const isWifiOnly = useSettings((state) => state.downloadOnWifiOnly);
  const isNotifying = useSettings((state) => state.notifyOnDownload);
  const wifiChange = useAction((downloadOnWifiOnly) => settings.update({ downloadOnWifiOnly }));
  const notificationChange = useMutation({
    mutationFn: (isEnabled) => downloads.setNotificationsEnabled(isEnabled),
  });

  return (
    <>
      <ListGroup title="Settings">
        <SwitchRow
          icon={Wifi}
          tint="blue"
          title="Only on Wi-Fi"
          value={isWifiOnly}
          onChange={wifiChange.run}
        />
        <SwitchRow
          icon={Bell}
          tint="amber"
          title="Notify when finished"
          value={isNotifying}
          onChange={notificationChange.mutate}
        />
      </ListGroup>
      {notificationChange.isError ? (
        <Banner
          title="Couldn’t turn on notifications"
          message="Allow them for Kinora, then try again."
          actionLabel="Open settings"
          onAction={() => systemSettings.open()}
        />
      ) : null}
    </>
  );
}
