import fc from 'fast-check';

import { normalizeUploadPath } from './normalizeUploadPath';

it.each([
  ['Show/Season 1/02.mkv', 'Show/Season 1/02.mkv'],
  ['../../x.mp4', 'x.mp4'],
  ['/Show\\.\\02.mkv', 'Show/02.mkv'],
  ['E\u0301te\u0301.mkv', 'Été.mkv'],
  ['...And Then.mkv', '...And Then.mkv'],
  ['a\u0000\r\n.mkv', 'a.mkv'],
])('turns %j into %j', (path, expected) => {
  expect(normalizeUploadPath(path)).toBe(expected);
});

it('never returns an absolute path or a parent segment', () => {
  const path = fc.string({ unit: fc.constantFrom('.', '/', '\\', '\0', 'a') });
  fc.assert(
    fc.property(path, (text) => !/^\/|\\|(^|\/)\.\.(\/|$)/.test(normalizeUploadPath(text))),
    { seed: 8, numRuns: 500 },
  );
});
