import { createBrowserEngine } from './createBrowserEngine';
import { createMemoryDeviceControls } from './createMemoryDeviceControls';

/** Lets the dev menu stall or fail any engine, and lets Playwright report events such as embedded tracks. */
function addFaults(engine, controls) {
  return {
    ...engine,
    createPlayer(options, listener) {
      controls.expose('playerListener', listener);
      const onLoad = (media) => {
        if (controls.isOn('playerFails')) listener.onError('Dev switch: id=playerFails');
        else if (!controls.isOn('playerStalls')) listener.onLoad(media);
      };
      return engine.createPlayer(options, { ...listener, onLoad });
    },
  };
}

/** The phone's players with fault switches; in a browser, expo-video's web build and in-memory device controls. */
export function createPlaybackDevAdapters({ adapters, controls, isBrowser }) {
  controls.addSwitch({ id: 'playerFails', label: 'Videos can’t be decoded' });
  controls.addSwitch({ id: 'playerStalls', label: 'Videos never finish loading' });
  const engines = isBrowser ? [createBrowserEngine()] : adapters.playerEngines;
  return {
    ...(isBrowser ? createMemoryDeviceControls() : {}),
    playerEngines: engines.map((engine) => addFaults(engine, controls)),
  };
}
