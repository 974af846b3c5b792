import { createTestServices } from '../../../test/createTestServices';
import { addSource, addVideo, createPickedFile, setMetadata } from '../../../test/factories/library';
import { listDownloadRules, saveDownloadRule } from '../database/repositories/downloadRepository';
import { findTrackPreferences, saveTrackPreferences } from '../database/repositories/trackChoiceRepository';

const FRENCH = { audioLanguage: 'fr', subtitleLanguage: 'off' };

const MERGES = [
  [
    'the same match',
    async (services, from, to) => {
      await setMetadata(services, to.titleId, { providerId: 'series-1', name: 'Tin Harbor' });
      await setMetadata(services, from.titleId, { providerId: 'series-1', name: 'Tin Harbor' });
    },
  ],
  [
    'Fix match',
    (services, from, to) => services.fixMatch.chooseCandidate(from.titleId, { titleId: to.titleId }),
  ],
];

describe.each(MERGES)('two titles merged by %s', (_, mergeTitles) => {
  let services, from, to;

  beforeEach(async () => {
    services = await createTestServices();
    from = await addVideo(services, 'Tin Harbour S01E01.mkv');
    to = await addVideo(services, 'Tin Harbor S01E02.mkv');
  });

  it('keep the download rule', async () => {
    await saveDownloadRule(services.database, from.titleId, 3);
    await mergeTitles(services, from, to);
    expect(await listDownloadRules(services.database)).toMatchObject([{ titleId: to.titleId, keepCount: 3 }]);
  });

  it('keep the track languages', async () => {
    await saveTrackPreferences(services.database, from.fileId, FRENCH);
    await mergeTitles(services, from, to);
    expect(await findTrackPreferences(services.database, to.titleId)).toEqual(FRENCH);
  });

  it('prefer the track languages of the title that remains', async () => {
    await saveTrackPreferences(services.database, from.fileId, {
      audioLanguage: 'de',
      subtitleLanguage: null,
    });
    await saveTrackPreferences(services.database, to.fileId, FRENCH);
    await mergeTitles(services, from, to);
    expect(await findTrackPreferences(services.database, to.titleId)).toEqual(FRENCH);
  });

  it('leave one picked poster after the next launch', async () => {
    services.filePicker.pickedFiles = [createPickedFile('poster.png', 'poster bytes')];
    for (const { titleId } of [from, to]) await services.fixMatch.pickPoster(titleId);
    await mergeTitles(services, from, to);
    await services.artworkSweeper.sweep();
    expect(await services.adapters.fileSystem.listNames('posters')).toHaveLength(1);
  });
});

describe('a seen, liked episode that a better encode replaced', () => {
  let services, sourceId, encode;
  const getSeries = async () => (await services.library.listTitles({ kind: 'series' }))[0];

  async function renameEncode(path) {
    const { id } = await services.database.get('SELECT id FROM file_locations');
    await addVideo(services, path, { sourceId, fileId: encode.fileId });
    await services.catalog.removeLocations([id]);
  }

  beforeEach(async () => {
    services = await createTestServices();
    sourceId = await addSource(services);
    const { titleId } = await addVideo(services, 'Tin Harbour S01E01.mkv', { sourceId });
    await services.viewing.setTitlesSeen([titleId], true);
    await services.viewing.setListed([titleId], 'liked', true);
    encode = await addVideo(services, 'Tin Harbour S01E01.mkv', { sourceId });
  });

  it.each(['Tin Harbor S01E01.mkv', 'Tin Harbour S01E02.mkv'])(
    'stays so when renamed to %s',
    async (path) => {
      await renameEncode(path);
      expect(await getSeries()).toMatchObject({ watchState: 'seen', isLiked: true });
    },
  );

  it.each(['Tin Harbor', 'Tin Harbour'])('stays so when Fix match makes it episode 5 of %s', async (name) => {
    await services.fixMatch.editDetails(encode, { kind: 'series', name, seasonNumber: 1, episodeNumber: 5 });
    expect(await getSeries()).toMatchObject({
      name,
      watchState: 'seen',
      isLiked: true,
      resume: { episodeNumber: 5 },
    });
  });
});

it('makes two versions of a movie one episode', async () => {
  const services = await createTestServices();
  const { titleId } = await addVideo(services, 'Pilot (2019).mkv');
  await addVideo(services, 'Pilot (2019) 2160p.mkv');
  await services.fixMatch.editDetails({ titleId }, { kind: 'series', name: 'Tin Harbor' });
  expect(await services.library.listTitles({ kind: 'series' })).toMatchObject([{ episodeCount: 1 }]);
});

it('puts a video on the watchlist that Fix match took out of a movie again', async () => {
  const services = await createTestServices();
  const clip = await addVideo(services, 'clip.mp4');
  const movie = await addVideo(services, 'Low Tide (2021).mkv');
  await services.fixMatch.chooseCandidate(clip.titleId, { titleId: movie.titleId });
  const target = { titleId: movie.titleId, fileId: clip.fileId };
  const titleId = await services.fixMatch.editDetails(target, { kind: 'video', name: 'Holiday' });
  await services.viewing.setListed([titleId], 'watchlist', true);
  expect(await services.library.listTitles({ shelf: 'watchlist' })).toMatchObject([{ name: 'Holiday' }]);
});

it('follows the rename of a video that has a picked poster, and keeps the poster', async () => {
  const services = await createTestServices();
  const { fileId, titleId } = await addVideo(services, 'clip.mp4');
  services.filePicker.pickedFiles = [createPickedFile('poster.png', 'poster bytes')];
  await services.fixMatch.pickPoster(titleId);
  await addVideo(services, 'Low Tide (2021).mp4', { fileId });
  expect(await services.library.listTitles({ kind: 'movie' })).toMatchObject([
    { name: 'Low Tide', posterUri: expect.stringContaining('/posters/') },
  ]);
});
