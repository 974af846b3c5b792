import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addCleanup } from './cleanup';

/** Returns the path of a new directory that is removed after the test. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'kinora-'));
  addCleanup(() => rmSync(directory, { recursive: true, force: true, maxRetries: 3 }));
  return directory;
}
