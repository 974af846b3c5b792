import { webCryptoAesGcm } from '../../dev/nearby/webCryptoAesGcm';
import { createMemoryMdns } from './createMemoryMdns';

/** Returns a `udp` adapter that sends nothing. Each of `replies` answers every datagram, from loopback. */
export function createMemoryUdp(replies = []) {
  return {
    openSocket: async (onMessage) => ({
      send: async () => replies.forEach((reply) => onMessage(reply, '127.0.0.1')),
      close() {},
    }),
  };
}

/** Returns lock screen controls that keep what is shown in `content`, and whose `pressButton` acts. */
export function createMemoryLockScreenControls({ keepsAppRunning = false } = {}) {
  const listeners = new Set();
  const controls = {
    keepsAppRunning,
    content: null,
    showCount: 0,
    async show(content) {
      controls.content = content;
      controls.showCount += 1;
    },
    async hide() {
      controls.content = null;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    pressButton: (action) => Promise.all([...listeners].map((listener) => listener(action))),
  };
  return controls;
}

/** Node's `fetch`, for loopback only. */
export function fetchLoopback(url, options) {
  if (new URL(url).hostname !== '127.0.0.1') throw new Error(`Only loopback may be requested: url=${url}`);
  return fetch(url, options);
}

/** @returns {import('../../src/services/nearby/nearbyAdapters').NearbyAdapters} */
export function createNearbyTestAdapters() {
  return {
    describeThisDevice: () => ({ name: 'Test phone', formFactor: 'phone' }),
    lanFetch: fetchLoopback,
    aesGcm: webCryptoAesGcm,
    mdns: createMemoryMdns(),
    udp: createMemoryUdp(),
    lockScreenControls: createMemoryLockScreenControls(),
    AirPlayPicker: null,
    extraNearbyTransports: [],
  };
}
