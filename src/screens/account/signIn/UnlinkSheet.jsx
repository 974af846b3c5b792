import { useState } from 'react';
import { View } from 'react-native';

import { Banner, Button, RadioRow, Sheet, Text } from '../../../components';
import { formatCount } from '../../../domain/format';
import { TIERS } from '../../../domain/tiers';
import { useNow } from '../../../hooks/useAccount';
import { describeLastSeen } from '../deviceWording';

function describeLimit({ devices, deviceLimit }) {
  const excessCount = devices.length - deviceLimit + 1;
  const instruction = `Unlink ${excessCount > 1 ? `${excessCount}, one at a time,` : 'one'} to sign in here.`;
  return deviceLimit < TIERS.pro.deviceCount
    ? `Free links ${formatCount(deviceLimit, 'device')}. ${instruction} To keep both, get Pro on the other device first.`
    : `Your account has its ${deviceLimit} devices. ${instruction}`;
}

/** Asks which device makes room for this one. `devices` has the most recently used first. */
export function UnlinkSheet({ devices, deviceLimit, isPending, errorMessage, onUnlink, ...sheetProps }) {
  const now = useNow();
  const [chosenId, setChosenId] = useState(null);
  const selectedDevice = devices.find(({ id }) => id === chosenId) ?? devices.at(-1);
  return (
    <Sheet
      {...sheetProps}
      title="Unlink a device"
      footer={
        <>
          {errorMessage ? <Banner tone="danger" title={errorMessage} /> : null}
          <Button
            label="Unlink and sign in"
            isLoading={isPending}
            onPress={() => onUnlink(selectedDevice.id)}
          />
        </>
      }
    >
      <Text color="muted">{describeLimit({ devices, deviceLimit })}</Text>
      <View role="radiogroup" aria-label="Device to unlink" className="-mx-2">
        {devices.map((device) => (
          <RadioRow
            key={device.id}
            label={device.name}
            detail={describeLastSeen(device, now)}
            isSelected={device === selectedDevice}
            onPress={() => setChosenId(device.id)}
          />
        ))}
      </View>
      <Text variant="secondary" color="muted">
        An unlinked device is signed out and keeps its videos.
      </Text>
    </Sheet>
  );
}
