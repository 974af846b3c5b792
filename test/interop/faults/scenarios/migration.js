import assert from 'node:assert/strict';
import { MIGRATIONS } from '../../../../src/services/database/migrations';
import { countStates, saveStates } from './saveStates';

const STATE_COUNT = 2000;

/** Stand-ins for those of a later release. Each loses or changes rows if it is applied in part, or twice. */
const LATER_MIGRATIONS = [
  `CREATE TABLE state_copies AS SELECT * FROM playback_states;
   DELETE FROM playback_states;
   INSERT INTO playback_states SELECT * FROM state_copies;
   DROP TABLE state_copies`,
  'UPDATE playback_states SET position_sec = position_sec + 1 WHERE position_sec < 100',
  'ALTER TABLE playback_states ADD note TEXT; CREATE INDEX states_by_time ON playback_states (updated_at)',
];

async function getVersion({ database }) {
  return (await database.get('PRAGMA user_version')).user_version;
}

const listItems = async (services) => [`version ${await getVersion(services)}`];
const run = async (services, input, acknowledge) => acknowledge((await listItems(services))[0]);

/** Launches a later release on a library with progress. */
export const upgradeScenario = {
  adapters: { migrations: [...MIGRATIONS, ...LATER_MIGRATIONS] },
  listItems,
  run,

  async prepare(services) {
    await saveStates(services, STATE_COUNT, 40);
    return { input: {} };
  },

  async expectCompleted(services) {
    assert.equal(await getVersion(services), MIGRATIONS.length + LATER_MIGRATIONS.length);
    assert.equal(await countStates(services, 41), STATE_COUNT);
  },
};

/** Creates the key and runs every migration. */
export const firstLaunchScenario = {
  startsEmpty: true,
  listItems,
  run,

  async expectCompleted(services) {
    assert.equal(await getVersion(services), MIGRATIONS.length);
    assert.equal((await services.database.all('SELECT id FROM sync_session')).length, 1);
  },
};
