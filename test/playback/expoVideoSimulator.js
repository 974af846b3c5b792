import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

// Stands in for the `expo-video` module. Its behaviour follows VideoPlayer.swift and VideoPlayer.kt.

const LANGUAGE_TAGS = Platform.select({ ios: ['de_DE', 'fr'], android: ['de', 'fra'] });
let nativePlayer = null;

class NativePlayer extends EventEmitter {
  currentTime = 0;
  duration = 0;
  playing = false;
  audioTrack = null;
  subtitleTrack = null;
  availableAudioTracks = [];
  availableSubtitleTracks = [];
  timeUpdateEventInterval = 0;
  rate = 1;

  /** AVPlayer starts when its rate is assigned. */
  set playbackRate(rate) {
    this.rate = rate;
    if (Platform.OS === 'ios') this.play();
  }

  addListener(eventName, listener) {
    this.on(eventName, listener);
    return { remove: () => this.off(eventName, listener) };
  }

  setPlaying(isPlaying) {
    if (isPlaying === this.playing) return;
    this.playing = isPlaying;
    // Native events arrive after the call that caused them has returned.
    Promise.resolve().then(() => this.emit('playingChange', { isPlaying }));
  }

  play = () => this.setPlaying(true);
  pause = () => this.setPlaying(false);
  generateThumbnailsAsync = async (times) => times.map((requestedTime) => ({ requestedTime }));

  release() {
    this.showNowPlayingNotification = false;
  }
}

export function createVideoPlayer(source) {
  nativePlayer = Object.assign(new NativePlayer(), { source });
  return nativePlayer;
}

export const isPictureInPictureSupported = () => true;
export const VideoView = () => null;
export const getNativePlayer = () => nativePlayer;

const getLanguage = (track) => track?.language.slice(0, 2) ?? null;

/** @type {import('./describePlayerEngineContract').NativeSimulator} */
export const simulator = {
  load() {
    const media = {
      duration: 600,
      availableAudioTracks: LANGUAGE_TAGS.map((language) => ({ language })),
      availableSubtitleTracks: [{ language: LANGUAGE_TAGS[1] }],
    };
    Object.assign(nativePlayer, media);
    nativePlayer.emit('statusChange', { status: 'loading' });
    nativePlayer.emit('sourceLoad', media);
    nativePlayer.emit('statusChange', { status: 'readyToPlay' });
  },
  advanceTo(currentTime) {
    nativePlayer.currentTime = currentTime;
    if (nativePlayer.timeUpdateEventInterval > 0) nativePlayer.emit('timeUpdate', { currentTime });
  },
  stall() {
    nativePlayer.emit('statusChange', { status: 'loading' });
    nativePlayer.setPlaying(false);
  },
  recoverAt(positionSec) {
    nativePlayer.emit('statusChange', { status: 'readyToPlay' });
    nativePlayer.setPlaying(true);
    simulator.advanceTo(positionSec);
  },
  pauseBySystem: () => nativePlayer.pause(),
  end: () => nativePlayer.emit('playToEnd'),
  fail: () => nativePlayer.emit('statusChange', { status: 'error', error: { message: 'Cannot Open' } }),
  getState: () => ({
    uri: nativePlayer.source.uri,
    positionSec: nativePlayer.currentTime,
    speed: nativePlayer.rate,
    isPlaying: nativePlayer.playing,
    audioLanguage: getLanguage(nativePlayer.audioTrack),
    subtitleLanguage: getLanguage(nativePlayer.subtitleTrack),
    playsInBackground: nativePlayer.staysActiveInBackground,
    lockScreenTitle: nativePlayer.showNowPlayingNotification ? nativePlayer.source.metadata.title : null,
  }),
};
