/**
 * @typedef {object} LicensedComponent
 * @property {string} name
 * @property {string} license An SPDX expression.
 * @property {number} textIndex Its licence in `texts`.
 * @property {string} [notice] Shown above the licence.
 */

/**
 * Returns what `npm run build:licenses` wrote. The file is large, so it is evaluated only when a screen needs it.
 *
 * @returns {{ components: LicensedComponent[], texts: string[] }}
 */
export function loadLicenses() {
  return require('./licenses.json');
}
