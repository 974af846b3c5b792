import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { isUnfinished } from '../../domain/upload/uploadProgress';
import { runInBackground } from '../backgroundTasks';
import { createCodeGuard } from '../localServer/createCodeGuard';
import { createPartialFiles } from './createPartialFiles';
import { createUploadImporter } from './createUploadImporter';
import { createUploadList } from './createUploadList';
import { createUploadReceiver } from './createUploadReceiver';
import { createUploadRoutes } from './createUploadRoutes';
import { keepAwakeWhileReceiving } from './keepAwakeWhileReceiving';

/**
 * Receives files from browsers on the same Wi-Fi while it is turned on.
 *
 * `store` is `{ status: 'off' | 'starting' | 'on', errorCode }`, where `errorCode` says why the last
 * `turnOn()` failed: `localNetworkDenied`, `wifiOff` or `listenFailed`. `codeStore` is `{ code, isLocked }`
 * and `uploadStore` is `{ uploads }`. The address is in `localServer.store`.
 */
export function createWifiUploadService(context) {
  const { localServer, localNetworkPermission, fileSystem, appState } = context;
  const store = createStore(() => ({ status: 'off', errorCode: null }));
  const enqueue = pLimit(1);
  const guard = createCodeGuard(context);
  const uploads = createUploadList(context);
  const partialFiles = createPartialFiles(fileSystem);
  const uploadImporter = createUploadImporter({ ...context, uploads, partialFiles });
  const receiver = createUploadReceiver({
    ...context,
    uploads,
    partialFiles,
    onComplete: uploadImporter.importUpload,
  });
  let session = null;
  let restoration = null;
  let unsubscribeFromAppState = null;

  async function cleanUpPartialFiles() {
    restoration ??= receiver.restoreUploads();
    await restoration;
    await receiver.removeAbandonedUploads();
  }

  async function openSession() {
    if (session) return;
    store.setState({ status: 'starting', errorCode: null });
    try {
      await cleanUpPartialFiles();
      if ((await localNetworkPermission.check()) === 'denied') {
        store.setState({ status: 'off', errorCode: 'localNetworkDenied' });
        return;
      }
      guard.reset();
      const mount = await localServer.mount(
        createUploadRoutes({ ...context, guard, receiver, uploads, partialFiles }),
      );
      session = {
        mount,
        unsubscribers: [keepAwakeWhileReceiving({ ...context, uploads }), uploadImporter.watchMatches()],
      };
      store.setState({ status: 'on' });
    } catch (error) {
      store.setState({ status: 'off', errorCode: error.code === 'wifiOff' ? 'wifiOff' : 'listenFailed' });
    }
  }

  async function closeSession() {
    if (!session) return;
    const { mount, unsubscribers } = session;
    session = null;
    store.setState({ status: 'off', errorCode: null });
    await mount.unmount();
    await receiver.pauseUploads();
    await uploadImporter.waitUntilIdle();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    uploads
      .getAll()
      .filter((upload) => !isUnfinished(upload))
      .forEach(({ id }) => uploads.remove(id));
  }

  return {
    store,
    codeStore: guard.store,
    uploadStore: uploads.store,
    renewCode: guard.renewCode,
    cancelUpload: receiver.cancelUpload,
    getFreeBytes: partialFiles.getFreeBytes,

    /** Starts receiving, with a new code. A failure is reported through `store`. */
    turnOn: () => enqueue(openSession),
    /** Stops receiving and signs every browser out. Unfinished uploads stay, paused. */
    turnOff: () => enqueue(closeSession),

    start() {
      unsubscribeFromAppState = appState.subscribe(
        (isForeground) => isForeground && runInBackground(enqueue(cleanUpPartialFiles)),
      );
      return enqueue(cleanUpPartialFiles);
    },

    stop() {
      unsubscribeFromAppState?.();
      return enqueue(closeSession);
    },
  };
}
