import { View } from 'react-native';

import { ImportProgressBar } from '../screens/import/ImportProgressBar';
import { CastingBar } from '../screens/nearby/CastingBar';
import { MiniPlayer } from '../screens/player/MiniPlayer';

/** The bars of a running import, playback and cast, which float over a screen. Each renders null while it is idle. */
export function ActivityBars({ bottomInset }) {
  return (
    <View
      pointerEvents="box-none"
      className="w-full max-w-[560px] self-center"
      style={{ marginBottom: bottomInset }}
    >
      <ImportProgressBar />
      <MiniPlayer />
      <CastingBar />
    </View>
  );
}
