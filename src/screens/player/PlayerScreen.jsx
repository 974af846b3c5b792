import { CommonActions, useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { View } from 'react-native';

import { usePlayback } from '../../hooks/usePlayback';
import { useServices } from '../../hooks/useServices';

/** Removes the Player's own route, even when another screen has been pushed above it. */
function removeRoute(navigation) {
  const { key, routes } = navigation.getState();
  if (routes.length > 1) navigation.dispatch({ ...CommonActions.goBack(), target: key });
  else navigation.replace('Tabs');
}

/**
 * The route `Player { fileId?, startSec? }`. It opens the file and, while focused, has PlaybackHost draw the
 * video full screen. It leaves the stack when the session closes.
 */
export function PlayerScreen({ navigation, route: { params } }) {
  const { playback, playerWindow } = useServices();
  const isIdle = usePlayback((state) => state.status === 'idle');

  useEffect(() => {
    if (params?.fileId) playback.openFile(params.fileId, { startSec: params.startSec });
  }, [playback, params]);

  useEffect(() => {
    // The effect above may have opened a file since this render read `isIdle`.
    if (isIdle && playback.store.getState().status === 'idle') removeRoute(navigation);
  }, [isIdle, navigation, playback]);

  useFocusEffect(
    useCallback(() => {
      playerWindow.store.setState({ isFullScreen: true });
      return () => playerWindow.store.setState({ isFullScreen: false });
    }, [playerWindow]),
  );

  return <View className="flex-1 bg-black" />;
}
