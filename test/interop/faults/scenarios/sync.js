import assert from 'node:assert/strict';
import { createDevice, createEmail, signIn } from '../../../backend/devices';
import { countStates, saveStates } from './saveStates';

/** More than one batch and one page. */
const STATE_COUNT = 1100;
const OWN_POSITION_SEC = 40;
const OTHER_POSITION_SEC = 50;

async function listItems(services) {
  return (await countStates(services, OTHER_POSITION_SEC)) === STATE_COUNT ? ['pulled'] : [];
}

async function formatStates({ database }) {
  return JSON.stringify(
    await database.all('SELECT file_id, position_sec, updated_at FROM playback_states ORDER BY 1'),
  );
}

/** Pulls another device's progress from the backend, and pushes its own. */
export const syncScenario = {
  listItems,

  async prepare(services) {
    const email = createEmail();
    const otherDevice = await createDevice(services.adapters.apiUrl);
    await signIn(otherDevice, email);
    await saveStates(otherDevice, STATE_COUNT, OTHER_POSITION_SEC);
    await otherDevice.sync.syncNow();
    await signIn(services, email);
    await saveStates(services, STATE_COUNT, OWN_POSITION_SEC);
    return { otherDevice, input: {} };
  },

  async run({ sync }, input, acknowledge) {
    await sync.syncNow();
    if (sync.store.getState().status === 'idle') acknowledge('pulled');
  },

  async expectCompleted(services, { otherDevice }) {
    await otherDevice.sync.syncNow();
    assert.equal(await countStates(otherDevice, OWN_POSITION_SEC), STATE_COUNT);
    assert.equal(await formatStates(services), await formatStates(otherDevice));
    assert.equal(services.sync.store.getState().pendingCount, 0);
  },
};
