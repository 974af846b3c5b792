import { createTestServices } from '../../../test/createTestServices';
import { setTier } from '../../../test/factories/account';
import { addSource, addVideo, setMetadata } from '../../../test/factories/library';
import { searchNames } from '../../../test/search/searchFixtures';
import { FILTERS } from '../../domain/search/filters';

const DAY_MS = 86_400_000;
const SURROUND_TRACK = { codec: 'eac3', channels: 6, language: 'fre' };

/** Each function adds one title under the name that it is given. */
const movie = (options) => (services, name) => addVideo(services, `${name}.mkv`, options);
const series =
  (...codes) =>
  async (services, name) => {
    const results = [];
    for (const code of codes) results.push(await addVideo(services, `${name} ${code}.mkv`));
    return results[0];
  };
const then = (addTitle, change) => async (services, name) =>
  change(services, await addTitle(services, name), name);
const described = (metadata) =>
  then(movie(), (services, { titleId }, name) => setMetadata(services, titleId, { name, ...metadata }));
const played = (positionSec, addTitle = movie()) =>
  then(addTitle, ({ viewing }, { fileId }) =>
    viewing.saveProgress({ fileId, positionSec, durationSec: 6000 }),
  );
const listed = (list) =>
  then(movie(), ({ viewing }, { titleId }) => viewing.setListed([titleId], list, true));
const monthsAgo = (addTitle) => async (services, name) => {
  services.clock.advance(-60 * DAY_MS);
  await addTitle(services, name);
  services.clock.advance(60 * DAY_MS);
};
const inSource = (sourceId) => async (services, name) =>
  addVideo(services, `${name}.mkv`, { sourceId: await addSource(services, { id: sourceId }) });

/** By filter id: a value, a title that it includes, and a title that it excludes. */
const CASES = {
  kind: ['series', series('S01E01'), movie()],
  genre: [
    ['sci fi', 'Western'],
    described({ genres: ['Drama', 'Sci-Fi'] }),
    described({ genres: ['Drama'] }),
  ],
  year: [{ min: 2000, max: 2010 }, described({ year: 2010 }), described({ year: 2011 })],
  rating: [{ min: 7 }, described({ rating: 7 }), described({ rating: 6.9 })],
  watchState: ['inProgress', played(600), played(5900)],
  cast: [
    ['Mara Ellison'],
    described({ castMembers: [{ name: 'Mara Ellison' }] }),
    described({ directors: ['Mara Ellison'] }),
  ],
  director: [
    ['Teo Varga'],
    described({ directors: ['Teo Varga'] }),
    described({ directors: ['Teo Vargas'] }),
  ],
  studio: [['Meridian'], described({ studios: ['Meridian'] }), described({ studios: ['Northlight'] })],
  country: [['Morocco'], described({ countries: ['Morocco'] }), described({ countries: ['Japan'] })],
  originalLanguage: [['fr'], described({ originalLanguage: 'fr' }), described({ originalLanguage: 'ja' })],
  certification: [['PG'], described({ certification: 'PG' }), described({ certification: 'PG-13' })],
  seasonCount: [{ min: 2, max: 4 }, series('S01E01', 'S02E01'), series('S01E01', 'S01E02')],
  resolution: [['4k'], movie({ width: 3840, height: 1600 }), movie()],
  hdr: [true, movie({ hdrTransfer: 'smpte2084' }), movie()],
  videoCodec: [['hevc'], movie({ videoCodec: 'hevc' }), movie()],
  orientation: ['portrait', movie({ rotation: 90 }), movie()],
  audioCodec: [['eac3'], movie({ audioTracks: [SURROUND_TRACK] }), movie()],
  audioChannels: [['6'], movie({ audioTracks: [SURROUND_TRACK] }), movie()],
  audioLanguage: [['fr'], movie({ audioTracks: [SURROUND_TRACK] }), movie()],
  subtitleLanguage: [
    ['de'],
    movie({ subtitleTracks: [{ language: 'ger' }] }),
    movie({ subtitleTracks: [{ language: 'eng' }] }),
  ],
  hasSubtitles: [true, movie({ subtitleTracks: [{ language: null }] }), movie()],
  hasChapters: [true, movie({ chapters: [{ startSec: 0, name: 'Opening' }] }), movie()],
  duration: [{ max: 5400 }, movie({ durationSec: 5400 }), movie({ durationSec: 5401 })],
  container: [['mkv'], movie({ container: 'mkv' }), movie({ container: 'avi' })],
  source: [['attic'], inSource('attic'), inSource('office')],
  fileSize: [{ min: 5000, max: 20000 }, movie({ sizeBytes: 6e9 }), movie({ sizeBytes: 4e9 })],
  bitrate: [
    { min: 8000 },
    movie({ sizeBytes: 6e9, durationSec: 3000 }),
    movie({ sizeBytes: 6e9, durationSec: 9000 }),
  ],
  availableOffline: [true, movie(), inSource('office')],
  matchState: ['matched', described({}), movie()],
  hasSeveralVersions: [
    true,
    then(movie(), (services, _file, name) => addVideo(services, `${name} 2160p.mkv`)),
    movie(),
  ],
  watchlist: [true, listed('watchlist'), listed('liked')],
  liked: [true, listed('liked'), listed('watchlist')],
  dateAdded: [{ max: 30 }, movie(), monthsAgo(movie())],
  lastWatched: [{ min: 30 }, monthsAgo(played(600)), played(600)],
  timeRemaining: [{ max: 1800 }, played(4500), played(600)],
  hasUnseenEpisodes: [true, played(5900, series('S01E01', 'S01E02')), played(5900, series('S01E01'))],
};

async function createLibrary(filterId) {
  const services = await createTestServices();
  await setTier(services, 'pro');
  const [value, addIncluded, addExcluded] = CASES[filterId];
  await addIncluded(services, 'Included');
  await addExcluded(services, 'Excluded');
  return { services, value };
}

it('has 5 free and 31 paid filters', () => {
  const freeIds = FILTERS.filter(({ isPaid }) => !isPaid).map(({ id }) => id);

  expect(freeIds).toEqual(['kind', 'genre', 'year', 'rating', 'watchState']);
  expect(FILTERS).toHaveLength(36);
});

it.each(FILTERS)('$id includes one title and excludes another', async ({ id }) => {
  const { services, value } = await createLibrary(id);

  expect(await searchNames(services, {})).toEqual(['Excluded', 'Included']);
  expect(await searchNames(services, { filters: { [id]: value } })).toEqual(['Included']);
});

it.each(FILTERS.filter(({ type }) => type === 'flag'))(
  '$id set to false includes the other title',
  async ({ id }) => {
    const { services } = await createLibrary(id);

    expect(await searchNames(services, { filters: { [id]: false } })).toEqual(['Excluded']);
  },
);

it.each([
  ['beside the video', 'Films', 'Included.de.srt', 'Films/Excluded.mkv'],
  ['in the directory of an only video', 'Films', '2_German.srt', 'Excluded.mkv'],
  ['in a Subs directory', 'Films/Subs', 'Included.de.srt', 'Films/Excluded.mkv'],
])('finds the language of a subtitle file %s', async (_description, directoryPath, name, otherPath) => {
  const services = await createTestServices();
  await setTier(services, 'pro');
  const sourceId = await addSource(services);
  await addVideo(services, 'Films/Included.mkv', { sourceId });
  await addVideo(services, otherPath, { sourceId });
  await services.searchIndex.indexAll();

  await services.catalog.replaceSidecars(sourceId, directoryPath, [{ name, sizeBytes: 10, modifiedAt: 1 }]);

  expect(await searchNames(services, { filters: { subtitleLanguage: ['de'] } })).toEqual(['Included']);
});
