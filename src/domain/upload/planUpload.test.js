import { planUpload } from './planUpload';

it('names a loose poster after the video that it was selected with', () => {
  expect(planUpload(['poster.jpg', 'Low Tide.mkv'])).toEqual([
    { index: 1, path: 'Low Tide.mkv', isAccepted: true },
    { index: 0, path: 'Low Tide-poster.jpg', isAccepted: true },
  ]);
});

it('leaves system files out', () => {
  expect(planUpload(['Films/.DS_Store', 'Films/._Low Tide.mkv', 'Films/@eaDir/a.jpg'])).toEqual([]);
});

it.each(['notes.txt', 'Low Tide-sample.mkv'])('does not accept %s', (path) => {
  expect(planUpload([path])).toEqual([{ index: 0, path, isAccepted: false }]);
});
