import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { ConfirmSheet, ListGroup, ListRow } from '../../components';
import { formatCount } from '../../domain/format';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

/** Removes a source after saying what goes and what stays. */
export function RemoveSourceGroup({ source }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const { sources } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  async function removeSource() {
    await sources.removeSource(source.id);
    showToast(`${source.label} was removed`);
    navigation.goBack();
  }

  return (
    <>
      <ListGroup>
        <ListRow icon={Trash} title="Remove source" isDestructive onPress={() => setIsConfirming(true)} />
      </ListGroup>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`Remove ${source.label}?`}
        message={`This takes ${formatCount(source.fileCount, 'video')} out of your library, apart from any you downloaded. The files themselves aren’t touched, and your progress returns if you add them again.`}
        confirmLabel="Remove"
        isDestructive
        onConfirm={removeSource}
      />
    </>
  );
}
