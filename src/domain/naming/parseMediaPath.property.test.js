import fc from 'fast-check';

import { parseMediaPath } from './parseMediaPath';

const OPTIONS = { seed: 3, numRuns: 300 };

const nameArbitrary = fc
  .array(fc.constantFrom('Tin', 'Harbor', 'Été', 'гавань', '雨の港', "King's", 'of'), {
    minLength: 1,
    maxLength: 4,
  })
  .map((words) => words.join(' '));
const separatorArbitrary = fc.constantFrom(' ', '.', '_');
const tagsArbitrary = fc.constantFrom('', ' 1080p BluRay x264-GRP', ' [720p]', ' HDTV XviD');
const FRAGMENTS = ['S01', 'E02', '1x', '2019', '-', ' ', '.', '/', '[', ']', '(', ')', 'CD1', '05'];
const pathArbitrary = fc
  .array(fc.oneof(fc.constantFrom(...FRAGMENTS, 'Extras', 'Season 1'), fc.string({ unit: 'grapheme' })))
  .map((fragments) => `${fragments.join('')}.mkv`);

it('recovers the name and numbers of an episode under any separator and tags', () => {
  const number = fc.integer({ min: 1, max: 99 });
  fc.assert(
    fc.property(
      nameArbitrary,
      number,
      number,
      separatorArbitrary,
      tagsArbitrary,
      (name, seasonNumber, episodeNumber, separator, tags) => {
        const baseName = `${name} S${seasonNumber}E${episodeNumber}${tags}`;
        expect(parseMediaPath(`${baseName.replaceAll(' ', separator)}.mkv`)).toMatchObject({
          kind: 'episode',
          name,
          seasonNumber,
          episodeNumbers: [episodeNumber],
        });
      },
    ),
    OPTIONS,
  );
});

it('recovers the name and year of a movie under any separator and tags', () => {
  const yearArbitrary = fc.integer({ min: 1900, max: 2030 });
  fc.assert(
    fc.property(
      nameArbitrary,
      yearArbitrary,
      separatorArbitrary,
      tagsArbitrary,
      (name, year, separator, tags) => {
        const baseName = `${name} ${year}${tags}`.replaceAll(' ', separator);
        expect(parseMediaPath(`${baseName}.mkv`)).toMatchObject({ kind: 'movie', name, year });
      },
    ),
    OPTIONS,
  );
});

it('never makes an episode from a number alone', () => {
  fc.assert(
    fc.property(nameArbitrary, fc.nat(9999), (name, number) => {
      expect(parseMediaPath(`${name} ${number}.mkv`).kind).toBe('movie');
    }),
    OPTIONS,
  );
});

it('returns a name for any path', () => {
  fc.assert(
    fc.property(pathArbitrary, (path) => {
      expect(parseMediaPath(path).name).toMatch(/./s);
    }),
    OPTIONS,
  );
});

it('parses composed and decomposed Unicode alike', () => {
  fc.assert(
    fc.property(pathArbitrary, (path) => {
      expect(parseMediaPath(path.normalize('NFD'))).toEqual(parseMediaPath(path.normalize('NFC')));
    }),
    OPTIONS,
  );
});

it.each([' ', '[', ' eng', ' 1', ' - ', 'E01', '(2019'])(
  'terminates on a long repetition of "%s"',
  (fragment) => {
    const name = `A${fragment.repeat(5000)}!`;
    expect(parseMediaPath(`${name}/${name} 720p.mkv`).name).toMatch(/^A/);
  },
);
