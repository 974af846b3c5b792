import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createDevice, createListEntry, createPlaybackState, createTimestamp } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const PROPERTY_OPTIONS = { seed: 20240101, numRuns: 40 };
const DEVICE_IDS = ['A', 'b', 'C'];

// Few distinct times, so that ties and repeats are common.
const changeArbitrary = fc.record({ timeMs: fc.nat(3), deleted: fc.boolean() });
const scheduleArbitrary = fc.array(
  fc.record({ deviceIndex: fc.nat(2), changes: fc.array(changeArbitrary, { minLength: 1, maxLength: 3 }) }),
  { minLength: 1, maxLength: 6 },
);

async function signInDevices() {
  const first = await server.signIn({ tier: 'trial', device: createDevice({ id: DEVICE_IDS[0] }) });
  const others = DEVICE_IDS.slice(1).map((id) =>
    server.signIn({ email: first.email, device: createDevice({ id }) }),
  );
  return [first, ...(await Promise.all(others))];
}

function listLatestChanges(schedule) {
  const changes = schedule.flatMap(({ deviceIndex, changes }) =>
    changes.map((change) => ({ ...change, deviceIndex })),
  );
  const latestTimeMs = Math.max(...changes.map(({ timeMs }) => timeMs));
  return changes.filter(({ timeMs }) => timeMs === latestTimeMs);
}

it('keeps the latest progress, then the greatest deviceId, in any order of arrival', async () => {
  const devices = await signInDevices();

  const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
    const fileId = randomUUID();
    const pushes = schedule.map(({ deviceIndex, changes }) => {
      const playbackStates = changes.map(({ timeMs }) =>
        createPlaybackState({ fileId, positionSec: deviceIndex, updatedAt: createTimestamp(timeMs) }),
      );
      return devices[deviceIndex].push({ playbackStates });
    });
    await Promise.all(pushes);

    const latestChanges = listLatestChanges(schedule);
    const deviceId = latestChanges
      .map(({ deviceIndex }) => DEVICE_IDS[deviceIndex])
      .sort()
      .at(-1);
    expect((await devices[0].read('/sync')).playbackStates.at(-1)).toMatchObject({
      fileId,
      deviceId,
      positionSec: DEVICE_IDS.indexOf(deviceId),
      updatedAt: createTimestamp(latestChanges[0].timeMs),
    });
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

it('keeps the latest list change, then the add, in any order of arrival', async () => {
  const devices = await signInDevices();

  const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
    const itemId = randomUUID();
    const pushes = schedule.map(({ deviceIndex, changes }) => {
      const listEntries = changes.map(({ timeMs, deleted }) =>
        createListEntry({ itemId, deleted, updatedAt: createTimestamp(timeMs) }),
      );
      return devices[deviceIndex].push({ listEntries });
    });
    await Promise.all(pushes);

    const latestChanges = listLatestChanges(schedule);
    expect((await devices[0].read('/sync')).listEntries.at(-1)).toMatchObject({
      itemId,
      deleted: latestChanges.every(({ deleted }) => deleted),
      updatedAt: createTimestamp(latestChanges[0].timeMs),
    });
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});
