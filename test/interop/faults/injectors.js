import { once } from 'node:events';
import { appendFileSync } from 'node:fs';
import { Worker } from 'node:worker_threads';

const KILLER_SOURCE = `
  const { parentPort, workerData: { trigger, delayMs } } = require('node:worker_threads');
  parentPort.postMessage('ready');
  Atomics.wait(trigger, 0, 0);
  Atomics.wait(trigger, 0, 1, delayMs);
  process.kill(process.pid, 'SIGKILL');`;

/**
 * Resolves to a function that runs an operation and ends the process `delayMs` into it, or at its end if that comes
 * first. A second thread sends the signal, so that it also lands inside SQLite's synchronous calls.
 */
export async function createKillInjector(delayMs) {
  const trigger = new Int32Array(new SharedArrayBuffer(4));
  const killer = new Worker(KILLER_SOURCE, { eval: true, execArgv: [], workerData: { trigger, delayMs } });
  await once(killer, 'message');
  return (runOperation) => {
    Atomics.store(trigger, 0, 1);
    Atomics.notify(trigger, 0);
    return runOperation().finally(() => process.kill(process.pid, 'SIGKILL'));
  };
}

/** Takes all free space of the file system that holds `fillerPath`, as another app would. */
export function fillDisk(fillerPath) {
  const block = Buffer.alloc(4 * 1024 * 1024);
  try {
    for (;;) appendFileSync(fillerPath, block);
  } catch (error) {
    if (error.code !== 'ENOSPC') throw error;
  }
}
