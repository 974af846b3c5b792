import { getSortName } from './getSortName';

it.each([
  ['The Glass Orchard', 'glass orchard'],
  ['A Winter in Porto', 'winter in porto'],
  ['Theory of Été', 'theory of ete'],
  ['A.I. Harbor', 'a i harbor'],
  ['The', 'the'],
])('sorts %s as %s', (name, expected) => {
  expect(getSortName(name)).toBe(expected);
});
