import fc from 'fast-check';
import { AppError } from '../AppError';
import { parseNfo } from './parseNfo';

const MOVIE_NFO = `<?xml version="1.0" encoding="UTF-8" standalone="yes" ?>
<movie>
  <title>Low Tide &amp; Caf&#233;</title>
  <originaltitle>Marée basse</originaltitle>
  <ratings>
    <rating name="critics" max="100"><value>55</value></rating>
    <rating name="viewers" max="10" default="true"><value>7.400000</value></rating>
  </ratings>
  <plot><![CDATA[A pilot <returns> to the harbor.]]></plot>
  <originallanguage>fr</originallanguage>
  <runtime>104</runtime>
  <thumb aspect="poster">https://images.example/poster.jpg</thumb>
  <mpaa>Rated PG-13</mpaa>
  <genre>Drama</genre>
  <genre>Mystery</genre>
  <country>France</country>
  <set><name>Harbor Films</name></set>
  <tag>sea</tag>
  <credits>Ana Ruiz</credits>
  <director>Léa Marin</director>
  <premiered>2021-03-05</premiered>
  <studio>Northlight</studio>
  <actor><name>Mara Voss</name><role>Pilot</role></actor>
  <actor><name>Ilya Brandt</name></actor>
</movie>`;

const parseText = (text, encoding = 'utf8') => parseNfo(Buffer.from(text, encoding));
const parseMovie = (children) => parseText(`<movie>${children}</movie>`)[0];

it('reads a movie and none of its URLs', () => {
  expect(parseText(MOVIE_NFO)).toEqual([
    {
      kind: 'movie',
      name: 'Low Tide & Café',
      year: 2021,
      releaseDate: '2021-03-05',
      overview: 'A pilot <returns> to the harbor.',
      rating: 7.4,
      runtimeMin: 104,
      certification: 'PG-13',
      genres: ['Drama', 'Mystery'],
      castMembers: [{ name: 'Mara Voss', role: 'Pilot' }, { name: 'Ilya Brandt' }],
      originalLanguage: 'fr',
      directors: ['Léa Marin'],
      studios: ['Northlight'],
      countries: ['France'],
      seasonNumber: null,
      episodeNumber: null,
    },
  ]);
});

it('does not take the season and episode counts of a series for numbers', () => {
  expect(
    parseText('<tvshow><title>Ash</title><season>2</season><episode>16</episode></tvshow>'),
  ).toMatchObject([{ kind: 'series', name: 'Ash', seasonNumber: null, episodeNumber: null }]);
});

it('reads each episode of a multi-episode file', () => {
  const createEpisode = (number) =>
    `<episodedetails><season>0</season><episode>${number}</episode></episodedetails>`;
  expect(parseText(createEpisode(1) + createEpisode(2))).toMatchObject([
    { kind: 'episode', seasonNumber: 0, episodeNumber: 1 },
    { kind: 'episode', seasonNumber: 0, episodeNumber: 2 },
  ]);
});

it.each([
  ['<title>007</title>', { name: '007' }],
  ['<title>Low&nbsp;Tide</title>', { name: 'Low Tide' }],
  ['<Title>Salt & Pepper</Title>', { name: 'Salt & Pepper' }],
  ['<title/><originaltitle>Ame</originaltitle>', { name: 'Ame' }],
  ['<title>Cafe\u0301</title>', { name: 'Café' }],
  ['<plot>A <i>very</i> low tide.</plot>', { overview: 'A very low tide.' }],
  ['<genre>Drama / Comedy</genre><genre>Drama</genre>', { genres: ['Drama', 'Comedy'] }],
  ['<communityrating>7,5</communityrating>', { rating: 7.5 }],
  ['<ratings><rating max="100"><value>83</value></rating></ratings>', { rating: 8.3 }],
  ['<rating>15.5</rating>', { rating: null }],
  ['<rating>0.0</rating><year>0</year><runtime>0</runtime>', { rating: null, year: null, runtimeMin: null }],
  ['<runtime>1h 35min</runtime>', { runtimeMin: 95 }],
  ['<mpaa>US:R / US:Rated R</mpaa>', { certification: 'R' }],
])('reads %s', (children, expected) => {
  expect(parseMovie(children)).toMatchObject(expected);
});

it.each([
  ['UTF-8 with a byte order mark', `\ufeff${MOVIE_NFO}`, 'utf8'],
  ['UTF-16', `\ufeff${MOVIE_NFO}`, 'utf16le'],
  ['Windows-1252', MOVIE_NFO, 'latin1'],
  ['a file that ends with a URL', `${MOVIE_NFO}\r\nhttps://films.example/?id=1&lang=fr`, 'utf8'],
])('gives the same record for %s', (description, text, encoding) => {
  expect(parseText(text, encoding)).toEqual(parseText(MOVIE_NFO));
});

it.each(['', 'https://films.example/title/1', '<< RELEASE NOTES >>\nVideo: 1080p'])(
  'finds no record in %j',
  (text) => {
    expect(parseText(text)).toEqual([]);
  },
);

it('rejects a truncated file', () => {
  expect(() => parseText(MOVIE_NFO.slice(0, 200))).toThrow('NFO has no end tag: root=movie');
});

it('returns records or throws an AppError wherever markup is inserted', () => {
  const fragments = fc.constantFrom(
    '<',
    '>',
    '&',
    '"',
    '</movie>',
    '<movie>',
    '<!--',
    '<![CDATA[',
    '<title>',
    '<?',
  );
  const property = fc.property(fc.noBias(fc.nat(MOVIE_NFO.length)), fragments, (index, fragment) => {
    try {
      return parseText(MOVIE_NFO.slice(0, index) + fragment + MOVIE_NFO.slice(index)).every(
        (record) => typeof record.overview === 'string',
      );
    } catch (error) {
      return error instanceof AppError;
    }
  });
  expect(fc.check(property, { seed: 3, numRuns: 200 }).counterexample).toBeNull();
});

it('rejects a zero-filled file as not text', () => {
  expect(() => parseNfo(new Uint8Array(4096))).toThrow('NFO is not text');
});
