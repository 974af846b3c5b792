import { createTestServices, restartServices } from '../../../test/createTestServices';
import { addVideo, createCatalogEntry, setMetadata } from '../../../test/factories/library';

let services;
let spotlight;

async function updateAndListNames() {
  await services.spotlightIndex.update();
  return spotlight
    .listItems()
    .map(({ name }) => name)
    .sort();
}

/** Resolves to the names in each batch that the next update sends. */
async function updateAndListBatches() {
  const indexItems = jest.spyOn(spotlight, 'indexItems');
  await services.spotlightIndex.update();
  return indexItems.mock.calls.map(([items]) => items.map(({ name }) => name));
}

beforeEach(async () => {
  services = await createTestServices();
  ({ spotlight } = services.adapters);
});

it('indexes a title with its link, people and poster', async () => {
  const { titleId } = await addVideo(services, 'Low Tide (2021).mkv');
  await setMetadata(services, titleId, {
    name: 'Low Tide',
    genres: ['Drama'],
    castMembers: [{ name: 'Noor Haddad' }],
    poster: 'artwork/tide.jpg',
  });
  await services.spotlightIndex.update();
  expect(spotlight.listItems()).toEqual([
    {
      link: `kinora://title?id=${titleId}`,
      name: 'Low Tide',
      detail: '2021 · 1 h 40 min · Drama',
      keywords: ['Drama', 'Noor Haddad'],
      artworkUri: services.adapters.fileSystem.getUri('artwork/tide.jpg'),
    },
  ]);
});

it('sends a large library in batches of 100', async () => {
  await services.catalog.addFiles(
    Array.from({ length: 230 }, (_, index) => createCatalogEntry(`Movie ${index} (2020).mkv`)),
  );
  expect((await updateAndListBatches()).map((names) => names.length)).toEqual([100, 100, 30]);
});

describe('with an indexed title', () => {
  let video;

  beforeEach(async () => {
    video = await addVideo(services, 'Low Tide (2021).mkv');
    await services.spotlightIndex.update();
  });

  it('sends only the title that is new', async () => {
    await addVideo(services, 'Salt Road (2020).mkv');
    expect(await updateAndListBatches()).toEqual([['Salt Road']]);
  });

  it('sends nothing after playback', async () => {
    await services.viewing.saveProgress({ fileId: video.fileId, positionSec: 600, durationSec: 6000 });
    expect(await updateAndListBatches()).toEqual([]);
  });

  it('sends nothing after a relaunch', async () => {
    services = await restartServices(services);
    expect(await updateAndListBatches()).toEqual([]);
  });

  it('removes a deleted title', async () => {
    await services.library.deleteTitles([video.titleId]);
    expect(await updateAndListNames()).toEqual([]);
  });

  it('indexes a title again that changed while it was being indexed', async () => {
    const { indexItems } = spotlight;
    await setMetadata(services, video.titleId, { name: 'Ebb' });
    jest.spyOn(spotlight, 'indexItems').mockImplementationOnce(async (items) => {
      await setMetadata(services, video.titleId, { name: 'Flood' });
      await indexItems(items);
    });
    expect(await updateAndListNames()).toEqual(['Flood']);
  });

  it('retries a batch that Spotlight refused', async () => {
    await addVideo(services, 'Salt Road (2020).mkv');
    jest.spyOn(spotlight, 'indexItems').mockRejectedValueOnce(new Error('The index is unavailable'));
    await expect(services.spotlightIndex.update()).rejects.toThrow('unavailable');
    expect(await updateAndListNames()).toEqual(['Low Tide', 'Salt Road']);
  });

  it('clears the index when systemSearchEnabled is turned off', async () => {
    await services.settings.update({ systemSearchEnabled: false });
    expect(await updateAndListNames()).toEqual([]);
  });

  it('indexes everything when systemSearchEnabled is turned on again', async () => {
    await services.settings.update({ systemSearchEnabled: false });
    await addVideo(services, 'Salt Road (2020).mkv');
    await services.spotlightIndex.update();
    await services.settings.update({ systemSearchEnabled: true });
    expect(await updateAndListNames()).toEqual(['Low Tide', 'Salt Road']);
  });

  it('drops the titles of a library that was started over', async () => {
    await services.resetLibrary();
    expect(await updateAndListNames()).toEqual([]);
  });
});
