import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createTestServices } from '../../../test/createTestServices';
import { createPickedFile, createVideoBytes, importVideo } from '../../../test/factories/library';

const listNames = async (services, kind = 'movie') =>
  (await services.library.listTitles({ kind, sort: 'name' })).map(({ name }) => name);

async function listStoredNames({ adapters: { fileSystem } }) {
  return [...(await fileSystem.listNames('media')), ...(await fileSystem.listNames('partial/imports'))];
}

async function importOne(services, file) {
  return services.importer.importFiles([file]);
}

describe('importFiles', () => {
  it.each(['mp4', 'mov', 'mkv', 'avi', 'webm'])('imports a real %s file', async (extension) => {
    const services = await createTestServices();
    const { fileId } = await importVideo(
      services,
      `Low Tide (2021).${extension}`,
      createVideoBytes('', `clip.${extension}`),
    );
    expect(await services.library.getFileInfo(fileId)).toMatchObject({
      container: extension,
      durationSec: 2,
    });
  });

  it('leaves the original as it was', async () => {
    const services = await createTestServices();
    const file = createPickedFile('Low Tide (2021).mp4', createVideoBytes('a'));
    await importOne(services, file);
    expect(new Uint8Array(readFileSync(fileURLToPath(file.uri)))).toEqual(createVideoBytes('a'));
  });

  it('gives the same content the same id on two devices, under any name', async () => {
    const first = await importVideo(await createTestServices(), 'Low Tide (2021).mp4', createVideoBytes('a'));
    const second = await importVideo(await createTestServices(), 'renamed.mp4', createVideoBytes('a'));
    expect(second.fileId).toBe(first.fileId);
  });

  it('keeps one item and one copy when a file is imported twice', async () => {
    const services = await createTestServices();
    await importVideo(services, 'clip.mp4', createVideoBytes('a'));
    await importVideo(services, 'clip.mp4', createVideoBytes('a'));
    expect([await listNames(services), (await listStoredNames(services)).length]).toEqual([['clip'], 2]);
  });

  it('names each file that failed and why, and imports the rest', async () => {
    const services = await createTestServices();
    const { imported, failed } = await services.importer.importFiles([
      createPickedFile('notes.rmvb'),
      createPickedFile('Empty.mp4', ''),
      createPickedFile('Low Tide (2021).mp4'),
      createPickedFile('._Low Tide (2021).mp4'),
    ]);
    expect([
      imported.map(({ titleName }) => titleName),
      failed.map(({ path, code }) => [path, code]),
    ]).toEqual([
      ['Low Tide'],
      [
        ['Empty.mp4', 'damagedMedia'],
        ['notes.rmvb', 'unsupportedType'],
        ['._Low Tide (2021).mp4', 'systemFile'],
      ],
    ]);
  });

  it('leaves no file behind when a video is damaged', async () => {
    const services = await createTestServices();
    await importOne(services, createPickedFile('Cut.mp4', createVideoBytes().subarray(0, 40)));
    expect(await listStoredNames(services)).toEqual([]);
  });

  it('refuses a file that does not fit, before it copies', async () => {
    const services = await createTestServices();
    const { fileSystem } = services.adapters;
    jest.spyOn(fileSystem, 'getFreeBytes').mockResolvedValue(100);
    const copyFromUri = jest.spyOn(fileSystem, 'copyFromUri');
    const { failed } = await importOne(services, createPickedFile('Low Tide.mp4'));
    expect([failed[0].code, copyFromUri.mock.calls]).toEqual(['insufficientSpace', []]);
  });

  it('leaves no item and no file when the disk fills as the item is stored', async () => {
    const services = await createTestServices();
    jest.spyOn(services.catalog, 'addFiles').mockRejectedValue(new Error('database or disk is full'));
    const { failed } = await importOne(services, createPickedFile('Low Tide.mp4'));
    expect([failed[0].code, await listStoredNames(services)]).toEqual(['insufficientSpace', []]);
  });

  it('stops at cancel and keeps the files that were finished', async () => {
    const services = await createTestServices();
    const controller = new AbortController();
    const { isCancelled } = await services.importer.importFiles(
      [createPickedFile('First (2020).mp4'), createPickedFile('Second (2020).mp4')],
      { signal: controller.signal, onProgress: ({ fileIndex }) => fileIndex === 1 && controller.abort() },
    );
    expect([isCancelled, await listNames(services)]).toEqual([true, ['First']]);
  });

  it('offers a subtitle that was imported before its video', async () => {
    const services = await createTestServices();
    await importOne(services, createPickedFile('Show/Season 1/02.en.srt', 'cue'));
    const { fileId } = await importVideo(services, 'Show/Season 1/02.mp4');
    expect(await services.mediaAccess.listSubtitleFiles(fileId)).toMatchObject([{ name: '02.en.srt' }]);
  });

  it('ties a subtitle of any name to the one video that it was picked with', async () => {
    const services = await createTestServices();
    const { imported } = await services.importer.importFiles([
      createPickedFile('English.srt', 'cue'),
      createPickedFile('Low Tide.mp4'),
    ]);
    expect(await services.mediaAccess.listSubtitleFiles(imported[0].fileId)).toMatchObject([
      { name: 'Low Tide.English.srt' },
    ]);
  });
});

describe('pickAndImport', () => {
  it('reports a denied permission', async () => {
    const services = await createTestServices();
    jest.spyOn(services.filePicker, 'pickVideosFromPhotos').mockRejectedValue({ code: 'permissionDenied' });
    await services.importer.pickAndImport('photos');
    expect(services.importer.store.getState().result.errorCode).toBe('permissionDenied');
  });
});
