import { cpSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { addCleanup } from '../../../test/cleanup';
import { createTemporaryDirectory } from '../../../test/createTemporaryDirectory';
import { createTestAdapters, createTestServices } from '../../../test/createTestServices';
import { addVideo, importVideo } from '../../../test/factories/library';
import { createDevice, downloadFile } from '../../../test/sources/downloads';
import { createServices } from '../createServices';
import { createBackupExclusion } from './createBackupExclusion';

function listExcludedDirectories(appState) {
  const excludeDirectories = jest.fn(async () => {});
  const backupExclusion = createBackupExclusion({ cloudBackup: { excludeDirectories }, appState });
  backupExclusion.start();
  backupExclusion.stop();
  return excludeDirectories.mock.calls[0][0];
}

function listBackedUpNames({ rootDirectory, appState }) {
  const excludedNames = listExcludedDirectories(appState);
  return readdirSync(rootDirectory).filter((name) => !excludedNames.includes(name));
}

/** Returns the unopened services of a new phone that has what a cloud backup of `services` would hold. */
async function restorePhone(services, { hasKeychain }) {
  await services.stop();
  const rootDirectory = createTemporaryDirectory();
  for (const name of listBackedUpNames(services.adapters)) {
    cpSync(join(services.adapters.rootDirectory, name), join(rootDirectory, name), { recursive: true });
  }
  const keychain = hasKeychain ? { secureStore: services.adapters.secureStore } : {};
  const adapters = createTestAdapters({ rootDirectory, ...keychain });
  const restoredServices = Object.assign(createServices(adapters), { adapters });
  addCleanup(restoredServices.stop);
  return restoredServices;
}

it('backs up the database and no imported or downloaded video', async () => {
  const { services, fileId } = await createDevice();
  await downloadFile(services, fileId);
  await importVideo(services, 'Salt Road (2020).mp4');
  expect(listBackedUpNames(services.adapters).filter((name) => name !== 'artwork')).toEqual(['database']);
});

describe('a database restored without its key', () => {
  let services;

  beforeEach(async () => {
    const oldServices = await createTestServices();
    await addVideo(oldServices, 'Low Tide (2021).mkv');
    services = await restorePhone(oldServices, { hasKeychain: false });
  });

  it('is refused with databaseKeyMissing', async () => {
    await expect(services.openLibrary()).rejects.toMatchObject({ code: 'databaseKeyMissing' });
  });

  it('is set aside for a working, empty library', async () => {
    await services.resetLibrary();
    await importVideo(services, 'Salt Road (2020).mp4');
    expect(await services.library.listTitles({ kind: 'movie' })).toMatchObject([{ name: 'Salt Road' }]);
    expect(readdirSync(services.adapters.rootDirectory)).toContainEqual(
      expect.stringMatching(/^database\.\d+$/),
    );
  });
});

describe('a database restored with its key', () => {
  it('hides imported videos, which the backup lacks', async () => {
    const oldServices = await createTestServices();
    await importVideo(oldServices, 'Salt Road (2020).mp4');
    const services = await restorePhone(oldServices, { hasKeychain: true });
    await services.openLibrary();
    await services.importer.reconcile();
    expect(await services.library.listTitles({ kind: 'movie' })).toEqual([]);
  });

  it('forgets downloads, which the backup lacks', async () => {
    const { services: oldServices, fileId } = await createDevice();
    await downloadFile(oldServices, fileId);
    const services = await restorePhone(oldServices, { hasKeychain: true });
    await services.openLibrary();
    await services.downloads.refreshQueue();
    expect(await services.library.getFileInfo(fileId)).toMatchObject({ downloadPath: null });
  });

  it('fills the new phone’s Spotlight', async () => {
    const { services: oldServices } = await createDevice();
    await oldServices.spotlightIndex.update();
    const services = await restorePhone(oldServices, { hasKeychain: true });
    await services.openLibrary();
    await services.spotlightIndex.update();
    expect(services.adapters.spotlight.listItems()).toHaveLength(1);
  });
});
