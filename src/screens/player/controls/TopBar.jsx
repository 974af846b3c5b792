import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import PictureInPicture from 'lucide-react-native/icons/picture-in-picture-2';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { IconButton } from '../../../components';
import { useAction } from '../../../hooks/useAction';
import { usePlayback } from '../../../hooks/usePlayback';
import { useServices } from '../../../hooks/useServices';
import { PlayerCastButton } from '../../nearby/PlayerCastButton';
import { usePlayerUi } from '../PlayerUiContext';
import { GLASS_CLASS_NAME, RoundButton } from './PillButton';

function PictureInPictureButton() {
  const player = usePlayback((state) => (state.capabilities.pictureInPicture ? state.player : null));
  const { run } = useAction(() => player.startPictureInPicture(), {
    errorMessage: 'Picture in picture isn’t available. Check that it’s allowed in your device’s settings.',
  });
  if (!player) return null;
  return (
    <IconButton
      icon={PictureInPicture}
      label="Picture in picture"
      variant="plain"
      color="white"
      onPress={run}
    />
  );
}

/** Close and mini player on the left, then `children`, `action`, and Cast, picture in picture and lock. */
export function TopBar({ action, children }) {
  const navigation = useNavigation();
  const { playback } = useServices();
  const { store } = usePlayerUi();
  const showMiniPlayer = () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Tabs'));
  return (
    <View pointerEvents="box-none" className="flex-row items-center gap-2">
      <RoundButton icon={X} label="Close player" onPress={playback.close} />
      <RoundButton icon={ChevronDown} label="Mini player" onPress={showMiniPlayer} />
      <View pointerEvents="none" className="flex-1 px-1">
        {children}
      </View>
      {action}
      <View className={`flex-row px-1 ${GLASS_CLASS_NAME}`}>
        <PlayerCastButton onOpenChange={(isOpen) => store.setState({ openSheet: isOpen ? 'cast' : null })} />
        <PictureInPictureButton />
        <IconButton
          icon={LockKeyholeOpen}
          label="Lock controls"
          variant="plain"
          color="white"
          hasHaptics
          onPress={() => store.setState({ isLocked: true })}
        />
      </View>
    </View>
  );
}
