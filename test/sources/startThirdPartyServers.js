import { execFileSync, spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { chmodSync, mkdirSync, mkdtempSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { addCleanup } from '../cleanup';

const LOGIN = { username: 'ana', password: 'correct horse' };
const MODIFIED_AT = new Date('2024-01-01T00:00:00Z');
const APACHE_MODULES = [
  'mpm_event',
  'authn_core',
  'authn_file',
  'authz_core',
  'authz_user',
  'auth_basic',
  'auth_digest',
  'dav',
  'dav_fs',
];

/** Writes `files` (path to content) under `<temporary directory>/videos` and returns the directory. */
function createServerDirectory(files) {
  const directory = mkdtempSync(join(tmpdir(), 'kinora-webdav-'));
  addCleanup(() => rmSync(directory, { recursive: true }));
  // Apache's workers give up root, and still have to read the files.
  chmodSync(directory, 0o755);
  mkdirSync(join(directory, 'videos'));
  for (const [path, content] of Object.entries(files)) {
    const filePath = join(directory, 'videos', path);
    mkdirSync(dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
    // Apache takes the date of a file that changed in the last minute for a weak validator.
    utimesSync(filePath, MODIFIED_AT, MODIFIED_AT);
  }
  return directory;
}

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

function isPortOpen(port) {
  const socket = connect(port, '127.0.0.1');
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

async function startProcess(command, args, port) {
  // Apache signals its whole process group when it stops, so it gets one of its own.
  const child = spawn(command, args, { stdio: 'ignore', detached: true });
  await once(child, 'spawn');
  const exit = once(child, 'exit');
  addCleanup(() => child.kill() && exit);
  while (!(await isPortOpen(port))) {
    if (child.exitCode !== null) throw new Error(`${command} exited: exitCode=${child.exitCode}`);
    await sleep(20);
  }
}

function createCertificateArguments(directory) {
  const [certificate, key] = [join(directory, 'cert.pem'), join(directory, 'key.pem')];
  const options = ['-x509', '-newkey', 'rsa:2048', '-nodes', '-subj', '/CN=127.0.0.1'];
  execFileSync('openssl', ['req', ...options, '-out', certificate, '-keyout', key], { stdio: 'ignore' });
  return ['--cert', certificate, '--key', key];
}

/**
 * Serves `files`, or an existing `videoDirectory`, with `rclone serve webdav` and Basic on loopback. With `usesTls`
 * it has a self-signed certificate.
 */
export async function startRclone({ files = {}, videoDirectory, usesTls = false } = {}) {
  const directory = createServerDirectory(files);
  const port = await findFreePort();
  const args = [
    ...[
      'serve',
      'webdav',
      videoDirectory ?? join(directory, 'videos'),
      '--read-only',
      '--addr',
      `127.0.0.1:${port}`,
    ],
    ...['--config', join(directory, 'rclone.conf'), '--user', LOGIN.username, '--pass', LOGIN.password],
    ...(usesTls ? createCertificateArguments(directory) : []),
  ];
  await startProcess('rclone', args, port);
  return { ...LOGIN, address: `${usesTls ? 'https' : 'http'}://127.0.0.1:${port}/` };
}

function formatPasswordLine(authType) {
  const { username, password } = LOGIN;
  return authType === 'Digest'
    ? `${username}:videos:${createHash('md5').update(`${username}:videos:${password}`).digest('hex')}\n`
    : `${username}:{SHA}${createHash('sha1').update(password).digest('base64')}\n`;
}

/** Serves `files` with Apache's mod_dav on loopback. `authType` is 'Basic' or 'Digest'. */
export async function startApache({ files = {}, authType }) {
  const directory = createServerDirectory(files);
  const port = await findFreePort();
  const configPath = join(directory, 'httpd.conf');
  writeFileSync(join(directory, 'passwords'), formatPasswordLine(authType));
  writeFileSync(
    configPath,
    `ServerRoot ${directory}
    ServerName 127.0.0.1
    Listen 127.0.0.1:${port}
    ${APACHE_MODULES.map((name) => `LoadModule ${name}_module /usr/lib/apache2/modules/mod_${name}.so`).join('\n')}
    DefaultRuntimeDir ${directory}
    PidFile httpd.pid
    ErrorLog error.log
    User nobody
    Group nogroup
    DocumentRoot ${directory}
    <Location /videos>
      Dav On
      AuthType ${authType}
      AuthName videos
      AuthUserFile passwords
      Require valid-user
    </Location>\n`,
  );
  await startProcess('/usr/sbin/apache2', ['-f', configPath, '-DFOREGROUND'], port);
  return { ...LOGIN, address: `http://127.0.0.1:${port}/videos/` };
}
