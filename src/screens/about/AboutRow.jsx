import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';

import { version } from '../../../package.json';
import { ListRow } from '../../components';

/** The row of More that opens About. */
export function AboutRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Info}
      tint="muted"
      title="About Kinora"
      value={version}
      onPress={() => navigation.navigate('About')}
    />
  );
}
