import { createRef } from 'react';
import { createStore } from 'zustand/vanilla';

import { clampPosition } from '../../domain/playback/timeline';
import { DEFAULT_ASPECT_RATIO } from '../../domain/playback/videoFrame';
import { DISABLED_TRACK_ID, toSourceUri, toTracks } from './libVlcFormats';
import { showLockScreenControls } from './showLockScreenControls';

/**
 * Plays one stream with libVLC. The native player lives in its view, so this object holds the view's props
 * in `viewStore` and sends commands through `viewRef`.
 *
 * @param {import('../../services/playback/PlayerEngine').PlayerOptions} options
 * @param {import('../../services/playback/PlayerEngine').PlayerListener} listener
 * @returns {import('../../services/playback/PlayerEngine').EnginePlayer}
 */
export function createLibVlcPlayer({ stream, startSec, speed, playsInBackground, metadata }, listener) {
  const viewRef = createRef();
  const viewStore = createStore(() => ({
    source: toSourceUri(stream),
    time: Math.round(startSec * 1000),
    rate: speed,
    tracks: { subtitle: DISABLED_TRACK_ID },
    playInBackground: playsInBackground,
    pictureAspectRatio: DEFAULT_ASPECT_RATIO,
  }));
  let lockScreenControls = null;
  let positionSec = startSec;
  let durationSec = 0;
  let isLoaded = false;
  let isReleased = false;
  let shouldPlay = true;

  function updateLockScreen() {
    lockScreenControls?.update({ isPlaying: shouldPlay, positionSec, speed: viewStore.getState().rate });
  }

  function setPlaying(isPlaying) {
    shouldPlay = isPlaying;
    if (!isLoaded) return;
    if (isPlaying) viewRef.current?.play();
    else viewRef.current?.pause();
  }

  function seekTo(nextPositionSec) {
    positionSec = nextPositionSec;
    const timeMs = Math.round(positionSec * 1000);
    if (isLoaded) viewRef.current?.seek(timeMs, 'time');
    else viewStore.setState({ time: timeMs });
    updateLockScreen();
  }

  function selectTracks(trackIds) {
    viewStore.setState(({ tracks }) => ({ tracks: { ...tracks, ...trackIds } }));
  }

  function reportTracks({ audio, subtitle }) {
    listener.onTracksChange({ audioTracks: toTracks(audio), subtitleTracks: toTracks(subtitle) });
  }

  function reportPlaying(isPlaying) {
    if (!isLoaded) return;
    shouldPlay = isPlaying;
    updateLockScreen();
    listener.onBufferingChange(false);
    listener.onPlayingChange(isPlaying);
  }

  const commands = {
    play: () => setPlaying(true),
    pause: () => setPlaying(false),
    seekTo,
    seekBy: (offsetSec) => seekTo(clampPosition(positionSec + offsetSec, durationSec)),
  };

  const viewEventHandlers = {
    // Sent a second time when the length was unknown at first.
    onFirstPlay({ width, height, length, tracks }) {
      if (isReleased) return;
      isLoaded = true;
      durationSec = length / 1000;
      if (width > 0 && height > 0) viewStore.setState({ pictureAspectRatio: width / height });
      if (!shouldPlay) setPlaying(false);
      lockScreenControls?.hide();
      lockScreenControls = showLockScreenControls({ ...metadata, durationSec }, commands);
      updateLockScreen();
      reportTracks(tracks);
      listener.onLoad({ durationSec });
    },
    onESAdded: (tracks) => isLoaded && reportTracks(tracks),
    onPlaying: () => reportPlaying(true),
    onPaused: () => reportPlaying(false),
    // The event carries no percentage and has no counterpart: buffering has ended when the time advances.
    onBuffering: () => isLoaded && shouldPlay && listener.onBufferingChange(true),
    onTimeChanged({ time }) {
      if (!isLoaded) return;
      positionSec = time / 1000;
      listener.onBufferingChange(false);
      listener.onProgress(positionSec);
    },
    // libVLC reaches "the end" of a file that it cannot demultiplex without having played it.
    onEndReached: () => (isLoaded ? listener.onEnd() : listener.onError('libVLC found no playable stream')),
    onEncounteredError: ({ error }) => listener.onError(error),
    // A login or certificate prompt blocks loading until it is answered.
    onDialogDisplay: ({ title }) => isLoaded || listener.onError(`libVLC opened a dialog: title=${title}`),
  };

  return {
    viewRef,
    viewStore,
    viewEventHandlers,
    play: commands.play,
    pause: commands.pause,
    seekTo,
    setSpeed(rate) {
      viewStore.setState({ rate });
      updateLockScreen();
    },
    selectAudioTrack: (trackId) => selectTracks({ audio: Number(trackId) }),
    selectSubtitleTrack: (trackId) => selectTracks({ subtitle: Number(trackId ?? DISABLED_TRACK_ID) }),
    release() {
      isReleased = true;
      lockScreenControls?.hide();
      lockScreenControls = null;
      // iOS destroys the player only when the view is deallocated. The call rejects if that has already happened.
      viewRef.current?.stop().catch(() => {});
    },
  };
}
