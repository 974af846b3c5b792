import { useNavigation } from '@react-navigation/native';
import Server from 'lucide-react-native/icons/server';

import { Card, EmptyState } from '../../components';

/** Invites the viewer to connect a first cloud source or server. */
export function NoSourcesCard() {
  const navigation = useNavigation();
  return (
    <Card>
      <EmptyState
        icon={Server}
        title="Bring your collection"
        message="Stream from your NAS or cloud storage without filling this device."
        actionLabel="Connect storage"
        onAction={() => navigation.navigate('AddSource')}
      />
    </Card>
  );
}
