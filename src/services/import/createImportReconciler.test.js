import { createTestServices, restartServices } from '../../../test/createTestServices';
import { createVideoBytes, importVideo } from '../../../test/factories/library';
import { listTitleNames } from '../../../test/scan/createTestSource';

it('removes the partial copy of an interrupted import', async () => {
  const services = await createTestServices();
  await services.adapters.fileSystem.writeFile('partial/imports/interrupted', createVideoBytes());
  await (await restartServices(services)).importer.reconcile();
  expect(await services.adapters.fileSystem.listNames('partial/imports')).toEqual([]);
});

it('hides an imported video whose copy was not restored with the phone', async () => {
  const services = await createTestServices();
  await importVideo(services, 'Low Tide (2021).mp4');
  await services.adapters.fileSystem.remove('media');
  await services.importer.reconcile();
  expect(await listTitleNames(services)).toEqual([]);
});

describe('after a reset of the database', () => {
  it('brings imported videos back', async () => {
    const services = await createTestServices();
    await importVideo(services, 'Tin Harbor/Season 1/02.mp4');
    await services.resetLibrary();
    await services.importer.reconcile();
    expect(await listTitleNames(services, 'series')).toEqual(['Tin Harbor']);
  });

  it('lists a copy that has become damaged', async () => {
    const services = await createTestServices();
    const { fileId } = await importVideo(services, 'Low Tide (2021).mp4');
    await services.adapters.fileSystem.writeFile(`media/${fileId}.mp4`, createVideoBytes().subarray(0, 40));
    await services.resetLibrary();
    await services.importer.reconcile();
    expect(await listTitleNames(services)).toEqual(['Low Tide']);
  });

  it('continues past a copy that cannot be read, and takes that one at the next launch', async () => {
    const services = await createTestServices();
    await importVideo(services, 'Low Tide (2021).mp4');
    await importVideo(services, 'Salt Road (2011).mp4');
    await services.resetLibrary();
    jest.spyOn(services.adapters.fileSystem, 'openReader').mockRejectedValueOnce(new Error('EIO'));
    await expect(services.importer.reconcile()).rejects.toThrow('EIO');
    expect(await listTitleNames(services)).toHaveLength(1);
    await services.importer.reconcile();
    expect(await listTitleNames(services)).toEqual(['Low Tide', 'Salt Road']);
  });

  it('keeps a video whose earlier deletion failed', async () => {
    const services = await createTestServices();
    const { titleId } = await importVideo(services, 'Low Tide (2021).mp4');
    jest.spyOn(services.titleSummaries, 'refreshCatalog').mockRejectedValueOnce(new Error('disk is full'));
    await expect(services.library.deleteTitles([titleId])).rejects.toThrow('disk is full');
    await services.importer.reconcile();
    await services.resetLibrary();
    await services.importer.reconcile();
    expect(await listTitleNames(services)).toEqual(['Low Tide']);
  });
});

it('finishes the reconciliation of a launch before it stops', async () => {
  const services = await createTestServices();
  await importVideo(services, 'Low Tide (2021).mp4');
  await services.resetLibrary();
  services.importer.start();
  expect(await listTitleNames(await restartServices(services))).toEqual(['Low Tide']);
});
