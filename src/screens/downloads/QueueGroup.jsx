import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';

import { Artwork, IconButton, ListGroup, ListRow, ProgressBar, Text } from '../../components';
import { formatCount } from '../../domain/format';
import { useAction } from '../../hooks/useAction';
import { useDownloadProgress } from '../../hooks/useDownloads';
import { useServices } from '../../hooks/useServices';
import { describeDownloadStatus, formatDownloadName } from './downloadWording';

const PAGE_SIZE = 8;
const CONTROLS_BY_STATE = {
  queued: { verb: 'Pause', icon: Pause, method: 'pauseDownloads' },
  paused: { verb: 'Resume', icon: Play, method: 'resumeDownloads' },
  failed: { verb: 'Retry', icon: RotateCw, method: 'resumeDownloads' },
};

function QueueRow({ download, onCancel }) {
  const { downloads } = useServices();
  const progress = useDownloadProgress([download]);
  const { verb, icon, method } = CONTROLS_BY_STATE[download.state];
  const toggle = useAction(() => downloads[method]([download.fileId]));
  const name = formatDownloadName(download);
  const status = describeDownloadStatus(download, progress);

  return (
    <View className="flex-row items-center py-2.5 pl-3.5 pr-1">
      <Artwork uri={download.posterUri} name={download.titleName} width={40} />
      <View className="flex-1 gap-1.5 pl-3 pr-1">
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        <ProgressBar label={`Downloading ${name}`} progress={progress.receivedBytes / progress.sizeBytes} />
        <Text variant="caption" color={status.color} isTabular>
          {status.text}
        </Text>
      </View>
      <IconButton
        icon={icon}
        label={`${verb} ${name}`}
        variant="plain"
        color="accentText"
        isFilled={download.state !== 'failed'}
        onPress={() => toggle.run()}
      />
      <IconButton icon={X} label={`Cancel ${name}`} variant="plain" onPress={() => onCancel([download])} />
    </View>
  );
}

/** The unfinished downloads, in the order of the queue. */
export function QueueGroup({ downloads, onCancel }) {
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  if (downloads.length === 0) return null;
  return (
    <ListGroup title="In progress" detail={formatCount(downloads.length, 'video')}>
      {downloads.slice(0, shownCount).map((download) => (
        <QueueRow key={download.fileId} download={download} onCancel={onCancel} />
      ))}
      {downloads.length > shownCount ? (
        <ListRow
          title="Show more"
          value={downloads.length - shownCount}
          onPress={() => setShownCount(shownCount + 3 * PAGE_SIZE)}
        />
      ) : null}
      {downloads.length > 1 ? (
        <ListRow title="Cancel all" isDestructive onPress={() => onCancel(downloads)} />
      ) : null}
    </ListGroup>
  );
}
