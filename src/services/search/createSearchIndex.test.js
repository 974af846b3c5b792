import { createTestServices, restartServices } from '../../../test/createTestServices';
import { addVideo, createCatalogEntry, setMetadata } from '../../../test/factories/library';
import { addMovie, searchNames } from '../../../test/search/searchFixtures';
import { listLocationsOfFiles } from '../database/repositories/locationRepository';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

it('forgets the old metadata of a title', async () => {
  const { titleId } = await addMovie(services, 'Low Tide', { overview: 'A lighthouse.', genres: ['Drama'] });
  await services.searchIndex.indexAll();

  await setMetadata(services, titleId, { name: 'Low Tide', overview: 'A ferry.' });

  expect(await searchNames(services, { query: 'lighthouse' })).toEqual([]);
  expect(await searchNames(services, { query: 'ferry' })).toEqual(['Low Tide']);
  expect(await services.search.listFilterValues('genre')).toEqual([]);
});

it('forgets a deleted title', async () => {
  const { titleId } = await addMovie(services, 'Low Tide');
  await services.searchIndex.indexAll();

  await services.library.deleteTitles([titleId]);

  expect(await services.search.countTitles({ query: 'low' })).toBe(0);
});

it('forgets a title whose file is gone', async () => {
  const { fileId } = await addMovie(services, 'Low Tide');
  await services.searchIndex.indexAll();

  const [location] = await listLocationsOfFiles(services.database, [fileId]);
  await services.catalog.removeLocations([location.id]);

  expect(await services.search.countTitles({ query: 'low' })).toBe(0);
});

it('indexes after a restart what was added before it', async () => {
  await addVideo(services, 'Low Tide.mkv');

  expect(await searchNames(await restartServices(services), { query: 'low' })).toEqual(['Low Tide']);
});

it('keeps a title queued when its batch fails', async () => {
  await addVideo(services, 'Low Tide.mkv');
  await services.database.run(
    "CREATE TRIGGER fail BEFORE INSERT ON search_facets BEGIN SELECT RAISE(ABORT, 'disk full'); END",
  );
  await expect(services.searchIndex.indexAll()).rejects.toThrow('disk full');

  await services.database.run('DROP TRIGGER fail');

  expect(await searchNames(services, { query: 'low' })).toEqual(['Low Tide']);
});

it('answers at once from a long queue, and announces the complete index', async () => {
  await services.catalog.addFiles(
    Array.from({ length: 250 }, (_, index) => createCatalogEntry(`Reel ${index}.mkv`)),
  );
  const announcement = new Promise((resolve) => services.changes.subscribe(resolve));

  expect(await services.search.countTitles({ query: 'reel' })).toBeLessThan(250);
  expect(await announcement).toBe('library');
  expect(await services.search.countTitles({ query: 'reel' })).toBe(250);
});
