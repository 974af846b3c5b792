import { createEmail, signIn } from '../backend/devices';
import {
  createDeviceWithMovie,
  createPair,
  createSignedInDevice,
  getStartSec,
  listPushes,
  runBackendForTests,
  setWatchlisted,
  syncInOrder,
  watchTo,
} from '../backend/syncDevices';
import { restartServices } from '../createTestServices';

runBackendForTests();

describe('accounts', () => {
  it('adopts what was watched signed out', async () => {
    const email = createEmail();
    const deviceA = await createDeviceWithMovie();
    await watchTo(deviceA, 300);
    await signIn(deviceA, email);
    const deviceB = await createSignedInDevice(email);
    await syncInOrder(deviceA, deviceB);
    expect(await getStartSec(deviceB)).toBe(300);
  });

  async function switchAccountWithUnsentChanges(firstEmail) {
    const device = await createSignedInDevice(firstEmail);
    await watchTo(device, 300);
    await setWatchlisted(device, true);
    await device.session.endSession();
    await signIn(device, createEmail());
    await device.sync.syncNow();
    return device;
  }

  it('sends nothing of the first account to the second', async () => {
    expect(listPushes(await switchAccountWithUnsentChanges(createEmail()))).toEqual([]);
  });

  it('does not tell the second account that the first has seen a movie', async () => {
    const device = await createSignedInDevice();
    await watchTo(device, 6000);
    await signIn(device, createEmail());
    await watchTo(device, 60);
    await device.sync.syncNow();
    expect(listPushes(device)).toMatchObject([
      { body: { playbackStates: [{ positionSec: 60, seen: false }] } },
    ]);
  });

  it('sends the unsent changes when their account signs in again', async () => {
    const email = createEmail();
    const deviceA = await switchAccountWithUnsentChanges(email);
    await signIn(deviceA, email);
    const deviceB = await createSignedInDevice(email);
    await syncInOrder(deviceA, deviceB);
    expect(await getStartSec(deviceB)).toBe(300);
  });

  it('signs out and keeps the library when the session was revoked', async () => {
    const [deviceA, deviceB] = await createPair();
    await watchTo(deviceA, 300);
    await deviceB.session.send({ method: 'DELETE', url: `/devices/${await deviceA.session.getDeviceId()}` });
    await deviceA.sync.syncNow();
    expect([deviceA.session.store.getState(), await getStartSec(deviceA)]).toEqual([
      { account: null, wasRevoked: true },
      300,
    ]);
  });

  it('signs out when the database was restored without the token', async () => {
    const device = await createSignedInDevice();
    await device.adapters.secureStore.removeItem('sessionToken');
    expect((await restartServices(device)).session.store.getState().account).toBeNull();
  });
});

describe('tiers', () => {
  it('sends only the watchlist on the free tier', async () => {
    const device = await createSignedInDevice(createEmail(), { tier: 'free' });
    await watchTo(device, 300);
    await setWatchlisted(device, true);
    await device.sync.syncNow();
    expect(listPushes(device)).toMatchObject([
      { body: { playbackStates: [], listEntries: [{ list: 'watchlist' }] } },
    ]);
  });

  it('sends what was held back after an upgrade', async () => {
    const email = createEmail();
    const deviceA = await createSignedInDevice(email, { tier: 'free' });
    await watchTo(deviceA, 300);
    await deviceA.sync.syncNow();
    await deviceA.session.send({ method: 'PUT', url: '/entitlement', data: { tier: 'trial' } });
    const deviceB = await createSignedInDevice(email, { tier: 'trial' });
    await syncInOrder(deviceA, deviceB);
    expect(await getStartSec(deviceB)).toBe(300);
  });

  it('tells a device that it is paused after the tier lapsed', async () => {
    const email = createEmail();
    const devices = [await createSignedInDevice(email), await createSignedInDevice(email)];
    await devices[0].api.send({ method: 'POST', url: '/dev/expire-entitlement', data: { email } });
    await syncInOrder(...devices);
    expect(devices.map(({ sync }) => sync.store.getState().status).sort()).toEqual(['idle', 'paused']);
  });
});

describe('privacy', () => {
  async function useEveryTrigger(device) {
    device.start();
    await watchTo(device, 300);
    await setWatchlisted(device, true);
    device.appState.setForeground(true);
    await device.sync.pullBeforePlayback();
    await device.entitlement.refresh();
    await device.sync.syncNow();
  }

  it('makes no request while signed out', async () => {
    const device = await createDeviceWithMovie();
    await useEveryTrigger(device);
    expect(device.adapters.apiTransport.requests).toEqual([]);
  });

  it('asks only for the entitlement while sync is off', async () => {
    const device = await createSignedInDevice();
    await device.settings.update({ syncEnabled: false });
    const { requests } = device.adapters.apiTransport;
    requests.length = 0;
    await useEveryTrigger(device);
    expect(new Set(requests.map(({ method, url }) => `${method} ${url}`))).toEqual(
      new Set(['GET /entitlement']),
    );
  });

  it('sends no name of a file or title', async () => {
    const device = await createSignedInDevice();
    await useEveryTrigger(device);
    expect([listPushes(device).length > 0, /tide/i.test(JSON.stringify(listPushes(device)))]).toEqual([
      true,
      false,
    ]);
  });
});
