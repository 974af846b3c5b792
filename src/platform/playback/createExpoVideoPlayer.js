import { createVideoPlayer } from 'expo-video';
import { createRef } from 'react';

import { normalizeLanguage } from '../../domain/playback/languages';

const TIME_UPDATE_INTERVAL_SEC = 0.25;
const PREVIEW_MAX_WIDTH_PX = 360;

/** Tracks have no id on iOS, so the index identifies them. */
function toTracks(nativeTracks) {
  return nativeTracks.map((track, index) => ({
    id: String(index),
    language: normalizeLanguage(track.language),
    name: track.name || null,
    isDefault: Boolean(track.isDefault),
  }));
}

function createNativePlayer({ stream, startSec, playsInBackground, metadata }) {
  const nativePlayer = createVideoPlayer({
    uri: stream.uri,
    headers: stream.headers ?? undefined,
    metadata: {
      title: metadata.title,
      artist: metadata.subtitle ?? undefined,
      artwork: metadata.artworkUri ?? undefined,
    },
  });
  nativePlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
  // The documented default is true, but the Android player starts with false.
  nativePlayer.preservesPitch = true;
  nativePlayer.allowsExternalPlayback = true;
  nativePlayer.staysActiveInBackground = playsInBackground;
  nativePlayer.showNowPlayingNotification = true;
  nativePlayer.currentTime = startSec;
  return nativePlayer;
}

/**
 * Plays one stream with AVPlayer or ExoPlayer.
 *
 * @param {import('../../services/playback/PlayerEngine').PlayerOptions} options
 * @param {import('../../services/playback/PlayerEngine').PlayerListener} listener
 * @returns {import('../../services/playback/PlayerEngine').EnginePlayer}
 */
export function createExpoVideoPlayer(options, listener) {
  const nativePlayer = createNativePlayer(options);
  const viewRef = createRef();
  let { startSec, speed } = options;
  let isLoaded = false;
  let isBuffering = false;
  let shouldPlay = true;

  function applyPlaybackState() {
    if (!isLoaded) return;
    // On iOS, assigning playbackRate also starts a paused player, so play or pause must follow it.
    nativePlayer.playbackRate = speed;
    if (shouldPlay) nativePlayer.play();
    else nativePlayer.pause();
  }

  function handleStatusChange({ status, error }) {
    if (status === 'error') {
      listener.onError(error?.message ?? 'expo-video reported an error without a message');
      return;
    }
    isBuffering = status === 'loading';
    if (isLoaded) {
      listener.onBufferingChange(isBuffering);
    } else if (status === 'readyToPlay') {
      isLoaded = true;
      // A seek is only certain to apply once the media is ready.
      nativePlayer.currentTime = startSec;
      applyPlaybackState();
      listener.onLoad({ durationSec: nativePlayer.duration > 0 ? nativePlayer.duration : 0 });
    }
  }

  function handlePlayingChange({ isPlaying }) {
    // Both native players report "not playing" while they buffer.
    if (!isLoaded || (isBuffering && !isPlaying)) return;
    shouldPlay = isPlaying;
    listener.onPlayingChange(isPlaying);
  }

  const subscriptions = [
    nativePlayer.addListener('statusChange', handleStatusChange),
    nativePlayer.addListener('playingChange', handlePlayingChange),
    nativePlayer.addListener('timeUpdate', ({ currentTime }) => isLoaded && listener.onProgress(currentTime)),
    nativePlayer.addListener('playToEnd', () => isLoaded && listener.onEnd()),
    nativePlayer.addListener('sourceLoad', ({ availableAudioTracks, availableSubtitleTracks }) =>
      listener.onTracksChange({
        audioTracks: toTracks(availableAudioTracks),
        subtitleTracks: toTracks(availableSubtitleTracks),
      }),
    ),
  ];

  return {
    viewProps: {
      ref: viewRef,
      player: nativePlayer,
      startsPictureInPictureAutomatically: options.playsInBackground,
    },
    play() {
      shouldPlay = true;
      applyPlaybackState();
    },
    pause() {
      shouldPlay = false;
      nativePlayer.pause();
    },
    seekTo(positionSec) {
      startSec = positionSec;
      nativePlayer.currentTime = positionSec;
    },
    setSpeed(nextSpeed) {
      speed = nextSpeed;
      applyPlaybackState();
    },
    selectAudioTrack(trackId) {
      nativePlayer.audioTrack = nativePlayer.availableAudioTracks[Number(trackId)];
    },
    selectSubtitleTrack(trackId) {
      nativePlayer.subtitleTrack =
        trackId === null ? null : nativePlayer.availableSubtitleTracks[Number(trackId)];
    },
    async startPictureInPicture() {
      await viewRef.current.startPictureInPicture();
    },
    async createPreviewImage(positionSec) {
      const [image] = await nativePlayer.generateThumbnailsAsync([positionSec], {
        maxWidth: PREVIEW_MAX_WIDTH_PX,
      });
      return image;
    },
    release() {
      subscriptions.forEach((subscription) => subscription.remove());
      nativePlayer.timeUpdateEventInterval = 0;
      nativePlayer.pause();
      nativePlayer.release();
    },
  };
}
