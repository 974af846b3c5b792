import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const BACKEND_DIRECTORY = path.join(import.meta.dirname, '../..');

const PORT_PATTERN = /listening on (?:port |http:\/\/127\.0\.0\.1:)(\d+)/i;

/** Runs an entry point on a free loopback port. Resolves, once it listens, to `{ url, getOutput, stop }`. */
export async function startServerProcess(environment, entryPath = 'dist/main.js') {
  const child = spawn(process.execPath, [entryPath], {
    cwd: BACKEND_DIRECTORY,
    env: { PORT: '0', HOST: '127.0.0.1', ...environment },
  });
  const closed = once(child, 'close');
  let output = '';
  const port = await new Promise((resolve, reject) => {
    function appendOutput(chunk) {
      output += chunk;
      const match = output.match(PORT_PATTERN);
      if (match) resolve(match[1]);
    }
    child.stdout.on('data', appendOutput);
    child.stderr.on('data', appendOutput);
    child.on('close', (exitCode) =>
      reject(new Error(`Server exited: exitCode=${exitCode} output=${output}`)),
    );
  });

  return {
    url: `http://127.0.0.1:${port}`,
    getOutput: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await closed;
    },
  };
}
