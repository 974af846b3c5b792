import { createFakeMetadataProvider } from '../../../dev/metadata/createFakeMetadataProvider';
import { createTestServices } from '../../../test/createTestServices';
import { addVideo, createPickedFile } from '../../../test/factories/library';

async function chooseFirstCandidate({ fixMatch }, titleId, text) {
  const [candidate] = await fixMatch.searchCandidates({ titleId, text });
  return fixMatch.chooseCandidate(titleId, candidate);
}

async function listEpisodeKeys({ library }, titleId) {
  return (await library.getTitleDetail(titleId)).seasons.flatMap(({ episodes }) =>
    episodes.map(({ key }) => key),
  );
}

describe('with a searchable provider', () => {
  let services;
  beforeEach(async () => {
    services = await createTestServices({ metadataProvider: createFakeMetadataProvider() });
  });

  it('keeps a manual match through later lookups', async () => {
    const { titleId } = await addVideo(services, 'Low Tide (2021).mkv');
    await chooseFirstCandidate(services, titleId, 'Salt Road');
    await services.metadata.processLookups();
    expect(await services.library.getTitleDetail(titleId)).toMatchObject({ name: 'Salt Road', year: 2011 });
  });

  it('keeps a title on the watchlist when it is matched again', async () => {
    const { titleId } = await addVideo(services, 'Low Tide (2021).mkv');
    await services.metadata.processLookups();
    await services.viewing.setListed([titleId], 'watchlist', true);
    await chooseFirstCandidate(services, titleId, 'Salt Road');
    expect((await services.library.getTitleDetail(titleId)).isInWatchlist).toBe(true);
  });

  it('makes a file a version of the title that already has the match', async () => {
    await addVideo(services, 'Salt Road (2011).mkv');
    const { titleId } = await addVideo(services, 'rip_final.mkv');
    await services.metadata.processLookups();
    const mergedId = await chooseFirstCandidate(services, titleId, 'Salt Road');
    expect((await services.library.getTitleDetail(mergedId)).files).toHaveLength(2);
  });

  it('makes a video the next episode of the series that it is matched to', async () => {
    await addVideo(services, 'Tin Harbor S01E01.mkv');
    const { titleId } = await addVideo(services, 'rip_final.mkv');
    await services.metadata.processLookups();
    expect(
      await listEpisodeKeys(services, await chooseFirstCandidate(services, titleId, 'Tin Harbor')),
    ).toEqual(['1:1', '1:2']);
  });
});

describe('without a searchable provider', () => {
  let services;
  beforeEach(async () => {
    services = await createTestServices();
  });

  it("joins a misspelt series with the library's own", async () => {
    await addVideo(services, 'Tin Harbor S01E01.mkv');
    const { titleId } = await addVideo(services, 'Tin Harbour S01E02.mkv');
    expect(
      await listEpisodeKeys(services, await chooseFirstCandidate(services, titleId, 'tin harbor')),
    ).toEqual(['1:1', '1:2']);
  });

  it('renames a title and sets its year', async () => {
    const { titleId } = await addVideo(services, 'rip_final.mkv');
    await services.fixMatch.editDetails({ titleId }, { kind: 'movie', name: ' Lake Weekend ', year: 2019 });
    expect(await services.library.getTitleDetail(titleId)).toMatchObject({
      name: 'Lake Weekend',
      year: 2019,
    });
  });

  it('turns a movie into an episode', async () => {
    const { titleId } = await addVideo(services, 'rip_final.mkv');
    const seriesId = await services.fixMatch.editDetails(
      { titleId },
      { kind: 'series', name: 'Show', seasonNumber: 2, episodeNumber: 5 },
    );
    expect(await listEpisodeKeys(services, seriesId)).toEqual(['2:5']);
  });

  it('renumbers one episode and leaves the others', async () => {
    await addVideo(services, 'Show S01E01.mkv');
    const target = await addVideo(services, 'Show S01E02.mkv');
    await services.fixMatch.editDetails(target, {
      kind: 'series',
      name: 'Show',
      seasonNumber: 1,
      episodeNumber: 7,
    });
    expect(await listEpisodeKeys(services, target.titleId)).toEqual(['1:1', '1:7']);
  });

  it('takes one file out of a series as a movie', async () => {
    await addVideo(services, 'Show S01E01.mkv');
    const target = await addVideo(services, 'Show S01E02.mkv');
    await services.fixMatch.editDetails(target, { kind: 'movie', name: 'Show: The Movie', year: 2020 });
    expect(await services.library.getHome()).toMatchObject({
      movies: [{ name: 'Show: The Movie' }],
      series: [{ episodeCount: 1 }],
    });
  });

  it('refuses an empty name', async () => {
    const { titleId } = await addVideo(services, 'rip_final.mkv');
    await expect(
      services.fixMatch.editDetails({ titleId }, { kind: 'movie', name: ' ' }),
    ).rejects.toMatchObject({ code: 'invalidEdit' });
  });

  it('keeps only the poster that was picked last', async () => {
    const { titleId } = await addVideo(services, 'rip_final.mkv');
    for (const content of ['first', 'second']) {
      services.filePicker.pickedFiles = [createPickedFile('poster.jpg', content)];
      await services.fixMatch.pickPoster(titleId);
    }
    const { fileSystem } = services.adapters;
    const storedUris = (await fileSystem.listNames('posters')).map((name) =>
      fileSystem.getUri(`posters/${name}`),
    );
    expect(storedUris).toEqual([(await services.library.getTitleDetail(titleId)).posterUri]);
  });
});
