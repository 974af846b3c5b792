import { findMatch } from './matching';

const createMovie = (name, year) => ({ kind: 'movie', name, year });

it.each([
  [
    'accepts an equal name in another spelling',
    createMovie('ember.ash', 2020),
    [createMovie('Ember: Ash', 2020)],
    2020,
  ],
  ['accepts a year that is one off', createMovie('Low Tide', 2021), [createMovie('Low Tide', 2022)], 2022],
  [
    'refuses a year that is two off',
    createMovie('Low Tide', 2021),
    [createMovie('Low Tide', 2023)],
    undefined,
  ],
  [
    'prefers the closest year',
    createMovie('Low Tide', 2021),
    [createMovie('Low Tide', 2020), createMovie('Low Tide', 2021)],
    2021,
  ],
  [
    'takes the first result for a name without a year',
    createMovie('Low Tide', null),
    [createMovie('Low Tide', 1990), createMovie('Low Tide', 2021)],
    1990,
  ],
  ['refuses a longer name', createMovie('Ash', null), [createMovie('Ashford', 2020)], undefined],
])('findMatch %s', (_, title, results, expectedYear) => {
  expect(findMatch(title, results)?.year).toBe(expectedYear);
});
