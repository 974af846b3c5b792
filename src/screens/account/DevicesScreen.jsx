import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';

import { Banner, Button, ConfirmSheet, ListGroup, ListRow, useToast } from '../../components';
import { joinDetails } from '../../domain/format';
import { TIERS } from '../../domain/tiers';
import { useDevices, useNow } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { AccountQueryScreen } from './AccountQueryScreen';
import { describeLastSeen, formatDeviceCount, getDeviceIcon } from './deviceWording';

function DeviceRow({ device, now, onUnlink }) {
  const { name, isCurrent, isPaused } = device;
  const activeStatus = isCurrent ? 'success' : undefined;
  return (
    <ListRow
      icon={getDeviceIcon(device)}
      tint={isCurrent ? 'accentText' : 'blue'}
      title={name}
      subtitle={joinDetails(isPaused && 'Paused', isCurrent ? 'This device' : describeLastSeen(device, now))}
      status={isPaused ? 'warning' : activeStatus}
      trailing={
        isCurrent ? null : (
          <Button
            label="Unlink"
            aria-label={`Unlink ${name}`}
            variant="text"
            size="small"
            onPress={onUnlink}
          />
        )
      }
    />
  );
}

function LimitBanner({ devices, deviceLimit }) {
  const navigation = useNavigation();
  const action = {
    actionLabel: 'See Pro',
    onAction: () => navigation.navigate('Paywall', { feature: 'devices' }),
  };
  if (devices.some(({ isCurrent, isPaused }) => isCurrent && isPaused)) {
    return (
      <Banner
        title="Sync is paused on this device"
        message="Free syncs one device. Unlink the others to sync this one."
        {...action}
      />
    );
  }
  if (deviceLimit >= TIERS.pro.deviceCount) return null;
  return (
    <Banner
      tone="info"
      icon={Sparkles}
      title="Free syncs one device"
      message={`Pro links up to ${TIERS.pro.deviceCount}.`}
      {...action}
    />
  );
}

function DeviceList({ devices, deviceLimit }) {
  const { account } = useServices();
  const showToast = useToast();
  const now = useNow();
  const [selectedDevice, setSelectedDevice] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const currentFirst = [...devices].sort((first, second) => second.isCurrent - first.isCurrent);

  function confirmUnlink(device) {
    setSelectedDevice(device);
    setIsConfirming(true);
  }

  async function unlinkDevice() {
    await account.unlinkDevice(selectedDevice.id);
    showToast(`${selectedDevice.name} was unlinked.`);
  }

  return (
    <>
      <LimitBanner devices={devices} deviceLimit={deviceLimit} />
      <ListGroup
        title="Linked devices"
        detail={formatDeviceCount({ devices, deviceLimit })}
        footer="To link another device, sign in on it with the same account."
      >
        {currentFirst.map((device) => (
          <DeviceRow key={device.id} device={device} now={now} onUnlink={() => confirmUnlink(device)} />
        ))}
      </ListGroup>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        isDestructive
        title={`Unlink ${selectedDevice?.name}?`}
        message="It is signed out and stops syncing. Its videos, and the progress it has already synced, are kept."
        confirmLabel="Unlink"
        errorMessage="Couldn’t unlink it. Check your connection and try again."
        onConfirm={unlinkDevice}
      />
    </>
  );
}

/** The route `Devices`. */
export function DevicesScreen() {
  return (
    <AccountQueryScreen
      title="Devices"
      errorTitle="Couldn’t load your devices"
      query={useDevices()}
      renderData={(data) => <DeviceList {...data} />}
    />
  );
}
