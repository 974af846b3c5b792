import { findIntroEnd, getChapterName, getChapterSegments } from './chapters';

const createChapters = (name) => [
  { name: 'Cold open', startSec: 0 },
  { name, startSec: 60 },
  { name: '', startSec: 150 },
];

it.each(['Intro', 'OP', 'Opening Credits', '02. Opening'])(
  'ends the intro named %s at the next chapter',
  (name) => {
    expect(findIntroEnd(createChapters(name), 70)).toBe(150);
  },
);

it.each(['Opening Night', 'Introduction'])('does not take %s for an intro', (name) => {
  expect(findIntroEnd(createChapters(name), 70)).toBeNull();
});

it('finds no intro once it has ended', () => {
  expect(findIntroEnd(createChapters('Intro'), 150)).toBeNull();
});

it('numbers an unnamed chapter', () => {
  expect(getChapterName(createChapters('Intro'), 2)).toBe('Chapter 3');
});

it('divides the seek bar at the chapters, and merges one too short to draw', () => {
  const chapters = [{ startSec: 0 }, { startSec: 50 }, { startSec: 51 }];
  expect(getChapterSegments({ chapters, durationSec: 100, barWidth: 200 })).toEqual([
    { left: 0, width: 97 },
    { left: 100, width: 100 },
  ]);
});
