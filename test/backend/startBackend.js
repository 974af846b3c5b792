import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

const ENTRY_PATH = join(__dirname, '../../backend/dev/start.js');

/** Starts the backend's dev entry on a free loopback port and a database of its own. Resolves to `{ url, stop }`. */
export async function startBackend() {
  const child = spawn(process.execPath, [ENTRY_PATH], {
    env: { ...process.env, PORT: '0', HOST: '127.0.0.1', TEMPORARY_DATABASE: 'true', LOG_LEVEL: 'error' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const outputLines = [];
  for await (const line of createInterface({ input: child.stdout })) {
    const url = line.match(/^Backend listening on (\S+)/)?.[1];
    outputLines.push(line);
    if (!url) continue;
    child.stdout.resume();
    return {
      url,
      async stop() {
        child.kill('SIGTERM');
        await exited;
      },
    };
  }
  throw new Error(`The backend did not start: output=${outputLines.join('\n')}`);
}
