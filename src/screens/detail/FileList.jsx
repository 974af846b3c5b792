import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FilePlay from 'lucide-react-native/icons/file-play';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';

import { IconButton, ListGroup, ListRow } from '../../components';
import { describeEpisode, UNAVAILABLE_LABELS } from '../../domain/describeTitle';
import { joinDetails } from '../../domain/format';
import { usePlayFile } from '../../hooks/usePlayFile';
import { summarizeFile } from './describeFile';

function formatVersionName(file, files) {
  const name = joinDetails(file.edition, file.partNumber && `Part ${file.partNumber}`);
  const unnamedFiles = files.filter(({ edition, partNumber }) => !edition && !partNumber);
  return name || (unnamedFiles.length > 1 ? `Version ${unnamedFiles.indexOf(file) + 1}` : 'Standard version');
}

function PlayableRow({ name, file, isExtra, onOpenSheet }) {
  const playFile = usePlayFile();
  return (
    <ListRow
      icon={isExtra ? Clapperboard : Play}
      tint={isExtra ? 'pink' : undefined}
      title={name}
      subtitle={UNAVAILABLE_LABELS[file.availability] ?? summarizeFile(file)}
      onPress={() => playFile(file.id, file.availability)}
      trailing={
        <IconButton
          icon={Ellipsis}
          label={`Options for ${name}`}
          variant="plain"
          onPress={() => onOpenSheet({ sheet: 'menu', name, file, isExtra })}
        />
      }
    />
  );
}

/** A movie's versions or parts, the title's extras, and the info of the file that Play starts. */
export function FileList({ detail, onOpenSheet }) {
  const { files, extras, resume } = detail;
  const currentFile = files.find(({ id }) => id === resume.fileId);
  const hasVersions = detail.kind !== 'series' && files.length > 1;
  return (
    <View className="gap-5">
      {hasVersions ? (
        <ListGroup title={files.every(({ partNumber }) => partNumber) ? 'Parts' : 'Versions'}>
          {files.map((file) => (
            <PlayableRow
              key={file.id}
              name={formatVersionName(file, files)}
              file={file}
              onOpenSheet={onOpenSheet}
            />
          ))}
        </ListGroup>
      ) : null}
      {extras.length > 0 ? (
        <ListGroup title="Extras">
          {extras.map((extra) => (
            <PlayableRow key={extra.id} name={extra.name} file={extra} isExtra onOpenSheet={onOpenSheet} />
          ))}
        </ListGroup>
      ) : null}
      <ListGroup>
        <ListRow
          icon={FilePlay}
          title="File info"
          subtitle={joinDetails(
            describeEpisode(resume),
            summarizeFile({ ...currentFile, durationSec: null }),
          )}
          onPress={() => onOpenSheet({ sheet: 'info', name: detail.name, file: currentFile })}
        />
      </ListGroup>
    </View>
  );
}
