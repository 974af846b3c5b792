import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { View } from 'react-native';

import { Banner, ListGroup, ListRow, ListSkeleton, Sheet, Text } from '../../components';
import { useFileInfo } from '../../hooks/useLibrary';
import { listFileFacts } from './describeFile';

function FileFacts({ fileId }) {
  const { data: file, isPending, isError, refetch } = useFileInfo(fileId);
  if (isPending) return <ListSkeleton />;
  if (isError)
    return (
      <Banner
        tone="danger"
        title="Couldn’t read this file’s details"
        actionLabel="Try again"
        onAction={refetch}
      />
    );
  return (
    <>
      <Text color="muted" selectable>
        {file.fileName}
      </Text>
      <ListGroup>
        {listFileFacts(file).map(([label, value], index) => (
          <View key={index} accessible className="flex-row justify-between gap-4 px-4 py-3">
            <Text variant="secondary" color="muted">
              {label}
            </Text>
            <Text variant="label" className="shrink text-right">
              {value}
            </Text>
          </View>
        ))}
      </ListGroup>
      <ListGroup title="Location">
        {file.locations.map(({ sourceId, sourceLabel, path }) => (
          <ListRow
            key={`${sourceId} ${path}`}
            icon={sourceId ? Cloud : Smartphone}
            tint="blue"
            title={sourceLabel ?? 'This device'}
            subtitle={sourceId ? path : 'Stored in Kinora'}
          />
        ))}
        {file.downloadPath ? (
          <ListRow icon={Smartphone} tint="green" title="This device" subtitle="Downloaded" />
        ) : null}
      </ListGroup>
    </>
  );
}

/** A file's resolution, codecs, tracks, size and locations. */
export function FileInfoSheet({ fileId, ...sheetProps }) {
  return (
    <Sheet title="File info" {...sheetProps}>
      <FileFacts fileId={fileId} />
    </Sheet>
  );
}
