import { addCleanup } from '../cleanup';
import { createTestServices } from '../createTestServices';
import { createUploadClient } from './createUploadClient';

/** Turns Wi-Fi upload on, on loopback, and resolves to its address and code. */
export async function turnOnUpload({ wifiUpload, localServer }) {
  await wifiUpload.turnOn();
  return { origin: localServer.store.getState().origin, code: wifiUpload.codeStore.getState().code };
}

/** Resolves to the first upload that satisfies `predicate`, now or after a change. */
export function waitForUpload({ wifiUpload: { uploadStore } }, predicate) {
  return new Promise((resolve) => {
    const unsubscribe = uploadStore.subscribe(checkUploads);
    checkUploads(uploadStore.getState());

    function checkUploads({ uploads }) {
      const upload = uploads.find(predicate);
      if (!upload) return;
      unsubscribe();
      resolve(upload);
    }
  });
}

/** Turns Wi-Fi upload on for `services`, or for a new device, and signs a client in. */
export async function startUploadServer(existingServices) {
  const services = existingServices ?? (await createTestServices());
  const address = await turnOnUpload(services);
  const client = await createUploadClient(address);
  addCleanup(client.close);

  /** Sends a whole file, and resolves to its upload once the import has ended. */
  async function uploadFile(path, bytes) {
    const { upload } = await client.sendBytes(path, bytes);
    return waitForUpload(
      services,
      ({ id, status }) => id === upload.id && ['added', 'failed'].includes(status),
    );
  }

  return { ...address, services, client, uploadFile };
}
