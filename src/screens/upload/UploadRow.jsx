import { useNavigation } from '@react-navigation/native';
import Captions from 'lucide-react-native/icons/captions';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileUp from 'lucide-react-native/icons/file-up';
import Pause from 'lucide-react-native/icons/pause';
import X from 'lucide-react-native/icons/x';
import { memo, useState } from 'react';
import { View } from 'react-native';

import {
  Artwork,
  ConfirmSheet,
  Icon,
  IconButton,
  IconTile,
  ListRow,
  ProgressBar,
  Text,
} from '../../components';
import { getFileName } from '../../domain/paths';
import { isUnfinished } from '../../domain/upload/uploadProgress';
import { useServices } from '../../hooks/useServices';
import { describeUpload } from './uploadWording';

const TILE_SIZE = 40;

function CancelButton({ uploadId, fileName }) {
  const { wifiUpload } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon={X}
        label={`Cancel ${fileName}`}
        variant="plain"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Cancel this upload?"
        message={`What has arrived of ${fileName} is removed. The file on your computer is kept.`}
        confirmLabel="Cancel upload"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={() => wifiUpload.cancelUpload(uploadId)}
      />
    </>
  );
}

function ProgressRow({ upload }) {
  const fileName = getFileName(upload.path);
  return (
    <View className="flex-row items-center gap-3 py-2.5 pl-3.5 pr-1.5">
      <IconTile icon={upload.status === 'paused' ? Pause : FileUp} size={TILE_SIZE} />
      <View className="flex-1 gap-1.5">
        <Text variant="label" numberOfLines={2}>
          {fileName}
        </Text>
        <ProgressBar progress={upload.receivedBytes / upload.sizeBytes} label={fileName} />
        <Text variant="caption" color="muted" isTabular>
          {describeUpload(upload)}
        </Text>
      </View>
      <View className="-ml-2 w-11">
        {isUnfinished(upload) ? <CancelButton uploadId={upload.id} fileName={fileName} /> : null}
      </View>
    </View>
  );
}

function FinishedRow({ upload }) {
  const navigation = useNavigation();
  const { match, path, status } = upload;
  const text = { title: match?.name ?? getFileName(path), subtitle: describeUpload(upload) };
  if (status === 'failed') return <ListRow {...text} icon={CircleAlert} tint="danger" />;

  const checkMark = (
    <View className="pr-1">
      <Icon icon={CircleCheck} color="success" />
    </View>
  );
  if (!match) return <ListRow {...text} icon={Captions} trailing={checkMark} />;
  return (
    <ListRow
      {...text}
      leading={<Artwork uri={match.posterUri} name={match.name} width={TILE_SIZE} />}
      trailing={checkMark}
      onPress={() => navigation.navigate('Detail', { titleId: match.titleId })}
    />
  );
}

/** One upload: its progress while it runs, then what it became in the library. */
export const UploadRow = memo(function UploadRow({ upload }) {
  const isFinished = upload.status === 'added' || upload.status === 'failed';
  return isFinished ? <FinishedRow upload={upload} /> : <ProgressRow upload={upload} />;
});
