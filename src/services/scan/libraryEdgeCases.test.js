import { createVideoBytes } from '../../../test/factories/library';
import { createTestSource, getOnlyTitle, listTitleNames } from '../../../test/scan/createTestSource';

function createMetadataProvider(records) {
  const results = records.map((record) => ({ ...record, providerId: `${record.name}/${record.year}` }));
  return {
    searchTitles: async () => results,
    getMetadata: async ({ providerId }) => results.find((result) => result.providerId === providerId),
  };
}

async function scanWithProvider(path, records) {
  const source = await createTestSource(
    { [path]: null },
    { adapters: { metadataProvider: createMetadataProvider(records) } },
  );
  await source.scan();
  return source.services;
}

describe('matching', () => {
  it('takes the series of the year in the file name', async () => {
    const services = await scanWithProvider('Tin Harbor (2019) S01E02.mkv', [
      { kind: 'series', name: 'Tin Harbor', year: 1987, overview: 'Original' },
      { kind: 'series', name: 'Tin Harbor', year: 2019, overview: 'Remake' },
    ]);
    expect(await getOnlyTitle(services, 'series')).toMatchObject({
      matchState: 'matched',
      overview: 'Remake',
    });
  });

  it('prefers the exact year to an earlier result within one year', async () => {
    const services = await scanWithProvider('Low Tide (2021).mkv', [
      { kind: 'movie', name: 'Low Tide', year: 2020 },
      { kind: 'movie', name: 'Low Tide', year: 2021 },
    ]);
    expect(await getOnlyTitle(services)).toMatchObject({ matchState: 'matched', year: 2021 });
  });

  it('leaves a series unmatched and grouped when the only result has a longer name', async () => {
    const services = await scanWithProvider('Ash.S01E01.mkv', [
      { kind: 'series', name: 'Ashford', year: 2015 },
    ]);
    expect(await getOnlyTitle(services, 'series')).toMatchObject({ matchState: 'unmatched', name: 'Ash' });
  });
});

describe('a seen, listed and manually matched episode', () => {
  const PATH = 'Ash/Ash S01E01.mp4';

  it.each([
    ['renamed', ({ movePath }) => movePath(PATH, 'Ash/Ash - 1x01 - Pilot.mp4')],
    ['renamed to another series name', ({ movePath }) => movePath(PATH, 'Ash/Ash Valley S01E01.mp4')],
    ['moved', ({ movePath }) => movePath(PATH, 'Archive/Ash/Season 1/Ash S01E01.mp4')],
    [
      'overwritten by a better encode',
      ({ writeFiles }) => writeFiles({ [PATH]: createVideoBytes('better') }),
    ],
    [
      'replaced by a better encode of another name',
      ({ writeFiles, removePath }) => {
        removePath(PATH);
        writeFiles({ 'Ash/Ash.S01E01.2160p.mkv': createVideoBytes('better', 'clip.mkv') });
      },
    ],
  ])('keeps all of that when it is %s', async (description, changeFiles) => {
    const metadataProvider = createMetadataProvider([{ kind: 'series', name: 'Ashford', year: 2015 }]);
    const source = await createTestSource({ [PATH]: null }, { adapters: { metadataProvider } });
    const { viewing, fixMatch } = source.services;
    await source.scan();
    const { id } = await getOnlyTitle(source.services, 'series');
    await fixMatch.chooseCandidate(
      id,
      (await fixMatch.searchCandidates({ titleId: id, text: 'Ashford' }))[0],
    );
    await viewing.setTitlesSeen([id], true);
    await viewing.setListed([id], 'watchlist', true);

    changeFiles(source);
    await source.scan();

    const series = await getOnlyTitle(source.services, 'series');
    expect(series).toMatchObject({
      name: 'Ashford',
      isInWatchlist: true,
      seasons: [{ episodes: [{ seen: true }] }],
    });
    expect(series.files).toHaveLength(1);
  });
});

it('plays CD2 after CD1, and the movie is not seen yet', async () => {
  const { services, scan } = await createTestSource({
    'Low Tide CD1.avi': createVideoBytes('1', 'clip.avi'),
    'Low Tide CD2.avi': createVideoBytes('2', 'clip.avi'),
  });
  await scan();
  const [first, second] = (await getOnlyTitle(services)).files;
  await services.viewing.saveProgress({ fileId: first.id, positionSec: 2, durationSec: 2 });
  expect((await services.library.getNextPlayable(first.id)).fileId).toBe(second.id);
  expect((await getOnlyTitle(services)).watchState).toBe('inProgress');
});

it('makes one item of the same file in two directories', async () => {
  const bytes = createVideoBytes();
  const { services, scan } = await createTestSource({ 'A/clip.mp4': bytes, 'B/clip.mp4': bytes });
  await scan();
  expect((await getOnlyTitle(services)).files).toHaveLength(1);
});

it('makes two items of two different files named clip.mp4', async () => {
  const { services, scan } = await createTestSource({ 'A/clip.mp4': null, 'B/clip.mp4': null });
  await scan();
  const { movies, videos } = await services.library.getHome();
  expect([...movies, ...videos]).toHaveLength(2);
});

it('makes no title of system files, samples or extras, and lists the extras on the movie', async () => {
  const { services, scan } = await createTestSource({
    'Low Tide (2021)/Low Tide.mkv': null,
    'Low Tide (2021)/._Low Tide.mkv': null,
    'Low Tide (2021)/Low Tide-sample.mkv': null,
    'Low Tide (2021)/Extras/Making Of.mkv': null,
    'Low Tide (2021)/@eaDir/Low Tide.mkv/SYNOVIDEO.mp4': null,
    '.Trashes/Salt Road (2019).mkv': null,
  });
  await scan();
  expect(await getOnlyTitle(services)).toMatchObject({
    name: 'Low Tide',
    files: [{}],
    extras: [{ name: 'Making Of' }],
  });
  expect(await listTitleNames(services, 'video')).toEqual([]);
});

it('makes one series of a name in composed and decomposed Unicode', async () => {
  const { services, scan } = await createTestSource({
    ['Été S01E01.mkv'.normalize('NFC')]: null,
    ['Été S01E02.mkv'.normalize('NFD')]: null,
  });
  await scan();
  expect(await getOnlyTitle(services, 'series')).toMatchObject({
    name: 'Été'.normalize('NFC'),
    episodeCount: 2,
  });
});
