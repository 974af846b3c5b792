import { createPickedFile } from '../../../test/factories/library';
import { createImageBytes, createTestSource, getOnlyTitle } from '../../../test/scan/createTestSource';

const FILES = {
  'Low Tide (2021)/Low Tide (2021).mp4': null,
  'Low Tide (2021)/fanart.jpg': createImageBytes('backdrop'),
  'Show/poster.jpg': createImageBytes('poster'),
  'Show/Show S01E01.mp4': null,
  'Show/Show S01E01-thumb.jpg': createImageBytes('still'),
};

/** Resolves to a device with five images: a poster, a backdrop, a still, a frame and a picked poster. */
async function createDevice() {
  const { services, scan } = await createTestSource(FILES);
  await scan();
  const { id: titleId, resume } = await getOnlyTitle(services);
  services.filePicker.pickedFiles = [createPickedFile('poster.png', 'poster bytes')];
  await services.fixMatch.pickPoster(titleId);
  const framePath = `artwork/${resume.fileId}.jpg`;
  await services.adapters.fileSystem.writeFile(framePath, createImageBytes('frame'));
  await services.catalog.updateFile(resume.fileId, { framePath });
  return { services, titleId };
}

async function countImagesAfterSweep({ artworkSweeper, adapters: { fileSystem } }) {
  await artworkSweeper.sweep();
  return [...(await fileSystem.listNames('artwork')), ...(await fileSystem.listNames('posters'))].length;
}

it('keeps every image that is in use', async () => {
  const { services } = await createDevice();
  expect(await countImagesAfterSweep(services)).toBe(5);
});

it('removes all images after a reset of the database', async () => {
  const { services } = await createDevice();
  await services.resetLibrary();
  expect(await countImagesAfterSweep(services)).toBe(0);
});

it('keeps an image that a queued lookup may be about to record', async () => {
  const { services, titleId } = await createDevice();
  await services.database.run("INSERT INTO metadata_lookups (title_id, origin) VALUES (?, 'local')", [
    titleId,
  ]);
  await services.adapters.fileSystem.writeFile(
    `artwork/${titleId}-poster-9-9-9.jpg`,
    createImageBytes('next'),
  );
  expect(await countImagesAfterSweep(services)).toBe(6);
});
