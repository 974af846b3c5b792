import { createTestServices, restartServices } from '../../../test/createTestServices';
import { setTier } from '../../../test/factories/account';
import { addMovie } from '../../../test/search/searchFixtures';

const DRAMA = { name: 'Drama', sort: 'name', criteria: { filters: { genre: ['Drama'] } } };
const HDR = { name: 'HDR', sort: 'name', criteria: { filters: { hdr: true } } };

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function listTitleNames(collectionId) {
  return (await services.collections.listTitles(collectionId, { offset: 0, limit: 10 })).map(
    ({ name }) => name,
  );
}

async function listCollectionNames(device = services) {
  return (await device.collections.listCollections()).map(({ name }) => name);
}

it.each([
  ['added', ['The Ferry', 'Orchard', 'Moons']],
  ['name', ['The Ferry', 'Moons', 'Orchard']],
  ['year', ['Orchard', 'The Ferry', 'Moons']],
  ['rating', ['Moons', 'Orchard', 'The Ferry']],
])('sorts a collection by %s', async (sort, expected) => {
  await addMovie(services, 'Moons', { genres: ['Drama'], year: 1990, rating: 9 });
  await addMovie(services, 'Orchard', { genres: ['Drama'], year: 2020, rating: 7 });
  await addMovie(services, 'The Ferry', { genres: ['Drama'], year: 2000 });

  expect(await listTitleNames(await services.collections.createCollection({ ...DRAMA, sort }))).toEqual(
    expected,
  );
});

it('updates the count and covers by itself when the library changes', async () => {
  await services.collections.createCollection(DRAMA);
  services.collectionPreviews.start();
  await services.collectionPreviews.refreshPreviews();

  await addMovie(services, 'Low Tide', { genres: ['Drama'] });
  await new Promise((resolve) => services.changes.subscribe((topic) => topic === 'collections' && resolve()));

  const [collection] = await services.collections.listCollections();
  expect(collection).toMatchObject({ name: 'Drama', titleCount: 1, covers: [{ name: 'Low Tide' }] });
});

it('fills the built-in collections on the free tier', async () => {
  await addMovie(services, 'Deep Field', { rating: 8.4 }, { width: 3840, height: 2160, durationSec: 5000 });

  await services.collectionPreviews.refreshPreviews();

  expect((await services.collections.listCollections()).map(({ titleCount }) => titleCount)).toEqual([
    1, 1, 1, 1, 1,
  ]);
});

it('keeps a reordering and a deletion after a restart', async () => {
  await services.collections.moveCollection('4k', -1);
  await services.collections.deleteCollection('top-rated');

  expect(await listCollectionNames(await restartServices(services))).toEqual([
    'In 4K',
    'Unseen movies',
    'Short movies',
    'New this week',
  ]);
});

it('refuses a blank name', async () => {
  await expect(services.collections.createCollection({ ...DRAMA, name: ' ' })).rejects.toMatchObject({
    code: 'invalidCollection',
  });
});

it('refuses a paid filter on the free tier', async () => {
  await expect(services.collections.createCollection(HDR)).rejects.toMatchObject({ code: 'filterLocked' });
});

describe('after the trial', () => {
  let collectionId;

  beforeEach(async () => {
    await setTier(services, 'trial');
    collectionId = await services.collections.createCollection(HDR);
    await setTier(services, 'free');
  });

  it('still applies the paid filters', async () => {
    await addMovie(services, 'Bright', {}, { hdrTransfer: 'smpte2084' });
    await addMovie(services, 'Plain');

    expect(await listTitleNames(collectionId)).toEqual(['Bright']);
  });

  it('keeps them through a rename', async () => {
    await services.collections.updateCollection(collectionId, { ...HDR, name: 'Bright' });

    expect(await services.collections.findCollection(collectionId)).toMatchObject({
      name: 'Bright',
      criteria: HDR.criteria,
    });
  });

  it('refuses to change them', async () => {
    const changed = { ...HDR, criteria: { filters: { hdr: false } } };

    await expect(services.collections.updateCollection(collectionId, changed)).rejects.toMatchObject({
      code: 'filterLocked',
    });
  });
});

describe('backup', () => {
  it('restores collections with their order on a free device', async () => {
    await setTier(services, 'pro');
    await services.collections.createCollection(HDR);
    await services.collections.moveCollection('4k', -3);
    const otherDevice = await createTestServices();

    const changeCount = await otherDevice.collections.mergeCollections(
      await services.collections.exportCollections(),
    );

    expect(changeCount).toBe(1);
    expect(await listCollectionNames(otherDevice)).toEqual(await listCollectionNames());
  });

  it('keeps an edit that is later than the backup', async () => {
    const collectionId = await services.collections.createCollection(DRAMA);
    const backup = await services.collections.exportCollections();
    services.clock.advance(1000);
    await services.collections.updateCollection(collectionId, { ...DRAMA, name: 'Renamed' });

    await services.collections.mergeCollections(backup);

    expect((await services.collections.findCollection(collectionId)).name).toBe('Renamed');
  });

  it('writes nothing if one collection is invalid', async () => {
    const backup = [{ ...DRAMA, id: 'a', updatedAt: 1 }, { id: 'b' }];

    await expect(services.collections.mergeCollections(backup)).rejects.toMatchObject({
      code: 'invalidCollection',
    });
    expect(await services.collections.findCollection('a')).toBeNull();
  });
});
