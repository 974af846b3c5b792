const CAPABILITIES = {
  system: {
    pictureInPicture: true,
    scrubPreviews: true,
    externalPlayback: true,
    requestHeaders: true,
    contentUris: true,
  },
  libVlc: {
    pictureInPicture: false,
    scrubPreviews: false,
    externalPlayback: false,
    requestHeaders: false,
    contentUris: false,
  },
};

/**
 * A PlayerEngine that plays nothing. Each player loads by itself unless `engine.loadsAutomatically` is cleared;
 * a test then drives it through `player.listener` and reads what the session asked of it.
 *
 * @param {'system' | 'libVlc'} name
 * @param {object[]} players Receives every created player, newest last.
 */
export function createFakeEngine(name, players) {
  const engine = {
    name,
    capabilities: CAPABILITIES[name],
    Surface: () => null,
    loadsAutomatically: true,
    /** What the next players report. A `durationSec` of 0 leaves the probed duration in effect. */
    media: { durationSec: 0, audioTracks: [], subtitleTracks: [] },

    createPlayer(options, listener) {
      const player = {
        engineName: name,
        options,
        listener,
        positionSec: options.startSec,
        speed: options.speed,
        isPlaying: true,
        isReleased: false,
        audioTrackId: null,
        subtitleTrackId: null,
        play: () => Object.assign(player, { isPlaying: true }),
        pause: () => Object.assign(player, { isPlaying: false }),
        seekTo: (positionSec) => Object.assign(player, { positionSec }),
        setSpeed: (speed) => Object.assign(player, { speed }),
        selectAudioTrack: (audioTrackId) => Object.assign(player, { audioTrackId }),
        selectSubtitleTrack: (subtitleTrackId) => Object.assign(player, { subtitleTrackId }),
        startPictureInPicture: async () => {},
        createPreviewImage: async (positionSec) => ({ uri: `preview://${positionSec}` }),
        release: () => Object.assign(player, { isReleased: true }),

        /** Reports playback from the current position up to `positionSec`. */
        playTo(positionSec) {
          listener.onProgress(player.positionSec + 0.25);
          player.positionSec = positionSec;
          listener.onProgress(positionSec);
        },
        finishLoading() {
          listener.onTracksChange(engine.media);
          listener.onLoad(engine.media);
        },
      };
      players.push(player);
      if (engine.loadsAutomatically)
        Promise.resolve().then(() => player.isReleased || player.finishLoading());
      return player;
    },
  };
  return engine;
}
