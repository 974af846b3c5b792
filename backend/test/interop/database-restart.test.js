import { afterAll, beforeAll, expect, it } from 'vitest';
import { createClient } from '../support/client.js';
import { startPostgresCluster } from '../support/postgres-cluster.js';
import { startServerProcess } from '../support/server-process.js';
import { startTestServer } from '../support/test-server.js';
import { createReader, startWriters, waitUntil } from '../support/write-load.js';

let cluster, server, instance;

beforeAll(async () => {
  cluster = await startPostgresCluster();
  server = await startTestServer({ databaseServerUrl: cluster.url });
  instance = await startServerProcess(server.productionEnvironment);
});

afterAll(async () => {
  await instance?.stop();
  await server?.close();
  await cluster?.remove();
});

// An immediate stop is a crash: PostgreSQL replays its write-ahead log on the next start.
it.each(['fast', 'immediate'])('loses no acknowledged write and recovers after a %s stop', async (mode) => {
  const user = await server.signIn({ tier: 'trial' });
  const writers = startWriters([instance.url], user.token);
  await waitUntil(() => writers.acknowledgedIds.length >= 400);

  await cluster.stop(mode);
  await waitUntil(() => writers.failures.length >= 8);
  await cluster.start();
  const acknowledgedCount = writers.acknowledgedIds.length;
  await waitUntil(() => writers.acknowledgedIds.length >= acknowledgedCount + 400);
  await writers.stop();

  const reader = createReader(createClient(instance.url, user.token));
  await reader.pullAll();
  expect(reader.listMissingIds(writers.acknowledgedIds)).toEqual([]);
  expect(new Set(writers.failures)).toEqual(new Set([503]));
});

it('reports 503 from /health only while the database is down', async () => {
  const client = createClient(instance.url);

  await cluster.stop('fast');
  const whileStopped = await client.get('/health');
  await cluster.start();

  expect(whileStopped.body).toMatchObject({ statusCode: 503, code: 'unavailable' });
  expect(await client.read('/health')).toEqual({ status: 'ok' });
});
