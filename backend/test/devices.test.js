import { describe, expect, it } from 'vitest';
import { createClient } from './support/client.js';
import { countStatuses, createArray, createDevice, createPlaybackState } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

const listDeviceIds = async (client) => (await client.read('/devices')).devices.map(({ id }) => id);

const replaceDevice = (unlinkToken, deviceId) =>
  server.anonymous.post('/auth/unlink', { unlinkToken, deviceId });

async function signInDevices(deviceCount) {
  const clients = [await server.signIn({ tier: 'trial' })];
  while (clients.length < deviceCount) clients.push(await server.signIn({ email: clients[0].email }));
  return clients;
}

describe('device limit', () => {
  it('replies 409 with the linked device to a second device on the free tier', async () => {
    const { email, device } = await server.signIn();

    const { body } = await server.attemptSignIn({ email });

    expect(body).toMatchObject({
      statusCode: 409,
      code: 'deviceLimitReached',
      deviceLimit: 1,
      devices: [device],
    });
  });

  it.each([
    [undefined, { 409: 8 }],
    ['trial', { 200: 4, 409: 4 }],
    ['pro', { 200: 4, 409: 4 }],
  ])('holds under eight concurrent sign-ins with tier=%s', async (tier, expectedCounts) => {
    const { email } = await server.signIn({ tier });

    const responses = await Promise.all(createArray(8, () => server.attemptSignIn({ email })));

    expect(countStatuses(responses)).toEqual(expectedCounts);
  });

  it('links one of eight devices that sign in to a new account at once', async () => {
    const responses = await Promise.all(
      createArray(8, () => server.attemptSignIn({ email: 'new@example.com' })),
    );

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 7 });
  });

  it('replaces the token of a linked device that signs in again', async () => {
    const first = await server.signIn();

    const second = await server.signIn({ email: first.email, device: first.device });

    expect((await first.get('/devices')).status).toBe(401);
    expect(await listDeviceIds(second)).toEqual([first.device.id]);
  });
});

describe('POST /auth/unlink', () => {
  it('unlinks a device and finishes the sign-in', async () => {
    const linked = await server.signIn();
    const device = createDevice();
    const { body: conflict } = await server.attemptSignIn({ email: linked.email, device });

    const { body } = await replaceDevice(conflict.unlinkToken, linked.device.id).expect(200);

    expect(await listDeviceIds(createClient(server.url, body.token))).toEqual([device.id]);
  });

  it('accepts an unlinkToken once', async () => {
    const linked = await server.signIn();
    const { body: conflict } = await server.attemptSignIn({ email: linked.email });
    await replaceDevice(conflict.unlinkToken, linked.device.id).expect(200);

    expect((await replaceDevice(conflict.unlinkToken, linked.device.id)).body.code).toBe(
      'invalidUnlinkToken',
    );
  });

  it('rejects an unlinkToken after 10 minutes', async () => {
    const linked = await server.signIn();
    const { body: conflict } = await server.attemptSignIn({ email: linked.email });
    await server.query(`UPDATE pending_links SET expires_at = expires_at - interval '10 minutes'`);

    expect((await replaceDevice(conflict.unlinkToken, linked.device.id)).body.code).toBe(
      'invalidUnlinkToken',
    );
  });

  it('does not accept an unlinkToken as a session token', async () => {
    const { body: conflict } = await server.attemptSignIn({ email: (await server.signIn()).email });

    expect((await createClient(server.url, conflict.unlinkToken).get('/sync')).status).toBe(401);
  });

  it('replies 409 with a new unlinkToken while the account is still full', async () => {
    const [first, second] = await signInDevices(2);
    await server.expireEntitlement(first.email);
    const { body: conflict } = await server.attemptSignIn({ email: first.email });

    const { body } = await replaceDevice(conflict.unlinkToken, first.device.id).expect(409);

    expect(body.devices).toMatchObject([second.device]);
    expect((await replaceDevice(body.unlinkToken, second.device.id)).status).toBe(200);
  });
});

describe('linked devices', () => {
  it('lists the most recently used first and marks the caller', async () => {
    const [first, second] = await signInDevices(2);

    expect((await first.read('/devices')).devices).toMatchObject([
      { ...first.device, isCurrent: true, isPaused: false },
      { ...second.device, isCurrent: false, isPaused: false },
    ]);
  });

  it('updates lastSeenAt when a device is used', async () => {
    const user = await server.signIn();
    await server.query(`UPDATE devices SET last_seen_at = '2020-01-01' WHERE id = $1`, [user.device.id]);

    const [device] = (await user.read('/devices')).devices;

    expect(Date.parse(device.lastSeenAt)).toBeGreaterThanOrEqual(Date.parse(device.linkedAt));
  });

  it('stores a name with quotes, markup and emoji as text', async () => {
    const device = createDevice({ name: `Zoë's "雨" <b>📱'); --\\` });

    expect((await (await server.signIn({ device })).read('/devices')).devices).toMatchObject([device]);
  });

  it('revokes the session of an unlinked device', async () => {
    const [first, second] = await signInDevices(2);

    await first.delete(`/devices/${second.device.id}`).expect(204);

    expect((await second.get('/sync')).body).toMatchObject({ statusCode: 401, code: 'unauthorized' });
  });

  it('keeps the progress of an unlinked device', async () => {
    const [first, second] = await signInDevices(2);
    await second.push({ playbackStates: [createPlaybackState()] });

    await first.delete(`/devices/${second.device.id}`).expect(204);

    expect((await first.read('/sync')).playbackStates).toHaveLength(1);
  });

  it('frees the slot of a device that signs out', async () => {
    const user = await server.signIn();

    await user.post('/auth/sign-out').expect(204);

    expect((await user.get('/account')).status).toBe(401);
    expect((await server.attemptSignIn({ email: user.email })).status).toBe(200);
  });
});

describe('when the tier lapses', () => {
  async function lapseAccount() {
    const [active, paused] = await signInDevices(2);
    await active.push({ playbackStates: [createPlaybackState()] });
    await server.expireEntitlement(active.email);
    return { active, paused };
  }

  it('tells the less recently used device that it is paused', async () => {
    const { paused } = await lapseAccount();

    expect((await paused.get('/sync')).body).toMatchObject({ statusCode: 403, code: 'devicePaused' });
    expect((await paused.put('/sync', {})).body).toMatchObject({ statusCode: 403, code: 'devicePaused' });
  });

  it('keeps the most recently used device syncing while the paused one makes requests', async () => {
    const { active, paused } = await lapseAccount();

    const { devices } = await paused.read('/devices');

    expect(devices.map(({ isPaused }) => isPaused)).toEqual([false, true]);
    expect((await active.read('/sync')).scope).toBe('watchlist');
  });

  it('resumes the paused device when it unlinks the other', async () => {
    const { active, paused } = await lapseAccount();

    await paused.delete(`/devices/${active.device.id}`).expect(204);

    expect((await paused.get('/sync')).status).toBe(200);
  });

  it('returns all stored progress to the paused device after an upgrade', async () => {
    const { paused } = await lapseAccount();

    await paused.put('/entitlement', { tier: 'pro', receipt: 'fake-receipt' }).expect(200);

    expect((await paused.read('/sync')).playbackStates).toHaveLength(1);
  });
});
