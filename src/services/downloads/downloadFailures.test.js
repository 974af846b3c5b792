import { createDevice, downloadFile, getDownload, isTransfer } from '../../../test/sources/downloads';

const DISK_FULL_ERROR = new Error('database or disk is full');

/** Resolves to a device whose download was transferred, but could not be recorded. */
async function createUnrecordedDownload() {
  const device = await createDevice();
  jest.spyOn(device.services.titleSummaries, 'refreshCatalog').mockRejectedValueOnce(DISK_FULL_ERROR);
  await downloadFile(device.services, device.fileId);
  return device;
}

it('names a full disk as the cause of a failed write', async () => {
  const { services } = await createUnrecordedDownload();
  expect(await getDownload(services)).toMatchObject({ state: 'failed', errorCode: 'insufficientSpace' });
});

it('does not transfer a copy again that was finished but not recorded', async () => {
  const { services, server } = await createUnrecordedDownload();
  server.requests.length = 0;
  await services.downloads.refreshQueue();
  expect([(await getDownload(services)).state, server.requests.filter(isTransfer)]).toEqual(['done', []]);
});

it('pauses a finished download whose copy is gone, and plays from the source', async () => {
  const { services, fileId } = await createDevice();
  await downloadFile(services, fileId);
  await services.adapters.fileSystem.remove('downloads');
  await services.downloads.refreshQueue();
  const { isRemote } = await services.mediaAccess.resolveStream(fileId);
  expect([(await getDownload(services)).state, isRemote]).toEqual(['paused', true]);
});
