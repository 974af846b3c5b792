import { restartServices } from '../../../../test/createTestServices';
import { createMemoryMdns } from '../../../../test/nearby/createMemoryMdns';
import {
  findDevice,
  getDeviceId,
  scanInvitation,
  startApp,
  startPairedApps,
  waitForState,
} from '../../../../test/nearby/nearbyHarness';

const listPairedNames = ({ pairedDevices }) => pairedDevices.store.getState().devices.map(({ name }) => name);

async function startInvitation() {
  const [phone, tablet] = [await startApp('Phone'), await startApp('Tablet')];
  return { phone, tablet, invitation: await scanInvitation(tablet) };
}

it('shares nothing, serves nothing and announces nothing by default', async () => {
  const { pairedDevices, localServer, adapters } = await startApp('Phone');
  await new Promise(setImmediate);
  expect([
    pairedDevices.store.getState().isSharingLibrary,
    localServer.store.getState().origin,
    adapters.mdns.listServices(),
  ]).toEqual([false, null, []]);
});

it('pairs both devices with one scan', async () => {
  const { phone, tablet } = await startPairedApps();
  expect([listPairedNames(phone), listPairedNames(tablet)]).toEqual([['Tablet'], ['Phone']]);
});

it('derives a key that is not the secret in the QR code', async () => {
  const { phone, tablet, invitation } = await startInvitation();
  await phone.pairing.acceptInvitation(invitation);
  const key = await phone.adapters.secureStore.getItem(`nearby.key.${getDeviceId(tablet)}`);
  expect(key).toMatch(/^[0-9a-f]{64}$/);
  expect(key).not.toBe(invitation.secret);
});

it('accepts an invitation only once, also from two devices at the same time', async () => {
  const { phone, tablet, invitation } = await startInvitation();
  const otherPhone = await startApp('Other phone');
  await Promise.allSettled([phone, otherPhone].map(({ pairing }) => pairing.acceptInvitation(invitation)));
  expect(listPairedNames(tablet)).toHaveLength(1);
});

it('refuses an invitation after five minutes', async () => {
  const { phone, tablet, invitation } = await startInvitation();
  tablet.clock.advance(5 * 60_000 + 1);
  await expect(phone.pairing.acceptInvitation(invitation)).rejects.toMatchObject({ code: 'notPaired' });
});

it('refuses an invitation that a new one replaced', async () => {
  const { phone, tablet, invitation } = await startInvitation();
  await tablet.pairing.openInvitation();
  await expect(phone.pairing.acceptInvitation(invitation)).rejects.toMatchObject({ code: 'notPaired' });
});

it('ends an invitation after five wrong secrets', async () => {
  const { phone, tablet, invitation } = await startInvitation();
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await phone.pairing.acceptInvitation({ ...invitation, secret: '0'.repeat(64) }).catch(() => {});
  }
  expect([tablet.pairing.store.getState().status, listPairedNames(tablet)]).toEqual(['expired', []]);
});

it('does not pair a device with itself', async () => {
  const { tablet, invitation } = await startInvitation();
  await expect(tablet.pairing.acceptInvitation(invitation)).rejects.toMatchObject({ code: 'notPaired' });
});

it('stops serving when an invitation is closed before it has opened', async () => {
  const { pairing, localServer } = await startApp('Phone');
  await Promise.all([pairing.openInvitation(), pairing.closeInvitation()]);
  expect([pairing.store.getState().link, localServer.store.getState().origin]).toEqual([null, null]);
});

it('lists an unpaired device without any role', async () => {
  const mdns = createMemoryMdns();
  const [phone, tablet] = [await startApp('Phone', { mdns }), await startApp('Tablet', { mdns })];
  await tablet.pairedDevices.updatePermissions({ isSharingLibrary: true });
  expect(await findDevice(phone, ({ name }) => name === 'Tablet')).toMatchObject({
    roles: [],
    needsPairing: true,
    videoCount: null,
  });
});

it('stays paired after the other device restarts', async () => {
  const { phone, tablet, tabletId } = await startPairedApps();
  await tablet.pairedDevices.updatePermissions({ isSharingLibrary: true });
  (await restartServices(tablet)).start();
  const device = await waitForState(phone.nearby.store, ({ devices }) =>
    devices.find(({ roles }) => roles.includes('sharedLibrary')),
  );
  expect(device.id).toBe(tabletId);
});

it('deletes the key and stops serving when the last device is removed', async () => {
  const { phone, tabletId } = await startPairedApps();
  await phone.pairedDevices.removeDevice(tabletId);
  await waitForState(phone.localServer.store, ({ origin }) => origin === null);
  expect(await phone.adapters.secureStore.getItem(`nearby.key.${tabletId}`)).toBeNull();
});
