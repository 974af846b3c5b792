import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createRecordingTransport } from '../../backend/devices';

/** Like a keychain, it outlives the process, lies outside the app's storage and replaces an item atomically. */
function createPersistentSecureStore(filePath) {
  const loadItems = () => (existsSync(filePath) ? JSON.parse(readFileSync(filePath, 'utf8')) : {});
  async function setItem(key, value) {
    writeFileSync(`${filePath}.next`, JSON.stringify({ ...loadItems(), [key]: value }));
    renameSync(`${filePath}.next`, filePath);
  }
  return { setItem, getItem: async (key) => loadItems()[key] ?? null, removeItem: (key) => setItem(key) };
}

/** Returns the overrides for `createTestAdapters` by which two processes, one after the other, are one device. */
export function createDeviceAdapters({ rootDirectory, secureStorePath, apiUrl }) {
  const deviceDescription = { name: 'Phone', formFactor: 'phone' };
  return {
    rootDirectory,
    secureStore: createPersistentSecureStore(secureStorePath),
    apiUrl,
    apiTransport: createRecordingTransport(),
    deviceDescription,
    describeThisDevice: () => deviceDescription,
  };
}
