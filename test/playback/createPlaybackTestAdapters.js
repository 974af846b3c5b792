import { createMemoryDeviceControls } from '../../dev/playback/createMemoryDeviceControls';
import { createFakeEngine } from './createFakeEngine';

/** Both engines as fakes, and in-memory device controls. `fakePlayers` lists every player created, newest last. */
export function createPlaybackTestAdapters() {
  const fakePlayers = [];
  return {
    ...createMemoryDeviceControls(),
    playerEngines: [createFakeEngine('system', fakePlayers), createFakeEngine('libVlc', fakePlayers)],
    fakePlayers,
  };
}
