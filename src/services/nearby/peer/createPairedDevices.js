import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { createStore } from 'zustand/vanilla';

import { MAX_DEVICE_NAME_LENGTH } from '../../../domain/nearby/pairingLink';
import * as nearbyRepository from '../../database/repositories/nearbyRepository';
import { createToken } from '../../localServer/createToken';

const OWN_ID_ITEM = 'nearby.deviceId';
/** A backup that is restored on another device must not make two devices with one identity. */
const ITEM_OPTIONS = { isDeviceOnly: true };

const getKeyItem = (deviceId) => `nearby.key.${deviceId}`;

/** This device's identity, the devices that it is paired with, and what they may do. */
export function createPairedDevices({ database, secureStore, crypto, clock, describeThisDevice }) {
  const store = createStore(() => ({ devices: [], isSharingLibrary: false, acceptsCasts: true }));
  const keysByDeviceId = new Map();
  let ownId = null;

  async function loadOwnId() {
    const storedId = await secureStore.getItem(OWN_ID_ITEM);
    ownId = storedId ?? createToken(crypto);
    if (!storedId) await secureStore.setItem(OWN_ID_ITEM, ownId, ITEM_OPTIONS);
  }

  async function refreshDevices() {
    const devices = await nearbyRepository.listPairedDevices(database);
    store.setState({ devices: devices.filter(({ id }) => keysByDeviceId.has(id)) });
  }

  async function load() {
    await loadOwnId();
    keysByDeviceId.clear();
    for (const { id } of await nearbyRepository.listPairedDevices(database)) {
      const key = await secureStore.getItem(getKeyItem(id));
      if (key) keysByDeviceId.set(id, hexToBytes(key));
    }
    store.setState(await nearbyRepository.getNearbyPermissions(database));
    await refreshDevices();
  }

  return {
    store,
    load,
    getKey: (deviceId) => keysByDeviceId.get(deviceId),

    getOwnIdentity() {
      const { name, formFactor } = describeThisDevice();
      // Half of a surrogate pair cannot be encoded in the pairing link.
      return {
        id: ownId,
        name: name.slice(0, MAX_DEVICE_NAME_LENGTH).replace(/[\uD800-\uDBFF]$/, ''),
        formFactor,
      };
    },

    async addDevice(identity, key) {
      await secureStore.setItem(getKeyItem(identity.id), bytesToHex(key), ITEM_OPTIONS);
      await nearbyRepository.upsertPairedDevice(database, { ...identity, pairedAt: clock.now() });
      keysByDeviceId.set(identity.id, key);
      await refreshDevices();
    },

    /** The device loses access at once, in the middle of a stream too. */
    async removeDevice(deviceId) {
      keysByDeviceId.delete(deviceId);
      await nearbyRepository.deletePairedDevice(database, deviceId);
      await secureStore.removeItem(getKeyItem(deviceId));
      await refreshDevices();
    },

    /** @param {{ isSharingLibrary?: boolean, acceptsCasts?: boolean }} patch */
    async updatePermissions(patch) {
      await nearbyRepository.updateNearbyPermissions(database, patch);
      store.setState(patch);
    },
  };
}
