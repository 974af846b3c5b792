import { useNavigation } from '@react-navigation/native';
import Cloud from 'lucide-react-native/icons/cloud';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import Wifi from 'lucide-react-native/icons/wifi';

import { ActionSheet } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

/** The ways to add videos. `isDeviceOnly` offers just the two system pickers. */
export function AddVideosSheet({ isDeviceOnly, ...sheetProps }) {
  const navigation = useNavigation();
  const { importer } = useServices();
  const pick = useAction((origin) => importer.pickAndImport(origin), {
    errorMessage: 'Couldn’t add those videos. Try again.',
  });
  const deviceActions = [
    {
      label: 'Browse files',
      detail: 'With their subtitles and posters',
      icon: FolderOpen,
      onPress: () => pick.run('files'),
    },
    {
      label: 'Photo library',
      detail: 'Videos you filmed or saved',
      icon: Images,
      tint: 'pink',
      onPress: () => pick.run('photos'),
    },
  ];
  const networkActions = [
    {
      label: 'Cloud',
      detail: 'Connect your own storage',
      icon: Cloud,
      tint: 'blue',
      onPress: () => navigation.navigate('AddSource'),
    },
    {
      label: 'Wi-Fi upload',
      detail: 'Send from a computer’s browser',
      icon: Wifi,
      tint: 'teal',
      onPress: () => navigation.navigate('WifiUpload'),
    },
  ];
  return (
    <ActionSheet
      title="Add videos"
      actions={isDeviceOnly ? deviceActions : [...deviceActions, ...networkActions]}
      {...sheetProps}
    />
  );
}
