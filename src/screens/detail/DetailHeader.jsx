import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';

import { ActionSheet, DeleteSheet, FloatingHeader, IconButton, Text, useToast } from '../../components';
import { useAction } from '../../hooks/useAction';
import { usePlayFile } from '../../hooks/usePlayFile';
import { useServices } from '../../hooks/useServices';
import { CastButton } from './CastButton';

/** Back and the title's menu. Once `isSolid` it also shows the name. */
export function DetailHeader({ detail, isSolid }) {
  const navigation = useNavigation();
  const { library, viewing } = useServices();
  const showToast = useToast();
  const playFile = usePlayFile();
  const [openSheet, setOpenSheet] = useState(null);
  const dismiss = useAction(() => viewing.dismissFromContinueWatching(detail.id), {
    onSuccess: () => showToast('Removed from Continue Watching'),
  });
  const variant = isSolid ? 'raised' : 'overlay';
  const { resume } = detail;
  const firstPart = detail.files.find(({ id }) => id === resume.fileId).partNumber
    ? detail.files.find(({ partNumber }) => partNumber)
    : null;

  async function deleteTitle() {
    await library.deleteTitles([detail.id]);
    navigation.goBack();
    showToast(`Deleted “${detail.name}”`);
  }

  return (
    <FloatingHeader isSolid={isSolid}>
      <IconButton icon={ChevronLeft} label="Back" variant={variant} onPress={navigation.goBack} />
      <View pointerEvents="none" className="flex-1 px-1">
        {isSolid ? (
          <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {detail.name}
          </Text>
        ) : null}
      </View>
      {resume.availability === 'available' ? <CastButton fileId={resume.fileId} variant={variant} /> : null}
      <IconButton
        icon={Ellipsis}
        label="More options"
        variant={variant}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={() => setOpenSheet(null)}
        title={detail.name}
        actions={[
          resume.positionSec > 0 && {
            label: 'Play from the start',
            icon: RotateCcw,
            onPress: () => playFile(firstPart?.id ?? resume.fileId, resume.availability, 0),
          },
          detail.isInContinueWatching && {
            label: 'Remove from Continue Watching',
            icon: EyeOff,
            tint: 'amber',
            onPress: dismiss.run,
          },
          { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => setOpenSheet('delete') },
        ]}
      />
      <DeleteSheet
        isOpen={openSheet === 'delete'}
        onClose={() => setOpenSheet(null)}
        subject={`“${detail.name}”`}
        onConfirm={deleteTitle}
      />
    </FloatingHeader>
  );
}
