import { OFFLINE } from '../../../test/adapters/createCoreTestAdapters';
import { createTestServices } from '../../../test/createTestServices';
import { addSource, addVideo, createCatalogEntry } from '../../../test/factories/library';

async function createLibrary(...names) {
  const services = await createTestServices();
  await services.catalog.addFiles(names.map((name) => createCatalogEntry(`${name} (2020).mkv`)));
  return services;
}

const listNames = async ({ library }, query) =>
  (await library.listTitles({ kind: 'movie', ...query })).map(({ name }) => name);

it('sorts by name without leading articles or accents', async () => {
  const services = await createLibrary('Zebra', 'The Moon', 'Été');
  expect(await listNames(services, { sort: 'name' })).toEqual(['Été', 'The Moon', 'Zebra']);
});

it.each(['added', 'name', 'year', 'rating'])(
  'pages by %s through every title once, in the order of one page',
  async (sort) => {
    const services = await createLibrary('A1', 'B2', 'C3', 'D4', 'E5', 'F6', 'G7');
    const pages = await Promise.all(
      [0, 2, 4, 6, 8].map((offset) => listNames(services, { sort, offset, limit: 2 })),
    );
    expect(pages.flat()).toEqual(await listNames(services, { sort }));
  },
);

it('gives the offset of each letter', async () => {
  const services = await createLibrary('12 Ships', 'Ash', 'Aster', 'Moon', '雨');
  expect(await services.library.getLetterIndex({ kind: 'movie' })).toEqual([
    { letter: '#', offset: 0 },
    { letter: 'A', offset: 1 },
    { letter: 'M', offset: 3 },
    { letter: '…', offset: 4 },
  ]);
});

it('keeps its counts right as titles are watched and deleted', async () => {
  const { library, viewing } = await createLibrary('Ash', 'Birch', 'Cedar');
  const [first, second] = await library.listTitles({ kind: 'movie' });
  await viewing.setTitlesSeen([first.id, second.id], true);
  await library.deleteTitles([second.id]);
  const counts = await Promise.all(
    [null, 'seen', 'unseen'].map((watchState) => library.countTitles({ kind: 'movie', watchState })),
  );
  expect(counts).toEqual([2, 1, 1]);
});

it('takes a title that can play as the hero while offline', async () => {
  const services = await createLibrary('Local');
  const remote = await addVideo(services, 'Remote (2020).mkv', { sourceId: await addSource(services) });
  await services.viewing.saveProgress({ fileId: remote.fileId, positionSec: 100, durationSec: 6000 });
  services.adapters.network.setState(OFFLINE);
  expect((await services.library.getHome()).hero.name).toBe('Local');
});

it('lists an imported extra as a video until its title arrives', async () => {
  const services = await createTestServices();
  await addVideo(services, 'Low Tide (2021)-trailer.mp4');
  const namesBefore = await listNames(services, { kind: 'video' });
  await addVideo(services, 'Low Tide (2021).mp4');
  expect([namesBefore, await listNames(services, { kind: 'video' })]).toEqual([
    ['Low Tide (2021)-trailer'],
    [],
  ]);
});

it.each([
  [['Tin Harbor (2019) S01E01', 'Tin Harbor S01E02'], 1],
  [['Tin Harbor S01E02', 'Tin Harbor (2019) S01E01'], 1],
  [['Tin Harbor (2019) S01E01', 'Tin Harbor (1987) S01E01'], 2],
])('groups %j into %i series', async (names, expectedCount) => {
  const services = await createTestServices();
  for (const name of names) await addVideo(services, `${name}.mkv`);
  expect(await services.library.countTitles({ kind: 'series' })).toBe(expectedCount);
});
