/**
 * @typedef {object} PlaybackState
 * @property {'idle' | 'loading' | 'ready' | 'ended' | 'error'} status
 * @property {import('./toPlaybackItem').PlaybackItem | null} playable
 * @property {import('./toPlaybackItem').PlaybackItem | null} nextPlayable The next part or episode.
 * @property {import('./PlayerEngine').PlayerEngine | null} engine Kept between files, which keeps its view mounted.
 * @property {import('./PlayerEngine').EnginePlayer | null} player
 * @property {Partial<import('./PlayerEngine').EngineCapabilities>} capabilities
 * @property {boolean} isPlaying Stays true while buffering.
 * @property {number} positionSec Changes four times a second; subscribe with a selector.
 * @property {number} durationSec 0 while unknown.
 * @property {string | null} errorCode `unsupportedMedia`, `connectionLost`, or the code of the source's AppError.
 * @property {((positionSec: number) => string) | null} findSubtitleText Set while a subtitle file is selected.
 * @property {{ code: string, fileName: string } | null} subtitleError
 */

/** The state that each opened file starts from. */
export const INITIAL_FILE_STATE = {
  playable: null,
  nextPlayable: null,
  isNextCancelled: false,
  player: null,
  isPlaying: false,
  isBuffering: false,
  isBoosted: false,
  positionSec: 0,
  durationSec: 0,
  errorCode: null,
  audioTracks: [],
  audioTrackId: null,
  subtitleTracks: [],
  subtitleTrackId: null,
  findSubtitleText: null,
  subtitleDelaySec: 0,
  subtitleError: null,
};

/** @type {PlaybackState} */
export const IDLE_STATE = {
  ...INITIAL_FILE_STATE,
  status: 'idle',
  engine: null,
  capabilities: {},
  speed: 1,
  aspectMode: 'fit',
};
