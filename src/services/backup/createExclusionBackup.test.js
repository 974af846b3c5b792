import { pathToFileURL } from 'node:url';
import { createTestServices } from '../../../test/createTestServices';
import { exportBackupText, restoreBackupText } from '../../../test/factories/backup';
import { addSource } from '../../../test/factories/library';
import { createTestSource, listTitleNames } from '../../../test/scan/createTestSource';
import {
  addWebDavSource,
  createDeviceWithServer,
  findTitleDetail,
} from '../../../test/sources/addWebDavSource';

const PATHS = ['Deleted (2000).mp4', 'Kept (2001).mp4'];

async function deleteAndBackUp(services) {
  await services.library.deleteTitles([(await findTitleDetail(services, 'Deleted')).id]);
  return exportBackupText(services);
}

/** Resolves to a backup, and to a fresh install that has already scanned the same directory. */
async function createDirectoryBackup(changedFiles = {}) {
  const original = await createTestSource(Object.fromEntries(PATHS.map((path) => [path, null])));
  await original.scan();
  const backupText = await deleteAndBackUp(original.services);
  original.writeFiles(changedFiles);
  const services = await createTestServices();
  const config = { rootUri: pathToFileURL(original.directory).href };
  await addSource(services, { type: 'deviceDirectory', category: 'device', config });
  await services.scanner.scanAllSources();
  return { services, backupText };
}

async function listNamesAfterRestore({ services, backupText }) {
  await restoreBackupText(services, backupText);
  await services.scanner.scanAllSources();
  return listTitleNames(services);
}

it('keeps out what was deleted from a directory on the device', async () => {
  expect(await listNamesAfterRestore(await createDirectoryBackup())).toEqual(['Kept']);
});

it('keeps a different video that now lies at the same path', async () => {
  const backup = await createDirectoryBackup({ 'Deleted (2000).mp4': null });
  expect(await listNamesAfterRestore(backup)).toEqual(['Deleted', 'Kept']);
});

it('keeps out what was deleted from a server that is already a source', async () => {
  const original = await createDeviceWithServer(PATHS);
  const services = await createTestServices();
  await addWebDavSource(services, original.server);
  const backupText = await deleteAndBackUp(original.services);
  expect(await listNamesAfterRestore({ services, backupText })).toEqual(['Kept']);
});
