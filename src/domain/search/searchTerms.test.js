import fc from 'fast-check';

import { hasAllTerms } from './searchDocument';
import { getQueryTerms, splitByMatches } from './searchTerms';

const OPTIONS = { seed: 7, numRuns: 200 };

function markMatches(text, query) {
  return splitByMatches(text, getQueryTerms(query))
    .map((run) => (run.isMatch ? `[${run.text}]` : run.text))
    .join('');
}

it.each([
  ['Fox and the Other', 'the', 'Fox and [the] Other'],
  ['Été à Porto', 'ete por', '[Été] à [Por]to'],
  ["The King's Straße", 'kings strass', "The [King's] [Straß]e"],
  ['雨の港の物語', '港の物', '雨の[港の物]語'],
])('marks %s for the query %s', (text, query, expected) => {
  expect(markMatches(text, query)).toBe(expected);
});

it('splits any text without losing a character', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.string(), (text, query) => {
      const runs = splitByMatches(text, getQueryTerms(query));
      expect(runs.map((run) => run.text).join('')).toBe(text.normalize('NFC'));
    }),
    OPTIONS,
  );
});

it('finds every substring of a name in an unspaced script', () => {
  const name = fc.string({ unit: fc.constantFrom(...'雨の港ガー語바다'), minLength: 1 });
  fc.assert(
    fc.property(name, name, name, (before, query, after) => {
      expect(hasAllTerms(before + query + after, getQueryTerms(query))).toBe(true);
    }),
    OPTIONS,
  );
});
