import { downloadScenario } from './download';
import { importScenario } from './import';
import { firstLaunchScenario, upgradeScenario } from './migration';
import { scanScenario } from './scan';
import { syncScenario } from './sync';

/**
 * @typedef {object} Scenario
 * @property {(services: object, originalsDirectory: string) => Promise<object>} prepare Sets the device up without
 *   faults. Resolves to `{ input }`, which is passed to the child as JSON, and whatever the checks need.
 * @property {(services: object, input: object, acknowledge: (item: string) => void) => Promise<void>} run
 * @property {(services: object) => Promise<string[]>} listItems What `run` acknowledges, as the device has it now.
 * @property {(services: object, setup: object) => Promise<void>} expectCompleted
 * @property {object} [adapters] Overrides for every launch after `prepare`.
 * @property {boolean} [startsEmpty] The fault meets a device without a database.
 */

/** The video whose progress is saved throughout every scenario. */
export const PLAYING_FILE_ID = '00000000-0000-8000-8000-000000000001';

/** @type {Record<string, Scenario>} */
export const SCENARIOS = {
  import: importScenario,
  scan: scanScenario,
  download: downloadScenario,
  upgrade: upgradeScenario,
  sync: syncScenario,
  firstLaunch: firstLaunchScenario,
};
