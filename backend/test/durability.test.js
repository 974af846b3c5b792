import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { createClient } from './support/client.js';
import { createDevice, createPlaybackState } from './support/factories.js';
import { startServerProcess } from './support/server-process.js';
import { useTestServer } from './support/test-server.js';
import { createReader, startWriters, waitUntil } from './support/write-load.js';

const server = useTestServer();

async function startInstance(environment) {
  const instance = await startServerProcess({ ...server.productionEnvironment, ...environment });
  onTestFinished(() => instance.stop());
  return instance;
}

/** Holds an account's row lock, which blocks its pushes and sign-ins until `release()`. */
async function holdAccountLock(accountId) {
  const client = new pg.Client(server.productionEnvironment.DATABASE_URL);
  await client.connect();
  await client.query('BEGIN');
  await client.query('SELECT FROM accounts WHERE id = $1 FOR UPDATE', [accountId]);
  return { release: () => client.end() };
}

async function waitForBlockedProcessId() {
  const sql = `SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  return waitUntil(async () => (await server.query(sql))[0]?.pid);
}

it('delivers every change of eight writers on two instances to a polling reader', async () => {
  const user = await server.signIn({ tier: 'trial' });
  const instances = await Promise.all([startInstance(), startInstance()]);
  const urls = instances.map(({ url }) => url);
  const reader = createReader(createClient(urls[0], user.token));

  const writers = startWriters(urls, user.token);
  while (writers.acknowledgedIds.length < 1500 && writers.failures.length === 0) await reader.pullAll();
  await writers.stop();
  await reader.pullAll();

  expect(writers.failures).toEqual([]);
  expect(reader.listMissingIds(writers.acknowledgedIds)).toEqual([]);
});

it('loses no acknowledged write when the process is killed under load', async () => {
  const user = await server.signIn({ tier: 'trial' });
  const instance = await startInstance();
  const writers = startWriters([instance.url], user.token);
  await waitUntil(() => writers.acknowledgedIds.length >= 300);

  await instance.stop('SIGKILL');
  await writers.stop();

  const reader = createReader(createClient((await startInstance()).url, user.token));
  await reader.pullAll();
  expect(reader.listMissingIds(writers.acknowledgedIds)).toEqual([]);
});

it('finishes a request in flight before it exits on SIGTERM', async () => {
  const user = await server.signIn({ tier: 'trial' });
  const instance = await startInstance();
  const client = createClient(instance.url, user.token);
  const lock = await holdAccountLock(user.accountId);
  const status = client
    .put('/sync', { playbackStates: [createPlaybackState()] })
    .then((reply) => reply.status);
  await waitForBlockedProcessId();

  const stopped = instance.stop('SIGTERM');
  await waitUntil(() =>
    client.get('/health').then(
      () => false,
      (error) => error.message.startsWith('ECONNREFUSED'),
    ),
  );
  await lock.release();
  await stopped;

  expect(await status).toBe(200);
});

it('replies 503 and keeps serving when a connection drops inside a transaction', async () => {
  const user = await server.signIn({ tier: 'trial' });
  const lock = await holdAccountLock(user.accountId);
  const interrupted = server.attemptSignIn({ email: user.email, device: createDevice() });

  await server.query('SELECT pg_terminate_backend($1)', [await waitForBlockedProcessId()]);
  await lock.release();

  expect((await interrupted).body).toMatchObject({ statusCode: 503, code: 'unavailable' });
  expect((await server.attemptSignIn({ email: user.email })).status).toBe(200);
});
