import { createDeviceDirectoryProvider } from '../../src/services/scan/createDeviceDirectoryProvider';
import { browserFrameExtractor, browserImageScaler } from './browserImages';
import { createBrowserDeviceDirectories } from './createBrowserDeviceDirectories';

/** In a browser, stand-ins for the directory picker and the image and video decoders. */
export function createScanDevAdapters({ adapters, isBrowser }) {
  if (!isBrowser) return {};
  const deviceDirectories = createBrowserDeviceDirectories(adapters);
  return {
    deviceDirectories,
    sourceProviders: [
      ...adapters.sourceProviders,
      createDeviceDirectoryProvider({ ...adapters, deviceDirectories }),
    ],
    frameExtractor: browserFrameExtractor,
    imageScaler: browserImageScaler,
  };
}
