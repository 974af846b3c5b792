import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Download from 'lucide-react-native/icons/download';
import Settings from 'lucide-react-native/icons/settings';

import { ListGroup, ListRow } from '../../components';
import { AboutRow } from '../about/AboutRow';
import { DevicesRow, PrivacyRow } from '../account/AccountRows';
import { NeedsMatchRow } from './NeedsMatchRow';

/** The rows of More: tools first (Downloads, Needs a match, Devices), then the app's own pages. */
export function MoreRows() {
  const navigation = useNavigation();
  return (
    <>
      <ListGroup>
        <ListRow
          icon={Download}
          tint="green"
          title="Downloads and storage"
          onPress={() => navigation.navigate('Downloads')}
        />
        <NeedsMatchRow />
        <DevicesRow />
      </ListGroup>
      <ListGroup>
        <ListRow icon={Settings} title="Settings" onPress={() => navigation.navigate('Settings')} />
        <ListRow icon={Archive} tint="blue" title="Backup" onPress={() => navigation.navigate('Backup')} />
        <PrivacyRow />
        <AboutRow />
      </ListGroup>
    </>
  );
}
