import { useEffect, useImperativeHandle, useState } from 'react';

// Stands in for the modules `expo-libvlc-player` and `expo-media-control`. Its behaviour follows
// LibVlcPlayerView.swift and LibVlcPlayerView.kt: the player is created and destroyed with its view.

const DISABLE_TRACK = { id: -1, name: 'Disable' };
const TRACKS = {
  audio: [DISABLE_TRACK, { id: 1, name: 'Track 1 - [German]' }, { id: 2, name: 'Stereo - [French]' }],
  video: [DISABLE_TRACK, { id: 0, name: 'Track 1' }],
  subtitle: [DISABLE_TRACK, { id: 3, name: 'Track 1 - [French]' }],
};
const LANGUAGE_BY_TRACK_ID = { 1: 'de', 2: 'fr', 3: 'fr' };

let view = null;
const lockScreen = { metadata: null, listeners: new Set() };

function setPlaying(isPlaying) {
  view.isPlaying = isPlaying;
  if (isPlaying) view.props.onPlaying();
  else view.props.onPaused();
}

function attachView(nativeView, props) {
  view = Object.assign(nativeView, { props });
}

export function LibVlcPlayerView({ ref, ...props }) {
  const [nativeView] = useState(() => ({ timeMs: 0, isPlaying: false }));
  useEffect(() => attachView(nativeView, props));
  useImperativeHandle(ref, () => ({
    play: async () => setPlaying(true),
    pause: async () => setPlaying(false),
    stop: async () => Object.assign(view, { isPlaying: false }),
    seek: async (value, type = 'position') =>
      Object.assign(view, { timeMs: type === 'time' ? value : value * 600_000 }),
  }));
  return null;
}

export const Command = {
  PLAY: 'play',
  PAUSE: 'pause',
  SEEK: 'seek',
  SKIP_FORWARD: 'skipForward',
  SKIP_BACKWARD: 'skipBackward',
};
export const PlaybackState = { PLAYING: 2, PAUSED: 3 };
export const MediaControl = {
  enableMediaControls: async () => {},
  updatePlaybackState: async () => {},
  updateMetadata: async (metadata) => Object.assign(lockScreen, { metadata }),
  disableMediaControls: async () => Object.assign(lockScreen, { metadata: null }),
  addListener(listener) {
    lockScreen.listeners.add(listener);
    return () => lockScreen.listeners.delete(listener);
  },
};

export const getViewProps = () => view.props;
export const sendLockScreenCommand = (event) => [...lockScreen.listeners].at(-1)(event);

/** @type {import('./describePlayerEngineContract').NativeSimulator} */
export const simulator = {
  load() {
    view.props.onBuffering();
    setPlaying(true);
    view.timeMs = view.props.time;
    view.props.onFirstPlay({ width: 1920, height: 1080, length: 600_000, seekable: true, tracks: TRACKS });
  },
  advanceTo(positionSec) {
    view.timeMs = positionSec * 1000;
    view.props.onTimeChanged({ time: view.timeMs });
  },
  stall: () => view.props.onBuffering(),
  recoverAt: (positionSec) => simulator.advanceTo(positionSec),
  pauseBySystem: () => setPlaying(false),
  end: () => view.props.onEndReached(),
  fail: () => view.props.onEncounteredError({ error: 'Media player encountered an error' }),
  getState: () => ({
    uri: view.props.source,
    positionSec: view.timeMs / 1000,
    speed: view.props.rate,
    isPlaying: view.isPlaying,
    audioLanguage: LANGUAGE_BY_TRACK_ID[view.props.tracks.audio ?? 1],
    // Without a `tracks.subtitle`, libVLC shows the file's default track.
    subtitleLanguage: LANGUAGE_BY_TRACK_ID[view.props.tracks.subtitle ?? 3] ?? null,
    playsInBackground: view.props.playInBackground,
    lockScreenTitle: lockScreen.metadata?.title ?? null,
  }),
};
