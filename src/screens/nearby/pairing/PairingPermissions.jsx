import LibraryBig from 'lucide-react-native/icons/library-big';
import MonitorDown from 'lucide-react-native/icons/monitor-down';
import { useStore } from 'zustand';

import { ListGroup, SwitchRow } from '../../../components';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';

/** What pairing allows, shown before it happens. The switches apply to every paired device. */
export function PairingPermissions() {
  const { pairedDevices } = useServices();
  const { isSharingLibrary, acceptsCasts } = useStore(pairedDevices.store);
  const updatePermissions = useAction(pairedDevices.updatePermissions);
  return (
    <ListGroup
      title="Paired devices can"
      footer="The connection is encrypted and stays on your Wi-Fi. Remove a device in Nearby at any time."
    >
      <SwitchRow
        icon={MonitorDown}
        tint="blue"
        title="Play videos here"
        subtitle="While Kinora is open"
        value={acceptsCasts}
        onChange={(value) => updatePermissions.run({ acceptsCasts: value })}
      />
      <SwitchRow
        icon={LibraryBig}
        tint="teal"
        title="Browse my library"
        subtitle="They can’t change it"
        value={isSharingLibrary}
        onChange={(value) => updatePermissions.run({ isSharingLibrary: value })}
      />
    </ListGroup>
  );
}
