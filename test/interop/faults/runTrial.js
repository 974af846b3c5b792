import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { createTemporaryDirectory } from '../../createTemporaryDirectory';
import { createTestServices } from '../../createTestServices';
import { createCatalogEntry, createVideoBytes } from '../../factories/library';
import { listFilePaths } from '../../invariants/listFileViolations';
import { createDeviceAdapters } from './createDeviceAdapters';
import { PLAYING_FILE_ID, SCENARIOS } from './scenarios';

/** Holds the reserved 50 MiB and the largest download. The mount is visible to the child alone. */
const MOUNT_SCRIPT = 'mount -t tmpfs -o size=112m tmpfs "$0" && exec "$@"';

/** Returns a text that changes with the name, content or modification time of any file in `directory`. */
export function describeDirectory(directory) {
  const describeFile = (path) => [path, statSync(path).mtimeMs, readFileSync(path, 'base64')];
  return JSON.stringify(
    listFilePaths(directory)
      .sort()
      .map((path) => describeFile(join(directory, path))),
  );
}

async function prepareDevice(scenario, device, originalsDirectory) {
  const services = await createTestServices(createDeviceAdapters(device));
  const bytes = createVideoBytes('playing');
  const entry = createCatalogEntry('Playing (2000).mp4', {
    fileId: PLAYING_FILE_ID,
    sizeBytes: bytes.length,
  });
  await services.adapters.fileSystem.writeFile(entry.importPath, bytes);
  await services.importStore.writeLabel(entry.importPath, entry.path);
  await services.catalog.addFiles([entry]);
  const setup = await scenario.prepare(services, originalsDirectory);
  await services.stop();
  return setup;
}

async function runChild(job) {
  const command = [process.execPath, '--import', 'tsx', join(__dirname, 'runDevice.js'), JSON.stringify(job)];
  if (job.mountDirectory) command.unshift('unshare', '-rm', 'sh', '-c', MOUNT_SCRIPT, job.mountDirectory);
  const child = spawn(command[0], command.slice(1), { cwd: join(__dirname, '../../..') });
  const [output, errorOutput, [exitCode, signal]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  if (exitCode !== 0 && signal !== 'SIGKILL')
    throw new Error(`The child failed: exitCode=${exitCode}\n${errorOutput}`);
  return {
    signal,
    events: output
      .split('\n')
      .filter(Boolean)
      .map((line) => JSON.parse(line)),
  };
}

/**
 * Prepares a new device and runs a scenario on it in a child process.
 *
 * @param {object} trial
 * @param {{ type: 'kill' | 'diskFull', operationName: string, callNumber: number, delayMs: number }} [trial.fault]
 */
export async function runTrial({ scenarioName, apiUrl, fault }) {
  const scenario = SCENARIOS[scenarioName];
  const secureStorePath = join(createTemporaryDirectory(), 'items.json');
  const device = { rootDirectory: createTemporaryDirectory(), secureStorePath, apiUrl };
  const originalsDirectory = createTemporaryDirectory();
  const setup = scenario.startsEmpty ? {} : await prepareDevice(scenario, device, originalsDirectory);
  const originalsBefore = describeDirectory(originalsDirectory);
  const mountDirectory = fault?.type === 'diskFull' ? createTemporaryDirectory() : null;
  const { signal, events } = await runChild({
    scenarioName,
    device,
    input: setup.input,
    fault,
    mountDirectory,
  });

  return {
    setup,
    signal,
    originalsDirectory,
    originalsBefore,
    /** Returns the values that the child reported under `fieldName`. */
    listReported: (fieldName) => events.flatMap((event) => event[fieldName] ?? []),
    relaunch: () => createTestServices({ ...createDeviceAdapters(device), ...scenario.adapters }),
  };
}
