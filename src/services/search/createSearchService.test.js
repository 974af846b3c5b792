import fc from 'fast-check';

import { createTestServices } from '../../../test/createTestServices';
import { addVideo, setMetadata } from '../../../test/factories/library';
import { addMovie, searchNames } from '../../../test/search/searchFixtures';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

describe('text', () => {
  it.each([
    ['a name prefix', 'ligh'],
    ['words in any order', 'last lighth the'],
    ['an actor without accents', 'ines oka'],
    ['a director in capitals', 'VARGA'],
    ['the overview', 'keeper'],
    ['the file name', 'remux'],
    ['a name and an actor together', 'last okafor'],
  ])('finds a title by %s', async (_description, query) => {
    const { titleId } = await addVideo(services, 'The Last Lighthouse (2023) Remux.mkv');
    await setMetadata(services, titleId, {
      name: 'The Last Lighthouse',
      overview: 'Its keeper sees a ship.',
      castMembers: [{ name: 'Inès Okafor' }],
      directors: ['Teo Varga'],
    });
    await addMovie(services, 'Salt Road');

    expect(await searchNames(services, { query })).toEqual(['The Last Lighthouse']);
  });

  it('finds a series by an episode name', async () => {
    const { titleId } = await addVideo(services, 'Tin Harbor S01E03.mkv');
    await setMetadata(services, titleId, {
      name: 'Tin Harbor',
      episodes: [{ seasonNumber: 1, episodeNumber: 3, name: 'Ballast' }],
    });

    expect(await searchNames(services, { query: 'ballast' })).toEqual(['Tin Harbor']);
    expect(await services.search.explainMatch(titleId, 'ballast')).toEqual({
      field: 'episode',
      text: 'Ballast',
    });
  });

  it.each(['港', '物語', 'の港の', '語', 'ガラス'])('finds %s inside a Japanese name', async (query) => {
    await addMovie(services, 'ガラスの港の物語');
    await addMovie(services, 'カラスの山');

    expect(await searchNames(services, { query })).toEqual(['ガラスの港の物語']);
  });

  it.each(['spiderman', 'spider man', 'Spider-Man'])('finds a hyphenated name as %s', async (query) => {
    await addMovie(services, 'Spider-Man Harbor');

    expect(await searchNames(services, { query })).toEqual(['Spider-Man Harbor']);
  });

  it.each([
    ['100%', ['100% Fox']],
    ['%', ['100% Fox']],
    ['*', ['M*A*P']],
    ['AND', ['Ember and Ash']],
    ['"ember', ['Ember and Ash']],
    ['fox OR ember', []],
    ['name: fox', []],
  ])('takes %s as text', async (query, expected) => {
    for (const name of ['100% Fox', 'M*A*P', 'Ember and Ash']) await addMovie(services, name);

    expect(await searchNames(services, { query })).toEqual(expected);
  });

  it('counts what it lists, for any query', async () => {
    await addMovie(services, 'Ember and Ash 雨の港');
    const unit = fc.oneof(
      fc.constantFrom(...'"*%():-^{} ae雨港', 'AND', 'NOT ', 'NEAR'),
      fc.string({ unit: 'binary', maxLength: 1 }),
    );

    await fc.assert(
      fc.asyncProperty(fc.string({ unit, maxLength: 6 }), async (query) => {
        expect(await searchNames(services, { query })).toHaveLength(
          await services.search.countTitles({ query }),
        );
      }),
      { seed: 7, numRuns: 300 },
    );
  });
});

describe('order', () => {
  const EXPECTED_ORDER = ['The Rose', 'Rosewater', 'Desert Rose', 'Cast Match', 'An Overview Match'];

  beforeEach(async () => {
    await addMovie(services, 'An Overview Match', { overview: 'A rose.' });
    await addMovie(services, 'Cast Match', { castMembers: [{ name: 'Rose Bane' }] });
    for (const name of ['Desert Rose', 'Rosewater', 'The Rose']) await addMovie(services, name);
  });

  it('ranks names that begin with the query, other names, people, then the rest', async () => {
    expect(await searchNames(services, { query: 'rose' })).toEqual(EXPECTED_ORDER);
  });

  it('pages across the ranks without a gap or a repeat', async () => {
    const pages = [];
    for (const offset of [0, 2, 4])
      pages.push(await searchNames(services, { query: 'rose' }, { offset, limit: 2 }));

    expect(pages.flat()).toEqual(EXPECTED_ORDER);
  });
});

describe('criteria', () => {
  it('combines text and filters', async () => {
    await addMovie(services, 'Low Tide', { genres: ['Drama'], year: 2021 });
    await addMovie(services, 'Low Orbit', { genres: ['Drama'], year: 1999 });
    await addMovie(services, 'Salt Road', { genres: ['Drama'], year: 2021 });

    expect(
      await searchNames(services, { query: 'low', filters: { genre: ['Drama'], year: { min: 2000 } } }),
    ).toEqual(['Low Tide']);
  });

  it('finds exactly one person, as actor or director, on the free tier', async () => {
    await addMovie(services, 'Acted', { castMembers: [{ name: 'Ada Pell' }] });
    await addMovie(services, 'Directed', { directors: ['Ada Pell'] });
    await addMovie(services, 'Namesakes', { castMembers: [{ name: 'Ada Whitlow' }, { name: 'Hugo Pell' }] });

    expect(await searchNames(services, { person: 'Ada Pell' })).toEqual(['Acted', 'Directed']);
  });

  it('refuses a paid filter on the free tier', async () => {
    await expect(searchNames(services, { filters: { hdr: true } })).rejects.toMatchObject({
      code: 'filterLocked',
    });
  });

  it.each([{ colour: 'red' }, { kind: 'album' }, { year: { min: 2020, max: 2000 } }, { genre: [] }])(
    'refuses the filters %j',
    async (filters) => {
      await expect(searchNames(services, { filters })).rejects.toMatchObject({ code: 'invalidCriteria' });
    },
  );
});

describe('filter values', () => {
  beforeEach(async () => {
    await addMovie(services, 'Deep Field', { genres: ['Sci-Fi', 'Épopée'] });
    await addMovie(services, 'Signal Lost', { genres: ['sci fi'] });
  });

  it('lists the commonest first, with spellings merged', async () => {
    expect(await services.search.listFilterValues('genre')).toEqual([
      { value: 'Sci-Fi', titleCount: 2 },
      { value: 'Épopée', titleCount: 1 },
    ]);
  });

  it('narrows them by text', async () => {
    expect(await services.search.listFilterValues('genre', 'epo')).toEqual([
      { value: 'Épopée', titleCount: 1 },
    ]);
  });
});

describe('recent searches', () => {
  it('moves a repeated query to the front', async () => {
    for (const query of ['salt', 'tide', ' ', 'Salt ']) await services.recentSearches.addQuery(query);

    expect(await services.recentSearches.listQueries()).toEqual(['Salt', 'tide']);
  });

  it('keeps the latest 8', async () => {
    for (const query of 'abcdefghij') await services.recentSearches.addQuery(query);

    expect((await services.recentSearches.listQueries()).join('')).toBe('jihgfedc');
  });
});
