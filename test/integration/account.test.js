import { randomUUID } from 'node:crypto';
import { createLocalIdentityProvider } from '../../dev/account/createLocalIdentityProvider';
import { canAddSource } from '../../src/domain/sourceLimits';
import { createTrialBilling } from '../../src/services/account/createTrialBilling';
import { createDevice, createEmail, failWithoutReply, signIn } from '../backend/devices';
import { startBackend } from '../backend/startBackend';
import { addVideo } from '../factories/library';

const FILE_ID = randomUUID();

let backend;
beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.stop());

async function createSignedInDevice(email = createEmail(), { adapters, ...options } = {}) {
  const device = await createDevice(backend.url, adapters);
  await addVideo(device, 'Low Tide (2021).mkv', { fileId: FILE_ID });
  await signIn(device, email, options);
  return device;
}

const getEmail = (device) => device.session.store.getState().account?.email ?? null;
const getStartSec = async (device) => (await device.library.getPlayable(FILE_ID)).startSec;
const listDeviceNames = async (device) =>
  (await device.account.listDevices()).devices.map(({ name }) => name).sort();
const watchTo = (device, positionSec) =>
  device.viewing.saveProgress({ fileId: FILE_ID, positionSec, durationSec: 6000 });
const dropRequests = (device) => Object.assign(device.adapters.apiTransport, { intercept: failWithoutReply });

describe('signing in', () => {
  it('keeps the token in the secure store', async () => {
    const device = await createSignedInDevice();
    const token = device.adapters.secureStore.items.get('sessionToken');
    expect(await device.api.send({ method: 'GET', url: '/account', token })).toMatchObject({
      email: getEmail(device),
    });
  });

  it.each(['apple', 'google'])('signs in with an ID token of %s', async (name) => {
    const email = createEmail();
    const device = await createDevice(backend.url);
    const provider = createLocalIdentityProvider({ name, email, api: device.api });
    expect(await device.signIn.signInWithProvider({ provider, syncEnabled: true })).toMatchObject({
      email,
      provider: name,
    });
  });

  it('sends no viewing data when the viewer turned sync off at sign-in', async () => {
    const device = await createDevice(backend.url);
    await watchTo(device, 300);
    device.start();
    await signIn(device, createEmail(), { syncEnabled: false });
    await device.sync.syncNow();
    expect(device.adapters.apiTransport.requests.filter(({ url }) => url === '/sync')).toEqual([]);
  });

  it('acceptance check 8: Device cap', async () => {
    const email = createEmail();
    for (const deviceName of ['A', 'B', 'C', 'D', 'E']) await createSignedInDevice(email, { deviceName });
    const sixth = await createDevice(backend.url);

    const { code, details } = await signIn(sixth, email).catch((error) => error);
    expect(code).toBe('deviceLimitReached');

    const deviceId = details.devices.find(({ name }) => name === 'C').id;
    await sixth.signIn.unlinkAndSignIn({ unlinkToken: details.unlinkToken, deviceId, syncEnabled: true });
    expect(await listDeviceNames(sixth)).toEqual(['A', 'B', 'D', 'E', 'Phone']);
  });
});

describe('signing out', () => {
  it('sends pending changes first', async () => {
    const email = createEmail();
    const [leaving, other] = [await createSignedInDevice(email), await createSignedInDevice(email)];
    await watchTo(leaving, 300);
    await leaving.account.signOut();
    await other.sync.syncNow();
    expect(await getStartSec(other)).toBe(300);
  });

  it('unlinks the device', async () => {
    const email = createEmail();
    const other = await createSignedInDevice(email, { deviceName: 'iPad' });
    await (await createSignedInDevice(email)).account.signOut();
    expect(await listDeviceNames(other)).toEqual(['iPad']);
  });

  it('stays signed in while changes cannot be sent', async () => {
    const device = await createSignedInDevice();
    await watchTo(device, 300);
    dropRequests(device);
    await expect(device.account.signOut()).rejects.toMatchObject({
      code: 'unsentChanges',
      details: { pendingCount: 1 },
    });
    expect(getEmail(device)).not.toBeNull();
  });

  it('signs out offline with allowUnsent, and keeps the progress', async () => {
    const device = await createSignedInDevice();
    await watchTo(device, 300);
    dropRequests(device);
    expect(await device.account.signOut({ allowUnsent: true })).toEqual({ isUnlinked: false });
    expect([getEmail(device), await getStartSec(device)]).toEqual([null, 300]);
  });

  it('shows no revocation for a session that the viewer was ending anyway', async () => {
    const email = createEmail();
    const [leaving, other] = [await createSignedInDevice(email), await createSignedInDevice(email)];
    await other.account.unlinkDevice(await leaving.session.getDeviceId());
    await leaving.account.signOut();
    expect(leaving.session.store.getState()).toEqual({ account: null, wasRevoked: false });
  });
});

describe('deleting the account', () => {
  it('signs out every device', async () => {
    const email = createEmail();
    const [deleting, other] = [await createSignedInDevice(email), await createSignedInDevice(email)];
    await deleting.account.deleteAccount();
    await other.sync.syncNow();
    expect([getEmail(deleting), getEmail(other)]).toEqual([null, null]);
  });

  it('leaves the progress for the next account, even if a sync learns of the deletion first', async () => {
    const device = await createSignedInDevice();
    await watchTo(device, 300);
    await device.sync.syncNow();
    device.adapters.apiTransport.intercept = async ({ method }, send) => {
      const reply = await send();
      if (method === 'DELETE') await device.sync.syncNow();
      return reply;
    };
    await device.account.deleteAccount();

    const email = createEmail();
    await signIn(device, email);
    await device.sync.syncNow();
    const other = await createSignedInDevice(email);
    await other.sync.syncNow();
    expect(await getStartSec(other)).toBe(300);
  });

  it('stays signed in when the backend is unreachable', async () => {
    const device = await createSignedInDevice();
    dropRequests(device);
    await expect(device.account.deleteAccount()).rejects.toMatchObject({ code: 'serverUnreachable' });
    expect(getEmail(device)).not.toBeNull();
  });
});

it('resumes a paused device once the other is unlinked', async () => {
  const email = createEmail();
  const [paused, active] = [await createSignedInDevice(email), await createSignedInDevice(email)];
  await active.api.send({ method: 'POST', url: '/dev/expire-entitlement', data: { email } });
  await paused.sync.syncNow();
  expect(paused.sync.store.getState().status).toBe('paused');

  await paused.account.unlinkDevice(await active.session.getDeviceId());
  await paused.sync.syncNow();
  expect(paused.sync.store.getState().status).toBe('idle');
});

describe('tiers', () => {
  const createFreeDevice = (adapters) => createSignedInDevice(createEmail(), { tier: 'free', adapters });
  const getTier = (device) => device.entitlement.store.getState().tier;

  it('acceptance check 7: Trial', async () => {
    const device = await createFreeDevice({ billing: createTrialBilling() });
    const cloudSources = [{ category: 'cloud' }];
    expect(canAddSource(cloudSources, 'cloud', getTier(device))).toBe(false);

    await device.subscription.purchase('trial');

    const { tier, expiresAt } = device.entitlement.store.getState();
    expect(tier).toBe('trial');
    expect((Date.parse(expiresAt) - Date.now()) / (24 * 60 * 60 * 1000)).toBeCloseTo(7, 1);
    expect(canAddSource(cloudSources, 'cloud', tier)).toBe(true);
  });

  it('refuses a second trial', async () => {
    const device = await createFreeDevice({ billing: createTrialBilling() });
    await device.subscription.purchase('trial');
    await device.api.send({
      method: 'POST',
      url: '/dev/expire-entitlement',
      data: { email: getEmail(device) },
    });
    await expect(device.subscription.purchase('trial')).rejects.toMatchObject({ code: 'trialAlreadyUsed' });
    expect(getTier(device)).toBe('free');
  });

  it('changes nothing when the viewer cancels a purchase', async () => {
    const device = await createFreeDevice();
    device.adapters.billing.outcome = 'cancellation';
    expect([await device.subscription.purchase('pro'), getTier(device)]).toEqual([false, 'free']);
  });

  describe('a purchase that the backend missed', () => {
    async function createDeviceWithMissedPurchase() {
      const device = await createFreeDevice();
      const { apiTransport } = device.adapters;
      apiTransport.intercept = ({ method }, send) => (method === 'PUT' ? failWithoutReply() : send());
      await expect(device.subscription.purchase('pro')).rejects.toMatchObject({
        code: 'purchaseNotReported',
      });
      apiTransport.intercept = null;
      return device;
    }

    it('is reported later', async () => {
      const device = await createDeviceWithMissedPurchase();
      await device.subscription.reportMissedPurchase();
      expect(getTier(device)).toBe('pro');
    });

    it('is found by Restore', async () => {
      expect(await (await createDeviceWithMissedPurchase()).subscription.restore()).toBe('pro');
    });
  });

  it('keeps Pro when Restore runs on a device whose store knows no purchase', async () => {
    const email = createEmail();
    await createSignedInDevice(email);
    const other = await createSignedInDevice(email, { tier: 'free' });
    expect(await other.subscription.restore()).toBe('pro');
  });
});

describe('family sharing', () => {
  async function createFamily() {
    const owner = await createSignedInDevice();
    const member = await createSignedInDevice(createEmail(), { tier: 'free' });
    await member.family.joinFamily((await owner.family.createInvite()).code);
    return { owner, member };
  }

  it('gives a member Pro', async () => {
    const { member } = await createFamily();
    expect(member.entitlement.store.getState()).toMatchObject({ tier: 'pro', familyShared: true });
  });

  it('returns a member who leaves to free', async () => {
    const { member } = await createFamily();
    await member.family.leaveFamily();
    expect(member.entitlement.store.getState().tier).toBe('free');
  });

  it('returns a removed member to free at the next sync', async () => {
    const { owner, member } = await createFamily();
    await owner.family.removeMember((await owner.family.getFamily()).members[0].id);
    await member.sync.syncNow();
    expect(member.entitlement.store.getState().tier).toBe('free');
  });
});
