import pLimit from 'p-limit';

const KEEP_AWAKE_TAG = 'casting';
/** The system advances the position by itself, so only a jump needs an update. */
const MAX_POSITION_DRIFT_SEC = 3;

/** Returns whether locking the phone would cut the stream that the target plays. */
export function requiresAwakeScreen(cast, lockScreenControls) {
  return (
    cast !== null &&
    cast.isStreamedFromPhone &&
    cast.status.state !== 'failed' &&
    !lockScreenControls.keepsAppRunning
  );
}

function createContent({ device, media, status, isConnected }, seekStepSec) {
  return {
    name: media.name,
    deviceName: device.name,
    artworkUri: media.posterUri,
    isPlaying: isConnected && status.state === 'playing',
    positionSec: status.positionSec,
    durationSec: status.durationSec ?? 0,
    speed: status.speed,
    seekStepSec,
  };
}

function hasChanged(content, shown, elapsedSec) {
  const expectedPositionSec = shown.positionSec + (shown.isPlaying ? elapsedSec * shown.speed : 0);
  return (
    Math.abs(content.positionSec - expectedPositionSec) > MAX_POSITION_DRIFT_SEC ||
    Object.keys(content).some((key) => key !== 'positionSec' && content[key] !== shown[key])
  );
}

/** Mirrors the cast on the lock screen and obeys its buttons. Returns a function that disconnects. */
export function connectLockScreen({ casting, lockScreenControls, keepAwake, settings, clock }) {
  const enqueue = pLimit(1);
  let shown = null;
  let isAwake = false;

  // The viewer can turn Live Activities and notifications off. Casting works without them.
  const updateControls = (update) => enqueue(update).catch(() => {});

  function setAwake(shouldStayAwake) {
    if (shouldStayAwake === isAwake) return;
    isAwake = shouldStayAwake;
    if (isAwake) keepAwake.activate(KEEP_AWAKE_TAG);
    else keepAwake.deactivate(KEEP_AWAKE_TAG);
  }

  function mirrorCast({ cast }) {
    setAwake(requiresAwakeScreen(cast, lockScreenControls) && cast.isConnected);
    if (!cast) {
      if (shown) updateControls(lockScreenControls.hide);
      shown = null;
      return;
    }
    const content = createContent(cast, settings.store.getState().seekStepSec);
    if (shown && !hasChanged(content, shown.content, (clock.now() - shown.timeMs) / 1000)) return;
    shown = { content, timeMs: clock.now() };
    updateControls(() => lockScreenControls.show(content));
  }

  async function runAction(action) {
    // The app may have been suspended since it last read the position.
    await casting.refreshStatus();
    const { seekStepSec } = settings.store.getState();
    if (action.type === 'seekBack') await casting.seekBy(-seekStepSec);
    else if (action.type === 'seekForward') await casting.seekBy(seekStepSec);
    else if (action.type === 'stop') await casting.stopCasting();
    else await casting.sendCommand(action);
  }

  // Removes controls that an earlier process left behind.
  updateControls(lockScreenControls.hide);
  const unsubscribeFunctions = [
    casting.store.subscribe(mirrorCast),
    // A refused command is taken back in the store, and so on the lock screen.
    lockScreenControls.subscribe((action) => runAction(action).catch(() => {})),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
