import { useNavigation } from '@react-navigation/native';
import ListVideo from 'lucide-react-native/icons/list-video';
import Pause from 'lucide-react-native/icons/pause';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';

import { ActionSheet } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { describeFailure, describeRemoval } from './downloadWording';

/** What can be done with the `downloads` of a movie or an episode. */
export function DownloadMenu({ name, status, downloads, isOpen, onClose }) {
  const navigation = useNavigation();
  const service = useServices().downloads;
  const change = useAction((changeDownloads) => changeDownloads(downloads.map(({ fileId }) => fileId)));
  const failedDownload = downloads.find(({ state }) => state === 'failed');

  return (
    <ActionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={name}
      actions={[
        status === 'pending' && {
          label: 'Pause download',
          icon: Pause,
          onPress: () => change.run(service.pauseDownloads),
        },
        status === 'paused' && {
          label: 'Resume download',
          icon: RotateCw,
          onPress: () => change.run(service.resumeDownloads),
        },
        failedDownload && {
          label: 'Try again',
          detail: describeFailure(failedDownload),
          icon: RotateCw,
          onPress: () => change.run(service.resumeDownloads),
        },
        { label: 'See all downloads', icon: ListVideo, onPress: () => navigation.navigate('Downloads') },
        {
          label: status === 'done' ? 'Remove download' : 'Cancel download',
          detail: describeRemoval(downloads),
          icon: Trash,
          isDestructive: true,
          onPress: () => change.run(service.removeDownloads),
        },
      ]}
    />
  );
}
