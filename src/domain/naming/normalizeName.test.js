import { normalizeName } from './normalizeName';

// Synced ids derive from these outputs: a change here separates devices on different releases.
it.each([
  ["The Pilot's Été", 'thepilotsete'],
  ['Ember & Ash', 'emberandash'],
  ['S.O.S.: Low-Tide', 'soslowtide'],
  ['Straße ２', 'strasse2'],
  ['Gate 1-12', 'gate1 12'],
  ['Тихая Гавань', 'тихаягавань'],
  ['ガラスの港', 'ガラスの港'],
  ['किनारा', 'किनारा'],
  ['???', '???'],
])('normalizes %s to %s', (name, expected) => {
  expect(normalizeName(name)).toBe(expected);
});

it('normalizes decomposed and composed Unicode alike', () => {
  expect(normalizeName('Été 바다 ガ'.normalize('NFD'))).toBe('ete바다ガ');
});
