import { execFileSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

const ROOT_DIRECTORY = join(__dirname, '../..');
const CONFIG_PATHS = [
  'app.config.js',
  'package.json',
  'app-intents',
  'assets',
  'modules',
  'plugins',
  'src/config',
];

/** Generates the native projects in `projectDirectory`, from a copy of the app's configuration. */
export function runPrebuild(projectDirectory, environment = {}) {
  for (const path of CONFIG_PATHS)
    cpSync(join(ROOT_DIRECTORY, path), join(projectDirectory, path), { recursive: true });
  symlinkSync(join(ROOT_DIRECTORY, 'node_modules'), join(projectDirectory, 'node_modules'));
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    stdio: 'pipe',
  });
}
