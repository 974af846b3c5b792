function createLevel(initialLevel) {
  const control = {
    level: initialLevel,
    getLevel: async () => control.level,
    async setLevel(level) {
      control.level = level;
    },
    restore: () => control.setLevel(initialLevel),
    subscribe: () => () => {},
  };
  return control;
}

/** The Player's device controls, in memory, for the browser preview and for tests. */
export function createMemoryDeviceControls() {
  const disconnectListeners = new Set();
  const orientation = {
    lockedOrientation: null,
    async lock(lockedOrientation) {
      orientation.lockedOrientation = lockedOrientation;
    },
    unlock: () => orientation.lock(null),
  };
  const screenReader = {
    isEnabled: false,
    subscribe(listener) {
      listener(screenReader.isEnabled);
      return () => {};
    },
  };
  return {
    brightness: createLevel(0.65),
    volume: createLevel(0.45),
    orientation,
    screenReader,
    audioRoute: {
      subscribeToDisconnect(listener) {
        disconnectListeners.add(listener);
        return () => disconnectListeners.delete(listener);
      },
      disconnectHeadphones: () => disconnectListeners.forEach((listener) => listener()),
    },
  };
}
