import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import openApiDocument from '../openapi.json';
import { createClient } from './support/client.js';
import {
  createArray,
  createDevice,
  createListEntry,
  createPlaybackState,
  createTimestamp,
} from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

const PUBLIC_ROUTES = [
  'get /health',
  'get /auth/providers',
  'post /auth/code',
  'post /auth/verify',
  'post /auth/apple',
  'post /auth/google',
  'post /auth/unlink',
];
const SESSION_ROUTES = Object.entries(openApiDocument.paths)
  .flatMap(([path, operations]) => Object.keys(operations).map((method) => `${method} ${path}`))
  .filter((route) => !PUBLIC_ROUTES.includes(route));

/** Returns an account that has a row in every table that holds an account id. */
async function createPopulatedAccount() {
  const owner = await server.signIn({ tier: 'pro' });
  const member = await server.signIn();
  const batch = { playbackStates: [createPlaybackState()], listEntries: [createListEntry()] };
  await owner.push(batch);
  await member.post('/family/join', (await owner.post('/family/invites')).body).expect(200);
  await owner.post('/family/invites').expect(201);
  await Promise.all(createArray(5, () => server.attemptSignIn({ email: owner.email })));
  return { owner, member, batch };
}

it.each(SESSION_ROUTES)('%s requires a valid session token', async (route) => {
  const [method, path] = route.replace('{id}', randomUUID()).split(' ');

  expect((await server.anonymous.send(method, path)).status).toBe(401);
  expect((await createClient(server.url, 'unknown').send(method, path)).status).toBe(401);
});

it.each(SESSION_ROUTES)("%s neither reads nor changes another account's rows", async (route) => {
  const { owner, member, batch } = await createPopulatedAccount();
  const other = await server.signIn({ tier: 'pro', device: createDevice({ id: owner.device.id }) });
  const overwrite = (change) => ({ ...change, updatedAt: createTimestamp(1), deleted: true, seen: true });
  const body = {
    accountId: owner.accountId,
    tier: 'free',
    code: 'AAAAA-AAAAA',
    playbackStates: batch.playbackStates.map(overwrite),
    listEntries: batch.listEntries.map(overwrite),
  };
  const [method, path] = route
    .replace('devices/{id}', `devices/${owner.device.id}`)
    .replace('members/{id}', `members/${member.accountId}`)
    .split(' ');
  const rowsBefore = await server.searchRows(owner.accountId);

  const response = await other.send(method, `${path}?accountId=${owner.accountId}`, body);

  const privateValues = [
    owner.accountId,
    owner.email,
    member.email,
    batch.playbackStates[0].fileId,
    batch.listEntries[0].itemId,
  ];
  expect([200, 201, 204, 404]).toContain(response.status);
  expect(privateValues.filter((value) => response.text.includes(value))).toEqual([]);
  expect(await server.searchRows(owner.accountId)).toEqual(rowsBefore);
});

it("does not unlink another account's device with an unlinkToken", async () => {
  const owner = await server.signIn();
  const { body: conflict } = await server.attemptSignIn({ email: (await server.signIn()).email });

  await server.anonymous
    .post('/auth/unlink', { unlinkToken: conflict.unlinkToken, deviceId: owner.device.id })
    .expect(409);

  expect((await owner.get('/account')).status).toBe(200);
});

it("does not show a family member the owner's synced rows or devices", async () => {
  const { member } = await createPopulatedAccount();

  expect(await member.read('/sync')).toMatchObject({ playbackStates: [], listEntries: [] });
  expect((await member.read('/devices')).devices).toMatchObject([member.device]);
});

describe('DELETE /account', () => {
  it('removes every row that holds the account id or address', async () => {
    const { owner } = await createPopulatedAccount();
    await server.anonymous.post('/auth/code', { email: owner.email }).expect(204);
    const searchAccountRows = async () => [
      ...(await server.searchRows(owner.accountId)),
      ...(await server.searchRows(owner.email)),
    ];
    const tables = await server.query(
      `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'`,
    );
    const populatedTables = (await searchAccountRows()).map((line) => line.split('(')[0]);
    expect(new Set(populatedTables)).toEqual(new Set(tables.map(({ tablename }) => tablename)));

    await owner.delete('/account').expect(204);

    expect(await searchAccountRows()).toEqual([]);
  });
});
