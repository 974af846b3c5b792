import { AppError } from '../../domain/AppError';

export const DEVICE_DIRECTORY_TYPE = 'deviceDirectory';

const rejectAsNotFound = (path) => (cause) => {
  throw new AppError('notFound', `File is absent or inaccessible: path=${path}`, { cause });
};

/**
 * A directory on the device, whose videos play in place.
 *
 * @param {{ deviceDirectories: import('./scanAdapters').DeviceDirectories, fileSystem: object }} adapters
 * @returns {import('../sources/SourceProvider').SourceProvider & { canPickDirectory: boolean }}
 */
export function createDeviceDirectoryProvider({ deviceDirectories, fileSystem }) {
  const getUri = ({ config }, path) => deviceDirectories.getUri(config.rootUri, path);

  return {
    type: DEVICE_DIRECTORY_TYPE,
    displayName: 'Folder on this device',
    category: 'device',
    canPickDirectory: Boolean(deviceDirectories.pickDirectory),

    async authorizeSource() {
      if (!deviceDirectories.pickDirectory) {
        return { label: deviceDirectories.sharedDirectoryName, config: { rootUri: null }, credentials: null };
      }
      const directory = await deviceDirectories.pickDirectory();
      return directory && { label: directory.name, config: { rootUri: directory.uri }, credentials: null };
    },

    async listDirectory({ config }, path) {
      const entries = await deviceDirectories.listEntries(config.rootUri, path);
      if (!entries) throw new AppError('notFound', `Directory is absent or inaccessible: path=${path}`);
      return { entries, nextCursor: null };
    },

    async readBytes(connection, path, offset, length) {
      const reader = await fileSystem.openReader(getUri(connection, path)).catch(rejectAsNotFound(path));
      try {
        return await reader.readBytes(offset, length);
      } finally {
        await reader.close();
      }
    },

    async getStreamUrl(connection, path) {
      const url = getUri(connection, path);
      await fileSystem.getUriSize(url).catch(rejectAsNotFound(path));
      return { url, headers: {}, credentials: null };
    },
  };
}
