import { createVideoBytes } from '../../../test/factories/library';
import { createSampleServices } from '../../../test/upload/createSampleServices';
import { startUploadServer, waitForUpload } from '../../../test/upload/startUploadServer';

it('groups episodes by their directories', async () => {
  const { uploadFile } = await startUploadServer();
  const { match } = await uploadFile('Night Desk/Season 1/02.mp4', createVideoBytes());
  expect(match).toMatchObject({ name: 'Night Desk', description: 'Added to Series · S1 E2' });
});

it('keeps a name with accents, markup and Chinese characters', async () => {
  const { services, uploadFile } = await startUploadServer();
  const { match } = await uploadFile('Été & 雨 <b>(2020).mkv', createVideoBytes('key', 'clip.mkv'));
  expect((await services.library.getFileInfo(match.fileId)).fileName).toBe('Été & 雨 <b>(2020).mkv');
});

it('attaches a subtitle that arrives after its video', async () => {
  const { services, uploadFile } = await startUploadServer();
  const { match } = await uploadFile('Films/Low Tide.mp4', createVideoBytes());
  await uploadFile('Films/Low Tide.en.srt', Buffer.from('1\n00:00:00,000 --> 00:00:01,000\nHello\n'));
  expect(await services.mediaAccess.listSubtitleFiles(match.fileId)).toHaveLength(1);
});

it("takes the matched title's name and poster when the lookup finishes", async () => {
  const { services, uploadFile } = await startUploadServer(await createSampleServices());
  await uploadFile('paper.moons.1080p.mp4', createVideoBytes());
  const { match } = await waitForUpload(services, (upload) => upload.match?.posterUri);
  expect(match).toMatchObject({
    name: 'Paper Moons',
    posterUri: expect.stringContaining('paper-moons-poster'),
  });
});

it('fails a file that is not a video, and keeps none of it', async () => {
  const { services, uploadFile } = await startUploadServer();
  const { status } = await uploadFile('Low Tide.mp4', Buffer.from('This is text, not a video.'));
  expect([status, await services.adapters.fileSystem.listNames('partial/uploads')]).toEqual(['failed', []]);
});

it('adds a file again after its title was deleted', async () => {
  const { services, uploadFile } = await startUploadServer();
  const bytes = createVideoBytes();
  const { match } = await uploadFile('Low Tide.mp4', bytes);
  await services.library.deleteTitles([match.titleId]);
  await uploadFile('Low Tide.mp4', bytes);
  expect(await services.library.listTitles({ kind: 'movie' })).toHaveLength(1);
});
