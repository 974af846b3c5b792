import { useNavigation } from '@react-navigation/native';

import { UNAVAILABLE_LABELS } from '../domain/describeTitle';
import { useToast } from './useToast';

/** Returns `playFile(fileId, availability, startSec?)`, which opens the Player or says why it cannot. */
export function usePlayFile() {
  const navigation = useNavigation();
  const showToast = useToast();
  return (fileId, availability, startSec) => {
    if (availability === 'available') navigation.navigate('Player', { fileId, startSec });
    else showToast(UNAVAILABLE_LABELS[availability], { tone: 'danger' });
  };
}
