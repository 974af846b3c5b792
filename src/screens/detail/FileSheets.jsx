import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import FilePlay from 'lucide-react-native/icons/file-play';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';

import { ActionSheet, DeleteSheet } from '../../components';
import { useAction } from '../../hooks/useAction';
import { usePlayFile } from '../../hooks/usePlayFile';
import { useServices } from '../../hooks/useServices';
import { summarizeFile } from './describeFile';
import { FileInfoSheet } from './FileInfoSheet';

/**
 * One episode, version, part or extra.
 * @typedef {object} FileTarget
 * @property {'menu'|'info'|'delete'|null} sheet The sheet that is open.
 * @property {string} name
 * @property {object} file A FileSummary.
 * @property {object} [episode] An EpisodeItem.
 * @property {boolean} [isExtra]
 */

/**
 * The menu of one file and the sheets that it leads to.
 * @param {{ detail: object, target: FileTarget, onChange: (target: FileTarget) => void }} props
 */
export function FileSheets({ detail, target, onChange }) {
  const navigation = useNavigation();
  const { viewing, library } = useServices();
  const playFile = usePlayFile();
  const { sheet, name, file, episode, isExtra } = target;
  const showSheet = (nextSheet) => onChange({ ...target, sheet: nextSheet });
  const close = () => showSheet(null);
  const toggleSeen = useAction(() => viewing.setFilesSeen([file.id], !episode.seen));
  const files = episode?.files ?? [file];
  const otherVersions = files.filter(({ id }) => id !== file.id);

  async function deleteFiles() {
    await library.deleteFiles(files.map(({ id }) => id));
    if (!isExtra && files.length === detail.files.length) navigation.goBack();
  }

  const actions = [
    episode && {
      label: episode.seen ? 'Mark unseen' : 'Mark seen',
      icon: episode.seen ? CircleDashed : CircleCheck,
      tint: 'green',
      onPress: toggleSeen.run,
    },
    episode?.positionSec > 0 && {
      label: 'Play from the start',
      icon: RotateCcw,
      onPress: () => playFile(file.id, file.availability, 0),
    },
    ...otherVersions.map((version) => ({
      label: 'Play another version',
      detail: summarizeFile(version),
      icon: Play,
      onPress: () => playFile(version.id, version.availability),
    })),
    { label: 'File info', icon: FilePlay, tint: 'blue', onPress: () => showSheet('info') },
    !isExtra && {
      label: episode ? 'Edit episode' : 'Edit details',
      icon: Pencil,
      tint: 'amber',
      onPress: () => navigation.navigate('FixMatch', { titleId: detail.id, fileId: file.id }),
    },
    { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => showSheet('delete') },
  ];

  return (
    <>
      <ActionSheet isOpen={sheet === 'menu'} onClose={close} title={name} actions={actions} />
      <FileInfoSheet isOpen={sheet === 'info'} onClose={close} fileId={file.id} />
      <DeleteSheet
        isOpen={sheet === 'delete'}
        onClose={close}
        subject={`“${name}”`}
        onConfirm={deleteFiles}
      />
    </>
  );
}
