import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { createDevice, createEmail, failWithoutReply, signIn } from '../backend/devices';
import { startBackend } from '../backend/startBackend';
import { runCleanup } from '../cleanup';
import { restartServices } from '../createTestServices';
import { createCatalogEntry } from '../factories/library';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 6);
const DAY_MS = 24 * 60 * 60 * 1000;
const DEVICE_COUNT = 5;
const MOVIES = ['A (2001).mkv', 'B (2002).mkv', 'C (2003).mkv'].map((path) =>
  createCatalogEntry(path, { fileId: randomUUID() }),
);

const target = { deviceIndex: fc.nat(DEVICE_COUNT - 1), movieIndex: fc.nat(MOVIES.length - 1) };
const fault = fc.constantFrom('none', 'none', 'dropRequest', 'dropReply', 'repeat', 'deliverLate');
const step = fc.oneof(
  { weight: 3, arbitrary: fc.record({ ...target, type: fc.constant('watch') }) },
  { weight: 2, arbitrary: fc.record({ ...target, type: fc.constant('list'), isListed: fc.boolean() }) },
  {
    weight: 4,
    arbitrary: fc.record({
      ...target,
      type: fc.constant('sync'),
      pullFault: fault,
      pushFault: fault,
      watchesDuringPush: fc.boolean(),
    }),
  },
  { weight: 1, arbitrary: fc.record({ ...target, type: fc.constantFrom('restart', 'deliverLateRequests') }) },
);
const schedule = fc.record({
  skewsMs: fc.array(fc.integer({ min: -DAY_MS, max: DAY_MS }), {
    minLength: DEVICE_COUNT,
    maxLength: DEVICE_COUNT,
  }),
  steps: fc.array(step, { minLength: 30, maxLength: 50 }),
});

let backend;
beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.stop());

/** Five devices of one account on the real backend. Simulated time replaces the `serverTime` of its replies. */
async function createSimulation(skewsMs) {
  const email = createEmail();
  const expected = MOVIES.map(() => ({ positionSec: 0, isInWatchlist: false }));
  const lateRequests = [];
  const devices = [];
  let nowMs = Date.now() - 7 * DAY_MS;
  let positionSec = 30;

  for (const skewMs of skewsMs) {
    const device = await createDevice(backend.url, { clock: { now: () => nowMs + skewMs } });
    await device.catalog.addFiles(MOVIES);
    await signIn(device, email);
    devices.push(device);
  }

  async function sendWithFault(send, faultName) {
    if (faultName === 'deliverLate') lateRequests.push(send);
    if (faultName === 'deliverLate' || faultName === 'dropRequest') return failWithoutReply();
    if (faultName === 'repeat') await send();
    const reply = await send();
    if (faultName === 'dropReply') return failWithoutReply();
    return { ...reply, data: { ...JSON.parse(reply.data), serverTime: new Date(nowMs).toISOString() } };
  }

  const actions = {
    async watch({ deviceIndex, movieIndex }) {
      nowMs += 1000;
      positionSec += 1;
      expected[movieIndex].positionSec = positionSec;
      await devices[deviceIndex].viewing.saveProgress({
        fileId: MOVIES[movieIndex].fileId,
        positionSec,
        durationSec: 6000,
      });
    },

    async list({ deviceIndex, movieIndex, isListed }) {
      nowMs += 1000;
      expected[movieIndex].isInWatchlist = isListed;
      const { titleId } = await devices[deviceIndex].library.getFileInfo(MOVIES[movieIndex].fileId);
      await devices[deviceIndex].viewing.setListed([titleId], 'watchlist', isListed);
    },

    async sync({ pullFault = 'none', pushFault = 'none', watchesDuringPush = false, ...stepTarget }) {
      const device = devices[stepTarget.deviceIndex];
      let pushCount = 0;
      device.adapters.apiTransport.intercept = async ({ method }, send) => {
        if (method !== 'PUT') return sendWithFault(send, pullFault);
        pushCount += 1;
        if (watchesDuringPush && pushCount === 1) await actions.watch(stepTarget);
        return sendWithFault(send, pushFault);
      };
      await device.sync.syncNow();
    },

    async restart({ deviceIndex }) {
      devices[deviceIndex] = await restartServices(devices[deviceIndex]);
    },

    async deliverLateRequests() {
      for (const send of lateRequests.splice(0).reverse()) await send();
    },
  };

  async function readState(device) {
    const movies = await device.library.listTitles({ kind: 'movie', sort: 'name' });
    return movies.map(({ resume, isInWatchlist }) => ({ positionSec: resume.positionSec, isInWatchlist }));
  }

  async function syncAll() {
    for (const deviceIndex of devices.keys()) await actions.sync({ deviceIndex });
  }

  return { actions, expected, syncAll, readStates: () => Promise.all(devices.map(readState)) };
}

it(
  'gives five devices the last change of each title, despite skewed clocks, lost and repeated requests and restarts',
  async () => {
    const property = fc.asyncProperty(schedule, async ({ skewsMs, steps }) => {
      const { actions, expected, syncAll, readStates } = await createSimulation(skewsMs);
      for (const { type, ...parameters } of steps) await actions[type](parameters);
      await syncAll();
      await actions.deliverLateRequests();
      await syncAll();
      expect(await readStates()).toEqual(Array(DEVICE_COUNT).fill(expected));
    });
    await fc.assert(property.afterEach(runCleanup), { seed: 6, numRuns: SCHEDULE_COUNT, endOnFailure: true });
  },
  60_000 + SCHEDULE_COUNT * 10_000,
);
