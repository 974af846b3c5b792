import { createCastStatus, predictCastStatus } from '../../src/domain/nearby/castMessages';

const AUDIO_TRACKS = [
  { id: 'audio-en', label: 'English' },
  { id: 'audio-fr', label: 'French' },
];

/**
 * A target whose position advances with `clock`.
 *
 * @returns {import('../../src/services/nearby/NearbyTransport').CastTarget}
 */
export function createFakeCastTarget({ capabilities, clock, assertReachable }) {
  let status = createCastStatus({ state: 'stopped' });
  let updateTimeMs = clock.now();

  function advancePlayback() {
    assertReachable();
    const elapsedSec = (clock.now() - updateTimeMs) / 1000;
    updateTimeMs = clock.now();
    if (status.state !== 'playing') return;
    const positionSec = Math.min(
      status.durationSec ?? Infinity,
      status.positionSec + elapsedSec * status.speed,
    );
    status = { ...status, positionSec, state: positionSec === status.durationSec ? 'ended' : 'playing' };
  }

  return {
    capabilities,

    async load(media, { startSec, speed }) {
      advancePlayback();
      const { canSelectAudio, canSelectSubtitle } = capabilities;
      status = createCastStatus({
        state: 'playing',
        positionSec: startSec,
        durationSec: media.durationSec,
        speed,
        volume: 0.6,
        ...(canSelectAudio && { audioTracks: AUDIO_TRACKS, audioTrackId: AUDIO_TRACKS[0].id }),
        ...(canSelectSubtitle && {
          subtitleTracks: media.subtitles,
          subtitleTrackId: media.preferredSubtitleId,
        }),
      });
      return { isStreamedFromPhone: true };
    },

    async sendCommand(command) {
      advancePlayback();
      status = predictCastStatus(status, command);
    },

    async getStatus() {
      advancePlayback();
      return status;
    },

    async release() {},
  };
}
