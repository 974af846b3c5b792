import { ImportProgressBar } from '../screens/import/ImportProgressBar';
import { CastingBar } from '../screens/nearby/CastingBar';
import { MiniPlayer } from '../screens/player/MiniPlayer';

/** The bars that float above the tabs. Each renders null while it is idle. */
export function TabAccessories() {
  return (
    <>
      <ImportProgressBar />
      <MiniPlayer />
      <CastingBar />
    </>
  );
}
