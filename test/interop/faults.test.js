import fc from 'fast-check';
import { findPlaybackState } from '../../src/services/database/repositories/viewingRepository';
import { startBackend } from '../backend/startBackend';
import { listViolations } from '../invariants/listViolations';
import { describeDirectory, runTrial } from './faults/runTrial';
import { PLAYING_FILE_ID, SCENARIOS } from './faults/scenarios';

const SCENARIO_NAMES = Object.keys(SCENARIOS);
const KILL_COUNT = Number(process.env.FAULT_KILL_COUNT ?? 12);
const DISK_FULL_COUNT = Number(process.env.FAULT_DISK_FULL_COUNT ?? 6);

const callCountsByScenario = new Map();
let backend;

beforeAll(async () => {
  backend = await startBackend();
});

afterAll(() => backend.stop());

/** The same count gives the same trials. The scenarios take turns. */
function createTrials(trialCount, seed) {
  const number = fc.noBias(fc.nat(1_000_000));
  return fc
    .sample(fc.record({ operationSeed: number, callSeed: number, delaySeed: number }), {
      seed,
      numRuns: trialCount,
    })
    .map((seeds, index) => ({
      ...seeds,
      index,
      scenarioName: SCENARIO_NAMES[index % SCENARIO_NAMES.length],
    }));
}

/** Resolves to how often a run without a fault calls each writing operation. */
async function getCallCounts(scenarioName) {
  if (!callCountsByScenario.has(scenarioName)) {
    const { listReported } = await runTrial({ scenarioName, apiUrl: backend.url });
    callCountsByScenario.set(scenarioName, listReported('callCounts')[0]);
  }
  return callCountsByScenario.get(scenarioName);
}

/** Picks the operation first, so that the few renames are hit as often as the many statements. */
async function runWithFault(type, { scenarioName, operationSeed, callSeed, delaySeed }) {
  const operations = Object.entries(await getCallCounts(scenarioName)).sort();
  const [operationName, callCount] = operations[operationSeed % operations.length];
  // Saves of progress make the number of calls vary. A run that ends before its fault is repeated with an earlier one.
  for (let callNumber = (callSeed % callCount) + 1; callNumber > 0; callNumber = Math.floor(callNumber / 2)) {
    const fault = { type, operationName, callNumber, delayMs: (delaySeed % 1000) / 1000 };
    const trial = await runTrial({ scenarioName, apiUrl: backend.url, fault });
    if (trial.listReported('isFaultInjected').length > 0) return trial;
  }
  throw new Error(`No fault was injected: operationName=${operationName}`);
}

async function expectRecovery(
  scenario,
  { setup, listReported, relaunch, originalsDirectory, originalsBefore },
) {
  const services = await relaunch();
  expect(await listViolations(services)).toEqual([]);
  expect(await scenario.listItems(services)).toEqual(expect.arrayContaining(listReported('item')));
  const playbackState = await findPlaybackState(services.database, PLAYING_FILE_ID);
  expect(playbackState?.positionSec ?? 0).toBeGreaterThanOrEqual(listReported('positionSec').at(-1) ?? 0);

  await scenario.run(services, setup.input, () => {});
  await scenario.expectCompleted(services, setup);
  expect(await listViolations(services)).toEqual([]);
  expect(describeDirectory(originalsDirectory)).toBe(originalsBefore);
}

for (const seeds of createTrials(KILL_COUNT, 1)) {
  it(`recovers from a kill: ${seeds.scenarioName}, trial ${seeds.index}`, async () => {
    const trial = await runWithFault('kill', seeds);
    expect(trial.signal).toBe('SIGKILL');
    await expectRecovery(SCENARIOS[seeds.scenarioName], trial);
  });
}

for (const seeds of createTrials(DISK_FULL_COUNT, 2)) {
  it(`recovers from a full disk: ${seeds.scenarioName}, trial ${seeds.index}`, async () => {
    const trial = await runWithFault('diskFull', seeds);
    expect(trial.listReported('launchErrorCode').filter((code) => code !== 'insufficientSpace')).toEqual([]);
    await expectRecovery(SCENARIOS[seeds.scenarioName], trial);
  });
}
