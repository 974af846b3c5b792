import { parsePairingParameters } from '../../src/domain/nearby/pairingLink';
import { findPlaybackState } from '../../src/services/database/repositories/viewingRepository';
import { createTestServices } from '../createTestServices';
import { createMemoryMdns } from './createMemoryMdns';
import { createMemoryUdp } from './createNearbyTestAdapters';
import { startSimulatedTv } from './startSimulatedTv';

/** Resolves to the first truthy value that `selector` picks from `store`. */
export function waitForState(store, selector) {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(checkState);
    function checkState(state) {
      const value = selector(state);
      if (!value) return;
      unsubscribe();
      resolve(value);
    }
    checkState(store.getState());
  });
}

/** Starts the real services of a device called `name`. */
export async function startApp(name, adapters) {
  const services = await createTestServices({
    describeThisDevice: () => ({ name, formFactor: 'phone' }),
    ...adapters,
  });
  services.start();
  return services;
}

/** Searches until `services` lists a device that matches `predicate`, and resolves to it. */
export function findDevice(services, predicate) {
  services.nearby.watchDevices();
  return waitForState(services.nearby.store, ({ devices }) => devices.find(predicate));
}

/** Opens an invitation and resolves to what another device reads from its QR code. */
export async function scanInvitation(services) {
  await services.pairing.openInvitation();
  return parsePairingParameters(
    Object.fromEntries(new URL(services.pairing.store.getState().link).searchParams),
  );
}

export const getDeviceId = (services) => services.pairedDevices.getOwnIdentity().id;

/** Starts two apps on one loopback network, pairs them, and lets each discover the other. */
export async function startPairedApps({ phoneAdapters, tabletAdapters } = {}) {
  const mdns = createMemoryMdns();
  const phone = await startApp('Phone', { mdns, ...phoneAdapters });
  const tablet = await startApp('Tablet', { mdns, ...tabletAdapters });
  await phone.pairing.acceptInvitation(await scanInvitation(tablet));
  await tablet.pairing.closeInvitation();
  const isTarget = ({ roles }) => roles.includes('castTarget');
  await Promise.all([findDevice(phone, isTarget), findDevice(tablet, isTarget)]);
  return { phone, tablet, mdns, phoneId: getDeviceId(phone), tabletId: getDeviceId(tablet) };
}

/** Starts an app that has discovered a simulated TV. */
export async function startAppWithTv(adapters) {
  const tv = await startSimulatedTv();
  const phone = await startApp('Phone', { udp: createMemoryUdp([tv.ssdpReply]), ...adapters });
  await findDevice(phone, ({ id }) => id === tv.id);
  return { phone, tv };
}

/** Polls the cast target, without waiting for the timer, until the cast matches `predicate`. */
export async function pollCastUntil({ casting }, predicate) {
  const deadlineMs = Date.now() + 30_000;
  while (!predicate(casting.store.getState().cast)) {
    if (Date.now() > deadlineMs)
      throw new Error(`Cast did not match: cast=${JSON.stringify(casting.store.getState().cast)}`);
    await casting.refreshStatus();
    await new Promise((resolve) => setTimeout(resolve, 5));
  }
  return casting.store.getState().cast;
}

export const isPlaying = (cast) => cast?.status.state === 'playing';

/** Resolves to the stored `{ positionSec, seen }` of a file, or undefined. */
export async function readProgress({ database }, fileId) {
  const state = await findPlaybackState(database, fileId);
  return state ? { positionSec: state.positionSec, seen: state.seen } : undefined;
}
