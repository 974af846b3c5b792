import Cast from 'lucide-react-native/icons/cast';
import { useState } from 'react';

import { IconButton } from '../../components';
import { usePlayback } from '../../hooks/usePlayback';
import { navigationRef } from '../../navigation/navigationRef';
import { CastSheet } from './CastSheet';

/** The Player's Cast button and its sheet. A paired device's stream cannot be cast on, and has neither. */
export function PlayerCastButton({ onOpenChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const isPeerStream = usePlayback(({ playable }) => playable?.titleId === null);
  if (isPeerStream) return null;

  function changeOpen(nextIsOpen) {
    setIsOpen(nextIsOpen);
    onOpenChange(nextIsOpen);
  }

  function openRemote() {
    changeOpen(false);
    // The Player leaves by itself once its playback is closed, so its own navigation prop is gone.
    navigationRef.navigate('Remote');
  }

  return (
    <>
      <IconButton icon={Cast} label="Cast" variant="plain" color="white" onPress={() => changeOpen(true)} />
      <CastSheet isOpen={isOpen} onClose={() => changeOpen(false)} onStarted={openRemote} />
    </>
  );
}
