import { createBrightness } from './createBrightness';
import {
  createAudioRoute,
  createOrientation,
  createScreenReader,
  createVolume,
} from './createDeviceControls';
import { createExpoVideoEngine } from './createExpoVideoEngine';
import { createLibVlcEngine } from './createLibVlcEngine';

/** The phone's players, and the device controls that the Player uses. */
export function createPlaybackAdapters() {
  return {
    playerEngines: [createExpoVideoEngine(), createLibVlcEngine()],
    brightness: createBrightness(),
    volume: createVolume(),
    orientation: createOrientation(),
    audioRoute: createAudioRoute(),
    screenReader: createScreenReader(),
  };
}
