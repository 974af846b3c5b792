import { useNavigation } from '@react-navigation/native';
import MonitorDown from 'lucide-react-native/icons/monitor-down';
import QrCode from 'lucide-react-native/icons/qr-code';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useStore } from 'zustand';

import { ConfirmSheet, IconButton, ListGroup, ListRow, SwitchRow } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { FORM_FACTOR_STYLES } from './wording';

function describePresence(nearbyDevice) {
  if (!nearbyDevice) return { subtitle: 'Not nearby, or Kinora is closed' };
  if (nearbyDevice.needsPairing) return { subtitle: 'Needs to be paired again', status: 'warning' };
  return { subtitle: 'Paired and nearby', status: 'success' };
}

/** The paired devices, those that could be paired, and whether they may start a video here. */
export function PairedDeviceGroup({ devices }) {
  const navigation = useNavigation();
  const { pairedDevices } = useServices();
  const { devices: paired, acceptsCasts } = useStore(pairedDevices.store);
  const updatePermissions = useAction(pairedDevices.updatePermissions);
  const [removal, setRemoval] = useState({ isOpen: false, device: null });
  const unpaired = devices.filter(
    ({ id, needsPairing }) => needsPairing && !paired.some((device) => device.id === id),
  );
  const openPairingCode = () => navigation.navigate('PairingCode');

  return (
    <>
      <ListGroup title="Paired devices">
        {paired.map((device) => (
          <ListRow
            key={device.id}
            {...FORM_FACTOR_STYLES[device.formFactor]}
            {...describePresence(devices.find(({ id }) => id === device.id))}
            title={device.name}
            trailing={
              <IconButton
                icon={Trash}
                label={`Remove ${device.name}`}
                variant="plain"
                onPress={() => setRemoval({ isOpen: true, device })}
              />
            }
          />
        ))}
        {unpaired.map(({ id, name, formFactor }) => (
          <ListRow
            key={id}
            {...FORM_FACTOR_STYLES[formFactor]}
            title={name}
            subtitle="Nearby, not paired yet"
            onPress={openPairingCode}
          />
        ))}
        <ListRow
          icon={QrCode}
          title="Pair a device"
          subtitle="A phone or tablet with Kinora"
          onPress={openPairingCode}
        />
        {paired.length > 0 ? (
          <SwitchRow
            icon={MonitorDown}
            tint="blue"
            title="Let them play here"
            subtitle="While Kinora is open"
            value={acceptsCasts}
            onChange={(value) => updatePermissions.run({ acceptsCasts: value })}
          />
        ) : null}
      </ListGroup>
      <ConfirmSheet
        isOpen={removal.isOpen}
        onClose={() => setRemoval({ ...removal, isOpen: false })}
        title={`Remove ${removal.device?.name}?`}
        message="It can no longer see your library or play videos here, and you can’t use it from here. Videos and progress stay on both devices."
        confirmLabel="Remove"
        isDestructive
        onConfirm={() => pairedDevices.removeDevice(removal.device.id)}
      />
    </>
  );
}
