import { createStore } from 'zustand/vanilla';

import { createServices } from '../src/services/createServices';
import { createCoreDevAdapters } from './createCoreDevAdapters';
import { createDevControls } from './createDevControls';
import { DEV_ADAPTER_FACTORIES } from './featureDevAdapters';
import { removeFakeProviders } from './removeFakeProviders';
import { importSampleLibrary } from './sample/importSampleLibrary';

/**
 * The device that the dev entry runs on.
 * @typedef {object} DevHost
 * @property {() => Promise<object>} createAdapters
 * @property {() => Promise<void>} eraseStorage
 * @property {() => () => void} [takeSnapshot] Returns a function that restores the storage.
 * @property {() => Promise<void>} [flush] Makes every write durable.
 */

const waitForFrame = () => new Promise((resolve) => requestAnimationFrame(resolve));

/**
 * Runs the app's services on the host's adapters and the fakes, and reinstalls them on request.
 * `store` holds the running instance, `{ id, services, controls }`, or null while there is none.
 * @param {{ hostPromise: Promise<DevHost>, isBrowser: boolean }} options
 */
export function createDevSession({ hostPromise, isBrowser }) {
  const store = createStore(() => ({ instance: null }));
  let instanceCount = 0;
  let restoreSampleLibrary;
  let hasFakeProviders = true;

  async function createInstance() {
    const host = await hostPromise;
    const controls = createDevControls();
    let adapters = await host.createAdapters();
    for (const createAdapters of [createCoreDevAdapters, ...DEV_ADAPTER_FACTORIES]) {
      adapters = { ...adapters, ...(await createAdapters({ adapters, controls, isBrowser })) };
    }
    if (!hasFakeProviders) adapters = removeFakeProviders(adapters);
    instanceCount += 1;
    return { id: instanceCount, services: createServices(adapters), controls, adapters };
  }

  async function stopInstance() {
    const { instance } = store.getState();
    store.setState({ instance: null });
    // The screens unmount first, since they may still write.
    await waitForFrame();
    await instance?.services.stop();
  }

  async function writeLibrary(library) {
    const { services, adapters } = await createInstance();
    await services.openLibrary();
    await services.settings.update({ hasOnboarded: library === 'sample' || library === 'empty' });
    if (library === 'sample') await importSampleLibrary(services, adapters.fileSystem);
    await services.stop();
  }

  /**
   * Erases the storage and starts with the library `sample`, `empty`, `fresh` (not onboarded) or `release` (fresh,
   * and without the fake providers until the next install or reload).
   */
  async function install(library) {
    const host = await hostPromise;
    await stopInstance();
    await host.eraseStorage();
    hasFakeProviders = library !== 'release';
    if (library === 'sample' && restoreSampleLibrary) {
      restoreSampleLibrary();
    } else {
      await writeLibrary(library);
      if (library === 'sample') restoreSampleLibrary = host.takeSnapshot?.();
    }
    store.setState({ instance: await createInstance() });
  }

  /** Starts on the existing storage, or on the sample library if there is none. */
  async function launch() {
    const host = await hostPromise;
    await stopInstance();
    const { databaseStorage } = await host.createAdapters();
    if (await databaseStorage.exists()) store.setState({ instance: await createInstance() });
    else await install('sample');
  }

  return { store, install, launch, flush: async () => (await hostPromise).flush?.() };
}
