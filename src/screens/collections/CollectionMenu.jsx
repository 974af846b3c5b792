import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { ActionSheet, ConfirmSheet, IconButton, useToast } from '../../components';
import { useServices } from '../../hooks/useServices';

/** The header button of a collection, with Edit and Delete. */
export function CollectionMenu({ collection, onEdit }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const { collections } = useServices();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  async function deleteCollection() {
    await collections.deleteCollection(collection.id);
    navigation.goBack();
    showToast('Collection deleted');
  }

  return (
    <>
      <IconButton icon={Ellipsis} label="Collection options" onPress={() => setOpenSheet('menu')} />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={collection.name}
        actions={[
          { label: 'Edit collection', icon: Pencil, onPress: onEdit },
          {
            label: 'Delete collection',
            icon: Trash2,
            isDestructive: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        title={`Delete “${collection.name}”?`}
        message="Only the collection is removed. Its videos stay in your library."
        confirmLabel="Delete"
        isDestructive
        onConfirm={deleteCollection}
      />
    </>
  );
}
