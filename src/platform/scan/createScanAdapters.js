import { createDeviceDirectoryProvider } from '../../services/scan/createDeviceDirectoryProvider';
import { createDeviceDirectories } from './createDeviceDirectories';
import { createFrameExtractor } from './createFrameExtractor';
import { createImageScaler } from './createImageScaler';

/** The phone's adapters for scans and local metadata. */
export function createScanAdapters({ fileSystem, sourceProviders }) {
  const deviceDirectories = createDeviceDirectories();
  return {
    deviceDirectories,
    sourceProviders: [...sourceProviders, createDeviceDirectoryProvider({ deviceDirectories, fileSystem })],
    frameExtractor: createFrameExtractor(),
    imageScaler: createImageScaler(),
  };
}
