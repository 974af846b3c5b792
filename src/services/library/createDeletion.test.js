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

it('keeps the position when the version that was watched is deleted', async () => {
  const services = await createTestServices();
  const watched = await addVideo(services, 'Low Tide (2021).mkv');
  await services.viewing.saveProgress({ fileId: watched.fileId, positionSec: 720, durationSec: 6000 });
  const better = await addVideo(services, 'Low Tide (2021) 2160p.mkv');
  await services.library.deleteFiles([watched.fileId]);
  expect((await services.library.getPlayable(better.fileId)).startSec).toBe(720);
});

it('continues with the next episode when the seen one is deleted', async () => {
  const services = await createTestServices();
  const seen = await addVideo(services, 'Show S01E01.mkv');
  await addVideo(services, 'Show S01E02.mkv');
  await services.viewing.setFilesSeen([seen.fileId], true);
  await services.library.deleteFiles([seen.fileId]);
  expect(await services.library.listTitles({ shelf: 'continueWatching' })).toMatchObject([
    { episodeCount: 1, resume: { episodeNumber: 2 } },
  ]);
});

it('keeps a deleted, seen episode of a source out after it is renamed', async () => {
  const services = await createTestServices();
  const sourceId = await addSource(services);
  const { fileId } = await addVideo(services, 'Show S01E01.mkv', { sourceId });
  await addVideo(services, 'Show S01E02.mkv', { sourceId });
  await services.viewing.setFilesSeen([fileId], true);
  await services.library.deleteFiles([fileId]);
  await addVideo(services, 'Show/Show S01E01.mkv', { sourceId, fileId });
  expect(await services.library.listTitles({ kind: 'series' })).toMatchObject([{ episodeCount: 1 }]);
});

it('leaves no record of a title whose watched files were deleted one by one', async () => {
  const services = await createTestServices();
  const episodes = [await addVideo(services, 'Show S01E01.mkv'), await addVideo(services, 'Show S01E02.mkv')];
  await services.viewing.setTitlesSeen([episodes[0].titleId], true);
  for (const { fileId } of episodes) await services.library.deleteFiles([fileId]);
  expect(await services.database.all('SELECT id FROM titles UNION ALL SELECT id FROM media_files')).toEqual(
    [],
  );
});
