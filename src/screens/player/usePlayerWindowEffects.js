import { useEffect } from 'react';
import { BackHandler } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { usePlayerUi } from './PlayerUiContext';

/** Handles Android's back button, and undoes the Player's changes to brightness and rotation when it leaves. */
export function usePlayerWindowEffects() {
  const { playback, playerWindow } = useServices();
  const { store, sharedValues } = usePlayerUi();

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      // While locked, back only reveals the Unlock button.
      if (store.getState().isLocked) store.setState({ areControlsRequested: true });
      else playback.close();
      return true;
    });
    return () => subscription.remove();
  }, [playback, store]);

  useEffect(() => {
    const { brightness, volume, orientation } = playerWindow;
    brightness.getLevel().then((level) => sharedValues.brightness.set(level));
    volume.getLevel().then((level) => sharedValues.volume.set(level));
    const unsubscribe = volume.subscribe((level) => {
      // The system rounds the volume to its own steps, which would make the meter jitter under the finger.
      if (store.getState().dragKind !== 'volume') sharedValues.volume.set(level);
    });
    return () => {
      unsubscribe();
      brightness.restore();
      orientation.unlock();
    };
  }, [playerWindow, sharedValues, store]);
}
