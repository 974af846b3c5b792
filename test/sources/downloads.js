import { createDeviceWithServer, findTitleDetail } from './addWebDavSource';

export const MOVIE = 'Low Tide (2021)/Low Tide (2021).mp4';

/** Resolves to a device with a scanned server, and the `titleId` and `fileId` of its movie. */
export async function createDevice(files = [MOVIE], serverOptions) {
  const device = await createDeviceWithServer(files, serverOptions);
  const { id, resume } = await findTitleDetail(device.services, 'Low Tide');
  return { ...device, titleId: id, fileId: resume.fileId };
}

/** Queues the file and waits for the queue. */
export async function downloadFile({ downloads }, fileId) {
  await downloads.queueFiles([fileId]);
  await downloads.processQueue();
}

/** Resolves to the first download. */
export async function getDownload({ downloads }) {
  return (await downloads.listDownloads())[0];
}

/** Resolves to the bytes of a finished download. */
export async function readCopy(services, fileId) {
  const { downloadPath } = await services.library.getFileInfo(fileId);
  return Buffer.from(await services.adapters.fileSystem.readFile(downloadPath));
}

/** A transfer is told from the one-byte request that precedes it. */
export const isTransfer = ({ method, headers }) => method === 'GET' && headers.range !== 'bytes=0-0';

/** Leaves the next transfer unanswered, and resolves once it has arrived. */
export function holdNextTransfer(server, matches = isTransfer) {
  return new Promise((resolve) => {
    server.interceptRequest = (request) => {
      if (!matches(request)) return false;
      server.interceptRequest = null;
      resolve();
      return true;
    };
  });
}
