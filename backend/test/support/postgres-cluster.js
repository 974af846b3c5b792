import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const runFile = promisify(execFile);

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

/** Starts a PostgreSQL cluster in a temporary directory, on loopback, that a test may stop and restart. */
export async function startPostgresCluster() {
  const binaryDirectory = (await runFile('pg_config', ['--bindir'])).stdout.trim();
  const directory = await mkdtemp(path.join(tmpdir(), 'kinora-postgres-'));
  const dataDirectory = path.join(directory, 'data');
  const port = await findFreePort();

  // PostgreSQL refuses to run as root.
  const isRoot = process.getuid() === 0;
  if (isRoot) await runFile('chown', ['postgres', directory]);
  function runProgram(name, programArguments) {
    const command = [path.join(binaryDirectory, name), '--pgdata', dataDirectory, ...programArguments];
    const [file, ...fileArguments] = isRoot ? ['runuser', '-u', 'postgres', '--', ...command] : command;
    return runFile(file, fileArguments, { cwd: directory });
  }

  const serverOptions = `-p ${port} -h 127.0.0.1 -k ${directory}`;
  const start = () =>
    runProgram('pg_ctl', ['start', '--log', path.join(directory, 'log'), '-o', serverOptions]);
  const stop = (mode) => runProgram('pg_ctl', ['stop', '--mode', mode]);
  await runProgram('initdb', [
    '--username',
    'postgres',
    '--auth',
    'trust',
    '--no-sync',
    '--encoding',
    'UTF8',
  ]);
  await start();

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      await stop('immediate');
      await rm(directory, { recursive: true });
    },
  };
}
