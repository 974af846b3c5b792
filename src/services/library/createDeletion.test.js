import { createTestServices } from '../../../test/createTestServices';
import {
  addSource,
  addVideo,
  createPickedFile,
  createVideoBytes,
  importVideo,
} from '../../../test/factories/library';

it("removes the app's copies of a title, with its subtitle and its extra", async () => {
  const services = await createTestServices();
  const paths = ['Low Tide (2021).mp4', 'Low Tide (2021).en.srt', 'Low Tide (2021)-trailer.mp4'];
  const { imported } = await services.importer.importFiles(paths.map((path) => createPickedFile(path)));
  await services.library.deleteTitles([imported[0].titleId]);
  expect(await services.adapters.fileSystem.listNames('media')).toEqual([]);
});

it('keeps the other episodes when one is deleted', async () => {
  const services = await createTestServices();
  const first = await addVideo(services, 'Show S01E01.mkv');
  await addVideo(services, 'Show S01E02.mkv');
  await services.library.deleteFiles([first.fileId]);
  expect((await services.library.getTitleDetail(first.titleId)).seasons).toMatchObject([
    { episodes: [{ episodeNumber: 2 }] },
  ]);
});

it('keeps the progress for when the file is imported again', async () => {
  const services = await createTestServices();
  const { fileId, titleId } = await importVideo(services, 'Low Tide (2021).mp4', createVideoBytes('a'));
  await services.viewing.saveProgress({ fileId, positionSec: 720, durationSec: 6000 });
  await services.library.deleteTitles([titleId]);
  await importVideo(services, 'Low Tide (2021).mp4', createVideoBytes('a'));
  expect((await services.library.getPlayable(fileId)).startSec).toBe(720);
});

it('does not bring a deleted file of a source back under a new name', async () => {
  const services = await createTestServices();
  const sourceId = await addSource(services);
  const { fileId, titleId } = await addVideo(services, 'Low Tide (2021).mkv', { sourceId });
  await services.library.deleteTitles([titleId]);
  await addVideo(services, 'Moved/Low Tide (2021).mkv', { sourceId, fileId });
  expect(await services.library.countTitles({ kind: 'movie' })).toBe(0);
});
