// The child process: launches the app, runs one scenario while a video plays, and injects one fault.
// Each line of its output is JSON, and is written only once what it reports has been acknowledged to the viewer.
import { cpSync, rmSync, writeSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { createServices } from '../../../src/services/createServices';
import { createTestAdapters } from '../../createTestServices';
import { createDeviceAdapters } from './createDeviceAdapters';
import { createKillInjector, fillDisk } from './injectors';
import { interceptWrites } from './interceptWrites';
import { PLAYING_FILE_ID, SCENARIOS } from './scenarios';

const SAVE_INTERVAL_MS = 20;

const { scenarioName, device, input, fault, mountDirectory } = JSON.parse(process.argv[2]);
const scenario = SCENARIOS[scenarioName];
const report = (event) => writeSync(1, `${JSON.stringify(event)}\n`);

function createApp(rootDirectory) {
  const adapters = createTestAdapters({
    ...createDeviceAdapters({ ...device, rootDirectory }),
    ...scenario.adapters,
  });
  return Object.assign(createServices(adapters), { adapters });
}

async function playVideo({ viewing }, signal) {
  for (let positionSec = 100; !signal.aborted; positionSec += 1) {
    await viewing.saveProgress({ fileId: PLAYING_FILE_ID, positionSec, durationSec: 6000 });
    report({ positionSec });
    await sleep(SAVE_INTERVAL_MS);
  }
}

async function runScenario(rootDirectory, injectFault) {
  const services = createApp(rootDirectory);
  const callCounts = {};
  interceptWrites(services.adapters, (operationName, runOperation) => {
    callCounts[operationName] = (callCounts[operationName] ?? 0) + 1;
    if (operationName !== fault?.operationName || callCounts[operationName] !== fault.callNumber)
      return runOperation();
    report({ isFaultInjected: true });
    return injectFault(runOperation);
  });

  const reportError = (error) => report({ errorCode: error.code ?? error.message });
  const controller = new AbortController();
  const runWork = () =>
    scenario.run(services, input, (item) => report({ item })).finally(() => controller.abort());
  await services.openLibrary().then(
    () =>
      Promise.all([playVideo(services, controller.signal).catch(reportError), runWork().catch(reportError)]),
    (error) => report({ launchErrorCode: error.code ?? error.message }),
  );
  await services.stop();
  report({ callCounts });
}

/** The small file system ends with this process, so the app's storage is copied in and out. */
async function runOnFillingDisk() {
  const rootDirectory = join(mountDirectory, 'app');
  cpSync(device.rootDirectory, rootDirectory, { recursive: true });
  await runScenario(rootDirectory, (runOperation) => {
    fillDisk(join(mountDirectory, 'filler'));
    return runOperation();
  });

  fillDisk(join(mountDirectory, 'filler'));
  const relaunched = createApp(rootDirectory);
  await relaunched.openLibrary().catch((error) => report({ launchErrorCode: error.code ?? error.message }));
  await relaunched.stop();
  rmSync(device.rootDirectory, { recursive: true });
  cpSync(rootDirectory, device.rootDirectory, { recursive: true });
}

async function runMain() {
  if (mountDirectory) await runOnFillingDisk();
  else await runScenario(device.rootDirectory, await createKillInjector(fault?.delayMs));
  process.exit(0);
}

runMain();
