import { createStore } from 'zustand/vanilla';

import { AppError } from '../../../domain/AppError';
import { createCastStatus } from '../../../domain/nearby/castMessages';
import { runInBackground } from '../../backgroundTasks';
import { hasOwnCopy } from '../hasOwnCopy';
import { labelTracks } from '../labelTracks';
import { toStreamRequest } from '../toStreamRequest';
import { openPeerStream } from './openPeerStream';

function getCastState({ status, isPlaying }) {
  if (status === 'ready') return isPlaying ? 'playing' : 'paused';
  return { loading: 'loading', ended: 'ended', error: 'failed' }[status];
}

/**
 * Lets a paired device play a file on this device's player. It sees and controls only the playback that it
 * started. `store` changes each time that one starts.
 */
export function createCastReceiver({
  playback,
  library,
  volume,
  appState,
  loopbackServer,
  pairedDevices,
  peerClient,
}) {
  const store = createStore(() => ({ senderName: null }));
  /** @type {{ deviceId: string, fileId: string, isActive: boolean, progress: object } | null} */
  let cast = null;
  let isForeground = true;
  let unsubscribeFunctions = [];

  /** Keeps following the file after the cast has ended: a suspended sender saves the position whenever it resumes. */
  function followPlayback({ status, playable, positionSec, durationSec }) {
    if (!cast) return;
    if (playable?.fileId === cast.fileId) cast.progress = { positionSec, durationSec: durationSec || null };
    else if (playable || status === 'idle') cast.isActive = false;
  }

  async function loadCast({ file, startSec, speed, port }, { deviceId, host }) {
    const { acceptsCasts, devices } = pairedDevices.store.getState();
    if (!acceptsCasts) throw new AppError('targetRefused', 'This device accepts no casts');
    // Android keeps serving in the background, where a video would play unseen.
    if (!isForeground) throw new AppError('receiverInBackground', 'The app is in the background');

    const { fileId } = file;
    peerClient.setAddress(deviceId, { host, port });
    const isOwnCopy = await hasOwnCopy(library, fileId);
    const stream = isOwnCopy ? null : await openPeerStream({ peerClient, loopbackServer, deviceId, file });

    cast = null;
    // Not awaited: the sender polls for the result.
    runInBackground(
      stream
        ? playback.openStream(toStreamRequest(stream, { startSec }))
        : playback.openFile(fileId, { startSec }),
    );
    playback.setSpeed(speed);
    cast = { deviceId, fileId, isActive: true, progress: { positionSec: startSec } };
    store.setState({ senderName: devices.find(({ id }) => id === deviceId)?.name });
    return { hasOwnCopy: isOwnCopy };
  }

  async function getCastStatus(_parameters, { deviceId }) {
    if (cast?.deviceId !== deviceId) return createCastStatus({ state: 'stopped' });
    const level = await volume.getLevel();
    if (!cast.isActive) return createCastStatus({ state: 'stopped', ...cast.progress });
    const state = playback.store.getState();
    return createCastStatus({
      ...cast.progress,
      state: getCastState(state),
      speed: state.speed,
      volume: level,
      audioTracks: labelTracks(state.audioTracks),
      audioTrackId: state.audioTrackId,
      subtitleTracks: labelTracks(state.subtitleTracks),
      subtitleTrackId: state.subtitleTrackId,
    });
  }

  const commandHandlers = {
    play: () => playback.play(),
    pause: () => playback.pause(),
    stop: () => playback.close(),
    seek: ({ positionSec }) => playback.seekTo(positionSec),
    setSpeed: ({ speed }) => playback.setSpeed(speed),
    setVolume: (command) => volume.setLevel(command.volume),
    selectAudio: ({ trackId }) => playback.selectAudioTrack(trackId),
    selectSubtitle: ({ trackId }) => playback.selectSubtitleTrack(trackId),
  };

  async function sendCastCommand({ command }, { deviceId }) {
    const isAllowed =
      cast?.deviceId === deviceId && cast.isActive && pairedDevices.store.getState().acceptsCasts;
    if (!isAllowed) throw new AppError('targetRefused', `Device controls no playback: deviceId=${deviceId}`);
    await commandHandlers[command.type](command);
    return null;
  }

  return {
    store,
    handlers: { loadCast, getCastStatus, sendCastCommand },

    start() {
      unsubscribeFunctions = [
        playback.store.subscribe(followPlayback),
        appState.subscribe((nextIsForeground) => (isForeground = nextIsForeground)),
      ];
    },

    stop() {
      unsubscribeFunctions.splice(0).forEach((unsubscribe) => unsubscribe());
    },
  };
}
