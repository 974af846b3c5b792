import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Wifi from 'lucide-react-native/icons/wifi';

import { ListGroup, ListRow } from '../../components';
import { formatBytes, formatCount, joinDetails } from '../../domain/format';
import { useAction } from '../../hooks/useAction';
import { useStorageUsage } from '../../hooks/useDownloads';
import { useServices } from '../../hooks/useServices';
import { SourceRow } from './SourceRow';

function describeVideos({ fileCount, sizeBytes }) {
  return joinDetails(formatCount(fileCount, 'video'), formatBytes(sizeBytes));
}

/** The ways in which videos get onto the device itself. */
export function DeviceGroup({ sources }) {
  const navigation = useNavigation();
  const { importer } = useServices();
  const usage = useStorageUsage().data;
  const importFiles = useAction(() => importer.pickAndImport('files'), {
    errorMessage: 'Couldn’t open your files. Try again.',
  });

  return (
    <ListGroup title="This device" detail={usage && `${formatBytes(usage.freeBytes)} free`}>
      <ListRow
        icon={FolderOpen}
        title="Files"
        subtitle={usage?.imports.fileCount ? describeVideos(usage.imports) : 'Choose videos on this device'}
        onPress={() => importFiles.run()}
      />
      {sources.map((source) => (
        <SourceRow key={source.id} source={source} />
      ))}
      <ListRow
        icon={Wifi}
        title="Wi-Fi upload"
        subtitle="Send from a computer’s browser"
        onPress={() => navigation.navigate('WifiUpload')}
      />
      <ListRow
        icon={Download}
        title="Downloads"
        subtitle={
          usage?.downloads.fileCount ? describeVideos(usage.downloads) : 'Keep videos to watch offline'
        }
        onPress={() => navigation.navigate('Downloads')}
      />
    </ListGroup>
  );
}
