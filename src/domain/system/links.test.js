import fc from 'fast-check';
import { formatLink, parseLink } from './links';

it('leaves empty parameters out of a link', () => {
  expect(formatLink('play', { id: '', name: 'Salt Road' })).toBe('kinora://play?name=Salt%20Road');
});

it.each([
  'kinora://search',
  'kinora://search/',
  'kinora:///search',
  'KINORA://Search#top',
  ' kinora:search ',
])('reads the action of "%s"', (url) => {
  expect(parseLink(url)).toEqual({ action: 'search', parameters: {} });
});

it('keeps a percent sign that starts no escape', () => {
  expect(parseLink('kinora://search?query=100%').parameters).toEqual({ query: '100%' });
});

it('returns any text that was formatted as a parameter', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), (query) => {
      expect(parseLink(formatLink('search', { query })).parameters).toEqual({ query });
    }),
    { seed: 11 },
  );
});
