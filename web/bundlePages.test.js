import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

it('has an up-to-date bundle for every page', () => {
  const scriptPath = join(__dirname, 'bundlePages.mjs');
  const { status, stderr } = spawnSync(process.execPath, [scriptPath, '--check'], { encoding: 'utf8' });
  expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
});
