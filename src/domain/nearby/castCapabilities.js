/**
 * @typedef {object} CastCapabilities
 * @property {string[] | null} containers The containers that the target opens; null for all.
 * @property {boolean} canSetSpeed
 * @property {boolean} canSetVolume
 * @property {boolean} canSelectAudio
 * @property {boolean} canSelectSubtitle
 */

/**
 * The most that each protocol can do. A target narrows its row with what the device reports.
 *
 * @type {Record<'kinora' | 'browser' | 'dlna', CastCapabilities>}
 */
export const PROTOCOL_CAPABILITIES = {
  kinora: {
    containers: null,
    canSetSpeed: true,
    canSetVolume: true,
    canSelectAudio: true,
    canSelectSubtitle: true,
  },
  browser: {
    containers: null,
    canSetSpeed: true,
    canSetVolume: true,
    canSelectAudio: false,
    canSelectSubtitle: true,
  },
  dlna: {
    containers: null,
    canSetSpeed: false,
    canSetVolume: true,
    canSelectAudio: false,
    canSelectSubtitle: false,
  },
};

const CAPABILITY_BY_COMMAND_TYPE = {
  setSpeed: 'canSetSpeed',
  setVolume: 'canSetVolume',
  selectAudio: 'canSelectAudio',
  selectSubtitle: 'canSelectSubtitle',
};

/** Returns whether a target with `capabilities` opens `container`. */
export function canPlayContainer(capabilities, container) {
  return capabilities.containers === null || capabilities.containers.includes(container);
}

/** Returns whether a target with `capabilities` obeys commands of `commandType`. */
export function canSendCommand(capabilities, commandType) {
  const capability = CAPABILITY_BY_COMMAND_TYPE[commandType];
  return capability === undefined || capabilities[capability];
}
