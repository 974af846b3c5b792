import { createSubtitles } from './createSubtitles.js';

const VIDEO_EVENTS = [
  'loadeddata',
  'play',
  'playing',
  'pause',
  'seeked',
  'ratechange',
  'volumechange',
  'ended',
  'error',
];

/**
 * Applies the phone's messages to `video`, and describes its state as a cast status.
 * `onChange` runs whenever the status changes other than by time passing.
 */
export function createPlayer({ video, fetchCues, onChange }) {
  const subtitles = createSubtitles(video, fetchCues);
  let media = null;
  let isAutoplayBlocked = false;

  async function play() {
    isAutoplayBlocked = false;
    try {
      await video.play();
    } catch (error) {
      // Other rejections are a pause, a new file or a decoding error, and each has its own event.
      isAutoplayBlocked = error.name === 'NotAllowedError';
      onChange();
    }
  }

  function load(message) {
    media = message;
    video.src = message.path;
    video.currentTime = message.startSec;
    video.playbackRate = message.speed;
    subtitles.selectTrack(message.subtitleTrackId);
    play();
  }

  function stop() {
    media = null;
    video.removeAttribute('src');
    video.load();
  }

  const handlers = {
    load,
    play,
    stop,
    pause: () => video.pause(),
    seek: ({ positionSec }) => (video.currentTime = positionSec),
    setSpeed: ({ speed }) => (video.playbackRate = speed),
    setVolume: ({ volume }) => Object.assign(video, { volume, muted: false }),
    selectSubtitle: ({ trackId }) => subtitles.selectTrack(trackId),
  };

  function getState() {
    if (video.error) return 'failed';
    if (video.ended) return 'ended';
    if (video.readyState === video.HAVE_NOTHING) return 'loading';
    // A browser that lacks the video codec plays the sound over a black picture.
    if (video.videoWidth === 0) return 'failed';
    return video.paused ? 'paused' : 'playing';
  }

  function getStatus() {
    if (!media) return { state: 'stopped' };
    const hasTimeline = Number.isFinite(video.duration);
    return {
      state: getState(),
      positionSec: hasTimeline ? video.currentTime : null,
      durationSec: hasTimeline ? video.duration : null,
      speed: video.playbackRate,
      volume: video.muted ? 0 : video.volume,
      subtitleTracks: media.subtitleTracks,
      subtitleTrackId: subtitles.getSelectedId(),
    };
  }

  VIDEO_EVENTS.forEach((eventName) => video.addEventListener(eventName, onChange));

  return {
    play,
    getStatus,
    getMedia: () => media,
    isAutoplayBlocked: () => isAutoplayBlocked,
    applyMessage: (message) => handlers[message.type](message),
  };
}
