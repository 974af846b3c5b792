import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';
import {
  createImageBytes,
  createTestSource,
  getOnlyTitle,
  readArtworkLabel,
} from '../../../test/scan/createTestSource';

const SERVER = { category: 'server' };

/** Its extractor records the name of each video that it is given, and decodes all but MKV. */
async function createFrameSource(files, source) {
  const testSource = await createTestSource(files, { source });
  const { fileSystem, frameExtractor } = testSource.services.adapters;
  const decodedNames = [];
  frameExtractor.extractFrame = async ({ uri, timeSec }) => {
    decodedNames.push(basename(decodeURI(uri)));
    if (uri.endsWith('.mkv')) return null;
    const path = `cache/${randomUUID()}.jpg`;
    await fileSystem.writeFile(path, createImageBytes(`frame at ${timeSec}`));
    return fileSystem.getUri(path);
  };
  await testSource.scan();
  return { ...testSource, decodedNames, extractFrames: testSource.services.frames.extractMissingFrames };
}

it('gives a movie without artwork the frame at 15% of its duration', async () => {
  const { services, extractFrames } = await createFrameSource({ 'a.mp4': null });
  await extractFrames();
  expect(await readArtworkLabel(services, (await getOnlyTitle(services)).frameUri)).toBe('frame at 0.3');
});

it('decodes no movie that has a poster and a backdrop', async () => {
  const image = createImageBytes('');
  const { extractFrames, decodedNames } = await createFrameSource({
    'a.mp4': null,
    'poster.jpg': image,
    'fanart.jpg': image,
  });
  await extractFrames();
  expect(decodedNames).toEqual([]);
});

it('decodes only the episodes that have no thumb', async () => {
  const files = {
    'Ash S01E01.mp4': null,
    'Ash S01E01-thumb.jpg': createImageBytes(''),
    'Ash S01E02.mp4': null,
  };
  const { extractFrames, decodedNames } = await createFrameSource(files);
  await extractFrames();
  expect(decodedNames).toEqual(['Ash S01E02.mp4']);
});

it('tries each video once, whether or not it can be decoded', async () => {
  const { extractFrames, decodedNames } = await createFrameSource({ 'a.mp4': null, 'b.mkv': null });
  await extractFrames();
  await extractFrames();
  expect(decodedNames.sort()).toEqual(['a.mp4', 'b.mkv']);
});

it('decodes one episode of a series on a server', async () => {
  const { extractFrames, decodedNames } = await createFrameSource(
    { 'Ash S01E01.mp4': null, 'Ash S01E02.mp4': null },
    SERVER,
  );
  await extractFrames();
  expect(decodedNames).toEqual(['Ash S01E01.mp4']);
});

it('decodes nothing from a server on mobile data', async () => {
  const { services, extractFrames, decodedNames } = await createFrameSource({ 'a.mp4': null }, SERVER);
  services.adapters.network.setState({ isWifi: false });
  await extractFrames();
  expect(decodedNames).toEqual([]);
});

it('leaves no frame behind when the title is deleted', async () => {
  const { services, extractFrames } = await createFrameSource({ 'a.mp4': null });
  await extractFrames();
  await services.library.deleteTitles([(await getOnlyTitle(services)).id]);
  expect(await services.adapters.fileSystem.listNames('artwork')).toEqual([]);
});

it('removes the frame of a video that left its source', async () => {
  const { services, extractFrames, removePath, scan } = await createFrameSource({
    'a.mp4': null,
    'b.mkv': null,
  });
  await extractFrames();
  removePath('a.mp4');
  await scan();
  await extractFrames();
  expect(await services.adapters.fileSystem.listNames('artwork')).toEqual([]);
});

it('decodes nothing while it is paused', async () => {
  const { services, extractFrames, decodedNames } = await createFrameSource({ 'a.mp4': null });
  services.frames.setPaused(true);
  await extractFrames();
  expect(decodedNames).toEqual([]);
});
