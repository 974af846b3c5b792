import { randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import fs from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { createDeviceDirectoryProvider } from '../../src/services/scan/createDeviceDirectoryProvider';

const IMAGE_SIGNATURES = ['\xff\xd8\xff', '\x89PNG', 'RIFF'];

/**
 * Real directories. The picker returns `pickedDirectory`, or with a `sharedDirectory` there is no picker, as on iOS.
 *
 * @returns {import('../../src/services/scan/scanAdapters').DeviceDirectories & { pickedDirectory: ?string }}
 */
export function createNodeDeviceDirectories({ sharedDirectory = null } = {}) {
  const getUri = (rootUri, path) =>
    `${rootUri ?? pathToFileURL(sharedDirectory)}/${path.split('/').map(encodeURIComponent).join('/')}`;

  async function pickDirectory() {
    const { pickedDirectory } = deviceDirectories;
    return pickedDirectory && { uri: pathToFileURL(pickedDirectory).href, name: basename(pickedDirectory) };
  }

  const deviceDirectories = {
    pickedDirectory: null,
    sharedDirectoryName: sharedDirectory && 'Kinora folder in Files',
    pickDirectory: sharedDirectory ? null : pickDirectory,
    getUri,

    async listEntries(rootUri, path) {
      const directory = fileURLToPath(getUri(rootUri, path));
      const names = await fs
        .readdir(directory)
        .catch((error) => (error.code === 'ENOENT' ? null : Promise.reject(error)));
      if (!names) return null;
      return names.map((name) => {
        const stats = statSync(`${directory}/${name}`);
        return {
          name,
          isDirectory: stats.isDirectory(),
          sizeBytes: stats.size,
          modifiedAt: Math.floor(stats.mtimeMs),
        };
      });
    },
  };
  return deviceDirectories;
}

/** Node has no image decoder: this one checks the signature and copies the bytes. */
function createImageScaler(fileSystem) {
  return {
    async scaleImage(uri) {
      const bytes = await fs.readFile(fileURLToPath(uri));
      if (!IMAGE_SIGNATURES.some((signature) => bytes.toString('latin1', 0, 4).startsWith(signature)))
        return null;
      const path = `cache/${randomUUID()}.jpg`;
      await fileSystem.writeFile(path, bytes);
      return fileSystem.getUri(path);
    },
  };
}

/** The adapters of scans and local metadata. Node has no video decoder, so by default no frame is extracted. */
export function createScanTestAdapters({
  fileSystem,
  sourceProviders,
  deviceDirectories = createNodeDeviceDirectories(),
}) {
  return {
    deviceDirectories,
    sourceProviders: [...sourceProviders, createDeviceDirectoryProvider({ deviceDirectories, fileSystem })],
    imageScaler: createImageScaler(fileSystem),
    frameExtractor: { extractFrame: async () => null },
  };
}
