import { useNavigation } from '@react-navigation/native';
import Cast from 'lucide-react-native/icons/cast';
import { useState } from 'react';

import { IconButton } from '../../components';
import { CastSheet } from '../nearby/CastSheet';

/** Starts `fileId` on a nearby device that the viewer picks, and opens the Remote. */
export function CastButton({ fileId, variant }) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function openRemote() {
    setIsOpen(false);
    navigation.navigate('Remote');
  }

  return (
    <>
      <IconButton icon={Cast} label="Cast to a device" variant={variant} onPress={() => setIsOpen(true)} />
      <CastSheet fileId={fileId} isOpen={isOpen} onClose={() => setIsOpen(false)} onStarted={openRemote} />
    </>
  );
}
