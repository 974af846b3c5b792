import { useNavigation } from '@react-navigation/native';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { ListRow } from '../../components';
import { useDevices, useSession } from '../../hooks/useAccount';
import { formatDeviceCount } from './deviceWording';

/** The row that counts and opens the linked devices. It renders nothing while signed out. */
export function DevicesRow() {
  const navigation = useNavigation();
  const { account } = useSession();
  const { data } = useDevices();
  if (!account) return null;
  return (
    <ListRow
      icon={MonitorSmartphone}
      tint="blue"
      title="Devices"
      value={data && formatDeviceCount(data)}
      onPress={() => navigation.navigate('Devices')}
    />
  );
}

/** The row that opens Privacy. */
export function PrivacyRow() {
  const navigation = useNavigation();
  return (
    <ListRow icon={ShieldCheck} tint="teal" title="Privacy" onPress={() => navigation.navigate('Privacy')} />
  );
}
